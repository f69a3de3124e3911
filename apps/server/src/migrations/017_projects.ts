export default /* sql */ `
create table projects (
  id uuid primary key,
  owner_id uuid not null references users,
  title text not null,
  description text not null,
  search text not null,
  share_price bigint not null check (share_price > 0),
  total_shares integer not null,
  sold_shares integer not null default 0,
  closes_at timestamptz not null,
  status text not null default 'draft',
  outcome text,
  reason text,
  visibility text not null default 'live',
  created_at timestamptz not null,
  constraint never_oversold check (sold_shares between 0 and total_shares)
);
create index on projects (owner_id, id);
create index on projects (status, id);
create index on projects (status, id) where outcome is null;
create index on projects (closes_at) where status in ('draft', 'funding');
create index on projects (id) where outcome is null and visibility = 'removed';
create index on projects using gin (search gin_trgm_ops);
alter table projects alter search set statistics 500;

create table holdings (
  id uuid primary key,
  project_id uuid not null references projects,
  user_id uuid not null references users,
  shares integer not null check (shares > 0),
  paid bigint not null check (paid > 0),
  status text not null default 'held',
  created_at timestamptz not null
);
create index on holdings (project_id, user_id);
create index on holdings (user_id, id);
create index on holdings (id) where status = 'refunding';

-- The sum of every escrow account, which the finance page would otherwise add up.
create table escrow_total (balance bigint not null);
insert into escrow_total values (0);
create function follow_escrow() returns trigger language plpgsql as $$
begin
  update escrow_total set balance = balance + new.balance - old.balance;
  return null;
end $$;
create trigger follow_escrow after update on accounts for each row
when (new.id like 'escrow:%') execute function follow_escrow();
`;
