import { z } from 'zod';
import { severitySchema } from './alertRules';
import { dischargeReasonSchema } from './endings';
import { dateSchema, idSchema } from './fields';
import { amountSchema } from './questions';

/** The patients whose start date lies in the span, both ends included. An end may be left open. */
export const resultsQuerySchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type ResultsQuery = z.infer<typeof resultsQuerySchema>;

const shareSchema = z.object({ count: z.int(), of: z.int() });
export type Share = z.infer<typeof shareSchema>;

/** The value is null where `of` is 0. */
const averageSchema = z.object({ value: z.number().nullable(), of: z.int() });
export type Average = z.infer<typeof averageSchema>;

const timePointResultSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Of the patients who have been asked, since their window has opened. */
  answered: shareSchema,
  /** How many of those who have not answered still can. */
  stillOpen: z.int(),
});

/** From the first time point to a later one, among the patients who have a score at both. */
const scoreChangeSchema = z.object({
  fromPointId: idSchema,
  toPointId: idSchema,
  meanBefore: z.number().nullable(),
  meanAfter: z.number().nullable(),
  meanChange: averageSchema,
  /** Null until an administrator has set the meaningful change. */
  reached: shareSchema.nullable(),
});

const scoreResultSchema = z.object({
  /** Null for the total. */
  scaleId: idSchema.nullable(),
  name: z.string(),
  isHigherBetter: z.boolean().nullable(),
  /** The lowest and highest that the score can be. Null where nothing limits it. */
  range: z.object({ min: z.number(), max: z.number() }).nullable(),
  meaningfulChange: z.number().nullable(),
  changes: z.array(scoreChangeSchema),
});
export type ScoreResult = z.infer<typeof scoreResultSchema>;

const questionnaireResultSchema = z.object({
  assessmentId: idSchema,
  title: z.string(),
  timePoints: z.array(timePointResultSchema),
  scores: z.array(scoreResultSchema),
});
export type QuestionnaireResult = z.infer<typeof questionnaireResultSchema>;

const alertResultSchema = z.object({
  /** Of those who joined. */
  patients: shareSchema,
  /** Of all the alerts of this severity. Resolving counts as acknowledging. */
  acknowledged: shareSchema,
  /** From an alert's opening to the first step by staff, where that was recorded. */
  medianMinutes: averageSchema,
  longestMinutes: z.number().nullable(),
});
export type AlertResult = z.infer<typeof alertResultSchema>;

export const resultsSchema = z.object({
  pathwayName: z.string(),
  today: dateSchema,
  /** Of all who were enrolled. */
  joined: shareSchema,
  /** The mean of the patients' own percentages, of those who have one. */
  adherencePct: averageSchema,
  /** Of the articles and videos that were released to those who joined. */
  understood: shareSchema,
  /** Only those that are asked at time points. */
  questionnaires: z.array(questionnaireResultSchema),
  alerts: z.record(severitySchema, alertResultSchema),
  /** Of all who were enrolled, those with a readmission on record or as the reason for their discharge. */
  readmitted: shareSchema,
  /** Of all who were enrolled. */
  discharged: shareSchema,
  /** The rest of the discharges gave no reason. */
  dischargeReasons: z.record(dischargeReasonSchema, z.int()),
});
export type Results = z.infer<typeof resultsSchema>;

export const meaningfulChangeRequestSchema = z.object({
  assessmentId: idSchema,
  scaleId: idSchema.nullable(),
  /** Below zero where a fall is wanted. Null removes it. */
  change: amountSchema.nullable(),
});
export type MeaningfulChangeRequest = z.infer<typeof meaningfulChangeRequestSchema>;
