import { Refusal } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Db } from '../platform/database/tables';
import { lockWallet } from './locks';
import type { PaymentKey } from './posting';
import type { TransactionRow } from './tables';

type KeyName = Pick<PaymentKey, 'userId' | 'key'>;

export interface UsedKey {
  fingerprint: string;
  /** Null once the key is void. */
  transaction: TransactionRow | null;
}

export function keyName({ userId, key }: KeyName): string {
  return `${userId}/${key}`;
}

export async function findUsedKeys(db: Db, keys: KeyName[]): Promise<Map<string, UsedKey>> {
  if (keys.length === 0) return new Map();
  type Row = KeyName & { fingerprint: string } & (TransactionRow | { id: null });
  // `limit 1` keeps each look-up a probe of the index, whatever the planner guesses of the sizes.
  // Planned each time: these tables can outgrow a stored plan in seconds (see docs/figures.md).
  const { rows } = await sql<Row>`
    select k.user_id, k.key, k.fingerprint, t.*
    from unnest(${keys.map((k) => k.userId)}::uuid[], ${keys.map((k) => k.key)}::uuid[]) as asked (user_id, key)
    cross join lateral (
      select * from payment_keys where user_id = asked.user_id and key = asked.key limit 1) k
    left join lateral (select * from transactions where id = k.transaction_id limit 1) t on true`.execute(
    db,
  );
  return new Map(
    rows.map(({ userId, key, fingerprint, ...found }) => [
      keyName({ userId, key }),
      { fingerprint, transaction: found.id === null ? null : found },
    ]),
  );
}

/** What a repeated request gets: the first receipt, or a refusal. */
export function replay(used: UsedKey, fingerprint: string): TransactionRow {
  if (!used.transaction) throw new Refusal('key_void');
  if (used.fingerprint !== fingerprint) throw new Refusal('key_reused');
  return used.transaction;
}

export async function findReplay(db: Db, key: PaymentKey): Promise<TransactionRow | undefined> {
  const used = (await findUsedKeys(db, [key])).get(keyName(key));
  return used && replay(used, key.fingerprint);
}

/** Returns the key's transaction, or voids the key so that a request still in flight cannot land. */
export function settleKey(db: Db, key: KeyName): Promise<TransactionRow | null> {
  return db.transaction().execute(async (trx) => {
    // Every payment holds this lock from looking its key up until it commits.
    await lockWallet(trx, key.userId);
    await trx
      .insertInto('paymentKeys')
      .values({ ...key, fingerprint: '' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return (await findUsedKeys(trx, [key])).get(keyName(key))?.transaction ?? null;
  });
}
