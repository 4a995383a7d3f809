import type { Progress } from '@mendalong/shared/contracts/progress';
import { useMemo } from 'react';
import { progressQuery } from '#services/api/progress.ts';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { afterMidnight } from '#store/day/dayProgress.ts';
import { useConnection, useSpace } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';
import { useKeptData, type ServerData } from '#store/useServerData.ts';
import { useOwnChanges } from '../measurements/ownChanges';
import { withOwnMeasurements, withOwnScores, withOwnTicks } from './withOwnEntries';

const NOTHING_YET = { completion: [], scores: [], earlierScores: [], readings: {}, recent: [] };

interface OwnProgress extends Pick<ServerData<Progress>, 'failure' | 'refresh'> {
  /** Until the server's copy is downloaded, only what was entered on this phone. */
  progress: Progress;
  isDownloaded: boolean;
}

/** The kept copy with the outbox laid over it, so that an entry shows the moment it is saved. */
export function useOwnProgress(): OwnProgress {
  const { enrolmentId } = useSpace();
  const { data, askedAt, failure, refresh } = useKeptData(progressQuery(enrolmentId));
  const firstDay = useKeptData(todayQuery(enrolmentId)).data;
  const plan = useKeptData(planQuery(enrolmentId)).data;
  const isOffline = useConnection((connection) => connection.isOffline);
  const isFirstDayOver = useConnection(
    ({ lastTick }) => firstDay !== undefined && lastTick >= Date.parse(firstDay.endsAt)
  );
  const today = usePhoneDate();
  const changes = useOwnChanges(askedAt);
  const responses = useOwnRecords('response', askedAt);
  // Ticks are laid over the plan, which may be older than the charts. Applying one twice does no harm.
  const ticks = useOwnRecords('task', 0);

  const stored = data ?? NOTHING_YET;
  // An import can leave thousands of measurements waiting, so this is not redone for a tick.
  const measured = useMemo(() => withOwnMeasurements(stored, changes), [stored, changes]);
  const days = [...(plan?.days ?? [])];
  if (firstDay) days.push(isFirstDayOver ? afterMidnight(firstDay, ticks) : firstDay);
  const progress = {
    today,
    completion: withOwnTicks(stored.completion, days, ticks),
    ...withOwnScores(stored, days, responses),
    ...measured,
  };

  const isDownloaded = data !== undefined;
  // The banner already says that there is no signal, and the copy is made for that.
  return {
    progress,
    isDownloaded,
    failure: isDownloaded && isOffline ? undefined : failure,
    refresh,
  };
}
