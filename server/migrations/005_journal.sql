-- Up Migration

-- An entry's id means something only inside its account.
create table entries (
  account_id uuid not null references accounts on delete cascade,
  id uuid not null,
  -- null in a tombstone; not jsonb, which refuses some characters that a note can hold
  fields json,
  -- this and photo_updated_at are a phone's stamps, in epoch milliseconds
  updated_at bigint,
  photo_id uuid,
  photo_updated_at bigint,
  photo_file text,
  last_change bigint,
  primary key (account_id, id)
);

create index on entries (account_id, last_change);

-- Numbers come round again after a restore from backup. Cursors do not, so a phone that saw a
-- change which has since been lost is found out.
create table entry_changes (
  number bigint generated always as identity primary key,
  cursor uuid not null unique default gen_random_uuid(),
  account_id uuid not null,
  entry_id uuid not null,
  foreign key (account_id, entry_id) references entries on delete cascade
);

create index on entry_changes (account_id, entry_id);
