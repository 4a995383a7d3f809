import { z } from 'zod';
import { idSchema, requiredLineSchema } from './fields';
import { measurementTypeSchema } from './measurements';

export const MOST_KEY_MEASURES = 6;
const MOST_LINKED_QUESTIONS = 50;

/** One question that several assessments may ask, such as the pain question of each stage's check-in. */
const keyQuestionSchema = z.object({
  id: idSchema,
  kind: z.literal('question'),
  /** Short enough to begin a sentence, such as "Pain". */
  name: requiredLineSchema,
  /** All take a number, on the same scale. Their answers are charted as one line. */
  questions: z
    .array(z.object({ assessmentId: idSchema, questionId: idSchema }))
    .max(MOST_LINKED_QUESTIONS),
  isHigherBetter: z.boolean().optional(),
});
export type KeyQuestion = z.infer<typeof keyQuestionSchema>;
export type QuestionLink = KeyQuestion['questions'][number];

/** Something that shows whether a patient is getting better. Progress leads with these, in their order. */
export const keyMeasureSchema = z.discriminatedUnion('kind', [
  z.object({ id: idSchema, kind: z.literal('reading'), type: measurementTypeSchema }),
  // With no `scaleId`, it is the total.
  z.object({
    id: idSchema,
    kind: z.literal('score'),
    assessmentId: idSchema,
    scaleId: idSchema.optional(),
  }),
  keyQuestionSchema,
]);
export type KeyMeasure = z.infer<typeof keyMeasureSchema>;
export type ScoreLink = Omit<Extract<KeyMeasure, { kind: 'score' }>, 'id' | 'kind'>;
