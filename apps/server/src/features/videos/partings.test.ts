import { commentRoutes } from '@lcs/contracts/api/comments';
import { creatorRoutes } from '@lcs/contracts/api/creators';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { videoRoutes } from '@lcs/contracts/api/videos';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { finishProcessing, postedVideo, waitingVideo } from '../../testing/videos';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();

const crowd = async (size) => Promise.all(Array.from({ length: size }, () => world.citizen()));
const say = (actor, params, replyToId?) =>
  actor.call(commentRoutes.create, { params, body: { text: 'كلام', replyToId } });
const follow = (fan, { user }) =>
  fan.call(creatorRoutes.follow, { params: user, body: { isFollowing: true } });
const decide = (targetType, targetId, decision) =>
  world.operator.call(moderationRoutes.decide, {
    params: { targetType, targetId },
    body: { decision, reason: 'بعد المراجعة' },
  });
const followersOf = async (actor) =>
  (await actor.call(creatorRoutes.one, { params: actor.user })).followers;
const download = async (url) => (await fetch(world.origin + url)).status;

/** How many comments a viewer finds, after checking each count that they are shown against that. */
async function commentsFound(viewer, params) {
  const list = async (parentId?) =>
    (await viewer.call(commentRoutes.list, { params, query: { parentId, limit: 50 } })).items;
  let found = 0;
  for (const head of await list()) {
    expect(await list(head.id)).toHaveLength(head.replies);
    found += 1 + head.replies;
  }
  expect((await viewer.call(videoRoutes.one, { params })).comments).toBe(found);
  return found;
}

test.each(['creator', 'writer'])(
  'a block by the %s ends follows and takes the comment off the video, yet it can be reported',
  async (by) => {
    const [creator, writer, reader] = await crowd(3);
    const video = await postedVideo(world, creator);
    const insult = await say(writer, video);
    await Promise.all([follow(writer, creator), follow(creator, writer), follow(reader, creator)]);
    const [blocker, blocked] = by === 'creator' ? [creator, writer] : [writer, creator];
    await blocker.call(peopleRoutes.block, { params: blocked.user });

    expect([await commentsFound(reader, video), await commentsFound(creator, video)]).toEqual([
      0, 0,
    ]);
    expect([await followersOf(creator), await followersOf(writer)]).toEqual([1, 0]);
    expect((await creator.call(commentRoutes.withheld, { params: video })).items).toMatchObject([
      { id: insult.id },
    ]);
    expect(await outcome(reader.call(commentRoutes.withheld, { params: video }))).toMatchObject({
      code: 'forbidden',
    });
    await creator.call(reportRoutes.create, {
      body: { targetType: 'comment', targetId: insult.id, reason: 'abuse' },
    });

    await blocker.call(peopleRoutes.unblock, { params: blocked.user });
    expect([await commentsFound(reader, video), await followersOf(creator)]).toEqual([1, 1]);
  },
);

test('a ban is a removal of all their videos, and lifting it restores only those that it took', async () => {
  const [banned, creator, reader] = await crowd(3);
  const [kept, removed, others] = [
    await postedVideo(world, banned),
    await postedVideo(world, banned),
    await postedVideo(world, creator),
  ];
  const late = await waitingVideo(world, banned);
  await Promise.all([say(banned, others), follow(banned, creator)]);
  const state = async () => ({
    statuses: (await banned.call(videoRoutes.mine)).items.map(({ status }) => status),
    files: [
      await download(kept.url),
      await download(`/watch/${kept.id}`),
      await download(removed.url),
    ],
    counts: [await commentsFound(reader, others), await followersOf(creator)],
  });

  await decide('profile', banned.user.id, 'remove');
  await finishProcessing(world, late);
  await decide('video', removed.id, 'remove');
  expect(await state()).toEqual({
    statuses: ['removed', 'removed', 'removed'],
    files: [404, 404, 404],
    counts: [0, 0],
  });
  await decide('profile', banned.user.id, 'restore');
  expect(await state()).toEqual({
    statuses: ['live', 'removed', 'live'],
    files: [200, 200, 404],
    counts: [1, 1],
  });
});

test('every count agrees with its list for everyone, however comments, deletions and blocks race', async () => {
  const step = fc.tuple(
    fc.constantFrom('say', 'reply', 'reply', 'reply', 'remove', 'block', 'unblock'),
    fc.nat(4),
    fc.nat(50),
  );
  const rounds = fc.array(fc.array(step, { minLength: 4, maxLength: 4 }), {
    minLength: 8,
    maxLength: 8,
  });
  for (const story of fc.sample(rounds, { seed: 18, numRuns: 3 })) {
    const people = await crowd(5);
    const [creator] = people;
    const video = await postedVideo(world, creator);
    const comments = [await say(people[1], video), await say(people[2], video)];
    const run = async ([kind, who, which]) => {
      const comment = comments[which % comments.length];
      if (kind === 'remove') return creator.call(commentRoutes.remove, { params: comment });
      if (kind.endsWith('block'))
        return people[who].call(peopleRoutes[kind], { params: people[which % 5].user });
      return comments.push(
        await say(people[who], video, kind === 'reply' ? comment.id : undefined),
      );
    };
    for (const round of story) {
      const codes = await Promise.all(round.map(async (each) => (await outcome(run(each))).code));
      expect(['ok', 'not_found', 'blocked', 'invalid']).toEqual(expect.arrayContaining(codes));
    }
    for (const viewer of people)
      if ((await outcome(viewer.call(videoRoutes.one, { params: video }))).code === 'ok')
        await commentsFound(viewer, video);
  }
});
