import { MAX_ADHKAR, worshipRoutes } from '@lcs/contracts/api/worship';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { expect, it } from 'vitest';
import { sharedWorld } from '../../testing/world';

const world = sharedWorld();

it("merges two phones' bookmarks, and keeps the later reading", async () => {
  const reader = await world.citizen();
  const sync = (body) => reader.call(worshipRoutes.syncQuran, { body });
  await sync({ read: { page: 50, at: '2027-02-20T08:00:00Z' }, marked: [50, 2] });
  expect(
    await sync({ read: { page: 9, at: '2027-02-10T08:00:00Z' }, marked: [9], unmarked: [2] }),
  ).toEqual({ lastPage: 50, bookmarks: [9, 50] });
  expect(await (await world.citizen()).call(worshipRoutes.syncQuran, { body: {} })).toEqual({
    lastPage: null,
    bookmarks: [],
  });
});

it('keeps the higher of each counter, and starts again on a new day', async () => {
  const reader = await world.citizen();
  const sync = async (date, counts) =>
    (await reader.call(worshipRoutes.syncAdhkar, { body: { date, counts } })).counts;
  await sync('2027-03-01', { a: 3, b: 1 });
  expect(await sync('2027-03-01', { a: 1, c: 2 })).toEqual({ a: 3, b: 1, c: 2 });
  expect(await sync('2020-01-01', { a: 9 })).toEqual({ a: 9 });
  expect(await sync('2027-03-01', {})).toEqual({ a: 3, b: 1, c: 2 });
  const many = Object.fromEntries(Array.from({ length: MAX_ADHKAR }, (_, index) => [index, 1]));
  expect(Object.keys(await sync('2027-03-01', many))).toHaveLength(MAX_ADHKAR);
  await world.advance(DAY_MS);
  expect(await sync('2027-03-02', {})).toEqual({});
});
