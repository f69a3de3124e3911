import type { Risk } from '@lcs/contracts/api/risk';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { partition } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { freezesOf } from '../../../core/identity/public';
import { risksOf } from '../../../core/oversight/public';
import { account } from '../../../ledger/accounts';
import { findShortHolds } from '../../../ledger/holds';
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

/** Those that take money from a main balance in which a reported transfer's hold is short. */
export async function disputedOnes(db: Db, rows: CashOutRow[]): Promise<Set<CashOutRow>> {
  const fromBalance = rows.filter(({ source }) => source === 'balance');
  const holds = await findShortHolds(
    db,
    fromBalance.map(({ userId }) => account.balance(userId)),
  );
  const short = new Set(holds.map(({ accountId }) => accountId));
  return new Set(fromBalance.filter(({ userId }) => short.has(account.balance(userId))));
}

/** Splits cash-outs by whether a freeze or a reported transfer stops them. */
export async function splitStopped(
  context: Context,
  db: Db,
  rows: CashOutRow[],
): Promise<[free: CashOutRow[], stopped: CashOutRow[]]> {
  const frozen = await frozenOwners(context, db, rows);
  const disputed = await disputedOnes(db, rows);
  return partition(rows, (row) => !frozen.has(row.userId) && !disputed.has(row));
}

export async function assertNotStopped(context: Context, db: Db, row: CashOutRow): Promise<void> {
  await assertNotFrozen(context, db, row);
  if ((await disputedOnes(db, [row])).size > 0) throw new Refusal('cashout_disputed');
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
