-- Whether a patient's plan lacks something that staff must supply. It is set each time they are planned.
alter table enrolments add column has_plan_gaps boolean not null default false;
create index enrolments_with_plan_gaps on enrolments (provider_id)
  where has_plan_gaps and status <> 'discharged';
