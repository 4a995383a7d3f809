-- The name that a user had before they first changed it themselves. The purge looks for it in notes.
alter table users add column original_name text;
