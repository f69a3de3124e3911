import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { mistakeRoutes as routes } from '@lcs/contracts/api/mistakes';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { paymentRequestRoutes } from '@lcs/contracts/api/paymentRequests';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS, HOUR_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, describe, expect, it } from 'vitest';
import { checkLedger } from '../../ledger/check';
import { balancesOf, send } from '../../testing/payments';
import { codeOf, outcome, PIN, sharedWorld, tally } from '../../testing/world';
import { walletData } from './personalData';

const world = sharedWorld();
const heldBy = async (actor) => (await actor.call(walletRoutes.wallet)).held;
const report = (actor, { id }, kind = 'wrong_person') =>
  actor.call(routes.report, { params: { id }, body: { kind, explanation: 'رقم خطأ' } });
const caseFor = async (id) =>
  (await world.operator.call(routes.queue, { query: { limit: 50 } })).items.find(
    (item) => item.id === id,
  );

async function reported(amount = dinars(40), { recipient, meanwhile } = {}) {
  const sender = await world.citizen({ balance: amount, verified: true });
  recipient ??= await world.citizen();
  const params = { id: (await send(sender, recipient, amount, { note: 'إيجار' })).id };
  await meanwhile?.(recipient);
  const { id } = await report(sender, params);
  const reverse = (operator = world.operator, body = {}) =>
    operator.call(routes.reverse, { params: { id }, body });
  return {
    id,
    sender,
    recipient,
    params,
    giveBack: (actor = recipient, part) =>
      actor.call(routes.giveBack, { params, body: { pin: PIN, amount: part } }),
    object: (actor = recipient) => actor.call(routes.object, { params, body: { reason: 'دَين' } }),
    reverse,
    reverseByTwo: (body) =>
      reverse(world.operator, body).then(() => reverse(world.secondOperator, body)),
  };
}

afterEach(async () =>
  expect(await checkLedger(world.context.db)).toMatchObject({ balanced: true }),
);

it('tells the recipient, who can return it even past their own daily limit', async () => {
  const { sender, recipient, params, giveBack } = await reported(dinars(20_000));
  expect((await recipient.call(noticeRoutes.list)).items[0].kind).toBe('mistake_reported');
  expect((await recipient.call(walletRoutes.waiting)).reportedTransactionId).toBe(params.id);
  const reversal = await giveBack();
  expect(reversal).toMatchObject({ type: 'reversal', reversesId: params.id });
  expect(await balancesOf(sender, recipient)).toEqual([dinars(20_000), 0]);
  expect(await recipient.call(walletRoutes.wallet)).toMatchObject({ spentToday: 0, held: 0 });
  expect((await sender.call(routes.find, { params })).mistake).toMatchObject({
    status: 'returned',
    reversalId: reversal.id,
  });
  expect((await sender.call(walletRoutes.recentRecipients)).items).toEqual([]);
});

it('gives each side only its own steps, and a stranger none', async () => {
  const { sender, recipient, params, giveBack, object, reverse } = await reported();
  const stranger = await world.citizen();
  expect(await codeOf(report(sender, params))).toBe('transfer_reported');
  expect(await tally([report(recipient, params), reverse(sender)])).toEqual({ forbidden: 2 });
  expect(
    await tally([
      report(stranger, params),
      giveBack(stranger),
      giveBack(sender),
      object(sender),
      recipient.call(routes.withdraw, { params }),
    ]),
  ).toEqual({ not_found: 5 });
  expect(await stranger.call(routes.find, { params })).toEqual({ mistake: null, mayObject: false });
  expect(JSON.stringify(await recipient.call(routes.find, { params }))).not.toContain('رقم خطأ');
});

