create table updates (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  enrolment_id uuid not null references enrolments on delete cascade,
  -- Names one sending, to one patient or to many, so that its repeat changes nothing.
  client_id uuid not null,
  author_id uuid references users on delete set null,
  audience text not null check (audience in ('patient', 'circle')),
  body text not null check (body <> ''),
  created_at timestamptz not null,
  unique (client_id, enrolment_id)
);
create index updates_enrolment on updates (enrolment_id);
create index updates_author on updates (author_id);

-- A reply from the patient or a carer, or staff's answer to one.
create table update_replies (
  enrolment_id uuid not null references enrolments on delete cascade,
  id uuid not null,
  -- The order of arrival. A reply that was written offline may arrive days late.
  sequence bigint generated always as identity,
  update_id uuid not null references updates on delete cascade,
  author_id uuid references users on delete set null,
  -- The reply that staff are answering.
  answers_id uuid,
  body text not null check (body <> ''),
  written_at timestamptz not null,
  needs_answer boolean not null,
  primary key (enrolment_id, id),
  foreign key (enrolment_id, answers_id) references update_replies on delete cascade,
  check (answers_id is null or not needs_answer)
);
create index update_replies_update on update_replies (update_id);
create index update_replies_author on update_replies (author_id);
create index update_replies_unanswered on update_replies (enrolment_id) where needs_answer;

create table update_reads (
  update_id uuid not null references updates on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- How many of staff's answers were on the reader's screen. One more makes the update unread again.
  seen_answers integer not null,
  primary key (update_id, user_id)
);
create index update_reads_user on update_reads (user_id);

-- Patients and carers who have asked not to be notified of updates.
create table update_opt_outs (
  user_id uuid primary key references users on delete cascade
);
