import type { Answers, Questionnaire } from '../contracts/questions';
import { answerValue } from './answers';
import { roundTo } from './numbers';

/** Unrounded, 0.1 × 3 would count as more than a threshold of 0.3. */
export const SCORE_DECIMALS = 6;

/** Null where nothing counts towards a score, or the conversion table has no row for the sum. */
export function scoreOf({ questions, conversion }: Questionnaire, answers: Answers): number | null {
  const scored = questions.filter((question) => question.weight !== 0);
  if (scored.length === 0) return null;

  let sum = 0;
  for (const question of scored) {
    const value = answerValue(question, answers[question.id]);
    if (value === null) return null;
    sum += question.weight * value;
  }

  const raw = roundTo(sum, SCORE_DECIMALS);
  if (conversion.length === 0) return raw;
  return conversion.find((row) => row.raw === raw)?.score ?? null;
}
