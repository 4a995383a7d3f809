import type { Day } from '@mendalong/shared/contracts/today';
import { daysAhead } from '@mendalong/shared/rules/daysAhead';
import { useMemo } from 'react';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { useSpace } from '../hooks';
import { useKeptData } from '../useServerData';

/** The days that the phone holds after the last Today that the server sent. */
export function useDaysAhead(): Day[] {
  const { enrolmentId } = useSpace();
  const today = useKeptData(todayQuery(enrolmentId)).data;
  const plan = useKeptData(planQuery(enrolmentId)).data;
  return useMemo(() => (today && plan ? daysAhead(today, plan.days) : []), [today, plan]);
}
