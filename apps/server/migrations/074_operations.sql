-- A channel on which the latest send failed. The next message that goes deletes its row.
create table send_failures (
  channel text primary key check (channel in ('email', 'sms')),
  since timestamptz not null,
  -- Two bytes of a hash: enough to tell two addresses apart, and too few to name anyone.
  first_address_digest bytea not null,
  has_several_addresses boolean not null default false
);

-- For the metrics, which ask how long the oldest high alert has waited.
create index alerts_high_waiting on alerts (coalesce(reopened_at, created_at))
  where state = 'open' and severity = 'high';
