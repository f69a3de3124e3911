import { randomUUID } from 'node:crypto';
import { marketRoutes } from '@lcs/contracts/api/market';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { expect, test } from 'vitest';
import type { Actor } from '../../demo/cast';
import { ModerationDesk } from '../../testing/moderation';
import { samplePhoto } from '../../testing/photo';
import { exported, block, idsOf, moderate, personalData } from '../../testing/posts';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const SOFA = {
  title: 'أريكة',
  city: 'tripoli',
  category: 'furniture',
  condition: 'used',
  price: 200_000,
} as const;

const sell = (seller: Actor, changes = {}) =>
  seller.call(marketRoutes.create, { body: { ...SOFA, ...changes } });
const upload = async (seller: Actor) => (await seller.upload('listing', await samplePhoto())).id;
const statusOf = async (url?: string | null) =>
  (await world.context.http.app.inject(url ?? '')).statusCode;
const browse = async (reader: Actor, query = {}) =>
  idsOf(await reader.call(marketRoutes.list, { query }));

test('a listing shows only in its own city, under the filters that fit it', async () => {
  const [seller, local] = [await world.citizen(), await world.citizen({ city: 'benghazi' })];
  const city = 'benghazi';
  const used = await sell(seller, { city });
  const onSale = await sell(seller, {
    city,
    title: 'ثلاجة',
    condition: 'new',
    originalPrice: 300_000,
  });

  expect(await browse(local)).toEqual([onSale.id, used.id]);
  expect(await browse(local, { filter: 'used' })).toEqual([used.id]);
  expect(await browse(local, { filter: 'new' })).toEqual([onSale.id]);
  expect(await browse(local, { filter: 'discounts' })).toEqual([onSale.id]);
  expect(await browse(local, { q: 'اريكه' })).toEqual([used.id]);
  expect(await browse(local, { city: 'tripoli' })).not.toContain(used.id);
  await block(world, local, seller);
  expect(await browse(local)).toEqual([]);
});

test('a discount needs a higher original price, and its percentage is rounded', async () => {
  const seller = await world.citizen();
  for (const originalPrice of [200_000, 150_000])
    expect(await outcome(sell(seller, { originalPrice }))).toMatchObject({
      field: 'originalPrice',
      cause: 'discount_not_lower',
    });
  expect((await sell(seller, { originalPrice: 300_000 })).discountPercent).toBe(33);
  expect((await sell(seller, { originalPrice: 600_000 })).discountPercent).toBe(67);
  expect((await sell(seller)).discountPercent).toBeNull();
});

test("photos are the seller's own, six at most, each used once and kept in order", async () => {
  const [seller, other] = [await world.citizen(), await world.citizen()];
  const [first, second] = [await upload(seller), await upload(seller)];
  expect(await outcome(sell(other, { photos: [first] }))).toMatchObject({
    cause: 'upload_missing',
  });
  expect(await outcome(sell(seller, { photos: [first, first] }))).toMatchObject({
    cause: 'upload_missing',
  });
  expect(await outcome(sell(seller, { photos: Array(7).fill(first) }))).toMatchObject({
    cause: 'too_many',
  });
  const { photos } = await sell(seller, { photos: [second, first] });
  expect(photos).toEqual([expect.stringContaining(second), expect.stringContaining(first)]);
});

test('a listing sent again after a lost reply is the first one, though its photos are used', async () => {
  const seller = await world.citizen();
  const again = { clientId: randomUUID(), photos: [await upload(seller)] };
  expect(await sell(seller, again)).toEqual(await sell(seller, again));
});

test('only the seller marks a listing sold or takes it down', async () => {
  const [seller, other] = [await world.citizen(), await world.citizen()];
  const { id, thumbnails } = await sell(seller, { photos: [await upload(seller)] });
  const params = { id };
  expect(await statusOf(thumbnails[0])).toBe(200);
  expect((await outcome(other.call(marketRoutes.markSold, { params }))).code).toBe('forbidden');
  expect((await outcome(other.call(marketRoutes.remove, { params }))).code).toBe('forbidden');

  await seller.call(marketRoutes.markSold, { params });
  expect(await browse(other)).not.toContain(id);
  expect((await seller.call(marketRoutes.mine)).items).toMatchObject([{ id, status: 'sold' }]);

  await seller.call(marketRoutes.remove, { params });
  await moderate(world, 'listing', id, 'live');
  expect((await outcome(other.call(marketRoutes.one, { params }))).code).toBe('not_found');
  expect(await statusOf(thumbnails[0])).toBe(404);
  expect(
    await world.context.reportables.get('listing')?.describe(world.context.db, id),
  ).toMatchObject({ text: SOFA.title });
});

