import type { Transaction } from '@lcs/contracts/api/wallet';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { account } from '../../ledger/accounts';
import { returnedOf } from '../../ledger/returns';
import type { Db } from '../../platform/database/tables';

/** A transaction as one user sees it. */
export type Receipt = Omit<Transaction, 'createdAt'> & {
  createdAt: Date;
  accountId: string;
  balanceAfter: number;
};

/** What the feature behind one type of transaction knows of these receipts, and the ledger does not. */
export type ReceiptDescriber = (
  db: Db,
  transactionIds: string[],
  readerId: string,
) => Promise<(Pick<Receipt, 'id'> & Partial<Receipt>)[]>;

export type ReceiptSource = Pick<Context, 'db' | 'receiptDescribers'>;

/** Transaction ids. Only `from` is itself included, and a missing end is open. */
export interface IdRange {
  from?: string;
  after?: string;
  before?: string;
}

/** Turns a condition on `transaction_id` into the ids of the next few that are worth reading. */
export type Narrowing = (
  condition: RawBuilder<boolean>,
  firstOnes: RawBuilder<unknown>,
) => RawBuilder<boolean>;

type Direction = 'asc' | 'desc';

/** Each step is one turn of the event loop, which a payment may be waiting for. */
const WALK_STEP = 100;
const STEP_GROWTH = 3;

export function walletAccounts(userId: string): string[] {
  return [account.balance(userId), account.gifts(userId)];
}

export function within({ from, after, before }: IdRange): RawBuilder<boolean> {
  const bounds = Object.entries({ '>=': from, '>': after, '<': before }).flatMap(([test, id]) =>
    id ? sql`and transaction_id ${sql.raw(test)} ${id}` : [],
  );
  return sql`true ${sql.join(bounds, sql` `)}`;
}

function first(limit: number, direction: Direction): RawBuilder<unknown> {
  return sql`order by transaction_id ${sql.raw(direction)} limit ${limit}`;
}

async function selectReceipts(
  { db, receiptDescribers }: ReceiptSource,
  userId: string,
  condition: RawBuilder<boolean>,
  firstOnes: RawBuilder<unknown>,
  accountIds = walletAccounts(userId),
): Promise<Receipt[]> {
  // Each account is read on its own, in index order. One scan of both would sort all their entries.
  const perAccount = accountIds.map(
    (id) => sql`(select * from entries where account_id = ${id} and ${condition} ${firstOnes})`,
  );
  const { rows } = await sql<Receipt>`
    select t.*, e.amount as change, e.account_id, e.balance_after,
      'done' as status, ${returnedOf('t.id')} as returned,
      (select json_build_object('id', p.id, 'name', p.name) from users p
        where p.id = case when t.from_id = ${userId} then t.to_id else t.from_id end) as counterparty
    from (${sql.join(perAccount, sql` union all `)} ${firstOnes}) e
    join transactions t on t.id = e.transaction_id
    ${firstOnes}`.execute(db);
  for (const [type, describe] of receiptDescribers) {
    const ofThisType = new Map(rows.filter((row) => row.type === type).map((row) => [row.id, row]));
    if (ofThisType.size === 0) continue;
    for (const details of await describe(db, [...ofThisType.keys()], userId))
      Object.assign(ofThisType.get(details.id) ?? {}, details);
  }
  return rows;
}

export async function findReceipt(
  source: ReceiptSource,
  userId: string,
  id: string,
): Promise<Receipt> {
  const [receipt] = await selectReceipts(
    source,
    userId,
    sql`transaction_id = ${id}`,
    first(1, 'desc'),
    // An agent's payments settle like any other, but are no part of their own history.
    [...walletAccounts(userId), account.float(userId)],
  );
  if (!receipt) throw notFound();
  return receipt;
}

/**
 * Every receipt in a range, read in steps that grow to a hundred, so that a page which fills at
 * once reads little and no query or array grows large.
 */
export async function* walkReceipts(
  source: ReceiptSource,
  userId: string,
  range: IdRange,
  direction: Direction,
  { firstStep = WALK_STEP, narrow }: { firstStep?: number; narrow?: Narrowing } = {},
): AsyncGenerator<Receipt> {
  let rest = range;
  for (let size = firstStep; ; size = Math.min(size * STEP_GROWTH, WALK_STEP)) {
    const [condition, firstOnes] = [within(rest), first(size, direction)];
    const wanted = narrow?.(condition, firstOnes) ?? condition;
    const step = await selectReceipts(source, userId, wanted, firstOnes);
    yield* step;
    const last = step[size - 1];
    if (!last) return;
    rest = direction === 'asc' ? { ...range, after: last.id } : { ...range, before: last.id };
  }
}
