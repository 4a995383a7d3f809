-- What staff record of a call to a patient. Only the purge changes a note's words.
create table contact_notes (
  enrolment_id uuid not null references enrolments on delete cascade,
  -- Made by the phone.
  id uuid not null,
  sequence bigint generated always as identity,
  outcome text not null check (outcome in ('spoke', 'no_answer', 'left_message')),
  words text not null,
  written_by uuid references users on delete set null,
  written_at timestamptz not null,
  follow_up_at timestamptz,
  followed_up_by uuid references users on delete set null,
  followed_up_at timestamptz check (followed_up_at is null or follow_up_at is not null),
  primary key (enrolment_id, id)
);

create index contact_notes_author on contact_notes (written_by);
create index contact_notes_follower on contact_notes (followed_up_by) where followed_up_by is not null;
create index contact_notes_to_follow_up on contact_notes (enrolment_id, follow_up_at)
  where follow_up_at is not null and followed_up_at is null;

create view open_follow_ups as
select enrolment_id, id, follow_up_at from contact_notes
where follow_up_at is not null and followed_up_at is null;
