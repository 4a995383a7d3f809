-- When to look next at whether a provider's opening or closing has changed who is on duty.
create table duty_checks (
  provider_id uuid primary key references providers on delete cascade,
  due_at timestamptz not null
);
create index on duty_checks (due_at);

-- Every opening and closing from the day before an instant until over a week after it.
create function openings_and_closings(provider providers, instant timestamptz)
returns table (at timestamptz) language sql stable as $$
  select unnest(array[opens_at, closes_at])
  from generate_series(-1, 8) as days,
       open_spans(provider, (instant at time zone (provider).time_zone)::date + days)
$$;

-- With no opening hours there are no other times, so their number is given to nobody.
create function out_of_hours_phone_in_use(provider providers) returns text language sql stable as $$
  select (provider).out_of_hours_phone
  where exists (select from opening_hours where provider_id = (provider).id)
$$;

-- Who answers for each member of staff's patients. The first choice is that member of staff or, out of
-- hours, the colleague on call. If the first choice is away, it is their cover, if the cover is at work.
-- With neither, every administrator stands in, away or not.
create or replace function staff_on_duty(instant timestamptz)
returns table (provider_id uuid, assigned_staff_id uuid, user_id uuid, reason text)
language sql stable as $$
  select
    assigned.provider_id, assigned.id, coalesce(at_work.id, admin.id),
    case
      when at_work.id is null then 'stand_in'
      when at_work.id = assigned.id then 'assigned'
      when at_work.id = closed.on_call_id then 'on_call'
      else 'cover'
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
