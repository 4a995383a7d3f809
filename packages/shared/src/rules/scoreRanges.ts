import type { Questionnaire } from '../contracts/questions';
import { roundTo } from './numbers';
import { possibleScores } from './possibleScores';
import { SCALE_DECIMALS } from './scoring';
import { rangeOf, type ScoreRange } from './valueSets';

/** The lowest and highest that the total, or one scale, can be. Null where nothing limits it. */
export function scoreRangeOf(questionnaire: Questionnaire, scaleId?: string): ScoreRange | null {
  const range = rangeOf(possibleScores(questionnaire, scaleId));
  if (!range || !Number.isFinite(range.min) || !Number.isFinite(range.max)) return null;
  return { min: roundTo(range.min, SCALE_DECIMALS), max: roundTo(range.max, SCALE_DECIMALS) };
}
