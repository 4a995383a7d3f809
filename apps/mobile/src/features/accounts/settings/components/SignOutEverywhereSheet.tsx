import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { eraseAndSignOut } from '#features/sync/eraseAndSignOut.ts';
import { endAllSessions } from '#services/api/account.ts';
import { useOutbox, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { countLostBySigningOut } from '../countLostBySigningOut';

export function SignOutEverywhereSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const unsentCount = useOutbox(() => countLostBySigningOut(stores));

  const signOut = useAction(async () => {
    await stores.sender.sendNow();
    await endAllSessions(stores.api);
    await eraseAndSignOut(stores);
  });

  const body = t('account.signOutEverywhereBody');
  const warning = `${t('account.unsentTitle', { count: unsentCount })}. ${t('account.unsentBody')}`;
  return (
    <ConfirmSheet
      title={t('account.signOutEverywhere')}
      body={unsentCount > 0 ? `${body}\n\n${warning}` : body}
      confirmLabel={t('account.signOutEverywhereConfirm')}
      cancelLabel={t('account.staySignedIn')}
      action={signOut}
      onClose={onClose}
    />
  );
}
