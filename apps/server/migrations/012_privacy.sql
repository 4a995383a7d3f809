-- Once it is done, a request says only that somebody's data was deleted, and when.
create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  user_id uuid unique references users,
  state text not null default 'pending' check (state in ('pending', 'done')),
  requested_at timestamptz not null,
  purge_at timestamptz not null,
  -- Null until the job that sends the cancellation link makes its token.
  token_hash bytea unique,
  -- What a cancellation undoes: a patient's plans were paused, or a nurse's patients handed over.
  enrolment_ids uuid[] not null,
  successor_id uuid references users on delete set null,
  check ((state = 'pending') = (user_id is not null)),
  check (state = 'pending' or (token_hash is null and enrolment_ids = '{}' and successor_id is null))
);
create index deletion_requests_due on deletion_requests (purge_at) where state = 'pending';
create index deletion_requests_successor on deletion_requests (successor_id)
  where successor_id is not null;

-- A new e-mail address or phone number, until a code that was sent to it has been typed in.
create table address_changes (
  user_id uuid primary key references users on delete cascade,
  channel text not null check (channel in ('email', 'sms')),
  address text not null,
  -- Null until the job that sends the code makes it.
  code_hash bytea,
  tries integer not null default 0,
  expires_at timestamptz not null
);
create index address_changes_expiry on address_changes (expires_at);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = 'The audit log is append-only';
end
$$;

create trigger audit_log_kept before delete or truncate on audit_log
  execute function refuse_audit_change();

-- The purge may take the person or the record out of an entry. Nothing else may change one.
create trigger audit_log_unchanged before update on audit_log for each row
  when (not (
    current_setting('mendalong.purging', true) is not distinct from 'on'
    and (new.actor_id is null or new.actor_id is not distinct from old.actor_id)
    and (new.enrolment_id is null or new.enrolment_id is not distinct from old.enrolment_id)
    and (new.id, new.provider_id, new.action, new.subject, new.occurred_at)
      = (old.id, old.provider_id, old.action, old.subject, old.occurred_at)
  ))
  execute function refuse_audit_change();

-- An entry with the people in it. A patient may also be their partner's carer.
create view audit_entries as
select
  entry.*, enrolment.patient_id, patient.name as patient_name, actor.name as actor_name,
  case
    when actor.role in ('staff', 'admin') then 'staff'
    when actor.id = enrolment.patient_id then 'patient'
    when actor.id is not null then 'carer'
  end as actor_role
from audit_log entry
left join users actor on actor.id = entry.actor_id
left join enrolments enrolment on enrolment.id = entry.enrolment_id
left join users patient on patient.id = enrolment.patient_id;
