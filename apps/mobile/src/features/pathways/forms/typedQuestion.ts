import {
  idSchema,
  lineSchema,
  noteSchema,
  problem,
  requiredNoteSchema,
} from '@mendalong/shared/contracts/fields';
import { optionSchema, type Option, type Question } from '@mendalong/shared/contracts/questions';
import { readDecimal, readFineDecimal } from '@mendalong/shared/rules/numbers';
import { z } from 'zod';
import { optionalTypedNumber, typedNumber } from '#components/ui/typedNumbers.ts';
import { toTypedCondition, typedConditionSchema, type TypedCondition } from './typedCondition';

const commonSchema = z.object({
  id: idSchema,
  introduction: noteSchema.transform((text) => text || undefined),
  text: requiredNoteSchema,
  required: z.boolean(),
  isScored: z.boolean(),
  weight: typedNumber(readFineDecimal),
});

/** A choice whose points are left empty is worth nothing. */
const optionsSchema = z.array(
  optionSchema.extend({ points: optionalTypedNumber(readFineDecimal) })
);

const fieldsSchema = z.discriminatedUnion('type', [
  commonSchema.extend({ type: z.literal('single'), options: optionsSchema }),
  commonSchema.extend({ type: z.literal('multi'), options: optionsSchema }),
  commonSchema.extend({ type: z.literal('scale'), lowLabel: lineSchema, highLabel: lineSchema }),
  commonSchema.extend({ type: z.literal('text'), weight: z.string().transform(() => 0) }),
  commonSchema
    .extend({
      type: z.literal('number'),
      unit: lineSchema,
      min: optionalTypedNumber(readDecimal),
      max: optionalTypedNumber(readDecimal),
      isWhole: z.boolean().transform((isWhole) => isWhole || undefined),
    })
    .refine(({ min, max }) => min === null || max === null || min <= max, {
      path: ['max'],
      ...problem('rangeBackwards'),
    }),
]);

export type TypedQuestion = z.input<typeof fieldsSchema> & { showIf: TypedCondition };

/** For the question with this id, among these. */
export function typedQuestionSchema(
  questions: Question[],
  id: string
): z.ZodType<Question, TypedQuestion> {
  return z
    .object({ showIf: typedConditionSchema(questions, id) })
    .and(fieldsSchema)
    .transform(({ isScored, ...question }) => ({
      ...question,
      weight: isScored ? question.weight : 0,
    }));
}

export function toTypedOption(option: Option): z.input<typeof optionsSchema>[number] {
  return { ...option, points: String(option.points ?? '') };
}

/** Holds the fields of every type, so that trying another type loses nothing that was typed. */
export function toTypedQuestion(
  questions: Question[],
  question: Question,
  newId: () => string
): TypedQuestion {
  const all = {
    options: [],
    lowLabel: '',
    highLabel: '',
    unit: '',
    min: null,
    max: null,
    ...question,
  };
  const blankOptions = [0, 1].map((points) => ({ id: newId(), label: '', points }));
  const options = [...all.options, ...blankOptions.slice(all.options.length)];
  const typed = {
    ...all,
    introduction: all.introduction ?? '',
    isScored: all.weight !== 0,
    weight: String(all.weight),
    min: String(all.min ?? ''),
    max: String(all.max ?? ''),
    isWhole: question.type === 'number' && question.isWhole === true,
    options: options.map(toTypedOption),
    showIf: toTypedCondition(questions, question.showIf),
  };
  return typed;
}
