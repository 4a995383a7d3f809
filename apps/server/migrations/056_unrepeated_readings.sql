-- The latest reading of its kind, where it broke a rule that needs more in a row. It opens no alert, so
-- staff are shown it until the patient measures again, or until `shown_through`.
create table unrepeated_readings (
  enrolment_id uuid not null,
  entry_id uuid not null,
  type text not null,
  shown_through date not null,
  primary key (enrolment_id, type),
  foreign key (enrolment_id, entry_id) references measurements on delete cascade
);
