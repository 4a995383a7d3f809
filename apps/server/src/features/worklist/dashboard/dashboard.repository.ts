import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import type {
  DashboardFilter,
  DashboardQuery,
  DashboardRow,
  UrgentAlert,
} from '@mendalong/shared/contracts/dashboard';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Schedule } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import { silentDaysOn } from '#features/enrolments/silentDays';
import { educationCounts } from '#features/library/educationCounts';
import { LATEST_BREACH, MOST_URGENT_FIRST, WAITING_SINCE } from '../alerts/alertSql';
import { MATCHING, matchingValues, REACHABLE, type Viewpoint } from './matching';

const URGENT_ALERT = `
  select json_build_object(
    'rule', alert.rule, 'subject', alert.subject, 'state', alert.state, 'waitingSince', ${WAITING_SINCE},
    'currentAdherencePct', enrolment.adherence_pct, 'breaches', array(${LATEST_BREACH})
  )
  from alerts alert where alert.enrolment_id = enrolment.id and alert.state <> 'resolved'
  order by ${MOST_URGENT_FIRST} limit 1`;

const EDUCATION = educationCounts(
  'select "enrolmentId" as id, "versionId" as version_id from state',
  'select "versionId" from state'
);

export interface ListedPatient extends Omit<
  DashboardRow,
  'pathwayName' | 'stageName' | 'stageDay' | 'isPaused' | 'hasHoldRunOut' | 'urgentAlert'
> {
  versionId: string;
  schedule: Schedule;
  urgentAlert: UrgentAlert | null;
}

export interface OwedTurn {
  enrolmentId: string;
  assessmentId: string;
  timePointId: string | null;
  daysSinceDue: number;
  daysLeft: number | null;
  isOverdue: boolean;
}

@Injectable()
export class DashboardRepository {
  async viewpoint(db: Queryable, staff: SignedInUser, now: Date): Promise<Viewpoint> {
    const viewpoint = await db.one<Omit<Viewpoint, 'now'>>(
      `select id as "providerId", today_at(providers, $3) as today,
              $2::uuid || array(
                select assigned_staff_id from staff_on_duty($3)
                where provider_id = $1 and assigned_staff_id <> $2 and user_id = $2
              ) as "staffIds"
       from providers where id = $1`,
      [staff.providerId, staff.id, now]
    );
    return { now, ...viewpoint };
  }

  /** Enrolment ids, the most urgent first. */
  async page(db: Queryable, viewpoint: Viewpoint, query: DashboardQuery): Promise<Page<string>> {
    const rows = await db.rowsPlannedAfresh<{ id: string }>(
      `select enrolment.id ${MATCHING}
       order by high_waiting_since, high_alerts desc, medium_alerts desc, low_alerts desc,
                discharged_at desc, adherence_pct, enrolment.id
       limit $15 offset $16`,
      [...matchingValues(viewpoint, query), PAGE_LIMIT, query.offset]
    );
    return toPage(
      rows.map((row) => row.id),
      query.offset
    );
  }

  /** In a fixed order, so that two writes to all of them cannot deadlock. */
  async reachableIds(
    db: Queryable,
    viewpoint: Viewpoint,
    filter: DashboardFilter,
    limit: number
  ): Promise<string[]> {
    const rows = await db.rowsPlannedAfresh<{ id: string }>(
      `select id from (select enrolment.id ${REACHABLE} limit $15) as reachable order by id`,
      [...matchingValues(viewpoint, filter), limit]
    );
    return rows.map((row) => row.id);
  }

  async countReachable(
    db: Queryable,
    viewpoint: Viewpoint,
    filter: DashboardFilter
  ): Promise<Reach> {
    const [row] = await db.rowsPlannedAfresh<Reach>(
      `select count(*) as patients, count(*) filter (where enrolment.status = 'invited') as "notJoined"
       ${REACHABLE}`,
      matchingValues(viewpoint, filter)
    );
    return row ?? { patients: 0, notJoined: 0 };
  }

  async count(db: Queryable, viewpoint: Viewpoint, filter: DashboardFilter): Promise<number> {
    const [row] = await db.rowsPlannedAfresh<{ count: number }>(
      `select count(*) ${MATCHING}`,
      matchingValues(viewpoint, filter)
    );
    return row?.count ?? 0;
  }

  /** In the order of the ids. */
  patients(
    db: Queryable,
    enrolmentIds: string[],
    { today, now }: Viewpoint
  ): Promise<ListedPatient[]> {
    return db.rows(
      `with state as (
         select "enrolmentId", "versionId", "timeZone", schedule
         from enrolment_states where "enrolmentId" = any($1)
       ), education as (${EDUCATION})
       select enrolment.id as "enrolmentId", patient.name, patient.record_number as "recordNumber",
              enrolment.status, patient.status = 'deleted' as "hasAskedForDeletion", state.schedule,
              (enrolment.discharged_at at time zone state."timeZone")::date as "dischargedOn",
              state."versionId",
              enrolment.adherence_pct as "adherencePct",
              json_build_object('high', high_alerts, 'medium', medium_alerts, 'low', low_alerts) as "openAlerts",
              high_waiting_since is not null as "hasUnacknowledgedHigh",
              case when has_alerts then (${URGENT_ALERT}) end as "urgentAlert",
              has_plan_gaps and enrolment.status <> 'discharged' as "hasPlanGaps",
              exists (
                select from unrepeated_readings where enrolment_id = enrolment.id and shown_through >= $2
              ) as "hasUnrepeatedReading",
              exists (select from awaited_answers where enrolment_id = enrolment.id) as "needsAnswer",
              exists (
                select from open_follow_ups where enrolment_id = enrolment.id and follow_up_at <= $3
              ) as "hasFollowUpDue",
              ${silentDaysOn('$2')} as "silentDays",
              json_build_object('released', released, 'understood', understood) as education
       from unnest($1::uuid[]) with ordinality as listed (id, position)
       join enrolments enrolment on enrolment.id = listed.id
       join state on state."enrolmentId" = listed.id
       join education on education.enrolment_id = listed.id
       join users patient on patient.id = enrolment.patient_id
       order by listed.position`,
      [enrolmentIds, today, now]
    );
  }

  /** What these patients owe under the filter, the earliest due first. */
  owed(
    db: Queryable,
    enrolmentIds: string[],
    { today }: Viewpoint,
    filter: DashboardFilter
  ): Promise<OwedTurn[]> {
    return db.rowsPlannedAfresh(
      `select enrolment_id as "enrolmentId", assessment_id as "assessmentId", time_point_id as "timePointId",
              $2::date - due_on as "daysSinceDue", closes_on - $2 as "daysLeft", is_overdue as "isOverdue"
       from assessments_owed($2, $3, $4, $5) where enrolment_id = any($1)
       order by due_on, assessment_id`,
      [enrolmentIds, today, filter.questionnaire, filter.assessmentId, filter.timePointId]
    );
  }
}
