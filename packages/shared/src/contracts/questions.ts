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

export const amountSchema = z.number(problem('amountOutOfRange')).min(-1_000_000).max(1_000_000);

export const optionSchema = z.object({
  id: idSchema,
  label: requiredLineSchema,
  points: amountSchema,
});
export type Option = z.infer<typeof optionSchema>;

const optionsSchema = listWithIds(optionSchema, MOST_OPTIONS, 'questionnaireFull');

const questionBaseSchema = z.object({
  id: idSchema,
  /** Shown above the question, as "Over the last two weeks" is. Rules and alerts leave it out. */
  introduction: noteSchema.optional(),
  text: requiredNoteSchema,
  required: z.boolean(),
  /** Zero keeps the question out of the score. */
  weight: amountSchema,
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
]);
export type Question = z.infer<typeof questionSchema>;

export const questionnaireSchema = z.object({
  title: requiredLineSchema,
  questions: listWithIds(questionSchema, MOST_QUESTIONS, 'questionnaireFull'),
  /** Turns the raw sum into the published score. Empty where the sum is the score. */
  conversion: z
    .array(z.object({ raw: amountSchema, score: amountSchema }))
    .max(MOST_CONVERSION_ROWS),
});
export type Questionnaire = z.infer<typeof questionnaireSchema>;

/** The id of "None of these", which every question with several choices offers after its own. */
export const NONE_OF_THESE_ID = '00000000-0000-4000-8000-000000000000';

export const optionIdsSchema = z.array(idSchema).max(MOST_OPTIONS + 1);

/** An option's id, several of them, or a number, by the type of the question. */
export const answerSchema = z.union([idSchema, optionIdsSchema, amountSchema]);
export type Answer = z.infer<typeof answerSchema>;

/** By question id. An unanswered question has no entry. */
export const answersSchema = z.record(z.uuid(), answerSchema);
export type Answers = z.infer<typeof answersSchema>;
