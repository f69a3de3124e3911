import { libyanDay, DAY_MS } from '@lcs/contracts/rules/calendar';
import { describe, expect, it } from 'vitest';
import { account } from '../../ledger/accounts';
import { move } from '../../ledger/posting';
import { transfer } from '../../testing/bareLedger';
import { sharedWallets } from '../../testing/bareWallets';
import { firstIdOf } from './periods';
import { ofKind } from './narrowings';
import { findReceipt, walkReceipts } from './receipts';

const wallets = sharedWallets();
const { bare } = wallets;
const post = (posting) => bare.ledger.post(posting);
const gift = (from, to, amount) =>
  post({
    ...transfer(from.id, to.id, amount),
    type: 'gift',
    legs: move(amount, account.balance(from.id), account.gifts(to.id)),
  });

async function changesOf({ id }, range = {}, direction = 'asc', options) {
  const changes = [];
  for await (const { change } of walkReceipts(wallets.context(), id, range, direction, options))
    changes.push(change);
  return changes;
}

describe('receipts', () => {
  it('show each party its own side, and nobody else anything', async () => {
    const [a, b, c] = [await wallets.user(10), await wallets.user(), await wallets.user(1)];
    const { id } = await gift(a, b, 4);
    const receiptOf = (user) => findReceipt(wallets.context(), user.id, id);
    expect([await receiptOf(a), await receiptOf(b)]).toMatchObject([
      { id, change: -4, balanceAfter: 6, counterparty: { id: b.id } },
      { id, change: 4, balanceAfter: 4, counterparty: { id: a.id } },
    ]);
    await expect(receiptOf(c)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('are walked with no gap or repeat, in either direction, range and kind', async () => {
    const [a, b] = [await wallets.user(20), await wallets.user(20)];
    const first = await gift(a, b, 1);
    await gift(b, a, 2);
    await post(transfer(a.id, b.id, 3));
    const last = await gift(b, a, 4);
    const small = { firstStep: 1 };
    expect(await changesOf(a, {}, 'asc', small)).toEqual([20, -1, 2, -3, 4]);
    expect(await changesOf(a, { from: first.id }, 'desc', small)).toEqual([4, -3, 2, -1]);
    expect(await changesOf(a, { before: last.id }, 'asc', small)).toEqual([20, -1, 2, -3]);
    expect(await changesOf(a, { after: first.id, before: last.id })).toEqual([2, -3]);
    const narrowed = (type) =>
      changesOf(a, {}, 'desc', { ...small, narrow: ofKind(a.id, { type }) });
    expect(await narrowed('gift')).toEqual([4, 2, -1]);
    expect(await narrowed(undefined)).toEqual([4, -3, 2, -1, 20]);
  });

  it('take details from the feature behind their own type only', async () => {
    const [a, b] = [await wallets.user(10), await wallets.user()];
    await gift(a, b, 1);
    const context = wallets.context();
    context.receiptDescribers.set('gift', async (_, ids) =>
      ids.map((id) => ({ id, status: 'pending' })),
    );
    const statuses = [];
    for await (const { status } of walkReceipts(context, a.id, {}, 'asc')) statuses.push(status);
    expect(statuses).toEqual(['done', 'pending']);
  });

  it('are cut into days at midnight in Tripoli', async () => {
    const [a, b] = [await wallets.user(10), await wallets.user()];
    const day = libyanDay(bare.now);
    bare.now = new Date(`${day}T21:59:59.999Z`);
    await gift(a, b, 1);
    bare.advance(1);
    await gift(a, b, 2);
    await gift(a, b, 3);
    bare.advance(DAY_MS);
    await gift(a, b, 4);
    const changesOn = async (later) =>
      changesOf(b, {
        from: await firstIdOf(bare.db, day, later),
        before: await firstIdOf(bare.db, day, later + 1),
      });
    expect(await Promise.all([0, 1, 2, 3].map(changesOn))).toEqual([[1], [2, 3], [4], []]);
  });
});
