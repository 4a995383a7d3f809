alter table alert_rules
  add column action text check (action in ('emergency', 'call_now', 'call_today', 'self_care')),
  add column option_ids uuid[];

alter table task_templates add column kind text;

create or replace view pathway_definitions as
select
  version.id as "versionId",
  (select coalesce(json_agg(json_build_object(
     'id', id, 'name', name, 'startDayOffset', start_day_offset
   ) order by start_day_offset), '[]') from stages where version_id = version.id) as stages,
  (select coalesce(json_agg(json_build_object(
     'id', id, 'stageId', stage_id, 'kind', kind, 'title', title, 'body', body,
     'releaseDayOffset', release_day_offset, 'mediaId', media_id, 'steps', steps,
     'repetitions', repetitions, 'captions', captions
   ) order by position), '[]') from content_items where version_id = version.id) as "contentItems",
  (select coalesce(json_agg(jsonb_build_object(
     'id', id, 'stageId', stage_id, 'title', title, 'instructions', instructions,
     'contentItemId', content_item_id, 'frequency', frequency, 'dayFrom', day_from,
     'dayTo', day_to, 'keepsDates', keeps_dates
   ) || jsonb_strip_nulls(jsonb_build_object('kind', kind)) order by position), '[]')
   from task_templates where version_id = version.id) as "taskTemplates",
  (select coalesce(json_agg(json_build_object(
     'id', id, 'stageId', stage_id, 'title', title, 'questions', questions,
     'conversion', conversion, 'dueDayOffset', due_day_offset, 'repeat', repeat
   ) order by position), '[]') from assessments where version_id = version.id) as assessments,
  (select coalesce(json_agg(json_strip_nulls(json_build_object(
     'id', id, 'watch', watch, 'operator', operator, 'threshold', threshold,
     'severity', severity, 'advice', advice, 'action', action, 'optionIds', option_ids
   )) order by position), '[]') from alert_rules where version_id = version.id) as "alertRules"
from pathway_versions version;
