import { randomUUID } from 'node:crypto';
import { agentRoutes, staffAgentRoutes } from '@lcs/contracts/api/agents';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { securityRoutes } from '@lcs/contracts/api/security';
import { partnerRoutes } from '@lcs/contracts/api/topups';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, beforeAll, expect, it } from 'vitest';
import {
  approveWaiting,
  askCashOut,
  correct,
  expectBooksToAgree,
  newIban,
  TestBank,
} from '../../../testing/bank';
import { balancesOf } from '../../../testing/payments';
import { signInBySim } from '../../../testing/security';
import { codeOf, outcome, PIN, sharedWorld, tally } from '../../../testing/world';

const world = sharedWorld();
const reason = { reason: 'بعد المراجعة' };
let bank;
const staff = (route, { record }, body) => world.operator.call(route, { params: record, body });
const floatOf = async (agent) => (await agent.call(agentRoutes.me)).float;
const deposit = (agent, { user }, whole, key = undefined) =>
  agent.call(agentRoutes.deposit, {
    key,
    body: { to: user.phone, amount: dinars(whole), pin: PIN },
  });
const pickUp = (agent, { user }, pickupCode, key = undefined) =>
  agent.call(agentRoutes.pickup, { key, body: { from: user.walletNumber, pickupCode, pin: PIN } });
const settle = async (agent, key) =>
  (await agent.call(walletRoutes.settle, { params: { key } })).transaction;

async function readyPickup(customer = undefined, approver = world.operator) {
  const user = customer ?? (await world.citizen({ verified: true, balance: dinars(100) }));
  const params = await askCashOut(user, dinars(30), { method: 'cash' });
  await approver.call(cashOutRoutes.approve, { params, body: {} });
  return [user, (await user.call(cashOutRoutes.one, { params })).pickupCode, params];
}

beforeAll(async () => void (bank = await TestBank.open(world)));
afterEach(async () => {
  await expectBooksToAgree(world);
  await world.advance(DAY_MS);
});

it("appoints only the verified, and credits float with a top-up's thresholds", async () => {
  const citizen = await world.citizen();
  const body = { partnerId: bank.id, userId: citizen.user.id };
  expect(await codeOf(world.operator.call(staffAgentRoutes.appoint, { body }))).toBe(
    'agent_unverified',
  );
  expect(await tally([citizen.call(agentRoutes.me), deposit(citizen, world.operator, 1)])).toEqual({
    forbidden: 2,
  });

  const agent = await bank.appoint();
  expect((await citizen.call(partnerRoutes.list)).items).toMatchObject([{ hasAgent: true }]);
  const credit = (whole, bankRef) =>
    staff(staffAgentRoutes.creditFloat, agent, { amount: dinars(whole), bankRef });
  expect(await credit(20_000, 'FL-1')).toMatchObject({
    id: agent.record.id,
    float: dinars(20_000),
  });
  expect(await codeOf(credit(1, 'fl 1'))).toBe('bank_ref_used');
  expect(await credit(1, 'FL-2')).toMatchObject({ float: dinars(20_000), isCreditWaiting: true });
  await approveWaiting(world, agent.record.id);
  expect([await floatOf(agent), await balancesOf(agent)]).toEqual([dinars(20_001), [0]]);
});

it('moves float to a wallet once, with a receipt for both, outside the personal limit', async () => {
  const [agent, customer, key] = [
    await bank.appoint(dinars(200_000)),
    await world.citizen(),
    randomUUID(),
  ];
  expect(await agent.call(agentRoutes.lookUp, { body: { to: customer.user.phone } })).toEqual({
    maskedName: 'سالم ع•••',
  });
  const [first, again] = await Promise.all([1, 2].map(() => deposit(agent, customer, 60_000, key)));
  expect([again, await settle(agent, key)]).toEqual([first, first]);
  expect(await customer.call(walletRoutes.receipt, { params: first })).toMatchObject({
    change: dinars(60_000),
    ref: first.ref,
  });
  expect((await customer.call(noticeRoutes.list)).items[0]).toMatchObject({
    kind: 'topup_credited',
  });
  expect(await agent.call(walletRoutes.wallet)).toMatchObject({ balance: 0, spentToday: 0 });
  expect((await agent.call(walletRoutes.history)).items).toEqual([]);

  expect(await outcome(deposit(agent, customer, 40_001))).toMatchObject({
    code: 'limit_exceeded',
    remaining: dinars(40_000),
  });
  expect(await codeOf(deposit(agent, customer, 140_001))).toBe('insufficient_balance');
  expect(await codeOf(deposit(agent, agent, 1))).toBe('invalid');
  await staff(staffAgentRoutes.setLimit, agent, { dailyLimit: dinars(101_000) });
  await deposit(agent, customer, 41_000);

  await correct(world, { kind: 'take_back', recordId: first.id, amount: dinars(54_000) });
  expect([await floatOf(agent), await balancesOf(customer)]).toEqual([
    dinars(153_000),
    [dinars(47_000)],
  ]);
});

