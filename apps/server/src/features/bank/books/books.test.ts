import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { bookRoutes } from '@lcs/contracts/api/books';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { askCashOut, askTopUp, correct, expectBooksToAgree, TestBank } from '../../../testing/bank';
import { balancesOf, send } from '../../../testing/payments';
import { codeOf, outcome, PIN, sharedWorld } from '../../../testing/world';

const world = sharedWorld();
const close = (day = undefined) => world.operator.call(bookRoutes.dayClose, { query: { day } });
const takeBack = ({ id }, amount) => correct(world, { kind: 'take_back', recordId: id, amount });
const unnamed = async () => (await close()).banks.find(({ partnerId }) => partnerId === null);

async function creditedByHand(amount, bankRef, partnerId = undefined) {
  const user = await world.citizen();
  const params = await askTopUp(user, amount);
  await world.operator.call(topUpRoutes.credit, { params, body: { amount, bankRef, partnerId } });
  return [user, params];
}

afterEach(async () => {
  await expectBooksToAgree(world);
  await world.advance(DAY_MS);
});

it('closes any day: what is owed, what the bank should hold, and what its statement says', async () => {
  const [bank, user] = [await TestBank.open(world), await world.citizen({ verified: true })];
  const first = libyanDay(world.now);
  const agent = await bank.appoint(dinars(200));
  await bank.post(
    [(await askTopUp(user, 1)).ref, dinars(100)],
    ['cash', dinars(80)],
    ['fee', -dinars(5)],
  );
  await askCashOut(user, dinars(30));
  // The evening's deposit is imported the next morning.
  const evening = bank.write([(await askTopUp(user, 1)).ref, dinars(7)]);
  await world.advance(DAY_MS);
  await bank.approve(await bank.upload(evening));
  await bank.post(['cash', dinars(1)]);

  expect(await close(first)).toMatchObject({
    owed: {
      wallets: dinars(70),
      heldCashOuts: dinars(30),
      floats: dinars(200),
      suspense: dinars(80),
      total: dinars(380),
    },
    unexplainedDebits: -dinars(5),
    postedLater: dinars(7),
    shouldHold: dinars(382),
    banks: [
      { shouldHold: dinars(382), statementSays: dinars(382), statementDay: first, differences: [] },
    ],
    agents: [{ agent: { id: agent.user.id }, closing: dinars(200) }],
  });
  expect(await close()).toMatchObject({
    owed: { total: dinars(388) },
    postedLater: 0,
    shouldHold: dinars(383),
  });
  expect(await close('2020-01-01')).toMatchObject({
    owed: { total: 0 },
    banks: [{ statementSays: null }],
  });
});

it('shows 15,000 typed for 150, and takes the rest back on two words', async () => {
  const bank = await TestBank.open(world);
  const [user, topUp] = await creditedByHand(dinars(15_000), 'TYPO-1');
  expect((await unnamed()).differences).toMatchObject([
    {
      cause: 'unbacked',
      amount: -dinars(15_000),
      entry: { recordId: topUp.id, operator: { id: world.operator.user.id } },
    },
  ]);
  await bank.post([topUp.ref, dinars(150), 'TYPO1']);
  expect(await unnamed()).toBeUndefined();
  expect(await bank.close()).toMatchObject({
    statementSays: dinars(150),
    differences: [{ cause: 'overstated', amount: -dinars(14_850) }],
  });

  const body = {
    kind: 'take_back',
    recordId: topUp.id,
    amount: dinars(14_850),
    reason: 'خطأ في الكتابة',
  };
  const params = { id: (await world.operator.call(bookRoutes.correct, { body })).approvalId };
  expect(await world.operator.call(bookRoutes.correct, { body })).toEqual({
    approvalId: params.id,
  });
  expect(await codeOf(world.operator.call(approvalRoutes.approve, { params, body: {} }))).toBe(
    'own_case',
  );
  for (let tries = 0; tries < 2; tries++)
    await world.secondOperator.call(approvalRoutes.approve, { params, body: {} });
  expect(await balancesOf(user)).toEqual([dinars(150)]);
  expect((await user.call(noticeRoutes.list)).items[0]).toMatchObject({
    kind: 'credit_corrected',
    params: { reason: body.reason },
  });
  expect(await bank.close()).toMatchObject({ shouldHold: dinars(150), differences: [] });
  expect(await outcome(takeBack(topUp, dinars(151)))).toMatchObject({
    code: 'take_back_too_large',
    remaining: dinars(150),
  });
});

it('takes back no more than the wallet holds, and frees the reference once all is back', async () => {
  const [user, topUp] = await creditedByHand(dinars(100), 'WRONG-1');
  const friend = await world.citizen();
  await send(user, friend, dinars(60));
  expect(await codeOf(takeBack(topUp, dinars(100)))).toBe('take_back_spent');
  await send(friend, user, dinars(60));
  await takeBack(topUp, dinars(100));
  expect(await unnamed()).toBeUndefined();

  const bank = await TestBank.open(world);
  const [owner] = await creditedByHand(dinars(100), 'WRONG-1', bank.id);
  expect(await bank.post(['cash', dinars(100), 'WRONG-1'])).toMatchObject({ matched: 1 });
  expect(await balancesOf(user, owner)).toEqual([0, dinars(100)]);
});

