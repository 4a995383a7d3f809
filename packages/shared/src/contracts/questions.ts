import { z } from 'zod';
import {
  idSchema,
  lineSchema,
  listWithIds,
  noteSchema,
  problem,
  requiredLineSchema,
  requiredNoteSchema,
} from './fields';

export const MOST_QUESTIONS = 100;
export const FEWEST_OPTIONS = 2;
export const MOST_OPTIONS = 30;
export const MOST_CONVERSION_ROWS = 500;
export const MOST_SCALES = 20;

export const amountSchema = z.number(problem('amountOutOfRange')).min(-1_000_000).max(1_000_000);

export const optionSchema = z.object({
  id: idSchema,
  label: requiredLineSchema,
  /** Null for a choice such as "Does not apply", which a scale counts as unanswered. */
  points: amountSchema.nullable(),
  /** Whether it means "None of these". Set only in a translated copy, whose label may not say so. */
  isNone: z.boolean().optional(),
});
export type Option = z.infer<typeof optionSchema>;

const optionsSchema = listWithIds(optionSchema, MOST_OPTIONS, 'questionnaireFull');

export const optionIdsSchema = z.array(idSchema).max(MOST_OPTIONS + 1);

export const operatorSchema = z.enum(['gt', 'gte', 'lt', 'lte', 'eq']);

/** An earlier question, with the choices or the numbers that lead on to this one. */
const conditionSchema = z.union([
  z.object({ questionId: idSchema, optionIds: optionIdsSchema }),
  z.object({ questionId: idSchema, operator: operatorSchema, threshold: amountSchema }),
]);
export type Condition = z.infer<typeof conditionSchema>;

const questionBaseSchema = z.object({
  id: idSchema,
  /** Shown above the question, as "Over the last two weeks" is. Rules and alerts leave it out. */
  introduction: noteSchema.optional(),
  text: requiredNoteSchema,
  required: z.boolean(),
  /** Zero keeps the question out of the score. */
  weight: amountSchema,
  showIf: conditionSchema.optional(),
});

export const questionSchema = z.discriminatedUnion('type', [
  questionBaseSchema.extend({ type: z.literal('single'), options: optionsSchema }),
  questionBaseSchema.extend({ type: z.literal('multi'), options: optionsSchema }),
  questionBaseSchema.extend({
    type: z.literal('scale'),
    lowLabel: lineSchema,
    highLabel: lineSchema,
  }),
  questionBaseSchema.extend({
    type: z.literal('number'),
    unit: lineSchema,
    min: amountSchema.nullable(),
    max: amountSchema.nullable(),
    /** A count, say, which takes no decimals. */
    isWhole: z.boolean().optional(),
  }),
  // Its answer is never scored, and waits for staff.
  questionBaseSchema.extend({ type: z.literal('text') }),
]);
export type Question = z.infer<typeof questionSchema>;

const conversionSchema = z
  .array(z.object({ raw: amountSchema, score: amountSchema }))
  .max(MOST_CONVERSION_ROWS);

/** One of a questionnaire's named scores, such as "Pain". It is not a question of the type `scale`. */
export const subscaleSchema = z.object({
  id: idSchema,
  name: requiredLineSchema,
  /** Questions, and scales that come before this one. A question's weight plays no part. */
  memberIds: z.array(idSchema).max(MOST_QUESTIONS + MOST_SCALES),
  method: z.enum(['sum', 'mean']),
  /** With fewer members answered there is no score. Left out, it is all that were asked. */
  fewestAnswered: z
    .int()
    .min(1)
    .max(MOST_QUESTIONS + MOST_SCALES)
    .optional(),
  /** The score is `times` × the sum or mean, `plus` this. */
  transform: z.object({ times: amountSchema, plus: amountSchema }).optional(),
  /** In place of the transform. */
  conversion: conversionSchema.optional(),
  isHigherBetter: z.boolean().optional(),
});
export type Subscale = z.infer<typeof subscaleSchema>;

export const questionnaireSchema = z.object({
  title: requiredLineSchema,
  questions: listWithIds(questionSchema, MOST_QUESTIONS, 'questionnaireFull'),
  /** Turns the raw sum into the published score. Empty where the sum is the score. */
  conversion: conversionSchema,
  /** Of the total. Left out, nothing is said about it. */
  isHigherBetter: z.boolean().optional(),
  scales: listWithIds(subscaleSchema, MOST_SCALES, 'tooManyScales').optional(),
});
export type Questionnaire = z.infer<typeof questionnaireSchema>;

/** The id of "None of these", which every question with several choices offers after its own. */
export const NONE_OF_THESE_ID = '00000000-0000-4000-8000-000000000000';

/** An option's id, several of them, a number or free text, by the type of the question. */
export const answerSchema = z.union([idSchema, optionIdsSchema, amountSchema, noteSchema]);
export type Answer = z.infer<typeof answerSchema>;

/** By question id. An unanswered question has no entry. */
export const answersSchema = z.record(z.uuid(), answerSchema);
export type Answers = z.infer<typeof answersSchema>;

/** By scale id. A scale with no score has no entry. */
export const scaleScoresSchema = z.record(z.uuid(), z.number());
export type ScaleScores = z.infer<typeof scaleScoresSchema>;
