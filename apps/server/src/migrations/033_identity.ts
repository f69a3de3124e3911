import { sql } from 'kysely';
import type { Config } from '../platform/config';
import { claimDatabase } from '../platform/database/installation';
import type { Db } from '../platform/database/tables';
import { randomKey, wrapKeys } from '../platform/secrets';

const NOTICES = /* sql */ `
create table inboxes (
  user_id uuid primary key references users,
  read_up_to uuid,
  language text not null default 'ar',
  wants_money_alerts boolean not null default true,
  money_alerts_day date,
  money_alerts_sent int not null default 0
);
insert into inboxes (user_id, read_up_to)
  select distinct on (user_id) user_id, id from notices where is_read order by user_id, id desc;

alter table notices drop is_read, add merging jsonb;
create index on notices (created_at);
create index on notices (user_id, (merging ->> 'key'), id) where merging is not null;

-- A trigger, so that a merged notice is a plain insert among a ledger batch's rows. It never waits.
create function merge_notice() returns trigger language plpgsql as $$
declare
  earlier jsonb;
begin
  delete from notices where user_id = new.user_id and id = (
    select id from notices
    where user_id = new.user_id and merging is not null
      and merging ->> 'key' = new.merging ->> 'key'
      and id > coalesce((select read_up_to from inboxes where user_id = new.user_id),
        '00000000-0000-0000-0000-000000000000')
    order by id desc limit 1 for update skip locked)
  returning params into earlier;
  if found then
    new.kind := new.merging ->> 'kind';
    new.link := coalesce(new.merging ->> 'link', new.link);
    new.params := new.params || jsonb_strip_nulls(jsonb_build_object(
      'count', coalesce((earlier ->> 'count')::bigint, 1) + 1,
      'amount', (earlier ->> 'amount')::bigint + (new.params ->> 'amount')::bigint));
  end if;
  return new;
end $$;
create trigger merge_notice before insert on notices
  for each row when (new.merging is not null) execute function merge_notice();
`;

/** Stored PINs were hashed with the secret itself, so a database that has users keeps it as that key. */
async function makeKeys(trx: Db, config: Config): Promise<void> {
  const { rows: users } = await sql`select from users limit 1`.execute(trx);
  config.keys = { hashing: users.length > 0 ? config.secret : randomKey(), data: randomKey() };
  await sql`create table keyring (
    only_row boolean primary key default true check (only_row),
    wrapped text not null
  )`.execute(trx);
  await sql`insert into keyring (wrapped) values (${wrapKeys(config)})`.execute(trx);
  await claimDatabase(trx, config);
}

export default async function identity(trx: Db, config: Config): Promise<void> {
  await makeKeys(trx, config);
  await sql.raw(NOTICES).execute(trx);
}
