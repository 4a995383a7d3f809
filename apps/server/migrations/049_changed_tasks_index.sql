-- The publish review finds the patients who have a change of their own on a task that a draft edits.
create index own_changes_task on own_changes ((decision ->> 'templateId'))
  where decision ->> 'templateId' is not null;
