import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { CHANGES, changesValue, scoreIn } from '../definitions/changes';
import { ADHERENCE, COHORT, cohortValues, EDUCATION, IN_SPAN, WAITS } from '../definitions/cohort';
import { ANSWERS, answersValue, TURNS } from '../definitions/timePoints';
import type { AlertCounts, EducationCounts } from '../figures.repository';
import type { AtTimePoint, Programme } from '../programme';

export interface PatientRow extends EducationCounts {
  enrolmentId: string;
  name: string;
  recordNumber: string | null;
  dateOfBirth: string | null;
  startDate: string;
  hasJoined: boolean;
  adherencePct: number | null;
  isReadmitted: boolean;
  dischargedOn: string | null;
  dischargeReason: DischargeReason | null;
  /** The time points about which the patient was asked. */
  turns: (AtTimePoint & { answeredOn: string | null; isOpen: boolean })[];
  scores: (AtTimePoint & {
    score: number | null;
    change: number | null;
    hasReached: boolean | null;
  })[];
  alerts: Pick<AlertCounts, 'severity' | 'alerts' | 'acknowledged' | 'longestMinutes'>[];
}

@Injectable()
export class PatientRowsRepository {
  /** The next rows after `last`, by start date. */
  async after(
    db: Queryable,
    programme: Programme,
    last: PatientRow | undefined,
    limit: number
  ): Promise<PatientRow[]> {
    const { pathwayId, from, to } = programme;
    const enrolments = await db.rowsPlannedAfresh<{ id: string }>(
      `select id from enrolments
       where ${IN_SPAN} and ($4::date is null or (start_date, id) > ($4, $5))
       order by start_date, id limit $6`,
      [pathwayId, from, to, last?.startDate, last?.enrolmentId, limit]
    );
    const enrolmentIds = enrolments.map(({ id }) => id);
    return db.rowsPlannedAfresh(
      `with ${COHORT}, ${ADHERENCE}, ${EDUCATION}, ${WAITS}, ${ANSWERS}, ${TURNS}, ${CHANGES},
       own_turns as (
         select enrolment_id as id, json_agg(json_build_object(
           'assessmentId', assessment_id, 'pointId', point_id, 'answeredOn', answered_on, 'isOpen', is_open
         )) as turns
         from turns group by enrolment_id
       ),
       own_scores as (
         select answers.enrolment_id as id, json_agg(json_build_object(
           'assessmentId', "assessmentId", 'pointId', answers.point_id, 'scaleId', "scaleId",
           'score', ${scoreIn()}, 'change', change, 'hasReached', has_reached
         )) as scores
         from answers join scores on "assessmentId" = assessment_id
         left join changes
           on (changes.enrolment_id, changes.assessment_id, changes.point_id)
             = (answers.enrolment_id, answers.assessment_id, answers.point_id)
           and scale_id is not distinct from "scaleId"
         group by answers.enrolment_id
       ),
       own_alerts as (
         select id, json_agg(counts) as alerts from (
           select enrolment_id as id, severity, count(*) as alerts,
                  count(*) filter (where is_acknowledged) as acknowledged, max(minutes) as "longestMinutes"
           from waits group by enrolment_id, severity
         ) counts
         group by id
       )
       select cohort.id as "enrolmentId", name, record_number as "recordNumber", date_of_birth as "dateOfBirth",
              start_date as "startDate", has_joined as "hasJoined", adherence_pct as "adherencePct",
              is_readmitted as "isReadmitted", discharged_on as "dischargedOn",
              discharge_reason as "dischargeReason",
              coalesce(released, 0) as released, coalesce(understood, 0) as understood,
              coalesce(own_turns.turns, '[]') as turns, coalesce(own_scores.scores, '[]') as scores,
              coalesce(own_alerts.alerts, '[]') as alerts
       from cohort
       left join adherence using (id)
       left join own_turns using (id)
       left join own_scores using (id)
       left join own_alerts using (id)
       left join education on education.enrolment_id = cohort.id
       join users on users.id = patient_id
       order by start_date, cohort.id`,
      [...cohortValues(programme, enrolmentIds), answersValue(programme), changesValue(programme)]
    );
  }
}
