export default /* sql */ `
-- Entries never change, so a transaction sums to zero if each statement's part of it does.
-- One check for a whole statement costs a batch far less than one for each row would.
create function refuse_unbalanced_entries() returns trigger language plpgsql as $$
declare
  unbalanced uuid;
begin
  select transaction_id into unbalanced from added group by 1 having sum(amount) <> 0 limit 1;
  if found then
    raise check_violation using message = format('the entries of %s do not sum to zero', unbalanced);
  end if;
  return null;
end $$;

create trigger sums_to_zero after insert on entries referencing new table as added
  for each statement execute function refuse_unbalanced_entries();
`;
