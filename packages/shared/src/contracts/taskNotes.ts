import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, personSchema } from './fields';

/** A note on a task, or the reason for a skip. It is never edited, so its client id is its id. */
export const taskNoteSchema = z.object({
  id: idSchema,
  /** Whether its author did or skipped the task. Null for a note that was sent by itself. */
  state: z.enum(['done', 'skipped']).nullable(),
  words: z.string(),
  author: personSchema.nullable(),
  writtenAt: instantSchema,
});
export type TaskNote = z.infer<typeof taskNoteSchema>;

/** A note as it is listed for staff. */
export const listedNoteSchema = taskNoteSchema.extend({
  taskTitle: z.string(),
  dueDate: dateSchema,
  /** Which of the task's times it is about. Null for a task with no known time. */
  dueAt: instantSchema.nullable().default(null),
  /** It stands for a use of an as-needed task that came too soon, at `writtenAt`, and has no words. */
  isUseTooSoon: z.boolean().default(false),
  /** True until a member of staff has answered it, or marked it as seen. */
  needsAnswer: z.boolean(),
  seenByName: z.string().nullable(),
  seenAt: instantSchema.nullable(),
});
export type ListedNote = z.infer<typeof listedNoteSchema>;
