-- The latest change that the session's phone has sent: by its own clock, and as corrected.
alter table sessions
  add column latest_phone_time timestamptz,
  add column latest_corrected_time timestamptz;
