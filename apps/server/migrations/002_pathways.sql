create table pathways (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  name text not null check (name <> ''),
  treatment text not null,
  -- The version that patients follow. Null until the first one is published.
  version_id uuid,
  is_retired boolean not null default false,
  -- Goes up with every edit and publication. A change names the revision that it was made on.
  revision integer not null default 1,
  unique (provider_id, id)
);

-- A version and its items never change, which is how past tasks and responses keep their wording.
-- An item keeps its id from one version to the next.
create table pathway_versions (
  id uuid primary key default gen_random_uuid(),
  pathway_id uuid not null references pathways,
  published_at timestamptz not null,
  unique (pathway_id, id)
);
alter table pathways add foreign key (id, version_id) references pathway_versions (pathway_id, id);

create table media (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  file_name text not null unique,
  bytes bigint not null check (bytes > 0),
  created_at timestamptz not null
);

create table stages (
  version_id uuid not null references pathway_versions,
  id uuid not null,
  name text not null,
  start_day_offset integer not null,
  primary key (version_id, id),
  unique (version_id, start_day_offset)
);

create table content_items (
  version_id uuid not null,
  id uuid not null,
  stage_id uuid not null,
  position integer not null,
  kind text not null check (kind in ('article', 'video')),
  title text not null,
  body text not null,
  release_day_offset integer not null,
  media_id uuid references media,
  steps text[] not null,
  repetitions text not null,
  captions text not null,
  primary key (version_id, id),
  foreign key (version_id, stage_id) references stages
);

create table task_templates (
  version_id uuid not null,
  id uuid not null,
  stage_id uuid not null,
  position integer not null,
  title text not null,
  instructions text not null,
  content_item_id uuid,
  frequency text not null check (frequency in ('once', 'daily', 'weekdays')),
  day_from integer not null,
  day_to integer not null check (day_to >= day_from),
  keeps_dates boolean not null,
  primary key (version_id, id),
  foreign key (version_id, stage_id) references stages,
  foreign key (version_id, content_item_id) references content_items
);

create table assessments (
  version_id uuid not null,
  id uuid not null,
  stage_id uuid not null,
  position integer not null,
  title text not null,
  questions jsonb not null,
  conversion jsonb not null,
  due_day_offset integer not null,
  repeat jsonb check ((repeat ->> 'lastDay')::integer >= due_day_offset),
  primary key (version_id, id),
  foreign key (version_id, stage_id) references stages
);

create table alert_rules (
  version_id uuid not null references pathway_versions,
  id uuid not null,
  position integer not null,
  watch jsonb not null,
  operator text not null check (operator in ('gt', 'lt', 'eq')),
  threshold double precision not null,
  severity text not null check (severity in ('low', 'medium', 'high')),
  advice text not null,
  primary key (version_id, id)
);

-- A version in the shape of the shared contracts. PostgreSQL builds only the columns asked for.
create view pathway_definitions as
select
  version.id as "versionId",
  (select coalesce(json_agg(json_build_object(
     'id', id, 'name', name, 'startDayOffset', start_day_offset
   ) order by start_day_offset), '[]') from stages where version_id = version.id) as stages,
  (select coalesce(json_agg(json_build_object(
     'id', id, 'stageId', stage_id, 'kind', kind, 'title', title, 'body', body,
     'releaseDayOffset', release_day_offset, 'mediaId', media_id, 'steps', steps,
     'repetitions', repetitions, 'captions', captions
   ) order by position), '[]') from content_items where version_id = version.id) as "contentItems",
  (select coalesce(json_agg(json_build_object(
     'id', id, 'stageId', stage_id, 'title', title, 'instructions', instructions,
     'contentItemId', content_item_id, 'frequency', frequency, 'dayFrom', day_from,
     'dayTo', day_to, 'keepsDates', keeps_dates
   ) order by position), '[]') from task_templates where version_id = version.id) as "taskTemplates",
  (select coalesce(json_agg(json_build_object(
     'id', id, 'stageId', stage_id, 'title', title, 'questions', questions,
     'conversion', conversion, 'dueDayOffset', due_day_offset, 'repeat', repeat
   ) order by position), '[]') from assessments where version_id = version.id) as assessments,
  (select coalesce(json_agg(json_build_object(
     'id', id, 'watch', watch, 'operator', operator, 'threshold', threshold,
     'severity', severity, 'advice', advice
   ) order by position), '[]') from alert_rules where version_id = version.id) as "alertRules"
from pathway_versions version;
