import { randomUUID } from 'node:crypto';
import { projectRoutes, staffProjectRoutes as staff } from '@lcs/contracts/api/projects';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars, MAX_AMOUNT } from '@lcs/contracts/rules/money';
import { expect, test, vi } from 'vitest';
import type { Actor } from '../../demo/cast';
import { account } from '../../ledger/accounts';
import { block, idsOf, moderate, personalData, toldTo } from '../../testing/posts';
import { codeOf, outcome, PIN, sharedWorld, tally } from '../../testing/world';
import { endProject, sweepProjects } from './escrow';
import { lockProject } from './records';

const world = sharedWorld();
const PRICE = dinars(10);
const START = dinars(100);
const because = { reason: 'مستندات ناقصة' };

function propose(owner: Actor, changes = {}) {
  const closesAt = new Date(world.now.getTime() + DAY_MS).toISOString();
  const body = {
    title: 'معصرة',
    description: 'زيتون',
    sharePrice: PRICE,
    totalShares: 5,
    closesAt,
    ...changes,
  };
  return owner.call(projectRoutes.create, { body });
}

const buy = (buyer: Actor, id: string, shares: number, key?: string) =>
  buyer.call(projectRoutes.subscribe, { params: { id }, body: { shares, pin: PIN }, key });
const balanceOf = async (who: Actor) => (await who.call(walletRoutes.wallet)).balance;
const read = (id: string, who = world.operator) => who.call(projectRoutes.one, { params: { id } });

async function escrowOf(id: string) {
  const accounts = world.context.db.selectFrom('accounts').select('balance');
  return (await accounts.where('id', '=', account.escrow(id)).executeTakeFirstOrThrow()).balance;
}

/** An approved project of five shares, of which the buyer already has some. */
async function funding(bought: number, { verified = true } = {}) {
  const [owner, buyer] = await Promise.all([
    world.citizen({ verified, balance: START }),
    world.citizen({ balance: START }),
  ]);
  const { id } = await propose(owner);
  await world.operator.call(staff.approve, { params: { id } });
  if (bought > 0) await buy(buyer, id, bought);
  return { owner, buyer, id, params: { id } };
}

test('a proposal is private and takes no money until another operator approves it', async () => {
  const buyer = await world.citizen({ balance: START });
  const { id, status } = await propose(world.operator);
  const params = { id };
  expect(status).toBe('draft');
  expect(await codeOf(read(id, buyer))).toBe('not_found');
  expect(idsOf(await buyer.call(projectRoutes.list))).not.toContain(id);
  expect(await codeOf(buy(buyer, id, 1))).toBe('closed');
  expect(await codeOf(buyer.call(staff.approve, { params }))).toBe('forbidden');
  expect(await codeOf(world.operator.call(staff.approve, { params }))).toBe('own_case');

  expect(idsOf(await world.operator.call(staff.list))).toContain(id);
  expect((await world.secondOperator.call(staff.approve, { params })).status).toBe('funding');
  expect(idsOf(await buyer.call(projectRoutes.list))).toContain(id);
});

test('a refused proposal gives its owner the reason, and stays private', async () => {
  const [owner, other] = [await world.citizen(), await world.citizen()];
  const { id } = await propose(owner);
  await world.operator.call(staff.reject, { params: { id }, body: because });
  expect(await read(id, owner)).toMatchObject({
    status: 'closed',
    outcome: 'rejected',
    ...because,
  });
  expect(await codeOf(read(id, other))).toBe('not_found');
  expect(await codeOf(world.operator.call(staff.approve, { params: { id } }))).toBe('conflict');
});

test('a proposal sent again after a lost reply is the same proposal', async () => {
  const [owner, other] = [await world.citizen(), await world.citizen()];
  const again = { clientId: randomUUID() };
  const [first, second] = await Promise.all([propose(owner, again), propose(owner, again)]);
  expect(second).toEqual(first);
  expect((await propose(other, again)).ownerId).toBe(other.user.id);
});

