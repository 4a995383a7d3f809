-- A message's SMS and its e-mail are sent by separate jobs.

-- Staff are asked to call only when the other channel fails too.
alter table owed_plan_notices add column failed_channel text check (failed_channel in ('email', 'sms'));

-- Each job makes the link that it sends, and must not void the other's.
alter table deletion_requests add column sms_token_hash bytea unique;
