/**
 * SQL with a row for each patient: how much is in their library or was understood before it left, and
 * how much of that they understood. `education_of` is too slow for many patients, so this reads two
 * indexes alone. `patients` selects `id` and `version_id`, and `versionIds` at least those versions.
 */
export function educationCounts(patients: string, versionIds: string): string {
  return `
    select patient.id as enrolment_id, coalesce(cardinality(library.ids), 0) + marks.of_former_items as released,
           marks.understood
    from (${patients}) patient
    left join (
      select version_id, array_agg(id) as ids, array_agg(edition) as editions
      from content_items where version_id in (${versionIds}) group by version_id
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
    ) marks`;
}
