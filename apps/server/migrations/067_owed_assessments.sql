-- The dates on which each assessment waits for a patient. A row changes with their plan or their
-- answers, and never because a day has passed.
create table owed_assessments (
  enrolment_id uuid not null references enrolments on delete cascade,
  assessment_id uuid not null,
  time_point_id uuid,
  opens_on date not null,
  -- Null for a one-off, which waits until it is answered.
  closes_on date,
  -- The length of each turn of an assessment that repeats.
  turn_days integer,
  -- Later than closes_on for a time point, which is overdue in between.
  listed_through date,
  primary key (enrolment_id, assessment_id, opens_on)
);

create index owed_assessments_by_time_point on owed_assessments (time_point_id, opens_on)
  where time_point_id is not null;

-- What is 'open' or 'overdue' on a day. A null assessment or time point stands for any.
create function assessments_owed(day date, state text, assessment uuid, time_point uuid)
returns table (enrolment_id uuid, assessment_id uuid, time_point_id uuid, due_on date, closes_on date,
               is_overdue boolean)
language sql stable as $$
  select enrolment_id, assessment_id, time_point_id, due_on, closes_on, is_overdue
  from owed_assessments,
       lateral (select coalesce(day - (day - opens_on) % turn_days, opens_on) as due_on) turn,
       lateral (
         select day > case when time_point_id is null then due_on else closes_on end as is_overdue
       ) lateness
  where opens_on <= day and (listed_through is null or day <= listed_through)
    and case state when 'overdue' then is_overdue else closes_on is null or day <= closes_on end
    and (assessment is null or assessment_id = assessment)
    and (time_point is null or time_point_id = time_point)
$$;

-- The rules are not written in SQL, so a job works out what the patients of an earlier release owe.
create table owed_assessments_backlog (
  enrolment_id uuid primary key references enrolments on delete cascade
);

insert into owed_assessments_backlog select id from enrolments where status = 'active';

-- True once the staff's open apps have been told that the follow-up is due.
alter table contact_notes add column is_follow_up_announced boolean not null default false;

create index contact_notes_to_announce on contact_notes (follow_up_at)
  where follow_up_at is not null and followed_up_at is null and not is_follow_up_announced;