test('a past closing date and an impossible goal are refused', async () => {
  const owner = await world.citizen();
  expect(await outcome(propose(owner, { closesAt: world.now.toISOString() }))).toMatchObject({
    cause: 'must_be_future',
  });
  expect(
    await outcome(
      propose(owner, { sharePrice: 1_000_000, totalShares: MAX_AMOUNT / 1_000_000 + 1 }),
    ),
  ).toMatchObject({
    cause: 'goal_too_big',
  });
});

test('acceptance 6: with 2 shares left 3 are refused, and 2 fund the project once', async () => {
  const { buyer, id } = await funding(3);
  expect(await outcome(buy(buyer, id, 3))).toMatchObject({
    code: 'not_enough_shares',
    sharesLeft: 2,
  });
  const key = randomUUID();
  const [holding, twin] = await Promise.all([buy(buyer, id, 2, key), buy(buyer, id, 2, key)]);
  expect(twin).toEqual(holding);
  expect(await buyer.call(walletRoutes.receipt, { params: { id: holding.id } })).toMatchObject({
    type: 'share_buy',
    amount: 2 * PRICE,
  });
  expect(await read(id, buyer)).toMatchObject({ status: 'funded', soldShares: 5, myShares: 5 });
  expect([await balanceOf(buyer), await escrowOf(id)]).toEqual([START - 5 * PRICE, 5 * PRICE]);
  expect(await codeOf(buy(buyer, id, 1))).toBe('closed');
});

test('parallel buyers never oversell', async () => {
  const { id } = await funding(0);
  const buyers = await Promise.all(
    Array.from({ length: 8 }, () => world.citizen({ balance: START })),
  );
  expect(await tally(buyers.map((buyer) => buy(buyer, id, 2)))).toEqual({
    ok: 2,
    not_enough_shares: 6,
  });
  expect([(await read(id)).soldShares, await escrowOf(id)]).toEqual([4, 4 * PRICE]);
});

test('a refused payment makes no holding', async () => {
  const { owner, buyer, id, params } = await funding(0);
  const poor = await world.citizen({ balance: PRICE - 1 });
  expect(await codeOf(buy(poor, id, 1))).toBe('insufficient_balance');
  expect(await codeOf(buy(owner, id, 1))).toBe('forbidden');
  expect(await codeOf(buy(buyer, id, 0))).toBe('invalid');
  expect(
    await codeOf(
      buyer.call(projectRoutes.subscribe, { params, body: { shares: 1, pin: '135790' } }),
    ),
  ).toBe('wrong_pin');
  await block(world, owner, buyer);
  expect(await codeOf(buy(buyer, id, 1))).toBe('blocked');
  expect((await read(id)).soldShares).toBe(0);
  expect((await poor.call(projectRoutes.holdings)).items).toEqual([]);
});

test('escrow is released once, even past the closing date, and then cannot be refunded', async () => {
  const { owner, buyer, id, params } = await funding(4);
  expect(await codeOf(world.operator.call(staff.release, { params }))).toBe('conflict');
  await buy(buyer, id, 1);
  await world.advance(DAY_MS);
  const { holdsMoney } = personalData(world, 'projects');
  expect(await holdsMoney(world.context.db, buyer.user.id)).toBe(true);

  for (let tries = 0; tries < 2; tries++) await world.operator.call(staff.release, { params });
  expect(await escrowOf(id)).toBe(5 * PRICE);
  const both = [1, 2].map(() => world.secondOperator.call(staff.release, { params }));
  expect(await tally(both)).toEqual({ ok: 1, conflict: 1 });
  expect(await codeOf(world.operator.call(staff.cancel, { params, body: because }))).toBe(
    'conflict',
  );
  await moderate(world, 'project', id, 'removed');
  await world.advance(1);
  expect([await balanceOf(owner), await balanceOf(buyer)]).toEqual([
    START + 5 * PRICE,
    START - 5 * PRICE,
  ]);
  expect(await toldTo(buyer, /released/)).toMatchObject([{ kind: 'backed_project_released' }]);
  expect(await holdsMoney(world.context.db, buyer.user.id)).toBe(false);
});

