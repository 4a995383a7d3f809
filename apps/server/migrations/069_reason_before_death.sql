-- A death that replaces a discharge reason does not make that reason untrue, so it is kept here.
alter table enrolments add column reason_before_death text;
