import { z } from 'zod';
import { READING_FIELDS } from '../readings/catalogue';
import { idSchema, noteSchema } from './fields';
import { measurementTypeSchema } from './measurements';
import { onlyForSchema } from './patientOptions';
import { operatorSchema, optionIdsSchema } from './questions';

export const severitySchema = z.enum(['low', 'medium', 'high']);
export type Severity = z.infer<typeof severitySchema>;

/** A number that a rule can watch, in its stored unit. */
export const readingFieldSchema = z.enum(READING_FIELDS.map(({ field }) => field));
export type ReadingField = z.infer<typeof readingFieldSchema>;

/** How long a rule may look back for a rise, or wait for a reading. */
export const MOST_RULE_DAYS = 90;

const MOST_IN_A_ROW = 10;

const directionSchema = z.enum(['up', 'down']);

const watchSchema = z.discriminatedUnion('kind', [
  // With no `scaleId`, it is the total.
  z.object({ kind: z.literal('score'), assessmentId: idSchema, scaleId: idSchema.optional() }),
  z.object({ kind: z.literal('answer'), assessmentId: idSchema, questionId: idSchema }),
  z.object({ kind: z.literal('reading'), field: readingFieldSchema }),
  z.object({
    kind: z.literal('rise'),
    field: readingFieldSchema,
    days: z.int().min(1).max(MOST_RULE_DAYS),
    /** Left out, it is `up`. */
    direction: directionSchema.optional(),
  }),
  // How far a reading is above the patient's target or, with `down`, below it.
  z.object({ kind: z.literal('target'), field: readingFieldSchema, direction: directionSchema }),
  // How many of the task's instances in a row were skipped or missed.
  z.object({ kind: z.literal('task'), templateId: idSchema }),
  // The days from the first unanswered turn since the last response.
  z.object({ kind: z.literal('unanswered'), assessmentId: idSchema }),
  // The threshold is the number of days with no reading that raises the alert.
  z.object({ kind: z.literal('no_reading'), type: measurementTypeSchema }),
  z.object({ kind: z.literal('adherence') }),
  // Built in, never part of a pathway: a vital sign outside the limits that the patient reported.
  z.object({ kind: z.literal('out_of_range'), type: measurementTypeSchema }),
]);
export type Watch = z.infer<typeof watchSchema>;

/** What the advice asks the patient to do, the most urgent first. */
export const adviceActionSchema = z.enum(['emergency', 'call_now', 'call_today', 'self_care']);

export const HIGHEST_THRESHOLD = 1_000_000;

export const alertRuleSchema = z.object({
  id: idSchema,
  watch: watchSchema,
  operator: operatorSchema,
  threshold: z.number().min(-HIGHEST_THRESHOLD).max(HIGHEST_THRESHOLD),
  /** For a question with choices: any of these breaks the rule, whatever their points are. */
  optionIds: optionIdsSchema.optional(),
  /** The alert opens only at this many breaches running. Left out, it is 1. */
  inARow: z.int().min(1).max(MOST_IN_A_ROW).optional(),
  /** The patient's target, in their own copy of a rule that watches it. A pathway's rule has none. */
  target: z.number().optional(),
  onlyFor: onlyForSchema.optional(),
  severity: severitySchema,
  /** Shown to the patient. Empty where the rule is for staff alone. */
  advice: noteSchema,
  action: adviceActionSchema.optional(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;
