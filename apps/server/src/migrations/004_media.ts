export default /* sql */ `
create table media (
  id uuid primary key,
  owner_id uuid not null references users,
  purpose text not null,
  name text not null,
  bytes bigint not null,
  sha256 text not null,
  is_attached boolean not null default false,
  is_public boolean not null default false,
  deleted_at timestamptz,
  created_at timestamptz not null
);
create index on media (owner_id, created_at);
create index on media (created_at) where not is_attached;
create index on media (deleted_at) where deleted_at is not null;

create table uploads (
  id uuid primary key,
  owner_id uuid not null references users,
  share text not null,
  bytes bigint not null,
  day date not null,
  created_at timestamptz not null
);
create index on uploads (owner_id, day);
create index on uploads (created_at);
`;
