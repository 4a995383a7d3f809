import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useOutbox, useStores } from '#store/hooks.ts';
import { isRefused, isUnsent, isWaiting } from '#store/outboxEntry.ts';
import { useAction } from '#store/useAction.ts';
import { UnsentEntryCard } from '../components/UnsentEntryCard';

export function UnsentEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { outbox, sender } = useStores();
  const unsent = useOutbox(useShallow(({ entries }) => entries.filter(isUnsent)));
  const refusedFirst = [...unsent.filter(isRefused), ...unsent.filter(isWaiting)];
  const sendNow = useAction(async () => {
    await sender.sendNow();
    if (outbox.getState().isStalled) showToast(t('outbox.stillWaiting'), 'error');
  });

  return (
    <ListScreen
      source={{ data: refusedFirst, failure: undefined, refresh: () => sender.sendNow() }}
      keyOf={(entry) => entry.record.clientId}
      renderItem={(entry) => <UnsentEntryCard entry={entry} />}
      footer={
        unsent.some(isWaiting) && <ActionButton label={t('outbox.tryNow')} action={sendNow} />
      }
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
