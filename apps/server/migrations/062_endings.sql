alter table enrolments
  add column discharge_reason text
    check (discharge_reason in ('completed', 'readmitted', 'transferred', 'withdrew', 'died')),
  add constraint enrolments_reason_needs_discharge
    check (discharge_reason is null or status = 'discharged');

-- A death belongs to the person, and so covers each of their episodes.
create index enrolments_ended_by_death on enrolments (patient_id) where discharge_reason = 'died';

-- The days on which a patient went back into hospital. The episode's history says who recorded each.
create table readmissions (
  enrolment_id uuid not null references enrolments on delete cascade,
  admitted_on date not null,
  primary key (enrolment_id, admitted_on)
);
