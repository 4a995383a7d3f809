-- A patient has a row here from a change of plan until they have been told of it.
create table owed_plan_notices (
  enrolment_id uuid primary key references enrolments on delete cascade,
  has_failed boolean not null default false
);

create index invites_failed on invites (enrolment_id) where state = 'sent' and delivery = 'failed';

-- Patients whom staff need to call, because a change of plan or an invite could not be sent.
create view unreached_patients as
select unsent.enrolment_id
from (
  select enrolment_id from owed_plan_notices where has_failed
  union all
  select enrolment_id from invites where purpose = 'patient' and state = 'sent' and delivery = 'failed'
) unsent
join enrolments enrolment on enrolment.id = unsent.enrolment_id
join users patient on patient.id = enrolment.patient_id
where patient.status <> 'deleted';
