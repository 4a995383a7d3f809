import type { AnsweredTurns } from '@mendalong/shared/rules/assessmentTurns';
import type { OwedSpan } from '@mendalong/shared/rules/owedAssessments';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface PatientsSpan extends OwedSpan {
  enrolmentId: string;
}

@Injectable()
export class OwedAssessmentsRepository {
  /** By enrolment. */
  async answeredTurns(
    db: Queryable,
    enrolmentIds: string[],
    versionId: string
  ): Promise<Map<string, AnsweredTurns>> {
    const rows = await db.rows<{ id: string; answered: AnsweredTurns }>(
      'select id, answered from unnest($1::uuid[]) as id, answered_turns(id, $2)',
      [enrolmentIds, versionId]
    );
    return new Map(rows.map(({ id, answered }) => [id, answered]));
  }

  /** Leaves these patients with these spans alone, and writes only the rows that differ. */
  async replace(tx: Queryable, enrolmentIds: string[], spans: PatientsSpan[]): Promise<void> {
    await tx.run(
      `with spans as (
         select * from json_to_recordset($2) as span (
           "enrolmentId" uuid, "assessmentId" uuid, "opensOn" date, "timePointId" uuid,
           "closesOn" date, "turnDays" integer, "listedThrough" date)
       ), ended as (
         delete from owed_assessments
         where enrolment_id = any($1) and (enrolment_id, assessment_id, opens_on) not in (
           select "enrolmentId", "assessmentId", "opensOn" from spans)
       )
       insert into owed_assessments (enrolment_id, assessment_id, opens_on, time_point_id,
                                     closes_on, turn_days, listed_through)
       select * from spans
       except
       select enrolment_id, assessment_id, opens_on, time_point_id, closes_on, turn_days, listed_through
       from owed_assessments where enrolment_id = any($1)
       on conflict (enrolment_id, assessment_id, opens_on) do update
         set time_point_id = excluded.time_point_id, closes_on = excluded.closes_on,
             turn_days = excluded.turn_days, listed_through = excluded.listed_through`,
      [enrolmentIds, JSON.stringify(spans)]
    );
  }

  /** Locks the enrolments that it returns. One that is skipped waits for the next run. */
  takeBacklog(tx: Queryable, limit: number): Promise<string[]> {
    return tx.ids(
      `delete from owed_assessments_backlog
       where enrolment_id = any(array(
         select enrolment.id from owed_assessments_backlog backlog
         join enrolments enrolment on enrolment.id = backlog.enrolment_id
         limit $1 for no key update of enrolment skip locked
       ))
       returning enrolment_id as id`,
      [limit]
    );
  }
}
