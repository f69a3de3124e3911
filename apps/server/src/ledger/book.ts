import { Refusal } from '@lcs/contracts/refusal';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db, Tables } from '../platform/database/tables';
import { PLAN_ONCE, unnest } from '../platform/database/queries';
import { account } from './accounts';
import { accountsToLock, type Posting } from './posting';
import type { TransactionRow } from './tables';

type Account = Selectable<Tables['accounts']>;
type Entry = Tables['entries'];

/** A process whose clock lags another's across midnight counts toward the newer day. */
export function spentOn(
  day: string,
  { spentDay, spent }: Pick<Account, 'spentDay' | 'spent'>,
): number {
  return spentDay !== null && spentDay >= day ? spent : 0;
}

/** The locked accounts of one batch: rules run against them in memory, then all is written at once. */
export class Book {
  private readonly changed = new Set<Account>();
  private readonly transactions: TransactionRow[] = [];
  private readonly entries: Entry[] = [];
  private readonly keys: Tables['paymentKeys'][] = [];

  private constructor(
    private readonly accounts: Map<string, Account>,
    private readonly day: string,
  ) {}

  static async lock(trx: Db, postings: Posting[], day: string): Promise<Book> {
    const ids = [...new Set(postings.flatMap(accountsToLock))];
    // Always in id order, so that batches in two processes cannot deadlock.
    const { rows } = await sql<Account>`
      select * from accounts where id = any(${ids}::text[]) order by id for no key update ${PLAN_ONCE}`.execute(
      trx,
    );
    return new Book(new Map(rows.map((row) => [row.id, row])), day);
  }

  check({ legs, payer }: Posting): void {
    for (const [id, amount] of Object.entries(legs)) {
      if (this.account(id).balance + amount < 0 && id !== account.bank)
        throw new Refusal('insufficient_balance');
    }
    if (!payer || payer.dailyLimit === null) return;
    const id = account.balance(payer.userId);
    const remaining = Math.max(0, payer.dailyLimit - spentOn(this.day, this.account(id)));
    if (-(legs[id] ?? 0) > remaining) throw new Refusal('limit_exceeded', { remaining });
  }

  record({ legs, payer }: Posting, transaction: TransactionRow): Entry[] {
    const entries: Entry[] = [];
    for (const [accountId, amount] of Object.entries(legs)) {
      if (amount === 0) continue;
      const row = this.account(accountId);
      row.balance += amount;
      if (payer && payer.dailyLimit !== null && accountId === account.balance(payer.userId)) {
        row.spent = spentOn(this.day, row) - amount;
        if (row.spentDay === null || row.spentDay < this.day) row.spentDay = this.day;
      }
      this.changed.add(row);
      entries.push({ accountId, transactionId: transaction.id, amount, balanceAfter: row.balance });
    }
    this.entries.push(...entries);
    this.transactions.push(transaction);
    if (payer)
      this.keys.push({
        userId: payer.userId,
        key: payer.key,
        fingerprint: payer.fingerprint,
        transactionId: transaction.id,
      });
    return entries;
  }

  /** Writes everything in one statement, which ends with `finalSelect`. */
  async write(trx: Db, finalSelect: RawBuilder<unknown>): Promise<void> {
    if (this.transactions.length === 0) return;
    const changed = [...this.changed];
    await sql`
      with new_transactions as (
        insert into transactions (id, type, from_id, to_id, amount, ref, note, link, reverses_id, created_at)
        select * from ${unnest(this.transactions, { id: 'uuid', type: 'text', fromId: 'uuid', toId: 'uuid', amount: 'bigint', ref: 'text', note: 'text', link: 'text', reversesId: 'uuid', createdAt: 'timestamptz' })}
      ), new_entries as (
        insert into entries (account_id, transaction_id, amount, balance_after)
        select * from ${unnest(this.entries, { accountId: 'text', transactionId: 'uuid', amount: 'bigint', balanceAfter: 'bigint' })}
      ), new_keys as (
        insert into payment_keys (user_id, key, fingerprint, transaction_id)
        select * from ${unnest(this.keys, { userId: 'uuid', key: 'uuid', fingerprint: 'text', transactionId: 'uuid' })}
      ), new_balances as (
        update accounts set balance = next.balance, spent_day = next.spent_day, spent = next.spent
        from ${unnest(changed, { id: 'text', balance: 'bigint', spentDay: 'date', spent: 'bigint' })}
          as next (id, balance, spent_day, spent)
        where accounts.id = next.id
      )
      ${finalSelect} ${PLAN_ONCE}`.execute(trx);
  }

  private account(id: string): Account {
    const row = this.accounts.get(id);
    if (!row) throw new Error(`The ledger has no account ${id}`);
    return row;
  }
}
