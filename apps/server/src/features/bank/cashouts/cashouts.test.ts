import { randomUUID } from 'node:crypto';
import { cashOutRoutes as routes } from '@lcs/contracts/api/cashouts';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, describe, expect, it } from 'vitest';
import { account } from '../../../ledger/accounts';
import { checkLedger } from '../../../ledger/check';
import { move } from '../../../ledger/posting';
import { outcome, PIN, sharedWorld, tally } from '../../../testing/world';

const world = sharedWorld();
const IBAN = 'LY83 0020 4800 0020 1001 2036 1';
const BANK = { method: 'bank', iban: IBAN };
const REASON = { reason: 'الاسم لا يطابق الحساب' };

async function earner(giftBalance = dinars(100), options = {}) {
  const user = await world.citizen(options);
  const legs = move(giftBalance, account.bank, account.gifts(user.user.id));
  await world.context.ledger.post({ type: 'gift', amount: giftBalance, legs });
  return user;
}
const ask = (user, body = {}, key = randomUUID()) =>
  user.call(routes.request, {
    key,
    body: { amount: dinars(30), method: 'cash', pin: PIN, ...body },
  });
/** One operator approves, with a reason since these tests share an IBAN, and another does the rest. */
const staff = (route, { id }, body = undefined, operator = undefined) =>
  route === routes.approve
    ? (operator ?? world.operator).call(route, { params: { id }, body: body ?? REASON })
    : (operator ?? world.secondOperator).call(route, { params: { id }, body: body ?? {} });
const read = (user, { id }) => user.call(routes.one, { params: { id } });
const cancel = (user, { id }) => user.call(routes.cancel, { params: { id } });
const walletOf = (user) => user.call(walletRoutes.wallet);

async function readyPickup() {
  const user = await earner();
  const asked = await ask(user);
  await staff(routes.approve, asked);
  return { user, pickup: await read(user, asked) };
}

afterEach(async () => {
  const { db } = world.context;
  expect(await checkLedger(db)).toMatchObject({ balanced: true });
  const open = await db
    .selectFrom('cashouts')
    .select('amount')
    .where('status', 'in', ['requested', 'approved'])
    .execute();
  const held = await db
    .selectFrom('accounts')
    .select('balance')
    .where('id', '=', account.heldCashOuts)
    .executeTakeFirstOrThrow();
  expect(held.balance).toBe(open.reduce((sum, { amount }) => sum + amount, 0));
});

