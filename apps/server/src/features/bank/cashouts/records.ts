import type { Risk } from '@lcs/contracts/api/risk';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { freezesOf } from '../../../core/identity/public';
import { risksOf } from '../../../core/oversight/public';
import type { Db } from '../../../platform/database/tables';
import type { WithDates } from '../../../platform/http/handler';
import type { CashOutRow } from './tables';

const MAX_SHARERS_COUNTED = 20;

export function isAmong(rows: { id: string }[]): RawBuilder<boolean> {
  return sql`id = any(${rows.map(({ id }) => id)}::uuid[])`;
}

export function findCashOut(db: Db, id: string): Promise<CashOutRow> {
  return db
    .selectFrom('cashouts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** Someone who freezes a wallet after a theft expects its pending cash-outs to stop too. */
export async function frozenOwners(
  { clock }: Context,
  db: Db,
  rows: Pick<CashOutRow, 'userId'>[],
): Promise<Set<string>> {
  const wallets = await db
    .selectFrom('wallets')
    .selectAll()
    .where(sql<boolean>`user_id = any(${rows.map(({ userId }) => userId)}::uuid[])`)
    .execute();
  const frozen = wallets.filter((wallet) => freezesOf(wallet, clock).length > 0);
  return new Set(frozen.map(({ userId }) => userId));
}

export async function assertNotFrozen(
  context: Context,
  db: Db,
  row: Pick<CashOutRow, 'userId'>,
): Promise<void> {
  if ((await frozenOwners(context, db, [row])).size > 0) throw new Refusal('owner_frozen');
}

/** Each cash-out's facts and flags, by its id. */
export async function risksOfCashOuts(
  context: Context,
  rows: CashOutRow[],
): Promise<Map<string, WithDates<Risk> | undefined>> {
  const ibans = [...new Set(rows.flatMap(({ iban }) => iban ?? []))];
  // Each step finds the next user in the index, however many cash-outs one has made.
  const { rows: counts } = await sql<{ iban: string; users: number }>`
    with recursive used (iban, user_id, users) as (
      select iban, uuid(repeat('0', 32)), 0 from unnest(${ibans}::text[]) asked (iban)
      union all
      select used.iban, next.user_id, users + 1 from used cross join lateral (
        select user_id from cashouts where iban = used.iban and user_id > used.user_id
        order by user_id limit 1) next
      where users <= ${MAX_SHARERS_COUNTED})
    select iban, max(users) as users from used group by iban`.execute(context.db);
  const usersOf = new Map(counts.map(({ iban, users }) => [iban, users]));
  const withdrawals = rows.map((row) => ({
    ...row,
    sharedIbanUsers: (usersOf.get(row.iban ?? '') ?? 1) - 1,
  }));
  const risks = await risksOf(context, context.db, withdrawals);
  return new Map(rows.map(({ id }, index) => [id, risks[index]]));
}
