import { randomUUID } from 'node:crypto';
import { partnerRoutes, topUpRoutes } from '@lcs/contracts/api/topups';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { checkLedger } from '../../ledger/check';
import { outcome, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();
const ask = (user, amount = dinars(100)) => user.call(topUpRoutes.request, { body: { amount } });
const credit = ({ id, amount }, body = {}, operator = world.operator) =>
  operator.call(topUpRoutes.credit, {
    params: { id },
    body: { amount, bankRef: randomUUID(), ...body },
  });
const approve = ({ id }, operator, body = {}) =>
  operator.call(topUpRoutes.approve, { params: { id }, body });
const balanceOf = async (user) => (await user.call(walletRoutes.wallet)).balance;

afterEach(async () => {
  expect(await checkLedger(world.context.db)).toMatchObject({ balanced: true });
  await world.advance(DAY_MS);
});

it('credits what really arrived, once, even when two operators race', async () => {
  const user = await world.citizen();
  const topUp = await ask(user);
  const both = [world.operator, world.secondOperator].map((operator) =>
    credit(topUp, { amount: dinars(95) }, operator),
  );
  expect(await tally(both)).toEqual({ ok: 1, conflict: 1 });
  expect(await balanceOf(user)).toBe(dinars(95));
  expect(await user.call(topUpRoutes.one, { params: topUp })).toMatchObject({
    status: 'credited',
    amount: dinars(100),
    arrivedAmount: dinars(95),
  });
});

it('takes a bank reference once, however it is typed', async () => {
  const user = await world.citizen();
  const [first, second] = [await ask(user), await ask(user)];
  const both = [credit(first, { bankRef: 'FT123' }), credit(second, { bankRef: ' ft ١٢٣' })];
  expect(await tally(both)).toEqual({ ok: 1, bank_ref_used: 1 });
  expect(await balanceOf(user)).toBe(dinars(100));
});