describe('asking', () => {
  it('holds the money once for a repeated request, and counts it toward the daily limit', async () => {
    const user = await earner();
    const key = randomUUID();
    const [first, second] = await Promise.all([ask(user, {}, key), ask(user, {}, key)]);
    expect(second).toEqual(first);
    expect(first).toMatchObject({ status: 'requested', source: 'giftBalance', pickupCode: null });
    expect(await walletOf(user)).toMatchObject({ giftBalance: dinars(70), spentToday: dinars(30) });
    expect(await user.call(walletRoutes.receipt, { params: first })).toMatchObject({
      ref: first.ref,
      link: `/wallet/cashout/${first.id}`,
    });
  });

  it('takes 20 LYD and no less, and no more than there is', async () => {
    const user = await earner(dinars(50));
    expect(await outcome(ask(user, { amount: dinars(20) - 1 }))).toMatchObject({
      code: 'below_minimum',
      minimum: dinars(20),
    });
    for (const amount of [0, -1, 0.1])
      expect(await outcome(ask(user, { amount }))).toMatchObject({ code: 'invalid' });
    const three = Array.from({ length: 3 }, () => ask(user, { amount: dinars(20) }));
    expect(await tally(three)).toEqual({ ok: 2, insufficient_balance: 1 });
  });

  it('lets only verified users draw on the main balance, within the daily limit', async () => {
    const source = 'balance';
    const unverified = await world.citizen({ balance: dinars(100) });
    expect(await outcome(ask(unverified, { source }))).toMatchObject({
      code: 'balance_needs_verification',
    });
    const user = await world.citizen({ balance: dinars(60_000), verified: true });
    const asked = await ask(user, { source, amount: dinars(50_000) });
    expect(await outcome(ask(user, { source }))).toMatchObject({ code: 'limit_exceeded' });
    await staff(routes.reject, asked, REASON);
    expect(await walletOf(user)).toMatchObject({ balance: dinars(60_000), giftBalance: 0 });
  });

  it('lets a closing account take both balances, however small', async () => {
    const user = await earner(700, { balance: 1 });
    const { db, personalData } = world.context;
    await db
      .updateTable('users')
      .set({ status: 'closing', name: '' })
      .where('id', '=', user.user.id)
      .execute();
    const rest = { amount: 1, source: 'balance', ...BANK };
    expect(await outcome(ask(user, rest))).toMatchObject({ field: 'accountName' });
    const both = [
      await ask(user, { amount: 700 }),
      await ask(user, { ...rest, accountName: 'سالم' }),
    ];
    expect(await walletOf(user)).toMatchObject({ balance: 0, giftBalance: 0 });
    for (const params of both) {
      const { risk } = await world.operator.call(routes.slip, { params });
      expect(risk.flags).toEqual(['closing_account']);
      expect(await outcome(staff(routes.approve, params, {}))).toMatchObject({
        cause: 'reason_for_flagged',
      });
    }

    const own = personalData.find(({ section }) => section === 'cashouts');
    expect(await own?.holdsMoney?.(db, user.user.id)).toBe(true);
    for (const each of both) await cancel(user, each);
    expect(await own?.holdsMoney?.(db, user.user.id)).toBe(false);
  });

  it.each([
    [IBAN, 'ok'],
    [`IBAN: ${IBAN}`, 'ok'],
    ['\u202Aly٨٣ 0020 4800 0020 1001 2036 ١\u202C', 'ok'],
    ['LY30 9990 0000 0000 0000 0000 1', 'ok'],
    [IBAN.replace('LY83', 'LY84'), 'iban_mistyped'],
    ['TN59 1000 6035 1835 9847 8831', 'iban_foreign'],
    [IBAN.slice(0, -1), 'iban_length'],
    [undefined, 'required'],
  ])('reads the IBAN %s as %s', async (iban, result) => {
    const { code, cause } = await outcome(ask(await earner(), { method: 'bank', iban }));
    expect(cause ?? code).toBe(result);
  });

  it('saves an IBAN once, when asked, and only for its owner', async () => {
    const [user, other] = [await earner(), await world.citizen()];
    await ask(user, BANK);
    expect((await user.call(routes.ibans)).items).toEqual([]);
    await ask(user, { ...BANK, saveIban: true });
    await ask(user, { ...BANK, saveIban: true, accountName: 'سالم محمد علي' });
    const { items } = await user.call(routes.ibans);
    expect(items).toMatchObject([{ iban: IBAN.replaceAll(' ', ''), accountName: 'سالم محمد علي' }]);
    const params = items[0];
    expect(await outcome(other.call(routes.forgetIban, { params }))).toMatchObject({
      code: 'not_found',
    });
    await user.call(routes.forgetIban, { params });
    expect((await user.call(routes.ibans)).items).toEqual([]);
  });
});

describe('refunds', () => {
  it('refunds once when two operators reject at once', async () => {
    const user = await earner();
    const asked = await ask(user);
    const both = [world.operator, world.secondOperator].map((operator) =>
      staff(routes.reject, asked, REASON, operator),
    );
    expect(await tally(both)).toEqual({ ok: 1, conflict: 1 });
    expect(await walletOf(user)).toMatchObject({ giftBalance: dinars(100), balance: 0 });
    expect(
      (await user.call(noticeRoutes.list)).items.filter(({ kind }) => kind.startsWith('cashout')),
    ).toMatchObject([{ kind: 'cashout_rejected', params: REASON }]);
  });

  it('lets exactly one of a cancel and an approval win', async () => {
    const user = await earner();
    const asked = await ask(user);
    expect(await tally([cancel(user, asked), staff(routes.approve, asked)])).toEqual({
      ok: 1,
      conflict: 1,
    });
    const { status } = await read(user, asked);
    expect((await walletOf(user)).giftBalance).toBe(dinars(status === 'cancelled' ? 100 : 70));
    expect(await outcome(cancel(user, asked))).toMatchObject({ code: 'conflict' });
  });

  it('pays a deposit after approval, and refunds it once if it bounces', async () => {
    const user = await earner();
    const asked = await ask(user, BANK);
    const paid = { bankRef: 'OUT-1' };
    expect(await outcome(staff(routes.deposit, asked, paid))).toMatchObject({ code: 'conflict' });
    await staff(routes.approve, asked);
    await world.advance(8 * DAY_MS);
    expect(await outcome(staff(routes.deposit, asked, paid, world.operator))).toMatchObject({
      code: 'approver_cannot_pay',
    });
    expect(await staff(routes.deposit, asked, paid)).toMatchObject({ status: 'paid', ...paid });
    expect(await outcome(staff(routes.reject, asked, REASON))).toMatchObject({ code: 'conflict' });

    const next = await staff(routes.approve, await ask(user, BANK));
    expect(await outcome(staff(routes.deposit, next, paid))).toMatchObject({
      code: 'bank_ref_used',
    });
    expect(await staff(routes.bounce, asked, REASON, world.operator)).toMatchObject({
      status: 'paid',
    });
    const bounces = [asked, asked, next].map((each) => staff(routes.bounce, each, REASON));
    expect(await tally(bounces)).toEqual({ ok: 2, conflict: 1 });
    expect((await walletOf(user)).giftBalance).toBe(dinars(100));
  });
});

