export default /* sql */ `
create table ambulance_requests (
  id uuid primary key,
  user_id uuid not null references users,
  lat float8,
  lng float8,
  address text,
  note text not null default '',
  status text not null,
  created_at timestamptz not null
);
create index on ambulance_requests (user_id, id);
create index on ambulance_requests (id) where status in ('sent', 'dispatched', 'arrived');
create unique index on ambulance_requests (user_id) where status in ('sent', 'dispatched', 'arrived');
`;
