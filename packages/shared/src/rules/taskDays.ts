import type { Stage, TaskTemplate } from '../contracts/pathways';
import { dayOfWeek } from './calendar';
import { isStoppedOn } from './patientTemplates';
import { runningDay, stageDayOn, type Schedule } from './stages';

/** Whether the date is one of the template's days for this patient. */
export function fallsOn(
  stages: Stage[],
  schedule: Schedule,
  template: TaskTemplate,
  date: string
): boolean {
  const day = templateDay(stages, schedule, template, date);
  if (day === null || day < template.dayFrom || day > template.dayTo) return false;
  return fitsFrequency(template, day, date) && !isStoppedOn(template.id, schedule, date);
}

/** The day number that schedules the template. Null while the patient is held in another stage. */
export function templateDay(
  stages: Stage[],
  schedule: Schedule,
  template: TaskTemplate,
  date: string
): number | null {
  if (template.keepsDates) return stageDayOn(schedule.startDate, date);
  return runningDay(stages, schedule, template.stageId, date);
}

export function fitsFrequency(template: TaskTemplate, day: number, date: string): boolean {
  const { frequency, daysOfWeek = [], cycle, dayFrom } = template;
  switch (frequency) {
    case 'weekdays':
      return dayOfWeek(date) <= 5;
    case 'chosen_days':
      return daysOfWeek.includes(dayOfWeek(date));
    case 'cycle':
      return cycle !== undefined && (day - dayFrom) % (cycle.daysOn + cycle.daysOff) < cycle.daysOn;
    case 'once':
    case 'daily':
    case 'as_needed':
      return true;
  }
}
