-- Each step in an alert's history. `called` is a patient's or a carer's "I have called", which has no id.
create view alert_steps as
select enrolment_id, alert_id, id, kind, user_id, occurred_at, note from alert_events
union all
select dismissal.enrolment_id, alert.id, null, 'called', user_id, dismissed_at, null
from advice_dismissals dismissal
join alerts alert using (enrolment_id, rule_id)
where has_called and exists (
  select from alert_breaches breach
  where breach.alert_id = alert.id
    and coalesce(breach.entry_id, breach.id) = dismissal.entry_id
    and breach.value is not distinct from dismissal.value
);

-- The timeline reads only the newest rows of each of these tables.
create index episode_events_by_date on episode_events (enrolment_id, date);
create index contact_notes_by_time on contact_notes (enrolment_id, written_at);
create index task_notes_by_time on task_notes (enrolment_id, written_at);
create index update_replies_by_time on update_replies (enrolment_id, written_at);
create index task_uses_too_soon on task_uses (enrolment_id, used_at) where is_too_soon;

drop index updates_enrolment, alert_events_enrolment, alert_breaches_alert;
create index updates_enrolment on updates (enrolment_id, created_at);
create index alert_events_enrolment on alert_events (enrolment_id, occurred_at);
create index alert_breaches_alert on alert_breaches (alert_id, occurred_at);