it('moves a deposit from the wrong wallet to the right one through suspense', async () => {
  const [bank, wrong, right] = [
    await TestBank.open(world),
    await world.citizen(),
    await world.citizen(),
  ];
  const topUp = await askTopUp(wrong, 1);
  await bank.post([topUp.ref, dinars(90)]);
  await takeBack(topUp, dinars(90));
  const [{ id: lineId }] = await bank.suspense();
  const assign = () =>
    correct(world, { kind: 'assign', lineId, as: 'customer', to: right.user.walletNumber });
  await assign();
  expect(await codeOf(assign())).toBe('conflict');
  expect(await balancesOf(wrong, right)).toEqual([0, dinars(90)]);
  expect(await bank.close()).toMatchObject({ shouldHold: dinars(90), differences: [] });
});

it('ties a line in suspense to a credit whose reference was mistyped', async () => {
  const bank = await TestBank.open(world);
  const [user] = await creditedByHand(dinars(40), 'FT-77', bank.id);
  await bank.post(['cash', dinars(40), 'FT-11']);
  expect(await bank.close()).toMatchObject({
    differences: [{ cause: 'unbacked', amount: -dinars(40) }],
  });
  const [{ id: lineId }] = await bank.suspense();
  await correct(world, { kind: 'assign', lineId, as: 'record', reference: 'ft77' });
  expect([await balancesOf(user), await bank.suspense()]).toEqual([[dinars(40)], []]);
  expect(await bank.close()).toMatchObject({ shouldHold: dinars(40), differences: [] });
});

it('ties cash handed over at the desk to the withdrawal that funded it', async () => {
  const bank = await TestBank.open(world);
  const user = await world.citizen({ verified: true });
  await bank.post([(await askTopUp(user, 1)).ref, dinars(100)], ['cash for the desk', -dinars(50)]);
  const params = await askCashOut(user, dinars(30), { method: 'cash' });
  await world.operator.call(cashOutRoutes.approve, { params });
  const [{ id: lineId }] = await bank.suspense();
  const assign = () =>
    correct(world, { kind: 'assign', lineId, as: 'record', reference: params.ref });
  expect(await codeOf(assign())).toBe('no_such_record');
  const { pickupCode } = await user.call(cashOutRoutes.one, { params });
  await world.secondOperator.call(cashOutRoutes.handOver, { params, body: { pickupCode } });
  expect((await unnamed()).differences).toMatchObject([{ cause: 'unbacked', amount: dinars(30) }]);
  await assign();
  expect([await unnamed(), await bank.suspense()]).toMatchObject([
    undefined,
    [{ unassigned: -dinars(20) }],
  ]);
});

it('records a deposit with no request, a charge and a withdrawal of revenue, each once', async () => {
  const [bank, user, friend] = [
    await TestBank.open(world),
    await world.citizen(),
    await world.citizen(),
  ];
  const atBank = (kind, whole, bankRef, more = {}) =>
    correct(world, { kind, partnerId: bank.id, amount: dinars(whole), bankRef, ...more });
  await atBank('deposit', 100, 'D-1', { to: user.user.phone });
  expect(await codeOf(atBank('deposit', 100, 'd 1', { to: user.user.phone }))).toBe(
    'bank_ref_used',
  );
  const gift = (await user.call(giftRoutes.catalogue)).items.find(
    ({ price, cashRate }) => price === dinars(10) && cashRate === 0.7,
  );
  await user.call(giftRoutes.send, {
    body: { giftId: gift.id, toId: friend.user.id, context: 'profile', pin: PIN },
  });
  await atBank('charge', 1, 'C-1');
  expect(await outcome(atBank('revenue', 3, 'R-1'))).toMatchObject({
    code: 'revenue_short',
    available: dinars(2),
  });
  await atBank('revenue', 2, 'R-1');
  expect(await close()).toMatchObject({ revenue: 0, ownMoney: 0 });

  expect(
    await bank.post(
      ['cash', dinars(100), 'D1'],
      ['fee', -dinars(1), 'C1'],
      ['owner', -dinars(2), 'R1'],
    ),
  ).toMatchObject({ matched: 3 });
  expect(await balancesOf(user)).toEqual([dinars(90)]);
  expect(await bank.close()).toMatchObject({ shouldHold: dinars(97), differences: [] });
});

it("names a bank's opening balance and the days that no statement covers", async () => {
  await world.citizen({ balance: dinars(600) });
  const bank = await TestBank.open(world, dinars(1000));
  await bank.post(['cash', dinars(10)]);
  expect((await bank.close()).differences).toMatchObject([
    { cause: 'opening', amount: dinars(1000) },
  ]);
  expect((await unnamed()).differences).toMatchObject([{ cause: 'carried', amount: -dinars(600) }]);
  await correct(world, { kind: 'opening', partnerId: bank.id, amount: dinars(600) });
  expect([(await bank.close()).differences, await unnamed()]).toEqual([[], undefined]);
  expect(await close()).toMatchObject({ ownMoney: dinars(400) });

  await world.advance(DAY_MS);
  const rows = bank.write(['never imported', dinars(20)], ['cash', dinars(30)]).split('\n');
  await bank.approve(await bank.upload([rows[0], rows.at(-1)].join('\n')));
  expect((await bank.close()).differences).toMatchObject([{ cause: 'gap', amount: dinars(20) }]);
  await bank.post();
  expect(await bank.close()).toMatchObject({ statementSays: dinars(1060), differences: [] });
});
