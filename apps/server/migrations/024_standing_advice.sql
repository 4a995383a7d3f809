alter table alert_breaches
  -- The rule as it stood, with this patient's own threshold. Null where that was not recorded.
  add column rule jsonb,
  -- Who made the entry. They see its advice, as the patient does.
  add column entered_by uuid references users on delete set null,
  add column entered_at timestamptz,
  -- When staff first acknowledged or resolved the alert with this breach in it.
  add column seen_at timestamptz;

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

-- Each author's latest breach in each unresolved alert. Its dismissals include those of the alert's
-- later breaches, whose advice took its place on Today.
create function advised_breaches(enrolment uuid) returns table (breaches json)
language sql stable as $$
  select coalesce(json_agg(json_build_object(
    'rule', rule, 'entryId', coalesce(entry_id, id), 'value', value, 'occurredAt', occurred_at,
    'enteredAt', entered_at, 'enteredBy', entered_by, 'isCorrected', entry_change is not null,
    'isSeen', seen_at is not null,
    'dismissals', (
      select coalesce(json_agg(json_build_object(
        'userId', dismissal.user_id, 'hasCalled', dismissal.has_called, 'rule', dismissed.rule,
        'isSeen', (dismissed.seen_at <= dismissal.dismissed_at) is true
      )), '[]')
      from advice_dismissals dismissal
      join alert_breaches dismissed
        on coalesce(dismissed.entry_id, dismissed.id) = dismissal.entry_id
        and dismissed.value is not distinct from dismissal.value
      where dismissal.enrolment_id = enrolment and dismissal.rule_id = latest.rule_id
        and dismissed.alert_id = latest.alert_id
        and (dismissed.entered_at, dismissed.occurred_at) >= (latest.entered_at, latest.occurred_at)
    )
  ) order by entry_change is null), '[]')
  from (
    select distinct on (alert.id, breach.entered_by) breach.*, alert.rule_id
    from alerts alert
    join alert_breaches breach on breach.alert_id = alert.id
    where alert.enrolment_id = enrolment and alert.state <> 'resolved' and breach.rule is not null
    order by alert.id, breach.entered_by, breach.entered_at desc, breach.occurred_at desc,
             breach.entry_change is not null
  ) latest
$$;
