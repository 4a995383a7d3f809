import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import type { HeldRecord } from '../../../store/deviceRecords';
import { useSpace } from '../../../store/hooks';
import type { Action } from '../../../store/useAction';
import { useAmounts } from '../../measurements/useAmounts';
import { useRecordCaption } from '../useRecordCaption';
import { DangerNotice } from './DangerNotice';

interface Props {
  record: HeldRecord;
  dangerous: HeldRecord[];
  answer: Action<[keptIds: string[]]>;
}

export function OneRecordQuestion({ record, dangerous, answer }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const captionOf = useRecordCaption();
  const { role, patientName } = useSpace();
  const title = t(`whose.isThis.${role}`, { name: patientName });
  useAnnouncement(title);

  return (
    <Screen>
      <DangerNotice dangerous={dangerous} />
      <Card>
        <Text variant="subheading">{title}</Text>
        <Text variant="title">{amounts.ofReport(record)}</Text>
        <Text ink="secondary">{captionOf(record)}</Text>
        {/* A clock that was never set, and an old reading in the memory, look the same. */}
        {!record.isDated && <Text>{t('whose.clockIsWrong')}</Text>}
        <ActionButton
          label={t('whose.yes')}
          action={{ ...answer, run: () => answer.run([record.id]) }}
        />
        <Button variant="tinted" label={t('whose.no')} onPress={() => answer.run([])} />
      </Card>
    </Screen>
  );
}
