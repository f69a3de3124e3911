import { randomUUID } from 'node:crypto';
import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { bookRoutes } from '@lcs/contracts/api/books';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { expect, it } from 'vitest';
import { askTopUp, correct, expectBooksToAgree, TestBank } from '../testing/bank';
import { balancesOf } from '../testing/payments';
import { release1World } from '../testing/release1';
import { codeOf } from '../testing/world';
import stored from './release1/facts.json';

const WAITING = randomUUID();
/** The stored data has no credit that waits for its second operator. */
const MORE = `
  insert into topups (id, user_id, ref, amount, status, arrived_amount, bank_ref, entered_by, created_at, arrived_at)
  select '${WAITING}', '${stored.people.omar.id}', 'ABCD2345', 30000000, 'awaiting_approval', 30000000, 'BIG-1', id, now(), now()
  from users where phone = '+218910000001';`;

const world = release1World(MORE);

it('carries all the money that the release held into the day close', async () => {
  const { deposits } = await world.operator.call(oversightRoutes.holdings);
  expect(await world.operator.call(bookRoutes.dayClose)).toMatchObject({ shouldHold: deposits });
});

it('opens references that now collide, takes neither again, and can take one back', async () => {
  const { items } = await world.operator.call(topUpRoutes.queue, { query: { q: 'ft 2002' } });
  expect(items.map(({ bankRef }) => bankRef).sort()).toEqual(['FT-2002', 'FT.2002']);
  const params = await askTopUp(world.withToken(stored.people.omar.token), 1000);
  const body = { amount: 1000, bankRef: 'FT/2002' };
  expect(await codeOf(world.operator.call(topUpRoutes.credit, { params, body }))).toBe(
    'bank_ref_used',
  );
  expect(
    await correct(world, { kind: 'take_back', recordId: items[0].id, amount: 1 }),
  ).toMatchObject({ status: 'approved' });
});

it('moves a waiting credit to the common queue, and matches it to a later statement', async () => {
  const omar = world.withToken(stored.people.omar.token);
  const [before] = await balancesOf(omar);
  const { items } = await world.secondOperator.call(approvalRoutes.list);
  const params = items.find(({ targetId }) => targetId === WAITING);
  await world.secondOperator.call(approvalRoutes.approve, { params, body: {} });
  const bank = await TestBank.open(world);
  expect(await bank.post(['ABCD2345', 30_000_000, 'BIG1'])).toMatchObject({ matched: 1 });
  expect(await balancesOf(omar)).toEqual([before + 30_000_000]);
  await expectBooksToAgree(world);
});

it('remembers who approved a stored pickup', async () => {
  const input = { params: { id: stored.cashOut }, body: { pickupCode: stored.pickupCode } };
  expect(await codeOf(world.operator.call(cashOutRoutes.handOver, input))).toBe(
    'approver_cannot_pay',
  );
});
