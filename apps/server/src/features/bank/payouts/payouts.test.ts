import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { payoutRoutes } from '@lcs/contracts/api/payouts';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { securityRoutes } from '@lcs/contracts/api/security';
import { dinars } from '@lcs/contracts/rules/money';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { afterEach, expect, it } from 'vitest';
import {
  approveWaiting,
  askCashOut,
  bounce,
  correct,
  expectBooksToAgree,
  TestBank,
} from '../../../testing/bank';
import { balancesOf } from '../../../testing/payments';
import { codeOf, outcome, PIN, sharedWorld, tally } from '../../../testing/world';

const world = sharedWorld();
const body = { reason: 'بعد المراجعة' };
const staff = (route, params, sent = body) => world.operator.call(route, { params, body: sent });
const statusesOf = (rows) =>
  Promise.all(
    rows.map(async (params) => (await world.operator.call(cashOutRoutes.slip, { params })).status),
  );
const make = ({ id }) => world.operator.call(payoutRoutes.make, { body: { partnerId: id } });
const download = (params, type = 'csv') => staff(payoutRoutes.export, params, { type });
const holder = () => world.citizen({ verified: true, balance: dinars(500) });
const freeze = (user) => user.call(securityRoutes.freeze);

async function approved(user, ...amounts) {
  const rows = [];
  for (const whole of amounts)
    rows.push(await staff(cashOutRoutes.approve, await askCashOut(user, dinars(whole))));
  return rows;
}

async function sentFile(...amounts) {
  const [bank, user] = [await TestBank.open(world), await holder()];
  const rows = await approved(user, ...amounts);
  const file = await make(bank);
  await approveWaiting(world, file.id);
  await download(file);
  return { bank, user, rows, file };
}

afterEach(() => expectBooksToAgree(world));

it('approves in bulk all but the flagged and the frozen, and a flagged one only with a reason', async () => {
  const [plain, other, frozen] = [await holder(), await holder(), await holder()];
  const asked = [
    await askCashOut(plain, dinars(30), { method: 'cash' }),
    await askCashOut(other, dinars(40), { accountName: 'شخص آخر' }),
    await askCashOut(frozen, dinars(50)),
  ];
  asked.push(await askCashOut(plain, dinars(60), { iban: asked[1].iban }));
  await freeze(frozen);
  expect(await world.operator.call(cashOutRoutes.approvable)).toEqual({
    ids: [asked[0].id],
    amount: dinars(30),
    leftOut: 3,
  });
  const ids = asked.map(({ id }) => id);
  expect(await staff(cashOutRoutes.approveMany, undefined, { ids })).toEqual({
    approved: 1,
    amount: dinars(30),
    leftOut: 3,
  });

  const { items } = await world.operator.call(cashOutRoutes.queue, {
    query: { status: 'requested' },
  });
  expect(items).toMatchObject([
    { risk: { flags: ['name_mismatch', 'shared_iban'], sharedIbanUsers: 1 } },
    { isFrozen: true, risk: { flags: [] } },
    { risk: { flags: ['shared_iban'] } },
  ]);
  expect(await outcome(staff(cashOutRoutes.approve, asked[1], {}))).toMatchObject({
    code: 'invalid',
    field: 'reason',
  });
  await staff(cashOutRoutes.approve, asked[1]);
  for (const each of asked) await staff(cashOutRoutes.reject, each);
});

it('files each cash-out once, on two words, leaving out wallets frozen before it is sent', async () => {
  const [bank, user, early, late] = [
    await TestBank.open(world),
    await holder(),
    await holder(),
    await holder(),
  ];
  const named = await staff(
    cashOutRoutes.approve,
    await askCashOut(user, 20_125, { accountName: '=1+1' }),
  );
  const stopped = [...(await approved(early, 30)), ...(await approved(late, 40))];
  await freeze(early);
  expect(await tally([make(bank), make(bank)])).toEqual({ ok: 1, nothing_to_pay: 1 });
  const [file] = (await world.operator.call(payoutRoutes.list)).items;
  expect(file).toMatchObject({ status: 'waiting', count: 2, amount: 60_125 });
  expect(await codeOf(download(file))).toBe('conflict');
  expect(await codeOf(staff(approvalRoutes.approve, { id: file.approvalId }, {}))).toBe('own_case');
  await approveWaiting(world, file.id);
  await freeze(late);

  const row = (name, amount) => [named.ref, named.iban, name, amount, 'LYD', file.ref];
  expect(parse(await download(file), { from: 2, bom: true })).toEqual([row("'=1+1", '20.1250')]);
  expect((await readSheet(await download(file, 'xlsx'))).slice(1)).toEqual([row('=1+1', 20.125)]);
  expect(await codeOf(staff(cashOutRoutes.reject, named))).toBe('out_with_bank');
  for (const each of stopped)
    expect(await staff(cashOutRoutes.reject, each)).toMatchObject({
      isFrozen: true,
      payoutId: null,
    });
  await bounce(world, named);
  expect(await balancesOf(user)).toEqual([dinars(500)]);
  expect(await world.operator.call(payoutRoutes.one, { params: file })).toMatchObject({
    status: 'settled',
  });
});

