import { z } from 'zod';
import { readingFieldSchema } from './alertRules';
import { dateSchema, idSchema } from './fields';
import { keyMeasureSchema } from './keyMeasures';
import { historyEntrySchema, measurementTypeSchema } from './measurements';
import { operatorSchema } from './questions';

/** Charts have one point a day for this many days back, which is as far as a rule looks for a rise. */
export const DAILY_POINT_DAYS = 90;
/** Earlier days are grouped into at most this many points. */
export const OLDER_POINTS = 40;
export const RECENT_ENTRIES_OF_A_TYPE = 14;
export const RECENT_DELETIONS = 30;

/** The values of one day, or of several. `low` and `high` keep the extremes that a mean hides. */
const pointSchema = z.object({
  date: dateSchema,
  /** How many days it covers, from `date` on. */
  days: z.int(),
  count: z.int(),
  /** How many values the mean covers, if not `count`. Zero if only a sensor's extremes are known. */
  samples: z.int().optional(),
  low: z.number(),
  high: z.number(),
  /** For blood pressure, the other number of the reading that had the `low`, and of the `high`. */
  lowWith: z.number().optional(),
  highWith: z.number().optional(),
  mean: z.number(),
  last: z.number(),
  /** The name of the time point that this one score counts for. Such a point is never grouped. */
  timePoint: z.string().optional(),
});
export type Point = z.infer<typeof pointSchema>;

/** Oldest first. A day with no value has no point. */
const pointsSchema = z.array(pointSchema);

/** An assessment's totals, or one scale's scores, that were all worked out in one way, which `scoringIdOf` names. */
const scoreLineSchema = z.object({
  assessmentId: idSchema,
  /** Unknown only in a copy that release 0.1.0 of the app stored. */
  scoringId: idSchema.optional(),
  /** Left out for the total. */
  scaleId: idSchema.optional(),
  title: z.string(),
  isHigherBetter: z.boolean().optional(),
  /** The lowest and highest score that is possible, if it has both. */
  range: z.object({ min: z.number(), max: z.number() }).optional(),
  points: pointsSchema,
});
export type ScoreLine = z.infer<typeof scoreLineSchema>;

/** The answers to one key question, from every assessment that asks it. */
const answerLineSchema = z.object({
  measureId: idSchema,
  /** Empty for a 0 to 10 scale. */
  unit: z.string(),
  /** The lowest and highest answer that the question takes, if it has both. */
  range: z.object({ min: z.number(), max: z.number() }).optional(),
  points: pointsSchema,
});
export type AnswerLine = z.infer<typeof answerLineSchema>;

/** A value that breaks one of this patient's rules, in the stored unit. */
const limitSchema = z.object({
  on: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('reading'), field: readingFieldSchema }),
    // A key score or a key question.
    z.object({ kind: z.literal('measure'), measureId: idSchema }),
  ]),
  operator: operatorSchema,
  threshold: z.number(),
});
export type Limit = z.infer<typeof limitSchema>;

const patientTargetSchema = z.object({
  label: z.string(),
  field: readingFieldSchema,
  /** In the stored unit. */
  value: z.number(),
  /** The date from which it has had this value. Null if the pathway has always had it. */
  since: dateSchema.nullable(),
});
export type PatientTarget = z.infer<typeof patientTargetSchema>;

export const progressSchema = z.object({
  today: dateSchema,
  /** The percentage of each day's tasks that were done. */
  completion: pointsSchema,
  /** One line for each total and each scale, in the latest scoring that it was answered under. */
  scores: z.array(scoreLineSchema),
  /** The lines from before a change of scoring. */
  earlierScores: z.array(scoreLineSchema).default([]),
  /** In the stored units. Steps, sleep and fluids have one value a day: its total. */
  readings: z.partialRecord(readingFieldSchema, pointsSchema),
  /** Newest first. A phone with no signal shows and edits these. */
  recent: z.array(historyEntrySchema),
  /** The latest deletions, so that a phone can tell which of its imports will change nothing. */
  deleted: z.array(historyEntrySchema).optional(),
  /** The kinds of reading that this patient's plan asks for or watches. */
  typesInUse: z.array(measurementTypeSchema).default([]),
  /** Only those that have a value. */
  targets: z.array(patientTargetSchema).default([]),
  /** Those that apply to this patient, named in the reader's language. */
  keyMeasures: z.array(keyMeasureSchema).default([]),
  answers: z.array(answerLineSchema).default([]),
  /** A patient or carer gets only those of rules that give them advice. */
  limits: z.array(limitSchema).default([]),
});
export type Progress = z.infer<typeof progressSchema>;
export type Scores = Pick<Progress, 'scores' | 'earlierScores'>;
