export default /* sql */ `
create table data_exports (
  user_id uuid primary key references users,
  id uuid not null,
  session_id uuid not null,
  status text not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on data_exports (expires_at);

create table deletions (
  user_id uuid primary key references users,
  phone text,
  erase_at timestamptz not null,
  is_content_erased boolean not null default false,
  created_at timestamptz not null
);
`;
