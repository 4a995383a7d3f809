-- Finds who may be on record already, before a patient is enrolled.
create index users_patients_by_birth on users (provider_id, date_of_birth) where role = 'patient';
