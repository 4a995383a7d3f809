alter table measurements
  -- Another account of that day's steps, or of that sleep, counts instead. `replacedIds` decides.
  add column is_replaced boolean not null default false,
  -- The same measurement has also arrived under these ids.
  add column other_ids uuid[],
  -- What the device or the health store said, once a person has edited it.
  add column as_imported jsonb;

create index measurements_by_other_id on measurements using gin (other_ids) with (fastupdate = off)
  where other_ids is not null;
create index measurements_corrected on measurements (enrolment_id, changed_at)
  where is_deleted or as_imported is not null;

update measurements entry set is_replaced = true
where entry.type in ('steps', 'sleep') and not entry.is_deleted and exists (
  select from measurements rival
  where rival.enrolment_id = entry.enrolment_id and rival.type = entry.type and not rival.is_deleted
    and rival.date between entry.date - 2 and entry.date + 2
    and case entry.type
      when 'steps' then rival.date = entry.date
      else rival.started_at < entry.ended_at and entry.started_at < rival.ended_at
    end
    and (rival.source = 'manual', rival.changed_at, rival.id)
      > (entry.source = 'manual', entry.changed_at, entry.id)
  -- The offset keeps this a look-up by date.
  offset 0
);

drop view counted_measurements;
create view counted_measurements as
select * from measurements where not is_deleted and not is_replaced;

-- Every entry, deleted or not, in the shape of the shared contract.
create view measurement_entries as
select
  entry.enrolment_id, entry.id, entry.type, entry.date, entry.started_at, entry.changed_at,
  entry.is_deleted,
  json_build_object(
    'id', entry.id, 'type', entry.type, 'value', entry.value, 'value2', entry.value2,
    'start', entry.started_at, 'end', entry.ended_at, 'date', entry.date,
    'quality', entry.quality, 'source', entry.source, 'deviceId', entry.device_id,
    'deviceUser', entry.device_user,
    'deviceName',
      (select name from devices where enrolment_id = entry.enrolment_id and id = entry.device_id),
    'changedAt', entry.changed_at, 'otherIds', entry.other_ids, 'asImported', entry.as_imported,
    'carerName', case when entry.changed_by <> enrolment.patient_id then
      (select name from users where id = entry.changed_by) end
  ) as entry
from measurements entry
join enrolments enrolment on enrolment.id = entry.enrolment_id;

create or replace view measurement_history as
select enrolment_id, id, type, date, started_at, changed_at, entry
from measurement_entries where not is_deleted;
