import { commentRoutes } from '@lcs/contracts/api/comments';
import { creatorRoutes } from '@lcs/contracts/api/creators';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { videoRoutes, type FeedQuery } from '@lcs/contracts/api/videos';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { describe, expect, test } from 'vitest';
import type { Actor } from '../../demo/cast';
import { finishProcessing, postedVideo, waitingVideo } from '../../testing/videos';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';
import { foldCounts } from './counts';
import { lockVideo } from './reading';

const world = sharedWorld();

async function feedIds(viewer: Actor, query: Partial<FeedQuery>) {
  return (await viewer.call(videoRoutes.feed, { query })).items.map(({ id }) => id);
}

function follow(fan: Actor, { user }: Actor, isFollowing = true) {
  return fan.call(creatorRoutes.follow, { params: { id: user.id }, body: { isFollowing } });
}

function like(fan: Actor, id: string, isLiked = true) {
  return fan.call(videoRoutes.like, { params: { id }, body: { isLiked } });
}

describe('feeds', () => {
  test.each(['everyone', 'following'] as const)(
    'videos that arrive between two pages cause no repeats and no gaps (%s)',
    async (from) => {
      const [viewer, one, other] = [
        await world.citizen(),
        await world.citizen(),
        await world.citizen(),
      ];
      await Promise.all([follow(viewer, one), follow(viewer, other)]);
      const caption = `صفحات ${from}`;
      const slow = await waitingVideo(world, one, { caption });
      const posted = [];
      for (const author of [one, other, one, one, other, other])
        posted.unshift((await postedVideo(world, author, { caption })).id);

      const query = { from, q: caption, limit: 3 };
      const first = await viewer.call(videoRoutes.feed, { query });
      const newer = await postedVideo(world, other, { caption });
      await finishProcessing(world, slow);
      const last = first.items[2];
      await (last.authorId === one.user.id ? one : other).call(videoRoutes.remove, {
        params: { id: last.id },
      });
      const second = await viewer.call(videoRoutes.feed, {
        query: { ...query, cursor: first.nextCursor },
      });

      expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(posted);
      expect(second.nextCursor).toBeNull();
      expect(await feedIds(viewer, query)).toEqual([slow, newer.id, posted[0]]);
    },
  );

  test('filters by city, topic, creator, following and folded caption', async () => {
    const [viewer, east, west] = [
      await world.citizen(),
      await world.citizen({ city: 'benghazi' }),
      await world.citizen(),
    ];
    const aid = await postedVideo(world, east, { caption: 'الإِسعافات الأوّلية', topic: 'health' });
    const sale = await postedVideo(world, west, {
      caption: 'ربح 100% من الزيتون',
      topic: 'business',
    });
    expect(await feedIds(viewer, { from: 'following' })).toEqual([]);
    await follow(viewer, west);

    expect(await feedIds(viewer, { city: 'benghazi' })).toEqual([aid.id]);
    expect(await feedIds(viewer, { topic: 'business' })).toEqual([sale.id]);
    expect(await feedIds(viewer, { authorId: east.user.id })).toEqual([aid.id]);
    expect(await feedIds(viewer, { from: 'following' })).toEqual([sale.id]);
    expect(await feedIds(viewer, { q: 'الاوليه الاسعافات' })).toEqual([aid.id]);
    for (const q of ['%', 'رب', 'من', 'زي', '100%'])
      expect(await feedIds(viewer, { q })).toEqual([sale.id]);
    expect(await outcome(feedIds(viewer, { cursor: 'x' }))).toMatchObject({
      code: 'invalid',
      field: 'cursor',
    });
  });

  test('a block keeps videos, likes and follows from passing either way', async () => {
    const [viewer, author] = [await world.citizen(), await world.citizen()];
    const { id } = await postedVideo(world, author);
    await follow(viewer, author);
    await author.call(peopleRoutes.block, { params: { id: viewer.user.id } });

    expect(await feedIds(viewer, {})).not.toContain(id);
    expect(await feedIds(viewer, { from: 'following' })).toEqual([]);
    expect(
      await tally([
        viewer.call(videoRoutes.one, { params: { id } }),
        like(viewer, id),
        follow(viewer, author),
        author.call(creatorRoutes.one, { params: { id: viewer.user.id } }),
      ]),
    ).toEqual({ not_found: 4 });
  });
});

