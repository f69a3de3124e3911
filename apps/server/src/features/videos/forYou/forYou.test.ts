import { creatorRoutes } from '@lcs/contracts/api/creators';
import { forYouRoutes, HISTORY_DAYS } from '@lcs/contracts/api/forYou';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { countBy } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { postedVideo } from '../../../testing/videos';
import { outcome, sharedWorld } from '../../../testing/world';

const world = sharedWorld();
beforeEach(() => world.context.db.deleteFrom('videos').execute());

const page = (viewer, query = {}) =>
  viewer.call(videoRoutes.feed, { query: { from: 'for_you', limit: 5, ...query } });
const ids = ({ items }) => items.map(({ id }) => id);
const watch = (viewer, { id }, watchedMs) =>
  viewer.call(videoRoutes.view, { params: { id }, body: { watchedMs } });

/** Each entry is a new creator, with the topic of each of their videos. */
async function post(...creators) {
  const videos = [];
  for (const topics of creators) {
    const author = await world.citizen();
    for (const topic of topics) videos.push(await postedVideo(world, author, { topic }));
  }
  return videos;
}

async function wholeVisit(viewer, afterPage = async (_items) => {}) {
  const videos = [];
  let cursor;
  do {
    const { items, nextCursor } = await page(viewer, { cursor });
    videos.push(...items);
    await afterPage(items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return videos;
}

const stored = (videos, values) =>
  world.context.db
    .updateTable('videos')
    .set(values)
    .where('id', 'in', ids({ items: videos }))
    .execute();

test('a visit holds each video once while the viewer watches and others post, and seen ones come last', async () => {
  const viewer = await world.citizen();
  const videos = await post(...Array(4).fill(['health', 'sports', 'skills']));
  const first = await page(viewer);
  for (const video of first.items) await watch(viewer, video, 100);

  const visit = await wholeVisit(viewer, async (items) => {
    for (const video of items) await watch(viewer, video, 5000);
    if (videos.length === 12) videos.push(...(await post(['health'])));
  });
  expect(ids({ items: visit }).toSorted()).toEqual(ids({ items: videos }).toSorted());
  expect(ids({ items: visit.slice(-5) }).toSorted()).toEqual(ids(first).toSorted());
  expect(visit.map(({ reason }) => reason === 'again').indexOf(true)).toBe(8);
});

test('a creator who floods the feed gets two places in ten while others have unseen videos', async () => {
  const others = await post(...Array(8).fill(['health', 'health']));
  const [{ authorId }] = await post(Array(70).fill('health'));
  const viewer = await world.citizen();
  await viewer.call(creatorRoutes.follow, {
    params: { id: authorId },
    body: { isFollowing: true },
  });
  const visit = await wholeVisit(viewer);
  const lastOther = visit.findLastIndex((video) => video.authorId !== authorId);
  for (let end = 10; end <= lastOther + 1; end++)
    expect(
      Math.max(...Object.values(countBy(visit.slice(end - 10, end), (video) => video.authorId))),
    ).toBeLessThanOrEqual(2);
  expect(visit).toHaveLength(70 + others.length);
});

test('taste outweighs popularity within ten videos, and one place in ten goes to a new video', async () => {
  const videos = await post(...Array(12).fill(['sports', 'sports', 'religion', 'religion']));
  await stored(
    videos.filter(({ topic }) => topic === 'sports'),
    { shown: 1000, watched: 95_000 },
  );
  await stored(
    videos.filter(({ topic }) => topic === 'religion'),
    { shown: 1000, watched: 15_000 },
  );
  const [fresh] = await post(['sports']);
  const viewer = await world.citizen();
  const visit = await wholeVisit(viewer, async (items) => {
    for (const video of items) await watch(viewer, video, video.topic === 'religion' ? 5000 : 300);
  });
  expect(visit[0]).toMatchObject({ topic: 'sports', reason: 'popular' });
  expect(visit.slice(0, 10)).toContainEqual(
    expect.objectContaining({ id: fresh.id, reason: 'discovery' }),
  );
  expect(visit.slice(10, 20).map(({ topic }) => topic)).toEqual(Array(10).fill('religion'));
});

test('"not interested" and muting keep videos out until they are taken back', async () => {
  const [dull, muted, other] = await post(['sports'], ['health'], ['skills']);
  const viewer = await world.citizen();
  const steer = async (isOn) => {
    await viewer.call(forYouRoutes.dismiss, { params: dull, body: { isDismissed: isOn } });
    await viewer.call(forYouRoutes.mute, { params: muted.author, body: { isMuted: isOn } });
  };
  await steer(true);
  expect(await wholeVisit(viewer)).toMatchObject([{ id: other.id }]);
  expect(ids(await viewer.call(forYouRoutes.muted))).toEqual([muted.authorId]);
  expect(ids(await page(viewer, { from: 'everyone' }))).not.toContain(muted.id);
  expect(ids(await page(viewer, { from: 'everyone', authorId: muted.authorId }))).toEqual([
    muted.id,
  ]);
  await steer(false);
  expect(await wholeVisit(viewer)).toHaveLength(3);
});

test("another's cursor tells nothing, and a filter is refused", async () => {
  await post(['sports'], ['health']);
  const [one, other] = [await world.citizen(), await world.citizen()];
  const { nextCursor: cursor } = await page(one, { limit: 1 });
  expect((await page(other, { cursor })).items).toHaveLength(2);
  expect(await outcome(page(one, { topic: 'health' }))).toMatchObject({
    code: 'invalid',
    field: 'topic',
  });
});

test('the history can be cleared, and expires', async () => {
  const [video] = await post(['sports']);
  const viewer = await world.citizen();
  const isSeen = async () => (await page(viewer)).items[0].reason === 'again';
  await watch(viewer, video, 0);
  expect(await isSeen()).toBe(true);
  await viewer.call(forYouRoutes.clearHistory);
  expect(await isSeen()).toBe(false);
  await watch(viewer, video, 0);
  await world.advance((HISTORY_DAYS - 1) * DAY_MS);
  expect(await isSeen()).toBe(true);
  await world.advance(2 * DAY_MS);
  expect(await isSeen()).toBe(false);
});
