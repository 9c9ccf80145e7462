-- Up Migration

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique
);

create table sessions (
  token_hash text primary key,
  account_id uuid not null references accounts on delete cascade,
  used_at timestamptz not null
);

create index on sessions (account_id);

-- Until its code is used, an address is held only as a hash.
create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table sign_in_limits (
  key_hash text primary key,
  used integer not null,
  expires_at timestamptz not null
);
