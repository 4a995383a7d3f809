-- Such a response to an assessment with time points counts for none, and never closes its turn.
alter table assessment_responses add column is_unfinished boolean not null default false;

drop view dated_responses;

-- The date of the finished response before it tells whether a response is the first in its window.
create view dated_responses as
select
  response.*,
  (select max(due_date) from assessment_responses earlier
   where (earlier.enrolment_id, earlier.assessment_id) = (response.enrolment_id, response.assessment_id)
     and earlier.due_date <= response.due_date and not earlier.is_unfinished
     and (earlier.submitted_at, earlier.id) < (response.submitted_at, response.id)) as previous_date
from assessment_responses response;
