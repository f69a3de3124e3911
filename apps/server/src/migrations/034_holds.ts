export default /* sql */ `
-- An account's row counts its latest day. The first movement of a later day files that one away.
alter table accounts rename spent_day to day;
alter table accounts
  add held bigint not null default 0,
  add money_in bigint not null default 0,
  add money_out bigint not null default 0,
  add takings bigint not null default 0,
  add takings_count int not null default 0,
  add counted_payments int not null default 0,
  add constraint covers_holds check (held = 0 or held between 0 and balance);

create table account_days (
  account_id text collate "C" not null,
  day date not null,
  money_in bigint not null,
  money_out bigint not null,
  closing bigint not null,
  primary key (account_id, day)
);

with days as (
  select account_id, (created_at at time zone 'Africa/Tripoli')::date as day,
    sum(greatest(e.amount, 0)) as money_in, sum(greatest(-e.amount, 0)) as money_out,
    coalesce(sum(e.amount) filter (where type = 'transfer' and e.amount > 0), 0) as takings,
    count(*) filter (where type = 'transfer' and e.amount > 0) as takings_count
  from entries e join transactions t on t.id = e.transaction_id group by 1, 2
), running as (
  select *, sum(money_in - money_out) over by_day as closing, lead(day) over by_day is null as is_latest
  from days window by_day as (partition by account_id order by day)
), filed as (
  insert into account_days select account_id, day, money_in, money_out, closing from running where not is_latest
)
update accounts a set day = r.day, spent = case when a.day >= r.day then a.spent else 0 end,
  money_in = r.money_in, money_out = r.money_out, takings = r.takings, takings_count = r.takings_count
from running r where r.account_id = a.id and r.is_latest;

create table holds (
  transaction_id uuid primary key,
  account_id text collate "C" not null,
  amount bigint not null check (amount >= 0)
);

drop index transactions_reverses_id_idx;
create index on transactions (reverses_id) where reverses_id is not null;
create function refuse_excess_return() returns trigger language plpgsql as $$
begin
  if (select sum(amount) from transactions where reverses_id = new.reverses_id)
    > coalesce((select amount from transactions where id = new.reverses_id), 0) then
    raise check_violation using message = format('more was returned than %s moved', new.reverses_id);
  end if;
  return null;
end $$;
create trigger within_original after insert on transactions
  for each row when (new.reverses_id is not null) execute function refuse_excess_return();

-- What the ledger does not keep of a transfer. Unlike the ledger, it can forget a phone number.
create table transfers (
  id uuid primary key,
  from_id uuid not null,
  to_id uuid not null,
  typed_phone text,
  is_asked_for boolean not null
);
insert into transfers
select t.id, from_id, to_id, null, r.id is not null
from transactions t left join payment_requests r on r.transaction_id = t.id
where type = 'transfer';
create index on transfers (from_id, id);
create index on transfers (to_id, id);
create index on transfers (from_id, to_id, id);
create index on transfers (from_id, typed_phone, id) where typed_phone is not null;

alter table mistakes
  add returned bigint not null default 0,
  add held_until timestamptz,
  add was_held_by_sender boolean not null default false;
update mistakes set returned = amount where reversal_id is not null;
drop index mistakes_sender_id_idx, mistakes_recipient_id_idx;
create index on mistakes (sender_id, id);
create index on mistakes (recipient_id, id);
create index on mistakes (held_until) where held_until is not null;
create index on mistakes (created_at, id);

-- Trigrams leave out symbols and emoji, so a search for those reads only the rows that hold one.
create index on history_index (user_id, transaction_id) where search_text ~ '[^ 0-9a-zء-ي]';

-- A reversal that had one operator's approval waits for its second in the common queue.
insert into approvals (id, kind, target_id, subject_ids, details, facts, proposer_id, created_at)
select m.id, 'mistake.reverse', m.id::text, array[sender_id, recipient_id],
  jsonb_build_object('amount', m.amount),
  jsonb_build_array(
    jsonb_build_object('label', '{"ar": "المبلغ الذي يُعاد", "en": "Amount to return"}'::jsonb, 'amount', m.amount),
    jsonb_build_object('label', '{"ar": "الرقم المرجعي", "en": "Reference"}'::jsonb, 'text', t.ref)),
  first_operator_id, m.created_at
from mistakes m join transactions t on t.id = m.transaction_id where m.status = 'awaiting_approval';
update mistakes set status = 'contested' where status = 'awaiting_approval';
alter table mistakes drop first_operator_id;

-- The next search fills it again, with the words that rows now print.
truncate history_index;

alter table gift_sends add name jsonb, add quantity int not null default 1 check (quantity > 0);
update gift_sends set name = gifts.name from gifts where gifts.id = gift_id;
alter table gift_sends alter name set not null;
`;
