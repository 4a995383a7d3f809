import type { PlanItem, PlanPreview } from '../contracts/planChanges';
import type { TaskTemplate } from '../contracts/pathways';
import { isSameTask } from '../contracts/taskKey';
import { PLAN_DAYS } from '../contracts/today';
import { asNeededOn } from './asNeeded';
import { pendingAssessments } from './assessmentTurns';
import { addDays, datesFromTo, daysBetween } from './calendar';
import { contentReleasedBy } from './contentRelease';
import type { History } from './forecast';
import { isForPatient } from './patientOptions';
import type { PathwayVersion } from './versions';
import { stageDayOn, stageOn, type Schedule } from './stages';
import { passedOverTemplates, planTasks } from './taskPlan';
import type { Zone } from './zone';

const LONGEST_PREVIEW_DAYS = 365;

/** One patient's schedule, with all that they have been given so far. */
export interface PatientPlan extends History {
  schedule: Schedule;
  releasedIds: string[];
}

/** A one-off task, an answered assessment or released content, which is not given twice. */
export interface GivenItem extends Pick<PlanItem, 'id' | 'kind'> {
  /** When it was due, or released. */
  date: string;
  /** It is 0 for all but a task. */
  slot: number;
  /** False once a new start date asks for it again. */
  counts: boolean;
  /** The earlier start dates that it counted for. */
  formerStartDates: string[];
  /** A task that is neither settled nor missed, which a change may withdraw. */
  isDue: boolean;
  /** A task that was done or skipped. */
  isSettled: boolean;
}

/** `given` is oldest first. */
export function planOf(schedule: Schedule, given: GivenItem[]): PatientPlan {
  const counted = (kind: GivenItem['kind']): GivenItem[] =>
    given.filter((item) => item.kind === kind && item.counts && !item.isDue);
  return {
    schedule,
    givenTasks: counted('task').map(({ id, date, slot, isSettled }) => ({
      templateId: id,
      dueDate: date,
      slot,
      isSettled,
    })),
    answered: Object.fromEntries(counted('assessment').map(({ id, date }) => [id, date])),
    releasedIds: counted('content').map(({ id }) => id),
  };
}

/** Looks a week ahead, or as far as a new start date, so that its preparation is shown. */
export function previewChange(
  pathway: PathwayVersion,
  before: PatientPlan,
  after: PatientPlan,
  today: string,
  zone: Zone
): PlanPreview {
  const oldWork = comingWork(pathway, before, today, PLAN_DAYS, zone);
  const newWork = comingWork(pathway, after, today, daysToPreview(before, after, today), zone);
  const oldItems = [...oldWork, ...libraryItems(pathway, before, today)];
  const newItems = [...newWork, ...libraryItems(pathway, after, today)];
  const allNewWork = comingWork(pathway, after, today, LONGEST_PREVIEW_DAYS, zone);
  const alreadyPassedOver = passedOver(pathway, before, today);

  return {
    today,
    stageName: stageOn(pathway.stages, after.schedule, today).name,
    stageDay: stageDayOn(after.schedule.startDate, today),
    // Work that has not begun, and is only put off, does not stop.
    stops: oldItems.filter((item) =>
      item.date === today ? dateIn(newItems, item) !== today : !dateIn(allNewWork, item)
    ),
    starts: newItems
      .filter((item) => item.date !== dateIn(oldItems, item))
      .sort((first, second) => daysBetween(second.date, first.date)),
    passedOver: passedOver(pathway, after, today)
      .filter((template) => !alreadyPassedOver.some(({ id }) => id === template.id))
      .map(({ id, title }) => ({ templateId: id, title })),
  };
}

function daysToPreview(before: PatientPlan, after: PatientPlan, today: string): number {
  const { startDate } = after.schedule;
  if (startDate === before.schedule.startDate) return PLAN_DAYS;
  return Math.min(Math.max(daysBetween(today, startDate), PLAN_DAYS), LONGEST_PREVIEW_DAYS);
}

/** Each task and assessment once, on its first day. */
function comingWork(
  pathway: PathwayVersion,
  { schedule, givenTasks, answered }: PatientPlan,
  today: string,
  days: number,
  zone: Zone
): PlanItem[] {
  const items = new Map<string, PlanItem>();
  const dates = datesFromTo(today, addDays(today, days));
  // A one-off task that was settled today is not coming, though it stays in today's plan.
  const tasks = planTasks(pathway, schedule, dates, givenTasks, zone).filter(
    (task) => !givenTasks.some((given) => isSameTask(given, task))
  );
  for (const date of dates) {
    for (const { template } of tasks.filter(({ dueDate }) => dueDate === date)) {
      const { id, title } = template;
      if (!items.has(id)) items.set(id, { id, kind: 'task', title, date });
    }
    for (const { templateId: id, title } of asNeededOn(pathway, schedule, date)) {
      if (!items.has(id)) items.set(id, { id, kind: 'task', title, date });
    }
    for (const { assessmentId: id, title } of pendingAssessments(
      pathway,
      schedule,
      date,
      answered
    )) {
      if (!items.has(id)) items.set(id, { id, kind: 'assessment', title, date });
    }
  }
  return [...items.values()];
}

function libraryItems(pathway: PathwayVersion, plan: PatientPlan, today: string): PlanItem[] {
  const due = contentReleasedBy(pathway, plan.schedule, today);
  return pathway.contentItems
    .filter((item) => isForPatient(item, plan.schedule))
    .filter((item) => due.includes(item) || plan.releasedIds.includes(item.id))
    .map(({ id, title }) => ({ id, kind: 'content', title, date: today }));
}

function passedOver(pathway: PathwayVersion, plan: PatientPlan, today: string): TaskTemplate[] {
  return passedOverTemplates(pathway, plan.schedule, today, plan.givenTasks);
}

function dateIn(items: PlanItem[], { id }: PlanItem): string | undefined {
  return items.find((item) => item.id === id)?.date;
}
