drop function responders_for;
drop view staff_on_duty;

-- Who answers for each member of staff's patients. They do, unless they are away. Then it is their
-- cover, if the cover is at work. With neither, every administrator stands in, away or not.
create view staff_on_duty as
select
  assigned.provider_id, assigned.id as assigned_staff_id, assigned.is_away as is_assigned_away,
  coalesce(at_work.id, admin.id) as user_id,
  case when at_work.id is null then 'stand_in' when assigned.is_away then 'cover' else 'assigned' end
    as reason
from users assigned
left join users at_work
  on at_work.id = case when assigned.is_away then assigned.cover_id else assigned.id end
  and at_work.status = 'active' and not at_work.is_away
left join users admin
  on at_work.id is null
  and admin.provider_id = assigned.provider_id and admin.role = 'admin' and admin.status = 'active'
where assigned.role in ('staff', 'admin') and coalesce(at_work.id, admin.id) is not null;

-- Every refresh of a dashboard looks the administrators up, once for each colleague who is away.
create index users_admins on users (provider_id) where role = 'admin' and status = 'active';
