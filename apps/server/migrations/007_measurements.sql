create table measurements (
  enrolment_id uuid not null references enrolments on delete cascade,
  id uuid not null,
  type text not null
    check (type in ('steps', 'sleep', 'heart_rate', 'blood_pressure', 'weight', 'glucose')),
  -- Steps, hours asleep, bpm, systolic mmHg, kg or mg/dL.
  value double precision not null,
  -- Diastolic mmHg.
  value2 double precision,
  started_at timestamptz not null,
  ended_at timestamptz check (ended_at > started_at),
  -- The day that it counts on, by the patient's own calendar.
  date date not null,
  quality integer check (quality between 1 and 5),
  source text not null check (source in ('manual', 'device', 'health_store')),
  -- No foreign key: a reading may arrive before its device is registered, and outlives it.
  device_id uuid,
  -- A deleted entry keeps its row, so that an older edit or a resent import cannot revive it.
  is_deleted boolean not null default false,
  changed_at timestamptz not null,
  changed_by uuid references users on delete set null,
  primary key (enrolment_id, id),
  check ((type = 'blood_pressure') = (value2 is not null)),
  check ((type = 'sleep') = (ended_at is not null))
);
create index measurements_by_day on measurements (enrolment_id, type, date, started_at)
  where not is_deleted;
create index measurements_changer on measurements (changed_by);

-- Two accounts of one day's steps, or of one sleep, are never added. A person's own counts before
-- an imported one, and then the latest. A phone with no signal applies the same in `isReplaced`.
create view counted_measurements as
select entry.*
from measurements entry
where not entry.is_deleted and (entry.type not in ('steps', 'sleep') or not exists (
  select from measurements rival
  where rival.enrolment_id = entry.enrolment_id and rival.type = entry.type
    and rival.date = entry.date and not rival.is_deleted
    and (rival.type = 'steps' or (rival.started_at < entry.ended_at and entry.started_at < rival.ended_at))
    and (rival.source = 'manual', rival.changed_at, rival.id)
      > (entry.source = 'manual', entry.changed_at, entry.id)
));

alter table alert_breaches
  -- A meter may say only "high" or "low", which is then the label.
  alter column value drop not null,
  add check (value is not null or value_label is not null),
  -- The earlier measurement that a rise was counted from.
  add column baseline_entry_id uuid,
  -- What has happened since to a measurement that the breach rests on.
  add column entry_change text check (entry_change in ('edited', 'deleted'));

-- The last day that began in a pause. No reading is expected up to and including it.
alter table enrolments add column readings_excused_through date;

-- No reading is expected on the day of joining, in a pause, or before the first stage unless staff
-- have moved the patient into a stage early.
create view excused_readings as
select
  enrolment.id as enrolment_id,
  greatest(
    (enrolment.joined_at at time zone provider.time_zone)::date,
    least(
      enrolment.start_date
        + (select min(start_day_offset) - 2 from stages where version_id = pathway.version_id),
      enrolment.held_since
    ),
    enrolment.readings_excused_through
  ) as through
from enrolments enrolment
join pathways pathway on pathway.id = enrolment.pathway_id
join providers provider on provider.id = enrolment.provider_id;
