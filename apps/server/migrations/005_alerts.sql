create table alerts (
  id uuid primary key default gen_random_uuid(),
  enrolment_id uuid not null references enrolments on delete cascade,
  -- The rule as it stood, with this patient's own threshold.
  rule jsonb not null,
  rule_id uuid not null generated always as ((rule ->> 'id')::uuid) stored,
  severity text not null generated always as (rule ->> 'severity') stored
    check (severity in ('low', 'medium', 'high')),
  subject text,
  state text not null default 'open' check (state in ('open', 'acknowledged', 'resolved')),
  created_at timestamptz not null,
  handled_by uuid references users on delete set null,
  handled_at timestamptz,
  -- The time of the latest breach that there was when staff handled the alert.
  seen_through timestamptz,
  note text,
  check ((state = 'open') = (handled_at is null)),
  check ((state = 'resolved') = (note is not null))
);
create unique index alerts_one_unresolved on alerts (enrolment_id, rule_id) where state <> 'resolved';
create index alerts_enrolment on alerts (enrolment_id, created_at);
create index alerts_handler on alerts (handled_by) where handled_by is not null;

create table alert_breaches (
  id uuid primary key default gen_random_uuid(),
  alert_id uuid not null references alerts on delete cascade,
  -- The response or measurement that breached the rule, if one did.
  entry_id uuid,
  value double precision not null,
  value_label text,
  occurred_at timestamptz not null
);
create index alert_breaches_alert on alert_breaches (alert_id);
