import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { useStores } from '#store/hooks.ts';
import { retireToken } from '#store/retiredToken.ts';
import { useAction } from '#store/useAction.ts';

/** Anyone could press it, so unsent entries stay for the next sign-in, as when one expires. */
export function LockedSignOut(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [isAsking, setAsking] = useState(false);

  const signOut = useAction(async () => {
    await stores.sender.sendNow();
    await retireToken(stores, stores.session.getState().token);
    await stores.session.getState().end();
  });

  return (
    <>
      <Button
        variant="plain"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('appLock.signOut.title')}
          body={t('appLock.signOut.body')}
          confirmLabel={t('appLock.signOut.confirm')}
          cancelLabel={t('account.staySignedIn')}
          action={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
