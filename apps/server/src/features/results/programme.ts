import type { TimePoint } from '@mendalong/shared/contracts/pathways';
import type { ResultsQuery, ScoreResult } from '@mendalong/shared/contracts/results';

/** A questionnaire's total, or one of its scales. */
export interface Score extends Omit<ScoreResult, 'changes'> {
  assessmentId: string;
  /** Every change is measured from this time point. */
  firstPointId: string;
  /** The versions that work the score out as the latest does. */
  versionIds: string[];
}

export interface TimedQuestionnaire {
  assessmentId: string;
  title: string;
  /** Earliest first. */
  timePoints: TimePoint[];
  scores: Score[];
}

/** What results are asked for: a pathway as it is published now, and a span of start dates. */
export interface Programme extends ResultsQuery {
  pathwayId: string;
  pathwayName: string;
  today: string;
  timeZone: string;
  questionnaires: TimedQuestionnaire[];
}

/** A row about one time point, or about one score at it. */
export interface AtTimePoint {
  assessmentId: string;
  pointId: string;
  scaleId?: string | null;
}

export function findAt<Row extends AtTimePoint>(
  rows: Row[],
  assessmentId: string,
  pointId: string,
  scaleId?: string | null
): Row | undefined {
  return rows.find(
    (row) => row.assessmentId === assessmentId && row.pointId === pointId && row.scaleId === scaleId
  );
}
