-- By scale id. Null for a response to an assessment that has no scales.
alter table assessment_responses add column scale_scores jsonb;
