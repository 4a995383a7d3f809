import { requiredLineSchema } from '@mendalong/shared/contracts/fields';
import type { KeyMeasure } from '@mendalong/shared/contracts/keyMeasures';
import { measurementTypeSchema } from '@mendalong/shared/contracts/measurements';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import {
  keyMeasureProblem,
  keyOfQuestion,
  keyOfScore,
} from '@mendalong/shared/rules/keyMeasureProblem';
import { z } from 'zod';
import { refuseField } from '#components/ui/refuseField.ts';
import { DIRECTIONS, isHigherBetterIn, toDirection } from '../scores/directions';
import { questionCandidates, scoreCandidates } from './candidates';

export const MEASURE_KINDS = ['question', 'reading', 'score'] as const;

/** The field that says what a measure of each kind shows. */
const SUBJECT_FIELDS = { question: 'questionKeys', reading: 'type', score: 'scoreKey' } as const;

const fieldsSchema = z.object({
  kind: z.enum(MEASURE_KINDS),
  type: z.string(),
  scoreKey: z.string(),
  /** The question that was chosen from the list. It decides which others can be ticked. */
  chosenKey: z.string(),
  questionKeys: z.array(z.string()),
  name: z.string(),
  direction: z.enum(DIRECTIONS),
});
export type TypedKeyMeasure = z.input<typeof fieldsSchema>;

/** A link to a question that has been removed is dropped, so that saving mends the measure. */
export function toTypedKeyMeasure(
  measure: KeyMeasure | undefined,
  { assessments }: PathwayDefinition
): TypedKeyMeasure {
  const offeredKeys = questionCandidates(assessments).map(({ key }) => key);
  const blank: TypedKeyMeasure = {
    kind: offeredKeys.length > 0 ? 'question' : 'reading',
    type: '',
    scoreKey: '',
    chosenKey: '',
    questionKeys: [],
    name: '',
    direction: 'unsaid',
  };
  if (!measure) return blank;
  if (measure.kind === 'reading') return { ...blank, kind: 'reading', type: measure.type };
  if (measure.kind === 'score') return { ...blank, kind: 'score', scoreKey: keyOfScore(measure) };

  const questionKeys = measure.questions
    .map(keyOfQuestion)
    .filter((key) => offeredKeys.includes(key));
  return {
    ...blank,
    kind: 'question',
    chosenKey: questionKeys[0] ?? '',
    questionKeys,
    name: measure.name,
    direction: toDirection(measure.isHigherBetter),
  };
}

export function typedKeyMeasureSchema(
  id: string,
  definition: PathwayDefinition
): z.ZodType<KeyMeasure, TypedKeyMeasure> {
  return fieldsSchema.transform((typed, context) => {
    const measure = measureIn(typed, id, definition);
    const problem = measure ? keyMeasureProblem(definition, measure) : 'keyMeasureNotChosen';
    if (problem) refuseField(context, [SUBJECT_FIELDS[typed.kind]], problem);

    const nameIssue = requiredLineSchema.safeParse(typed.name).error?.issues[0];
    if (measure?.kind === 'question' && nameIssue) {
      context.addIssue({ code: 'custom', path: ['name'], message: nameIssue.message });
    }
    return measure ?? z.NEVER;
  });
}

/** Null until something has been chosen. */
function measureIn(
  typed: TypedKeyMeasure,
  id: string,
  { assessments }: PathwayDefinition
): KeyMeasure | null {
  switch (typed.kind) {
    case 'reading': {
      const type = measurementTypeSchema.safeParse(typed.type).data;
      return type ? { id, kind: 'reading', type } : null;
    }
    case 'score': {
      const score = scoreCandidates(assessments).find(({ key }) => key === typed.scoreKey);
      return score ? { id, kind: 'score', ...score.link } : null;
    }
    case 'question': {
      if (typed.chosenKey === '') return null;
      const questions = questionCandidates(assessments)
        .filter(({ key }) => typed.questionKeys.includes(key))
        .map(({ link }) => link);
      const isHigherBetter = isHigherBetterIn(typed.direction);
      return { id, kind: 'question', name: typed.name.trim(), questions, isHigherBetter };
    }
  }
}
