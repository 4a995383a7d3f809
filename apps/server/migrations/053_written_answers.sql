-- Free text in a response waits for staff, as a note on a task does.
alter table assessment_responses
  add column has_text boolean not null default false,
  -- True until a member of staff has answered that text, or marked it as seen.
  add column needs_answer boolean not null default false,
  add column seen_by uuid references users on delete set null,
  add column seen_at timestamptz;
create index assessment_responses_written on assessment_responses (enrolment_id) where has_text;
create index assessment_responses_unanswered on assessment_responses (enrolment_id) where needs_answer;
create index assessment_responses_reader on assessment_responses (seen_by) where seen_by is not null;

create or replace view awaited_answers as
select enrolment_id from update_replies where needs_answer
union all
select enrolment_id from content_releases where needs_answer
union all
select enrolment_id from task_notes where needs_answer
union all
select enrolment_id from task_uses where needs_answer
union all
select enrolment_id from assessment_responses where needs_answer;

-- The date of the response before it tells whether a response is the first in a time point's window.
create view dated_responses as
select
  response.*,
  (select max(due_date) from assessment_responses earlier
   where (earlier.enrolment_id, earlier.assessment_id) = (response.enrolment_id, response.assessment_id)
     and earlier.due_date <= response.due_date
     and (earlier.submitted_at, earlier.id) < (response.submitted_at, response.id)) as previous_date
from assessment_responses response;
