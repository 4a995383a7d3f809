create table providers (
  id uuid primary key default gen_random_uuid(),
  name text not null check (name <> ''),
  logo_file text,
  primary_color text not null default '#0F766E' check (primary_color ~ '^#[0-9A-F]{6}$'),
  time_zone text not null check (timezone(time_zone, timestamptz 'epoch') is not null),
  country text not null check (country ~ '^[A-Z]{2}$'),
  care_team_phone text not null,
  emergency_phone text not null,
  monitoring_hours text not null,
  terms_version integer not null default 1
);

create view provider_brandings as
select id, name, '/logos/' || logo_file as "logoUrl", primary_color as "primaryColor"
from providers;

create table terms (
  provider_id uuid not null references providers,
  version integer not null,
  -- The terms and the data-use notice, by language.
  wording jsonb not null,
  published_at timestamptz not null,
  primary key (provider_id, version)
);

create table users (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  role text not null check (role in ('patient', 'carer', 'staff', 'admin')),
  status text not null default 'invited' check (status in ('invited', 'active', 'deactivated', 'deleted')),
  name text not null check (name <> ''),
  email text check (email = lower(email)),
  phone text check (phone ~ '^\+[0-9]{4,17}$'),
  -- Addresses that the user has shown to be theirs. Staff may have mistyped any other.
  proven_addresses text[] not null default '{}',
  date_of_birth date,
  language text not null default 'en' check (language in ('en', 'es')),
  weight_unit text not null default 'kg' check (weight_unit in ('kg', 'lb')),
  glucose_unit text not null default 'mg/dL' check (glucose_unit in ('mg/dL', 'mmol/L')),
  password_hash text,
  is_away boolean not null default false,
  cover_id uuid references users on delete set null,
  created_at timestamptz not null,
  unique (id, provider_id),
  constraint users_email_key unique (email, provider_id),
  constraint users_phone_key unique (phone, provider_id),
  check (email is not null or phone is not null),
  check (role <> 'patient' or date_of_birth is not null),
  check (status <> 'invited' or password_hash is null),
  check (status <> 'active' or password_hash is not null),
  check (cover_id <> id)
);
create index users_staff on users (provider_id) where role in ('staff', 'admin');
create index users_cover on users (cover_id) where cover_id is not null;

create table consents (
  user_id uuid not null references users on delete cascade,
  version integer not null,
  accepted_at timestamptz not null,
  primary key (user_id, version)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null,
  -- How far the server's clock is ahead of this phone's.
  clock_skew_ms bigint not null default 0
);
create index sessions_user on sessions (user_id);

-- The key is the hash of an account's id, or of an address that has no account: both lock alike,
-- so a lock does not reveal which addresses have accounts.
create table sign_in_attempts (
  key_hash bytea primary key,
  attempts integer not null,
  last_attempt_at timestamptz not null
);
