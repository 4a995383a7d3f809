import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { SpaceBadge } from '#features/spaces/components/SpaceBadge.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useStores } from '#store/hooks.ts';
import type { OutboxEntry } from '#store/outboxEntry.ts';
import { DiscardButton } from './DiscardButton';

export function UnsentEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { outbox } = useStores();

  return (
    <Card>
      <SpaceBadge enrolmentId={entry.record.enrolmentId} />
      <Row title={entry.title} caption={format.dateTime(entry.record.changedAt)} />
      {entry.answer?.status === 'refused' ? (
        <>
          <Notice tone="error" message={entry.answer.reason} />
          <Button
            small
            variant="tinted"
            label={t('outbox.sendAgain')}
            onPress={() => outbox.getState().sendAgain(entry)}
          />
          <DiscardButton
            warning={t('outbox.discardBody')}
            onDiscard={() => outbox.getState().remove([entry])}
          />
        </>
      ) : (
        <Text variant="small" ink="secondary">
          {t('outbox.isWaiting')}
        </Text>
      )}
    </Card>
  );
}