describe('a hold', () => {
  it('keeps what is left of the transfer, and leaves the rest of the wallet free', async () => {
    const meanwhile = (recipient) => send(recipient, world.operator, dinars(1));
    const { recipient } = await reported(dinars(4_000), { meanwhile });
    expect(await heldBy(recipient)).toBe(dinars(3_999));
    expect(await outcome(send(recipient, world.operator, 1))).toMatchObject({
      code: 'insufficient_balance',
      held: dinars(3_999),
    });
    await send(await world.citizen({ balance: 5 }), recipient, 5);
    expect(await tally([5, 5].map((amount) => send(recipient, world.operator, amount)))).toEqual({
      ok: 1,
      insufficient_balance: 1,
    });
  });

  it('never covers money that a payment racing the report has spent', async () => {
    const [sender, recipient] = [await world.citizen({ balance: 100 }), await world.citizen()];
    const transfer = await send(sender, recipient, 100);
    const spending = Array.from({ length: 5 }, () => outcome(send(recipient, world.operator, 10)));
    const [{ held }] = await Promise.all([report(sender, transfer, 'scam'), ...spending]);
    expect(await recipient.call(walletRoutes.wallet)).toMatchObject({ balance: held, held });
  });

  it('shrinks with each part return, and ends with the case', async () => {
    const { sender, recipient, params, giveBack } = await reported(dinars(40));
    await giveBack(recipient, dinars(10));
    await recipient.call(walletRoutes.refund, { params, body: { amount: dinars(5), pin: PIN } });
    expect((await sender.call(routes.find, { params })).mistake).toMatchObject({
      status: 'open',
      returned: dinars(15),
      held: dinars(25),
    });
    await sender.call(routes.withdraw, { params });
    expect(await heldBy(recipient)).toBe(0);
  });

  it("cannot pay another case's return", async () => {
    const recipient = await world.citizen();
    const payer = await world.citizen({ balance: 30 });
    const params = await send(payer, recipient, 30);
    await send(recipient, world.operator, 30);
    await reported(40, { recipient });
    const refund = recipient.call(walletRoutes.refund, { params, body: { amount: 1, pin: PIN } });
    expect(await codeOf(refund)).toBe('insufficient_balance');
  });

  it('is not placed when the recipient named the amount, and staff see that', async () => {
    const [payer, shop] = [await world.citizen({ balance: 100 }), await world.citizen()];
    const request = await shop.call(paymentRequestRoutes.create, {
      body: { to: payer.user.phone, amount: 10, note: 'خبز' },
    });
    const paid = await payer.call(paymentRequestRoutes.pay, {
      params: request,
      body: { pin: PIN },
    });
    const byCode = await send(payer, shop, 20, { isAskedFor: true });
    const { id } = await report(payer, paid);
    await report(payer, byCode);
    expect(await heldBy(shop)).toBe(0);
    expect(await caseFor(id)).toMatchObject({ isAskedFor: true, note: 'خبز' });
  });

  it("is placed by a report for 2 hours, and by 3 of one sender's in 30 days", async () => {
    const [sender, recipient] = [await world.citizen({ balance: 100 }), await world.citizen()];
    const [inTime, late] = [await send(sender, recipient, 1), await send(sender, recipient, 1)];
    const heldOf = async (transfer) =>
      (await report(sender, transfer ?? (await send(sender, recipient, 1)))).held;
    await world.advance(2 * HOUR_MS);
    expect(await heldOf(inTime)).toBe(1);
    await world.advance(1);
    expect([await heldOf(late), await heldOf(), await heldOf(), await heldOf()]).toEqual([
      0, 1, 1, 0,
    ]);
    await world.advance(30 * DAY_MS);
    expect(await heldOf()).toBe(1);
  });

  it('ends after 7 days, and staff can place and lift one', async () => {
    const { id, recipient } = await reported(40);
    const staff = (route, body = {}) => world.operator.call(route, { params: { id }, body });
    await world.advance(7 * DAY_MS - 1);
    expect(await heldBy(recipient)).toBe(40);
    await world.advance(1);
    await send(recipient, world.operator, 15);
    expect(await staff(routes.hold)).toMatchObject({ held: 25 });
    expect(await staff(routes.hold)).toMatchObject({ held: 25 });
    expect(await staff(routes.liftHold, { reason: 'ثبت الدَّين' })).toMatchObject({
      status: 'open',
      held: 0,
    });
    await send(recipient, world.operator, 25);
    expect(await staff(routes.hold)).toMatchObject({ held: 0, heldUntil: expect.any(String) });
  });
});

