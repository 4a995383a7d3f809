-- The SMS and the e-mail that follow a call's push. Each is sent, and tried again, by itself.
create table alert_messages (
  call_id uuid not null references alert_calls on delete cascade,
  channel text not null check (channel in ('sms', 'email')),
  -- From this time it waits for the person's next turn. Null once it is sent or given up.
  due_at timestamptz,
  sent_at timestamptz,
  failed_at timestamptz,
  primary key (call_id, channel)
);

create index alert_messages_due on alert_messages (due_at) where due_at is not null;

-- All the alerts that wait for one person share a message. This is when the next one may go.
create table alert_message_turns (
  user_id uuid not null references users on delete cascade,
  channel text not null check (channel in ('sms', 'email')),
  next_at timestamptz not null,
  primary key (user_id, channel)
);

insert into alert_messages (call_id, channel, sent_at)
select id, fallback_outcome, fallback_at from alert_calls where fallback_outcome in ('sms', 'email');

insert into alert_messages (call_id, channel, due_at, failed_at)
select id, channel, fallback_due_at, fallback_at
from alert_calls, unnest(array['sms', 'email']) as channel
where fallback_due_at is not null or fallback_outcome = 'fallback_failed';

-- Calls as staff see them. Escalation can go on for days, so only each person's first and latest.
create or replace view alert_call_reports as
select
  call.alert_id, call.user_id, call.reason, call.began_at,
  json_build_object(
    'id', call.id, 'name', users.name, 'reason', call.reason, 'attempt', call.attempt,
    'steps', (
      select coalesce(json_agg(step order by step.at, step.outcome desc), '[]')
      from (
        select case when push.shown_at is null then call.push_outcome else 'push_shown' end,
               coalesce(push.shown_at, call.push_at)
        union all
        select channel, sent_at from alert_messages where call_id = call.id
        union all
        select 'fallback_failed', max(failed_at) from alert_messages where call_id = call.id
        having bool_and(failed_at is not null and sent_at is null)
      ) as step (outcome, at)
      where step.at is not null
    )
  ) as report
from (
  select id, alert_id, user_id, reason, began_at, push_id, push_outcome, push_at,
         row_number() over to_one_person as attempt,
         lead(id) over to_one_person is null as is_latest
  from alert_calls
  window to_one_person as (partition by alert_id, user_id order by began_at)
) call
left join users on users.id = call.user_id
left join pushes push on push.id = call.push_id
where call.attempt = 1 or call.is_latest;

alter table alert_calls
  drop column fallback_due_at, drop column fallback_outcome, drop column fallback_at;

-- Escalation repeats until someone acknowledges, so every open high alert has its next one set.
insert into alert_escalations (alert_id, due_at)
select id, created_at + interval '15 minutes' from alerts where state = 'open' and severity = 'high'
on conflict do nothing;
