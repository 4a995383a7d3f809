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

/** Free text in a response, with the question that it answers. */
const writtenAnswerSchema = z.object({
  questionId: idSchema,
  question: z.string(),
  words: z.string(),
});
export type WrittenAnswer = z.infer<typeof writtenAnswerSchema>;

/** A note as it is listed for staff. */
export const listedNoteSchema = taskNoteSchema.extend({
  taskTitle: z.string(),
  dueDate: dateSchema,
  /** Which of the task's times it is about. Null for a task with no known time. */
  dueAt: instantSchema.nullable().default(null),
  /** It stands for a use of an as-needed task that came too soon, at `writtenAt`, and has no words. */
  isUseTooSoon: z.boolean().default(false),
  /** With any, it stands for a response. `taskTitle` is then the assessment's, and `words` has them all. */
  writtenAnswers: z.array(writtenAnswerSchema).default([]),
  /** True until a member of staff has answered it, or marked it as seen. */
  needsAnswer: z.boolean(),
  seenByName: z.string().nullable(),
  seenAt: instantSchema.nullable(),
});
export type ListedNote = z.infer<typeof listedNoteSchema>;
