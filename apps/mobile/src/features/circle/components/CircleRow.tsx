import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';

export function CircleRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="people-outline"
      title={t('circle.title')}
      caption={t('circle.rowCaption')}
      onPress={() => navigation.navigate('CareCircle')}
    />
  );
}
