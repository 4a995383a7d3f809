import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { SpaceBadge } from '#features/spaces/components/SpaceBadge.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useOutbox } from '#store/hooks.ts';
import type { UnreadableEntry } from '#store/outboxEntry.ts';
import { DiscardButton } from './DiscardButton';

export function UnreadableEntryCard({ entry }: { entry: UnreadableEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useOutbox((outbox) => outbox.removeUnreadable);
  const { enrolmentId, changedAt, note, body, words } = entry.record;
  const typed = note ?? body ?? words ?? '';

  return (
    <Card>
      {enrolmentId !== undefined && <SpaceBadge enrolmentId={enrolmentId} />}
      <Row
        title={entry.title ?? t('outbox.unknownEntry')}
        caption={changedAt && format.dateTime(changedAt)}
      />
      {typed !== '' && <Text>{typed}</Text>}
      <Notice tone="error" message={t('outbox.isUnreadable')} />
      <DiscardButton
        warning={t('outbox.discardUnreadableBody')}
        onDiscard={() => remove([entry])}
      />
    </Card>
  );
}
