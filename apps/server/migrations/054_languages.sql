-- The language that the patient read an item in. Null is the one that the pathway was written in.
alter table content_standings add column language text check (language in ('en', 'es'));

-- While it is null or empty, everyone reads monitoring_hours.
alter table providers add column spanish_hours text;
