import { randomUUID } from 'node:crypto';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { Refusal } from '@lcs/contracts/refusal';
import { giftShare } from '@lcs/contracts/rules/gifts';
import { dinars, MAX_AMOUNT } from '@lcs/contracts/rules/money';
import { afterEach, beforeAll, expect, it, vi } from 'vitest';
import { checkLedger } from '../../ledger/check';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();
const name = { ar: 'هدية', en: 'Gift' };
let catalogue;
let ten;

const add = (draft) =>
  world.operator.call(giftRoutes.add, { body: { name, cashable: true, cashRate: 0.7, ...draft } });
const give = (from, to, gift, { key = randomUUID(), ...body } = {}) =>
  from.call(giftRoutes.send, {
    key,
    body: { giftId: gift.id, toId: to.user.id, context: 'profile', pin: PIN, ...body },
  });
const walletOf = (user) => user.call(walletRoutes.wallet);
const pair = async (balance = dinars(100)) => [
  await world.citizen({ balance }),
  await world.citizen(),
];

beforeAll(async () => {
  catalogue = (await world.operator.call(giftRoutes.catalogue)).items;
  ten = catalogue.find((gift) => gift.price === dinars(10));
});

afterEach(async () =>
  expect(await checkLedger(world.context.db)).toMatchObject({ balanced: true }),
);

it('has eight different gifts in a new database', () => {
  expect(new Set(catalogue.map((gift) => gift.drawing)).size).toBe(8);
  expect(ten).toMatchObject({ cashable: true, cashRate: 0.7, earned: dinars(7) });
});

it('pays from the balance, credits the share and tells the recipient', async () => {
  const [a, b] = await pair();
  const sent = await give(a, b, ten);
  expect(await walletOf(a)).toMatchObject({ balance: dinars(90), spentToday: dinars(10) });
  expect(await walletOf(b)).toMatchObject({ balance: 0, giftBalance: dinars(7) });
  const link = `/wallet/gifts/${sent.id}`;
  expect((await b.call(noticeRoutes.list)).items[0]).toMatchObject({ kind: 'gift_earned', link });
  expect(await a.call(walletRoutes.receipt, { params: sent })).toMatchObject({ link });

  const listed = async (user, side) =>
    (await user.call(giftRoutes.mine, { query: { side } })).items;
  expect([await listed(a, 'sent'), await listed(b, 'received')]).toEqual([[sent], [sent]]);
  expect(await listed(a, 'received')).toEqual([]);
  expect(await outcome(world.operator.call(giftRoutes.sent, { params: sent }))).toMatchObject({
    code: 'not_found',
  });
});

it.each([
  { price: dinars(11), cashRate: 0.7, earned: 7_700 },
  { price: 100, cashRate: 0.29, earned: 29 },
  { price: 999, cashRate: 0.7, earned: 699 },
  { price: 500, cashRate: 1, earned: 500 },
  { price: 500, cashRate: 0.7, cashable: false, earned: 0 },
])('gives $earned dirhams of $price at rate $cashRate', async ({ earned, ...draft }) => {
  const [a, b] = await pair();
  expect(await give(a, b, await add(draft))).toMatchObject({ earned });
  expect((await walletOf(b)).giftBalance).toBe(earned);
});

it('stays exact at the largest price', () => {
  expect(giftShare(MAX_AMOUNT - 1, 9_999)).toBe(999_899_999_999);
});

it('refuses a rate that it could not keep exactly', async () => {
  const drafts = [-0.1, 0, 1.1, 0.70001].map((cashRate) => add({ price: 1000, cashRate }));
  expect(await tally(drafts)).toEqual({ invalid: 4 });
});

it('keeps the price and rate of a sent gift, and never sends on unseen terms', async () => {
  const [a, b] = await pair();
  const gift = await add({ price: dinars(10) });
  const sent = await give(a, b, gift, { price: gift.price, earned: gift.earned });
  const change = (body) =>
    world.operator.call(giftRoutes.change, { params: gift, body: { ...gift, ...body } });
  await change({ price: dinars(20), cashRate: 0.5 });
  expect(await b.call(giftRoutes.sent, { params: sent })).toEqual(sent);
  expect(await outcome(give(a, b, gift, { price: gift.price }))).toMatchObject({
    code: 'gift_changed',
  });

  await change({ cashRate: 0.5 });
  expect(await outcome(give(a, b, gift, { price: gift.price, earned: gift.earned }))).toMatchObject(
    {
      code: 'gift_changed',
    },
  );

  await change({ isOffered: false });
  expect(await outcome(give(a, b, gift))).toMatchObject({ code: 'not_found' });
  expect((await a.call(giftRoutes.catalogue)).items.map(({ id }) => id)).not.toContain(gift.id);
  expect((await walletOf(a)).balance).toBe(dinars(90));
});

