import { fieldsIn } from '../contracts/fieldsIn';
import { regimenSchema, type Regimen } from '../contracts/ownChanges';
import type { TaskTemplate } from '../contracts/pathways';

export function regimenOf(template: Regimen): Regimen {
  return fieldsIn(regimenSchema, template);
}

/** The template with this regimen in place of the whole of its own. */
export function withRegimen(template: TaskTemplate, regimen: Regimen): TaskTemplate {
  const { instructions, frequency, daysOfWeek, cycle, limits, times } = regimen;
  return { ...template, instructions, frequency, daysOfWeek, cycle, limits, times };
}

/**
 * Whether the pathway now asks for a task more or less often than when staff changed it. A dose and
 * how often it is taken belong together: "two tablets" for once a day must never meet a patient's own
 * two times. A task that counts from the procedure takes no times from staff, so it is never outdated.
 */
export function isOutdated(madeFor: Regimen, template: TaskTemplate): boolean {
  return !template.offsets?.length && !isAsOften(madeFor, template);
}

export function isAsOften(first: Regimen, second: Regimen): boolean {
  return howOften(first) === howOften(second);
}

function howOften({ frequency, daysOfWeek = [], cycle, limits, times = [] }: Regimen): string {
  return [
    frequency,
    daysOfWeek.length,
    cycle?.daysOn,
    cycle?.daysOff,
    limits?.leastGapMinutes,
    limits?.mostIn24Hours,
    Math.max(times.length, 1),
  ].join();
}
