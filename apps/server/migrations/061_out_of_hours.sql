-- A provider with no rows here is always open.
create table opening_hours (
  provider_id uuid not null references providers on delete cascade,
  -- Monday is 1.
  weekday integer not null check (weekday between 1 and 7),
  opens_at time not null,
  -- 24:00 is the end of the day.
  closes_at time not null check (closes_at > opens_at),
  primary key (provider_id, weekday, opens_at)
);

alter table providers
  add column on_call_id uuid references users on delete set null,
  add column out_of_hours_phone text;

-- When a provider is open on one of its dates. Each span includes its start, and not its end.
create function open_spans(provider providers, day date)
returns table (opens_at timestamptz, closes_at timestamptz) language sql stable as $$
  select (day + hours.opens_at) at time zone (provider).time_zone,
         (day + hours.closes_at) at time zone (provider).time_zone
  from opening_hours hours
  where hours.provider_id = (provider).id and hours.weekday = extract(isodow from day)
$$;

create function is_out_of_hours(provider providers, instant timestamptz) returns boolean
language sql stable as $$
  select exists (select from opening_hours where provider_id = (provider).id)
    and not exists (
      select from open_spans(provider, (instant at time zone (provider).time_zone)::date)
      where opens_at <= instant and instant < closes_at
    )
$$;

drop view staff_on_duty;

-- Who answers for each member of staff's patients. The first choice is that member of staff or, out of
-- hours, the colleague on call. If the first choice is away, it is their cover, if the cover is at work.
-- With neither, every administrator stands in, away or not.
create function staff_on_duty(instant timestamptz)
returns table (provider_id uuid, assigned_staff_id uuid, user_id uuid, reason text)
language sql stable as $$
  select
    assigned.provider_id, assigned.id, coalesce(at_work.id, admin.id),
    case
      when at_work.id is null then 'stand_in'
      when at_work.id = assigned.id then 'assigned'
      when first_choice.id = assigned.id then 'cover'
      else 'on_call'
    end
  from users assigned
  left join providers closed
    on closed.id = assigned.provider_id and closed.on_call_id is not null
    and is_out_of_hours(closed, instant)
  join users first_choice on first_choice.id = coalesce(closed.on_call_id, assigned.id)
  left join users at_work
    on at_work.id = case when first_choice.is_away then first_choice.cover_id else first_choice.id end
    and at_work.status = 'active' and not at_work.is_away
  left join users admin
    on at_work.id is null
    and admin.provider_id = assigned.provider_id and admin.role = 'admin' and admin.status = 'active'
  where assigned.role in ('staff', 'admin') and coalesce(at_work.id, admin.id) is not null
$$;

alter table dispatches
  drop constraint dispatches_reason_check,
  add constraint dispatches_reason_check
    check (reason in ('assigned', 'cover', 'on_call', 'stand_in', 'escalation', 'test'));
