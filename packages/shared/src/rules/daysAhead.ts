import type { ToldChange } from '../contracts/listedChanges';
import type { Task } from '../contracts/tasks';
import type { Day, Today } from '../contracts/today';
import { covers } from './patientTemplates';

type Asked = Pick<Task, 'templateId' | 'revision' | 'title'>;

/**
 * The held days that come after Today. A weak signal can bring Today without them, so Today may tell
 * of a pause or a change that they lack. A task that it bears on then asks for a call, and does not ring.
 */
export function daysAhead(today: Pick<Today, 'date' | 'isPaused' | 'changes'>, held: Day[]): Day[] {
  return held
    .filter(({ date }) => date > today.date)
    .map((day) => {
      if (today.isPaused) return { ...day, tasks: [], asNeeded: [], assessments: [] };

      const isOutdated = (task: Asked): boolean =>
        today.changes.some(
          (change) => change.revision > (task.revision ?? 0) && bearsOn(change, task, day.date)
        );
      return {
        ...day,
        tasks: day.tasks.map((task) => (isOutdated(task) ? { ...task, needsCall: true } : task)),
        asNeeded: day.asNeeded.filter((task) => !isOutdated(task)),
      };
    });
}

function bearsOn({ decision, earlier, stops }: ToldChange, task: Asked, date: string): boolean {
  switch (decision.action) {
    case 'stop_task':
    case 'amend_task':
      return decision.templateId === task.templateId && covers(decision, date);
    case 'redate_task':
      return decision.templateId === task.templateId;
    case 'undo':
      // An own task has the id of the change that added it.
      return earlier && 'templateId' in earlier
        ? earlier.templateId === task.templateId
        : decision.changeId === task.templateId;
    default:
      return stops.includes(task.title);
  }
}
