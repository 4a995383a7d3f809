import type { Point, ScoreLine, Scores } from '@mendalong/shared/contracts/progress';
import { combine } from '@mendalong/shared/rules/points';

/** The scores of one assessment under one version of its pathway. */
export interface VersionScores {
  assessmentId: string;
  versionId: string;
  points: Point[];
}

/** How that version scores and names the assessment. */
export interface Scoring {
  scoringId: string;
  title: string;
  publishedAt: string;
}

/** Versions that score in the same way share a line. The one answered most recently must come last. */
export function scoreLines(versions: (VersionScores & Scoring)[]): Scores {
  const oldestFirst = versions.toSorted((one, other) =>
    one.publishedAt.localeCompare(other.publishedAt)
  );
  const titles = new Map(oldestFirst.map(({ scoringId, title }) => [scoringId, title]));
  const latestScorings = new Map(oldestFirst.map((each) => [each.assessmentId, each.scoringId]));

  const lines = new Map<string, ScoreLine>();
  for (const { assessmentId, scoringId, title, points } of versions.toReversed()) {
    const later = lines.get(scoringId);
    lines.set(scoringId, {
      assessmentId,
      scoringId,
      title: titles.get(scoringId) ?? title,
      points: later ? joined(points, later.points) : points,
    });
  }

  const isLatest = (line: ScoreLine): boolean =>
    latestScorings.get(line.assessmentId) === line.scoringId;
  return {
    scores: [...lines.values()].filter(isLatest),
    earlierScores: [...lines.values()].filter((line) => !isLatest(line)),
  };
}

function joined(earlier: Point[], later: Point[]): Point[] {
  const byDate = new Map(earlier.map((point) => [point.date, point]));
  for (const point of later) {
    const sameDate = byDate.get(point.date);
    byDate.set(point.date, sameDate ? { ...point, ...combine([sameDate, point]) } : point);
  }
  return [...byDate.values()].sort((one, other) => one.date.localeCompare(other.date));
}