test('hiding a listing stops its photos for all but the seller, until it is restored', async () => {
  const [seller, other] = [await world.citizen(), await world.citizen()];
  const { id, photos } = await sell(seller, { photos: [await upload(seller)] });
  await moderate(world, 'listing', id, 'hidden');
  expect(await browse(other)).not.toContain(id);
  expect(await statusOf(photos[0])).toBe(404);
  expect(await statusOf((await seller.call(marketRoutes.one, { params: { id } })).photos[0])).toBe(
    200,
  );
  await moderate(world, 'listing', id, 'live');
  expect(await statusOf(photos[0])).toBe(200);
});

test("a ban stops a seller's photos for all but the seller, until it is lifted", async () => {
  const seller = await world.citizen();
  const { id, photos } = await sell(seller, { photos: [await upload(seller)] });
  const photoId = (await seller.upload('avatar', await samplePhoto())).id;
  await seller.call(peopleRoutes.introduce, { body: { photoId } });
  const desk = new ModerationDesk(world);
  const account = { targetType: 'profile', targetId: seller.user.id } as const;
  await desk.decide(account, 'remove');
  expect(await statusOf(photos[0])).toBe(404);
  const own = await seller.call(marketRoutes.one, { params: { id } });
  const { photo } = await seller.call(peopleRoutes.profile, { params: seller.user });
  expect([await statusOf(own.photos[0]), await statusOf(photo?.url)]).toEqual([200, 200]);
  await desk.decide(account, 'restore');
  expect(await statusOf(photos[0])).toBe(200);
});

test("a deleted seller's listing is hidden at once, cannot be restored, and is then erased", async () => {
  const [seller, other] = [await world.citizen(), await world.citizen()];
  const { db } = world.context;
  const listings = personalData(world, 'listings');
  const { id, photos } = await sell(seller, { photos: [await upload(seller)] });
  await db
    .updateTable('users')
    .set({ status: 'deleted' })
    .where('id', '=', seller.user.id)
    .execute();
  await listings.hide(db, seller.user.id);
  await moderate(world, 'listing', id, 'live');
  expect(await browse(other)).not.toContain(id);
  expect(await statusOf(photos[0])).toBe(404);
  await listings.erase(db, seller.user.id);
  expect(await exported(world, 'listings', seller.user.id)).toEqual([]);
});

test('filters by category and price, and pages through equal prices in either order', async () => {
  const seller = await world.citizen({ city: 'derna' });
  const ids = [];
  for (const price of [3000, 1000, 2000, 2000])
    ids.push(
      (await sell(seller, { city: 'derna', price, category: price > 2000 ? 'books' : 'food' })).id,
    );
  expect(await browse(seller, { category: 'books' })).toEqual([ids[0]]);
  expect(await browse(seller, { minPrice: 2000, maxPrice: 2000 })).toEqual([ids[3], ids[2]]);

  const cheapestFirst = [ids[1], ids[2], ids[3], ids[0]];
  for (const sort of ['cheapest', 'dearest']) {
    const first = await seller.call(marketRoutes.list, { query: { sort, limit: 2 } });
    const cursor = first.nextCursor;
    expect([...idsOf(first), ...(await browse(seller, { sort, cursor }))]).toEqual(
      sort === 'cheapest' ? cheapestFirst : cheapestFirst.toReversed(),
    );
    expect(await outcome(browse(seller, { cursor }))).toMatchObject({ field: 'cursor' });
  }
});

test('an edit is checked against what it leaves, is searched, and Sold can be undone', async () => {
  const seller = await world.citizen({ city: 'sabha' });
  const params = await sell(seller, { city: 'sabha', price: 1000, originalPrice: 300_000 });
  expect(params.discountPercent).toBe(99);
  const edit = (body) => seller.call(marketRoutes.edit, { params, body });
  expect(await outcome(edit({ price: 300_000 }))).toMatchObject({ cause: 'discount_not_lower' });
  expect(await edit({ title: 'طاولات', originalPrice: null })).toMatchObject({
    price: 1000,
    discountPercent: null,
  });

  await seller.call(marketRoutes.markSold, { params });
  expect(await browse(seller)).toEqual([]);
  await seller.call(marketRoutes.relist, { params });
  expect(await browse(seller, { q: 'الطاولة' })).toEqual([params.id]);
});
