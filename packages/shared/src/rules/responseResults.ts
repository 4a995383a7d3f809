import type { AssessmentResponse } from '../contracts/responses';
import type { WrittenAnswer } from '../contracts/taskNotes';
import { hasTotal } from './answers';
import { whyNoScore, type NoScore } from './scoring';

export interface Result {
  /** Left out for the total, as the name is. */
  scaleId?: string;
  name?: string;
  isHigherBetter?: boolean;
  /** As it was stored, or why there is none. */
  score: number | NoScore;
}

/** The total, if any question counts towards one, and then each scale. */
export function resultsOf(response: AssessmentResponse): Result[] {
  const { scales = [], answers, score, scaleScores } = response;
  const ofScales = scales.map(({ id, name, isHigherBetter }) => ({
    scaleId: id,
    name,
    isHigherBetter,
    score: scaleScores[id] ?? whyNoScore(response, answers, id),
  }));
  if (!hasTotal(response)) return ofScales;

  const { isHigherBetter } = response;
  return [{ isHigherBetter, score: score ?? whyNoScore(response, answers) }, ...ofScales];
}

export function writtenAnswersOf({
  questions,
  answers,
}: Pick<AssessmentResponse, 'questions' | 'answers'>): WrittenAnswer[] {
  return questions.flatMap(({ id, type, text }) => {
    const words = answers[id];
    if (type !== 'text' || typeof words !== 'string' || words === '') return [];
    return { questionId: id, question: text, words };
  });
}
