import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { sharedLedger } from '../testing/bareLedger';
import { checkLedger } from './check';

const bare = sharedLedger();
const [FIRST, SECOND] = [randomUUID(), randomUUID()];

const entries = (...rows) =>
  `insert into entries values ${rows.map(([id, name, amount]) => `('${name}', '${id}', ${amount}, 0)`)}`;
const transaction = (id) => `insert into transactions (id, type, amount, ref, created_at)
  values ('${id}', 'transfer', 1, 'ref', now())`;
const shift = (name, by) => `update accounts set balance = balance + ${by} where id = '${name}'`;

describe('the database', () => {
  it.each([
    [shift('revenue', -1), 'never_negative'],
    ['update entries set amount = 1', 'append-only'],
    ['delete from entries', 'append-only'],
    ['update transactions set amount = 1', 'append-only'],
    ['truncate transactions cascade', 'append-only'],
  ])('refuses: %s', async (statement, complaint) => {
    await expect(sql.raw(statement).execute(bare.db)).rejects.toThrow(complaint);
  });

  it.each([
    ['a lone entry', entries([FIRST, 'held', 1])],
    ['entries that lose money', entries([FIRST, 'bank', -2], [FIRST, 'held', 1])],
    ['two transactions whose faults cancel out', entries([FIRST, 'bank', -1], [SECOND, 'held', 1])],
  ])('refuses %s', async (_, statement) => {
    await expect(sql.raw(statement).execute(bare.db)).rejects.toThrow('do not sum to zero');
  });
});

describe('the ledger check', () => {
  /** Damages the books with the triggers off, as a bad restore could, and then undoes it. */
  async function checkAfter(statements) {
    const trx = await bare.db.startTransaction().execute();
    try {
      for (const statement of ['set local session_replication_role = replica', ...statements])
        await sql.raw(statement).execute(trx);
      return await checkLedger(trx);
    } finally {
      await trx.rollback().execute();
    }
  }
  const lopsided = [transaction(FIRST), entries([FIRST, 'held', 1])];
  const even = entries([FIRST, 'bank', -1], [FIRST, 'held', 1]);

  it.each([
    ['a transaction that does not sum to zero', [...lopsided, shift('held', 1)], 1, 0],
    ['a transaction with no entries', [transaction(FIRST)], 1, 0],
    ['entries with no transaction', [even, shift('bank', -1), shift('held', 1)], 1, 0],
    ['a balance that does not match its entries', [shift('held', 1)], 0, 1],
    [
      'a hold that its account does not count',
      [`insert into holds values ('${FIRST}', 'held', 1)`],
      0,
      1,
    ],
    ['both kinds of fault at once', lopsided, 1, 1],
  ])('finds %s', async (_, damage, unbalancedTransactions, mismatchedAccounts) => {
    expect(await checkAfter(damage)).toEqual({
      balanced: false,
      unbalancedTransactions,
      mismatchedAccounts,
    });
  });
});
