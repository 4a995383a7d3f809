-- Files under photos/ that belong to no photo: one that is being uploaded, or whose record was purged.
-- The row outlives the file, so whatever stops the server, the file is still found and removed.
create table loose_photo_files (
  file_name text primary key,
  remove_at timestamptz not null
);

-- A screen asks for many photos at once, and that is logged as one viewing.
create unique index audit_log_photo_viewings on audit_log
  (actor_id, enrolment_id, is_automatic, date_bin('10 minutes', occurred_at, 'epoch'))
  where subject = 'photos' and action = 'read';
