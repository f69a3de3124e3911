/** The notices that are also kept, past the inbox's life, for a user's file. */
const KEPT_NOTICES = `('pin_changed', 'first_pin_waiting', 'pin_reset_started', 'pin_reset_cancelled',
  'pin_reset_finished', 'pin_needs_reset', 'unlock_blocked', 'wallet_frozen', 'wallet_frozen_by_owner',
  'wallet_unfrozen', 'wallet_disputed', 'phone_changed', 'email_linked', 'email_removed')`;

export default /* sql */ `
alter table audit_log add is_read boolean not null default false;
create index on audit_log (created_at, id);

create table audit_subjects (
  user_id uuid not null,
  entry_id uuid not null,
  primary key (user_id, entry_id)
);
create index on audit_subjects (entry_id);
insert into audit_subjects
select users.id, entry_id from users join (
  select id as entry_id, target_id as subject from audit_log
  union select id, details ->> 'userId' from audit_log
  union select a.id, party::text from audit_log a join mistakes m on m.id::text = a.target_id,
    unnest(array[m.sender_id, m.recipient_id]) party
  union select a.id, owner_id::text from audit_log a join projects p on p.id::text = a.target_id
  union select a.id, user_id::text from audit_log a join ambulance_requests r on r.id::text = a.target_id
  union select a.id, author_id::text from audit_log a join moderation_cases c on c.target_id::text = a.target_id
    where a.action like 'moderation.%'
) named on subject = users.id::text;
create trigger append_only before update or delete or truncate on audit_subjects
  for each statement execute function refuse_change();

-- A customer quotes a receipt by its reference.
create index on transactions using hash (ref);

-- The staff search lists people with the same names in another order before those only similar.
create function sorted_words(text) returns text language sql immutable strict parallel safe as $$
  select string_agg(word, ' ' order by word collate "C") from unnest(string_to_array($1, ' ')) word
$$;
create index on users (sorted_words(search_name), id);

-- Sessions are deleted when they end, and notices when they are old.
create table account_events (
  user_id uuid not null references users,
  id uuid not null,
  kind text not null,
  device_name text,
  created_at timestamptz not null,
  primary key (user_id, id)
);
insert into account_events
select user_id, id, 'signed_in', device_name, created_at from sessions
union all select user_id, id, kind, null, created_at from notices where kind in ${KEPT_NOTICES};
create function keep_account_event() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'sessions' then
    insert into account_events values (new.user_id, new.id, 'signed_in', new.device_name, new.created_at);
  else
    insert into account_events values (new.user_id, new.id, new.kind, null, new.created_at);
  end if;
  return null;
end $$;
create trigger keep_event after insert on sessions
  for each row execute function keep_account_event();
create trigger keep_event after insert on notices
  for each row when (new.kind in ${KEPT_NOTICES}) execute function keep_account_event();

create table staff_notes (
  id uuid primary key,
  user_id uuid not null references users,
  author_id uuid not null references users,
  text text not null,
  created_at timestamptz not null
);
create index on staff_notes (user_id, id);
create index on staff_notes (user_id, author_id, id);
create index on users (name) where role = 'operator';

create table fraud_alerts (
  id uuid primary key,
  user_id uuid not null references users,
  rule text not null,
  count int not null,
  amount bigint not null,
  status text not null default 'open',
  decider_id uuid references users,
  reason text,
  created_at timestamptz not null,
  decided_at timestamptz
);
create unique index on fraud_alerts (user_id, rule) where status = 'open';
create index on fraud_alerts (user_id, id);
create index on fraud_alerts (status, id);
create index on fraud_alerts (created_at, id);

create table fraud_scans (
  is_only boolean primary key default true check (is_only),
  scanned_until timestamptz not null
);
`;