describe('a reversal', () => {
  it('waits 72 hours for an objection, and always takes two operators', async () => {
    const { id, sender, recipient, object, reverse } = await reported();
    await world.advance(72 * HOUR_MS - 1);
    expect(await codeOf(reverse())).toBe('recipient_may_object');
    await world.advance(1);
    expect(await codeOf(object())).toBe('objection_late');
    expect((await reverse()).status).toBe('awaiting_approval');
    expect(await codeOf(reverse())).toBe('own_case');
    expect(await codeOf(reverse(world.secondOperator, { amount: 1 }))).toBe('approval_waiting');
    expect(await caseFor(id)).toMatchObject({
      proposedAmount: dinars(40),
      firstOperator: { id: world.operator.user.id },
    });
    expect(await balancesOf(sender)).toEqual([0]);
    expect((await reverse(world.secondOperator)).status).toBe('reversed');
    expect(await balancesOf(sender, recipient)).toEqual([dinars(40), 0]);
    const log = world.context.db.selectFrom('auditLog').select('action').where('targetId', '=', id);
    expect(await log.orderBy('id').execute()).toEqual([
      { action: 'mistake.reverse.propose' },
      { action: 'mistake.reverse.approve' },
    ]);
  });

  it('recovers what is there, and can wait for the rest', async () => {
    const meanwhile = (recipient) => send(recipient, world.operator, 10);
    const { id, sender, recipient, object, reverse, reverseByTwo } = await reported(40, {
      meanwhile,
    });
    await object();
    expect(await caseFor(id)).toMatchObject({ objection: 'دَين', recoverable: 30 });
    expect(await codeOf(reverse())).toBe('recipient_cannot_cover');
    expect(await reverseByTwo({ amount: 30, staysOpen: true })).toMatchObject({
      status: 'contested',
      returned: 30,
    });
    await send(await world.citizen({ balance: 50 }), recipient, 50);
    expect(await codeOf(reverse(world.operator, { amount: 11 }))).toBe('return_too_large');
    expect((await reverseByTwo({ amount: 4 })).status).toBe('reversed');
    expect(await balancesOf(sender, recipient)).toEqual([34, 46]);
  });

  it('is approved from the common queue too, and then frees the rest of the hold', async () => {
    const { id, recipient, object, reverse } = await reported(40);
    await object();
    await reverse(world.operator, { amount: 15 });
    const { items } = await world.secondOperator.call(approvalRoutes.list);
    const params = items.find(({ targetId }) => targetId === id);
    expect(params.facts[0].amount).toBe(15);
    await world.secondOperator.call(approvalRoutes.approve, { params, body: {} });
    expect(await recipient.call(walletRoutes.wallet)).toMatchObject({ balance: 25, held: 0 });
  });

  it('goes back once when staff and the recipient act together', async () => {
    const recipient = await world.citizen({ balance: dinars(500) });
    const { sender, giveBack, object, reverse } = await reported(dinars(40), { recipient });
    await object();
    await reverse();
    expect((await tally([reverse(world.secondOperator), giveBack()])).ok).toBe(1);
    expect(await balancesOf(sender, recipient)).toEqual([dinars(40), dinars(500)]);
  });

  it('is dropped when the case is dismissed', async () => {
    const { id, sender, recipient, params, object, reverse } = await reported();
    await object();
    await reverse();
    await world.operator.call(routes.dismiss, { params: { id }, body: { reason: 'دَين ثابت' } });
    expect(await codeOf(reverse(world.secondOperator))).toBe('conflict');
    expect(await heldBy(recipient)).toBe(0);
    expect((await sender.call(routes.find, { params })).mistake).toMatchObject({
      status: 'dismissed',
      dismissalReason: 'دَين ثابت',
    });
  });

  it('is not decided by an operator who is party to it', async () => {
    const { id, reverse } = await reported(dinars(40), { recipient: world.operator });
    await world.advance(72 * HOUR_MS);
    const steps = [routes.dismiss, routes.hold, routes.liftHold].map((route) =>
      world.operator.call(route, { params: { id }, body: { reason: 'لي' } }),
    );
    expect(await tally([reverse(), ...steps])).toEqual({ own_case: 4 });
  });
});

