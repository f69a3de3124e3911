import { sql } from 'kysely';
import { textKeyOf } from '../core/moderation/floods/textKey';
import { unnest } from '../platform/database/queries';
import type { Db } from '../platform/database/tables';

const STATEMENTS = /* sql */ `
alter table moderation_cases
  add text_key text,
  add suspended_until timestamptz,
  add deciding_until timestamptz,
  add passed_by_id uuid references users,
  add passed_to_id uuid references users;
create index on moderation_cases (text_key, queue_key) where opened_at is not null;
create index on moderation_cases (author_id, queue_key) where opened_at is not null;
create index on moderation_cases (author_id, suspended_until) where suspended_until is not null;

create table moderation_batches (
  id uuid primary key,
  kind text not null,
  case_id uuid not null references moderation_cases,
  operator_id uuid not null,
  decision text not null,
  reason text not null,
  text_key text,
  size integer not null,
  undone_at timestamptz,
  undo_reason text,
  created_at timestamptz not null
);
create index on moderation_batches (text_key, id) where text_key is not null;

alter table moderation_decisions
  add batch_id uuid references moderation_batches,
  add opened_at timestamptz,
  add case_before jsonb;
create index on moderation_decisions (batch_id, author_id) where batch_id is not null;
create index on moderation_decisions (created_at) where opened_at is not null;

create table recent_texts (
  target_type text not null,
  target_id uuid not null,
  author_id uuid not null references users,
  text_key text not null,
  is_new_account boolean not null,
  created_at timestamptz not null,
  primary key (target_id, target_type)
);
create index on recent_texts (author_id, text_key, created_at);
create index on recent_texts (text_key, is_new_account, author_id);
create index on recent_texts (created_at);

alter table reports drop constraint reports_case_id_reporter_id_key, add content_key text;
create index on reports (case_id, reporter_id);
update reports set content_key = encode(sha256(convert_to(c.text || array_to_string(
  array(select one from unnest(c.checksums) one order by one collate "C"), ''), 'UTF8')), 'hex')
from moderation_cases c where c.id = case_id;

alter table staff_notes add case_id uuid references moderation_cases;
create index on staff_notes (user_id, id) where case_id is not null`;

/** Cases that already wait get the key of their words, so that a stored flood is one group. */
export default async function floods(trx: Db): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(trx);
  const { rows } = await sql<{ id: string; text: string }>`
    select id, text from moderation_cases where opened_at is not null and checksums = '{}'
      and target_type not in ('profile', 'driver')`.execute(trx);
  const keys = rows.map(({ id, text }) => ({ id, key: textKeyOf(text) }));
  await sql`update moderation_cases c set text_key = keys.key
    from ${unnest(keys, { id: 'uuid', key: 'text' })} keys (id, key) where c.id = keys.id`.execute(
    trx,
  );
}
