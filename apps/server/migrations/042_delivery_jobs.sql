-- Alerts are delivered without the job queue, so nothing would ever take these jobs. What they were
-- to send is still due in `dispatches`. A job that a stopped server held is unlocked first.
select graphile_worker.force_unlock_workers(array(
  select locked_by from graphile_worker.jobs
  where task_identifier in ('push_alert', 'deliver_due_alerts') and locked_by is not null
));

select graphile_worker.complete_jobs(array(
  select id from graphile_worker.jobs where task_identifier in ('push_alert', 'deliver_due_alerts')
));
