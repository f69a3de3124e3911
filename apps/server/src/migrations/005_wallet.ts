export default /* sql */ `
-- Turns a day into a range of ids, which is how an account's entries are ordered.
create index transactions_by_time on transactions (created_at, id);
-- For the history's filter by kind. Transfers are most of a history, so they are spared the upkeep.
create index on transactions (from_id, type, id) where type <> 'transfer' and from_id is not null;
create index on transactions (to_id, type, id) where type <> 'transfer' and to_id is not null;

create table payment_requests (
  id uuid primary key,
  asker_id uuid not null references users,
  payer_id uuid not null references users,
  amount bigint not null check (amount > 0),
  note text,
  status text not null,
  transaction_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on payment_requests (asker_id, id);
create index on payment_requests (payer_id, id);
create unique index on payment_requests (payer_id, asker_id) where status = 'pending';
create index on payment_requests (expires_at) where status = 'pending';

create table mistakes (
  id uuid primary key,
  transaction_id uuid not null unique,
  sender_id uuid not null references users,
  recipient_id uuid not null references users,
  amount bigint not null,
  kind text not null,
  status text not null,
  explanation text,
  objection text,
  dismissal_reason text,
  first_operator_id uuid references users,
  reversal_id uuid,
  object_until timestamptz not null,
  created_at timestamptz not null
);
create index on mistakes (sender_id);
create index on mistakes (recipient_id);
create index on mistakes (id) where status in ('open', 'contested', 'awaiting_approval');
`;
