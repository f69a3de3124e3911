import { randomUUID } from 'node:crypto';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { pollRoutes } from '@lcs/contracts/api/polls';
import { LATE_MONEY_DAYS, privacyRoutes } from '@lcs/contracts/api/privacy';
import { projectRoutes, staffProjectRoutes } from '@lcs/contracts/api/projects';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { findUser } from '../../core/identity/users';
import { bounce } from '../../testing/bank';
import { ModerationDesk } from '../../testing/moderation';
import { balancesOf, IBAN, send } from '../../testing/payments';
import { columnsHolding } from '../../testing/privacy/traces';
import { CODE, moveNumber, signInAgain, verifiedCitizen } from '../../testing/security';
import { codeOf, PIN, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const body = { reason: 'سبب' };
const leave = async (actor) =>
  (await actor.call(privacyRoutes.deleteMe, { body: { pin: PIN } })).status;
const cashOut = (actor, amount, source = 'balance', pin = PIN) =>
  actor.call(cashOutRoutes.request, {
    body: { amount, source, pin, method: 'bank', iban: IBAN, accountName: 'صاحب الحساب' },
  });

async function statusAfter(days, { user }) {
  await world.advance(days * DAY_MS);
  return (await findUser(world.context.db, user.id)).status;
}

async function payOut(params) {
  await world.operator.call(cashOutRoutes.approve, { params, body });
  return world.secondOperator.call(cashOutRoutes.deposit, {
    params,
    body: { bankRef: randomUUID() },
  });
}

afterEach(async () =>
  expect(await world.operator.call(oversightRoutes.checkLedger)).toMatchObject({ balanced: true }),
);

it('lets an account with money cash out both balances with no minimum, and do nothing else', async () => {
  const [owner, other] = [await world.citizen(), await world.citizen({ balance: dinars(50) })];
  const gift = (await other.call(giftRoutes.catalogue)).items.find(({ cashable }) => cashable);
  const giving = { giftId: gift.id, toId: owner.user.id, context: 'profile', pin: PIN };
  await other.call(giftRoutes.send, { body: giving });
  await send(other, owner, 1);
  expect(await leave(owner)).toBe('closing');
  expect((await owner.call(noticeRoutes.list)).items[0].kind).toBe('account_closing');

  const back = await signInAgain(world, owner.user.phone);
  expect(back.user).toMatchObject({ id: owner.user.id, status: 'closing', name: '' });
  expect(await codeOf(send(back, other, 1))).toBe('account_closing');
  expect(await codeOf(back.call(pollRoutes.list))).toBe('account_closing');
  expect(await codeOf(back.call(identityRoutes.updateMe, { body: {} }))).toBe('account_closing');
  expect(await codeOf(send(other, owner, 1))).toBe('unknown_recipient');
  expect(await codeOf(other.call(giftRoutes.send, { body: giving }))).toBe('not_found');

  await payOut(await cashOut(back, 1));
  const last = await cashOut(back, gift.earned, 'giftBalance');
  expect(await statusAfter(0, owner)).toBe('closing');
  await payOut(last);
  expect(await statusAfter(0, owner)).toBe('deleted');
  expect(await codeOf(back.call(walletRoutes.wallet))).toBe('signed_out');
});

it('still applies the PIN, freezes and the daily limit, and still pays after erasure day', async () => {
  const owner = await world.citizen({ balance: dinars(6_000) });
  await owner.call(pollRoutes.create, { body: { kind: 'question', question: 'qzx question' } });
  await leave(owner);
  await world.operator.call(oversightRoutes.freeze, { params: owner.user, body });
  expect(await statusAfter(60, owner)).toBe('closing');
  expect(await columnsHolding(world.context, ['qzx question'])).toEqual([]);

  const back = await signInAgain(world, owner.user.phone);
  expect(await codeOf(cashOut(back, 1))).toBe('frozen');
  await world.operator.call(oversightRoutes.unfreeze, { params: owner.user, body });
  expect(await codeOf(cashOut(back, 1, 'balance', '135790'))).toBe('wrong_pin');
  expect(await codeOf(cashOut(back, dinars(6_000)))).toBe('limit_exceeded');
  await payOut(await cashOut(back, dinars(5_000)));
  expect(await statusAfter(1, owner)).toBe('closing');
  await payOut(await cashOut(back, dinars(1_000)));
  expect(await statusAfter(0, owner)).toBe('deleted');
  await world.advance(LATE_MONEY_DAYS * DAY_MS);
  expect(await columnsHolding(world.context, [owner.user.phone])).toEqual([]);
});

it('waits for shares in escrow, whose refund can then be cashed out', async () => {
  const [buyer, founder] = [await world.citizen({ balance: dinars(5) }), await world.citizen()];
  const closesAt = new Date(world.now.getTime() + 40 * DAY_MS).toISOString();
  const params = await founder.call(projectRoutes.create, {
    body: { title: 'مخبز', description: 'مخبز', sharePrice: dinars(5), totalShares: 9, closesAt },
  });
  await world.operator.call(staffProjectRoutes.approve, { params });
  await buyer.call(projectRoutes.subscribe, { params, body: { shares: 1, pin: PIN } });
  expect(await leave(buyer)).toBe('closing');
  expect(await statusAfter(39, buyer)).toBe('closing');
  expect(await statusAfter(1, buyer)).toBe('closing');
  await payOut(await cashOut(buyer, dinars(5)));
  expect(await statusAfter(0, buyer)).toBe('deleted');
});

it('reopens, behind the old PIN, when a deposit made after erasure day bounces', async () => {
  const owner = await world.citizen({ balance: dinars(30), verified: true });
  const pending = await cashOut(owner, dinars(30));
  expect(await leave(owner)).toBe('closing');
  await world.advance(45 * DAY_MS);
  await payOut(pending);
  expect(await statusAfter(0, owner)).toBe('deleted');
  await world.advance((LATE_MONEY_DAYS - 1) * DAY_MS);
  await bounce(world, pending);
  expect(await statusAfter(1, owner)).toBe('closing');

  const back = await signInAgain(world, owner.user.phone);
  expect(await codeOf(cashOut(back, dinars(30), 'balance', '135790'))).toBe('wrong_pin');
  expect(await codeOf(cashOut(back, dinars(30)))).toBe('ok');
});

it('credits a deposit that arrives after the deletion, until nobody could collect it', async () => {
  const [early, late] = [await world.citizen(), await world.citizen()];
  const slips = [];
  for (const owner of [early, late]) {
    slips.push(await owner.call(topUpRoutes.request, { body: { amount: dinars(70) } }));
    expect(await leave(owner)).toBe('deleted');
  }
  const credit = (params) =>
    world.operator.call(topUpRoutes.credit, {
      params,
      body: { amount: dinars(70), bankRef: randomUUID() },
    });
  await credit(slips[0]);
  expect(await statusAfter(LATE_MONEY_DAYS, early)).toBe('closing');
  expect(await balancesOf(await signInAgain(world, early.user.phone))).toEqual([dinars(70)]);
  expect(await codeOf(credit(slips[1]))).toBe('closed');
});

it("keeps late money from the number's next holder, for staff to hand to its owner", async () => {
  const nationalNumber = '119900123456';
  const owner = await verifiedCitizen(world, nationalNumber);
  const paid = await payOut(await cashOut(owner, dinars(100)));
  await leave(owner);
  const next = await signInAgain(world, owner.user.phone);
  await bounce(world, paid);
  expect(await statusAfter(60, owner)).toBe('closing');
  expect(await balancesOf(await signInAgain(world, next.user.phone))).toEqual([0]);

  const phone = world.newPhone();
  await moveNumber(world, owner, { phone, nationalNumber });
  expect(await codeOf(cashOut(await signInAgain(world, phone), dinars(100)))).toBe('ok');
});

it('frees an e-mail address that was linked while the account was closing', async () => {
  const owner = await world.citizen({ balance: 1 });
  await leave(owner);
  const verify = async (address, more) => {
    const { id } = await world.guest.call(identityRoutes.requestCode, { body: address });
    return world.guest.call(identityRoutes.verify, { body: { id, code: CODE, ...more } });
  };
  const email = 'late@example.ly';
  await verify({ phone: owner.user.phone }, { ...(await verify({ email })), pin: PIN });
  await payOut(await cashOut(owner, 1));
  expect(await statusAfter(0, owner)).toBe('deleted');
  expect(await verify({ email })).toHaveProperty('linkId');
});

it('keeps a ban after the erasure, without keeping the number', async () => {
  const { user } = await world.citizen();
  await new ModerationDesk(world).decide({ targetType: 'profile', targetId: user.id }, 'remove');
  await leave(await signInAgain(world, user.phone));
  await world.advance(30 * DAY_MS);
  expect(await columnsHolding(world.context, [user.phone.slice(-9)])).toEqual([]);
  const next = await signInAgain(world, user.phone);
  expect(await next.call(reportRoutes.standing)).toMatchObject({ isBanned: true });
});
