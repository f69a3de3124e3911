import { randomUUID } from 'node:crypto';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { checkLedger } from '../../ledger/check';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();
const send = (from, to, amount, { key = randomUUID(), pin = PIN } = {}) =>
  from.call(walletRoutes.transfer, { key, body: { to: to.user.phone, amount, pin } });
const balanceOf = async (actor) => (await actor.call(walletRoutes.wallet)).balance;
const pair = async (balance) => [await world.citizen({ balance }), await world.citizen()];

afterEach(async () =>
  expect(await checkLedger(world.context.db)).toMatchObject({ balanced: true }),
);

it('moves money, gives both a receipt and tells the recipient live', async () => {
  const [a, b] = await pair(dinars(100));
  const socket = await world.socket(b);
  const receipt = await send(a, b, dinars(40));
  expect([await balanceOf(a), await balanceOf(b)]).toEqual([dinars(60), dinars(40)]);
  expect(receipt).toMatchObject({ change: -dinars(40), createdAt: world.now.toISOString() });
  expect((await b.call(walletRoutes.history)).items).toMatchObject([
    { id: receipt.id, change: dinars(40) },
  ]);
  await expect
    .poll(() => socket.received('wallet.update'))
    .toEqual([{ transactionId: receipt.id, balance: dinars(40) }]);
});

it('debits once for a double tap, and refuses the key for other details', async () => {
  const [a, b] = await pair(dinars(100));
  const key = randomUUID();
  const [first, second] = await Promise.all([
    send(a, b, dinars(40), { key }),
    send(a, b, dinars(40), { key }),
  ]);
  expect(second).toEqual(first);
  expect(await outcome(send(a, b, dinars(50), { key }))).toMatchObject({ code: 'key_reused' });
  expect(await balanceOf(a)).toBe(dinars(60));
});

it('never overspends under 50 transfers at once', async () => {
  const [a, b] = await pair(dinars(100));
  expect(await tally(Array.from({ length: 50 }, () => send(a, b, dinars(10))))).toEqual({
    ok: 10,
    insufficient_balance: 40,
  });
});

it('voids a settled key, so a late request cannot land', async () => {
  const [a, b] = await pair(dinars(100));
  const key = randomUUID();
  expect(await a.call(walletRoutes.settle, { params: { key } })).toEqual({ transaction: null });
  expect(await outcome(send(a, b, dinars(40), { key }))).toMatchObject({ code: 'key_void' });
});
