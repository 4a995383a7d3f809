import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Card } from '../../../components/ui/Card';
import { Wrap } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { useStores } from '../../../store/hooks';
import type { OutboxEntry } from '../../../store/outboxEntry';
import { useAction } from '../../../store/useAction';

export function UnsentEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { outbox } = useStores();
  const sendAgain = useAction(() => outbox.getState().sendAgain(entry));
  const discard = useAction(() => outbox.getState().remove([entry]));

  return (
    <Card>
      <Row title={entry.title} caption={format.dateTime(entry.record.changedAt)} />
      {entry.answer?.status === 'refused' ? (
        <>
          <Notice tone="error" message={entry.answer.reason} />
          <Wrap>
            <ActionButton small variant="tinted" label={t('outbox.sendAgain')} action={sendAgain} />
            <ActionButton
              small
              variant="plain"
              tone="error"
              label={t('outbox.discard')}
              action={discard}
            />
          </Wrap>
        </>
      ) : (
        <Text variant="small" ink="secondary">
          {t('outbox.isWaiting')}
        </Text>
      )}
    </Card>
  );
}
