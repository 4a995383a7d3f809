import type { Task } from '../contracts/tasks';
import type { Times } from '../contracts/taskTiming';

type Timed = Pick<Task, 'dueAt' | 'needsCall'>;

/** One day's tasks of one template, earliest first. */
type TaskTimes<Item = Task> = [Item, ...Item[]];

/** Such as `08:00`, earliest first. */
export function clockTimesOf(times: Times): string[] {
  return times.map(({ at }) => at).sort();
}

/** Null for a task with no time, and for one that needs a call, whose time cannot be trusted. */
export function knownTimeOf({ dueAt, needsCall }: Timed): string | null {
  return needsCall ? null : dueAt;
}

/**
 * One day's tasks as Today lists them: what needs a call, medicines with times, whatever else has
 * times, and then the rest in the pathway's order. A tick moves nothing.
 */
export function groupByTemplate(tasks: Task[]): TaskTimes[] {
  const groups = new Map<string, TaskTimes>();
  for (const task of [...tasks].sort((first, second) => instantOf(first) - instantOf(second))) {
    const earlier = groups.get(task.templateId);
    groups.set(task.templateId, earlier ? [...earlier, task] : [task]);
  }
  return [...groups.values()].sort((first, second) => rankOf(first) - rankOf(second));
}

/** Of two that are equally near, the earlier. */
export function nearestTime<Item extends Timed>(tasks: Item[], nowMs: number): Item | undefined {
  const distanceOf = (task: Item): number => Math.abs(instantOf(task) - nowMs);
  return [...tasks].sort((first, second) => distanceOf(first) - distanceOf(second))[0];
}

function rankOf(times: TaskTimes): number {
  if (times.some(({ needsCall }) => needsCall)) return 0;
  const [{ kind, dueAt }] = times;
  return kind === 'medicine' && dueAt !== null ? 1 : 2;
}

function instantOf({ dueAt }: Timed): number {
  return dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueAt);
}
