-- When an alert last began to wait afresh: it was reopened, or its rule became high.
alter table alerts add column reopened_at timestamptz;

update alerts set reopened_at = reopening.latest
from (
  select alert_id, max(occurred_at) as latest from alert_events where kind = 'reopened' group by alert_id
) reopening
where alerts.id = reopening.alert_id and state <> 'resolved';

-- When the longest wait began among the patient's unacknowledged high alerts. Null if there are none.
alter table enrolments add column high_waiting_since timestamptz;

update enrolments set high_waiting_since = waiting.since
from (
  select enrolment_id, min(coalesce(reopened_at, created_at)) as since
  from alerts where state = 'open' and severity = 'high' group by enrolment_id
) waiting
where enrolments.id = waiting.enrolment_id;

drop index enrolments_by_urgency, enrolments_discharged;
alter table enrolments drop column has_unacknowledged_high;

-- The dashboard's order. The columns after the id let its filters pass over rows inside the index.
create index enrolments_by_urgency on enrolments (
  provider_id, high_waiting_since, high_alerts desc, medium_alerts desc, low_alerts desc,
  discharged_at desc, adherence_pct, id, pathway_id, current_stage_id, quiet_since
) where status <> 'discharged' or has_alerts;
create index enrolments_discharged on enrolments (
  provider_id, high_waiting_since, high_alerts desc, medium_alerts desc, low_alerts desc,
  discharged_at desc, adherence_pct, id
) where status = 'discharged';
