import { dinars } from '@lcs/contracts/rules/money';
import { sql } from 'kysely';
import { afterEach, expect, it } from 'vitest';
import { newRow } from '../platform/effects';
import { sharedWorld, tally } from '../testing/world';
import { account } from './accounts';
import { checkLedger } from './check';
import { Ledger } from './ledger';
import { move } from './posting';

const world = sharedWorld();
const transfer = (from, to, extra = {}) => ({
  type: 'transfer',
  amount: dinars(1),
  legs: move(dinars(1), account.balance(from.user.id), account.balance(to.user.id)),
  ...extra,
});

afterEach(async () =>
  expect(await checkLedger(world.context.db)).toMatchObject({ balanced: true }),
);

it.each([
  [`update accounts set balance = -1 where id = 'revenue'`, 'never_negative'],
  ['update entries set amount = 1', 'append-only'],
  ['delete from entries', 'append-only'],
  ['update transactions set amount = 1', 'append-only'],
  ['truncate transactions cascade', 'append-only'],
])('has the database refuse: %s', async (statement, complaint) => {
  await expect(sql.raw(statement).execute(world.context.db)).rejects.toThrow(complaint);
});

it('lets a bad posting fail alone, whether its work throws or its row is refused', async () => {
  const [a, b] = [await world.citizen({ balance: dinars(10) }), await world.citizen()];
  const results = await Promise.allSettled(
    [
      transfer(a, b),
      transfer(a, b, { alongside: (trx) => sql`select 1 / 0`.execute(trx) }),
      transfer(a, b, { effects: () => [newRow('accounts', { id: account.bank })] }),
      transfer(a, b),
    ].map((posting) => world.context.ledger.post(posting)),
  );
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
});

it('neither deadlocks nor overspends when two processes post across the same accounts', async () => {
  const { db, bus, clock, ledger } = world.context;
  const ledgers = [ledger, new Ledger(db, bus, clock)];
  const sink = await world.citizen();
  const payers = await Promise.all(
    Array.from({ length: 6 }, () => world.citizen({ balance: dinars(20) })),
  );
  const postings = Array.from({ length: 300 }, (_, n) =>
    ledgers[Math.floor(n / 6) % 2].post(transfer(payers[n % 6], sink)),
  );
  expect(await tally(postings)).toEqual({ ok: 120, insufficient_balance: 180 });
});

it('finds a balance that no longer matches its entries', async () => {
  const { db } = world.context;
  const shift = (by) =>
    sql`update accounts set balance = balance + ${by} where id = 'held'`.execute(db);
  await shift(1);
  expect(await checkLedger(db)).toMatchObject({ balanced: false, mismatchedAccounts: 1 });
  await shift(-1);
});
