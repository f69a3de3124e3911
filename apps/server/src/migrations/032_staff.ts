export default /* sql */ `
alter table users add desks text[] not null default '{}';
update users set desks = '{finance,support,moderation,dispatch,audit}' where role = 'operator';

create table approvals (
  id uuid primary key,
  kind text not null,
  target_id text not null,
  subject_ids uuid[] not null,
  details jsonb not null,
  facts jsonb not null,
  status text not null default 'pending',
  proposer_id uuid not null references users,
  decider_id uuid references users,
  reason text,
  created_at timestamptz not null,
  decided_at timestamptz,
  check (status <> 'approved' or decider_id <> proposer_id)
);
create unique index on approvals (kind, target_id) where status = 'pending';
create index on approvals (id) where status = 'pending';
create index on approvals (target_id, id);
create index on approvals (created_at);
create index on approvals using gin (subject_ids);
`;