it('pays a pickup once between two agents and the desk', async () => {
  const agents = [await bank.appoint(), await bank.appoint()];
  const [customer, pickupCode, params] = await readyPickup();
  const race = [
    ...agents.map((agent) => pickUp(agent, customer, pickupCode)),
    world.secondOperator.call(cashOutRoutes.handOver, { params, body: { pickupCode } }),
  ];
  expect(await tally(race)).toMatchObject({ ok: 1 });
  expect(await outcome(pickUp(agents[0], customer, pickupCode))).toMatchObject({
    code: 'pickup_paid',
    amount: dinars(30),
  });
});

it('settles a lost reply to a pickup, so that the cash is neither withheld nor given twice', async () => {
  const [agent, landed, lost] = [await bank.appoint(), randomUUID(), randomUUID()];
  const [customer, code, cashOut] = await readyPickup();
  const [, otherCode] = await readyPickup(customer);
  const body = { from: customer.user.phone, pickupCode: code };
  expect(await agent.call(agentRoutes.lookUpPickup, { body })).toEqual({
    maskedName: 'سالم ع•••',
    amount: dinars(30),
  });
  expect(await settle(agent, lost)).toBeNull();
  expect(await codeOf(pickUp(agent, customer, code, lost))).toBe('key_void');

  const paid = await pickUp(agent, customer, code, landed);
  expect(paid).toMatchObject({
    id: cashOut.id,
    status: 'paid',
    amount: dinars(30),
    pickupCode: null,
  });
  expect(await pickUp(agent, customer, code, landed)).toEqual(paid);
  const params = await settle(agent, landed);
  expect(await agent.call(agentRoutes.me)).toMatchObject({
    float: dinars(30),
    toHandOver: [{ id: params.id, change: dinars(30), cashOutId: paid.id }],
  });
  expect(await agent.call(agentRoutes.movement, { params: paid })).toMatchObject({
    id: params.id,
    handedOverAt: null,
  });
  await agent.call(agentRoutes.handedOver, { params, body: {} });
  expect((await agent.call(agentRoutes.me)).toHandOver).toEqual([]);
  expect(await codeOf(pickUp(agent, customer, otherCode))).toBe('ok');
});

it('gives five tries at a code and then refunds, and pays nothing from a frozen wallet', async () => {
  const agent = await bank.appoint();
  const [customer, code] = await readyPickup();
  const wrong = code === '00000000' ? '00000001' : '00000000';
  for (const triesLeft of [4, 3, 2, 1])
    expect(await outcome(pickUp(agent, customer, wrong))).toMatchObject({
      code: 'wrong_pickup_code',
      triesLeft,
    });
  expect(await codeOf(pickUp(agent, customer, wrong))).toBe('pickup_locked');
  expect([await codeOf(pickUp(agent, customer, code)), await balancesOf(customer)]).toEqual([
    'no_pickup',
    [dinars(100)],
  ]);

  const [, next] = await readyPickup(customer);
  await customer.call(securityRoutes.freeze);
  expect([await codeOf(pickUp(agent, customer, next)), await floatOf(agent)]).toEqual([
    'owner_frozen',
    0,
  ]);
});

it('keeps an agent from their own pickup, and from one that they approved', async () => {
  const agent = await bank.appoint(dinars(100));
  await deposit(await bank.appoint(dinars(100)), agent, 100);
  expect(await codeOf(pickUp(agent, ...(await readyPickup(agent)).slice(0, 2)))).toBe('own_case');

  const { db, sessions } = world.context;
  const powers = { role: 'operator', desks: ['finance'] };
  await db.updateTable('users').set(powers).where('id', '=', agent.user.id).execute();
  const both = world.resume({ ...agent, token: await sessions.create(db, agent.user.id) });
  const [customer, code] = await readyPickup(undefined, both);
  expect(await codeOf(pickUp(both, customer, code))).toBe('approver_cannot_pay');
});

