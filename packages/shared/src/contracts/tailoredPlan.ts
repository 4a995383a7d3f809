import { z } from 'zod';
import { dateSchema, idSchema } from './fields';
import { decisionSchema, planRevisionSchema } from './ownChanges';
import { targetSchema, taskKindSchema, taskWordsSchema } from './pathways';
import { patientOptionSchema } from './patientOptions';
import { offsetsSchema, taskTimingSchema } from './taskTiming';

export const taskStandingSchema = z.enum([
  'running',
  'on_hold',
  'coming',
  // It belongs to a stage other than the one that staff hold the patient in.
  'other_stage',
  // It depends on an option that is unanswered.
  'awaits_answer',
  'stopped',
  'finished',
  'not_for_patient',
]);
export type TaskStanding = z.infer<typeof taskStandingSchema>;

/** One of a patient's tasks as it reads today, or on its first day if that is still to come. */
const tailoredTaskSchema = z.object({
  templateId: idSchema,
  ...taskWordsSchema.shape,
  kind: taskKindSchema,
  ...taskTimingSchema.shape,
  offsets: offsetsSchema.optional(),
  /** Staff added it for this patient. */
  isOwn: z.boolean(),
  /** The pathway has changed how often it falls, and a change by staff keeps the patient on the old way. */
  keepsOldRegimen: z.boolean(),
  standing: taskStandingSchema,
  /** Null while the patient is held in another stage. */
  firstDate: dateSchema.nullable(),
  /** Also null for a task with no end. */
  lastDate: dateSchema.nullable(),
  /** Those that apply today or later, and so can be taken back. Oldest first. */
  changes: z.array(z.object({ id: idSchema, decision: decisionSchema })),
});
export type TailoredTask = z.infer<typeof tailoredTaskSchema>;

const answeredOptionSchema = patientOptionSchema.extend({ answer: z.boolean().nullable() });

/** `ownValue` is in the stored unit, and null where the pathway's default applies. */
const tailoredTargetSchema = targetSchema.extend({ ownValue: z.number().nullable() });
export type TailoredTarget = z.infer<typeof tailoredTargetSchema>;

/** One patient's plan with all that staff have decided for them, as staff read it. */
export const tailoredPlanSchema = z.object({
  revision: planRevisionSchema,
  versionId: idSchema,
  today: dateSchema,
  /** False after discharge, or a request for deletion. */
  canChange: z.boolean(),
  /** Running tasks come first. */
  tasks: z.array(tailoredTaskSchema),
  options: z.array(answeredOptionSchema),
  targets: z.array(tailoredTargetSchema),
});
export type TailoredPlan = z.infer<typeof tailoredPlanSchema>;
