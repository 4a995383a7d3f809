-- One row for each process that runs jobs. The times are PostgreSQL's own, as the queue's are.
create table job_runners (
  pool_id text primary key,
  seen_at timestamptz not null
);

-- The date on which the time zone was last changed, which lasts until midnight has passed in both
-- zones. So the date never goes backwards, and no day ends sooner than patients were told.
alter table providers add held_date date, add held_until timestamptz;

create function today_at(provider providers, instant timestamptz) returns date language sql stable
return case
  when instant < (provider).held_until then (provider).held_date
  else (instant at time zone (provider).time_zone)::date
end;

-- Where the clocks go back to midnight, as in Havana, PostgreSQL means the second one. The day has
-- ended at the first, a second after 23:59:59.
create function day_end(provider providers, day date) returns timestamptz language sql stable
return greatest(
  least(
    (day + 1)::timestamp at time zone (provider).time_zone,
    (day + time '23:59:59') at time zone (provider).time_zone + interval '1 second'
  ),
  case when day >= (provider).held_date then (provider).held_until end
);

drop function day_span;

-- The instants at which one of the provider's dates starts and ends.
create function day_span(provider providers, day date) returns json language sql stable
return json_build_object(
  'date', day,
  'startsAt', day_end(provider, day - 1),
  'endsAt', day_end(provider, day)
);
