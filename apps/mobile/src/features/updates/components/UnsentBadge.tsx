import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { isRefused, isWaiting, waitingPhotosOf, type OutboxEntry } from '#store/outboxEntry.ts';

/** Says what of a message or a reply the care team has not received. */
export function UnsentBadge({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  if (isRefused(entry)) {
    const hasWordsArrived = entry.answer?.status === 'saved';
    const label = t(hasWordsArrived ? 'writing.photoNotAccepted' : 'writing.notAccepted');
    return <Badge tone="error" icon="alert-circle-outline" label={label} />;
  }
  const label = isWaiting(entry)
    ? t('updates.notSentYet')
    : t('writing.sendingPhotos', { count: waitingPhotosOf(entry).length });
  return <Badge tone="warning" icon="time-outline" label={label} />;
}
