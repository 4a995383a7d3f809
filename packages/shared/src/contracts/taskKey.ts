import { z } from 'zod';
import { dateSchema, idSchema } from './fields';

/**
 * Names one task within an enrolment. Phones tick days that have no row yet, so it is no id from the
 * server. It leaves out the pathway's version, because a task stays the same through a publication.
 */
export const taskKeySchema = z.object({ templateId: idSchema, dueDate: dateSchema });
export type TaskKey = z.infer<typeof taskKeySchema>;

export function keyOfTask({ templateId, dueDate }: TaskKey): TaskKey {
  return { templateId, dueDate };
}

/** For a map, or the rows of a list. */
export function taskKeyText(task: TaskKey): string {
  return Object.values(keyOfTask(task)).join('/');
}

export function isSameTask(first: TaskKey, second: TaskKey): boolean {
  return taskKeyText(first) === taskKeyText(second);
}
