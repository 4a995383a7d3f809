-- Every note on a task, and every reason for a skip. A later change erases none.
create table task_notes (
  enrolment_id uuid not null references enrolments on delete cascade,
  -- The client id of the record that brought it.
  id uuid not null,
  sequence bigint generated always as identity,
  due_date date not null,
  template_id uuid not null,
  -- What its author made of the task. Null for a note that was sent by itself.
  state text check (state in ('done', 'skipped')),
  words text not null check (words <> ''),
  written_by uuid references users on delete set null,
  written_at timestamptz not null,
  -- True until a member of staff has answered it, or marked it as seen.
  needs_answer boolean not null,
  seen_by uuid references users on delete set null,
  seen_at timestamptz,
  primary key (enrolment_id, id),
  foreign key (enrolment_id, due_date, template_id) references task_instances on delete cascade
);

create index task_notes_task on task_notes (enrolment_id, due_date, template_id);
create index task_notes_unanswered on task_notes (enrolment_id) where needs_answer;
create index task_notes_author on task_notes (written_by);
create index task_notes_reader on task_notes (seen_by) where seen_by is not null;

-- Earlier notes wait for nobody, or years of them would fill the dashboard.
insert into task_notes (enrolment_id, id, due_date, template_id, state, words, written_by, written_at, needs_answer)
select enrolment_id, gen_random_uuid(), due_date, template_id, state, note, completed_by,
       coalesce(changed_at, due_date), false
from task_instances where note <> '';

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

alter table task_instances drop column note;

-- The answer to a carer's note is an update to the patient which that one carer reads too.
alter table updates add column carer_id uuid references users on delete set null;
create index updates_carer on updates (carer_id) where carer_id is not null;

-- A row for each reply, each item with a question, and each note on a task, that waits for staff.
create or replace view awaited_answers as
select enrolment_id from update_replies where needs_answer
union all
select enrolment_id from content_releases where needs_answer
union all
select enrolment_id from task_notes where needs_answer;
