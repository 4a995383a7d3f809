-- No automatic message goes to someone who has died, or to anyone about one of their episodes.
create function is_silenced(reader_id uuid, about_enrolment_id uuid) returns boolean
language sql stable parallel safe
return has_died(reader_id)
  or has_died((select patient_id from enrolments where id = about_enrolment_id));
