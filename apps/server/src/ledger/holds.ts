import { sql } from 'kysely';
import type { Db } from '../platform/database/tables';
import { findReturnables } from './returns';

/** Frees a transaction's hold, or `upTo` of it. The caller has locked its account. */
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
}

/** Holds what is left of a transaction in the account that it reached, and returns how much that is. */
export async function placeHold(
  trx: Db,
  transactionId: string,
  accountId: string,
): Promise<number> {
  const row = trx.selectFrom('accounts').select(['balance', 'held']).where('id', '=', accountId);
  const { balance, held } = await row.forNoKeyUpdate().executeTakeFirstOrThrow();
  const original = (await findReturnables(trx, [transactionId])).get(transactionId);
  if (!original) throw new Error(`The ledger has no transaction ${transactionId}`);
  const heldForOthers = held - original.held;
  const amount = Math.min(original.remaining, balance - heldForOthers);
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
