import { SILENT_AFTER_DAYS, type DashboardFilter } from '@mendalong/shared/contracts/dashboard';

/** Where, when and for whom the list is read. */
export interface Viewpoint {
  providerId: string;
  now: Date;
  today: string;
  /** The reader, and the colleagues whom they stand in for. */
  staffIds: string[];
}

// The list, its counts and its ids all select from this, with the values of `matchingValues`.
// The join is a left one so that PostgreSQL drops it when there is no search.
export const MATCHING = `
  from enrolments enrolment
  left join users patient on patient.id = enrolment.patient_id
  where enrolment.provider_id = $1
    and case
          when $2::text = 'discharged' then enrolment.status = 'discharged'
          when $8::text in ('unanswered', 'followUps', 'unreached') then true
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
          when 'followUps' then enrolment.id = any(array(
            select enrolment_id from open_follow_ups where follow_up_at <= $11::timestamptz
          ))
          when 'unreached' then enrolment.id = any(array(select enrolment_id from unreached_patients))
          when 'invited' then enrolment.status = 'invited'
          when 'silent' then enrolment.status = 'active' and not is_paused
            and quiet_since <= $9::date - ${SILENT_AFTER_DAYS}
          else true
        end
    and ($12::text is null or enrolment.status = 'active' and exists (
      select from assessments_owed($9, $12, $13, $14) where enrolment_id = enrolment.id
    ))`;

export const REACHABLE = `${MATCHING} and enrolment.status <> 'discharged' and patient.status <> 'deleted'`;

export function matchingValues(viewpoint: Viewpoint, filter: DashboardFilter): unknown[] {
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
    viewpoint.now,
    filter.questionnaire,
    filter.assessmentId,
    filter.timePointId,
  ];
}
