import { z } from 'zod';
import { languageSchema } from '../text/language';
import { inviteeSchema } from './invitee';
import { dateSchema, idSchema } from './fields';
import { inviteStatusSchema } from './invites';
import { stageSchema } from './pathways';
import { enrolmentStatusSchema } from './spaces';
import { passedOverTaskSchema } from './tasks';

export const enrolRequestSchema = inviteeSchema.safeExtend({
  dateOfBirth: dateSchema,
  language: languageSchema.default('en'),
  pathwayId: idSchema,
  startDate: dateSchema,
});
export type EnrolRequest = z.infer<typeof enrolRequestSchema>;

export const enrolledSchema = z.object({ enrolmentId: idSchema });
export type Enrolled = z.infer<typeof enrolledSchema>;

export const patientDetailSchema = z.object({
  enrolmentId: idSchema,
  name: z.string(),
  dateOfBirth: dateSchema,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  status: enrolmentStatusSchema,
  pathwayName: z.string(),
  assignedStaffName: z.string(),
  startDate: dateSchema,
  stageDay: z.int(),
  stage: stageSchema,
  stages: z.array(stageSchema),
  /** Staff moved the patient here, and they stay until staff move them again. */
  isHeld: z.boolean(),
  hasHoldRunOut: z.boolean(),
  adherencePct: z.int().nullable(),
  invite: inviteStatusSchema.nullable(),
  passedOverTasks: z.array(passedOverTaskSchema),
});
export type PatientDetail = z.infer<typeof patientDetailSchema>;

/** Null returns the patient to the schedule. */
export const moveStageRequestSchema = z.object({ stageId: idSchema.nullable() });
export type MoveStageRequest = z.infer<typeof moveStageRequestSchema>;
