import { randomUUID } from 'node:crypto';
import { walletUpdated } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { countBy } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { newRow } from '../platform/effects';
import { toUser } from '../platform/realtime/frames';
import { payment, sharedLedger, transfer } from '../testing/bareLedger';
import { account, openAccounts } from './accounts';
import { placeHold } from './holds';
import { MAX_WAITING } from './ledger';
import { move } from './posting';

const bare = sharedLedger();
const post = (posting) => bare.ledger.post(posting);
const endOf = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? error.message,
  );
const together = (...postings) => Promise.all(postings.map((posting) => endOf(post(posting))));
const pair = async (amount) => [await bare.holder(amount), await bare.holder()];

describe('a posting', () => {
  it.each([
    ['makes money', [-5, 6]],
    ['loses money', [-6, 5]],
    ['has one leg', [0]],
    ['splits a dirham', [-1, 0.5, 0.5]],
  ])('is refused before any of its work when it %s', async (_, amounts) => {
    const [a, b] = await pair(10);
    const ids = [account.balance(a), account.balance(b), account.revenue];
    const legs = Object.fromEntries(amounts.map((amount, index) => [ids[index], amount]));
    const alongside = vi.fn();
    await expect(post({ ...transfer(a, b, 5), legs, alongside })).rejects.toThrow('whole dirhams');
    expect(alongside).not.toHaveBeenCalled();
  });

  it('is stored as it was given, with an entry for each leg that moves something', async () => {
    const [a, b] = await pair(10);
    const { legs, ...given } = { ...transfer(a, b, 4), id: randomUUID(), note: 'غداء', link: '/x' };
    const posted = await post({ ...given, legs: { ...legs, [account.revenue]: 0 } });
    expect(posted).toMatchObject({ ...given, reversesId: null, createdAt: bare.now });
    const { db } = bare;
    expect(
      await db.selectFrom('transactions').selectAll().where('id', '=', given.id).execute(),
    ).toEqual([posted]);
    const entries = db.selectFrom('entries').where('transactionId', '=', given.id);
    expect(await entries.selectAll().orderBy('amount').execute()).toMatchObject([
      { accountId: `balance:${a}`, amount: -4, balanceAfter: 6 },
      { accountId: `balance:${b}`, amount: 4, balanceAfter: 4 },
    ]);
  });

  it('tells each owner of their own new balance, and nobody of the others', async () => {
    const [a, b] = await pair(10);
    const escrow = account.escrow(a);
    await openAccounts(bare.db, [escrow]);
    const signals = vi.spyOn(bare.bus, 'statement');
    const shares = { [account.gifts(b)]: 5, [escrow]: 2, [account.heldCashOuts]: 1 };
    const { id } = await post({
      ...transfer(a, b, 8),
      legs: { [account.balance(a)]: -8, ...shares },
    });
    expect(signals).toHaveBeenCalledExactlyOnceWith([
      toUser(a, walletUpdated, { transactionId: id, balance: 2 }),
      toUser(b, walletUpdated, { transactionId: id, giftBalance: 5 }),
    ]);
    expect(escrow).toBe(`escrow:${a}`);
  });

  it('may empty an account, but not overdraw it or name one that is not open', async () => {
    const [a, b] = await pair(10);
    expect(
      await together(transfer(a, b, 11), transfer(a, 'nobody', 1), transfer(a, b, 10)),
    ).toEqual(['insufficient_balance', 'The ledger has no account balance:nobody', 'ok']);
    await openAccounts(bare.db, [account.balance(b)]);
    expect([await bare.balanceOf(a), await bare.balanceOf(b)]).toEqual([0, 10]);
  });

  it('fails alone and leaves nothing, whether its work throws or its row is refused', async () => {
    const [a, b] = await pair(10);
    const opening = (id, last) => ({
      ...transfer(a, b, 1),
      async alongside(trx) {
        await openAccounts(trx, [id]);
        await last?.(trx);
      },
    });
    const withRow = (id) => ({ ...transfer(a, b, 1), effects: () => [newRow('accounts', { id })] });
    expect(
      await together(
        opening('work:kept'),
        opening('work:thrown', () => Promise.reject(new Error('thrown'))),
        opening('work:failed', (trx) => sql`select 1 / 0`.execute(trx)),
        withRow(account.bank),
        withRow('work:row'),
      ),
    ).toEqual(['ok', 'thrown', '22012', '23505', 'ok']);
    const opened = bare.db.selectFrom('accounts').select('id').where('id', 'like', 'work:%');
    expect(await opened.orderBy('id').execute()).toEqual([{ id: 'work:kept' }, { id: 'work:row' }]);
    expect(await bare.balanceOf(b)).toBe(2);
  });
});

