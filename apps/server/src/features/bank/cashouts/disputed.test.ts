import { agentRoutes } from '@lcs/contracts/api/agents';
import { cashOutRoutes as routes } from '@lcs/contracts/api/cashouts';
import { mistakeRoutes } from '@lcs/contracts/api/mistakes';
import { payoutRoutes } from '@lcs/contracts/api/payouts';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { approveWaiting, askCashOut, expectBooksToAgree, TestBank } from '../../../testing/bank';
import { PIN } from '../../../testing/bareWallets';
import { send } from '../../../testing/payments';
import { codeOf, sharedWorld, tally } from '../../../testing/world';

const world = sharedWorld();
const SUM = dinars(100);
const staff = (route, params, body = { reason: 'بعد المراجعة' }) =>
  world.operator.call(route, { params, body });

/** The whole of a transfer is in its recipient's cash-out, with some money of their own. */
async function scam(method = 'bank') {
  const victim = await world.citizen({ balance: SUM });
  const thief = await world.citizen({ balance: dinars(30), verified: true });
  const transfer = await send(victim, thief, SUM);
  const params = await askCashOut(thief, dinars(130), { method });
  const report = () =>
    victim.call(mistakeRoutes.report, { params: transfer, body: { kind: 'scam' } });
  return { victim, thief, params, report, wallet: () => thief.call(walletRoutes.wallet) };
}

afterEach(() => expectBooksToAgree(world));

it('holds what a cancelled cash-out brings back, before any payment can take it', async () => {
  const { victim, thief, params, report, wallet } = await scam();
  await report();
  expect(await codeOf(staff(routes.approve, params))).toBe('cashout_disputed');
  expect(await tally([send(thief, victim, SUM), thief.call(routes.cancel, { params })])).toEqual({
    ok: 1,
    insufficient_balance: 1,
  });
  expect(await wallet()).toMatchObject({ balance: dinars(130), held: SUM });
});

it('drops an approved cash-out from its payout file, and holds it once it is rejected', async () => {
  const { params, report, wallet } = await scam();
  await staff(routes.approve, params);
  const make = (bank) => staff(payoutRoutes.make, undefined, { partnerId: bank.id });
  const bank = await TestBank.open(world);
  const file = await make(bank);
  await approveWaiting(world, file.id);
  await report();
  expect(await world.operator.call(routes.slip, { params })).toMatchObject({ isDisputed: true });
  expect(await codeOf(staff(payoutRoutes.export, file, { type: 'csv' }))).toBe('nothing_to_pay');
  expect(await codeOf(make(bank))).toBe('nothing_to_pay');
  expect(
    await codeOf(world.secondOperator.call(routes.deposit, { params, body: { bankRef: 'FT-1' } })),
  ).toBe('cashout_disputed');
  await staff(routes.reject, params);
  expect(await wallet()).toMatchObject({ held: SUM });
});

it('stops a pickup at the desk and at an agent, until staff lift the hold', async () => {
  const { thief, params, report } = await scam('cash');
  const agent = await (await TestBank.open(world)).appoint();
  await staff(routes.approve, params);
  const mistake = await report();
  const { pickupCode } = await thief.call(routes.one, { params });
  const handOver = () =>
    world.secondOperator.call(routes.handOver, { params, body: { pickupCode } });
  const body = { from: thief.user.walletNumber, pickupCode, pin: PIN };
  expect(await tally([handOver(), agent.call(agentRoutes.pickup, { body })])).toEqual({
    cashout_disputed: 2,
  });
  await staff(mistakeRoutes.liftHold, mistake);
  expect(await handOver()).toMatchObject({ status: 'paid' });
});

it('holds a pickup that expires, until the hold itself ends', async () => {
  const { params, report, wallet } = await scam('cash');
  await staff(routes.approve, params);
  await world.advance(DAY_MS / 24);
  await report();
  await world.advance(7 * DAY_MS - 60_000);
  expect(await wallet()).toMatchObject({ balance: dinars(130), held: SUM });
  await world.advance(DAY_MS);
  expect(await wallet()).toMatchObject({ held: 0 });
});
