import { askedQuestions } from '@mendalong/shared/rules/conditions';
import type { StartedAssessment } from '#store/startedAssessments.ts';
import { answersOf } from './checkInput';

/** Whether a question that could be scored is still to come. One skipped on the way is not. */
export function isUnfinished({ assessment, inputs, position }: StartedAssessment): boolean {
  const answers = answersOf(assessment.questions, inputs);
  return askedQuestions(assessment.questions, answers)
    .slice(position)
    .some(({ id, type }) => type !== 'text' && answers[id] === undefined);
}
