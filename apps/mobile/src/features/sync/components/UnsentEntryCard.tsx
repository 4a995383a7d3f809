import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { SpaceBadge } from '#features/spaces/components/SpaceBadge.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useStores } from '#store/hooks.ts';
import type { OutboxEntry } from '#store/outboxEntry.ts';
import { useAction } from '#store/useAction.ts';

export function UnsentEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { outbox } = useStores();
  const [isDiscarding, setDiscarding] = useState(false);
  const discard = useAction(() => outbox.getState().remove([entry]));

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
          <Button
            small
            variant="plain"
            tone="error"
            label={t('outbox.discard')}
            onPress={() => setDiscarding(true)}
          />
        </>
      ) : (
        <Text variant="small" ink="secondary">
          {t('outbox.isWaiting')}
        </Text>
      )}
      {isDiscarding && (
        <ConfirmSheet
          title={t('outbox.discardTitle')}
          body={t('outbox.discardBody')}
          confirmLabel={t('outbox.confirmDiscard')}
          action={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}
