export default /* sql */ `
alter table accounts drop constraint never_negative,
  add constraint never_negative check (balance >= 0 or id like 'bank%');
insert into accounts (id) values ('suspense'), ('bank:unexplained'), ('bank:own');
insert into accounts (id) select 'bank:' || id from partners;

alter table partners add account_name text, add hours jsonb, add phone text,
  add statement_format jsonb not null default '{}', add removed_at timestamptz,
  add is_approved boolean not null default true;

create table bank_statements (
  id uuid primary key,
  partner_id uuid not null references partners,
  file_name text not null,
  sha256 text not null,
  status text not null,
  matched int not null,
  unmatched int not null,
  repeated int not null,
  credits bigint not null,
  debits bigint not null,
  first_day date not null,
  last_day date not null,
  imported_by uuid not null references users,
  approval_id uuid not null references approvals,
  created_at timestamptz not null
);
create index on bank_statements (sha256);
create index on bank_statements (id) where status = 'posting';

create table bank_lines (
  id uuid primary key,
  statement_id uuid not null references bank_statements,
  partner_id uuid not null,
  line int not null,
  day date not null,
  bank_ref text not null,
  ref_key text not null,
  description text not null,
  amount bigint not null check (amount <> 0),
  balance bigint,
  stage text not null,
  outcome text not null,
  hint text,
  match jsonb,
  quoted text not null,
  payee_id uuid,
  unassigned bigint not null default 0,
  excess bigint not null default 0
);
create index on bank_lines (statement_id, id);
create index on bank_lines (statement_id, id) where stage = 'planned';
create index on bank_lines (partner_id, day, id) where stage <> 'read';
create index on bank_lines (ref_key);
create index on bank_lines (id) where unassigned <> 0;
create index on bank_lines (partner_id) where excess <> 0;

create table bank_entries (
  id uuid primary key,
  kind text not null,
  partner_id uuid references partners,
  day date not null,
  amount bigint not null,
  is_credit boolean not null,
  bank_ref text,
  ref_key text,
  record_id uuid,
  user_id uuid references users,
  line_id uuid references bank_lines,
  is_carried boolean not null default false,
  entered_by uuid references users,
  entered_day date not null
);
create index on bank_entries (partner_id, day) include (amount);
create index on bank_entries (day, id);
create index on bank_entries (ref_key);
create index on bank_entries (record_id);
create index on bank_entries (line_id);
create index on bank_entries (partner_id, id) where line_id is null and not is_carried;
create index on bank_entries (partner_id) where kind = 'opening';
create index on bank_entries (user_id, entered_day);
create index on bank_entries (entered_by, entered_day) where entered_by is not null;

create table payouts (
  id uuid primary key,
  ref text not null unique,
  partner_id uuid not null references partners,
  status text not null,
  count int not null,
  amount bigint not null,
  bank_ref text,
  made_by uuid not null references users,
  approval_id uuid not null references approvals,
  created_at timestamptz not null,
  sent_at timestamptz
);
create index on payouts (partner_id) where status = 'out';

-- A second deposit under one slip is a row of its own, with the same reference.
alter table topups drop constraint topups_ref_key, drop constraint topups_bank_ref_key,
  drop credited_day, add is_repeat boolean not null default false, add reason text;
create unique index on topups (ref) where not is_repeat;
create index on topups (ref);
create index on topups (created_at, id);
create index on topups ((coalesce(arrived_at, created_at))) where status in ('pending', 'sent_back');

alter table cashouts drop constraint cashouts_bank_ref_key,
  add approved_by uuid references users, add paid_by uuid references users,
  add payout_id uuid references payouts, add sent_at timestamptz,
  add constraint two_people check (paid_by <> approved_by or sent_at is not null);
create index on cashouts (iban, user_id) where iban is not null;
create index on cashouts (payout_id) where payout_id is not null;
create index on cashouts (created_at, id);
create index on cashouts (id) where status = 'approved' and method = 'bank' and payout_id is null;
update cashouts c set approved_by = a.operator_id from audit_log a
where a.action = 'cashout.approve' and a.target_id = c.id::text;

-- The expression is bankRefKey(). References that differ only in punctuation now share a key.
create function pg_temp.ref_key(text) returns text language sql as $$
  select regexp_replace(regexp_replace(upper($1), '[^A-Z0-9\\u0621-\\u064A]', '', 'g'), '^0+(?=[0-9]*$)', '')
$$;
insert into bank_entries (id, kind, amount, is_credit, bank_ref, ref_key, record_id, user_id, entered_by, day, entered_day, is_carried)
select id, kind, amount, amount > 0, bank_ref, pg_temp.ref_key(bank_ref), record_id, user_id, entered_by,
  (at at time zone 'Africa/Tripoli')::date, (at at time zone 'Africa/Tripoli')::date, true
from (
  select id, 'topup', arrived_amount, bank_ref, id, user_id, entered_by, credited_at
  from topups where status = 'credited'
  union all
  select id, 'cashout', -amount, bank_ref, id, user_id, null, paid_at from cashouts where paid_at is not null
  union all
  select t.id, 'bounce', c.amount, null, c.id, c.user_id, null, t.created_at
  from cashouts c join transactions t on t.reverses_id = c.id where c.paid_at is not null
) moved (id, kind, amount, bank_ref, record_id, user_id, entered_by, at);

-- A credit that had one operator's word waits for its second in the common queue.
insert into approvals (id, kind, target_id, subject_ids, details, facts, proposer_id, created_at)
select t.id, 'topup', t.id::text, array[user_id],
  jsonb_build_object('amount', arrived_amount, 'bankRef', bank_ref, 'refKey', pg_temp.ref_key(bank_ref)),
  jsonb_build_array(
    jsonb_build_object('label', '{"ar": "صاحب الحساب", "en": "Customer"}'::jsonb,
      'person', jsonb_build_object('id', u.id, 'name', u.name)),
    jsonb_build_object('label', '{"ar": "المبلغ", "en": "Amount"}'::jsonb, 'amount', arrived_amount),
    jsonb_build_object('label', '{"ar": "مرجع المصرف", "en": "Bank reference"}'::jsonb, 'text', bank_ref)),
  entered_by, arrived_at
from topups t join users u on u.id = t.user_id where t.status = 'awaiting_approval';
drop function pg_temp.ref_key;
`;
