import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { UrgentUnsentNotice } from '#features/help/components/UrgentUnsentNotice.tsx';
import { useOutbox, useStores } from '#store/hooks.ts';
import { isOnItsWay, isUnsent } from '#store/outboxEntry.ts';
import { useAction } from '#store/useAction.ts';
import { UnsentList } from '../components/UnsentList';

export function UnsentEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { outbox, photoSender, sender } = useStores();
  const isAnyWaiting = useOutbox(({ entries }) => entries.filter(isUnsent).some(isOnItsWay));
  async function sendAll(): Promise<void> {
    await sender.sendNow();
    await photoSender.sendNow();
  }
  const sendNow = useAction(async () => {
    await sendAll();
    if (outbox.getState().entries.some(isOnItsWay)) showToast(t('outbox.stillWaiting'), 'error');
  });

  return (
    <UnsentList
      onRefresh={sendAll}
      header={<UrgentUnsentNotice />}
      footer={isAnyWaiting && <ActionButton label={t('outbox.tryNow')} action={sendNow} />}
      empty={
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title={t('outbox.emptyTitle')}
          body={t('outbox.emptyBody')}
        />
      }
    />
  );
}
