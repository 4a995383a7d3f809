import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { eraseAndSignOut } from '#features/sync/eraseAndSignOut.ts';
import { useStores } from '#store/hooks.ts';
import { retireToken } from '#store/retiredToken.ts';
import { useAction } from '#store/useAction.ts';
import { countLostBySigningOut } from '../countLostBySigningOut';

interface Props {
  variant?: 'tinted' | 'plain';
}

export function SignOutButton({ variant = 'tinted' }: Props): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [unsentCount, setUnsentCount] = useState(0);

  async function signOut(): Promise<void> {
    await retireToken(stores, stores.session.getState().token);
    await eraseAndSignOut(stores);
  }

  const sendThenSignOut = useAction(async () => {
    await stores.sender.sendNow();
    const count = countLostBySigningOut(stores);
    if (count > 0) setUnsentCount(count);
    else await signOut();
  });
  const signOutAnyway = useAction(signOut);

  return (
    <>
      <ActionButton
        variant={variant}
        icon="log-out-outline"
        label={t('account.signOut')}
        action={sendThenSignOut}
      />
      {unsentCount > 0 && (
        <ConfirmSheet
          title={t('account.unsentTitle', { count: unsentCount })}
          body={t('account.unsentBody')}
          confirmLabel={t('account.signOutAnyway')}
          cancelLabel={t('account.staySignedIn')}
          action={signOutAnyway}
          onClose={() => setUnsentCount(0)}
        />
      )}
    </>
  );
}
