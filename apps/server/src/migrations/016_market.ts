export default /* sql */ `
create table listings (
  id uuid primary key,
  seller_id uuid not null references users,
  title text not null,
  description text not null,
  search text not null,
  city text not null,
  category text not null,
  condition text not null,
  price bigint not null check (price > 0),
  original_price bigint check (original_price > price),
  photos text[] not null,
  status text not null default 'active',
  visibility text not null default 'live',
  created_at timestamptz not null
);
create index on listings (seller_id, id);
create index on listings (city, id) where status = 'active';
create index on listings (city, condition, id) where status = 'active';
create index on listings (city, id) where status = 'active' and original_price is not null;
create index on listings using gin (search gin_trgm_ops) where status = 'active';
alter table listings alter search set statistics 500;
`;
