-- A discharged patient's record keeps the name that their pathway had.
alter table pathway_versions add column name text, add column treatment text;

update pathway_versions version set name = pathway.name, treatment = pathway.treatment
from pathways pathway where pathway.id = version.pathway_id;

alter table pathway_versions alter column name set not null, alter column treatment set not null;

-- A discharged patient stays on the version that they were last planned with.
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
    'hold', case when enrolment.held_stage_id is not null then
      json_build_object('stageId', enrolment.held_stage_id, 'since', enrolment.held_since) end,
    'isPaused', enrolment.is_paused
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

-- What happened in each episode. Rows are added, and never changed.
create table episode_events (
  id bigint generated always as identity primary key,
  enrolment_id uuid not null references enrolments on delete cascade,
  -- Its kind and its particulars, in the shape of the shared contract.
  event jsonb not null,
  -- The provider's date on which it took effect.
  date date not null,
  -- Null where the schedule brought it about.
  actor_id uuid references users on delete set null,
  -- Whom the patient was assigned to once the actor had done it. Names are looked up on reading, so
  -- that a purge takes them.
  assignee_id uuid references users on delete set null
);

create index episode_events_enrolment on episode_events (enrolment_id, id);
create index episode_events_actor on episode_events (actor_id) where actor_id is not null;
create index episode_events_assignee on episode_events (assignee_id) where assignee_id is not null;

-- Nothing is guessed about the earlier days of a stored episode. Its plan is kept as it stands.
insert into episode_events (enrolment_id, date, event)
select enrolment.id, planned_through, jsonb_build_object(
  'kind', 'recording_began',
  'stages', definition.stages,
  'schedule', state.schedule,
  'joinedOn', (joined_at at time zone state."timeZone")::date
)
from enrolments enrolment
join enrolment_states state on state."enrolmentId" = enrolment.id
join pathway_definitions definition on definition."versionId" = state."plannedVersionId";

insert into episode_events (enrolment_id, date, event, assignee_id)
select id, planned_through, '{"kind": "discharged"}', assigned_staff_id
from enrolments where status = 'discharged';
