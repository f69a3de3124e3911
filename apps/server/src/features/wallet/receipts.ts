import type { Transaction } from '@lcs/contracts/api/wallet';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type RawBuilder } from 'kysely';
import { account } from '../../ledger/accounts';
import type { Db } from '../../platform/database/tables';

/** A transaction as one user sees it. */
export type Receipt = Omit<Transaction, 'createdAt'> & {
  createdAt: Date;
  accountId: string;
  balanceAfter: number;
};

/** Transaction ids: from `from`, up to but not including `before`. A missing end is open. */
export interface IdRange {
  from?: string;
  before?: string;
}

const WALK_STEP = 500;

export function walletAccounts(userId: string): string[] {
  return [account.balance(userId), account.gifts(userId)];
}

export function receiptLink(transactionId: string): string {
  return `/wallet/receipt/${transactionId}`;
}

export function within({ from, before }: IdRange): RawBuilder<boolean> {
  return sql`${from ? sql`transaction_id >= ${from}` : sql`true`}
    and ${before ? sql`transaction_id < ${before}` : sql`true`}`;
}

async function selectReceipts(
  db: Db,
  userId: string,
  condition: RawBuilder<boolean>,
  limit: number,
  direction: 'asc' | 'desc',
): Promise<Receipt[]> {
  const firstOnes = sql`order by transaction_id ${sql.raw(direction)} limit ${limit}`;
  // Each account is read on its own, in index order. One scan of both would sort all their entries.
  const perAccount = walletAccounts(userId).map(
    (id) => sql`(select * from entries where account_id = ${id} and ${condition} ${firstOnes})`,
  );
  const { rows } = await sql<Receipt>`
    select t.*, e.amount as change, e.account_id, e.balance_after,
      coalesce((select case when c.status = 'paid' then 'done'
          when c.status in ('requested', 'approved') then 'pending' else 'failed' end
        from cashouts c where t.type = 'cashout' and c.id = t.id), 'done') as status,
      (select json_build_object('id', p.id, 'name', p.name) from users p
        where p.id = case when t.from_id = ${userId} then t.to_id else t.from_id end) as counterparty
    from (${sql.join(perAccount, sql` union all `)} ${firstOnes}) e
    join transactions t on t.id = e.transaction_id
    ${firstOnes}`.execute(db);
  return rows;
}

export function readReceipts(
  db: Db,
  userId: string,
  range: IdRange,
  limit: number,
): Promise<Receipt[]> {
  return selectReceipts(db, userId, within(range), limit, 'desc');
}

export async function findReceipt(db: Db, userId: string, id: string): Promise<Receipt> {
  const [receipt] = await selectReceipts(db, userId, sql`transaction_id = ${id}`, 1, 'desc');
  if (!receipt) throw notFound();
  return receipt;
}

/** Every receipt in a range, read a few hundred at a time so that no query or array grows large. */
export async function* walkReceipts(
  db: Db,
  userId: string,
  range: IdRange,
  direction: 'asc' | 'desc',
): AsyncGenerator<Receipt> {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  let condition = within(range);
  for (;;) {
    const step = await selectReceipts(db, userId, condition, WALK_STEP, direction);
    yield* step;
    const last = step[WALK_STEP - 1];
    if (!last) return;
    const farEnd = direction === 'asc' ? { before: range.before } : { from: range.from };
    condition = sql`${within(farEnd)} and transaction_id ${beyond} ${last.id}`;
  }
}
