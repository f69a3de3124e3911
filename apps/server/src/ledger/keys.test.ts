import { expect, it, vi } from 'vitest';
import { payment, sharedLedger, transfer } from '../testing/bareLedger';
import { account } from './accounts';
import { findReplay, settleKey } from './keys';
import { move } from './posting';

const bare = sharedLedger();
const post = (posting) => bare.ledger.post(posting);
const pair = async (amount) => [await bare.holder(amount), await bare.holder()];
const settle = ({ payer: { userId, key } }) => settleKey(bare.db, { userId, key });

it('lets a key pay once, in one batch or a later one, and only for the same request', async () => {
  const [a, b] = [await bare.holder(10), await bare.holder(10)];
  const once = { ...payment(a, b, 4), alongside: vi.fn() };
  const { key } = once.payer;
  const [first, twin] = await Promise.all([post(once), post(once)]);
  expect([twin, await post(once), await findReplay(bare.db, once.payer)]).toEqual([
    first,
    first,
    first,
  ]);
  await expect(post(payment(a, b, 5, { key, fingerprint: 'other' }))).rejects.toMatchObject({
    code: 'key_reused',
  });
  await post(payment(b, a, 1, { key }));
  expect(await bare.balanceOf(a)).toBe(7);
  expect(once.alongside).toHaveBeenCalledOnce();
  expect(await findReplay(bare.db, payment(a, b, 1).payer)).toBeUndefined();
});

it('voids a key that is settled, unless its payment had landed', async () => {
  const [a, b] = await pair(10);
  const [landed, late] = [payment(a, b, 1), payment(a, b, 1)];
  const transaction = await post(landed);
  expect(await settle(landed)).toEqual(transaction);
  expect(await settle(late)).toBeNull();
  await expect(post(late)).rejects.toMatchObject({ code: 'key_void' });
});

it.each(['balance', 'gifts'])(
  'settles a key only after a payment from the %s account that is under way',
  async (source) => {
    const [a, b] = await pair(10);
    await post({ ...transfer(a, a, 5), legs: move(5, account.balance(a), account.gifts(a)) });
    const paying = { ...payment(a, b, 1), legs: move(1, account[source](a), account.balance(b)) };
    let settling;
    const transaction = await post({
      ...paying,
      async alongside() {
        settling = settle(paying);
        await bare.untilBlockedOrDone(settling);
      },
    });
    expect(await settling).toEqual(transaction);
  },
);
