import { staffAgentRoutes } from '@lcs/contracts/api/agents';
import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { STATEMENT_LIMITS, statementRoutes } from '@lcs/contracts/api/statements';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { Refusal } from '@lcs/contracts/refusal';
import { dinars } from '@lcs/contracts/rules/money';
import { range } from 'es-toolkit';
import { afterEach, expect, it, vi } from 'vitest';
import { askTopUp, expectBooksToAgree, TestBank } from '../../../testing/bank';
import { balancesOf } from '../../../testing/payments';
import { codeOf, sharedWorld, tally } from '../../../testing/world';

const world = sharedWorld();
const hintsOf = async (params) =>
  (await world.operator.call(statementRoutes.lines, { params })).items.map(({ hint }) => hint);
const creditByHand = ({ id }, amount, bankRef) =>
  world.operator.call(topUpRoutes.credit, { params: { id }, body: { amount, bankRef } });

/** Two deposits under one slip, one under another, one with none, and a fee. */
async function usualDay(tag) {
  const [bank, one, other] = [
    await TestBank.open(world),
    await world.citizen(),
    await world.citizen(),
  ];
  const [slip, otherSlip] = [await askTopUp(one, 250_500), await askTopUp(other, dinars(1500))];
  const split = `${otherSlip.ref.slice(0, 4)} ${otherSlip.ref.slice(4)}`.toLowerCase();
  const file = bank.write(
    [`Cash deposit ${slip.ref}`, 250_500, `${tag}-A1`],
    [`TRF FROM SALEM ref: ${split}`, dinars(1500), `${tag}-A2`],
    ['Cash deposit', dinars(80), `${tag}-A3`],
    ['Account fee', -dinars(5), `${tag}-B1`],
    [`إيداع${slip.ref}`, 250_500, `${tag}-B2`],
  );
  return { bank, one, other, slip, file };
}

afterEach(() => expectBooksToAgree(world));

it('credits by reference once another operator approves, and leaves the rest in suspense', async () => {
  const { bank, one, other, file } = await usualDay('FT1');
  const params = await bank.upload(file);
  expect(params).toMatchObject({
    matched: 3,
    unmatched: 2,
    repeated: 0,
    credits: 2_081_000,
    debits: 5000,
  });
  expect((await bank.upload(file)).id).toBe(params.id);
  expect(await codeOf(world.operator.call(statementRoutes.approve, { params, body: {} }))).toBe(
    'own_case',
  );
  expect(await balancesOf(one, other)).toEqual([0, 0]);

  await tally([bank.approve(params), bank.approve(params)]);
  expect(await bank.approve(params)).toMatchObject({ status: 'posted', matched: 3, unmatched: 2 });
  expect(await balancesOf(one, other)).toEqual([501_000, dinars(1500)]);
  expect((await one.call(topUpRoutes.list)).items).toMatchObject([
    { status: 'credited' },
    { status: 'credited' },
  ]);
  expect(await bank.suspense()).toMatchObject([
    { unassigned: dinars(80) },
    { unassigned: -dinars(5) },
  ]);
  expect(await bank.close()).toMatchObject({
    shouldHold: 2_076_000,
    statementSays: 2_076_000,
    differences: [],
  });
});

it('credits nothing twice from files that overlap, even when approved at once', async () => {
  const { bank, one, slip, file } = await usualDay('FT2');
  const withNoReferences = file.replace(/,(Reference|FT2-..)/g, '');
  const all = [
    await bank.upload(file),
    await bank.upload(withNoReferences),
    await bank.upload(bank.write([slip.ref, 7000])),
  ];
  const posted = await Promise.all(all.map((each) => bank.approve(each)));
  expect(posted.reduce((sum, { repeated }) => sum + repeated, 0)).toBe(10);
  expect(await bank.approve(await bank.upload(file))).toMatchObject({
    matched: 0,
    unmatched: 0,
    repeated: 5,
  });
  expect(await balancesOf(one)).toEqual([508_000]);
  expect(await bank.close()).toMatchObject({ differences: [] });
});

it('matches a credit by hand, made before or after the import, and takes no more by hand', async () => {
  for (const isBefore of [true, false]) {
    const tag = `FT3${isBefore}`;
    const { bank, one, slip, file } = await usualDay(tag);
    const early = !isBefore && (await bank.upload(file));
    await creditByHand(slip, 250_500, `${tag.toLowerCase()} a1`);
    expect(await bank.approve(early || (await bank.upload(file)))).toMatchObject({
      matched: 3,
      unmatched: 2,
    });
    expect(await balancesOf(one)).toEqual([501_000]);
    expect(await bank.close()).toMatchObject({ differences: [] });

    const next = await askTopUp(one, dinars(300));
    expect(await codeOf(creditByHand(next, 1, `${tag}/A2`))).toBe('bank_ref_used');
    expect(await codeOf(creditByHand(next, 1, `${tag}/A3`))).toBe('bank_ref_in_suspense');
  }
});

it("credits the bank's amount in place of one that waits for a second operator", async () => {
  const [bank, user] = [await TestBank.open(world), await world.citizen()];
  const slip = await askTopUp(user, dinars(150));
  await creditByHand(slip, dinars(15_000), 'FT4');
  await bank.post([slip.ref, dinars(150), 'FT4']);
  expect(await balancesOf(user)).toEqual([dinars(150)]);
  const { items } = await world.secondOperator.call(approvalRoutes.list);
  expect(items.map(({ targetId }) => targetId)).not.toContain(slip.id);
});