describe('reactions', () => {
  test('likes, views and follows count each person once, however they race', async () => {
    const author = await world.citizen();
    const fans = [await world.citizen(), await world.citizen(), await world.citizen()];
    const { id } = await postedVideo(world, author);
    const params = { id };
    await Promise.all([
      author.call(videoRoutes.view, { params }),
      ...[...fans, ...fans].flatMap((fan) => [
        like(fan, id),
        fan.call(videoRoutes.view, { params }),
        follow(fan, author),
      ]),
    ]);
    const [leaver, stayer] = fans;
    await Promise.all(
      [1, 2].flatMap(() => [like(leaver, id, false), follow(leaver, author, false)]),
    );

    const counts = { likes: 2, views: 3 };
    expect(await stayer.call(videoRoutes.one, { params })).toMatchObject({
      ...counts,
      isLiked: true,
      isFollowing: true,
    });
    expect(await leaver.call(videoRoutes.one, { params })).toMatchObject({
      ...counts,
      isLiked: false,
      isFollowing: false,
    });
    expect(await stayer.call(creatorRoutes.one, { params: { id: author.user.id } })).toEqual({
      id: author.user.id,
      name: author.user.name,
      photoUrl: null,
      isMuted: false,
      city: 'tripoli',
      followers: 2,
      videos: 1,
      likes: 2,
      isFollowing: true,
    });
    expect(await outcome(follow(author, author))).toMatchObject({ code: 'forbidden' });
  });

  test("no reaction waits for the video's row, and the counts catch up once it is free", async () => {
    const [author, fan] = [await world.citizen(), await world.citizen()];
    const params = { id: (await postedVideo(world, author)).id };
    const counts = { likes: 1, views: 1, comments: 1 };
    await world.context.db.transaction().execute(async (trx) => {
      await lockVideo(trx, params.id);
      await like(fan, params.id);
      await fan.call(videoRoutes.view, { params });
      await fan.call(commentRoutes.create, { params, body: { text: 'جميل' } });
      await foldCounts(world.context);
      expect(await fan.call(videoRoutes.one, { params })).toMatchObject(counts);
    });
    await foldCounts(world.context);
    expect(await lockVideo(world.context.db, params.id)).toMatchObject(counts);
    expect(await fan.call(videoRoutes.one, { params })).toMatchObject(counts);
  });

  test('liked and saved videos are listed, the last first, while they are live', async () => {
    const [author, fan] = [await world.citizen(), await world.citizen()];
    const [a, b, c] = [
      await postedVideo(world, author),
      await postedVideo(world, author),
      await postedVideo(world, author),
    ];
    for (const { id } of [b, c, a]) await like(fan, id);
    await fan.call(videoRoutes.save, { params: b, body: { isSaved: true } });
    await author.call(videoRoutes.remove, { params: c });
    const first = await fan.call(videoRoutes.feed, { query: { from: 'liked', limit: 1 } });
    await like(fan, a.id, false);
    expect(first.items).toMatchObject([{ id: a.id }]);
    expect(await feedIds(fan, { from: 'liked', cursor: first.nextCursor })).toEqual([b.id]);
    expect(await feedIds(fan, { from: 'saved' })).toEqual([b.id]);
    expect(await feedIds(author, { from: 'saved' })).toEqual([]);
  });

  test("a gift goes only to a live video's author, and shows in their earnings", async () => {
    const [fan, author, other] = [
      await world.citizen({ balance: dinars(100) }),
      await world.citizen(),
      await world.citizen(),
    ];
    const live = await postedVideo(world, author);
    const waiting = await waitingVideo(world, author);
    const { items } = await fan.call(giftRoutes.catalogue);
    const giftId = items.find(({ price }) => price === dinars(10)).id;
    const give = (videoId: string, { user }: Actor) =>
      outcome(
        fan.call(giftRoutes.send, {
          body: { giftId, toId: user.id, context: `video:${videoId}`, pin: PIN },
        }),
      );

    expect(await give(waiting, author)).toMatchObject({ code: 'not_found' });
    expect(await give(live.id, other)).toMatchObject({ code: 'invalid', field: 'toId' });
    expect([await give(live.id, author), await give(live.id, author)]).toMatchObject([
      { code: 'ok' },
      { code: 'ok' },
    ]);
    expect((await author.call(videoRoutes.mine)).items).toMatchObject([
      { id: waiting, status: 'processing', url: null, earned: 0 },
      { id: live.id, status: 'live', earned: dinars(14) },
    ]);
    expect((await fan.call(videoRoutes.mine)).items).toEqual([]);

    await fan.call(videoRoutes.view, { params: live, body: { watchedMs: 4000 } });
    await other.call(videoRoutes.view, { params: live, body: { watchedMs: 1000 } });
    const figures = { views: 1, percentWatched: 50, earned: dinars(14) };
    for (const day of [6, 5]) {
      expect((await fan.call(videoRoutes.one, { params: live })).gifts).toEqual([
        { giftId, count: 2 },
      ]);
      const week = await author.call(creatorRoutes.week);
      expect([week, week.days[day], week.days[0]]).toMatchObject([
        figures,
        figures,
        { views: 0, percentWatched: null },
      ]);
      await world.advance(DAY_MS);
    }
  });
});