it('frees the cash-outs of a file that is sent back', async () => {
  const bank = await TestBank.open(world);
  const [row] = await approved(await holder(), 30);
  await staff(approvalRoutes.reject, { id: (await make(bank)).approvalId });
  expect(await world.operator.call(payoutRoutes.payable)).toMatchObject({ count: 1 });
  await staff(cashOutRoutes.reject, row);
});

it('settles a file under one reference, once, and the statement then confirms it', async () => {
  const { bank, rows, file } = await sentFile(30, 40);
  const settle = () => staff(payoutRoutes.settle, file, { bankRef: 'BATCH-1' });
  expect(await tally([settle(), settle()])).toMatchObject({ ok: 1 });
  expect(await statusesOf(rows)).toEqual(['paid', 'paid']);
  expect((await bank.close()).differences.filter(({ cause }) => cause === 'unbacked')).toHaveLength(
    2,
  );
  expect(
    await bank.post(['fee', -1000, 'batch 1'], ['bulk transfer', -dinars(70), 'batch 1']),
  ).toMatchObject({ matched: 1, unmatched: 1 });
  expect(await bank.close()).toMatchObject({ shouldHold: -dinars(71), differences: [] });
});

it.each([
  ["the file's reference", ({ file }) => [[`PAYOUT ${file.ref}`, -dinars(70)]]],
  [
    "each cash-out's reference",
    ({ rows }) => rows.map(({ ref, amount }) => [`TRF ${ref}`, -amount]),
  ],
  ['the total alone', () => [['bulk transfer', -dinars(70)]]],
])('settles a file from a statement by %s', async (_how, linesOf) => {
  const sent = await sentFile(30, 40);
  expect(await sent.bank.post(...linesOf(sent))).toMatchObject({ unmatched: 0 });
  expect(await statusesOf(sent.rows)).toEqual(['paid', 'paid']);
  expect(await world.operator.call(payoutRoutes.one, { params: sent.file })).toMatchObject({
    status: 'settled',
  });
});

it('refunds a transfer that the statement shows coming back, once', async () => {
  const { bank, user, rows, file } = await sentFile(30, 40);
  await bank.post([file.ref, -dinars(70)]);
  await bounce(world, rows[0]);
  expect(
    await bank.post(...rows.map(({ ref, amount }) => [`RETURN ${ref}`, amount])),
  ).toMatchObject({ matched: 2 });
  expect(await statusesOf(rows)).toEqual(['bounced', 'bounced']);
  expect(await balancesOf(user)).toEqual([dinars(500)]);
  expect(await bank.close()).toMatchObject({ shouldHold: 0, differences: [] });
});

it("refunds nothing that is with the bank on one operator's word", async () => {
  const { bank, user, rows, file } = await sentFile(30, 40);
  for (const row of [...rows, ...rows])
    expect(await staff(cashOutRoutes.bounce, row)).toMatchObject({ status: 'approved' });
  expect(await balancesOf(user)).toEqual([dinars(430)]);
  expect(await codeOf(staff(payoutRoutes.settle, file, { bankRef: 'BATCH-2' }))).toBe(
    'approval_waiting',
  );

  await approveWaiting(world, rows[0].id);
  expect(await balancesOf(user)).toEqual([dinars(460)]);
  await bank.post([rows[1].ref, -dinars(40)]);
  await bank.post([rows[1].ref, dinars(40)]);
  expect(await balancesOf(user)).toEqual([dinars(500)]);
  expect(await world.secondOperator.call(approvalRoutes.list)).toMatchObject({ items: [] });
});

it('leaves a short debit for staff, who bounce what the bank refused and assign it', async () => {
  const { bank, rows, file } = await sentFile(30, 40, 50);
  expect(await bank.post([file.ref, -dinars(70)])).toMatchObject({ unmatched: 1 });
  const [{ id: lineId }] = await bank.suspense();
  const assign = () =>
    correct(world, { kind: 'assign', lineId, as: 'record', reference: file.ref });
  expect(await codeOf(assign())).toBe('no_such_record');
  await bounce(world, rows[2]);
  await assign();
  expect(await statusesOf(rows)).toEqual(['paid', 'paid', 'bounced']);
  expect(await bank.suspense()).toEqual([]);
});

it('keeps a flagged cash-out out of bulk approval after its owner deletes the account', async () => {
  const user = await holder();
  const { id } = await askCashOut(user, dinars(30), { accountName: 'Someone Else' });
  await user.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
  expect((await world.operator.call(cashOutRoutes.approvable)).ids).not.toContain(id);
});