test('nothing is released to an unverified owner, or while the project is in review', async () => {
  const { id, params } = await funding(5, { verified: false });
  expect(await codeOf(world.operator.call(staff.release, { params }))).toBe('owner_unverified');
  await moderate(world, 'project', id, 'hidden');
  expect(await codeOf(world.operator.call(staff.release, { params }))).toBe('project_in_review');
  expect(await escrowOf(id)).toBe(5 * PRICE);
});

test('of a release and a cancellation at once, one wins', async () => {
  const { owner, buyer, id, params } = await funding(5);
  await world.secondOperator.call(staff.release, { params });
  const race = [
    world.operator.call(staff.release, { params }),
    world.secondOperator.call(staff.cancel, { params, body: because }),
  ];
  expect(await tally(race)).toEqual({ ok: 1, conflict: 1 });
  expect([(await balanceOf(owner)) + (await balanceOf(buyer)), await escrowOf(id)]).toEqual([
    2 * START,
    0,
  ]);
});

type Setup = Awaited<ReturnType<typeof funding>>;

test.each<[string, string, (setup: Setup) => unknown]>([
  ['closes unfunded', 'expired', () => (world.now = new Date(world.now.getTime() + DAY_MS))],
  [
    'is cancelled',
    'cancelled',
    ({ params }) => world.operator.call(staff.cancel, { params, body: because }),
  ],
  ['is removed', 'removed', ({ id }) => moderate(world, 'project', id, 'removed')],
  [
    'loses its owner',
    'removed',
    ({ owner }) => personalData(world, 'projects').hide(world.context.db, owner.user.id),
  ],
])('a project that %s refunds everyone once, however many sweep', async (_, ending, end) => {
  const setup = await funding(1);
  const { buyer, id } = setup;
  const other = await world.citizen({ balance: START });
  await Promise.all([buy(buyer, id, 1), buy(other, id, 2)]);
  await end(setup);
  expect(await codeOf(buy(other, id, 1))).toBe('closed');

  await Promise.all([1, 2, 3].map(() => sweepProjects(world.context)));
  expect([await balanceOf(buyer), await balanceOf(other), await escrowOf(id)]).toEqual([
    START,
    START,
    0,
  ]);
  expect(await read(id, buyer)).toMatchObject({ status: 'closed', outcome: ending });
  expect((await other.call(projectRoutes.holdings)).items).toMatchObject([
    { status: 'refunded', shares: 2 },
  ]);
});

test('a cancellation stands when its refunds cannot be paid at once', async () => {
  const { buyer, params } = await funding(2);
  const { ledger, log } = world.context;
  const logged = vi.spyOn(log, 'error').mockImplementation(() => undefined);
  const full = vi.spyOn(ledger, 'post').mockRejectedValue(new Refusal('unavailable'));
  const cancelled = await codeOf(world.operator.call(staff.cancel, { params, body: because }));
  for (const spy of [full, logged]) spy.mockRestore();
  expect(cancelled).toBe('ok');
  await world.advance(1);
  expect(await balanceOf(buyer)).toBe(START);
});

test('refunds that a crash left unpaid are paid after the restart', async () => {
  const { buyer, id } = await funding(2);
  await world.context.db
    .transaction()
    .execute(async (trx) =>
      endProject(world.context, trx, await lockProject(trx, id), 'cancelled'),
    );
  await world.restart();
  await world.advance(1);
  const { items } = await world.resume(buyer).call(walletRoutes.history);
  expect(items.map(({ type }) => type)).toEqual(['share_refund', 'share_buy', 'topup']);
});
