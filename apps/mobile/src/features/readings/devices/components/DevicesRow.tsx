import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';

export function DevicesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="bluetooth-outline"
      title={t('devices.title')}
      caption={t('devices.caption')}
      onPress={() => navigation.navigate('Devices')}
    />
  );
}
