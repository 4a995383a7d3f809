import { z } from 'zod';
import { changeSchema } from './change';
import {
  idSchema,
  instantSchema,
  noteSchema,
  personSchema,
  problem,
  requiredNoteSchema,
} from './fields';
import { savedMeasurementSchema } from './measurements';
import { planRevisionSchema } from './ownChanges';
import { contentItemSchema, taskWordsSchema } from './pathways';
import { taskKeySchema } from './taskKey';
import { taskNoteSchema } from './taskNotes';

const taskStateSchema = z.enum(['due', 'done', 'skipped', 'missed']);
export type TaskState = z.infer<typeof taskStateSchema>;

export const linkedContentSchema = contentItemSchema.pick({
  id: true,
  kind: true,
  title: true,
  steps: true,
  repetitions: true,
});

export const taskSchema = taskKeySchema.extend({
  /** The version of the pathway that gave the task its wording. */
  versionId: idSchema,
  /** The patient's own changes up to this one are part of the wording. Left out, there were none. */
  revision: planRevisionSchema.optional(),
  ...taskWordsSchema.shape,
  /** Null for a task that has no time of day. */
  dueAt: instantSchema.nullable().default(null),
  /** It counts from the procedure's time, which is not set or has moved it into the past. */
  needsCall: z.boolean().optional(),
  /** Only for a task that counts from the procedure's time. Negative before it. */
  minutesFromProcedure: z.int().optional(),
  content: linkedContentSchema.nullable(),
  state: taskStateSchema,
  /** Added after midday, so it is withdrawn and not missed if it is still due at midnight. */
  isAddedLate: z.boolean().optional(),
  /** The words of the latest of `notes`. For a skipped task, that is the latest reason for the skip. */
  note: z.string(),
  /** Oldest first. No later change removes one, and a carer gets only their own. */
  notes: z.array(taskNoteSchema).default([]),
  completedBy: personSchema.nullable(),
  completedAt: instantSchema.nullable(),
  /** The reading that completed it. */
  measurement: savedMeasurementSchema.nullish(),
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

const taskChangeSchema = changeSchema.extend({
  ...taskKeySchema.shape,
  /** Gives the wording of a task that the server never issued, because the plan changed first. */
  versionId: idSchema,
  /** The task's `revision`, as the phone showed it. */
  revision: planRevisionSchema.optional(),
});
export type TaskChange = z.infer<typeof taskChangeSchema>;

export const taskRecordSchema = taskOutcomeSchema.safeExtend({
  ...taskChangeSchema.shape,
  kind: z.literal('task'),
});
export type TaskRecord = z.infer<typeof taskRecordSchema>;

/** Adds a note, and changes neither the task's state nor who completed it. */
export const taskNoteRecordSchema = taskChangeSchema.extend({
  kind: z.literal('task_note'),
  note: requiredNoteSchema,
});
export type TaskNoteRecord = z.infer<typeof taskNoteRecordSchema>;

/** A one-off task that a late join or a stage move left no day for. */
export const passedOverTaskSchema = taskSchema.pick({ templateId: true, title: true });
export type PassedOverTask = z.infer<typeof passedOverTaskSchema>;