it('knows a credit by hand by its slip and amount when the bank prints no references', async () => {
  const [bank, user] = [await TestBank.open(world), await world.citizen()];
  const slip = await askTopUp(user, dinars(150));
  await creditByHand(slip, dinars(150), 'TELLER-1');
  await bank.post([slip.ref, dinars(150), '']);
  expect(await balancesOf(user)).toEqual([dinars(150)]);
  await bank.post([slip.ref, dinars(150), '']);
  expect(await balancesOf(user)).toEqual([dinars(300)]);

  const waiting = await askTopUp(user, dinars(10));
  await creditByHand(waiting, dinars(20), 'TELLER-2');
  await bank.post([waiting.ref, dinars(20), '']);
  expect(await balancesOf(user)).toEqual([dinars(320)]);

  const { record: params } = await bank.appoint();
  for (const amount of [dinars(500), dinars(30_000)]) {
    const body = { amount, bankRef: `TELLER-${amount}` };
    await world.operator.call(staffAgentRoutes.creditFloat, { params, body });
    await bank.post([params.ref, amount, '']);
  }
  expect(await world.operator.call(staffAgentRoutes.one, { params })).toMatchObject({
    float: dinars(30_500),
    isCreditWaiting: false,
  });
  const { items } = await world.secondOperator.call(approvalRoutes.list);
  expect(items.map(({ targetId }) => targetId)).not.toContain(waiting.id);
  expect(await bank.close()).toMatchObject({ differences: [] });
});

it("leaves for staff a reused reference, two slips in a line, and an operator's own money", async () => {
  const [bank, one, other] = [
    await TestBank.open(world),
    await world.citizen(),
    await world.citizen(),
  ];
  const [a, b, own] = await Promise.all(
    [one, other, world.secondOperator].map((user) => askTopUp(user, 1000)),
  );
  const posted = await bank.post(
    [a.ref, 1000, 'FT5'],
    [b.ref, 2000, 'ft-5'],
    [`${a.ref} ${b.ref}`, 3000],
    [own.ref, 4000],
  );
  expect(await hintsOf(posted)).toEqual([null, 'ref_used', 'several_references', 'own_case']);
  expect(await balancesOf(one, other)).toEqual([1000, 0]);

  const wrongBank = await TestBank.open(world);
  expect(await codeOf(wrongBank.upload(bank.write()))).toBe('statement_of_other_partner');
  expect(await wrongBank.post([a.ref, 1000, 'FT5'])).toMatchObject({ matched: 0 });
});

it('finishes an approval that a crash cut short, without doubling', async () => {
  const [bank, user] = [await TestBank.open(world), await world.citizen()];
  const { ref } = await askTopUp(user, 1000);
  const params = await bank.upload(bank.write(...range(40).map(() => [ref, 1000])));
  const { ledger } = world.context;
  const post = ledger.post.bind(ledger);
  let posts = 0;
  vi.spyOn(ledger, 'post').mockImplementation((posting) =>
    ++posts > 30 ? Promise.reject(new Refusal('unavailable')) : post(posting),
  );
  expect(await codeOf(bank.approve(params))).toBe('unavailable');
  expect((await balancesOf(user))[0]).toBeLessThan(40_000);

  await world.restart();
  await world.advance(0);
  expect(await bank.approve(params)).toMatchObject({ status: 'posted', matched: 40 });
  expect(await balancesOf(world.resume(user))).toEqual([40_000]);
});

it('asks about a bank once, shows a preview to answer on, and remembers', async () => {
  const bank = await TestBank.open(world);
  const file = (day) => `When;What;Sum\n0${day}/02/2027;cash;1.500`;
  const columns = { date: 0, amount: 2 };
  expect(await codeOf(bank.upload(file(3)))).toBe('statement_needs_columns');
  expect(
    await world.operator.sendFile(
      statementRoutes.preview,
      { partnerId: bank.id },
      Buffer.from(file(3)),
    ),
  ).toEqual({
    rows: [
      ['When', 'What', 'Sum'],
      ['03/02/2027', 'cash', '1.500'],
    ],
    format: {},
  });
  expect(await codeOf(bank.upload(file(3), { columns }))).toBe('statement_needs_date_order');
  const dateOrder = 'day_first';
  expect(await codeOf(bank.upload(file(3), { columns, dateOrder }))).toBe(
    'statement_needs_decimal_mark',
  );
  await bank.upload(file(3), { columns, dateOrder, decimalMark: ',' });
  expect(await bank.upload(file(4))).toMatchObject({
    credits: dinars(1500),
    firstDay: '2027-02-04',
  });
});

it('keeps columns that staff chose over recognised ones, until the headings change', async () => {
  const bank = await TestBank.open(world);
  const file = (whole) => `Date,Amount,Net\n2027-02-03,9,${whole}`;
  await bank.upload(file(1), { columns: { date: 0, amount: 2 } });
  expect(await bank.upload(file(2))).toMatchObject({ credits: dinars(2) });
  expect(await bank.upload('Amount,Date,Net\n3,2027-02-03,9')).toMatchObject({
    credits: dinars(3),
  });
});

it('posts nothing of a statement that was sent back, and refuses a file past the limit', async () => {
  const { bank, one, file } = await usualDay('FT6');
  const first = await bank.upload(file);
  await world.secondOperator.call(approvalRoutes.reject, {
    params: { id: first.approvalId },
    body: { reason: 'ملف خطأ' },
  });
  expect(await codeOf(bank.approve(first))).toBe('conflict');
  expect(await balancesOf(one)).toEqual([0]);
  expect(await bank.upload(file)).toMatchObject({ status: 'waiting', matched: 3 });
  expect(await codeOf(bank.upload(Buffer.alloc((STATEMENT_LIMITS.megabytes << 20) + 1, 'a')))).toBe(
    'statement_too_large',
  );
});
