alter table devices
  -- Whether other people use it too. Null until somebody's answer has shown it.
  add column is_shared boolean,
  add column declined_record_ids uuid[],
  -- The user who was last found not to be the patient, and when.
  add column withdrawn_user integer,
  add column withdrawn_at timestamptz;

-- The device's number for whoever it measured.
alter table measurements add column device_user integer;

create or replace view measurement_history as
select
  entry.enrolment_id, entry.id, entry.type, entry.date, entry.started_at, entry.changed_at,
  json_build_object(
    'id', entry.id, 'type', entry.type, 'value', entry.value, 'value2', entry.value2,
    'start', entry.started_at, 'end', entry.ended_at, 'date', entry.date,
    'quality', entry.quality, 'source', entry.source, 'deviceId', entry.device_id,
    'deviceUser', entry.device_user,
    'deviceName',
      (select name from devices where enrolment_id = entry.enrolment_id and id = entry.device_id),
    'changedAt', entry.changed_at,
    'carerName', case when entry.changed_by <> enrolment.patient_id then
      (select name from users where id = entry.changed_by) end
  ) as entry
from measurements entry
join enrolments enrolment on enrolment.id = entry.enrolment_id
where not entry.is_deleted;
