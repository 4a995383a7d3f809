-- How many records an episode has taken: of one kind, or of one kind for one date.
create table sync_tallies (
  enrolment_id uuid not null references enrolments on delete cascade,
  name text not null,
  count integer not null,
  primary key (enrolment_id, name)
) with (fillfactor = 85);

-- The entry was past a cap, and was judged without being stored.
alter table alert_breaches add column is_entry_refused boolean not null default false;

-- Older breaches of that kind are only counted.
alter table alerts add column dropped_breaches integer not null default 0;

-- Within a date the earliest comes first, so the search for an earlier response ends at once.
drop index assessment_responses_turns;
create index assessment_responses_turns
  on assessment_responses (enrolment_id, assessment_id, due_date, submitted_at desc, id desc);
