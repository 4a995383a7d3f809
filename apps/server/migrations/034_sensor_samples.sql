-- The count and mean of the health store's samples that an entry counts as in an average.
alter table measurements add column stands_for jsonb;

create or replace view measurement_entries as
select
  entry.enrolment_id, entry.id, entry.type, entry.date, entry.started_at, entry.changed_at,
  entry.is_deleted,
  json_build_object(
    'id', entry.id, 'type', entry.type, 'value', entry.value, 'value2', entry.value2,
    'start', entry.started_at, 'end', entry.ended_at, 'date', entry.date,
    'quality', entry.quality, 'source', entry.source, 'deviceId', entry.device_id,
    'deviceUser', entry.device_user, 'standsFor', entry.stands_for,
    'deviceName',
      (select name from devices where enrolment_id = entry.enrolment_id and id = entry.device_id),
    'changedAt', entry.changed_at, 'otherIds', entry.other_ids, 'asImported', entry.as_imported,
    'carerName', case when entry.changed_by <> enrolment.patient_id then
      (select name from users where id = entry.changed_by) end
  ) as entry
from measurements entry
join enrolments enrolment on enrolment.id = entry.enrolment_id;
