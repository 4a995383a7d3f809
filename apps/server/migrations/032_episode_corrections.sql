alter table task_instances
  -- Added or put back after midday. If it is still due at midnight, it is withdrawn and not missed.
  add column is_added_late boolean not null default false,
  -- Withdrawn because the start date has moved across its day. It returns if the date moves back.
  add column is_for_other_date boolean not null default false;

-- The earlier start dates that this counted as given for, so that one of them can be put back.
alter table task_instances add column former_start_dates date[];
alter table assessment_responses add column former_start_dates date[];
alter table content_releases add column former_start_dates date[];

-- The tasks that people see, each in the shape of the shared contract.
create or replace view visible_tasks as
select
  task.enrolment_id, task.due_date, template.position,
  json_build_object(
    'templateId', task.template_id,
    'versionId', task.version_id,
    'dueDate', task.due_date,
    'title', template.title,
    'instructions', template.instructions,
    'content', (
      select json_build_object(
        'id', id, 'kind', kind, 'title', title, 'steps', steps, 'repetitions', repetitions
      )
      from content_items where version_id = template.version_id and id = template.content_item_id
    ),
    'state', task.state,
    'isAddedLate', task.is_added_late,
    'note', coalesce(written.latest_first[1], ''),
    'notes', coalesce(written.notes, '[]'),
    'completedBy', (select json_build_object('id', id, 'name', name) from users where id = task.completed_by),
    'completedAt', case when task.state in ('done', 'skipped') then task.changed_at end
  ) as task
from task_instances task
join task_templates template on template.version_id = task.version_id and template.id = task.template_id
cross join lateral (
  select json_agg(json_build_object(
           'id', note.id, 'state', note.state, 'words', words, 'writtenAt', written_at,
           'author', (select json_build_object('id', id, 'name', name) from users where id = written_by)
         ) order by written_at, sequence) as notes,
         array_agg(words order by written_at desc, sequence desc) filter (
           where (note.state is not distinct from 'skipped') = (task.state = 'skipped')
         ) as latest_first
  from task_notes note
  where (enrolment_id, due_date, template_id) = (task.enrolment_id, task.due_date, task.template_id)
) written
where not (task.is_withdrawn and task.state = 'due');

-- Finds who may be on record already, before a patient is enrolled.
create index users_patients_by_birth on users (provider_id, date_of_birth) where role = 'patient';
