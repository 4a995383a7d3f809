-- Each step in the handling of an alert. Rows are added, and only a purge changes one.
create table alert_events (
  id bigint generated always as identity primary key,
  enrolment_id uuid not null references enrolments on delete cascade,
  alert_id uuid not null references alerts on delete cascade,
  kind text not null check (kind in ('acknowledged', 'reopened', 'resolved', 'recovered', 'noted')),
  user_id uuid references users on delete set null,
  occurred_at timestamptz not null,
  note text,
  check ((kind in ('resolved', 'noted')) = (note is not null))
);

insert into alert_events (enrolment_id, alert_id, kind, user_id, occurred_at, note)
select enrolment_id, id, state, handled_by, handled_at, note from alerts where state <> 'open';

create index alert_events_enrolment on alert_events (enrolment_id);
create index alert_events_alert on alert_events (alert_id);
create index alert_events_user on alert_events (user_id) where user_id is not null;

-- A stored alert knows only its last step: resolving or reopening it erased any acknowledgement.
alter table alerts add column has_whole_history boolean not null default true;

update alerts set has_whole_history = false
where state = 'resolved' or (
  severity = 'high' and seen_through is not null
  and (select count(*) from alert_breaches where alert_id = alerts.id) > 1
);

alter table alert_breaches
  -- Both numbers of a blood pressure, as they were when one of them broke the rule.
  add column pressure jsonb,
  add column seen_by uuid references users on delete set null;

create index alert_breaches_seer on alert_breaches (seen_by) where seen_by is not null;

-- Only a reading that is unchanged still has the other number.
update alert_breaches breach
set pressure = jsonb_build_object('systolic', entry.value, 'diastolic', entry.value2)
from alerts alert
join measurements entry on entry.enrolment_id = alert.enrolment_id
where alert.id = breach.alert_id and entry.id = breach.entry_id and entry.type = 'blood_pressure'
  and breach.entry_change is null and breach.value in (entry.value, entry.value2);

update alert_breaches breach set seen_at = alert.handled_at, seen_by = alert.handled_by
from alerts alert
where alert.id = breach.alert_id and alert.state <> 'open'
  and breach.occurred_at <= alert.seen_through;

-- An alert that closed itself is resolved, and nobody has handled it.
alter table alerts
  drop column note,
  drop column seen_through,
  drop constraint alerts_check,
  add check (state = 'resolved' or (state = 'open') = (handled_at is null));
