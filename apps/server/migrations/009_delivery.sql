create table pushes (
  id uuid primary key default gen_random_uuid(),
  -- An alert's history outlives the member of staff whose phone showed it.
  user_id uuid references users on delete set null,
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
create index pushes_to_forget on pushes (sent_at) where target ->> 'screen' in ('update', 'today');
create unique index pushes_unsent_once on pushes (user_id, title, body, target)
  where sent_at is null;

-- Who answers for each member of staff's patients: they do or, while away, a cover who is not.
create view staff_on_duty as
select
  assigned.id as assigned_staff_id, responder.id as user_id,
  case when assigned.is_away then 'cover' else 'assigned' end as reason
from users assigned
join users responder
  on responder.id = case when assigned.is_away then assigned.cover_id else assigned.id end
where responder.status = 'active' and not responder.is_away;

-- The telling of one person about a high alert: a push, and then an SMS or e-mail as the fallback.
create table alert_calls (
  id uuid primary key default gen_random_uuid(),
  alert_id uuid references alerts on delete cascade,
  user_id uuid references users on delete set null,
  reason text not null check (reason in ('assigned', 'cover', 'stand_in', 'escalation', 'test')),
  began_at timestamptz not null,
  -- Each due time is that of the next try, and null once there will be no more.
  push_due_at timestamptz,
  push_outcome text check (push_outcome in ('push_sent', 'push_failed')),
  push_at timestamptz,
  push_id uuid references pushes on delete set null,
  fallback_due_at timestamptz,
  fallback_outcome text check (fallback_outcome in ('sms', 'email', 'fallback_failed')),
  fallback_at timestamptz,
  check ((reason = 'test') = (alert_id is null)),
  check ((push_outcome is null) = (push_at is null)),
  check ((fallback_outcome is null) = (fallback_at is null))
);
create index alert_calls_alert on alert_calls (alert_id);
create index alert_calls_user on alert_calls (user_id);
create index alert_calls_push on alert_calls (push_id);
create index alert_calls_to_push on alert_calls (push_due_at) where push_due_at is not null;
create index alert_calls_to_fall_back on alert_calls (fallback_due_at)
  where fallback_due_at is not null;
create unique index alert_calls_one_test on alert_calls (user_id) where reason = 'test';

-- A phone that shows the push calls off the SMS, except in an escalation: that did not work before.
create view alert_call_needs as
select
  call.id, call.reason, call.user_id as "userId", users.provider_id as "providerId",
  alert.enrolment_id as "enrolmentId",
  (users.status = 'active' and (push.shown_at is null or call.reason = 'escalation')
    and (call.reason = 'test' or alert.state = 'open')) is true as "isNeeded"
from alert_calls call
left join users on users.id = call.user_id
left join alerts alert on alert.id = call.alert_id
left join pushes push on push.id = call.push_id;

-- Each call as staff see it.
create view alert_call_reports as
select
  call.alert_id, call.user_id, call.reason, call.began_at,
  json_build_object(
    'id', call.id, 'name', users.name, 'reason', call.reason,
    'steps', (
      select coalesce(json_agg(step order by step.at), '[]')
      from (values
        (case when push.shown_at is null then call.push_outcome else 'push_shown' end,
         coalesce(push.shown_at, call.push_at)),
        (call.fallback_outcome, call.fallback_at)
      ) as step (outcome, at)
      where step.outcome is not null
    )
  ) as report
from alert_calls call
left join users on users.id = call.user_id
left join pushes push on push.id = call.push_id;

create table alert_escalations (
  alert_id uuid primary key references alerts on delete cascade,
  due_at timestamptz not null
);
create index alert_escalations_due on alert_escalations (due_at);
