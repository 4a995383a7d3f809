-- A read that a phone made by itself, to keep its copy fresh. Nobody need have looked at it.
-- Null in entries from before the two were told apart.
alter table audit_log add column is_automatic boolean;
alter table audit_log alter column is_automatic set default false;

-- What a change was, where its subject does not say.
alter table audit_log add column deed text;

-- A log is read a day at a time.
drop index audit_log_actor, audit_log_enrolment, audit_log_listings;
create index audit_log_actor on audit_log (actor_id, occurred_at);
create index audit_log_enrolment on audit_log (enrolment_id, occurred_at);

-- These two keep a read that recurs to one entry a shift. The second is for requests that come at once.
create index audit_log_reads on audit_log (actor_id, enrolment_id, subject, occurred_at)
  include (is_automatic) where action = 'read';
create unique index audit_log_automatic_reads on audit_log
  (actor_id, enrolment_id, subject, date_bin('12 hours', occurred_at, 'epoch')) where is_automatic;

drop trigger audit_log_unchanged on audit_log;

-- The purge may take the person or the record out of an entry. Nothing else may change one.
create trigger audit_log_unchanged before update on audit_log for each row
  when (not (
    current_setting('mendalong.purging', true) is not distinct from 'on'
    and (new.actor_id is null or new.actor_id is not distinct from old.actor_id)
    and (new.enrolment_id is null or new.enrolment_id is not distinct from old.enrolment_id)
    and to_jsonb(new) - 'actor_id' - 'enrolment_id' = to_jsonb(old) - 'actor_id' - 'enrolment_id'
  ))
  execute function refuse_audit_change();

drop view audit_entries;

-- An entry with the people in it. A patient may also be their partner's carer.
create view audit_entries as
select
  entry.*, enrolment.patient_id, patient.name as patient_name, actor.name as actor_name,
  case
    when actor.role in ('staff', 'admin') then 'staff'
    when actor.id = enrolment.patient_id then 'patient'
    when actor.id is not null then 'carer'
  end as actor_role
from audit_log entry
left join users actor on actor.id = entry.actor_id
left join enrolments enrolment on enrolment.id = entry.enrolment_id
left join users patient on patient.id = enrolment.patient_id;
