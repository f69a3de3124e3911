import { randomInt } from 'node:crypto';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { FEED_TOPIC, MAX_CAPTION_LENGTH, videoRoutes } from '@lcs/contracts/api/videos';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { expect, test } from 'vitest';
import type { Actor } from '../../demo/cast';
import { finishProcessing, postedVideo, waitingVideo } from '../../testing/videos';
import { outcome, sharedWorld, tally } from '../../testing/world';
import { failVideo } from './lifecycle';

const world = sharedWorld();

const statusOf = async (url: string) => (await fetch(world.origin + url)).status;
const read = (viewer: Actor, id: string) => viewer.call(videoRoutes.one, { params: { id } });

function report(reporter: Actor, targetId: string) {
  return reporter.call(reportRoutes.create, {
    body: { targetType: 'video', targetId, reason: 'spam' },
  });
}

async function reportBy(people: number, id: string) {
  for (let count = 0; count < people; count++) await report(await world.citizen(), id);
}

function decide(targetId: string, decision: 'restore' | 'remove') {
  return world.operator.call(moderationRoutes.decide, {
    params: { targetType: 'video', targetId },
    body: { decision, reason: 'بعد المراجعة' },
  });
}

async function openFeed(viewer: Actor) {
  const socket = await world.socket(viewer);
  socket.subscribe(FEED_TOPIC);
  await expect.poll(() => socket.received('subscribed')).toHaveLength(1);
  return socket;
}

test('an upload is posted once, and only by its uploader', async () => {
  const [author, other] = [await world.citizen(), await world.citizen()];
  const { id: mediaId } = await author.upload('video', Buffer.from('not yet looked at'));
  const post = (actor: Actor) =>
    actor.call(videoRoutes.create, { body: { mediaId, caption: ' درس ' } });

  expect(await outcome(post(other))).toMatchObject({ code: 'invalid', field: 'mediaId' });
  const [first, again] = await Promise.all([post(author), post(author)]);
  expect(first).toMatchObject({ id: again.id, caption: 'درس', topic: 'other', url: null });
  expect(await outcome(post(other))).toMatchObject({ code: 'invalid', field: 'mediaId' });
  expect(await outcome(read(other, first.id))).toMatchObject({ code: 'not_found' });
});

test('a withdrawn upload is no video, whether its post came before or after', async () => {
  await world.context.tasks.stop();
  const [author, other] = [await world.citizen(), await world.citizen()];
  const upload = async () => (await author.upload('video', Buffer.from('never looked at'))).id;
  const post = (mediaId: string) =>
    author.call(videoRoutes.create, { body: { mediaId, caption: '' } });
  const withdraw = (actor: Actor, id: string) =>
    actor.call(videoRoutes.withdraw, { params: { id } });
  const [posted, late] = [await upload(), await upload()];

  await withdraw(other, posted);
  const { id } = await post(posted);
  await finishProcessing(world, id);
  await withdraw(other, posted);
  expect(await read(other, id)).toMatchObject({ status: 'live' });

  for (const mediaId of [posted, posted, late]) await withdraw(author, mediaId);
  expect(await outcome(read(other, id))).toMatchObject({ code: 'not_found' });
  for (const mediaId of [posted, late])
    expect(await outcome(post(mediaId))).toMatchObject({ cause: 'upload_missing' });
  expect((await author.call(videoRoutes.mine)).items).toEqual([]);
  await world.restart();
});

test('a caption that grows when it is folded for search still goes live', async () => {
  await world.context.tasks.stop();
  const author = await world.citizen();
  const { id: mediaId } = await author.upload('video', Buffer.from('never looked at'));
  const spelledOut = () => String.fromCharCode(randomInt(0x3300, 0x3357));
  const caption = Array.from({ length: MAX_CAPTION_LENGTH }, spelledOut).join('');
  const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption } });
  await finishProcessing(world, id);
  expect(await read(author, id)).toMatchObject({ status: 'live', caption });
  await world.restart();
});

