export default /* sql */ `
create extension if not exists pg_trgm;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create table users (
  id uuid primary key,
  phone text unique,
  email text unique,
  name text not null default '',
  search_name text not null default '',
  city text,
  birth_date date,
  interests text[] not null default '{}',
  role text not null default 'citizen',
  kyc_status text not null default 'none',
  status text not null default 'active',
  wallet_number text not null unique,
  suspended_until timestamptz,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index on users using gin (search_name gin_trgm_ops);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  token_hash text not null unique,
  device_name text not null,
  created_at timestamptz not null,
  last_seen_at timestamptz not null
);
create index on sessions (user_id, id);

create table known_devices (
  user_id uuid not null references users,
  device_hash text not null,
  primary key (user_id, device_hash)
);

create table codes (
  id uuid primary key,
  purpose text not null,
  destination text not null,
  budget text not null,
  device_hash text,
  code_hash text not null,
  link_id uuid unique,
  used_at timestamptz,
  created_at timestamptz not null
);
create index on codes (budget, created_at);

create table wrong_codes (
  budget text not null,
  created_at timestamptz not null
);
create index on wrong_codes (budget, created_at);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table notices (
  id uuid not null,
  user_id uuid not null references users,
  kind text not null,
  params jsonb not null,
  link text,
  is_read boolean not null default false,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create index on notices (user_id, id) where not is_read;
create index on notices ((params ->> 'personId') collate "C") where params ->> 'personId' is not null;

create table audit_log (
  id uuid primary key,
  operator_id uuid not null references users,
  action text not null,
  target_id text not null,
  details jsonb not null default '{}',
  created_at timestamptz not null
);
create index on audit_log (target_id, id);
create index on audit_log (operator_id, id);
create index on audit_log (action, id);
create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_change();
`;
