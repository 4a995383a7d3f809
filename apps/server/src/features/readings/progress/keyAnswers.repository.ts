import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { AnswerLine, Point } from '@mendalong/shared/contracts/progress';
import type { Answers } from '@mendalong/shared/contracts/questions';
import { isKeyQuestion, keyAnswerIn, keyScaleOf } from '@mendalong/shared/rules/keyQuestions';
import { itemOf } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';

interface KeyAnswer {
  measureId: string;
  at: string;
  value: number;
}

interface StoredAnswers {
  versionId: string;
  assessmentId: string;
  answers: Answers;
  at: string;
}

@Injectable()
export class KeyAnswersRepository {
  constructor(private readonly versions: VersionsRepository) {}

  /** Scales are compared in the original words, so that a translated unit is not another scale. */
  async of(db: Queryable, space: Space): Promise<KeyAnswer[]> {
    const { keyMeasures = [], assessments } = await this.versions.get(db, space.versionId);
    const measures = keyMeasures.filter(isKeyQuestion);
    if (measures.length === 0) return [];

    const rows = await db.rows<StoredAnswers>(
      `select version_id as "versionId", assessment_id as "assessmentId", answers, submitted_at as at
       from assessment_responses where enrolment_id = $1 and assessment_id = any($2)`,
      [
        space.enrolmentId,
        measures.flatMap(({ questions }) => questions.map(({ assessmentId }) => assessmentId)),
      ]
    );
    const responses = await this.versions.buildEach(db, rows, (version, row) => ({
      ...row,
      questions: itemOf(version.assessments, row.assessmentId).questions,
    }));

    return measures.flatMap((measure) => {
      const scale = keyScaleOf(assessments, measure);
      return responses.flatMap((response) => {
        const value = scale && keyAnswerIn(response, measure, scale);
        return value === null ? [] : { measureId: measure.id, at: response.at, value };
      });
    });
  }
}

/** A line with no points is kept, because a phone needs its scale to add a first answer. */
export function answerLines(
  { keyMeasures = [], assessments }: PathwayDefinition,
  pointsByMeasure: Record<string, Point[]>
): AnswerLine[] {
  return keyMeasures.filter(isKeyQuestion).flatMap((measure) => {
    const scale = keyScaleOf(assessments, measure);
    const points = pointsByMeasure[measure.id] ?? [];
    return scale ? { measureId: measure.id, ...scale, points } : [];
  });
}
