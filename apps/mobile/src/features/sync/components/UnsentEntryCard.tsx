import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { SpaceBadge } from '#features/spaces/components/SpaceBadge.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { isRefused, isWaiting, waitingPhotosOf, type OutboxEntry } from '#store/outboxEntry.ts';
import { Refusal } from './Refusal';

export function UnsentEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      <SpaceBadge enrolmentId={entry.record.enrolmentId} />
      <Row title={entry.title} caption={format.dateTime(entry.record.changedAt)} />
      {isRefused(entry) ? (
        <Refusal entry={entry} />
      ) : (
        <Text variant="small" ink="secondary">
          {isWaiting(entry)
            ? t('outbox.isWaiting')
            : t('writing.waitsForPhotos', { count: waitingPhotosOf(entry).length })}
        </Text>
      )}
    </Card>
  );
}
