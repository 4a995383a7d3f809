-- The change in a score that a programme counts as worthwhile. It belongs to no version, because it
-- changes nothing for a patient.
create table meaningful_changes (
  pathway_id uuid not null references pathways on delete cascade,
  assessment_id uuid not null,
  -- Null for the total.
  scale_id uuid,
  -- Below zero where a fall is wanted.
  change numeric not null check (change <> 0),
  unique nulls not distinct (pathway_id, assessment_id, scale_id)
);
