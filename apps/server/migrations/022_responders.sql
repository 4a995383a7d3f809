-- Who is told about a member of staff's patients: whoever is on duty or, with nobody, every
-- administrator, away or not.
create function responders_for(staff uuid) returns table (user_id uuid, reason text)
language sql stable as $$
  select user_id, reason from staff_on_duty where assigned_staff_id = staff
  union all
  select admin.id, 'stand_in' from users admin
  where admin.provider_id = (select provider_id from users where id = staff)
    and admin.role = 'admin' and admin.status = 'active'
    and not exists (select from staff_on_duty where assigned_staff_id = staff)
$$;
