import { randomUUID } from 'node:crypto';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { partnerRoutes, topUpRoutes } from '@lcs/contracts/api/topups';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { TOPUP_OPEN_DAYS } from '@lcs/contracts/rules/funding';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { checkLedger } from '../../../ledger/check';
import { approveWaiting } from '../../../testing/bank';
import { IBAN } from '../../../testing/payments';
import { outcome, sharedWorld, tally } from '../../../testing/world';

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
  const both = [credit(first, { bankRef: 'FT-2002' }), credit(second, { bankRef: ' ft ٢٠٠٢' })];
  expect(await tally(both)).toEqual({ ok: 1, bank_ref_used: 1 });
  expect(await balanceOf(user)).toBe(dinars(100));
});

it('needs a second operator past 20,000 a day to one user, even under a race', async () => {
  const user = await world.citizen();
  await credit(await ask(user, dinars(10_000)));
  const two = [await ask(user, dinars(10_000)), await ask(user, dinars(10_000))];
  const entered = await Promise.all(two.map((topUp) => credit(topUp)));
  expect(entered.map(({ status }) => status).sort()).toEqual(['awaiting_approval', 'credited']);
  expect(await balanceOf(user)).toBe(dinars(20_000));

  const waiting = entered.find(({ status }) => status === 'awaiting_approval');
  expect(await outcome(credit(await ask(user), { bankRef: waiting.bankRef }))).toMatchObject({
    code: 'bank_ref_used',
  });
  expect(await outcome(user.call(topUpRoutes.cancel, { params: waiting }))).toMatchObject({
    code: 'conflict',
  });
  expect(await outcome(approve(waiting, world.operator))).toMatchObject({ code: 'own_case' });
  expect(await outcome(approve(waiting, world.secondOperator, { amount: 1 }))).toMatchObject({
    code: 'conflict',
  });
  expect(await tally([1, 2].map(() => approve(waiting, world.secondOperator)))).toEqual({
    ok: 1,
    conflict: 1,
  });
  expect(await balanceOf(user)).toBe(dinars(30_000));

  await world.advance(DAY_MS);
  expect(await credit(await ask(user))).toMatchObject({ status: 'credited' });
});

it('needs a second operator past 100,000 a day from one operator', async () => {
  for (let count = 0; count < 5; count++)
    expect(await credit(await ask(await world.citizen(), dinars(20_000)))).toMatchObject({
      status: 'credited',
    });
  const user = await world.citizen();
  const topUp = await ask(user, 1);
  const { status, bankRef } = await credit(topUp);
  expect(status).toBe('awaiting_approval');

  const body = { reason: 'المبلغ لا يطابق الكشف' };
  expect(
    await world.secondOperator.call(topUpRoutes.sendBack, { params: topUp, body }),
  ).toMatchObject({ status: 'sent_back', ...body });
  expect(await credit(topUp, { bankRef }, world.secondOperator)).toMatchObject({
    status: 'credited',
  });
});

it('holds more than was asked, and tells its owner no amount until it is credited', async () => {
  const user = await world.citizen();
  const topUp = await ask(user, dinars(150));
  const beingChecked = { status: 'awaiting_approval', arrivedAmount: null };
  const shown = () => user.call(topUpRoutes.one, { params: topUp });
  await credit(topUp, { amount: dinars(15_000), bankRef: 'SLIP-9' });
  expect(await shown()).toMatchObject(beingChecked);

  const { items } = await world.secondOperator.call(approvalRoutes.list);
  const params = items.find(({ targetId }) => targetId === topUp.id);
  expect(params.facts.map(({ amount }) => amount).filter(Boolean)).toEqual([15_000_000, 150_000]);
  await world.secondOperator.call(approvalRoutes.reject, {
    params,
    body: { reason: 'صفران زائدان' },
  });
  expect(await shown()).toMatchObject(beingChecked);
  expect(await world.operator.call(topUpRoutes.slip, { params: topUp })).toMatchObject({
    status: 'sent_back',
    reason: 'صفران زائدان',
  });
  await credit(topUp, { bankRef: 'SLIP-9' });
  expect(await shown()).toMatchObject({ status: 'credited', arrivedAmount: dinars(150) });
});

it('expires an unpaid top-up, and still credits its money', async () => {
  const user = await world.citizen();
  const topUp = await ask(user);
  await world.advance(TOPUP_OPEN_DAYS * DAY_MS);
  expect(await user.call(topUpRoutes.one, { params: topUp })).toMatchObject({ status: 'expired' });
  await credit(topUp, { bankRef: 'LATE-1' });
  expect(await balanceOf(user)).toBe(dinars(100));
  expect(await world.operator.call(topUpRoutes.queue, { query: { q: 'late 1' } })).toMatchObject({
    items: [{ id: topUp.id, operator: { id: world.operator.user.id } }],
    total: 1,
  });
});

