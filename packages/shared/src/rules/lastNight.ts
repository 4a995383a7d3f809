import type { Task } from '../contracts/tasks';
import type { Night } from '../contracts/today';
import { addDays } from './calendar';
import { standingChanges } from './ownChanges';
import { isStoppedOn, type TaskPathway } from './patientTemplates';
import { readingAskedBy } from './readingTasks';
import type { Schedule } from './stages';
import { planTasks } from './taskPlan';
import { knownTimeOf } from './taskTimes';
import type { Zone } from './zone';

const EVENING_STARTS = '17:00';
const NIGHT_ENDS = '04:00';

export function nightBefore(date: string, schedule: Schedule, zone: Zone): Night {
  return {
    from: new Date(zone.instantAt(addDays(date, -1), EVENING_STARTS)).toISOString(),
    until: new Date(zone.instantAt(date, NIGHT_ENDS)).toISOString(),
    stoppedTemplateIds: standingChanges(schedule, 'stop_task')
      .map(({ templateId }) => templateId)
      .filter((templateId) => isStoppedOn(templateId, schedule, date)),
  };
}

/** Those of the day before's tasks that belong to the night, whether or not they are settled. */
export function tasksOfNight(dayBefore: Task[], { from, stoppedTemplateIds }: Night): Task[] {
  return dayBefore.filter((task) => {
    // A reading that is made now counts for today, and could not complete last night's task.
    if (readingAskedBy(task)) return false;
    const time = knownTimeOf(task);
    const isInEvening = time !== null && Date.parse(time) >= Date.parse(from);
    return isInEvening && !stoppedTemplateIds.includes(task.templateId);
  });
}

/**
 * Leaves out what a change of plan has taken away since these tasks of one date were issued. A task
 * that is still `due` after its day was withdrawn, so its very time must still be in the plan.
 */
export function stillPlanned(
  tasks: Task[],
  pathway: TaskPathway,
  schedule: Schedule,
  zone: Zone
): Task[] {
  const [first] = tasks;
  if (!first) return [];
  const planned = planTasks(pathway, schedule, [first.dueDate], [], zone);
  return tasks.filter(({ templateId, state, dueAt }) => {
    const times = planned
      .filter((task) => task.templateId === templateId)
      .flatMap((task) => knownTimeOf(task) ?? []);
    if (state !== 'due') return times.length > 0;
    return times.some((time) => dueAt !== null && Date.parse(time) === Date.parse(dueAt));
  });
}

/** One that was settled after midnight stays in view, so that it can be undone. */
export function isLeftFromLastNight({ completedAt }: Task, dayStartsAt: string): boolean {
  return completedAt === null || Date.parse(completedAt) >= Date.parse(dayStartsAt);
}
