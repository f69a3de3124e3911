import { addressKind, TRANSACTION_TYPES, type HistoryQuery } from '@lcs/contracts/api/wallet';
import { sql, type RawBuilder } from 'kysely';
import { walletAccounts, type Narrowing } from './receipts';

const SIDES = { out: 'from_id', in: 'to_id' };

/** Each source selects an `id` from an index that ends in it. */
function toAnyOf(userId: string, sources: RawBuilder<unknown>[]): Narrowing {
  return (condition, firstOnes) => {
    const firstOfEach = sources.map(
      // A gift that earns nothing has no entry in its recipient's wallet.
      (source) => sql`(select transaction_id from (${source}) t (transaction_id)
        where ${condition} and (select true from entries e where e.transaction_id = t.transaction_id
          and account_id = any(${walletAccounts(userId)}::text[]) limit 1) ${firstOnes})`,
    );
    return sql`transaction_id = any(array(${sql.join(firstOfEach, sql` union all `)}))`;
  };
}

/** Keeps to one kind or direction, so that a filter which matches little reads little. */
export function ofKind(
  userId: string,
  { type, direction }: Pick<HistoryQuery, 'type' | 'direction'>,
): Narrowing | undefined {
  if (!type && !direction) return undefined;
  const sides = direction ? [SIDES[direction]] : Object.values(SIDES);
  const sources = (type ? [type] : TRANSACTION_TYPES).flatMap((each) =>
    sides.map((side) =>
      each === 'transfer'
        ? sql`select id from transfers where ${sql.raw(side)} = ${userId}`
        : sql`select id from transactions where ${sql.raw(side)} = ${userId} and type = ${each}`,
    ),
  );
  return toAnyOf(userId, sources);
}

/** Keeps to the user's transfers to a wallet number, or to a phone that they typed. */
export function paidTo(userId: string, address: string): Narrowing {
  const matches =
    addressKind(address) === 'phone'
      ? sql`typed_phone = ${address}`
      : sql`to_id = (select id from users where wallet_number = ${address})`;
  return toAnyOf(userId, [sql`select id from transfers where from_id = ${userId} and ${matches}`]);
}

/** Keeps to what went back of one transaction. */
export function returnsOf(userId: string, transactionId: string): Narrowing {
  return toAnyOf(userId, [sql`select id from transactions where reverses_id = ${transactionId}`]);
}
