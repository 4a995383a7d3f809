alter table alert_breaches
  -- The rule as it stood, with this patient's own threshold. Null where that was not recorded.
  add column rule jsonb,
  -- Who made the entry. They see its advice, as the patient does.
  add column entered_by uuid references users on delete set null;

create index alert_breaches_author on alert_breaches (entered_by) where entered_by is not null;

-- It names the advice and not the breach, because it may arrive before the entry does.
create table advice_dismissals (
  enrolment_id uuid not null references enrolments on delete cascade,
  id uuid not null,
  entry_id uuid not null,
  rule_id uuid not null,
  value double precision,
  user_id uuid references users on delete set null,
  has_called boolean not null,
  dismissed_at timestamptz not null,
  primary key (enrolment_id, id)
);

create index advice_dismissals_user on advice_dismissals (user_id);
