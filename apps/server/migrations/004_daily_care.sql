create table task_instances (
  enrolment_id uuid not null references enrolments on delete cascade,
  due_date date not null,
  template_id uuid not null,
  version_id uuid not null,
  state text not null default 'due' check (state in ('due', 'done', 'skipped', 'missed')),
  -- No longer in the plan: hidden and never missed, though an offline phone may still settle it.
  is_withdrawn boolean not null default false,
  -- Stops a one-off template from being issued again.
  is_only_turn boolean not null,
  note text not null default '',
  completed_by uuid references users on delete set null,
  -- When a person last settled or undid the task. The latest change wins.
  changed_at timestamptz,
  primary key (enrolment_id, due_date, template_id),
  foreign key (version_id, template_id) references task_templates,
  check (state <> 'skipped' or note <> ''),
  check (state <> 'missed' or not is_withdrawn)
);
create index task_instances_only_turns on task_instances (enrolment_id) where is_only_turn;
create index task_instances_completer on task_instances (completed_by) where completed_by is not null;

-- The tasks that people see, each in the shape of the shared contract.
create view visible_tasks as
select
  task.enrolment_id, task.due_date, template.position,
  json_build_object(
    'templateId', task.template_id,
    'versionId', task.version_id,
    'dueDate', task.due_date,
    'title', template.title,
    'instructions', template.instructions,
    'content', (
      select json_build_object(
        'id', id, 'kind', kind, 'title', title, 'steps', steps, 'repetitions', repetitions
      )
      from content_items where version_id = template.version_id and id = template.content_item_id
    ),
    'state', task.state,
    'note', task.note,
    'completedBy', (select json_build_object('id', id, 'name', name) from users where id = task.completed_by),
    'completedAt', case when task.state in ('done', 'skipped') then task.changed_at end
  ) as task
from task_instances task
join task_templates template on template.version_id = task.version_id and template.id = task.template_id
where not (task.is_withdrawn and task.state = 'due');

create table content_releases (
  enrolment_id uuid not null references enrolments on delete cascade,
  content_item_id uuid not null,
  released_on date not null,
  primary key (enrolment_id, content_item_id)
);

create table assessment_responses (
  enrolment_id uuid not null references enrolments on delete cascade,
  id uuid not null,
  version_id uuid not null,
  assessment_id uuid not null,
  due_date date not null,
  -- False once the assessment is to be asked for again, as before a new start date.
  closes_turn boolean not null default true,
  answers jsonb not null,
  score double precision,
  submitted_at timestamptz not null,
  submitted_by uuid references users on delete set null,
  primary key (enrolment_id, id),
  foreign key (version_id, assessment_id) references assessments
);
create index assessment_responses_turns on assessment_responses (enrolment_id, assessment_id, due_date);
create index assessment_responses_by_time on assessment_responses (enrolment_id, submitted_at);
create index assessment_responses_submitter on assessment_responses (submitted_by);

-- Every change that has been saved, so that its replay changes nothing.
create table sync_receipts (
  enrolment_id uuid not null references enrolments on delete cascade,
  client_id uuid not null,
  primary key (enrolment_id, client_id)
);

-- The instants at which a date starts and ends in a time zone.
create function day_span(day date, time_zone text) returns json language sql stable
return json_build_object(
  'date', day,
  'startsAt', day::timestamp at time zone time_zone,
  'endsAt', (day + 1)::timestamp at time zone time_zone
);

-- The due date of the latest answered turn, by assessment id.
create function answered_turns(enrolment uuid, version uuid) returns table (answered json)
language sql stable as $$
  select coalesce(json_object_agg(assessment.id, latest.due_date), '{}')
  from assessments assessment
  cross join lateral (
    select due_date from assessment_responses
    where enrolment_id = enrolment and assessment_id = assessment.id and closes_turn
    order by due_date desc limit 1
  ) latest
  where assessment.version_id = version
$$;
