-- Every refresh of the dashboard counts the silent patients, and looks for colleagues who are away.
create index enrolments_by_silence on enrolments (provider_id, quiet_since)
  where status = 'active' and not is_paused;
create index users_away on users (provider_id) where is_away;

create index sessions_expiry on sessions (expires_at);
create index sign_in_attempts_age on sign_in_attempts (last_attempt_at);
