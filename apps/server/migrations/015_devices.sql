create table devices (
  enrolment_id uuid not null references enrolments on delete cascade,
  id uuid not null,
  name text not null,
  kind text not null check (kind in ('heart_rate', 'blood_pressure', 'weight', 'glucose')),
  ble_id text not null,
  -- Each iPhone has an id of its own for the same device.
  other_ble_ids text[] not null,
  paired_at timestamptz not null,
  -- The patient's number, on a device that tells the members of a household apart.
  user_number integer,
  -- What it sent last time, so that every phone of the family knows what is new.
  last_record_ids uuid[] not null,
  last_sequence integer,
  -- A removed device keeps its row, so that its readings keep its name.
  is_removed boolean not null,
  changed_at timestamptz not null,
  primary key (enrolment_id, id)
);

-- The entries that people see, each in the shape of the shared contract.
create view measurement_history as
select
  entry.enrolment_id, entry.id, entry.type, entry.date, entry.started_at, entry.changed_at,
  json_build_object(
    'id', entry.id, 'type', entry.type, 'value', entry.value, 'value2', entry.value2,
    'start', entry.started_at, 'end', entry.ended_at, 'date', entry.date,
    'quality', entry.quality, 'source', entry.source, 'deviceId', entry.device_id,
    'deviceName',
      (select name from devices where enrolment_id = entry.enrolment_id and id = entry.device_id),
    'changedAt', entry.changed_at,
    'carerName', case when entry.changed_by <> enrolment.patient_id then
      (select name from users where id = entry.changed_by) end
  ) as entry
from measurements entry
join enrolments enrolment on enrolment.id = entry.enrolment_id
where not entry.is_deleted;
