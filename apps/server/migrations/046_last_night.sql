-- A task that was added after midday is withdrawn at midnight, but is still shown as last night's.
-- So withdrawn tasks need describing too.
create view described_tasks as
select
  task.enrolment_id, task.due_date, task.position, task.due_at, task.slot,
  task.state, task.is_withdrawn, task.is_added_late,
  json_build_object(
    'templateId', task.template_id,
    'versionId', task.version_id,
    'revision', task.revision,
    'dueDate', task.due_date,
    'slot', task.slot,
    'dueAt', task.due_at,
    'needsCall', task.needs_call,
    'state', task.state,
    'isAddedLate', task.is_added_late,
    'notes', array(
      select json_build_object(
        'id', note.id, 'state', note.state, 'words', words, 'writtenAt', written_at,
        'author', (select json_build_object('id', id, 'name', name) from users where id = written_by)
      )
      from task_notes note
      where (enrolment_id, due_date, template_id, slot)
        = (task.enrolment_id, task.due_date, task.template_id, task.slot)
      order by written_at, sequence
    ),
    'completedBy', (select json_build_object('id', id, 'name', name) from users where id = task.completed_by),
    'completedAt', case when task.state in ('done', 'skipped') then task.changed_at end
  ) as instance
from titled_tasks task;

create or replace view visible_tasks as
select enrolment_id, due_date, position, due_at, slot, instance
from described_tasks
where not (is_withdrawn and state = 'due');
