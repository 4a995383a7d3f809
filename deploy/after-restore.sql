-- Run this on a restored database, before any server starts: see docs/deployment.md.
-- The backup holds sign-ins, codes and links that may have been used or taken away since.
-- It also fits a backup of release 0.1.0, for undoing an upgrade.
begin;

delete from sessions;
delete from one_time_codes;
delete from address_changes;
update invites set state = 'revoked' where state = 'sent';

-- Someone may have cancelled their deletion since the backup, and a purge cannot be undone. So each
-- waits for at least a week, and its owner is sent a new link in place of the old ones.
update deletion_requests
set token_hash = null, purge_at = greatest(purge_at, now() + interval '7 days')
where state = 'pending';

do $$ begin
  update deletion_requests set sms_token_hash = null;
exception when undefined_column then
  -- Release 0.1.0 had one link for both channels.
end $$;

select count(graphile_worker.add_job(
  'send_cancellation_link', json_build_object('userId', user_id),
  max_attempts => 20, flags => array[user_id::text]
)) as deletions_waiting
from deletion_requests where state = 'pending';

commit;
