-- Each episode's tasks that are done, and those that are settled: done, skipped or missed. Results read
-- this, because counting a whole cohort's tasks takes too long. With no row, nothing is settled yet.
create table task_tallies (
  enrolment_id uuid primary key references enrolments on delete cascade,
  done integer not null,
  settled integer not null
) with (fillfactor = 70);

-- Reads only the rows that the statement changed, and writes only the tallies that they move.
create function tally_changed_tasks() returns trigger language plpgsql as $$
begin
  insert into task_tallies as tally (enrolment_id, done, settled)
  select * from (
    select enrolment_id, sum(case when state = 'done' then step else 0 end) as done, sum(step) as settled
    from (
      select enrolment_id, state, 1 as step from tasks_after
      union all
      select enrolment_id, state, -1 from tasks_before
    ) tasks
    where state <> 'due' group by enrolment_id
  ) moves
  where done <> 0 or settled <> 0
  on conflict (enrolment_id) do update
    set done = tally.done + excluded.done, settled = tally.settled + excluded.settled;
  return null;
end
$$;

-- A task is inserted as due, and deleted only with its episode, so only an update moves a tally.
create trigger task_instances_tallied after update on task_instances
  referencing old table as tasks_before new table as tasks_after
  execute function tally_changed_tasks();

insert into task_tallies (enrolment_id, done, settled)
select enrolment_id, count(*) filter (where state = 'done'), count(*)
from task_instances where state <> 'due' group by enrolment_id;
