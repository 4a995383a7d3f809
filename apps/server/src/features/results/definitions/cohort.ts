import type { Programme } from '../programme';

// This folder says what each result means, as parts of a `with` clause. The figures add these rows up over the whole
// cohort, and the patients' file lists them by patient. docs/results.md says the same in words.

/** The parameters of `COHORT`. With ids, it holds only those enrolments. */
export function cohortValues(programme: Programme, enrolmentIds?: string[]): unknown[] {
  const { pathwayId, from, to, timeZone, today } = programme;
  return [pathwayId, from, to, enrolmentIds, timeZone, today];
}

/** Selects from `enrolments`, given the first three parameters of `COHORT`. */
export const IN_SPAN = `
  pathway_id = $1 and ($2::date is null or start_date >= $2) and ($3::date is null or start_date <= $3)`;

/**
 * A row for each enrolment. `last_day` is the last on which it could be asked anything. It is not
 * materialized, so that each use is planned with the table's statistics and works out only what it needs.
 */
export const COHORT = `
  cohort as not materialized (
    select id, patient_id, start_date, discharge_reason,
           coalesce(case when status = 'discharged' then planned_version_id end,
                    (select version_id from pathways where id = $1)) as version_id,
           joined_at is not null as has_joined,
           (joined_at at time zone $5)::date as joined_on,
           status = 'discharged' as is_discharged,
           (discharged_at at time zone $5)::date as discharged_on,
           status = 'discharged' or died_at is not null as has_ended,
           least($6::date, (least(discharged_at, died_at) at time zone $5)::date) as last_day,
           coalesce(reason_before_death, discharge_reason) is not distinct from 'readmitted'
             or id in (select enrolment_id from readmissions) as is_readmitted
    from enrolments
    left join (
      select patient_id, min(discharged_at) as died_at from enrolments
      where discharge_reason = 'died' group by patient_id
    ) deaths using (patient_id)
    where ${IN_SPAN} and ($4::uuid[] is null or id = any($4))
  )`;

/** `adherencePercent` over the whole episode, for each patient who has a settled task. */
export const ADHERENCE = `
  adherence as (
    select enrolment_id as id, round(100.0 * done / settled) as adherence_pct
    from task_tallies where settled > 0
  )`;

/**
 * The dashboard's counts for each patient: what is in their library, and what they understood before it
 * left. `education_of` is too slow for a cohort. This reads two indexes alone, in their own order.
 */
export const EDUCATION = `
  education as (
    select patient.id as enrolment_id, coalesce(cardinality(library.ids), 0) + marks.of_former_items as released,
           marks.understood
    from (select id, version_id from cohort where has_joined order by id) patient
    left join (
      select version_id, array_agg(item.id) as ids, array_agg(edition) as editions
      from content_items item join pathway_versions version on version.id = version_id
      where pathway_id = $1 group by version_id
    ) held using (version_id),
    lateral (
      select array_agg(content_item_id) filter (where content_item_id = any(held.ids)) as ids
      from content_releases where enrolment_id = patient.id and not is_withdrawn
    ) library,
    lateral (
      select count(*) as understood,
             count(*) - count(*) filter (where content_item_id = any(library.ids)) as of_former_items
      from content_standings standing
      where enrolment_id = patient.id and status = 'understood' and edition = case
        when content_item_id = any(library.ids) then held.editions[array_position(held.ids, content_item_id)]
        else (
          select max(edition) from content_standings
          where enrolment_id = patient.id and content_item_id = standing.content_item_id
        )
      end
    ) marks
  )`;

/** A row for each alert. Its wait ends at the step that `firstSeen` marks on its card. */
export const WAITS = `
  waits as (
    select alert.enrolment_id, severity, coalesce(is_handled, false) as is_acknowledged,
           case when has_whole_history and (is_handled or state <> 'resolved')
             then date_part('epoch', first_seen_at - created_at) / 60 end as minutes
    from alerts alert
    join cohort on cohort.id = alert.enrolment_id and has_joined
    left join (
      select enrolment_id, alert_id, min(occurred_at) as first_seen_at, bool_or(kind <> 'noted') as is_handled
      from alert_events join cohort on cohort.id = enrolment_id
      where kind in ('acknowledged', 'resolved', 'noted') group by enrolment_id, alert_id
    ) steps on alert_id = alert.id
  )`;
