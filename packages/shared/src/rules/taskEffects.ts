import type { Asked, EffectToday, TaskEffect } from '../contracts/decisionPreview';
import type { TaskTemplate } from '../contracts/pathways';
import { isSameTask } from '../contracts/taskKey';
import { addDays, datesFromTo } from './calendar';
import { amendedOn, findTemplate, templatesFor, type TaskPathway } from './patientTemplates';
import type { PlannedTask } from './plannedTask';
import type { PatientPlan } from './planPreview';
import { regimenOf } from './regimens';
import type { IssuedTask } from './restOfToday';
import { fallsOn } from './taskDays';
import { taskKindOf } from './taskNotes';
import { planTemplate } from './taskPlan';
import { clockTimesOf } from './taskTimes';
import type { Zone } from './zone';

const DAYS_COMPARED = 730;
/** An effect that reaches the last month of the days compared is taken to have no end. */
const LAST_DAY_WITH_AN_END = DAYS_COMPARED - 31;

/** One patient's plan before and after a decision. */
export interface Comparison<Pathway = TaskPathway> {
  pathway: Pathway;
  before: PatientPlan;
  after: PatientPlan;
  today: string;
  zone: Zone;
}

/** How one task differs from today on. Days that differ in the same way make one effect. */
export function effectsOnTask(comparison: Comparison, templateId: string): TaskEffect[] {
  const { pathway, before, after, today } = comparison;
  const template =
    findTemplate(pathway, after.schedule, templateId, today) ??
    findTemplate(pathway, before.schedule, templateId, today);
  if (!template) return [];

  const dates = datesFromTo(today, addDays(today, DAYS_COMPARED));
  const askedBefore = askedByDate(comparison, before, templateId, dates);
  const askedAfter = askedByDate(comparison, after, templateId, dates);
  const effects = new Map<string, TaskEffect>();
  for (const [day, date] of dates.entries()) {
    const sides = { before: askedBefore.get(date) ?? null, after: askedAfter.get(date) ?? null };
    if (wordingOf(sides.before) === wordingOf(sides.after)) continue;
    const key = wordingOf(sides.before) + wordingOf(sides.after);
    const { firstDate = date, days = 0 } = effects.get(key) ?? {};
    const lastDate = day > LAST_DAY_WITH_AN_END ? null : date;
    const { title } = template;
    effects.set(key, { templateId, title, firstDate, lastDate, days: days + 1, ...sides });
  }
  return [...effects.values()];
}

/**
 * What becomes of today's instances of one task, in the order of the day. `issued` is what the patient
 * has now, and `toIssue` is what planning would give them after the decision.
 */
export function effectsToday(
  { pathway, before, after, today, zone }: Comparison,
  templateId: string,
  issued: IssuedTask[],
  toIssue: PlannedTask[]
): EffectToday[] {
  const isOfTask = (task: { templateId: string }): boolean => task.templateId === templateId;
  const remaining = templateIn(pathway, after, templateId);
  const template = remaining ?? templateIn(pathway, before, templateId);
  if (!template) return [];
  const { title } = template;
  const doneWord = taskKindOf(template) === 'medicine' ? 'taken' : 'done';

  const settled = issued.filter(isOfTask).filter(({ state }) => state !== 'due');
  const isOpen = (task: PlannedTask): boolean => !settled.some((each) => isSameTask(each, task));
  const asked = toIssue.filter(isOfTask).filter(isOpen);
  const planned = remaining
    ? planTemplate(pathway.stages, after.schedule, remaining, [today], after.givenTasks, zone)
    : [];
  const passed = planned
    .filter(isOpen)
    .filter((task) => !asked.some((each) => isSameTask(each, task)));
  const withdrawn = issued
    .filter(isOfTask)
    .filter(({ state }) => state === 'due')
    .filter((task) => ![...asked, ...passed].some(({ dueAt }) => isSameInstant(dueAt, task.dueAt)));

  const effectOf = (
    { dueAt }: Pick<IssuedTask, 'dueAt'>,
    outcome: EffectToday['outcome']
  ): EffectToday => ({
    title,
    dueAt,
    outcome,
  });
  return [
    ...settled.map((task) => effectOf(task, task.state === 'done' ? doneWord : 'skipped')),
    ...withdrawn.map((task) => effectOf(task, 'withdrawn')),
    ...passed.map((task) => effectOf(task, 'passed')),
    ...asked.map((task) => effectOf(task, 'asked')),
  ].sort((first, second) => instantOf(first.dueAt) - instantOf(second.dueAt));
}

function askedByDate(
  { pathway, zone }: Comparison,
  plan: PatientPlan,
  templateId: string,
  dates: string[]
): Map<string, Asked> {
  const { schedule, givenTasks } = plan;
  const template = templateIn(pathway, plan, templateId);
  if (!template) return new Map();
  const tasks = planTemplate(pathway.stages, schedule, template, dates, givenTasks, zone);
  const dueDates = new Set(tasks.map(({ dueDate }) => dueDate));

  const asked = new Map<string, Asked>();
  for (const date of dates) {
    const amended = amendedOn(template, schedule, date);
    const isOffered =
      amended.frequency === 'as_needed' && fallsOn(pathway.stages, schedule, amended, date);
    if (dueDates.has(date) || isOffered) {
      asked.set(date, { ...regimenOf(amended), offsets: amended.offsets });
    }
  }
  return asked;
}

function templateIn(
  pathway: TaskPathway,
  { schedule }: PatientPlan,
  templateId: string
): TaskTemplate | undefined {
  return templatesFor(pathway, schedule).find(({ id }) => id === templateId);
}

/** The same text for two days that read the same to the patient. */
function wordingOf(asked: Asked | null): string {
  if (!asked) return 'null';
  const { instructions, frequency, daysOfWeek, cycle, limits, times = [] } = asked;
  const clockTimes = clockTimesOf(times);
  return JSON.stringify([instructions, frequency, daysOfWeek, cycle, limits, clockTimes]);
}

function isSameInstant(first: string | null, second: string | null): boolean {
  return instantOf(first) === instantOf(second);
}

/** A task with no time comes first. */
function instantOf(dueAt: string | null): number {
  return dueAt === null ? 0 : Date.parse(dueAt);
}
