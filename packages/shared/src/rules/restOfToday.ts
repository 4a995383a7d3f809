import { isSameTask, type TaskKey } from '../contracts/taskKey';
import type { TaskState } from '../contracts/tasks';
import type { PlannedTask } from './plannedTask';
import { countsFromProcedure } from './procedureTasks';

/** One of today's tasks, as it stood before a change of plan. */
export interface IssuedTask extends TaskKey {
  versionId: string;
  state: TaskState;
  dueAt: string | null;
  needsCall: boolean;
}

/**
 * What a join or a change issues of today's tasks. A time that has passed is left out, unless the
 * patient was asked for it in time. One that counts from the procedure is kept, and asks them to call.
 */
export function restOfToday<Planned extends PlannedTask>(
  planned: Planned[],
  issued: IssuedTask[],
  nowMs: number
): Planned[] {
  const isAhead = (dueAt: string | null): boolean => dueAt !== null && Date.parse(dueAt) >= nowMs;

  return planned.flatMap((task) => {
    if (task.dueAt === null || isAhead(task.dueAt)) return [task];
    const before = issued.find((other) => isSameTask(task, other));
    if (before && before.state !== 'due') return [task];
    if (!countsFromProcedure(task.template)) return before && !isAhead(before.dueAt) ? [task] : [];
    const isUnmoved =
      before?.needsCall === false && Date.parse(before.dueAt ?? '') === Date.parse(task.dueAt);
    return [{ ...task, needsCall: !isUnmoved }];
  });
}