test('a video goes live once, its author hears it, and a late failure changes nothing', async () => {
  const author = await world.citizen();
  const socket = await world.socket(author);
  const id = await waitingVideo(world, author);
  await Promise.all([finishProcessing(world, id), finishProcessing(world, id)]);
  await failVideo(world.context, id, 'damaged');

  const video = await read(author, id);
  expect(video).toMatchObject({ status: 'live', failure: null, durationSec: 5 });
  expect(await statusOf(video.url)).toBe(200);
  expect((await author.call(noticeRoutes.list)).items).toMatchObject([{ kind: 'video_live' }]);
  await expect.poll(() => socket.received('video.update')).toEqual([{ id, status: 'live' }]);
});

test('finishing never revives a video that was deleted or removed while processing', async () => {
  const author = await world.citizen();
  const [deleted, removed] = [await waitingVideo(world, author), await waitingVideo(world, author)];
  await author.call(videoRoutes.remove, { params: { id: deleted } });
  await decide(removed, 'remove');
  await Promise.all([finishProcessing(world, deleted), finishProcessing(world, removed)]);

  const listed = () => author.call(videoRoutes.feed, { query: { authorId: author.user.id } });
  expect((await listed()).items).toEqual([]);
  await decide(removed, 'restore');
  expect((await listed()).items).toMatchObject([{ id: removed, status: 'live' }]);
});

test('three people report a video whose URLs were saved: the URLs are refused', async () => {
  const [author, viewer] = [await world.citizen(), await world.citizen()];
  const { id, url, posterUrl } = await postedVideo(world, author);
  const newer = await postedVideo(world, author);
  const feed = await openFeed(viewer);
  await reportBy(3, id);

  expect([await statusOf(url), await statusOf(posterUrl)]).toEqual([404, 404]);
  expect(await outcome(read(viewer, id))).toMatchObject({ code: 'not_found' });
  await expect.poll(() => feed.received('video.gone')).toEqual([{ ids: [id] }]);
  for (const insider of [author, world.operator]) {
    const hidden = await read(insider, id);
    expect([hidden.status, await statusOf(hidden.url)]).toEqual(['hidden', 200]);
  }

  await decide(id, 'restore');
  expect(await statusOf(url)).toBe(200);
  const { items } = await viewer.call(videoRoutes.feed, { query: { authorId: author.user.id } });
  expect(items).toMatchObject([{ id: newer.id }, { id }]);
});

test('one person reports three times: it stays live', async () => {
  const { id, url } = await postedVideo(world, await world.citizen());
  const reporter = await world.citizen();
  await Promise.all([report(reporter, id), report(reporter, id), report(reporter, id)]);
  expect([(await read(reporter, id)).status, await statusOf(url)]).toEqual(['live', 200]);
});

test('only its author changes or deletes a video, which is then refused and dropped', async () => {
  const [author, other] = [await world.citizen(), await world.citizen()];
  const { id, url } = await postedVideo(world, author);
  const params = { id };
  const feed = await openFeed(other);
  expect(
    await tally([
      other.call(videoRoutes.remove, { params }),
      other.call(videoRoutes.update, { params, body: { allowsComments: false } }),
    ]),
  ).toEqual({ forbidden: 2 });

  await author.call(videoRoutes.remove, { params });
  expect(await statusOf(url)).toBe(404);
  expect(await outcome(read(author, id))).toMatchObject({ code: 'not_found' });
  await expect.poll(() => feed.received('video.gone')).toEqual([{ ids: [id] }]);
});

test.each([1, 3])(
  'a video deleted after %i reports keeps its files for 30 days, and no decision brings it back',
  async (reports) => {
    const author = await world.citizen();
    const { id, url } = await postedVideo(world, author);
    await reportBy(reports, id);
    await author.call(videoRoutes.remove, { params: { id } });
    expect(await statusOf(url)).toBe(404);
    await decide(id, 'restore');
    expect(await statusOf(url)).toBe(404);

    const files = () =>
      world.context.db
        .selectFrom('media')
        .select('id')
        .where('ownerId', '=', author.user.id)
        .where('deletedAt', 'is', null)
        .execute();
    await world.advance(29 * DAY_MS);
    expect(await files()).toHaveLength(1);
    await world.advance(2 * DAY_MS);
    expect(await files()).toEqual([]);
  },
);
