-- Goes up when a publication changes what an item says, unless that is only a small correction.
alter table content_items add column edition integer not null default 1;

update content_items item set edition = counted.edition
from (
  select version_id, id,
    count(*) filter (where is_changed) over (partition by pathway_id, id order by published_at) as edition
  from (
    select version_id, content_items.id, pathway_id, published_at,
      (title, body, media_id, steps, repetitions, captions) is distinct from
        lag((title, body, media_id, steps, repetitions, captions))
          over (partition by pathway_id, content_items.id order by published_at) as is_changed
    from content_items join pathway_versions version on version.id = version_id
  ) compared
) counted
where (item.version_id, item.id) = (counted.version_id, counted.id);

-- The patient's standing with each edition that they have met. A carer's reading never changes it.
create table content_standings (
  enrolment_id uuid not null,
  content_item_id uuid not null,
  edition integer not null,
  -- The version whose wording they read.
  version_id uuid not null,
  status text not null check (status in ('opened', 'understood', 'question')),
  changed_at timestamptz not null,
  primary key (enrolment_id, content_item_id, edition)
);

-- The edition that the question is about.
alter table content_questions add column edition integer not null default 1;

-- The latest edition that this member has opened.
alter table content_reads add column edition integer not null default 1;

-- A stored mark belongs to the wording that was published when it was made, or at the discharge.
create function wording_at(enrolment_id uuid, item_id uuid, marked_at timestamptz)
returns table (edition integer, version_id uuid) language sql stable as $$
  select item.edition, item.version_id
  from enrolments enrolment
  join pathway_versions version on version.pathway_id = enrolment.pathway_id
  join content_items item on item.version_id = version.id and item.id = item_id
  where enrolment.id = enrolment_id
  order by case when published_at <= least(marked_at, discharged_at) then published_at end desc nulls last,
           published_at
  limit 1
$$;

insert into content_standings (enrolment_id, content_item_id, edition, version_id, status, changed_at)
select enrolment_id, content_item_id, edition, version_id, status, marked_at
from content_releases, coalesce(status_changed_at, released_on) as marked_at,
  wording_at(enrolment_id, content_item_id, marked_at)
where status <> 'not_opened';

-- A question shows that its edition was opened, though a later mark has replaced its own.
insert into content_standings (enrolment_id, content_item_id, edition, version_id, status, changed_at)
select enrolment_id, content_item_id, wording.edition, version_id, 'opened', asked_at
from content_questions, wording_at(enrolment_id, content_item_id, asked_at) wording
on conflict do nothing;

update content_questions
set edition = (select edition from wording_at(enrolment_id, content_item_id, asked_at));

-- A carer's opening had no time, so it counts for the earliest wording that it can have shown.
update content_reads reader set edition = (
  select wording.edition
  from content_releases release
  join enrolments enrolment on enrolment.id = release.enrolment_id
  join providers provider on provider.id = enrolment.provider_id
  cross join wording_at(enrolment.id, release.content_item_id, case
    when reader.user_id = enrolment.patient_id then release.status_changed_at
    else greatest(enrolment.joined_at, release.released_on::timestamp at time zone provider.time_zone)
  end) wording
  where (release.enrolment_id, release.content_item_id) = (reader.enrolment_id, reader.content_item_id)
)
where content_item_id in (select id from content_items where edition > 1);

drop function wording_at;

alter table content_releases drop column status, drop column status_changed_at;
alter table content_reads alter column edition drop default;
alter table content_standings
  add foreign key (enrolment_id, content_item_id) references content_releases on delete cascade,
  add foreign key (version_id, content_item_id) references content_items;
alter table content_questions
  alter column edition drop default,
  add foreign key (enrolment_id, content_item_id, edition) references content_standings on delete cascade;

create or replace function questions_about(enrolment uuid, item uuid) returns table (questions json)
language sql stable as $$
  select coalesce(json_agg(json_build_object(
    'id', question.id, 'edition', edition, 'words', words, 'askedAt', asked_at,
    'answer', case when answered_at is not null then
      json_build_object('words', answer, 'staffName', staff.name, 'answeredAt', answered_at) end
  ) order by asked_at), '[]')
  from content_questions question
  left join users staff on staff.id = question.answered_by
  where enrolment_id = enrolment and content_item_id = item
$$;

-- Where a patient stands with each item: with its edition in this version or, if it has left their
-- library, with the last edition that they met. One that left unopened has no row.
create function education_of(enrolment uuid, version uuid) returns table (
  content_item_id uuid, released_on date, needs_answer boolean, is_in_library boolean,
  version_id uuid, status text, changed_at timestamptz
) language sql stable as $$
  select distinct on (release.content_item_id)
    release.content_item_id, released_on, needs_answer, held.id is not null,
    coalesce(held.version_id, standing.version_id), coalesce(status, 'not_opened'), changed_at
  from content_releases release
  left join content_items held
    on held.version_id = version and held.id = release.content_item_id and not release.is_withdrawn
  left join content_standings standing
    on standing.enrolment_id = enrolment and standing.content_item_id = release.content_item_id
   and (held.id is null or held.edition = standing.edition)
  where release.enrolment_id = enrolment and (held.id is not null or status is not null)
  order by release.content_item_id, standing.edition desc
$$;

-- Names the request that began a pathway, so that sending it again makes no second one.
alter table pathways add column client_id uuid, add unique (provider_id, client_id);
