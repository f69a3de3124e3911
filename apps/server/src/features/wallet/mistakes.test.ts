import { mistakeRoutes as routes } from '@lcs/contracts/api/mistakes';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { checkLedger } from '../../ledger/check';
import { balancesOf, send } from '../../testing/payments';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';
import { walletData } from './personalData';

const world = sharedWorld();
const codeOf = async (call) => (await outcome(call)).code;

async function reported(amount = dinars(40), recipient) {
  const sender = await world.citizen({ balance: amount, verified: true });
  recipient ??= await world.citizen();
  const params = { id: (await send(sender, recipient, amount)).id };
  const report = (actor) =>
    actor.call(routes.report, { params, body: { kind: 'wrong_person', explanation: 'رقم خطأ' } });
  const { id } = await report(sender);
  return {
    id,
    sender,
    recipient,
    params,
    report,
    giveBack: (actor = recipient) => actor.call(routes.giveBack, { params, body: { pin: PIN } }),
    object: (actor = recipient) => actor.call(routes.object, { params, body: { reason: 'دَين' } }),
    reverse: (operator = world.operator) =>
      operator.call(routes.reverse, { params: { id }, body: {} }),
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
  expect(reversal).toMatchObject({ type: 'reversal', link: `/wallet/receipt/${params.id}` });
  expect(await balancesOf(sender, recipient)).toEqual([dinars(20_000), 0]);
  expect((await recipient.call(walletRoutes.wallet)).spentToday).toBe(0);
  expect((await sender.call(routes.find, { params })).mistake).toMatchObject({
    status: 'returned',
    reversalId: reversal.id,
  });
  expect((await sender.call(walletRoutes.recentRecipients)).items).toEqual([]);
});

it('gives each side only its own steps, and a stranger none', async () => {
  const { sender, recipient, params, report, giveBack, object, reverse } = await reported();
  const stranger = await world.citizen();
  expect(await codeOf(report(sender))).toBe('transfer_reported');
  expect(await tally([report(recipient), reverse(sender)])).toEqual({ forbidden: 2 });
  expect(
    await tally([
      report(stranger),
      giveBack(stranger),
      object(sender),
      recipient.call(routes.withdraw, { params }),
    ]),
  ).toEqual({ not_found: 4 });
  expect(await stranger.call(routes.find, { params })).toEqual({ mistake: null, mayObject: false });
  expect(JSON.stringify(await recipient.call(routes.find, { params }))).not.toContain('رقم خطأ');
});

it('waits 72 hours for an objection, then lets one operator reverse it', async () => {
  const { sender, recipient, object, reverse } = await reported();
  await world.advance(72 * HOUR_MS - 1);
  expect(await codeOf(reverse())).toBe('recipient_may_object');
  await world.advance(1);
  expect(await codeOf(object())).toBe('objection_late');
  expect((await reverse()).status).toBe('reversed');
  expect(await balancesOf(sender, recipient)).toEqual([dinars(40), 0]);
});

it('takes two operators to reverse a contested transfer, and audits both', async () => {
  const { id, sender, object, reverse } = await reported();
  await object();
  expect((await reverse()).status).toBe('awaiting_approval');
  expect(await codeOf(reverse())).toBe('own_case');
  const { items } = await world.operator.call(routes.queue);
  expect(items.find((item) => item.id === id)).toMatchObject({
    objection: 'دَين',
    recipientBalance: dinars(40),
    firstOperator: { id: world.operator.user.id },
  });
  expect(await balancesOf(sender)).toEqual([0]);
  await reverse(world.secondOperator);
  expect(await balancesOf(sender)).toEqual([dinars(40)]);
  const log = world.context.db.selectFrom('auditLog').select('action').where('targetId', '=', id);
  expect(await log.orderBy('id').execute()).toEqual([
    { action: 'mistake.approve' },
    { action: 'mistake.reverse' },
  ]);
});

it('goes back once when two operators and the recipient act together', async () => {
  const rich = await world.citizen({ balance: dinars(500) });
  const { sender, giveBack, reverse } = await reported(dinars(40), rich);
  await world.advance(72 * HOUR_MS);
  expect(await tally([reverse(), reverse(world.secondOperator), giveBack()])).toEqual({
    ok: 1,
    conflict: 2,
  });
  expect(await balancesOf(sender, rich)).toEqual([dinars(40), dinars(500)]);
});

it("is not reversed past the recipient's balance, and can be dismissed", async () => {
  const { id, sender, recipient, params, reverse } = await reported();
  await send(recipient, world.operator, 1);
  await world.advance(72 * HOUR_MS);
  expect(await codeOf(reverse())).toBe('recipient_cannot_cover');
  await world.operator.call(routes.dismiss, { params: { id }, body: { reason: 'صُرف المبلغ' } });
  expect((await sender.call(routes.find, { params })).mistake).toMatchObject({
    status: 'dismissed',
    dismissalReason: 'صُرف المبلغ',
  });
});

it('is not decided by an operator who is party to it', async () => {
  const { id, reverse } = await reported(dinars(40), world.operator);
  await world.advance(72 * HOUR_MS);
  const dismissal = world.operator.call(routes.dismiss, { params: { id }, body: { reason: 'لي' } });
  expect(await tally([reverse(), dismissal])).toEqual({ own_case: 2 });
});

it("keeps the sender's account from closing until it is withdrawn or decided", async () => {
  const { sender, params, giveBack } = await reported();
  const holdsMoney = () => walletData(world.context).holdsMoney(world.context.db, sender.user.id);
  expect(await holdsMoney()).toBe(true);
  await sender.call(routes.withdraw, { params });
  expect(await holdsMoney()).toBe(false);
  expect(await codeOf(giveBack())).toBe('conflict');
});
