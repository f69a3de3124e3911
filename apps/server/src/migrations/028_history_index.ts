export default /* sql */ `
-- What a search reads of a long history. The ledger never writes here: a job copies the older
-- transactions of a user who searches, oldest first and with no gaps.
create table history_index (
  user_id uuid not null,
  transaction_id uuid not null,
  amount bigint not null,
  counterparty_id uuid,
  name text not null,
  words text not null,
  search_text text generated always as (name || ' ' || words) stored,
  primary key (user_id, transaction_id)
);
create index on history_index (user_id, amount);
create index on history_index (counterparty_id);
-- Every search reads the whole pending list, so it is kept short.
create index on history_index using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);

-- A new name is found at once, and a deleted account's leaves no copy behind.
create function rename_in_history() returns trigger language plpgsql as $$
begin
  update history_index set name = new.search_name where counterparty_id = new.id;
  return null;
end $$;
create trigger rename_in_history after update of search_name on users
  for each row when (old.search_name <> new.search_name) execute function rename_in_history();
`;
