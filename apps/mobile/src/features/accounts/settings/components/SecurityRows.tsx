import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { SheetRow } from '#components/ui/SheetRow.tsx';
import { AppLockRow } from '#features/accounts/lock/components/AppLockRow.tsx';
import { SignOutEverywhereSheet } from './SignOutEverywhereSheet';

export function SecurityRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup label={t('account.security')}>
      <AppLockRow />
      <Row
        icon="key-outline"
        title={t('account.changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <SheetRow
        icon="phone-portrait-outline"
        title={t('account.signOutEverywhere')}
        caption={t('account.signOutEverywhereCaption')}
        sheet={(close) => <SignOutEverywhereSheet onClose={close} />}
      />
    </RowGroup>
  );
}
