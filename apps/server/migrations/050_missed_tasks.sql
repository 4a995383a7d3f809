-- The instances that were skipped or missed in a row, for a rule on a task: each a date and a slot.
alter table alert_breaches add column task_turns jsonb;

-- An evening's task can be ticked until the small hours, so its miss is judged again at `due_at`.
-- `since` is the evening's date.
create table task_rechecks (
  enrolment_id uuid primary key references enrolments on delete cascade,
  since date not null,
  due_at timestamptz not null
);
create index task_rechecks_due on task_rechecks (due_at);
