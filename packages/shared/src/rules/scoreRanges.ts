import type { Questionnaire, Subscale } from '../contracts/questions';
import { roundTo } from './numbers';
import { answerScale, scoreScale, type Scale } from './possibleScores';
import { SCALE_DECIMALS } from './scoring';

export interface ScoreRange {
  min: number;
  max: number;
}

/** The lowest and highest that the total, or one scale, can be. Null where nothing limits it. */
export function scoreRangeOf(questionnaire: Questionnaire, scaleId?: string): ScoreRange | null {
  const range = scaleId
    ? memberRanges(questionnaire).get(scaleId)
    : endsOf(scoreScale(questionnaire));
  if (!range || !Number.isFinite(range.min) || !Number.isFinite(range.max)) return null;
  return { min: roundTo(range.min, SCALE_DECIMALS), max: roundTo(range.max, SCALE_DECIMALS) };
}

/** By the id of each question and scale. */
function memberRanges({ questions, scales = [] }: Questionnaire): Map<string, ScoreRange> {
  const ranges = new Map(questions.map((each) => [each.id, endsOf(answerScale(each))]));
  const conditionalIds = questions.filter(({ showIf }) => showIf).map(({ id }) => id);
  for (const scale of scales) {
    const members = scale.memberIds.flatMap((id) => ranges.get(id) ?? []);
    const alwaysAsked = scale.memberIds.filter((id) => !conditionalIds.includes(id));
    const fewest = scale.fewestAnswered ?? alwaysAsked.length;
    ranges.set(scale.id, rangeOfScale(scale, members, fewest));
  }
  return ranges;
}

function rangeOfScale(scale: Subscale, members: ScoreRange[], fewest: number): ScoreRange {
  if (scale.conversion?.length) return endsOf(scale.conversion.map(({ score }) => score));

  const lows = members.map(({ min }) => min).sort((first, second) => first - second);
  const highs = members.map(({ max }) => max).sort((first, second) => second - first);
  const raws: number[] = [];
  for (let answered = Math.max(fewest, 1); answered <= members.length; answered++) {
    for (const values of [lows, highs]) {
      const sum = values.slice(0, answered).reduce((total, value) => total + value, 0);
      raws.push(scale.method === 'sum' ? sum : sum / answered);
    }
  }
  const { times, plus } = scale.transform ?? { times: 1, plus: 0 };
  return endsOf(raws.map((raw) => times * raw + plus));
}

function endsOf(scale: Scale): ScoreRange {
  return Array.isArray(scale) ? { min: Math.min(...scale), max: Math.max(...scale) } : scale;
}
