import type { PathwayDefinition, TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { Times } from '@mendalong/shared/contracts/taskTiming';
import { taskTemplate, testPathway } from './testPathway';

/** Times of day such as `20:00`, in slots 0, 1, 2 and so on. */
export function timesAt(...times: string[]): Times {
  return times.map((at, slot) => ({ slot, at }));
}

/** A medicine for days 1 to 14. */
export function aspirinAt(...times: string[]): TaskTemplate {
  return taskTemplate('Aspirin', {
    kind: 'medicine',
    instructions: 'One tablet.',
    dayTo: 14,
    keepsDates: true,
    times: timesAt(...times),
  });
}

export function pathwayOf(...taskTemplates: TaskTemplate[]): PathwayDefinition {
  return { ...testPathway, taskTemplates, assessments: [], alertRules: [] };
}

/** A time in New York, on a day of March 2027 before its clocks change. Tests begin on the 1st. */
export function march(day: number, time: string): string {
  return new Date(`2027-03-${String(day).padStart(2, '0')}T${time}:00-05:00`).toISOString();
}