describe('the daily limit', () => {
  const limited = (from, to, amount) => payment(from, to, amount, { dailyLimit: 10 });

  it('counts what a payer sends in a day, to the dirham', async () => {
    const [a, b] = [await bare.holder(100), await bare.holder(100)];
    await together(limited(a, b, 3), limited(a, b, 4));
    await expect(post(limited(a, b, 4))).rejects.toMatchObject({
      code: 'limit_exceeded',
      details: { remaining: 3 },
    });
    await expect(post(payment(a, b, 1, { dailyLimit: 5 }))).rejects.toMatchObject({
      details: { remaining: 0 },
    });
    expect(await together(limited(a, b, 3), limited(b, a, 11), limited(b, a, 10))).toEqual([
      'ok',
      'limit_exceeded',
      'ok',
    ]);
  });

  it("leaves out payments that have no limit, and counts both of a wallet's balances", async () => {
    const [a, b] = await pair(100);
    await post({ ...payment(a, b, 50), legs: move(50, account.balance(a), account.gifts(a)) });
    await post({ ...limited(a, b, 4), legs: move(4, account.gifts(a), account.balance(b)) });
    expect(await together(limited(a, b, 6), limited(a, b, 1))).toEqual(['ok', 'limit_exceeded']);
  });

  it('is freed by a refund of the same day, and only of that day', async () => {
    const [a, b] = await pair(100);
    const refund = ({ id }, amount) => ({ ...transfer(b, a, amount), reversesId: id });
    const yesterdays = await post(limited(a, b, 10));
    bare.advance(DAY_MS);
    await together(refund(await post(limited(a, b, 10)), 3), refund(yesterdays, 5));
    expect(await together(limited(a, b, 4), limited(a, b, 3))).toEqual(['limit_exceeded', 'ok']);
  });

  it('can count payments too, until midnight', async () => {
    const [a, b] = await pair(100);
    const counted = () => payment(a, b, 1, { maxPerDay: 2 });
    expect(await together(counted(), payment(a, b, 1), counted())).toEqual(['ok', 'ok', 'ok']);
    await expect(post(counted())).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSec: 12 * 3600 },
    });
    bare.advance(DAY_MS);
    await post(counted());
  });

  it('starts again each day, but not when a clock steps back', async () => {
    const [a, b] = await pair(100);
    const after = (days, amount) => {
      bare.advance(days * DAY_MS);
      return endOf(post(limited(a, b, amount)));
    };
    expect([await after(0, 10), await after(1, 6), await after(-1, 4)]).toEqual(['ok', 'ok', 'ok']);
    expect([await after(0, 1), await after(1, 1)]).toEqual(['limit_exceeded', 'limit_exceeded']);
  });
});

describe('returns', () => {
  it('take held money first and never pass the original, within one batch too', async () => {
    const [a, b] = [await bare.holder(10), await bare.holder(3)];
    const { id } = await post(transfer(a, b, 10));
    await bare.db.transaction().execute((trx) => placeHold(trx, id, account.balance(b)));
    const back = (amount) => ({ ...transfer(b, a, amount), type: 'reversal', reversesId: id });
    expect(await together(back(6), transfer(b, a, 4), transfer(b, a, 3), back(5), back(4))).toEqual(
      ['ok', 'insufficient_balance', 'ok', 'return_too_large', 'ok'],
    );
    expect(await bare.balanceOf(a)).toBe(13);
  });

  it('are held to the original by the database itself', async () => {
    const [a, b] = await pair(10);
    const original = await post(transfer(a, b, 10));
    const excess = { ...original, id: randomUUID(), amount: 11, reversesId: original.id };
    const inserting = bare.db.insertInto('transactions').values(excess).execute();
    await expect(inserting).rejects.toThrow('more was returned');
  });
});

describe('under load', () => {
  it('neither deadlocks nor overspends when two processes post across the same accounts', async () => {
    const ledgers = [bare.ledger, bare.anotherProcess()];
    const sink = await bare.holder();
    const payers = await Promise.all(Array.from({ length: 6 }, () => bare.holder(20)));
    const postings = Array.from({ length: 300 }, (_, n) =>
      endOf(ledgers[Math.floor(n / 6) % 2].post(transfer(payers[n % 6], sink, 1))),
    );
    expect(countBy(await Promise.all(postings), String)).toEqual({
      ok: 120,
      insufficient_balance: 180,
    });
  });

  it('refuses at once what does not fit in its queue', async () => {
    const [a, b] = await pair(0);
    const flood = Array.from({ length: MAX_WAITING + 1 }, () => transfer(a, b, 1));
    expect(countBy(await together(...flood), String)).toEqual({
      insufficient_balance: MAX_WAITING,
      unavailable: 1,
    });
  });
});
