import { statementRoutes } from '@lcs/contracts/api/statements';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { askTopUp, correct, expectBooksToAgree, TestBank } from '../../../testing/bank';
import { balancesOf } from '../../../testing/payments';
import { outcome, sharedWorld } from '../../../testing/world';

const world = sharedWorld();

/** Each line is `reference,whole dinars,balance`, and each credit quotes the same slip. */
async function setUp() {
  const [bank, user] = [await TestBank.open(world), await world.citizen()];
  const slip = await askTopUp(user, dinars(100));
  const row = (line) => `${libyanDay(world.now)},${line.includes('-') ? 'fee' : slip.ref},${line}`;
  async function post(...lines) {
    const heading = 'Date,Description,Reference,Amount,Balance';
    const params = await bank.approve(await bank.upload([heading, ...lines.map(row)].join('\n')));
    const { items } = await world.operator.call(statementRoutes.lines, { params });
    return items.map(({ hint, outcome }) => hint ?? outcome);
  }
  async function assign(how) {
    const [{ id: lineId }] = await bank.suspense();
    return correct(world, { kind: 'assign', lineId, ...how });
  }
  const whole = async () => (await balancesOf(user))[0] / dinars(1);
  return { bank, user, slip, post, assign, whole };
}

afterEach(() => expectBooksToAgree(world));

it('knows lines by their running balance when the bank gives them other references', async () => {
  const { bank, post, whole } = await setUp();
  await post('A1,100,100', 'A2,100,200');
  expect(await post('B2,100,200', 'B3,100,300')).toEqual(['repeated', 'matched']);
  expect(await whole()).toBe(300);
  expect(await bank.close()).toMatchObject({ differences: [] });
});

it('credits a like line that goes on from the last balance, with no references', async () => {
  const { post, whole } = await setUp();
  await post(',100,100');
  expect(await post(',100,200')).toEqual(['matched']);
  expect(await whole()).toBe(200);
});

it('doubts a line whose balance both repeats and goes on from the last', async () => {
  const { post } = await setUp();
  await post(',100,100', ',-100,0');
  expect(await post(',100,100')).toEqual(['maybe_repeat']);
});

it('credits nothing twice when the bank puts new lines before a posted one', async () => {
  const { post } = await setUp();
  await post(',100,100');
  expect(await post(',60,60', ',40,100', ',100,200')).toEqual([
    'matched',
    'matched',
    'maybe_repeat',
  ]);
});

it('takes a whole day again as repeats, and leaves part of one for staff to drop or assign', async () => {
  const { bank, user, post, assign, whole } = await setUp();
  await post('C1,100,', 'C2,50,');
  expect(await post('D1,100,', 'D2,50,', 'D3,100,')).toEqual(['repeated', 'repeated', 'matched']);
  expect(await post('E1,100,')).toEqual(['maybe_repeat']);
  await assign({ as: 'repeat' });
  expect(await bank.close()).toMatchObject({ shouldHold: dinars(250), differences: [] });
  expect(await post(',50,')).toEqual(['maybe_repeat']);
  expect(await whole()).toBe(250);
  await assign({ as: 'customer', to: user.user.phone });
  expect([await whole(), await bank.suspense()]).toEqual([300, []]);
});

it('leaves for staff a line whose slip was credited by hand under a mistyped reference', async () => {
  const { bank, slip, post, assign, whole } = await setUp();
  const body = { amount: dinars(100), bankRef: 'FT1243' };
  await world.operator.call(topUpRoutes.credit, { params: slip, body });
  expect(await post('FT1234,100,100')).toEqual(['maybe_by_hand']);
  expect(await outcome(assign({ as: 'repeat' }))).toMatchObject({ field: 'as' });
  await assign({ as: 'record', reference: slip.ref });
  expect([await whole(), await bank.suspense()]).toEqual([100, []]);
  expect(await post('FT1235,100,200')).toEqual(['matched']);
  expect(await bank.close()).toMatchObject({ differences: [] });
});
