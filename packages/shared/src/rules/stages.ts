import type { OwnChange } from '../contracts/ownChanges';
import type { Stage } from '../contracts/pathways';
import { addDays, daysBetween } from './calendar';

/** Where one patient stands on their pathway. */
export interface Schedule {
  startDate: string;
  /** The procedure's time, on the start date. */
  startTime?: string | null;
  /** Set while staff hold the patient in a stage that they moved them to. */
  hold: { stageId: string; since: string } | null;
  isPaused: boolean;
  /** What staff have decided for this patient alone, oldest first. */
  ownChanges?: OwnChange[];
}

export function stageDayOn(startDate: string, date: string): number {
  return daysBetween(startDate, date) + 1;
}

export function plannedStartOf(stage: Stage, startDate: string): string {
  return addDays(startDate, stage.startDayOffset - 1);
}

/** Someone enrolled before the first stage begins waits in that stage. */
export function stageOn(stages: Stage[], schedule: Schedule, date: string): Stage {
  const day = stageDayOn(schedule.startDate, date);
  const begun = stages.filter((stage) => stage.startDayOffset <= day);
  const stage = holdOn(stages, schedule, date)?.stage ?? begun.at(-1) ?? stages[0];
  if (!stage) throw new Error('A published pathway has at least one stage');
  return stage;
}

/** The held stage and its current day. The date of the move counts as that stage's first day. */
export function holdOn(
  stages: Stage[],
  { hold }: Schedule,
  date: string
): { stage: Stage; day: number } | null {
  const stage = stages.find(({ id }) => id === hold?.stageId);
  if (!hold || !stage) return null;
  return { stage, day: stage.startDayOffset + daysBetween(hold.since, date) };
}

export function hasHoldRunOut(stages: Stage[], schedule: Schedule, date: string): boolean {
  const held = holdOn(stages, schedule, date);
  if (!held) return false;
  const next = stages[stages.indexOf(held.stage) + 1];
  return next !== undefined && held.day >= next.startDayOffset;
}

/** The day number that schedules a stage's routine work. Null while the patient is held in another. */
export function runningDay(
  stages: Stage[],
  schedule: Schedule,
  stageId: string,
  date: string
): number | null {
  const held = holdOn(stages, schedule, date);
  if (!held) return stageDayOn(schedule.startDate, date);
  return held.stage.id === stageId ? held.day : null;
}

/** Like `runningDay`, but stages before a held one still have a day, so their content stays released. */
export function reachedDay(
  stages: Stage[],
  schedule: Schedule,
  stageId: string,
  date: string
): number | null {
  const position = stages.findIndex(({ id }) => id === stageId);
  const heldPosition = stages.findIndex(({ id }) => id === schedule.hold?.stageId);
  if (position < heldPosition) return stageDayOn(schedule.startDate, date);
  return runningDay(stages, schedule, stageId, date);
}
