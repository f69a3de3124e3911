import { MAX_ADHKAR, worshipRoutes } from '@lcs/contracts/api/worship';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { expect, it } from 'vitest';
import { sharedWorld } from '../../testing/world';

const world = sharedWorld();

it("merges two phones' bookmarks, and keeps the later reading", async () => {
  const reader = await world.citizen();
  const sync = (body) => reader.call(worshipRoutes.syncQuran, { body });
  await sync({ read: { page: 50, at: '2027-02-20T08:00:00Z' }, marked: [50, 2] });
  expect(
    await sync({ read: { page: 9, at: '2027-02-10T08:00:00Z' }, marked: [9], unmarked: [2] }),
  ).toEqual({ lastPage: 50, lastVerse: null, bookmarks: [9, 50], verses: [] });
  expect(await (await world.citizen()).call(worshipRoutes.syncQuran, { body: {} })).toEqual({
    lastPage: null,
    lastVerse: null,
    bookmarks: [],
    verses: [],
  });
});

it('merges verses beside pages, and refuses what is no verse', async () => {
  const reader = await world.citizen();
  const sync = (body) => reader.call(worshipRoutes.syncQuran, { body });
  const read = { page: 440, verse: '36:9', at: '2027-02-20T08:00:00Z' };
  await sync({ read, marked: [50], markedVerses: ['36:9', '2:253'] });
  expect(await sync({ markedVerses: ['36:9', '67:1'], unmarkedVerses: ['2:253'] })).toEqual({
    lastPage: 440,
    lastVerse: '36:9',
    bookmarks: [50],
    verses: ['36:9', '67:1'],
  });
  const turned = await sync({ read: { page: 441, at: '2027-02-20T08:05:00Z' } });
  expect(turned).toMatchObject({ lastPage: 441, lastVerse: null });
  await expect(sync({ markedVerses: ['36:0'] })).rejects.toMatchObject({ status: 400 });
});

it('keeps a tap taken back when another phone sends its older count', async () => {
  const reader = await world.citizen();
  const day = { date: libyanDay(world.now), counts: { a: 3 } };
  await reader.call(worshipRoutes.syncAdhkar, { body: { ...day, undone: { a: 1 } } });
  expect(await reader.call(worshipRoutes.syncAdhkar, { body: day })).toEqual({
    ...day,
    undone: { a: 1 },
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
  expect(await sync('2027-03-01', {})).toMatchObject({ a: 3 });
  await world.advance(DAY_MS);
  await sync('2027-03-03', {});
  const kept = await world.context.db
    .selectFrom('adhkarStates')
    .select('date')
    .where('userId', '=', reader.user.id)
    .orderBy('date')
    .execute();
  expect(kept).toEqual([{ date: '2027-03-02' }, { date: '2027-03-03' }]);
});
