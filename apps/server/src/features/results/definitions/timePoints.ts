import type { Programme } from '../programme';

/** The parameter that `ANSWERS` adds to those of `COHORT`. */
export function answersValue({ questionnaires }: Programme): string[] {
  return questionnaires.map(({ assessmentId }) => assessmentId);
}

/** The response that counts for each time point, as `placementOf` decides for the patient's chart. */
export const ANSWERS = `
  windows as materialized (
    select version.id as version_id, assessment.id as assessment_id, point.id as point_id,
           "opensDay" as opens_day, "closesDay" as closes_day,
           assessment.document #>> '{onlyFor,match}' as match,
           array(select jsonb_array_elements_text(assessment.document #> '{onlyFor,optionIds}')) as option_ids,
           (min(published_at) over (partition by assessment.id, point.id) at time zone $5)::date as published_on
    from pathway_versions version
    join assessments assessment on assessment.version_id = version.id,
    jsonb_to_recordset(assessment.document -> 'timePoints') as point (id uuid, "opensDay" integer, "closesDay" integer)
    where pathway_id = $1
  ),
  responses as (
    select enrolment_id, response.assessment_id, response.version_id, score, scale_scores, due_date,
           point_id, start_date + opens_day - 1 as opens_on,
           lag(due_date, 1, '-infinity') over (
             partition by enrolment_id, response.assessment_id order by due_date, submitted_at
           ) as previous_date
    from assessment_responses response
    join cohort on cohort.id = enrolment_id
    left join windows on (windows.version_id, windows.assessment_id) = (response.version_id, response.assessment_id)
      and due_date - start_date + 1 between opens_day and closes_day
    where response.assessment_id = any($7) and not is_unfinished
  ),
  answers as (
    select enrolment_id, assessment_id, point_id, version_id, score, scale_scores, due_date
    from (
      select *, lag(point_id) over (partition by enrolment_id, assessment_id order by due_date) as previous_point_id
      from responses where previous_date < opens_on
    ) first_in_window
    -- A publish that moves a window can leave a response in the old one and another in the new.
    where point_id is distinct from previous_point_id
  )`;

/** Staff's latest answers, as `optionAnswersOf` has them, to the options that limit a questionnaire. */
const OPTIONS = `
  options as (
    select enrolment_id, array_agg(key) filter (where value = 'true') as has_ids,
           array_agg(key) filter (where value = 'false') as lacks_ids
    from (
      select distinct on (enrolment_id, key) enrolment_id, key, decision -> 'answers' -> key as value
      from own_changes
      join cohort on cohort.id = enrolment_id
      join (select distinct unnest(option_ids) as key from windows) limiting on decision -> 'answers' ? key
      where exists (select from windows where match is not null)
      order by enrolment_id, key, revision desc
    ) latest
    group by enrolment_id
  )`;

/** Each time point that a patient has answered, or was shown on at least one day. Needs `ANSWERS`. */
export const TURNS = `
  ${OPTIONS},
  pauses as (
    select * from (
      select enrolment_id, event ->> 'kind' as kind, date as paused_on,
             lead(date, 1, 'infinity') over (partition by enrolment_id order by event.id) as resumed_on
      from episode_events event join cohort on cohort.id = enrolment_id
      where event ->> 'kind' in ('paused', 'resumed')
    ) events
    where kind = 'paused'
  ),
  -- Materialized, so that dates are worked out only for the few points that have no answer.
  gaps as materialized (
    select cohort.id as enrolment_id, assessment_id, point_id, match, option_ids, has_ended,
           greatest(start_date + opens_day - 1, joined_on, published_on) as first_asked_on,
           start_date + closes_day - 1 as closes_on, least(start_date + closes_day - 1, last_day) as last_asked_on
    from cohort join windows using (version_id)
    where has_joined and not exists (
      select from answers
      where (enrolment_id, assessment_id, point_id) = (cohort.id, windows.assessment_id, windows.point_id)
    )
  ),
  turns as (
    select enrolment_id, assessment_id, point_id, due_date as answered_on, false as is_open from answers
    union all
    select enrolment_id, assessment_id, point_id, null, not has_ended and closes_on >= $6
    from gaps left join options using (enrolment_id)
    where first_asked_on <= last_asked_on
      and case match
        when 'any' then option_ids && has_ids
        when 'none' then option_ids <@ coalesce(lacks_ids, '{}')
        else true
      end
      and not exists (
        select from pauses
        where enrolment_id = gaps.enrolment_id and paused_on <= first_asked_on and resumed_on > last_asked_on
      )
  )`;
