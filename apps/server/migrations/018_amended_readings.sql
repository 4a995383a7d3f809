-- Its value or time has changed since it was first stored, so an earlier export may hold another.
alter table measurements add column is_amended boolean not null default false;
