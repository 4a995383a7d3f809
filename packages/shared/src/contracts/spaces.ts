import { z } from 'zod';
import { dateSchema, idSchema } from './fields';

export const enrolmentStatusSchema = z.enum(['invited', 'active', 'discharged']);
export type EnrolmentStatus = z.infer<typeof enrolmentStatusSchema>;

/** A space is one enrolment, as its patient or one of their carers sees it. */
export const spaceSummarySchema = z.object({
  enrolmentId: idSchema,
  /** The same in each of one patient's episodes. */
  patientId: idSchema.optional(),
  patientName: z.string(),
  pathwayName: z.string(),
  startDate: dateSchema,
  /** The first day of the episode: the start date, or the first day of preparation before it. */
  firstDate: dateSchema,
  status: enrolmentStatusSchema,
  role: z.enum(['patient', 'carer']),
  canCompleteTasks: z.boolean(),
});
export type SpaceSummary = z.infer<typeof spaceSummarySchema>;

/** With no id, a patient or carer gets their first space. Staff always name one. */
export const spaceQuerySchema = z.object({ enrolmentId: idSchema.optional() });
export type SpaceQuery = z.infer<typeof spaceQuerySchema>;
