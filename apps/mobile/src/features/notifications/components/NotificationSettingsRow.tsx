import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';

export function NotificationSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="notifications-outline"
      title={t('notificationSettings.title')}
      caption={t('notificationSettings.summary')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
