import type { Point, ScoreLine, Scores } from '@mendalong/shared/contracts/progress';
import { combine } from '@mendalong/shared/rules/points';
import { isOfSameScore, type ScoreHeading } from '@mendalong/shared/rules/scoreSeries';

/** A total's or a scale's scores under one version, with how that version scores and names it. */
interface VersionLine {
  heading: ScoreHeading;
  /** Among the assessment's scores, where the total comes first. */
  position: number;
  publishedAt: string;
  points: Point[];
}

/** Versions that score in the same way share a line. The one answered most recently must come last. */
export function scoreLines(versions: VersionLine[]): Scores {
  const oldestFirst = versions.toSorted((one, other) =>
    one.publishedAt.localeCompare(other.publishedAt)
  );
  const headings = new Map(oldestFirst.map(({ heading }) => [heading.scoringId, heading]));

  const lines = new Map<string, ScoreLine>();
  for (const { heading, points } of byAssessment(versions.toReversed())) {
    const later = lines.get(heading.scoringId);
    lines.set(heading.scoringId, {
      ...(headings.get(heading.scoringId) ?? heading),
      points: later ? joined(points, later.points) : points,
    });
  }

  const isLatest = (line: ScoreLine): boolean =>
    oldestFirst.findLast(({ heading }) => isOfSameScore(heading, line))?.heading.scoringId ===
    line.scoringId;
  return {
    scores: [...lines.values()].filter(isLatest),
    earlierScores: [...lines.values()].filter((line) => !isLatest(line)),
  };
}

/** Keeps an assessment's scales together, and in their author's order. */
function byAssessment(versions: VersionLine[]): VersionLine[] {
  const assessmentIds = new Set(versions.map(({ heading }) => heading.assessmentId));
  return [...assessmentIds].flatMap((assessmentId) =>
    versions
      .filter(({ heading }) => heading.assessmentId === assessmentId)
      .sort((one, other) => one.position - other.position)
  );
}

function joined(earlier: Point[], later: Point[]): Point[] {
  const byDate = new Map(earlier.map((point) => [point.date, point]));
  for (const point of later) {
    const sameDate = byDate.get(point.date);
    byDate.set(point.date, sameDate ? { ...point, ...combine([sameDate, point]) } : point);
  }
  return [...byDate.values()].sort((one, other) => one.date.localeCompare(other.date));
}
