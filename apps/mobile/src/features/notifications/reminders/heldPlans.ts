import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import type { Day } from '@mendalong/shared/contracts/today';
import { daysAhead } from '@mendalong/shared/rules/daysAhead';
import { canMakeEntries } from '@mendalong/shared/rules/roles';
import { planQuery, todayQuery } from '#services/api/today.ts';
import type { Stores } from '#store/createStores.ts';
import { taskStates, unansweredAssessments } from '#store/day/dayProgress.ts';
import { asStillDue } from '#store/day/useLastNight.ts';
import { ownRecords, recordsMissingFromCopy } from '#store/useOwnRecords.ts';
import type { HeldDay, HeldPlan } from './reminderQueue';

/** The phone's copies with the outbox laid over them, for each space in which the user may tick. */
export function heldPlans(stores: Stores): HeldPlan[] {
  const spaces = stores.session.getState().profile?.spaces ?? [];
  // Someone who has died is not reminded of the patients whom they cared for, either.
  if (spaces.some((space) => space.role === 'patient' && isQuiet(stores, space))) return [];
  return spaces.filter(canMakeEntries).flatMap((space) => heldPlan(stores, space) ?? []);
}

function isQuiet({ cache }: Stores, { enrolmentId }: SpaceSummary): boolean {
  const copy = cache.getState().copies[todayQuery(enrolmentId).url];
  return copy !== undefined && todayQuery(enrolmentId).read(copy.reply)?.isQuiet === true;
}

function heldPlan({ cache, outbox }: Stores, { enrolmentId, role }: SpaceSummary): HeldPlan | null {
  const { copies } = cache.getState();
  const { entries } = outbox.getState();

  const whatIsLeft = (day: Day, askedAt: number): HeldDay => {
    const states = taskStates(day, recordsMissingFromCopy(entries, enrolmentId, askedAt));
    const responses = ownRecords(entries, 'response', enrolmentId, askedAt);
    return {
      ...day,
      dueTasks: day.tasks.filter((_task, position) => states[position] === 'due'),
      hasCheckIn: unansweredAssessments(day, responses).length > 0,
    };
  };

  const todayCopy = copies[todayQuery(enrolmentId).url];
  const today = todayCopy && todayQuery(enrolmentId).read(todayCopy.reply);
  if (!today || today.archivesAt) return null;
  const { appointments } = today;
  if (today.isPaused) return { role, appointments, days: [] };

  const planCopy = copies[planQuery(enrolmentId).url];
  const plan = planCopy && planQuery(enrolmentId).read(planCopy.reply);
  const laterDays = plan
    ? daysAhead(today, plan.days).map((day) => whatIsLeft(day, planCopy.askedAt))
    : [];
  // A dose from just before midnight rings again just after it.
  const lastNight = { ...today, tasks: today.lastNight.map(asStillDue), assessments: [] };
  const days = [
    whatIsLeft(lastNight, todayCopy.askedAt),
    whatIsLeft(today, todayCopy.askedAt),
    ...laterDays,
  ];
  return { role, appointments, days };
}
