import type { TaskTemplate } from '../contracts/pathways';
import type { Offsets } from '../contracts/taskTiming';
import { addDays, MINUTE_MS } from './calendar';
import { isStoppedOn } from './patientTemplates';
import type { GivenTask, PlannedTask } from './plannedTask';
import type { Schedule } from './stages';
import type { Zone } from './zone';

const MINUTES_IN_A_DAY = 24 * 60;

type Placed = Pick<PlannedTask, 'dueDate' | 'dueAt' | 'needsCall'>;

export function countsFromProcedure({
  frequency,
  offsets = [],
}: Pick<TaskTemplate, 'frequency' | 'offsets'>): boolean {
  return frequency === 'once' && offsets.length > 0;
}

/** The first and last day that the offsets can fall on, whatever the procedure's time is. */
export function possibleDays(offsets: Offsets): Pick<TaskTemplate, 'dayFrom' | 'dayTo'> {
  const days = offsets.map(({ minutes }) => 1 + minutes / MINUTES_IN_A_DAY);
  return { dayFrom: Math.floor(Math.min(...days)), dayTo: Math.ceil(Math.max(...days)) };
}

/** When an offset falls. Null while the procedure has no time. */
export function dueAtOf(
  { minutes }: Offsets[number],
  { startDate, startTime }: Schedule,
  zone: Zone
): string | null {
  if (!startTime) return null;
  return new Date(zone.instantAt(startDate, startTime) + minutes * MINUTE_MS).toISOString();
}

/** The instances, on these dates, of a task that counts from the procedure's time. */
export function planFromProcedure(
  template: TaskTemplate,
  schedule: Schedule,
  dates: string[],
  given: GivenTask[],
  zone: Zone
): PlannedTask[] {
  const { id: templateId, offsets = [] } = template;
  return offsets.flatMap((offset) => {
    const { slot } = offset;
    const before = given.filter((task) => task.templateId === templateId && task.slot === slot);
    return place(offset, schedule, dates, before, zone)
      .filter(({ dueDate }) => !isStoppedOn(templateId, schedule, dueDate))
      .map((placed) => ({ ...placed, templateId, slot, template }));
  });
}

function place(
  offset: Offsets[number],
  schedule: Schedule,
  dates: string[],
  given: GivenTask[],
  zone: Zone
): Placed[] {
  const { startDate } = schedule;
  const dueAt = dueAtOf(offset, schedule, zone);

  // What is settled stays on its date, even if a new time would give it another.
  const settled = given.find(({ isSettled }) => isSettled);
  if (settled) {
    const { dueDate } = settled;
    return dates.includes(dueDate) ? [{ dueDate, dueAt, needsCall: false }] : [];
  }

  const callOn = (first: string, last: string): Placed[] =>
    dates
      .filter((date) => date >= first && date <= last)
      .map((dueDate) => ({ dueDate, dueAt, needsCall: true }));

  if (dueAt === null) {
    const { dayFrom, dayTo } = possibleDays([offset]);
    return callOn(addDays(startDate, dayFrom - 1), addDays(startDate, Math.max(dayTo, 1) - 1));
  }
  const dueDate = zone.dateAt(Date.parse(dueAt));
  if (dates.includes(dueDate)) return [{ dueDate, dueAt, needsCall: false }];
  // Its date has gone by. If the patient was never asked, they must call before the procedure.
  const wasAsked = given.some((task) => dates.every((date) => task.dueDate < date));
  return wasAsked ? [] : callOn(dueDate, startDate);
}
