export default /* sql */ `
create table partners (
  id uuid primary key,
  kind text not null,
  name jsonb not null,
  directions jsonb not null,
  city text,
  iban text
);

create table topups (
  id uuid primary key,
  user_id uuid not null references users,
  ref text not null unique,
  amount bigint not null check (amount > 0),
  status text not null,
  arrived_amount bigint,
  bank_ref text unique,
  entered_by uuid references users,
  transaction_id uuid,
  credited_day date,
  created_at timestamptz not null,
  arrived_at timestamptz,
  credited_at timestamptz
);
create index on topups (user_id, id);
create index on topups (status, id);
create index on topups (user_id, credited_day) include (arrived_amount);
create index on topups (entered_by, credited_day) include (arrived_amount);

create table cashouts (
  id uuid primary key,
  user_id uuid not null references users,
  ref text not null,
  amount bigint not null check (amount > 0),
  method text not null,
  source text not null,
  iban text,
  account_name text,
  status text not null,
  reason text,
  bank_ref text unique,
  wrong_codes int not null default 0,
  created_at timestamptz not null,
  approved_at timestamptz,
  expires_at timestamptz,
  paid_at timestamptz,
  refunded_at timestamptz
);
create index on cashouts (user_id, id);
create index on cashouts (status, id);
create index on cashouts (ref);
create index on cashouts (expires_at) where status = 'approved';

create table saved_ibans (
  id uuid primary key,
  user_id uuid not null references users,
  iban text not null,
  account_name text not null,
  unique (user_id, iban)
);
`;
