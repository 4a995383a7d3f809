import { SCORE_DECIMALS } from '@mendalong/shared/rules/scoring';
import type { Programme } from './programme';

/** The parameters that `TIME_POINTS` adds to those of `COHORT`. */
export function timePointValues({ questionnaires }: Programme): unknown[] {
  return [
    JSON.stringify(questionnaires.flatMap(({ scores }) => scores)),
    questionnaires.map(({ assessmentId }) => assessmentId),
  ];
}

/** The response that counts for each time point, as `placementOf` decides for the patient's chart. */
const ANSWERS = `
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
    where response.assessment_id = any($8) and not is_unfinished
  ),
  answers as (
    -- A publish that moves a window can leave a response in the old one and another in the new.
    select distinct on (enrolment_id, assessment_id, point_id)
           enrolment_id, assessment_id, point_id, version_id, score, scale_scores, due_date
    from responses where previous_date < opens_on
    order by enrolment_id, assessment_id, point_id, due_date
  )`;

/** Staff's standing answers, as `optionAnswersOf` has them, to the options that limit a questionnaire. */
const OPTIONS = `
  options as (
    select enrolment_id, array_agg(key) filter (where value = 'true') as has_ids,
           array_agg(key) filter (where value = 'false') as lacks_ids
    from (
      select distinct on (enrolment_id, key) enrolment_id, key, value
      from own_changes change join cohort on cohort.id = enrolment_id, jsonb_each(decision -> 'answers')
      where exists (select from windows where match is not null) and decision ->> 'action' = 'answer_options'
        and key in (select unnest(option_ids) from windows)
        and not exists (
          select from own_changes undoing
          where undoing.enrolment_id = change.enrolment_id and undoing.decision ->> 'changeId' = change.id::text
        )
      order by enrolment_id, key, revision desc
    ) latest
    group by enrolment_id
  )`;

/** Each time point that a patient was shown on at least one day, and has not answered. */
const UNANSWERED = `
  pauses as (
    select * from (
      select enrolment_id, event ->> 'kind' as kind, date as paused_on,
             lead(date, 1, 'infinity') over (partition by enrolment_id order by event.id) as resumed_on
      from episode_events event join cohort on cohort.id = enrolment_id
      where event ->> 'kind' in ('paused', 'resumed')
    ) events
    where kind = 'paused'
  ),
  unanswered as (
    select cohort.id as enrolment_id, assessment_id, point_id,
           not has_ended and start_date + closes_day - 1 >= $6 as is_open
    from cohort join windows using (version_id) left join options on options.enrolment_id = cohort.id,
    lateral (
      select greatest(start_date + opens_day - 1, joined_on, published_on) as first_asked_on,
             least(start_date + closes_day - 1, last_day) as last_asked_on
    ) asking
    where has_joined and first_asked_on <= last_asked_on
      and not exists (
        select from answers
        where (enrolment_id, assessment_id, point_id) = (cohort.id, windows.assessment_id, windows.point_id)
      )
      and not exists (
        select from pauses
        where enrolment_id = cohort.id and paused_on <= first_asked_on and resumed_on > last_asked_on
      )
      and case match
        when 'any' then option_ids && has_ids
        when 'none' then option_ids <@ coalesce(lacks_ids, '{}')
        else true
      end
  )`;

/** Null for an answer that was scored in another way than the latest version's. */
export function scoreIn(answer: string): string {
  return `case when ${answer}.version_id = any("versionIds") then
    case when "scaleId" is null then ${answer}.score else (${answer}.scale_scores -> "scaleId")::float end
  end`;
}

/** A change is rounded as scores are stored, so that 0.3 - 0.1 reaches 0.2. */
const CHANGES = `
  scores as materialized (
    select * from jsonb_to_recordset($7) as score (
      "assessmentId" uuid, "scaleId" text, "firstPointId" uuid, "versionIds" uuid[], "meaningfulChange" float
    )
  ),
  pairs as materialized (
    select later.enrolment_id, later.assessment_id, later.point_id, "scaleId" as scale_id,
           "meaningfulChange" as wanted, ${scoreIn('first')} as before, ${scoreIn('later')} as after
    from answers first
    join answers later using (enrolment_id, assessment_id)
    join scores on ("assessmentId", "firstPointId") = (first.assessment_id, first.point_id)
    where later.point_id <> first.point_id
  ),
  changes as (
    select pairs.*, change, change * sign(wanted) >= abs(wanted) as has_reached
    from pairs, lateral (select round((after - before) * 1e${SCORE_DECIMALS}) / 1e${SCORE_DECIMALS} as change) rounded
    where before is not null and after is not null
  )`;

/** Gives `answers`, `unanswered` and `changes`. Those who were asked are in one of the first two. */
export const TIME_POINTS = [ANSWERS, OPTIONS, UNANSWERED, CHANGES].join();
