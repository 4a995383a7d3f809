import type { Stage, TaskTemplate } from '../contracts/pathways';
import { addDays } from './calendar';
import {
  amendedOn,
  isStoppedOn,
  ownDatesOf,
  templatesFor,
  type TaskPathway,
} from './patientTemplates';
import type { GivenTask, PlannedTask } from './plannedTask';
import { countsFromProcedure, planFromProcedure } from './procedureTasks';
import { reachedDay, stageDayOn, type Schedule } from './stages';
import { fallsOn, templateDay } from './taskDays';
import type { Zone } from './zone';

/** Every task that is due on these dates, which follow one another. */
export function planTasks(
  pathway: TaskPathway,
  schedule: Schedule,
  dates: string[],
  given: GivenTask[],
  zone: Zone
): PlannedTask[] {
  if (schedule.isPaused) return [];
  return templatesFor(pathway, schedule).flatMap((template) =>
    planTemplate(pathway.stages, schedule, template, dates, given, zone)
  );
}

/** The tasks that one of the patient's templates gives on these dates. */
export function planTemplate(
  stages: Stage[],
  schedule: Schedule,
  template: TaskTemplate,
  dates: string[],
  given: GivenTask[],
  zone: Zone
): PlannedTask[] {
  const [firstDate] = dates;
  if (!firstDate) return [];
  if (countsFromProcedure(template)) {
    return planFromProcedure(template, schedule, dates, given, zone);
  }

  const givenBefore = given.filter(({ dueDate }) => dueDate < firstDate);
  let hasHadTurn = wasGiven(template, schedule, givenBefore);
  const tasks: PlannedTask[] = [];
  for (const date of dates) {
    // The frequency is read for each date, because a patient may be kept on an earlier one.
    const amended = amendedOn(template, schedule, date);
    if (amended.frequency === 'as_needed' || !fallsOn(stages, schedule, amended, date)) continue;
    if (amended.frequency === 'once' && hasHadTurn) continue;
    hasHadTurn = true;
    tasks.push(...atItsTimes(amended, date, zone));
  }
  return tasks;
}

/** One-off tasks that were never issued, and that the plan as it stands has no day left for. */
export function passedOverTemplates(
  pathway: TaskPathway,
  schedule: Schedule,
  today: string,
  given: GivenTask[]
): TaskTemplate[] {
  const { stages } = pathway;
  return templatesFor(pathway, schedule).filter((template) => {
    if (template.frequency !== 'once' || wasGiven(template, schedule, given)) return false;
    if (isStoppedOn(template.id, schedule, addDays(schedule.startDate, template.dayFrom - 1))) {
      return false;
    }
    if (countsFromProcedure(template)) {
      return stageDayOn(schedule.startDate, today) > Math.max(template.dayTo, 1);
    }
    const day = templateDay(stages, schedule, template, today);
    if (day !== null) return day > template.dayTo;
    return reachedDay(stages, schedule, template.stageId, today) !== null;
  });
}

/** The slots that the template's tasks can have. */
export function slotsOf(template: TaskTemplate): number[] {
  if (template.frequency === 'as_needed') return [];
  const slotted = countsFromProcedure(template) ? template.offsets : template.times;
  return slotted?.length ? slotted.map(({ slot }) => slot) : [0];
}

/** New dates that staff set for the patient ask for a one-off task again. */
export function wasGiven({ id }: TaskTemplate, schedule: Schedule, given: GivenTask[]): boolean {
  const countsFrom = ownDatesOf(id, schedule)?.from ?? '';
  return given.some(({ templateId, dueDate }) => templateId === id && dueDate >= countsFrom);
}

function atItsTimes(template: TaskTemplate, dueDate: string, zone: Zone): PlannedTask[] {
  const { id: templateId, times = [] } = template;
  const task = { templateId, dueDate, template, needsCall: false };
  if (times.length === 0) return [{ ...task, slot: 0, dueAt: null }];
  return [...times]
    .sort((first, second) => first.at.localeCompare(second.at))
    .map(({ slot, at }) => ({
      ...task,
      slot,
      dueAt: new Date(zone.instantAt(dueDate, at)).toISOString(),
    }));
}
