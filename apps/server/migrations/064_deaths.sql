-- A death belongs to the person, whichever of their episodes records it.
create function has_died(user_id uuid) returns boolean
language sql stable parallel safe
return exists (select from enrolments where patient_id = user_id and discharge_reason = 'died');
