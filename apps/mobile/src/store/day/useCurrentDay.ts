import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Day, Today } from '@mendalong/shared/contracts/today';
import { useEffect } from 'react';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { useConnection, useSpace, useStores } from '../hooks';
import { useKeptData, useServerData } from '../useServerData';
import { dayAt } from './dayProgress';
import { useDaysAhead } from './useDaysAhead';

interface CurrentDay {
  /** Undefined when the phone holds no plan for the day that it now is. */
  day: Day | undefined;
  /** When the copy that `day` comes from was asked for. */
  askedAt: number;
  /** That copy's rules, which are of the same version as the day's questions. */
  rules: AlertRule[];
  /** The last Today that the server sent, which may be an earlier day's. */
  latest: Today | undefined;
  failure: string | undefined;
  refresh: () => Promise<void>;
}

export function useCurrentDay(): CurrentDay {
  const { cache, sender, session } = useStores();
  const { enrolmentId } = useSpace();
  const today = useServerData(todayQuery(enrolmentId));
  const plan = useKeptData(planQuery(enrolmentId));
  const laterDays = useDaysAhead();

  const day = useConnection(
    ({ lastTick }) => today.data && currentDayOf(lastTick, today.data, laterDays)
  );

  const hasDayTurned = day !== today.data;
  useEffect(() => {
    if (hasDayTurned) cache.getState().markStale();
  }, [hasDayTurned, cache]);

  const refresh = (): Promise<void> => {
    void sender.sendNow();
    void session.getState().refreshProfile();
    cache.getState().markStale();
    return today.refresh();
  };

  const copy = hasDayTurned ? plan : today;
  return {
    day,
    askedAt: copy.askedAt,
    rules: copy.data?.rules ?? today.data?.rules ?? [],
    latest: today.data,
    failure: today.failure,
    refresh,
  };
}

function currentDayOf(now: number, today: Today, laterDays: Day[]): Day | undefined {
  if (now < Date.parse(today.endsAt)) return today;
  return dayAt(now, laterDays);
}