it('shows staff a report by its reference, in both timelines and as a sign of risk', async () => {
  const { id, sender, recipient, params } = await reported();
  const { db, recordFinders, timelines, riskSigns } = world.context;
  const { ref } = await sender.call(walletRoutes.receipt, { params });
  expect(
    await world.operator.call(routes.queue, { query: { q: ref.toLowerCase() } }),
  ).toMatchObject({
    items: [{ id }],
    total: 1,
    totalAmount: dinars(40),
  });
  const idsIn = async (lists) => (await Promise.all(lists)).flat().map((each) => each.id);
  const wanted = { ref, typed: ref, ids: [] };
  expect(await idsIn(recordFinders.map((finder) => finder.find(db, wanted)))).toContain(id);
  for (const { user } of [sender, recipient])
    expect(await idsIn(timelines.map(({ read }) => read(db, user.id, { limit: 9 })))).toContain(id);
  const sign = riskSigns.find(({ flag }) => flag === 'recent_dispute');
  expect(await sign.among(db, [sender.user.id, recipient.user.id], world.now)).toEqual([
    recipient.user.id,
  ]);
});

it("keeps the sender's account from closing until it is withdrawn or decided", async () => {
  const { sender, params, giveBack } = await reported();
  const holdsMoney = () => walletData(world.context).holdsMoney(world.context.db, sender.user.id);
  expect(await holdsMoney()).toBe(true);
  await sender.call(routes.withdraw, { params });
  expect(await holdsMoney()).toBe(false);
  expect(await codeOf(giveBack())).toBe('conflict');
});

describe('a refund', () => {
  const refund = (actor, params, amount) =>
    actor.call(walletRoutes.refund, { params, body: { amount, pin: PIN } });

  it('never passes the transfer, shows on its receipt, and frees the limit that day', async () => {
    const [payer, shop] = [
      await world.citizen({ balance: dinars(9_000) }),
      await world.citizen({ balance: dinars(9_000) }),
    ];
    const params = await send(payer, shop, dinars(4_000));
    const parts = [1, 2, 3].map(() => refund(shop, params, dinars(1_500)));
    expect(await tally(parts)).toEqual({ ok: 2, return_too_large: 1 });
    const last = await refund(shop, params, dinars(1_000));
    expect(await payer.call(walletRoutes.receipt, { params })).toMatchObject({
      returned: dinars(4_000),
    });
    const { items } = await payer.call(walletRoutes.returns, { params });
    expect(items.map(({ change }) => change)).toEqual([1_000, 1_500, 1_500].map(dinars));
    expect((await world.operator.call(walletRoutes.returns, { params })).items).toEqual([]);
    expect(await tally([refund(payer, params, 1), refund(payer, last, 1)])).toEqual({
      forbidden: 2,
    });
    expect(await codeOf(report(payer, params))).toBe('transfer_returned');
    await send(payer, shop, dinars(5_000));
  });

  it("frees nothing of a later day's limit", async () => {
    const [payer, shop] = [await world.citizen({ balance: 100 }), await world.citizen()];
    const params = await send(payer, shop, 40);
    await world.advance(DAY_MS);
    await send(payer, shop, 7);
    await refund(shop, params, 40);
    expect((await payer.call(walletRoutes.wallet)).spentToday).toBe(7);
  });
});
