import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';

export function SecurityRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup label={t('account.security')}>
      <Row
        icon="key-outline"
        title={t('account.changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </RowGroup>
  );
}
