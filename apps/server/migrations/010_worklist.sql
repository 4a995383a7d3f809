create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Text without its case, accents or punctuation, and so without any of LIKE's special characters.
create function searchable(words text) returns text language sql immutable parallel safe
return regexp_replace(lower(unaccent('unaccent', words)), '[[:punct:]]', '', 'g');

-- Immutable, so that PostgreSQL knows the patterns, and how many patients match them, as it plans.
create function search_patterns(words text[]) returns text[] language sql immutable parallel safe
return array(select '%' || searchable(word) || '%' from unnest(words) as word);

alter table users
  -- The patient's number in the provider's own records.
  add column record_number text check (record_number <> ''),
  add column search_text text not null
    generated always as (searchable(name || ' ' || coalesce(record_number, ''))) stored;
create unique index users_record_number_key on users (provider_id, upper(record_number))
  where record_number is not null;
create index users_search on users using gin (search_text gin_trgm_ops);

-- Released for a start date that has since moved. It is hidden until its day comes again.
alter table content_releases add column is_withdrawn boolean not null default false;

-- A row for each reply, and each item with a question, that waits for staff.
create view awaited_answers as
select enrolment_id from update_replies where needs_answer
union all
select enrolment_id from content_releases where needs_answer;

create index enrolments_by_stage on enrolments (current_stage_id);

create index audit_log_listings on audit_log (actor_id, enrolment_id, occurred_at)
  where subject = 'worklist';
