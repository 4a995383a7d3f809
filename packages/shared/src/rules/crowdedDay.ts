import type { TaskTemplate } from '../contracts/pathways';
import { addDays } from './calendar';
import { countsFromProcedure, possibleDays } from './procedureTasks';
import { fitsFrequency } from './taskDays';
import { slotsOf } from './taskPlan';

const MOST_TASKS_IN_A_DAY = 100;

/** What a template's task weighs at one of its times. */
type Weighing = (template: TaskTemplate) => number;

/** A day can fall on any day of the week, depending on the patient's start date. */
const ANY_WEEK = [0, 1, 2, 3, 4, 5, 6].map((days) => addDays('2001-01-01', days));

/**
 * The first day that can hold more tasks than the limit, counting each time of day and the tasks of
 * every option. Null for a pathway with no task at several times, which its own size already limits.
 */
export function firstCrowdedDay(templates: TaskTemplate[]): number | null {
  const counts = templates.map((template) => slotsOf(template).length);
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total <= MOST_TASKS_IN_A_DAY || counts.every((count) => count <= 1)) return null;

  const crowded = ANY_WEEK.flatMap((date) =>
    [...weightsByDay(templates, date, (template) => Math.min(1, slotsOf(template).length))]
      .filter(([, count]) => count > MOST_TASKS_IN_A_DAY)
      .map(([day]) => day)
  );
  return crowded.length > 0 ? Math.min(...crowded) : null;
}

/** The first of the days whose tasks weigh the most. An as-needed task counts once a day. */
export function heaviestDay(
  templates: TaskTemplate[],
  weightOf: Weighing
): { day: number; weight: number } | undefined {
  const days = ANY_WEEK.flatMap((date) => [...weightsByDay(templates, date, weightOf)]);
  return days
    .map(([day, weight]) => ({ day, weight }))
    .sort((first, second) => second.weight - first.weight || first.day - second.day)[0];
}

/** What each day's tasks weigh together, if it falls on the same day of the week as `date`. */
function weightsByDay(
  templates: TaskTemplate[],
  date: string,
  weightOf: Weighing
): Map<number, number> {
  const weights = new Map<number, number>();
  const add = (day: number, weight: number): void => {
    weights.set(day, (weights.get(day) ?? 0) + weight);
  };

  for (const template of templates) {
    const weight = weightOf(template);
    if (countsFromProcedure(template)) {
      template.offsets
        ?.flatMap((offset) => everyDayOf(possibleDays([offset])))
        .forEach((day) => add(day, weight));
    } else {
      const times = slotsOf(template).length || 1;
      daysOf(template, date).forEach((day) => add(day, weight * times));
    }
  }
  return weights;
}

function daysOf(template: TaskTemplate, date: string): number[] {
  const { frequency, dayFrom } = template;
  if (frequency === 'once') return [dayFrom];
  if (frequency === 'cycle') {
    return everyDayOf(template).filter((day) => fitsFrequency(template, day, date));
  }
  return fitsFrequency(template, dayFrom, date) ? everyDayOf(template) : [];
}

function everyDayOf({ dayFrom, dayTo }: Pick<TaskTemplate, 'dayFrom' | 'dayTo'>): number[] {
  return Array.from({ length: dayTo - dayFrom + 1 }, (_unused, index) => dayFrom + index);
}
