-- Logos were stored with their tags, which may say where a photo was taken, and anyone can fetch one.
select graphile_worker.add_job('redraw_logo', json_build_object('providerId', id))
from providers
where logo_file is not null;
