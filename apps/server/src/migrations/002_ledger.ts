export default /* sql */ `
-- Spare room on each page lets a balance change without touching the index.
create table accounts (
  id text collate "C" primary key,
  balance bigint not null default 0,
  spent_day date,
  spent bigint not null default 0,
  constraint never_negative check (balance >= 0 or id = 'bank')
) with (fillfactor = 70);
insert into accounts (id) values ('bank'), ('held'), ('revenue');

-- No foreign keys here: the ledger writes these rows together under its locks, nothing is ever
-- deleted, and the ledger check proves that they agree.
create table transactions (
  id uuid primary key,
  type text not null,
  from_id uuid,
  to_id uuid,
  amount bigint not null check (amount > 0),
  ref text not null,
  note text,
  link text,
  reverses_id uuid,
  created_at timestamptz not null
);
create unique index on transactions (reverses_id) where reverses_id is not null;

create table entries (
  account_id text collate "C" not null,
  transaction_id uuid not null,
  amount bigint not null check (amount <> 0),
  balance_after bigint not null,
  primary key (account_id, transaction_id)
);

create table payment_keys (
  user_id uuid not null,
  key uuid not null,
  fingerprint text not null,
  transaction_id uuid,
  primary key (user_id, key)
);

create trigger append_only before update or delete or truncate on transactions
  for each statement execute function refuse_change();
create trigger append_only before update or delete or truncate on entries
  for each statement execute function refuse_change();
create trigger append_only before update or delete or truncate on payment_keys
  for each statement execute function refuse_change();
`;
