create index enrolments_by_start on enrolments (pathway_id, start_date, id);

-- Answers at time points lie scattered among daily check-ins, so results read them from here alone.
create index assessment_responses_scores on assessment_responses (assessment_id, enrolment_id)
  include (due_date, submitted_at, version_id, score, scale_scores) where not is_unfinished;

create index content_releases_standing on content_releases (enrolment_id, content_item_id)
  where not is_withdrawn;
create index content_standings_understood on content_standings (enrolment_id, content_item_id, edition)
  where status = 'understood';

create index episode_events_pauses on episode_events (enrolment_id)
  where event ->> 'kind' in ('paused', 'resumed');
