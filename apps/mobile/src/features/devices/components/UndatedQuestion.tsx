import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import type { Action } from '../../../store/useAction';
import { useAmounts } from '../../measurements/useAmounts';
import type { SentRecord } from '../sentRecord';

interface Props {
  record: SentRecord;
  confirm: Action<[SentRecord]>;
  onDeny: () => void;
}

/** A clock that was never set, and an old reading in the device's memory, look the same. */
export function UndatedQuestion({ record, confirm, onDeny }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  useAnnouncement(t('transfer.takenNow'));
  return (
    <Card>
      <Text variant="subheading">{t('transfer.takenNow')}</Text>
      <Text variant="title">{amounts.ofReport(record)}</Text>
      <Text ink="secondary">{t('transfer.clockIsWrong')}</Text>
      <ActionButton
        label={t('transfer.yesSave')}
        action={{ ...confirm, run: () => confirm.run(record) }}
      />
      <Button variant="tinted" label={t('transfer.noMeasure')} onPress={onDeny} />
      <LeaveGuard when />
    </Card>
  );
}
