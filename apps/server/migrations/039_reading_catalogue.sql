-- The contracts check these against their own lists, so a new kind needs no migration.
alter table measurements drop constraint measurements_type_check;
alter table devices drop constraint devices_kind_check;

-- As in the API: {"weightUnit": "lb"}. A reading with no entry is shown in its stored unit.
alter table users add column units jsonb not null default '{}';
update users set units = jsonb_build_object('weightUnit', weight_unit, 'glucoseUnit', glucose_unit);
alter table users drop column weight_unit, drop column glucose_unit;
