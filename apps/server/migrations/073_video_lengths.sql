-- Null for a picture, and for a video whose length cannot be read.
alter table media add column seconds integer check (seconds > 0);

select graphile_worker.add_job('measure_video', json_build_object('mediaId', id), priority => 1)
from media
where kind = 'video';
