import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { SignOutEverywhereSheet } from './SignOutEverywhereSheet';

export function SecurityRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSigningOut, setSigningOut] = useState(false);
  return (
    <>
      <RowGroup label={t('account.security')}>
        <Row
          icon="key-outline"
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="phone-portrait-outline"
          title={t('account.signOutEverywhere')}
          caption={t('account.signOutEverywhereCaption')}
          onPress={() => setSigningOut(true)}
        />
      </RowGroup>
      {isSigningOut && <SignOutEverywhereSheet onClose={() => setSigningOut(false)} />}
    </>
  );
}
