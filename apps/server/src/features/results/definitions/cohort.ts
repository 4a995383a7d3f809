import { educationCounts } from '#features/library/educationCounts';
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

/** The dashboard's counts for each patient. In order of id, the indexes are read in their own order. */
export const EDUCATION = `
  education as (${educationCounts(
    'select id, version_id from cohort where has_joined order by id',
    'select id from pathway_versions where pathway_id = $1'
  )})`;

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
