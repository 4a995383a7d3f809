import { z } from 'zod';
import { languageSchema } from '../text/language';
import { readingFieldSchema } from './alertRules';
import { relationSchema } from './circle';
import { dischargeReasonSchema } from './endings';
import { inviteeSchema } from './invitee';
import {
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  lineSchema,
  problem,
  requiredLineSchema,
  timeSchema,
} from './fields';
import { channelSchema, inviteStatusSchema } from './invites';
import { savedMeasurementSchema } from './measurements';
import { stageSchema } from './pathways';
import { optionAnswersSchema } from './patientOptions';
import { planGapSchema } from './planGaps';
import { amountSchema } from './questions';
import { enrolmentStatusSchema } from './spaces';
import { passedOverTaskSchema } from './tasks';

export const enrolRequestSchema = inviteeSchema.safeExtend({
  dateOfBirth: dateSchema,
  /** The patient's number in the provider's own records. */
  recordNumber: lineSchema.optional(),
  /** Left out, a new patient gets English, and a returning one keeps their own. */
  language: languageSchema.optional(),
  pathwayId: idSchema,
  /** Left out, the patient is assigned to whoever enrols them. */
  assigneeId: idSchema.optional(),
  startDate: dateSchema,
  /** The procedure's time, on the start date. */
  startTime: timeSchema.optional(),
  options: optionAnswersSchema.optional(),
  /** In the stored unit. A target that is left out has the pathway's default. */
  targets: z.partialRecord(readingFieldSchema, amountSchema).optional(),
});
export type EnrolRequest = z.infer<typeof enrolRequestSchema>;

export const enrolledSchema = z.object({ enrolmentId: idSchema });
export type Enrolled = z.infer<typeof enrolledSchema>;

/** Existing patients and episodes that a new enrolment may duplicate, for staff to check first. */
export const enrolmentMatchesSchema = z.object({
  /** The name, date of birth and an address fit an account, which the patient will keep. */
  isReturning: z.boolean(),
  /**
   * A returning patient's current episodes on the same pathway. For anyone else, the latest episode
   * of each patient with that date of birth and a similar name.
   */
  episodes: z.array(
    z.object({
      enrolmentId: idSchema,
      name: z.string(),
      recordNumber: z.string().nullable(),
      pathwayName: z.string(),
      startDate: dateSchema,
    })
  ),
});
export type EnrolmentMatches = z.infer<typeof enrolmentMatchesSchema>;

/** A carer who has joined. */
const carerContactSchema = z.object({
  memberId: idSchema,
  name: z.string(),
  relation: relationSchema,
  phone: z.string().nullable(),
});
export type CarerContact = z.infer<typeof carerContactSchema>;

export const patientDetailSchema = z.object({
  enrolmentId: idSchema,
  name: z.string(),
  dateOfBirth: dateSchema,
  recordNumber: z.string().nullable(),
  language: languageSchema,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  status: enrolmentStatusSchema,
  /** When the record will be erased, if the patient has asked for that. */
  purgeAt: instantSchema.nullable(),
  dischargedOn: dateSchema.nullable(),
  dischargeReason: dischargeReasonSchema.nullable().default(null),
  /** A death is recorded, in this episode or in another of the patient's. */
  hasDied: z.boolean().default(false),
  /** A high alert is unresolved, in this episode or in another of the patient's. */
  hasUnresolvedHigh: z.boolean(),
  /** The days on which the patient went back into hospital, earliest first. */
  readmittedOn: z.array(dateSchema).default([]),
  pathwayName: z.string(),
  assignedStaffId: idSchema,
  assignedStaffName: z.string(),
  startDate: dateSchema,
  startTime: timeSchema.nullable(),
  /** Some of the pathway's tasks count from the procedure's time. */
  countsFromProcedure: z.boolean(),
  stageDay: z.int(),
  stage: stageSchema,
  stages: z.array(stageSchema),
  /** Staff moved the patient here, and they stay until staff move them again. */
  isHeld: z.boolean(),
  hasHoldRunOut: z.boolean(),
  isPaused: z.boolean(),
  /** A reply, a question or a note on a task waits for staff. */
  needsAnswer: z.boolean(),
  /** The message about a change of plan, or the discharge, could not be sent to the patient. */
  needsTelling: z.boolean(),
  /** When staff wrote the urgent update that they are now asked to call the patient about. */
  unreadUrgentAt: instantSchema.nullable().default(null),
  adherencePct: z.int().nullable(),
  invite: inviteStatusSchema.nullable(),
  passedOverTasks: z.array(passedOverTaskSchema),
  gaps: z.array(planGapSchema),
  /** When staff made the latest change that the patient has yet to confirm. */
  unconfirmedChangeAt: instantSchema.nullable(),
  /** Each broke a rule that needs more in a row, and is still the latest of its kind. */
  unrepeatedReadings: z.array(savedMeasurementSchema),
  /** Null unless the patient is silent. */
  silentDays: z.int().nullable(),
  /** The titles of the assessments that are open or overdue, and unanswered. */
  unansweredAssessments: z.array(z.string()),
  /** In the order in which they were invited. */
  carers: z.array(carerContactSchema),
});
export type PatientDetail = z.infer<typeof patientDetailSchema>;

/** With no channel, the invite goes the way that the last one went. */
export const resendInviteRequestSchema = z.object({ channel: channelSchema.optional() });
export type ResendInviteRequest = z.infer<typeof resendInviteRequestSchema>;

export const personalDetailsSchema = z.object({
  name: requiredLineSchema,
  dateOfBirth: dateSchema,
  recordNumber: lineSchema,
  language: languageSchema,
  email: emailSchema,
  phone: lineSchema,
});
export type PersonalDetails = z.infer<typeof personalDetailsSchema>;

export const correctDetailsRequestSchema = personalDetailsSchema
  .extend({
    /**
     * The details as the form loaded them. With it, only what differs from them is written, and
     * that is refused if someone else has changed it since.
     */
    seen: personalDetailsSchema.optional(),
  })
  .refine(({ email, phone }) => email !== '' || phone !== '', {
    path: ['email'],
    ...problem('emailOrPhoneNeeded'),
  });
export type CorrectDetailsRequest = z.infer<typeof correctDetailsRequestSchema>;

export const reassignRequestSchema = z.object({ staffId: idSchema });
export type ReassignRequest = z.infer<typeof reassignRequestSchema>;
