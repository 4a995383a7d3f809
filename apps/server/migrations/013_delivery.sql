create table pushes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  title text not null,
  body text not null,
  -- The screen that a tap opens.
  target jsonb not null,
  enrolment_id uuid generated always as ((target ->> 'enrolmentId')::uuid) stored
    references enrolments on delete cascade,
  sent_at timestamptz,
  -- When a phone first confirmed that it had shown the push.
  shown_at timestamptz
);
create index pushes_user on pushes (user_id, sent_at);
create index pushes_enrolment on pushes (enrolment_id);
create unique index pushes_unsent_once on pushes (user_id, title, body, target)
  where sent_at is null;