it('adds up a day sheet for each day', async () => {
  const agent = await bank.appoint(dinars(500));
  await world.advance(DAY_MS);
  const day = libyanDay(world.now);
  const [customer, code] = await readyPickup();
  for (const whole of [100, 20]) await deposit(agent, customer, whole);
  await pickUp(agent, customer, code);
  await bank.post([agent.record.ref, dinars(7)]);
  await world.advance(DAY_MS);
  expect(await agent.call(agentRoutes.daySheet, { query: { day } })).toEqual({
    day,
    opening: dinars(500),
    deposits: dinars(120),
    depositCount: 2,
    pickups: dinars(30),
    pickupCount: 1,
    otherChanges: dinars(7),
    closing: dinars(417),
  });
  expect(
    (await agent.call(agentRoutes.movements, { query: { day } })).items.map(({ kind }) => kind),
  ).toEqual(['float_in', 'pickup', 'deposit', 'deposit']);
  expect(await agent.call(agentRoutes.daySheet)).toMatchObject({
    opening: dinars(417),
    deposits: 0,
    closing: dinars(417),
  });
});

it('stops at a suspension or a freeze', async () => {
  const [agent, customer] = [await bank.appoint(dinars(100)), await world.citizen()];
  await staff(staffAgentRoutes.suspend, agent, reason);
  expect(await codeOf(deposit(agent, customer, 1))).toBe('agent_suspended');
  await staff(staffAgentRoutes.appoint, agent, { partnerId: bank.id, to: agent.user.phone });
  await deposit(agent, customer, 1);
  await agent.call(securityRoutes.freeze);
  expect(await codeOf(deposit(agent, customer, 1))).toBe('frozen');
});

it('pays float back like a cash-out, which both ending and deletion wait for', async () => {
  const agent = await bank.appoint(dinars(100));
  expect(await agent.call(privacyRoutes.deleteMe, { body: { pin: PIN } })).toMatchObject({
    status: 'closing',
  });
  const end = () => codeOf(staff(staffAgentRoutes.end, agent, reason));
  async function payOut() {
    await staff(staffAgentRoutes.payOutFloat, agent, {
      amount: dinars(100),
      iban: newIban(),
      accountName: 'نوري',
    });
    await approveWaiting(world, agent.record.id);
    return (await agent.call(cashOutRoutes.list)).items[0];
  }
  expect(await end()).toBe('agent_has_float');
  await world.operator.call(cashOutRoutes.bounce, { params: await payOut(), body: reason });
  expect(await floatOf(agent)).toBe(dinars(100));
  const { ref } = await payOut();
  expect(await end()).toBe('agent_has_float');
  await bank.post([ref, -dinars(100)]);
  expect(await end()).toBe('ok');
  await world.advance(DAY_MS);
  expect(await codeOf(agent.call(agentRoutes.me))).toBe('signed_out');
});

it('suspends an ended agent whose float comes back, so that it can be paid out', async () => {
  const [agent, customer] = [await bank.appoint(dinars(100)), await world.citizen()];
  const { id: recordId } = await deposit(agent, customer, 100);
  await staff(staffAgentRoutes.end, agent, reason);
  await correct(world, { kind: 'take_back', recordId, amount: dinars(90) });
  expect(await staff(staffAgentRoutes.one, agent)).toMatchObject({
    status: 'suspended',
    float: dinars(90),
  });
});

it("frees none of the day's limit when a payout of float is refunded", async () => {
  const [agent, customer] = [await bank.appoint(dinars(300)), await world.citizen()];
  await deposit(agent, customer, 100);
  const payout = { amount: dinars(100), iban: newIban(), accountName: 'نوري' };
  await staff(staffAgentRoutes.payOutFloat, agent, payout);
  await approveWaiting(world, agent.record.id);
  const [params] = (await agent.call(cashOutRoutes.list)).items;
  await world.operator.call(cashOutRoutes.reject, { params, body: reason });
  expect(await agent.call(agentRoutes.me)).toMatchObject({ depositedToday: dinars(100) });
});

it("makes a first PIN wait when an agent's float came before the session", async () => {
  const [agent, accomplice] = [await bank.appoint(dinars(300)), await world.citizen()];
  const wallet = world.context.db.updateTable('wallets').where('userId', '=', agent.user.id);
  await wallet.set({ pinHash: null }).execute();
  await world.advance(DAY_MS);
  const thief = await signInBySim(world, agent.user.phone);
  await thief.call(securityRoutes.setPin, { body: { pin: PIN } });
  expect(await codeOf(deposit(thief, accomplice, 300))).toBe('frozen');
});

it("logs a reading of an agent's movements", async () => {
  const agent = await bank.appoint();
  await staff(staffAgentRoutes.movements, agent);
  const query = { userId: agent.user.id, only: 'reads' };
  expect(await world.operator.call(oversightRoutes.auditLog, { query })).toMatchObject({
    items: [{ action: 'lookup.history' }],
  });
});
