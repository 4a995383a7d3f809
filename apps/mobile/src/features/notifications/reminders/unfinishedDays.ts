import type { Day } from '@mendalong/shared/contracts/today';
import { planQuery, todayQuery } from '#services/api/today.ts';
import type { Stores } from '#store/createStores.ts';
import { isDayDone } from '#store/day/dayProgress.ts';
import { ownRecords } from '#store/useOwnRecords.ts';

/** The days that the phone holds for a space and that still have something to do. */
export function unfinishedDays({ cache, outbox }: Stores, enrolmentId: string): Day[] {
  const { copies } = cache.getState();
  const { entries } = outbox.getState();

  const unfinished = (days: Day[], askedAt: number): Day[] => {
    const tasks = ownRecords(entries, 'task', enrolmentId, askedAt);
    const responses = ownRecords(entries, 'response', enrolmentId, askedAt);
    return days.filter((day) => !isDayDone(day, tasks, responses));
  };

  const todayCopy = copies[todayQuery(enrolmentId).url];
  const today = todayCopy && todayQuery(enrolmentId).read(todayCopy.reply);
  if (!today || today.isPaused) return [];

  const planCopy = copies[planQuery(enrolmentId).url];
  const plan = planCopy && planQuery(enrolmentId).read(planCopy.reply);
  const laterDays = plan ? unfinished(plan.days, planCopy.askedAt) : [];
  // An older plan may still hold a forecast of today, which Today replaces.
  return [
    ...unfinished([today], todayCopy.askedAt),
    ...laterDays.filter((day) => day.date > today.date),
  ];
}
