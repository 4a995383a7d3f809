drop index pushes_to_forget;
create index pushes_to_forget on pushes (sent_at)
  where target ->> 'screen' in ('update', 'today', 'libraryItem');
