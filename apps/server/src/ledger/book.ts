import { Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { sql, type RawBuilder } from 'kysely';
import { PLAN_ONCE, unnest } from '../platform/database/queries';
import type { Db, Tables } from '../platform/database/tables';
import { account, mayBeNegative } from './accounts';
import { isCounting, secondsLeftIn, spentOn, turnTo } from './days';
import { accountsToLock, limitAccountOf, type Posting } from './posting';
import { findReturnables, type Returnable } from './returns';
import type { AccountDay, AccountRow, TransactionRow } from './tables';

type Entry = Tables['entries'];

/** The locked accounts of one batch: rules run against them in memory, then all is written at once. */
export class Book {
  private readonly changed = new Set<AccountRow>();
  private readonly transactions: TransactionRow[] = [];
  private readonly entries: Entry[] = [];
  private readonly keys: Tables['paymentKeys'][] = [];
  private readonly endedDays: AccountDay[] = [];
  private readonly day: string;

  private constructor(
    private readonly accounts: Map<string, AccountRow>,
    private readonly originals: Map<string, Returnable>,
    private readonly now: Date,
  ) {
    this.day = libyanDay(now);
  }

  static async lock(trx: Db, postings: Posting[], now: Date): Promise<Book> {
    const ids = [...new Set(postings.flatMap(accountsToLock))];
    // Always in id order, so that batches in two processes cannot deadlock.
    const { rows } = await sql<AccountRow>`
      select * from accounts where id = any(${ids}::text[]) order by id for no key update ${PLAN_ONCE}`.execute(
      trx,
    );
    const undone = postings.flatMap(({ reversesId }) => reversesId ?? []);
    const originals = await findReturnables(trx, undone);
    return new Book(new Map(rows.map((row) => [row.id, row])), originals, now);
  }

  /** Held money can only go back where it came from, and goes first when any does. */
  takenFromHold(posting: Posting): number {
    return Math.min(posting.amount, this.originalOf(posting)?.held ?? 0);
  }

  check(posting: Posting): void {
    const remaining = this.originalOf(posting)?.remaining ?? Infinity;
    // Staff and deadlines return a whole sum, so with nothing left another of them came first.
    if (remaining === 0 && !posting.payer) throw new Refusal('conflict');
    if (posting.amount > remaining) throw new Refusal('return_too_large', { remaining });
    const unheld = this.takenFromHold(posting);
    for (const [id, amount] of Object.entries(posting.legs)) {
      const { balance, held } = this.account(id);
      if (amount < 0 && balance + amount < held - unheld && !mayBeNegative(id))
        throw new Refusal('insufficient_balance', held > 0 ? { held } : {});
    }
    this.checkLimits(posting);
  }

  record(posting: Posting, transaction: TransactionRow): Entry[] {
    const { legs, payer, type } = posting;
    const unheld = this.takenFromHold(posting);
    const entries: Entry[] = [];
    for (const [accountId, amount] of Object.entries(legs)) {
      if (amount === 0) continue;
      const row = this.today(accountId);
      row.balance += amount;
      if (amount < 0) {
        row.moneyOut -= amount;
        row.held -= unheld;
        if (payer && payer.dailyLimit !== null)
          this.today(limitAccountOf(accountId)).spent -= amount;
      } else {
        row.moneyIn += amount;
        if (type === 'transfer') {
          row.takings += amount;
          row.takingsCount++;
        }
        this.freeLimit(posting, accountId);
      }
      entries.push({ accountId, transactionId: transaction.id, amount, balanceAfter: row.balance });
    }
    const original = this.originalOf(posting);
    if (original) {
      original.remaining -= posting.amount;
      original.held -= unheld;
    }
    this.entries.push(...entries);
    this.transactions.push(transaction);
    if (payer) {
      const { userId, key, fingerprint, maxPerDay } = payer;
      this.keys.push({ userId, key, fingerprint, transactionId: transaction.id });
      if (maxPerDay) this.today(account.balance(userId)).countedPayments++;
    }
    return entries;
  }

  /** Writes everything in one statement, which ends with `finalSelect`. `holds.ts` writes `held`. */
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
      ), ended_days as (
        insert into account_days (account_id, day, money_in, money_out, closing)
        select * from ${unnest(this.endedDays, { accountId: 'text', day: 'date', moneyIn: 'bigint', moneyOut: 'bigint', closing: 'bigint' })}
      ), new_balances as (
        update accounts set (balance, day, spent, counted_payments, money_in, money_out, takings, takings_count)
          = (next.balance, next.day, next.spent, next.payments, next.money_in, next.money_out, next.takings, next.takings_count)
        from ${unnest(changed, { id: 'text', balance: 'bigint', day: 'date', spent: 'bigint', countedPayments: 'int', moneyIn: 'bigint', moneyOut: 'bigint', takings: 'bigint', takingsCount: 'int' })}
          as next (id, balance, day, spent, payments, money_in, money_out, takings, takings_count)
        where accounts.id = next.id
      )
      ${finalSelect} ${PLAN_ONCE}`.execute(trx);
  }

  private checkLimits({ legs, payer }: Posting): void {
    if (!payer) return;
    const { dailyLimit, maxPerDay, userId } = payer;
    const own = this.account(account.balance(userId));
    if (maxPerDay && isCounting(this.day, own) && own.countedPayments >= maxPerDay)
      throw new Refusal('rate_limited', { retryAfterSec: secondsLeftIn(this.now) });
    if (dailyLimit === null) return;
    for (const [id, amount] of Object.entries(legs)) {
      if (amount >= 0) continue;
      const spent = spentOn(this.day, this.account(limitAccountOf(id)));
      const remaining = Math.max(0, dailyLimit - spent);
      if (-amount > remaining) throw new Refusal('limit_exceeded', { remaining });
    }
  }

  /** Money that comes back on the day that it left no longer counts toward that day's limit. */
  private freeLimit(posting: Posting, accountId: string): void {
    const original = this.originalOf(posting);
    if (!original || posting.freesNoLimit) return;
    const row = this.today(limitAccountOf(accountId));
    if (row.day === libyanDay(original.createdAt))
      row.spent = Math.max(0, row.spent - posting.amount);
  }

  private originalOf({ reversesId }: Posting): Returnable | undefined {
    if (!reversesId) return undefined;
    const original = this.originals.get(reversesId);
    if (!original) throw new Error(`The ledger has no transaction ${reversesId}`);
    return original;
  }

  /** An account that is about to change, with today's counts. */
  private today(id: string): AccountRow {
    const row = this.account(id);
    const ended = turnTo(this.day, row);
    if (ended) this.endedDays.push(ended);
    this.changed.add(row);
    return row;
  }

  private account(id: string): AccountRow {
    const row = this.accounts.get(id);
    if (!row) throw new Error(`The ledger has no account ${id}`);
    return row;
  }
}
