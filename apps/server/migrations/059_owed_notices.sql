alter table updates add column is_urgent boolean not null default false;
alter table update_replies add column is_urgent boolean not null default false;

-- The first code cannot be read back from its hash, so the follow-up brings a second. Either works.
alter table invites add column second_code_hash bytea unique;

-- A message that someone is owed, for as long as what it says stays true. An urgent update owes a
-- text and an e-mail, and also a call from staff if the patient does not read it.
create table owed_notices (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  -- Null for a member of staff's invite.
  enrolment_id uuid references enrolments on delete cascade,
  -- Null for an invited carer who has no account.
  user_id uuid references users on delete cascade,
  -- Whose one message a day this is: the user's id, or else a digest of the invited address.
  reader_key uuid not null,

  topic text not null check (topic in ('update', 'library_answer', 'silence', 'invite')),
  update_id uuid references updates on delete cascade,
  -- How many of staff's answers the reader must have seen. It is 0 for the update itself.
  answers integer,
  content_item_id uuid,
  quiet_since date,
  invite_id uuid references invites on delete cascade,

  is_urgent boolean not null default false,
  channel text not null check (channel in ('email', 'sms', 'call')),
  -- A message goes from waiting to sending to sent, and a call from waiting to listed to told.
  state text not null default 'waiting'
    check (state in ('waiting', 'sending', 'sent', 'listed', 'told', 'dropped')),
  -- Null while a job is queued for it.
  due_at timestamptz,
  failures integer not null default 0,
  -- When it was last tried, or when staff said that they had told the patient.
  tried_at timestamptz,
  created_at timestamptz not null,
  check ((topic = 'update') = (update_id is not null and answers is not null)),
  check ((topic = 'library_answer') = (content_item_id is not null)),
  check ((topic = 'silence') = (quiet_since is not null)),
  check ((topic = 'invite') = (invite_id is not null))
);
create index owed_notices_due on owed_notices (is_urgent, due_at) where state = 'waiting' and channel <> 'call';
create index owed_notices_calls on owed_notices (state, enrolment_id)
  where channel = 'call' and state in ('waiting', 'listed');
create index owed_notices_reader on owed_notices (reader_key);
create index owed_notices_user on owed_notices (user_id);
create index owed_notices_update on owed_notices (update_id) where update_id is not null;
create index owed_notices_invite on owed_notices (invite_id) where invite_id is not null;
-- One nudge for each spell of silence.
create unique index owed_notices_enrolment on owed_notices (enrolment_id, quiet_since);

-- A silence that began before the upgrade gets no nudge.
insert into owed_notices (provider_id, enrolment_id, user_id, reader_key, topic, quiet_since, channel, state, created_at)
select provider_id, id, patient_id, patient_id, 'silence', quiet_since, 'email', 'dropped', now()
from enrolments where status = 'active' and quiet_since is not null;

-- A text is noticed sooner than an e-mail, but staff may have mistyped a number that is not proven.
create function first_channel(reader users) returns text language sql immutable
return case
  when (reader).phone = any((reader).proven_addresses) or (reader).email is null then 'sms'
  else 'email'
end;

create view unread_update_notices as
select id, enrolment_id, channel, state, created_at from owed_notices notice
where topic = 'update' and not exists (
  select from update_reads
  where update_id = notice.update_id and user_id = notice.user_id and seen_answers >= notice.answers
);

-- What staff are shown. One that is not urgent changes channel when it fails, so none is named.
create view notice_outcomes as
select update_id, user_id, tried_at, case
  when state = 'told' then 'told'
  when state = 'sending' then 'unconfirmed'
  when state = 'sent' and channel = 'sms' then 'texted'
  when state = 'sent' then 'emailed'
  when not is_urgent then 'failed'
  when channel = 'sms' then 'textFailed'
  else 'emailFailed'
end as outcome
from owed_notices where state in ('sending', 'sent', 'told') or failures > 0;

-- Patients whom staff need to call: a change of plan or an invite could not be sent, or an urgent
-- update is unread.
create or replace view unreached_patients as
select unsent.enrolment_id
from (
  select enrolment_id from owed_plan_notices where has_failed
  union all
  select enrolment_id from invites where purpose = 'patient' and state = 'sent' and delivery = 'failed'
  union all
  select enrolment_id from unread_update_notices where channel = 'call' and state = 'listed'
) unsent
join enrolments enrolment on enrolment.id = unsent.enrolment_id
join users patient on patient.id = enrolment.patient_id
where patient.status <> 'deleted';
