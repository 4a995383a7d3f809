-- A code proves an e-mail address or a phone number, which may have an account at several providers.
create table one_time_codes (
  address_hash bytea not null,
  purpose text not null check (purpose in ('sign_in', 'password_reset')),
  code_hash bytea not null,
  expires_at timestamptz not null,
  primary key (address_hash, purpose)
);
create index one_time_codes_expiry on one_time_codes (expires_at);

-- The key is the hash of a limit's name and of whoever is being counted.
create table rate_limits (
  key_hash bytea primary key,
  uses integer not null,
  resets_at timestamptz not null
);
create index rate_limits_reset on rate_limits (resets_at);

-- Where each user has signed in lately. Other people's failures there do not keep them out.
create table familiar_networks (
  user_id uuid not null references users on delete cascade,
  network_hash bytea not null,
  signed_in_at timestamptz not null,
  primary key (user_id, network_hash)
);
create index familiar_networks_age on familiar_networks (signed_in_at);
