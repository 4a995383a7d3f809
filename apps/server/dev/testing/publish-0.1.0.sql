-- Stores the definition in $1 as a version, in the first release's columns. Frozen.
with version as (
  insert into pathway_versions select gen_random_uuid(), id, '2027-03-02T12:00Z' from pathways returning id
), new_stages as (
  insert into stages
  select version.id, item.*
  from version, jsonb_to_recordset($1::jsonb -> 'stages') as item (id uuid, name text, "startDayOffset" integer)
), new_content as (
  insert into content_items (version_id, position, id, stage_id, kind, title, body, release_day_offset,
                             media_id, steps, repetitions, captions)
  select version.id, row_number() over () - 1, item.*
  from version, jsonb_to_recordset($1 -> 'contentItems') as item (
    id uuid, "stageId" uuid, kind text, title text, body text, "releaseDayOffset" integer,
    "mediaId" uuid, steps text[], repetitions text, captions text)
), new_tasks as (
  insert into task_templates (version_id, position, id, stage_id, title, instructions, content_item_id,
                              frequency, day_from, day_to, keeps_dates)
  select version.id, row_number() over () - 1, item.*
  from version, jsonb_to_recordset($1 -> 'taskTemplates') as item (
    id uuid, "stageId" uuid, title text, instructions text, "contentItemId" uuid,
    frequency text, "dayFrom" integer, "dayTo" integer, "keepsDates" boolean)
), new_assessments as (
  insert into assessments (version_id, position, id, stage_id, title, questions, conversion, due_day_offset, repeat)
  select version.id, row_number() over () - 1, item.*
  from version, jsonb_to_recordset($1 -> 'assessments') as item (
    id uuid, "stageId" uuid, title text, questions jsonb, conversion jsonb, "dueDayOffset" integer, repeat jsonb)
), new_rules as (
  insert into alert_rules (version_id, position, id, watch, operator, threshold, severity, advice)
  select version.id, row_number() over () - 1, item.*
  from version, jsonb_to_recordset($1 -> 'alertRules') as item (
    id uuid, watch jsonb, operator text, threshold double precision, severity text, advice text)
)
select id from version
