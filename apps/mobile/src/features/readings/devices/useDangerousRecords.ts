import { readingBreaches } from '@mendalong/shared/rules/readingBreaches';
import { todayQuery } from '#services/api/today.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useKeptData } from '#store/useServerData.ts';
import type { Pairing } from './household';
import { isAlarming } from './ownership';
import { measurementOf } from './sentRecord';

/** The records that would have raised a high alert if they had been saved for this patient. */
export function useDangerousRecords(records: HeldRecord[], pairing: Pairing): HeldRecord[] {
  const rules = useKeptData(todayQuery(pairing.space.enrolmentId)).data?.rules ?? [];

  function breaksHighRule(record: HeldRecord): boolean {
    const measurement = measurementOf(record, pairing.device);
    if (!measurement) return false;
    return readingBreaches(rules, {
      entries: [{ ...measurement, changedAt: measurement.start }],
      changedIds: new Set([measurement.id]),
      today: measurement.date,
    }).some(({ rule }) => rule.severity === 'high');
  }

  return records.filter((record) => isAlarming(record) || breaksHighRule(record));
}
