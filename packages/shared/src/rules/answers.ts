import { answerSchema, type Answer, type Question } from '../contracts/questions';
import type { Problem } from '../text/problems';
import { chosenOptions, pointsOf } from './choices';

export const SCALE_STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** A score with a question left out would look better, or worse, than the patient is. */
export function isRequired(question: Question): boolean {
  return question.required || countsTowardsTotal(question);
}

export function countsTowardsTotal({ type, weight }: Question): boolean {
  return type !== 'text' && weight !== 0;
}

export function hasTotal({ questions }: { questions: Question[] }): boolean {
  return questions.some(countsTowardsTotal);
}

export function answerProblem(question: Question, answer: Answer | undefined): Problem | null {
  if (!isGiven(answer)) return isRequired(question) ? 'answerRequired' : null;
  if (!fitsType(question, answer)) return 'answerDoesNotFit';
  return typeof answer === 'number' && !isInRange(question, answer) ? 'answerOutOfRange' : null;
}

/**
 * The number given, or the points of the choices. Null, never zero, where it is unanswered, is free
 * text, does not fit the question, or is worth nothing.
 */
export function answerValue(question: Question, answer: Answer | undefined): number | null {
  if (question.type === 'scale' || question.type === 'number') {
    return typeof answer === 'number' ? answer : null;
  }
  const points = pointsOf(chosenOptions(question, answer));
  return points.length === 0 ? null : points.reduce((sum, each) => sum + each, 0);
}

function isGiven(answer: Answer | undefined): answer is Answer {
  return Array.isArray(answer) ? answer.length > 0 : answer !== undefined && answer !== '';
}

function fitsType(question: Question, answer: Answer): boolean {
  switch (question.type) {
    case 'single':
      return typeof answer === 'string' && chosenOptions(question, answer).length === 1;
    case 'multi':
      return Array.isArray(answer) && chosenOptions(question, answer).length === answer.length;
    case 'scale':
    case 'number':
      return typeof answer === 'number';
    case 'text':
      return typeof answer === 'string';
  }
}

function isInRange(question: Question, answer: number): boolean {
  if (question.type !== 'number') return SCALE_STEPS.includes(answer);
  if (!answerSchema.safeParse(answer).success) return false;
  return answer >= (question.min ?? -Infinity) && answer <= (question.max ?? Infinity);
}
