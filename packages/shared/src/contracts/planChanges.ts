import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, timeSchema } from './fields';
import { slotSchema } from './taskKey';
import { passedOverTaskSchema } from './tasks';

/** Null returns the patient to the schedule. */
export const moveStageRequestSchema = z.object({ stageId: idSchema.nullable() });
export type MoveStageRequest = z.infer<typeof moveStageRequestSchema>;

/** With no stage, the preview is of a return to the schedule. */
export const movePreviewQuerySchema = z.object({ stageId: idSchema.optional() });
export type MovePreviewQuery = z.infer<typeof movePreviewQuerySchema>;

export const startDateRequestSchema = z.object({
  startDate: dateSchema,
  /** The procedure's time. Left out, the start has no time. */
  startTime: timeSchema.optional(),
});
export type StartDateRequest = z.infer<typeof startDateRequestSchema>;

const planItemSchema = z.object({
  id: idSchema,
  kind: z.enum(['task', 'assessment', 'content']),
  title: z.string(),
  /** The first day, from today on, that the patient has it. */
  date: dateSchema,
});
export type PlanItem = z.infer<typeof planItemSchema>;

const missesSchema = z.object({ count: z.int(), firstDate: dateSchema, lastDate: dateSchema });
export type Misses = z.infer<typeof missesSchema>;

const movedTaskSchema = z.object({
  templateId: idSchema,
  slot: slotSchema,
  title: z.string(),
  /** Null if the procedure had no time. */
  from: instantSchema.nullable(),
  to: instantSchema,
});

/** What a change would do, for staff to read before they confirm it. */
export const planPreviewSchema = z.object({
  today: dateSchema,
  stageName: z.string(),
  stageDay: z.int(),
  stops: z.array(planItemSchema),
  starts: z.array(planItemSchema),
  /** One-off tasks that the change leaves no day for. */
  passedOver: z.array(passedOverTaskSchema),
  /** Missed tasks that a new start date takes off the record. */
  withdrawnMisses: missesSchema.optional(),
  /** Missed tasks that an earlier change of date took off the record, and this one puts back. */
  returningMisses: missesSchema.optional(),
  /** The tasks that count from the procedure's time and get a new time, the soonest first. */
  moves: z.array(movedTaskSchema).optional(),
  /** The titles of those whose new time has passed, so that they would ask the patient to call. */
  leftInPast: z.array(z.string()).optional(),
});
export type PlanPreview = z.infer<typeof planPreviewSchema>;
