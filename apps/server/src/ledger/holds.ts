import { sql } from 'kysely';
import type { Db, Tables } from '../platform/database/tables';
import { findReturnables, returnedOf } from './returns';

/** Ends a transaction's hold, or frees `upTo` of it. The caller has locked its account. */
export async function releaseHold(trx: Db, transactionId: string, upTo?: number): Promise<void> {
  await sql`
    with freed as (
      select account_id, least(amount, ${upTo ?? null}::bigint) as amount
      from holds where transaction_id = ${transactionId}
    ), smaller as (
      update holds set amount = holds.amount - freed.amount from freed where transaction_id = ${transactionId}
    )
    update accounts set held = held - freed.amount from freed where id = freed.account_id`.execute(
    trx,
  );
  if (upTo === undefined)
    await trx.deleteFrom('holds').where('transactionId', '=', transactionId).execute();
}

/**
 * Holds what is left of a transaction in the account that it reached, and returns how much that is.
 * The hold stands even when it finds less, or nothing.
 */
export async function placeHold(
  trx: Db,
  transactionId: string,
  accountId: string,
  atMost = Infinity,
): Promise<number> {
  const row = trx.selectFrom('accounts').select(['balance', 'held']).where('id', '=', accountId);
  const { balance, held } = await row.forNoKeyUpdate().executeTakeFirstOrThrow();
  const original = (await findReturnables(trx, [transactionId])).get(transactionId);
  if (!original) throw new Error(`The ledger has no transaction ${transactionId}`);
  const heldForOthers = held - original.held;
  const amount = Math.min(original.remaining, balance - heldForOthers, atMost);
  await trx
    .insertInto('holds')
    .values({ transactionId, accountId, amount })
    .onConflict((conflict) => conflict.column('transactionId').doUpdateSet({ amount }))
    .execute();
  await trx
    .updateTable('accounts')
    .set({ held: heldForOthers + amount })
    .where('id', '=', accountId)
    .execute();
  return amount;
}

/** The holds on these accounts that have less than is left of their transactions, oldest first. */
export async function findShortHolds(db: Db, accountIds: string[]): Promise<Tables['holds'][]> {
  const { rows } = await sql<Tables['holds']>`
    select h.* from holds h where account_id = any(${accountIds}::text[])
      and h.amount + ${returnedOf('h.transaction_id')}
        < (select amount from transactions where id = h.transaction_id)
    order by transaction_id`.execute(db);
  return rows;
}

/** Shares money that has just reached an account among its short holds. */
export async function fillHolds(trx: Db, holds: Tables['holds'][], arrived: number): Promise<void> {
  let left = arrived;
  for (const { transactionId, accountId, amount } of holds)
    left -= (await placeHold(trx, transactionId, accountId, amount + left)) - amount;
}
