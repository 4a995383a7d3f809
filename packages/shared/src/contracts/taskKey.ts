import { z } from 'zod';
import { dateSchema, idSchema } from './fields';

/** Names one of a task's times. It stays the same when that time is edited. */
export const slotSchema = z.int().min(0).max(9999);

/**
 * Identifies one task within an enrolment. It cannot be an id from the server, because phones tick
 * days that have no row yet. It has no pathway version, so a task stays the same after a Publish.
 */
export const taskKeySchema = z.object({
  templateId: idSchema,
  dueDate: dateSchema,
  slot: slotSchema.default(0),
});
export type TaskKey = z.infer<typeof taskKeySchema>;

export function keyOfTask({ templateId, dueDate, slot }: TaskKey): TaskKey {
  return { templateId, dueDate, slot };
}

/** The key as one string, for use in a map or a list. */
export function taskKeyText(task: TaskKey): string {
  return Object.values(keyOfTask(task)).join('/');
}

export function isSameTask(first: TaskKey, second: TaskKey): boolean {
  return taskKeyText(first) === taskKeyText(second);
}
