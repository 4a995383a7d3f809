alter table content_releases
  -- The patient's own standing with the item. A carer's reading never changes it.
  add column status text not null default 'not_opened'
    check (status in ('not_opened', 'opened', 'understood', 'question')),
  add column status_changed_at timestamptz,
  -- Whether a question waits for staff. Kept here so that the dashboard can count and filter by it.
  add column needs_answer boolean not null default false;
create index content_releases_needing_answer on content_releases (enrolment_id) where needs_answer;

-- Each member's own read marks.
create table content_reads (
  enrolment_id uuid not null,
  content_item_id uuid not null,
  user_id uuid not null references users on delete cascade,
  primary key (enrolment_id, content_item_id, user_id),
  foreign key (enrolment_id, content_item_id) references content_releases on delete cascade
);
create index content_reads_user on content_reads (user_id);

create table content_questions (
  enrolment_id uuid not null,
  id uuid not null,
  content_item_id uuid not null,
  -- Empty when the patient would rather talk than type.
  words text not null,
  asked_at timestamptz not null,
  answer text not null default '',
  answered_by uuid references users on delete set null,
  answered_at timestamptz,
  primary key (enrolment_id, id),
  foreign key (enrolment_id, content_item_id) references content_releases on delete cascade
);
create index content_questions_answerer on content_questions (answered_by) where answered_by is not null;

create index content_items_media on content_items (media_id) where media_id is not null;

-- A patient's questions about one item, oldest first, in the shape of the shared contract.
create function questions_about(enrolment uuid, item uuid) returns table (questions json)
language sql stable as $$
  select coalesce(json_agg(json_build_object(
    'id', question.id, 'words', words, 'askedAt', asked_at,
    'answer', case when answered_at is not null then
      json_build_object('words', answer, 'staffName', staff.name, 'answeredAt', answered_at) end
  ) order by asked_at), '[]')
  from content_questions question
  left join users staff on staff.id = question.answered_by
  where enrolment_id = enrolment and content_item_id = item
$$;
