export default /* sql */ `
create table drivers (
  user_id uuid primary key references users,
  plate text not null,
  seats int not null,
  vehicle_type text not null,
  licence_id uuid not null,
  licence_name text not null,
  active boolean not null default true,
  online_until timestamptz,
  lat float8,
  lng float8,
  is_located boolean not null default false
);
create index on drivers (online_until);
create index on drivers (lat, online_until);

create table seat_offers (
  id uuid primary key,
  driver_id uuid not null references users,
  from_city text not null,
  to_city text not null check (from_city collate "C" < to_city),
  price bigint not null,
  unique (driver_id, from_city, to_city)
);
create index on seat_offers (from_city, to_city, id);

create table trips (
  id uuid primary key,
  rider_id uuid not null references users,
  driver_id uuid references users,
  asked_driver_id uuid references users,
  kind text not null,
  mode text not null,
  pickup jsonb not null,
  dropoff jsonb not null,
  fare_estimate bigint not null,
  status text not null,
  cancelled_by text,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index on trips (rider_id, id);
create index on trips (driver_id, id);
create index on trips (id) where status = 'requested';
create index on trips (driver_id) where status in ('accepted', 'started');
create unique index on trips (rider_id) where status in ('requested', 'accepted', 'started');

create table public_lines (
  id uuid primary key,
  name text not null,
  city text not null,
  stops jsonb not null,
  departures text[] not null
);
create index on public_lines (city, id);
`;
