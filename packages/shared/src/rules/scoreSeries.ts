import type { Point, ScoreLine } from '../contracts/progress';
import type { Questionnaire } from '../contracts/questions';
import { roundTo } from './numbers';
import { summaryOfValue } from './points';
import { scoringIdOf } from './rescoring';
import { scoreRangeOf } from './scoreRanges';
import { SCALE_DECIMALS, scoreTitleOf } from './scoring';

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
    range: scoreRangeOf(questionnaire) ?? undefined,
  };
  const ofScales = (questionnaire.scales ?? []).map(({ id, isHigherBetter }) => ({
    assessmentId,
    scaleId: id,
    scoringId: scoringIdOf(assessmentId, questionnaire, id),
    title: scoreTitleOf(questionnaire, id),
    isHigherBetter,
    range: scoreRangeOf(questionnaire, id) ?? undefined,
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
