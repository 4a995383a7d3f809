import type { Point, ScoreLine } from '../contracts/progress';
import type { Questionnaire } from '../contracts/questions';
import { roundTo } from './numbers';
import { summaryOfValue } from './points';
import { possibleScores } from './possibleScores';
import { scoringIdOf } from './rescoring';
import { SCALE_DECIMALS, scoreTitleOf } from './scoring';
import { rangeOf } from './valueSets';

/** All that a line says of itself. */
export interface ScoreHeading extends Omit<ScoreLine, 'points'> {
  scoringId: string;
}

type LineOwner = Pick<ScoreLine, 'assessmentId' | 'scaleId'>;

export interface TimePointScore {
  name: string;
  date: string;
  score: number;
  /** Since the first time point that has a score. Null for that one. */
  change: number | null;
}

/** The total's, and then each scale's. */
export function scoreHeadingsOf(
  assessmentId: string,
  questionnaire: Questionnaire
): ScoreHeading[] {
  const total = {
    assessmentId,
    scoringId: scoringIdOf(assessmentId, questionnaire),
    title: questionnaire.title,
    isHigherBetter: questionnaire.isHigherBetter,
  };
  const ofScales = (questionnaire.scales ?? []).map(({ id, isHigherBetter }) => ({
    assessmentId,
    scaleId: id,
    scoringId: scoringIdOf(assessmentId, questionnaire, id),
    title: scoreTitleOf(questionnaire, id),
    isHigherBetter,
    range: rangeOfScale(questionnaire, id),
  }));
  return [total, ...ofScales];
}

/** Whether both are of the same total or the same scale, however each is worked out. */
export function isOfSameScore(one: LineOwner, other: LineOwner): boolean {
  return one.assessmentId === other.assessmentId && one.scaleId === other.scaleId;
}

export function pointAtTimePoint(timePoint: string, date: string, score: number): Point {
  return { date, days: 1, ...summaryOfValue(score), timePoint };
}

/** Empty unless every point counts for a time point. */
export function timePointScoresOf({ points }: Pick<ScoreLine, 'points'>): TimePointScore[] {
  const [first] = points;
  if (!first) return [];
  const scores = points.flatMap(({ timePoint, date, last }, position) => {
    if (timePoint === undefined) return [];
    const change = position === 0 ? null : roundTo(last - first.last, SCALE_DECIMALS);
    return { name: timePoint, date, score: last, change };
  });
  return scores.length === points.length ? scores : [];
}

/** A number with no limit leaves its scale with no end to draw. */
function rangeOfScale(questionnaire: Questionnaire, scaleId: string): ScoreLine['range'] {
  const range = rangeOf(possibleScores(questionnaire, scaleId));
  return range && Number.isFinite(range.max - range.min) ? range : undefined;
}
