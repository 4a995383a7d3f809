import {
  operatorSchema,
  type Condition,
  type Question,
} from '@mendalong/shared/contracts/questions';
import { chosenOptions, hasChoices, offeredOptions } from '@mendalong/shared/rules/choices';
import { conditionProblem } from '@mendalong/shared/rules/conditionProblem';
import { leadsOn } from '@mendalong/shared/rules/conditions';
import { readDecimal } from '@mendalong/shared/rules/numbers';
import type { Problem } from '@mendalong/shared/text/problems';
import { z } from 'zod';
import { refuseField } from '#components/ui/refuseField.ts';

/** In place of a question's id, where there is no condition. */
export const ALWAYS = 'always';

const fieldsSchema = z.object({
  questionId: z.string(),
  optionIds: z.array(z.string()),
  operator: operatorSchema,
  threshold: z.string(),
});
export type TypedCondition = z.input<typeof fieldsSchema>;

const FIELD_WITH: Partial<Record<Problem, keyof TypedCondition>> = {
  conditionWithoutChoices: 'optionIds',
  conditionNeverMet: 'threshold',
};

export function toTypedCondition(questions: Question[], showIf?: Condition): TypedCondition {
  const blank = { questionId: ALWAYS, optionIds: [], operator: 'gte' as const, threshold: '' };
  if (!showIf) return blank;
  const named = questions.find(({ id }) => id === showIf.questionId);
  const leading = named ? offeredOptions(named).filter(({ id }) => leadsOn(showIf, named, id)) : [];
  return {
    ...blank,
    ...showIf,
    optionIds: leading.map(({ id }) => id),
    threshold: 'threshold' in showIf ? String(showIf.threshold) : '',
  };
}

/** For the question with this id, among these. */
export function typedConditionSchema(
  questions: Question[],
  id: string
): z.ZodType<Condition | undefined, TypedCondition> {
  return fieldsSchema.transform(({ questionId, optionIds, operator, threshold }, context) => {
    function checked(showIf: Condition): Condition {
      const problem = conditionProblem(questions, { id, showIf });
      return problem
        ? refuseField(context, [FIELD_WITH[problem] ?? 'questionId'], problem)
        : showIf;
    }

    if (questionId === ALWAYS) return undefined;
    const named = questions.find((question) => question.id === questionId);
    if (named?.type === 'scale' || named?.type === 'number') {
      const read = readDecimal(threshold);
      if ('problem' in read) return refuseField(context, ['threshold'], read.problem);
      return checked({ questionId, operator, threshold: read.value });
    }
    const chosen = hasChoices(named) ? chosenOptions(named, optionIds) : [];
    return checked({ questionId, optionIds: chosen.map((option) => option.id) });
  });
}
