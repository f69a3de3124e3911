export default /* sql */ `
create table agents (
  id uuid primary key,
  user_id uuid not null unique references users,
  partner_id uuid not null references partners,
  ref text not null unique,
  status text not null,
  reason text,
  daily_limit bigint not null check (daily_limit > 0),
  created_at timestamptz not null
);
create index on agents (partner_id) where status <> 'ended';
create index on agents (status, id);

create table agent_movements (
  id uuid primary key,
  agent_user_id uuid not null references users,
  kind text not null,
  change bigint not null,
  ref text not null,
  customer_id uuid references users,
  record_id uuid,
  day date not null,
  handed_over_at timestamptz,
  created_at timestamptz not null
);
create index on agent_movements (agent_user_id, day, id);
create index on agent_movements (agent_user_id) where kind = 'pickup' and handed_over_at is null;
create index on agent_movements (record_id);
create index on agent_movements (customer_id);
create index on agent_movements (ref);
`;
