import type { Programme } from '../programme';

/** The parameter that `CHANGES` adds to that of `ANSWERS`. */
export function changesValue({ questionnaires }: Programme): string {
  return JSON.stringify(questionnaires.flatMap(({ scores }) => scores));
}

/** Of a row of `answers` and one of `scores`. Null if it was not worked out as it is now. */
export function scoreIn(columnPrefix: '' | 'first_' = ''): string {
  return `case when ${columnPrefix}version_id = any("versionIds") then
    case when "scaleId" is null then ${columnPrefix}score::numeric
      else (${columnPrefix}scale_scores -> "scaleId")::numeric end
  end`;
}

/**
 * A row for each score at a later time point, where the patient has one at the first point too. Scores
 * are exact decimals here, so that 0.3 - 0.1 reaches 0.2.
 */
export const CHANGES = `
  scores as (
    select * from jsonb_to_recordset($8) as score (
      "assessmentId" uuid, "scaleId" text, "firstPointId" uuid, "versionIds" uuid[], "meaningfulChange" numeric
    )
  ),
  pairs as materialized (
    select enrolment_id, assessment_id, point_id, "scaleId" as scale_id, "meaningfulChange" as wanted,
           ${scoreIn('first_')} as before, ${scoreIn()} as after
    from (
      select *, first_value(point_id) over own as first_point_id, first_value(version_id) over own as first_version_id,
             first_value(score) over own as first_score, first_value(scale_scores) over own as first_scale_scores
      from answers
      window own as (partition by enrolment_id, assessment_id order by due_date rows unbounded preceding)
    ) with_first
    join scores on ("assessmentId", "firstPointId") = (assessment_id, first_point_id)
    where point_id <> first_point_id
  ),
  changes as (
    select pairs.*, after - before as change,
           case when wanted < 0 then after - before <= wanted else after - before >= wanted end as has_reached
    from pairs where before is not null and after is not null
  )`;
