import type { PathwayDefinition, Stage, TaskTemplate } from '../contracts/pathways';
import type { TaskKey } from '../contracts/taskKey';
import { isWeekday } from './calendar';
import { reachedDay, runningDay, stageDayOn, type Schedule } from './stages';

type TaskPathway = Pick<PathwayDefinition, 'stages' | 'taskTemplates'>;

export interface PlannedTask extends TaskKey {
  template: TaskTemplate;
}

/** `issuedOnceIds` are the one-off templates that the patient was given before these dates. */
export function planTasks(
  { stages, taskTemplates }: TaskPathway,
  schedule: Schedule,
  dates: string[],
  issuedOnceIds: string[]
): PlannedTask[] {
  if (schedule.isPaused) return [];
  return taskTemplates.flatMap((template) => {
    const tasks = dates
      .filter((date) => fallsOn(stages, schedule, template, date))
      .map((dueDate) => ({ templateId: template.id, dueDate, template }));
    if (template.frequency !== 'once') return tasks;
    return issuedOnceIds.includes(template.id) ? [] : tasks.slice(0, 1);
  });
}

/** One-off tasks that were never issued, and that the plan as it stands has no day left for. */
export function passedOverTemplates(
  { stages, taskTemplates }: TaskPathway,
  schedule: Schedule,
  today: string,
  issuedOnceIds: string[]
): TaskTemplate[] {
  return taskTemplates.filter((template) => {
    if (template.frequency !== 'once' || issuedOnceIds.includes(template.id)) return false;
    const day = templateDay(stages, schedule, template, today);
    if (day !== null) return day > template.dayTo;
    return reachedDay(stages, schedule, template.stageId, today) !== null;
  });
}

function fallsOn(
  stages: Stage[],
  schedule: Schedule,
  template: TaskTemplate,
  date: string
): boolean {
  const day = templateDay(stages, schedule, template, date);
  if (day === null || day < template.dayFrom || day > template.dayTo) return false;
  return template.frequency !== 'weekdays' || isWeekday(date);
}

function templateDay(
  stages: Stage[],
  schedule: Schedule,
  template: TaskTemplate,
  date: string
): number | null {
  if (template.keepsDates) return stageDayOn(schedule.startDate, date);
  return runningDay(stages, schedule, template.stageId, date);
}
