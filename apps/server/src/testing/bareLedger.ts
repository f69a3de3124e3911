import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { account, openAccounts } from '../ledger/accounts';
import { checkLedger } from '../ledger/check';
import { Ledger } from '../ledger/ledger';
import { move, type Posting } from '../ledger/posting';
import { standInConfig, type Config } from '../platform/config';
import type { Engine } from '../platform/database/engine';
import { migrate, openDatabase } from '../platform/database/open';
import type { Db } from '../platform/database/tables';
import { createLog } from '../platform/log';
import { Bus } from '../platform/realtime/bus';
import { createDatabase } from './cluster';

/** A ledger on its own PostgreSQL database. With no server around it, it loads in a moment. */
export class BareLedger {
  config!: Config;
  db!: Db;
  engine!: Engine;
  ledger!: Ledger;
  now = new Date('2027-03-01T10:00:00Z');
  readonly clock = { now: (): Date => this.now };
  readonly bus = new Bus();

  async open(): Promise<void> {
    const databaseUrl = await createDatabase(inject('clusterFolder'), randomUUID());
    this.config = standInConfig({}, { databaseUrl, logLevel: 'error' });
    Object.assign(this, await openDatabase(this.config, createLog(this.config)));
    await migrate(this.db, this.config);
    this.ledger = this.anotherProcess();
  }

  anotherProcess(): Ledger {
    return new Ledger(this.db, this.bus, this.clock);
  }

  advance(ms: number): void {
    this.now = new Date(this.now.getTime() + ms);
  }

  /** Resolves once `work` waits for a lock in the database, or has ended without needing one. */
  async untilBlockedOrDone(work: Promise<unknown>): Promise<void> {
    let isDone = false;
    void Promise.allSettled([work]).then(() => (isDone = true));
    const blocked = sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => isDone || (await blocked.execute(this.db)).rows.length > 0)
      .toBe(true);
  }

  /** Opens a user's two accounts, and returns the user's id. */
  async holder(amount = 0, id: string = randomUUID()): Promise<string> {
    await openAccounts(this.db, [account.balance(id), account.gifts(id)]);
    const legs = move(amount, account.bank, account.balance(id));
    if (amount > 0) await this.ledger.post({ type: 'topup', toId: id, amount, legs });
    return id;
  }

  async balanceOf(userId: string): Promise<number> {
    const { balance } = await this.db
      .selectFrom('accounts')
      .select('balance')
      .where('id', '=', account.balance(userId))
      .executeTakeFirstOrThrow();
    return balance;
  }
}

/** One ledger for the whole test file, which every test must leave balanced. */
export function sharedLedger(): BareLedger {
  const bare = new BareLedger();
  beforeAll(() => bare.open());
  afterEach(async () => expect(await checkLedger(bare.db)).toMatchObject({ balanced: true }));
  afterAll(() => bare.engine.close());
  return bare;
}

export function transfer(from: string, to: string, amount: number): Posting {
  const legs = move(amount, account.balance(from), account.balance(to));
  return { type: 'transfer', fromId: from, toId: to, amount, legs };
}

/** A transfer under a new key, and with no daily limit, unless `payer` says otherwise. */
export function payment(
  from: string,
  to: string,
  amount: number,
  payer: Partial<Posting['payer']> = {},
): Posting {
  const usual = { userId: from, key: randomUUID(), fingerprint: 'first', dailyLimit: null };
  return { ...transfer(from, to, amount), payer: { ...usual, ...payer } };
}
