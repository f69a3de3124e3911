import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { payment } from '../../testing/bareLedger';
import { sharedWallets } from '../../testing/bareWallets';
import { paymentGuard } from './guard';

const wallets = sharedWallets();
const { bare } = wallets;

const post = (from, to, { sessionId = from.sessionId, ...more } = {}) =>
  bare.ledger
    .post({ ...payment(from.id, to.id, 1, { sessionId }), guard: paymentGuard, ...more })
    .then(
      () => 'ok',
      ({ code }) => code,
    );
const setStatus = ({ id }, status) =>
  bare.db.updateTable('users').set({ status }).where('id', '=', id).execute();

it('judges each payment of one batch by its own payer, session and recipient', async () => {
  const [a, b, leaving] = [await wallets.user(10), await wallets.user(), await wallets.user()];
  const frozen = await wallets.user(10, { isFrozenByOwner: true });
  await setStatus(leaving, 'closing');
  expect(
    await Promise.all([
      post(frozen, b),
      post(a, b, { sessionId: randomUUID() }),
      post(a, leaving),
      post(a, frozen),
    ]),
  ).toEqual(['frozen', 'signed_out', 'unknown_recipient', 'ok']);
});

it('lets money go back to a closing account, and never to a deleted one', async () => {
  const [a, b] = [await wallets.user(10), await wallets.user()];
  const { id: reversesId } = await bare.ledger.post(payment(a.id, b.id, 5));
  await setStatus(a, 'closing');
  expect(await post(b, a, { reversesId })).toBe('ok');
  await setStatus(a, 'deleted');
  expect(await post(b, a, { reversesId })).toBe('unknown_recipient');
});
