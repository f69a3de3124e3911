import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import {
  walkReceipts,
  type Narrowing,
  type Receipt,
  type ReceiptSource,
} from '../../core/payments/public';
import { fromNow, type Clock } from '../../platform/clock';
import { LETTER_OR_DIGIT, matchesSearch, unnest } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { Queue } from '../../platform/tasks';
import { lastingWords, mayNameStanding, type Search } from './historySearch';

export const INDEX_HISTORY: Queue<{ userId: string }> = {
  name: 'index-history',
  timeLimitSec: 600,
};
const ROWS_A_STATEMENT = 500;
const SETTLED_AFTER_MS = 5 * MINUTE_MS;
/** The condition of the partial index that serves a search for symbols or emoji alone. */
const HOLDS_SYMBOL = sql`search_text ~ '[^ 0-9a-zء-ي]'`;

/** A payment gets its id before it commits, so a lower id can still arrive for a short while. */
export function isOldEnoughToIndex(clock: Clock, { createdAt }: Receipt): boolean {
  return createdAt <= fromNow(clock, -SETTLED_AFTER_MS);
}

/** Every transaction of the user's up to this one is in the index. */
export async function lastIndexedId(db: Db, userId: string): Promise<string | undefined> {
  const last = await db
    .selectFrom('historyIndex')
    .select('transactionId')
    .where('userId', '=', userId)
    .orderBy('transactionId', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.transactionId;
}

export function canUseIndex(search: Search): boolean {
  return !mayNameStanding(search) && search.words.length > 0;
}

function holdsWords(words: string[]): RawBuilder<SqlBool> {
  const typed = words.join(' ');
  if (LETTER_OR_DIGIT.test(typed)) return matchesSearch('historyIndex', 'searchText', typed);
  const tests = words.map((word) => sql`strpos(search_text, ${word}) <> 0`);
  return sql`(${sql.join([HOLDS_SYMBOL, ...tests], sql` and `)})`;
}

/** Keeps to the indexed transactions that a search may match. */
export function foundInIndex(userId: string, { words, amounts }: Search, upTo: string): Narrowing {
  const tests = [
    holdsWords(words),
    ...amounts.map(([least, most]) => sql`amount between ${least} and ${most}`),
  ];
  return (condition, firstOnes) => sql`transaction_id = any(array(
    select transaction_id from history_index
    where user_id = ${userId} and transaction_id <= ${upTo} and ${condition}
      and (${sql.join(tests, sql` or `)}) ${firstOnes}))`;
}

async function insertIntoIndex(db: Db, userId: string, receipts: Receipt[]): Promise<void> {
  const rows = receipts.map((receipt) => ({
    id: receipt.id,
    amount: Math.abs(receipt.change),
    counterpartyId: receipt.counterparty?.id ?? null,
    words: `${lastingWords(receipt)} ${receipt.ref.toLowerCase()}`,
  }));
  // The lock makes a change of name wait, so that its trigger sees these rows.
  await sql`
    insert into history_index (user_id, transaction_id, amount, counterparty_id, words, name)
    select ${userId}::uuid, found.*,
      coalesce((select search_name from users where id = counterparty_id for share), '')
    from ${unnest(rows, { id: 'uuid', amount: 'bigint', counterpartyId: 'uuid', words: 'text' })}
      as found (transaction_id, amount, counterparty_id, words)
    on conflict do nothing`.execute(db);
}

/** Goes on from wherever the user's index has got to. */
export async function indexHistory(
  context: ReceiptSource & Pick<Context, 'clock'>,
  userId: string,
): Promise<void> {
  const { db, clock } = context;
  const after = await lastIndexedId(db, userId);
  const due: Receipt[] = [];
  for await (const receipt of walkReceipts(context, userId, { after }, 'asc')) {
    if (!isOldEnoughToIndex(clock, receipt)) break;
    if (due.push(receipt) === ROWS_A_STATEMENT) await insertIntoIndex(db, userId, due.splice(0));
  }
  await insertIntoIndex(db, userId, due);
}

export function addHistoryIndex(context: Context): void {
  context.tasks.work(INDEX_HISTORY, ({ userId }) => indexHistory(context, userId));
}
