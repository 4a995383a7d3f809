-- The operator has no account, so such an entry has no actor. Nor has one whose actor was purged.
alter table audit_log add column is_by_operator boolean not null default false;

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

-- What a cancellation puts back. The operator can also enter a request for someone who cannot sign in.
alter table deletion_requests add column earlier_status text not null default 'active'
  check (earlier_status in ('invited', 'active', 'deactivated'));
