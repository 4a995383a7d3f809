import { z } from 'zod';
import { changeSchema } from './change';
import { dateSchema, idSchema, instantSchema, noteSchema, problem } from './fields';
import { contentItemSchema } from './pathways';

const taskStateSchema = z.enum(['due', 'done', 'skipped', 'missed']);
export type TaskState = z.infer<typeof taskStateSchema>;

export const taskSchema = z.object({
  templateId: idSchema,
  /** The version of the pathway that gave the task its wording. */
  versionId: idSchema,
  dueDate: dateSchema,
  title: z.string(),
  instructions: z.string(),
  content: contentItemSchema
    .pick({ id: true, kind: true, title: true, steps: true, repetitions: true })
    .nullable(),
  state: taskStateSchema,
  /** The note of a done task, or the reason for a skipped one. */
  note: z.string(),
  completedBy: z.object({ id: idSchema, name: z.string() }).nullable(),
  completedAt: instantSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskOutcomeSchema = z
  .object({
    /** `due` undoes a tick or a skip. */
    state: taskStateSchema.exclude(['missed']),
    note: noteSchema.default(''),
  })
  .refine(({ state, note }) => state !== 'skipped' || note !== '', {
    path: ['note'],
    ...problem('required'),
  });
export type TaskOutcome = z.infer<typeof taskOutcomeSchema>;

export const taskRecordSchema = taskOutcomeSchema.safeExtend({
  ...changeSchema.shape,
  kind: z.literal('task'),
  templateId: idSchema,
  versionId: idSchema,
  dueDate: dateSchema,
});
export type TaskRecord = z.infer<typeof taskRecordSchema>;

/** A one-off task that a late join or a stage move left no day for. */
export const passedOverTaskSchema = taskSchema.pick({ templateId: true, title: true });
export type PassedOverTask = z.infer<typeof passedOverTaskSchema>;
