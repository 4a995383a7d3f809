import type { Device } from '@mendalong/shared/contracts/devices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Spinner } from '#components/ui/Pending.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useSpace } from '#store/hooks.ts';
import type { Action } from '#store/useAction.ts';
import { useDangerousRecords } from '../useDangerousRecords';
import { OneRecordQuestion } from './OneRecordQuestion';
import { RecordChecklist } from './RecordChecklist';

interface Props {
  device: Device;
  /** Oldest first. */
  records: HeldRecord[];
  freshId?: string;
  answer: Action<[keptIds: string[]]>;
}

interface Doubt {
  keptIds: string[];
  title: string;
  body: string;
}

/**
 * Asks which records are the patient's. Leaving out a dangerous one, or a whole list, has to be
 * confirmed.
 */
export function WhoseQuestion({ device, records, freshId, answer }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const dangerous = useDangerousRecords(records, { space: useSpace(), device });
  const [doubt, setDoubt] = useState<Doubt>();

  function answerOrDoubt(keptIds: string[]): void {
    const leftOut = dangerous.filter(({ id }) => !keptIds.includes(id));
    if (leftOut.length > 0) {
      const title = t('whose.leaveOutTitle', { count: leftOut.length });
      const readings = leftOut.map(amounts.ofReport).join(', ');
      setDoubt({ keptIds, title, body: t('whose.leaveOutBody', { readings }) });
    } else if (keptIds.length === 0 && records.length > 1) {
      const title = t('whose.leaveAllTitle', { total: records.length });
      setDoubt({ keptIds, title, body: t('whose.leaveAllBody') });
    } else {
      answer.run(keptIds);
    }
  }

  function answerAnyway(keptIds: string[]): void {
    setDoubt(undefined);
    answer.run(keptIds);
  }

  const [first] = records;
  const question = { dangerous, answer: { ...answer, run: answerOrDoubt } };
  // After an answer, the list empties a moment before the outcome arrives.
  if (!first) return <Spinner />;
  return (
    <>
      {records.length === 1 ? (
        <OneRecordQuestion {...question} record={first} />
      ) : (
        <RecordChecklist {...question} records={records} freshId={freshId} />
      )}
      {doubt && (
        <ConfirmSheet
          title={doubt.title}
          body={doubt.body}
          confirmLabel={t('whose.leaveOut')}
          action={{ run: () => answerAnyway(doubt.keptIds) }}
          onClose={() => setDoubt(undefined)}
        />
      )}
    </>
  );
}
