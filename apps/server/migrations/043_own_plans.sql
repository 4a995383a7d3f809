-- Times of day, the procedure's time, and what staff decide for one patient.

-- The parts of a pathway's definition that have no table of their own.
alter table pathway_versions add column document jsonb not null default '{}';

-- `revision` is the number of the latest of the patient's own changes.
alter table enrolments
  add column start_time time,
  add column revision integer not null default 0;

-- Rows are only ever added. `version_id` is the version that the patient followed at the time.
create table own_changes (
  enrolment_id uuid not null references enrolments on delete cascade,
  revision integer not null,
  id uuid not null,
  version_id uuid not null references pathway_versions,
  decision jsonb not null,
  made_at timestamptz not null,
  made_by uuid references users on delete set null,
  primary key (enrolment_id, revision),
  unique (enrolment_id, id)
);
create index own_changes_maker on own_changes (made_by);

create or replace view enrolment_states as
select
  enrolment.id as "enrolmentId",
  enrolment.provider_id as "providerId",
  enrolment.patient_id as "patientId",
  enrolment.pathway_id as "pathwayId",
  coalesce(
    case when enrolment.status = 'discharged' then enrolment.planned_version_id end,
    pathway.version_id
  ) as "versionId",
  enrolment.status,
  json_build_object(
    'startDate', enrolment.start_date,
    'startTime', to_char(enrolment.start_time, 'HH24:MI'),
    'hold', case when enrolment.held_stage_id is not null then
      json_build_object('stageId', enrolment.held_stage_id, 'since', enrolment.held_since) end,
    'isPaused', enrolment.is_paused,
    'ownChanges', case when enrolment.revision = 0 then '{}' else array(
      select decision || jsonb_build_object('id', id, 'revision', revision)
      from own_changes where enrolment_id = enrolment.id order by revision
    ) end
  ) as schedule,
  enrolment.thresholds,
  enrolment.adherence_pct as "adherencePct",
  enrolment.planned_through as "plannedThrough",
  coalesce(enrolment.planned_version_id, pathway.version_id) as "plannedVersionId",
  enrolment.plan_changed_on as "planChangedOn",
  enrolment.quiet_since as "quietSince",
  enrolment.discharged_at as "dischargedAt",
  provider.time_zone as "timeZone"
from enrolments enrolment
join pathways pathway on pathway.id = enrolment.pathway_id
join providers provider on provider.id = enrolment.provider_id;

alter table task_notes
  add column slot integer not null default 0,
  drop constraint task_notes_enrolment_id_due_date_template_id_fkey;

-- A patient's own task has no row in `task_templates`. Its template is the change that added it.
alter table task_instances
  add column slot integer not null default 0,
  add column due_at timestamptz,
  add column needs_call boolean not null default false,
  add column revision integer not null default 0,
  drop constraint task_instances_version_id_template_id_fkey,
  add foreign key (version_id) references pathway_versions,
  drop constraint task_instances_pkey,
  add primary key (enrolment_id, due_date, template_id, slot);

alter table task_notes add foreign key (enrolment_id, due_date, template_id, slot)
  references task_instances on delete cascade;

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

drop view visible_tasks;
create view visible_tasks as
select
  task.enrolment_id, task.due_date, task.position, task.due_at, task.slot,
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
from titled_tasks task
where not (task.is_withdrawn and task.state = 'due');
