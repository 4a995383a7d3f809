-- This job has a new name, under which it also runs every minute.
select graphile_worker.complete_jobs(array(
  select id from graphile_worker.jobs where task_identifier = 'spread_version'
));
