import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Point, Scores } from '@mendalong/shared/contracts/progress';
import type { ScaleScores } from '@mendalong/shared/contracts/questions';
import { countedPointOf, placementOf, type ResponseDates } from '@mendalong/shared/rules/placement';
import {
  pointAtTimePoint,
  scoreHeadingsOf,
  type ScoreHeading,
} from '@mendalong/shared/rules/scoreSeries';
import { hasTimePoints } from '@mendalong/shared/rules/timePoints';
import { itemOf } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import { scoreLines } from './scoreLines';

/** An assessment's totals, or one scale's scores, under one version of its pathway. */
export interface VersionScores {
  assessmentId: string;
  versionId: string;
  scaleId: string | null;
  points: Point[];
}

interface DatedScores extends ResponseDates, Pick<VersionScores, 'assessmentId' | 'versionId'> {
  score: number | null;
  scaleScores: ScaleScores | null;
}

@Injectable()
export class ScoresRepository {
  /** A heading holds a hash of the questions, so it is worked out once. */
  private readonly headings = new WeakMap<Assessment, ScoreHeading[]>();

  constructor(private readonly versions: VersionsRepository) {}

  /** The scores that were answered most recently must come last. */
  async linesOf(db: Queryable, space: Space, stored: VersionScores[]): Promise<Scores> {
    const asked = await this.versions.buildEach(db, stored, async (version, scores) => {
      const translated = await this.versions.getFor(db, space, scores.versionId);
      return {
        scores,
        publishedAt: version.publishedAt,
        original: itemOf(version.assessments, scores.assessmentId),
        assessment: itemOf(translated.assessments, scores.assessmentId),
      };
    });
    const idsAtTimePoints = asked
      .map(({ assessment }) => assessment)
      .filter(hasTimePoints)
      .map(({ id }) => id);
    const responses = await this.responsesTo(db, space, idsAtTimePoints);

    return scoreLines(
      asked.flatMap(({ scores, publishedAt, original, assessment }) => {
        const headings = this.headingsOf(assessment);
        const position = headings.findIndex(({ scaleId = null }) => scaleId === scores.scaleId);
        // A translated unit must not count as another way of scoring.
        const scoringId = this.headingsOf(original)[position]?.scoringId;
        const heading = headings[position];
        const points = hasTimePoints(assessment)
          ? countedPoints(assessment, space.schedule.startDate, scores, responses)
          : scores.points;
        if (!heading || !scoringId || points.length === 0) return [];
        return { heading: { ...heading, scoringId }, position, publishedAt, points };
      })
    );
  }

  private headingsOf(assessment: Assessment): ScoreHeading[] {
    const headings = this.headings.get(assessment) ?? scoreHeadingsOf(assessment.id, assessment);
    this.headings.set(assessment, headings);
    return headings;
  }

  private async responsesTo(
    db: Queryable,
    { enrolmentId }: Space,
    assessmentIds: string[]
  ): Promise<DatedScores[]> {
    if (assessmentIds.length === 0) return [];
    return db.rows(
      `select assessment_id as "assessmentId", version_id as "versionId", score,
              scale_scores as "scaleScores", due_date as date, previous_date as "previousDate",
              is_unfinished as "isUnfinished"
       from dated_responses where enrolment_id = $1 and assessment_id = any($2) order by due_date`,
      [enrolmentId, assessmentIds]
    );
  }
}

/** One point for each time point that has a score, however long ago it was. */
function countedPoints(
  assessment: Assessment,
  startDate: string,
  { versionId, scaleId }: VersionScores,
  responses: DatedScores[]
): Point[] {
  return responses
    .filter(
      (response) => response.assessmentId === assessment.id && response.versionId === versionId
    )
    .flatMap((response) => {
      const timePoint = countedPointOf(placementOf(assessment, startDate, response));
      const score = scaleId ? response.scaleScores?.[scaleId] : response.score;
      if (!timePoint || typeof score !== 'number') return [];
      return pointAtTimePoint(timePoint.name, response.date, score);
    });
}