it('finds a cancelled reference however it is typed, and still credits its money', async () => {
  const user = await world.citizen();
  const topUp = await ask(user);
  expect(await user.call(topUpRoutes.cancel, { params: topUp })).toMatchObject({
    status: 'cancelled',
  });
  const typedRef = `${topUp.ref.slice(0, 4)} ${topUp.ref.slice(4)}`.toLowerCase();
  for (const q of [typedRef, user.user.phone.replace('+218', '0'), user.user.walletNumber])
    expect((await world.operator.call(topUpRoutes.queue, { query: { q } })).items).toMatchObject([
      { id: topUp.id, customer: { phone: user.user.phone } },
    ]);
  await credit(topUp);
  expect(await balanceOf(user)).toBe(dinars(100));
});

it('keeps strangers out, and operators away from their own top-ups', async () => {
  const [user, other] = [await world.citizen(), await world.citizen()];
  const params = await ask(user);
  const pried = [
    other.call(topUpRoutes.one, { params }),
    other.call(topUpRoutes.cancel, { params }),
  ];
  expect(await tally(pried)).toEqual({ not_found: 2 });
  expect(await outcome(credit(params, {}, user))).toMatchObject({ code: 'forbidden' });
  const own = [await ask(world.operator), await ask(world.operator, dinars(30_000))];
  expect(await tally(own.map((topUp) => credit(topUp)))).toEqual({ own_case: 2 });
});

it('starts with no partners, and lists those that staff add by city', async () => {
  const user = await world.citizen();
  const listed = async (query = {}) => (await user.call(partnerRoutes.list, { query })).items;
  expect(await listed()).toEqual([]);
  const words = {
    name: { ar: 'وكيل', en: 'Agent' },
    directions: { ar: 'السوق', en: 'The market' },
  };
  const body = { kind: 'agent', city: 'benghazi', ...words };
  expect(await outcome(user.call(partnerRoutes.add, { body }))).toMatchObject({
    code: 'forbidden',
  });
  const params = await world.operator.call(partnerRoutes.add, { body });
  await approveWaiting(world, params.id);
  expect(await listed({ city: 'benghazi' })).toMatchObject([body]);
  expect(await listed({ city: 'tripoli' })).toEqual([]);

  await world.operator.call(partnerRoutes.change, { params, body: { kind: 'bank', ...words } });
  await approveWaiting(world, params.id);
  expect(await listed({ city: 'tripoli' })).toMatchObject([{ kind: 'bank', city: null }]);
  await world.operator.call(partnerRoutes.remove, { params });
  expect(await listed()).toEqual([]);
});

it('shows users nothing of a partner that a second operator has not approved', async () => {
  const user = await world.citizen();
  const listed = async () => (await user.call(partnerRoutes.list)).items;
  const name = { ar: 'مصرف', en: 'Bank' };
  const body = { kind: 'bank', name, directions: name, iban: IBAN };
  const params = await world.operator.call(partnerRoutes.add, { body });
  expect([params.isWaiting, await listed()]).toEqual([true, []]);
  await approveWaiting(world, params.id);
  expect(await world.operator.call(partnerRoutes.change, { params, body })).toMatchObject({
    isWaiting: false,
  });

  const iban = 'LY30999000000000000000001';
  const words = { ...name, en: `Pay into ${iban}` };
  for (const change of [
    { iban: undefined },
    { iban },
    { accountName: iban },
    { directions: words },
    { name: words },
    { hours: words },
  ]) {
    const before = await listed();
    await world.operator.call(partnerRoutes.change, { params, body: { ...body, ...change } });
    expect(await listed()).toEqual(before);
    const { facts } = await approveWaiting(world, params.id);
    expect(JSON.stringify(facts)).toContain(Object.values(change)[0] ? iban : IBAN);
    expect(await listed()).toMatchObject([
      { ...body, ...change, iban: { ...body, ...change }.iban ?? null },
    ]);
  }

  await world.operator.call(partnerRoutes.change, { params, body });
  await world.operator.call(partnerRoutes.remove, { params });
  const { items } = await world.secondOperator.call(approvalRoutes.list);
  expect(items.map(({ targetId }) => targetId)).not.toContain(params.id);
});

it("logs a search of the queue for one person's top-ups", async () => {
  const { user } = await world.citizen({ balance: 1000 });
  await world.operator.call(topUpRoutes.queue, { query: { q: user.phone } });
  const query = { userId: user.id, only: 'reads' };
  expect(await world.operator.call(oversightRoutes.auditLog, { query })).toMatchObject({
    items: [{ action: 'lookup.history', operator: { id: world.operator.user.id } }],
  });
});
