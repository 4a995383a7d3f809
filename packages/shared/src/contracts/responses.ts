import { z } from 'zod';
import { changeSchema } from './change';
import { dateSchema, idSchema, instantSchema } from './fields';
import { answersSchema, questionnaireSchema, scaleScoresSchema } from './questions';

const turnSchema = z.object({ assessmentId: idSchema, versionId: idSchema, dueDate: dateSchema });

export const pendingAssessmentSchema = questionnaireSchema.extend({
  ...turnSchema.shape,
  timePoint: z.object({ name: z.string(), closesOn: dateSchema }).optional(),
  isAnyTime: z.boolean().optional(),
  reassurance: z.string().optional(),
});
export type PendingAssessment = z.infer<typeof pendingAssessmentSchema>;

/** A time point with one patient's dates, and the title of the assessment that it asks. */
export const datedTimePointSchema = z.object({
  assessmentId: idSchema,
  title: z.string(),
  name: z.string(),
  opensOn: dateSchema,
  closesOn: dateSchema,
});
export type DatedTimePoint = z.infer<typeof datedTimePointSchema>;

/** A response is never edited, so its client id becomes its id. */
export const responseRecordSchema = changeSchema.extend({
  ...turnSchema.shape,
  kind: z.literal('response'),
  answers: answersSchema,
  /** It was sent before its last questions, so that an urgent answer would not wait for them. */
  isUnfinished: z.boolean().optional(),
  /** By the server's clock. Set where the answers lay on the phone before the user sent them. */
  answeredAt: instantSchema.optional(),
});
export type ResponseRecord = z.infer<typeof responseRecordSchema>;

/** Where a response to an assessment with time points falls. */
const placementSchema = z.object({
  /** Null if it was made outside every window. */
  timePoint: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** An earlier response was made in the same window. Only that one counts for the time point. */
  isRepeat: z.boolean(),
  /** It was sent early, or its faults left it with no score. The time point is asked again. */
  isUnfinished: z.boolean().optional(),
});
export type Placement = z.infer<typeof placementSchema>;

export const assessmentResponseSchema = questionnaireSchema.omit({ conversion: true }).extend({
  id: idSchema,
  answers: answersSchema,
  /** Null where no question counts towards a score, or the answer to one that does has a fault. */
  score: z.number().nullable(),
  scaleScores: scaleScoresSchema.default({}),
  placement: placementSchema.optional(),
  submittedAt: instantSchema,
  submittedByName: z.string().nullable(),
});
export type AssessmentResponse = z.infer<typeof assessmentResponseSchema>;
