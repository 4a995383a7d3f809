-- Each item of a pathway is a document in the shape of the shared contract. Only its keys are columns.
alter table stages add column document jsonb;
alter table content_items add column document jsonb;
alter table task_templates add column document jsonb;
alter table assessments add column document jsonb;
alter table alert_rules add column document jsonb;

update stages stored set document = item
from pathway_definitions definition, jsonb_array_elements(definition.stages::jsonb) as item
where (stored.version_id, stored.id) = (definition."versionId", (item ->> 'id')::uuid);

update content_items stored set document = item
from pathway_definitions definition, jsonb_array_elements(definition."contentItems"::jsonb) as item
where (stored.version_id, stored.id) = (definition."versionId", (item ->> 'id')::uuid);

update task_templates stored set document = item
from pathway_definitions definition, jsonb_array_elements(definition."taskTemplates"::jsonb) as item
where (stored.version_id, stored.id) = (definition."versionId", (item ->> 'id')::uuid);

update assessments stored set document = item
from pathway_definitions definition, jsonb_array_elements(definition.assessments::jsonb) as item
where (stored.version_id, stored.id) = (definition."versionId", (item ->> 'id')::uuid);

update alert_rules stored set document = item
from pathway_definitions definition, jsonb_array_elements(definition."alertRules"::jsonb) as item
where (stored.version_id, stored.id) = (definition."versionId", (item ->> 'id')::uuid);

drop view pathway_definitions, visible_tasks;

alter table stages alter column document set not null, drop column name;

alter table content_items
  alter column document set not null,
  drop column kind, drop column title, drop column body, drop column release_day_offset,
  drop column steps, drop column repetitions, drop column captions;

alter table task_templates
  alter column document set not null,
  drop column title, drop column kind, drop column instructions, drop column content_item_id,
  drop column frequency, drop column day_from, drop column day_to, drop column keeps_dates;

alter table assessments
  alter column document set not null,
  drop column title, drop column questions, drop column conversion, drop column due_day_offset,
  drop column repeat;

alter table alert_rules
  alter column document set not null,
  drop column watch, drop column operator, drop column threshold, drop column option_ids,
  drop column severity, drop column advice, drop column action;

-- What has happened to each task that is on show. `buildTask` adds its wording.
create view visible_tasks as
select
  task.enrolment_id, task.due_date, template.position,
  json_build_object(
    'templateId', task.template_id,
    'versionId', task.version_id,
    'dueDate', task.due_date,
    'state', task.state,
    'isAddedLate', task.is_added_late,
    'notes', array(
      select json_build_object(
        'id', note.id, 'state', note.state, 'words', words, 'writtenAt', written_at,
        'author', (select json_build_object('id', id, 'name', name) from users where id = written_by)
      )
      from task_notes note
      where (enrolment_id, due_date, template_id) = (task.enrolment_id, task.due_date, task.template_id)
      order by written_at, sequence
    ),
    'completedBy', (select json_build_object('id', id, 'name', name) from users where id = task.completed_by),
    'completedAt', case when task.state in ('done', 'skipped') then task.changed_at end
  ) as instance
from task_instances task
join task_templates template on template.version_id = task.version_id and template.id = task.template_id
where not (task.is_withdrawn and task.state = 'due');
