-- Who has confirmed each of the changes that staff made to one patient's plan.

-- The plan's revision when the person joined. They are not asked to confirm what came before.
alter table enrolments add column joined_revision integer not null default 0;
alter table care_circle_members add column joined_revision integer not null default 0;

create table change_confirmations (
  enrolment_id uuid not null,
  revision integer not null,
  user_id uuid references users on delete set null,
  confirmed_at timestamptz not null,
  unique (enrolment_id, revision, user_id),
  foreign key (enrolment_id, revision) references own_changes on delete cascade
);
create index change_confirmations_user on change_confirmations (user_id);

-- One row for each change and each member who has yet to confirm it.
create view unconfirmed_changes as
select change.enrolment_id, change.revision, change.version_id, change.made_at, reader.user_id
from own_changes change
join (
  select id as enrolment_id, patient_id as user_id, joined_revision from enrolments
  where joined_at is not null
  union all
  select enrolment_id, user_id, joined_revision from care_circle_members where state = 'active'
) reader on reader.enrolment_id = change.enrolment_id and reader.joined_revision < change.revision
where not exists (
  select from change_confirmations
  where (enrolment_id, revision, user_id) = (change.enrolment_id, change.revision, reader.user_id)
);
