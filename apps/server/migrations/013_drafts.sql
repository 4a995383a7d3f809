-- A pathway has a row here for as long as it has changes that are not published.
create table pathway_drafts (
  pathway_id uuid primary key references pathways on delete cascade,
  -- The name, the treatment and the definition, in the shape of the shared contract.
  document jsonb not null,
  -- Begun from a starter, and so in need of the provider's clinical review.
  is_sample boolean not null default false
);

create index enrolments_held on enrolments (pathway_id, held_stage_id)
  where held_stage_id is not null and status <> 'discharged';
create index enrolments_with_thresholds on enrolments (pathway_id)
  where thresholds <> '{}' and status <> 'discharged';
create index media_provider on media (provider_id);
