import { z } from 'zod';
import { changeSchema } from './change';
import { dateSchema, idSchema, instantSchema, personSchema } from './fields';
import { taskWordsSchema } from './pathways';
import { taskSchema } from './tasks';
import { useLimitsSchema } from './taskTiming';

/** Names a task in the wording that the phone showed. */
const wordingSchema = taskSchema.pick({ templateId: true, versionId: true, revision: true });

/** A task that is on offer for a day. It is never due or missed, so it has no state. */
export const asNeededTaskSchema = wordingSchema.extend({
  ...taskWordsSchema.shape,
  content: taskSchema.shape.content,
  limits: useLimitsSchema,
});
export type AsNeededTask = z.infer<typeof asNeededTaskSchema>;

/** One occasion on which an as-needed task was taken or done. */
export const taskUseSchema = z.object({
  id: idSchema,
  templateId: idSchema,
  usedAt: instantSchema,
  /** Null once their account has been purged. */
  author: personSchema.nullable(),
});
export type TaskUse = z.infer<typeof taskUseSchema>;

/** A use as it is listed for staff, with the task's wording at the time. */
export const listedUseSchema = taskUseSchema.extend({
  /** In the provider's time zone. */
  date: dateSchema,
  task: asNeededTaskSchema,
  isTooSoon: z.boolean(),
});
export type ListedUse = z.infer<typeof listedUseSchema>;

export const taskUseRecordSchema = changeSchema.extend({
  kind: z.literal('task_use'),
  /** Stays the same through an undo. */
  id: idSchema,
  ...wordingSchema.shape,
  /** By the same clock as `changedAt`, and corrected with it. Left out, it is `changedAt`. */
  usedAt: instantSchema.optional(),
  isUndone: z.boolean().default(false),
});
export type TaskUseRecord = z.infer<typeof taskUseRecordSchema>;
