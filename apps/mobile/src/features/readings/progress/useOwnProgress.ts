import type { Progress } from '@mendalong/shared/contracts/progress';
import { useMemo } from 'react';
import { progressQuery } from '#services/api/progress.ts';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { afterMidnight } from '#store/day/dayProgress.ts';
import { useRecordsOn } from '#store/day/useRecordsOn.ts';
import { useConnection, useSpace } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';
import { useKeptData, type ServerData } from '#store/useServerData.ts';
import { useOwnChanges } from '../measurements/ownChanges';
import { withOwnAnswers } from './withOwnAnswers';
import { withOwnMeasurements, withOwnTicks } from './withOwnEntries';
import { withOwnScores } from './withOwnScores';

const NOTHING_YET = {
  completion: [],
  scores: [],
  earlierScores: [],
  readings: {},
  recent: [],
  typesInUse: [],
  targets: [],
  keyMeasures: [],
  answers: [],
  limits: [],
};

interface OwnProgress extends Pick<ServerData<Progress>, 'failure' | 'refresh'> {
  /** Until the server's copy is downloaded, only what was entered on this phone. */
  progress: Progress;
  isDownloaded: boolean;
}

/** The kept copy with the outbox laid over it, so that an entry shows the moment it is saved. */
export function useOwnProgress(): OwnProgress {
  const { enrolmentId } = useSpace();
  const { data, askedAt, failure, refresh } = useKeptData(progressQuery(enrolmentId));
  const storedToday = useKeptData(todayQuery(enrolmentId)).data;
  const plan = useKeptData(planQuery(enrolmentId)).data;
  const isOffline = useConnection((connection) => connection.isOffline);
  const isStoredTodayOver = useConnection(
    ({ lastTick }) => storedToday !== undefined && lastTick >= Date.parse(storedToday.endsAt)
  );
  const today = usePhoneDate();
  const changes = useOwnChanges(askedAt);
  const responses = useOwnRecords('response', askedAt);
  const days = [...(plan?.days ?? [])];
  const heldTasks = [...days, ...(storedToday ? [storedToday] : [])].flatMap((day) => day.tasks);
  // Every tick is applied, since the plan may be older than the charts. A repeat does no harm.
  const ticks = useRecordsOn(heldTasks, 0);

  const stored = data ?? NOTHING_YET;
  // An import can leave thousands of measurements waiting, so this is not redone for a tick.
  const measured = useMemo(() => withOwnMeasurements(stored, changes), [stored, changes]);
  if (storedToday) days.push(isStoredTodayOver ? afterMidnight(storedToday, ticks) : storedToday);
  const progress = {
    today,
    completion: withOwnTicks(stored.completion, days, ticks),
    ...withOwnScores(stored, days, responses),
    ...measured,
    typesInUse: stored.typesInUse,
    targets: stored.targets,
    keyMeasures: stored.keyMeasures,
    answers: withOwnAnswers(stored, days, responses),
    limits: stored.limits,
  };

  const isDownloaded = data !== undefined;
  // Being offline is not shown as a failure: the copy is there, and the banner already says so.
  return {
    progress,
    isDownloaded,
    failure: isDownloaded && isOffline ? undefined : failure,
    refresh,
  };
}
