import type { Page } from '@mendalong/shared/contracts/paging';
import type { Questionnaire } from '@mendalong/shared/contracts/questions';
import type { AssessmentResponse, ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { GivenItem } from '@mendalong/shared/rules/planPreview';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Enrolment } from '#features/enrolments/enrolment';

export interface AskedAssessment extends Questionnaire {
  assessmentId: string;
}

@Injectable()
export class ResponsesRepository {
  async page(
    db: Queryable,
    enrolmentId: string,
    offset: number
  ): Promise<Page<AssessmentResponse>> {
    const rows = await db.rows<AssessmentResponse>(
      `select response.id, assessment.title, assessment.questions, response.answers, response.score,
              response.submitted_at as "submittedAt", submitter.name as "submittedByName"
       from assessment_responses response
       join assessments assessment
         on assessment.version_id = response.version_id and assessment.id = response.assessment_id
       left join users submitter on submitter.id = response.submitted_by
       where response.enrolment_id = $1
       order by response.submitted_at desc, response.id limit $2 offset $3`,
      [enrolmentId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  /** The questions as the patient saw them, which may be an earlier version's. */
  findAssessment(
    db: Queryable,
    pathwayId: string,
    record: ResponseRecord
  ): Promise<AskedAssessment | undefined> {
    return db.first(
      `select assessment.id as "assessmentId", assessment.title, assessment.questions, assessment.conversion
       from assessments assessment
       join pathway_versions version on version.id = assessment.version_id
       where version.pathway_id = $1 and version.id = $2 and assessment.id = $3`,
      [pathwayId, record.versionId, record.assessmentId]
    );
  }

  /** An answer given offline, for a start date since put back, leaves its turn still to come. */
  async insert(
    tx: Queryable,
    record: ResponseRecord,
    score: number | null,
    userId: string
  ): Promise<void> {
    await tx.run(
      `insert into assessment_responses (enrolment_id, id, version_id, assessment_id, due_date,
                                         answers, score, submitted_at, submitted_by, closes_turn)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, (
         select held_stage_id is not null or $5::date - start_date + 1 >= due_day_offset
         from enrolments, assessments
         where enrolments.id = $1 and assessments.version_id = $3 and assessments.id = $4
       ))`,
      [
        record.enrolmentId,
        record.clientId,
        record.versionId,
        record.assessmentId,
        record.dueDate,
        record.answers,
        score,
        record.changedAt,
        userId,
      ]
    );
  }

  /** Notes which answers counted for the start date that the patient is leaving, and which count now. */
  async recount(
    tx: Queryable,
    { enrolmentId, schedule }: Enrolment,
    counted: GivenItem[]
  ): Promise<void> {
    await tx.run(
      `update assessment_responses
       set former_start_dates = former_start_dates || case when closes_turn then array[$2::date] end,
           closes_turn = (assessment_id, due_date) in (select * from unnest($3::uuid[], $4::date[]))
       where enrolment_id = $1`,
      [
        enrolmentId,
        schedule.startDate,
        counted.map(({ id }) => id),
        counted.map(({ date }) => date),
      ]
    );
  }
}
