import { fieldsIn } from '@mendalong/shared/contracts/fieldsIn';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { ScaleScores } from '@mendalong/shared/contracts/questions';
import {
  assessmentResponseSchema,
  type AssessmentResponse,
  type ResponseRecord,
} from '@mendalong/shared/contracts/responses';
import { placementOf, type ResponseDates } from '@mendalong/shared/rules/placement';
import type { GivenItem } from '@mendalong/shared/rules/planPreview';
import { itemOf } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Enrolment } from '#features/enrolments/enrolment';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';

const RESPONSE_COLUMNS = `id, version_id as "versionId", assessment_id as "assessmentId", answers, score,
  coalesce(scale_scores, '{}') as "scaleScores", submitted_at as "submittedAt",
  due_date as date, previous_date as "previousDate", is_unfinished as "isUnfinished",
  (select json_build_object('id', id, 'name', name) from users where id = submitted_by) as author`;

const LATEST_FIRST = `select ${RESPONSE_COLUMNS} from dated_responses where enrolment_id = $1
  order by submitted_at desc, id limit $2 offset $3`;

export interface StoredResponse extends AssessmentResponse {
  versionId: string;
  assessmentId: string;
  /** Null once their account has been purged. */
  author: { id: string; name: string } | null;
}

interface ResponseRow
  extends ResponseDates, Omit<StoredResponse, keyof Assessment | 'placement' | 'submittedByName'> {
  id: string;
}

export interface MadeResponse extends Pick<
  ResponseRecord,
  'versionId' | 'assessmentId' | 'answers'
> {
  id: string;
  submittedAt: string;
  submittedBy: string | null;
}

interface NewResponse extends ResponseRecord {
  score: number | null;
  scaleScores: ScaleScores;
  closesTurn: boolean;
  isUnfinished: boolean;
  hasText: boolean;
}

@Injectable()
export class ResponsesRepository {
  constructor(private readonly versions: VersionsRepository) {}

  /** Latest first. */
  async page(db: Queryable, space: Space, offset: number): Promise<Page<AssessmentResponse>> {
    const rows = await db.rows<ResponseRow>(LATEST_FIRST, [space.enrolmentId, PAGE_LIMIT, offset]);
    return toPage(await this.buildForStaff(db, space, rows), offset);
  }

  async withIds(db: Queryable, space: Space, ids: string[]): Promise<AssessmentResponse[]> {
    const rows = await db.rows<ResponseRow>(
      `select ${RESPONSE_COLUMNS} from dated_responses where enrolment_id = $1 and id = any($2)`,
      [space.enrolmentId, ids]
    );
    return this.buildForStaff(db, space, rows);
  }

  /** The latest so many, oldest first. */
  async latest(db: Queryable, space: Space, most: number): Promise<StoredResponse[]> {
    const rows = await db.rows<ResponseRow>(LATEST_FIRST, [space.enrolmentId, most, 0]);
    return this.build(db, space, rows.reverse());
  }

  /** Oldest first. */
  async *allInPages(tx: Queryable, space: Space): AsyncGenerator<StoredResponse[]> {
    const pages = tx.pages<ResponseRow>(
      `select ${RESPONSE_COLUMNS} from dated_responses where enrolment_id = $1 order by submitted_at, id`,
      [space.enrolmentId]
    );
    for await (const rows of pages) yield await this.build(tx, space, rows);
  }

  /** Oldest first: an assessment's responses at an instant, and up to `reach` on each side of it. */
  around(
    db: Queryable,
    enrolmentId: string,
    { assessmentId, at, reach }: { assessmentId: string; at: string; reach: number }
  ): Promise<MadeResponse[]> {
    return db.rows(
      `with responses as not materialized (
         select id, version_id as "versionId", assessment_id as "assessmentId", answers,
                submitted_at as "submittedAt", submitted_by as "submittedBy"
         from assessment_responses where enrolment_id = $1 and assessment_id = $2
       )
       (select * from responses where "submittedAt" < $3 order by "submittedAt" desc, id desc limit $4)
       union all
       (select * from responses where "submittedAt" = $3)
       union all
       (select * from responses where "submittedAt" > $3 order by "submittedAt", id limit $4)
       order by "submittedAt", id`,
      [enrolmentId, assessmentId, at, reach]
    );
  }

  async insert(tx: Queryable, record: NewResponse, userId: string): Promise<void> {
    await tx.run(
      `insert into assessment_responses (enrolment_id, id, version_id, assessment_id, due_date,
                                         answers, score, submitted_at, submitted_by, closes_turn,
                                         scale_scores, has_text, needs_answer, is_unfinished)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, nullif($11::jsonb, '{}'), $12, $12, $13)`,
      [
        record.enrolmentId,
        record.clientId,
        record.versionId,
        record.assessmentId,
        record.dueDate,
        record.answers,
        record.score,
        record.changedAt,
        userId,
        record.closesTurn,
        record.scaleScores,
        record.hasText,
        record.isUnfinished,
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
       where enrolment_id = $1 and not is_unfinished`,
      [
        enrolmentId,
        schedule.startDate,
        counted.map(({ id }) => id),
        counted.map(({ date }) => date),
      ]
    );
  }

  private async buildForStaff(
    db: Queryable,
    space: Space,
    rows: ResponseRow[]
  ): Promise<AssessmentResponse[]> {
    const responses = await this.build(db, space, rows);
    return responses.map((response) => fieldsIn(assessmentResponseSchema, response));
  }

  private build(db: Queryable, space: Space, rows: ResponseRow[]): Promise<StoredResponse[]> {
    return this.versions.buildEachFor(db, space, rows, ({ assessments }, row) => {
      const assessment = itemOf(assessments, row.assessmentId);
      const placement = placementOf(assessment, space.schedule.startDate, row);
      return { ...assessment, ...row, placement, submittedByName: row.author?.name ?? null };
    });
  }
}