describe('cash pickup', () => {
  it('shows the code to its owner alone, and it works once', async () => {
    const { user, pickup } = await readyPickup();
    const { pickupCode } = pickup;
    expect(pickupCode).toMatch(/^\d{8}$/);
    const queue = await world.operator.call(routes.queue, { query: { q: user.user.phone } });
    expect(queue.items).toMatchObject([{ id: pickup.id }]);
    expect(JSON.stringify(queue)).not.toContain(pickupCode);
    expect(await outcome(read(world.operator, pickup))).toMatchObject({ code: 'not_found' });
    expect(await outcome(staff(routes.deposit, pickup, { bankRef: 'X' }))).toMatchObject({
      code: 'conflict',
    });

    expect(await outcome(staff(routes.handOver, pickup, pickup, world.operator))).toMatchObject({
      code: 'approver_cannot_pay',
    });
    const twice = [1, 2].map(() => staff(routes.handOver, pickup, { pickupCode }));
    expect(await tally(twice)).toEqual({ ok: 1, conflict: 1 });
    expect(await read(user, pickup)).toMatchObject({ status: 'paid', pickupCode: null });
    const log = await world.context.db
      .selectFrom('auditLog')
      .selectAll()
      .where('targetId', '=', pickup.id)
      .orderBy('id')
      .execute();
    expect(log.map(({ action }) => action)).toEqual(['cashout.approve', 'cashout.pay']);
    expect(JSON.stringify(log)).not.toContain(pickupCode);
  });

  it('gives staff five tries, even in parallel, then refunds the owner at once', async () => {
    const { user, pickup } = await readyPickup();
    expect(pickup.isPickupLocked).toBe(false);
    const wrong = { pickupCode: pickup.pickupCode === '00000000' ? '00000001' : '00000000' };
    const guesses = Array.from({ length: 8 }, () => staff(routes.handOver, pickup, wrong));
    expect(await tally(guesses)).toEqual({ wrong_pickup_code: 4, pickup_locked: 4 });
    expect(await outcome(staff(routes.handOver, pickup, pickup))).toMatchObject({
      code: 'pickup_locked',
    });
    const { items } = await user.call(noticeRoutes.list);
    expect(items.filter(({ kind }) => kind === 'cashout_locked')).toMatchObject([
      { params: { amount: pickup.amount }, link: `/wallet/cashout/${pickup.id}` },
    ]);
    expect(await read(user, pickup)).toMatchObject({ status: 'locked', isPickupLocked: true });
    expect((await walletOf(user)).giftBalance).toBe(dinars(100));
  });

  it('refunds a code left unused for 7 days', async () => {
    const { user, pickup } = await readyPickup();
    await world.advance(7 * DAY_MS - 1);
    expect(await read(user, pickup)).toMatchObject({ status: 'approved' });
    await world.advance(1);
    await world.advance(1);
    expect(await read(user, pickup)).toMatchObject({ status: 'expired', pickupCode: null });
    expect((await walletOf(user)).giftBalance).toBe(dinars(100));
    expect(await outcome(staff(routes.handOver, pickup, pickup))).toMatchObject({
      code: 'conflict',
    });
  });

  it('pays nothing out of a frozen wallet', async () => {
    const { user, pickup } = await readyPickup();
    const waiting = await ask(user);
    await tally(Array.from({ length: 5 }, () => ask(user, { pin: '905172' })));
    expect(await outcome(ask(user))).toMatchObject({ code: 'frozen' });
    expect(
      await tally([staff(routes.approve, waiting), staff(routes.handOver, pickup, pickup)]),
    ).toEqual({ owner_frozen: 2 });
  });
});

it('keeps strangers out, and operators away from their own cash-outs', async () => {
  const [user, other] = [await earner(), await world.citizen()];
  const asked = await ask(user);
  expect(await tally([read(other, asked), cancel(other, asked)])).toEqual({ not_found: 2 });
  expect((await other.call(routes.list)).items).toEqual([]);
  expect(await outcome(staff(routes.approve, asked, {}, user))).toMatchObject({
    code: 'forbidden',
  });

  const own = await earner();
  const theirs = await ask(own);
  const { db, sessions } = world.context;
  await db
    .updateTable('users')
    .set({ role: 'operator', desks: ['finance'] })
    .where('id', '=', own.user.id)
    .execute();
  const asOperator = world.resume({ ...own, token: await sessions.create(db, own.user.id) });
  expect(
    await tally([
      staff(routes.approve, theirs, {}, asOperator),
      staff(routes.reject, theirs, REASON, asOperator),
    ]),
  ).toEqual({ own_case: 2 });
});
