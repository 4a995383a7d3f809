-- A thread that the patient or a carer begins has no body. Their message is its first reply.
alter table updates
  add column is_from_member boolean not null default false,
  drop constraint updates_body_check,
  add constraint updates_body_check check ((body = '') = is_from_member);

-- A reply may be photos alone.
alter table update_replies
  drop constraint update_replies_body_check,
  add constraint update_replies_body_check check (body <> '' or answers_id is null);

-- A row is added with its reply. The file's columns are filled when the photo arrives.
create table photos (
  enrolment_id uuid not null,
  id uuid not null,
  reply_id uuid not null,
  position integer not null,
  file_name text unique,
  width integer,
  height integer,
  arrived_at timestamptz,
  primary key (enrolment_id, id),
  foreign key (enrolment_id, reply_id) references update_replies on delete cascade,
  check (num_nulls(file_name, width, height, arrived_at) in (0, 4))
);
create index photos_of_reply on photos (enrolment_id, reply_id);
