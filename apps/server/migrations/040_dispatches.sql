-- A dispatch tells one person of one high alert. Its old name, "call", read as a phone call.
alter table alert_calls rename to dispatches;
alter table alert_messages rename column call_id to dispatch_id;
alter view alert_call_needs rename to dispatch_needs;
alter view alert_call_reports rename to dispatch_reports;

alter index alert_calls_pkey rename to dispatches_pkey;
alter index alert_calls_alert rename to dispatches_alert;
alter index alert_calls_user rename to dispatches_user;
alter index alert_calls_push rename to dispatches_push;
alter index alert_calls_to_push rename to dispatches_to_push;
alter index alert_calls_one_test rename to dispatches_one_test;

alter table dispatches rename constraint alert_calls_alert_id_fkey to dispatches_alert_id_fkey;
alter table dispatches rename constraint alert_calls_user_id_fkey to dispatches_user_id_fkey;
alter table dispatches rename constraint alert_calls_push_id_fkey to dispatches_push_id_fkey;
alter table dispatches rename constraint alert_calls_reason_check to dispatches_reason_check;
alter table dispatches
  rename constraint alert_calls_push_outcome_check to dispatches_push_outcome_check;
alter table dispatches rename constraint alert_calls_check to dispatches_test_has_no_alert;
alter table dispatches rename constraint alert_calls_check1 to dispatches_outcome_has_time;
alter table alert_messages
  rename constraint alert_messages_call_id_fkey to alert_messages_dispatch_id_fkey;
