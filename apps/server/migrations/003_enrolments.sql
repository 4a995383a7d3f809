create table enrolments (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  patient_id uuid not null,
  pathway_id uuid not null,
  assigned_staff_id uuid not null,
  status text not null default 'invited' check (status in ('invited', 'active', 'discharged')),
  start_date date not null,
  held_stage_id uuid,
  held_since date,
  is_paused boolean not null default false,
  -- Thresholds that staff set for this patient, by rule id.
  thresholds jsonb not null default '{}',
  created_at timestamptz not null,
  joined_at timestamptz,
  discharged_at timestamptz,
  -- The last date whose tasks and content have been issued.
  planned_through date not null,
  -- The version that issued them. It lags behind the pathway's for a moment after a publication.
  planned_version_id uuid,
  plan_changed_on date,
  -- Kept here, rather than worked out on reading, so that the dashboard can filter and sort by them.
  current_stage_id uuid,
  adherence_pct integer check (adherence_pct between 0 and 100),
  high_alerts integer not null default 0,
  medium_alerts integer not null default 0,
  low_alerts integer not null default 0,
  has_alerts boolean not null generated always as (high_alerts + medium_alerts + low_alerts > 0) stored,
  has_unacknowledged_high boolean not null default false,
  -- The day on which an entry last arrived, the patient joined, or their plan was resumed.
  quiet_since date,
  foreign key (patient_id, provider_id) references users (id, provider_id) on delete cascade,
  foreign key (assigned_staff_id, provider_id) references users (id, provider_id),
  foreign key (provider_id, pathway_id) references pathways (provider_id, id),
  check ((held_stage_id is null) = (held_since is null)),
  check (status <> 'active' or joined_at is not null),
  check ((status = 'discharged') = (discharged_at is not null))
);
create index enrolments_patient on enrolments (patient_id);
create index enrolments_staff on enrolments (assigned_staff_id);
create index enrolments_by_version on enrolments (planned_version_id) where status <> 'discharged';
create index enrolments_to_plan on enrolments (pathway_id, planned_through)
  where status <> 'discharged';
-- The dashboard's order. The columns after the id let its filters pass over rows inside the index.
create index enrolments_by_urgency on enrolments (
  provider_id, has_unacknowledged_high desc, high_alerts desc, medium_alerts desc, low_alerts desc,
  discharged_at desc, adherence_pct, id, pathway_id, current_stage_id, quiet_since
) where status <> 'discharged' or has_alerts;
create index enrolments_discharged on enrolments (
  provider_id, has_unacknowledged_high desc, high_alerts desc, medium_alerts desc, low_alerts desc,
  discharged_at desc, adherence_pct, id
) where status = 'discharged';
create index enrolments_with_alerts on enrolments (provider_id) where has_alerts;
create index enrolments_invited on enrolments (provider_id) where status = 'invited';
create unique index enrolments_not_twice on enrolments (patient_id, pathway_id, start_date)
  where status <> 'discharged';

-- An enrolment with all that is needed to plan it.
create view enrolment_states as
select
  enrolment.id as "enrolmentId",
  enrolment.provider_id as "providerId",
  enrolment.patient_id as "patientId",
  enrolment.pathway_id as "pathwayId",
  pathway.version_id as "versionId",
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

create table care_circle_members (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  enrolment_id uuid not null references enrolments on delete cascade,
  -- Null until the invite is accepted: before that there is only what the patient typed.
  user_id uuid references users on delete cascade,
  invited_name text not null,
  channel text not null check (channel in ('email', 'sms')),
  address text not null,
  relation text not null,
  can_complete_tasks boolean not null default false,
  state text not null default 'pending' check (state in ('pending', 'active', 'revoked')),
  unique (enrolment_id, user_id),
  check ((state = 'pending') = (user_id is null))
);
create unique index care_circle_members_address on care_circle_members (address, enrolment_id)
  where state <> 'revoked';
create index care_circle_members_user on care_circle_members (user_id);

-- Who, apart from staff, may enter each space, and until when.
create view space_members as
select
  id as enrolment_id, patient_id as user_id, 'patient' as role, true as can_complete_tasks,
  discharged_at + interval '90 days' as archived_at
from enrolments
where joined_at is not null
union all
select
  member.enrolment_id, member.user_id, 'carer', member.can_complete_tasks,
  enrolment.discharged_at + interval '90 days'
from care_circle_members member
join enrolments enrolment on enrolment.id = member.enrolment_id
join users patient on patient.id = enrolment.patient_id
where member.state = 'active' and patient.status = 'active';

create table invites (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid references users on delete cascade,
  enrolment_id uuid references enrolments on delete cascade,
  -- A carer's invite names a place in the circle, and no account.
  member_id uuid references care_circle_members on delete set null,
  purpose text not null check (purpose in ('patient', 'carer', 'staff')),
  channel text not null check (channel in ('email', 'sms')),
  -- Null until the job that sends the invite makes the code.
  code_hash bytea unique,
  state text not null default 'sent' check (state in ('sent', 'accepted', 'revoked')),
  delivery text not null default 'sending' check (delivery in ('sending', 'delivered', 'failed')),
  wrong_birth_dates integer not null default 0,
  expires_at timestamptz not null,
  check ((purpose = 'staff') = (enrolment_id is null)),
  check ((purpose = 'carer') = (user_id is null))
);
create index invites_user on invites (user_id);
create index invites_enrolment on invites (enrolment_id);
create index invites_member on invites (member_id) where member_id is not null;

-- How an invite stands at an instant, in the shape of the shared contract.
create function invite_status(invite invites, instant timestamptz) returns json language sql stable
return json_build_object(
  'channel', invite.channel,
  'delivery', invite.delivery,
  'expiresAt', invite.expires_at,
  'state', case when invite.state = 'sent' and invite.expires_at <= instant then 'expired' else invite.state end
);

create table audit_log (
  id bigint generated always as identity primary key,
  provider_id uuid not null,
  actor_id uuid references users on delete set null,
  enrolment_id uuid references enrolments on delete set null,
  action text not null check (action in ('read', 'change')),
  subject text not null,
  occurred_at timestamptz not null
);
create index audit_log_enrolment on audit_log (enrolment_id, id);
create index audit_log_actor on audit_log (actor_id, id);
