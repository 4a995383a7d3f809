-- Uses of as-needed tasks, and tasks that a reading completes.

-- An undone use is kept, so that an older change cannot bring it back.
create table task_uses (
  enrolment_id uuid not null references enrolments on delete cascade,
  id uuid not null,
  template_id uuid not null,
  -- These two give the wording and the limits that the phone showed.
  version_id uuid not null references pathway_versions,
  revision integer not null,
  used_at timestamptz not null,
  -- In the provider's time zone.
  date date not null,
  is_undone boolean not null,
  changed_at timestamptz not null,
  changed_by uuid references users on delete set null,
  is_too_soon boolean not null default false,
  seen_by uuid references users on delete set null,
  seen_at timestamptz,
  needs_answer boolean not null generated always as (is_too_soon and seen_at is null) stored,
  primary key (enrolment_id, id)
);
create index task_uses_by_time on task_uses (enrolment_id, used_at);
create index task_uses_unanswered on task_uses (enrolment_id) where needs_answer;
create index task_uses_changer on task_uses (changed_by);
create index task_uses_reader on task_uses (seen_by) where seen_by is not null;

-- The uses that have not been undone, each in the shape of the shared contract.
create view standing_uses as
select
  task_uses.*,
  coalesce(
    (select document ->> 'title' from task_templates
     where version_id = task_uses.version_id and id = task_uses.template_id),
    (select decision ->> 'title' from own_changes
     where enrolment_id = task_uses.enrolment_id and id = task_uses.template_id)
  ) as title,
  json_build_object(
    'id', id, 'templateId', template_id, 'usedAt', used_at,
    'author', (select json_build_object('id', id, 'name', name) from users where id = changed_by)
  ) as use
from task_uses where not is_undone;

create or replace view awaited_answers as
select enrolment_id from update_replies where needs_answer
union all
select enrolment_id from content_releases where needs_answer
union all
select enrolment_id from task_notes where needs_answer
union all
select enrolment_id from task_uses where needs_answer;

-- `reading` is the type that a reading task asks for, and `measurement_id` the reading that completed
-- it. A reading leaves `changed_at` alone, which stays the time of a person's last tick, skip or undo.
alter table task_instances
  add column reading text,
  add column measurement_id uuid;
create index task_instances_readings on task_instances (enrolment_id, due_date) where reading is not null;

drop view visible_tasks, described_tasks, titled_tasks;

-- A patient's own tasks come after the pathway's, in the order in which they were added.
create view titled_tasks as
select
  task.*,
  coalesce(template.document ->> 'title', (
    select decision ->> 'title' from own_changes
    where enrolment_id = task.enrolment_id and id = task.template_id
  )) as title,
  coalesce(template.position, (
    select 1000 + revision from own_changes
    where enrolment_id = task.enrolment_id and id = task.template_id
  )) as position
from task_instances task
left join task_templates template
  on template.version_id = task.version_id and template.id = task.template_id;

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
    'completedAt', case
      when task.measurement_id is not null then (
        select coalesce(ended_at, started_at) from measurements
        where enrolment_id = task.enrolment_id and id = task.measurement_id
      )
      when task.state in ('done', 'skipped') then task.changed_at
    end,
    'measurement', case when task.measurement_id is not null then (
      select entry from measurement_entries
      where enrolment_id = task.enrolment_id and id = task.measurement_id
    ) end
  ) as instance
from titled_tasks task;

create view visible_tasks as
select enrolment_id, due_date, position, due_at, slot, instance
from described_tasks
where not (is_withdrawn and state = 'due');
