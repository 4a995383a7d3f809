import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import {
  SILENT_AFTER_DAYS,
  type DashboardFilter,
  type DashboardQuery,
  type DashboardRow,
} from '@mendalong/shared/contracts/dashboard';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Schedule } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';

/** Where, when and for whom the list is read. */
interface Viewpoint {
  providerId: string;
  today: string;
  /** The reader, and the colleagues whom they stand in for. */
  staffIds: string[];
}

export interface ListedPatient extends Omit<
  DashboardRow,
  'pathwayName' | 'stageName' | 'stageDay' | 'isPaused' | 'hasHoldRunOut'
> {
  versionId: string;
  schedule: Schedule;
}

// The list, its counts and its ids all select from this, with the values of `matchingValues`.
// The join is a left one so that PostgreSQL drops it when there is no search.
const MATCHING = `
  from enrolments enrolment
  left join users patient on patient.id = enrolment.patient_id
  where enrolment.provider_id = $1
    and case
          when $2::text = 'discharged' then enrolment.status = 'discharged'
          when $8::text in ('unanswered', 'unreached') then true
          when $4::text[] is null then enrolment.status <> 'discharged' or has_alerts
          else true
        end
    and ($2 <> 'mine' or assigned_staff_id = any($3))
    -- The index can look up one pattern, but not a list of them.
    and ($4 is null or search_text like (search_patterns($4))[1])
    and ($4 is null or search_text like all (search_patterns($4[2:])))
    and ($5::uuid is null or pathway_id = $5)
    and ($6::uuid is null or current_stage_id = $6)
    and case $10::text
          when 'gaps' then has_plan_gaps and enrolment.status <> 'discharged'
          when 'unrepeated' then enrolment.id = any(array(
            select enrolment_id from unrepeated_readings where shown_through >= $9::date
          ))
          else true
        end
    and case $7::text
          when 'high' then has_alerts and high_alerts > 0
          when 'medium' then has_alerts and medium_alerts > 0
          when 'low' then has_alerts and low_alerts > 0
          when 'any' then has_alerts
          when 'none' then high_alerts = 0 and medium_alerts = 0 and low_alerts = 0
          else true
        end
    and case $8::text
          when 'alerts' then has_alerts
          when 'unanswered' then exists (select from awaited_answers where enrolment_id = enrolment.id)
          when 'unreached' then enrolment.id = any(array(select enrolment_id from unreached_patients))
          when 'invited' then enrolment.status = 'invited'
          when 'silent' then enrolment.status = 'active' and not is_paused
            and quiet_since <= $9::date - ${SILENT_AFTER_DAYS}
          else true
        end`;

const REACHABLE = `${MATCHING} and enrolment.status <> 'discharged' and patient.status <> 'deleted'`;

function matchingValues(viewpoint: Viewpoint, filter: DashboardFilter): unknown[] {
  const longestWordFirst = filter.search
    ?.match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.sort((first, second) => second.length - first.length);
  return [
    viewpoint.providerId,
    filter.scope ?? 'all',
    viewpoint.staffIds,
    longestWordFirst,
    filter.pathwayId,
    filter.stageId,
    filter.alert,
    filter.tile,
    viewpoint.today,
    filter.plan,
  ];
}

@Injectable()
export class DashboardRepository {
  viewpoint(db: Queryable, staff: SignedInUser, now: Date): Promise<Viewpoint> {
    return db.one(
      `select id as "providerId", today_at(providers, $3) as today,
              $2::uuid || array(
                select assigned_staff_id from staff_on_duty($3)
                where provider_id = $1 and assigned_staff_id <> $2 and user_id = $2
              ) as "staffIds"
       from providers where id = $1`,
      [staff.providerId, staff.id, now]
    );
  }

  /** Enrolment ids, the most urgent first. */
  async page(db: Queryable, viewpoint: Viewpoint, query: DashboardQuery): Promise<Page<string>> {
    const rows = await db.rowsPlannedAfresh<{ id: string }>(
      `select enrolment.id ${MATCHING}
       order by has_unacknowledged_high desc, high_alerts desc, medium_alerts desc, low_alerts desc,
                discharged_at desc, adherence_pct, enrolment.id
       limit $11 offset $12`,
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
      `select id from (select enrolment.id ${REACHABLE} limit $11) as reachable order by id`,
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
  patients(db: Queryable, enrolmentIds: string[], today: string): Promise<ListedPatient[]> {
    return db.rows(
      `select enrolment.id as "enrolmentId", patient.name, patient.record_number as "recordNumber",
              enrolment.status, patient.status = 'deleted' as "hasAskedForDeletion", state.schedule,
              (enrolment.discharged_at at time zone state."timeZone")::date as "dischargedOn",
              state."versionId",
              enrolment.adherence_pct as "adherencePct",
              json_build_object('high', high_alerts, 'medium', medium_alerts, 'low', low_alerts) as "openAlerts",
              has_unacknowledged_high as "hasUnacknowledgedHigh",
              has_plan_gaps and enrolment.status <> 'discharged' as "hasPlanGaps",
              exists (
                select from unrepeated_readings where enrolment_id = enrolment.id and shown_through >= $2
              ) as "hasUnrepeatedReading",
              exists (select from awaited_answers where enrolment_id = enrolment.id) as "needsAnswer",
              case when enrolment.status = 'active' and not is_paused and $2::date - quiet_since >= $3
                then $2::date - quiet_since end as "silentDays",
              -- As a join, PostgreSQL may count this for every patient before it picks the listed ones.
              (select json_build_object(
                 'released', count(*), 'understood', count(*) filter (where item.status = 'understood'))
               from education_of(enrolment.id, state."versionId") item
               where item.is_in_library or item.status = 'understood') as education
       from unnest($1::uuid[]) with ordinality as listed (id, position)
       join enrolments enrolment on enrolment.id = listed.id
       join enrolment_states state on state."enrolmentId" = listed.id
       join users patient on patient.id = enrolment.patient_id
       order by listed.position`,
      [enrolmentIds, today, SILENT_AFTER_DAYS]
    );
  }
}
