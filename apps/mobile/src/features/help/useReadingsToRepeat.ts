import type { SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { readingsToRepeat } from '@mendalong/shared/rules/repeatReadings';
import { needsRun } from '@mendalong/shared/rules/runs';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { progressQuery } from '#services/api/progress.ts';
import { todayQuery } from '#services/api/today.ts';
import { keptData } from '#store/cache.ts';
import type { Stores } from '#store/createStores.ts';
import { heldMeasurements } from '#store/heldMeasurements.ts';
import { useCanMakeEntries, useConnection, useSpace } from '#store/hooks.ts';
import { isUrgent } from '#store/urgentEntries.ts';
import { ownRecords, useOwnRecords } from '#store/useOwnRecords.ts';
import { useKeptData } from '#store/useServerData.ts';
import type { ShownAdvice } from './shownAdvice';

/** Someone who has been told to call about a reading, or for an ambulance, is not sent to measure. */
export function useReadingsToRepeat(advice: ShownAdvice[]): SavedMeasurement[] {
  const { enrolmentId } = useSpace();
  const canMakeEntries = useCanMakeEntries();
  const rules = useKeptData(todayQuery(enrolmentId)).data?.rules ?? [];
  const progress = useKeptData(progressQuery(enrolmentId)).data;
  const records = useOwnRecords('measurement', 0);
  const skewMs = useConnection((connection) => connection.skewMs);

  const mayBeAsked = canMakeEntries && rules.some(needsRun);
  const entries = useMemo(
    () => (mayBeAsked ? heldMeasurements(progress, records, skewMs) : []),
    [mayBeAsked, progress, records, skewMs]
  );
  const readings = useConnection(
    useShallow(({ lastTick }) => readingsToRepeat(rules, entries, lastTick))
  );

  if (advice.some(({ rule }) => rule.action === 'emergency')) return [];
  return readings.filter(({ id }) => !advice.some((item) => item.entryId === id && isUrgent(item)));
}

/** Whether the reading that this outbox entry has just saved is one to take again. */
export function isToBeRepeated({ cache, connection, outbox }: Stores, clientId: string): boolean {
  const { entries } = outbox.getState();
  const record = entries.find((entry) => entry.record.clientId === clientId)?.record;
  if (record?.kind !== 'measurement') return false;

  const { enrolmentId } = record;
  const { skewMs, now } = connection.getState();
  const rules = keptData(cache, todayQuery(enrolmentId))?.rules ?? [];
  const held = heldMeasurements(
    keptData(cache, progressQuery(enrolmentId)),
    ownRecords(entries, 'measurement', enrolmentId, 0),
    skewMs
  );
  return readingsToRepeat(rules, held, now()).some(({ id }) => id === record.id);
}
