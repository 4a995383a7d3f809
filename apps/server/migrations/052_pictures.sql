alter table media
  add column kind text not null default 'video' check (kind in ('video', 'picture')),
  add column width integer,
  add column height integer,
  add check ((kind = 'picture') = (width is not null and height is not null));

-- The ids of the video and the pictures that an item, or a list of items, uses.
create function media_ids_in(content jsonb) returns jsonb
language sql immutable as $$
  select jsonb_path_query_array(content, 'strict $.**.mediaId')
$$;

create index content_items_media_ids on content_items using gin (media_ids_in(document));
