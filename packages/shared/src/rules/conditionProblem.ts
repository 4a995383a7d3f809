import type { Question } from '../contracts/questions';
import type { Problem } from '../text/problems';
import { isBreachedBy } from './breaches';
import { offeredOptions } from './choices';
import { possibleAnswers } from './possibleScores';
import { valuesToTry } from './valueSets';

/** The questions that are asked before this one. One that is not listed yet comes last. */
export function questionsBefore(questions: Question[], questionId: string): Question[] {
  const position = questions.findIndex(({ id }) => id === questionId);
  return position === -1 ? questions : questions.slice(0, position);
}

/** Why the question could never be asked as its author meant. */
export function conditionProblem(
  questions: Question[],
  { id, showIf }: Pick<Question, 'id' | 'showIf'>
): Problem | null {
  if (!showIf) return null;
  const named = questions.find((question) => question.id === showIf.questionId);
  if (!named) return 'conditionQuestionRemoved';
  if (!questionsBefore(questions, id).includes(named)) return 'conditionQuestionLater';
  if (named.type === 'text') return 'conditionOnFreeText';

  if ('optionIds' in showIf) {
    if (showIf.optionIds.length === 0) return 'conditionWithoutChoices';
    const offeredIds = offeredOptions(named).map((option) => option.id);
    const areOffered = showIf.optionIds.every((optionId) => offeredIds.includes(optionId));
    return areOffered ? null : 'conditionChoiceRemoved';
  }
  const values = valuesToTry(possibleAnswers(named), showIf.threshold);
  return values.some((value) => isBreachedBy(showIf, value)) ? null : 'conditionNeverMet';
}