it('refuses oneself, a blocked person either way, and an unknown person or place', async () => {
  const [a, b] = [
    await world.citizen({ balance: dinars(50) }),
    await world.citizen({ balance: dinars(50) }),
  ];
  expect(await outcome(give(a, a, ten))).toMatchObject({ cause: 'gift_to_self' });
  expect(await outcome(give(a, b, ten, { toId: randomUUID() }))).toMatchObject({
    code: 'not_found',
  });
  for (const context of [`moon:${randomUUID()}`, 'video:1', 'profile:x', ''])
    expect(await outcome(give(a, b, ten, { context }))).toMatchObject({ field: 'context' });
  const block = { blockerId: b.user.id, blockedId: a.user.id, createdAt: world.now };
  await world.context.db.insertInto('blocks').values(block).execute();
  expect(await tally([give(a, b, ten), give(b, a, ten)])).toEqual({ blocked: 2 });
  expect((await walletOf(a)).balance).toBe(dinars(50));
});

it('shares the balance, the daily limit and the freeze with other payments', async () => {
  const [a, b] = await pair(dinars(25));
  expect(await tally([1, 2, 3].map(() => give(a, b, ten)))).toEqual({
    ok: 2,
    insufficient_balance: 1,
  });

  const rich = await world.citizen({ balance: dinars(6_000) });
  const transfer = (amount, pin) =>
    rich.call(walletRoutes.transfer, {
      key: randomUUID(),
      body: { to: b.user.phone, amount, pin },
    });
  await transfer(dinars(4_990), PIN);
  expect(await tally([1, 2].map(() => give(rich, b, ten)))).toEqual({ ok: 1, limit_exceeded: 1 });
  await tally(Array.from({ length: 5 }, () => transfer(1, '905172')));
  expect(await outcome(give(rich, b, ten))).toMatchObject({ code: 'frozen' });
});

it('asks the place first and tells it once, even for a double tap or if it then fails', async () => {
  const [a, b] = await pair();
  const openId = randomUUID();
  const afterSent = vi.fn(() => Promise.reject(new Error('The stage fell')));
  const logged = vi.spyOn(world.context.log, 'error').mockImplementation(() => undefined);
  world.context.giftContexts.set('stage', {
    check: (_db, id) => (id === openId ? Promise.resolve() : Promise.reject(new Refusal('closed'))),
    afterSent,
  });
  expect(await outcome(give(a, b, ten, { context: `stage:${randomUUID()}` }))).toMatchObject({
    code: 'closed',
  });

  const request = { key: randomUUID(), context: `stage:${openId.toUpperCase()}` };
  const [first, second] = await Promise.all([1, 2].map(() => give(a, b, ten, request)));
  expect(second).toEqual(first);
  expect(first.context).toBe(`stage:${openId}`);
  expect(afterSent).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ id: first.id }),
    openId,
  );
  expect(logged).toHaveBeenCalledOnce();
  expect((await walletOf(a)).balance).toBe(dinars(90));
});

it('sends several at once, and keeps their name in every history after a renaming', async () => {
  const [a, b] = await pair();
  const gift = await add({ price: dinars(2) });
  const params = await give(a, b, gift, { quantity: 10 });
  expect(await walletOf(a)).toMatchObject({ balance: dinars(80) });
  expect(await walletOf(b)).toMatchObject({ giftBalance: dinars(14) });
  const body = { name: { ar: 'غيرها', en: 'Other' }, price: 1, cashable: false };
  await world.operator.call(giftRoutes.change, { params: gift, body });
  expect(await b.call(giftRoutes.sent, { params })).toMatchObject({ name, quantity: 10 });
  expect((await b.call(walletRoutes.receipt, { params })).gift).toEqual({ name, quantity: 10 });
  for (const quantity of [0, 1.5, 100])
    expect(await outcome(give(a, b, ten, { quantity }))).toMatchObject({ field: 'quantity' });
});

it("refreshes the recipient's lists for a keepsake, which moves none of their money", async () => {
  const [a, b] = await pair();
  const socket = await world.socket(b);
  await give(a, b, await add({ price: 1, cashable: false }));
  await expect.poll(() => socket.received('wallet.update')).toEqual([{}]);
});

it('holds a cash-out of gifts to the daily limit', async () => {
  const fan = await world.citizen({ balance: dinars(12_000), verified: true });
  const creator = await world.citizen();
  await give(fan, creator, await add({ price: dinars(12_000), cashRate: 1 }));
  const body = { amount: dinars(12_000), method: 'cash', pin: PIN };
  expect(await outcome(creator.call(cashOutRoutes.request, { body }))).toMatchObject({
    code: 'limit_exceeded',
    remaining: dinars(5_000),
  });
});
