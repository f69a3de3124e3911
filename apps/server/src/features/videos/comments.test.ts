import { randomUUID } from 'node:crypto';
import { commentRoutes, type NewComment } from '@lcs/contracts/api/comments';
import { creatorRoutes } from '@lcs/contracts/api/creators';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { expect, test } from 'vitest';
import type { Actor } from '../../demo/cast';
import { exported } from '../../testing/posts';
import { postedVideo } from '../../testing/videos';
import { outcome, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();

async function scene() {
  const [author, asker, helper] = [
    await world.citizen(),
    await world.citizen(),
    await world.citizen(),
  ];
  const params = { id: (await postedVideo(world, author)).id };
  return {
    author,
    asker,
    helper,
    params,
    say: (actor: Actor, text: string, more: Partial<NewComment> = {}) =>
      actor.call(commentRoutes.create, { params, body: { text, ...more } }),
    texts: async (actor: Actor, parentId?: string) =>
      (await actor.call(commentRoutes.list, { params, query: { parentId } })).items.map(
        ({ text }) => text,
      ),
    count: async () => (await author.call(videoRoutes.one, { params })).comments,
  };
}

const remove = (actor: Actor, { id }: { id: string }) =>
  actor.call(commentRoutes.remove, { params: { id } });

test('replies gather in one thread, oldest first, and tell whom they answer', async () => {
  const { author, asker, helper, say, texts, count } = await scene();
  const question = await say(asker, 'سؤال');
  const answer = await say(helper, 'جواب', { replyToId: question.id });
  const thanks = await say(asker, 'شكرًا', { replyToId: answer.id });
  await say(author, '<b>أهلًا</b>');

  expect(thanks).toMatchObject({ parentId: question.id, replyTo: { id: helper.user.id } });
  expect(answer.replyTo).toBeNull();
  expect(await texts(helper)).toEqual(['<b>أهلًا</b>', 'سؤال']);
  expect(await texts(helper, question.id)).toEqual(['جواب', 'شكرًا']);
  expect(await count()).toBe(4);
  const told = async (actor: Actor) =>
    (await actor.call(noticeRoutes.list)).items.map(({ kind }) => kind);
  expect(await told(helper)).toEqual(['comment_answered']);
  expect(await told(author)).toEqual([...Array(3).fill('video_commented'), 'video_live']);
});

test('a retried comment is posted once, and a bad one not at all', async () => {
  const { asker, say, count } = await scene();
  const elsewhere = await (await scene()).say(asker, 'في مكان آخر');
  const clientId = randomUUID();
  const [first, again] = await Promise.all([
    say(asker, 'مرة', { clientId }),
    say(asker, 'مرة', { clientId }),
  ]);
  expect(again.id).toBe(first.id);
  expect(
    await tally([
      say(asker, '  '),
      say(asker, 'ا'.repeat(501)),
      say(asker, 'ردّ', { replyToId: elsewhere.id }),
    ]),
  ).toEqual({ invalid: 2, not_found: 1 });
  expect(await count()).toBe(1);
});

test("its writer or the video's author deletes a comment, and the thread goes with it", async () => {
  const { author, asker, helper, say, texts, count } = await scene();
  const question = await say(asker, 'سؤال');
  const replies = await Promise.all(
    ['أ', 'ب', 'ج'].map((text) => say(helper, text, { replyToId: question.id })),
  );

  expect(await outcome(remove(helper, question))).toMatchObject({ code: 'forbidden' });
  await tally([remove(helper, replies[0]), remove(author, replies[0])]);
  expect(await count()).toBe(3);
  await Promise.all([remove(author, question), remove(helper, replies[1])]);
  expect([await texts(asker), await count()]).toEqual([[], 0]);
  expect(
    await tally([texts(asker, question.id), say(asker, 'ردّ', { replyToId: replies[2].id })]),
  ).toEqual({ not_found: 2 });
});

test('moderation takes a thread out of sight and out of the count, and can bring it back', async () => {
  const { asker, helper, say, texts, count } = await scene();
  const question = await say(asker, 'سؤال');
  await say(helper, 'جواب', { replyToId: question.id });
  const decide = (decision: 'remove' | 'restore') =>
    world.operator.call(moderationRoutes.decide, {
      params: { targetType: 'comment', targetId: question.id },
      body: { decision, reason: 'بعد المراجعة' },
    });

  await decide('remove');
  expect([await texts(helper), await count()]).toEqual([[], 0]);
  await decide('restore');
  expect([await texts(helper), await count()]).toEqual([['سؤال'], 2]);
});

test('turning comments off hides them and refuses new ones, until they are on again', async () => {
  const { author, asker, params, say, texts } = await scene();
  await say(asker, 'قبل');
  await author.call(videoRoutes.update, { params, body: { allowsComments: false } });
  expect([await outcome(say(asker, 'بعد')), await texts(asker)]).toMatchObject([
    { code: 'comments_off' },
    [],
  ]);
  await author.call(videoRoutes.update, { params, body: { allowsComments: true } });
  expect(await texts(asker)).toEqual(['قبل']);
});

test('no comment passes between blocked people', async () => {
  const { author, asker, helper, say, texts } = await scene();
  const question = await say(asker, 'سؤال');
  await asker.call(peopleRoutes.block, { params: { id: helper.user.id } });
  expect(await texts(helper)).toEqual([]);
  expect(await outcome(say(helper, 'ردّ', { replyToId: question.id }))).toMatchObject({
    code: 'blocked',
  });
  await author.call(peopleRoutes.block, { params: { id: helper.user.id } });
  expect(await outcome(say(helper, 'تعليق'))).toMatchObject({ code: 'not_found' });
});

test("deleting an account hides its videos and comments, and erasing it corrects others' counts", async () => {
  const { author, asker, helper, params, say, texts } = await scene();
  const own = await postedVideo(world, asker);
  await helper.call(commentRoutes.create, { params: { id: own.id }, body: { text: 'جميل' } });
  const question = await say(helper, 'سؤال');
  const answer = await say(asker, 'جواب', { replyToId: question.id });
  await say(helper, 'شكرًا', { replyToId: answer.id });
  await asker.call(videoRoutes.like, { params, body: { isLiked: true } });
  const creator = { params: { id: author.user.id } };
  await asker.call(creatorRoutes.follow, { ...creator, body: { isFollowing: true } });
  const { db, personalData } = world.context;
  const data = personalData.find(({ section }) => section === 'videos');
  expect(await exported(world, 'videos', asker.user.id)).toMatchObject({
    videos: [{ id: own.id }],
    comments: [{ text: 'جواب' }],
  });

  await db.transaction().execute((trx) => data.hide(trx, asker.user.id));
  expect(await outcome(helper.call(videoRoutes.one, { params: { id: own.id } }))).toMatchObject({
    code: 'not_found',
  });
  expect(await texts(helper, question.id)).toEqual(['شكرًا']);

  await db.transaction().execute((trx) => data.erase(trx, asker.user.id));
  expect(Object.values(await exported(world, 'videos', asker.user.id)).flat()).toEqual([]);
  expect(await helper.call(videoRoutes.one, { params })).toMatchObject({ likes: 0, comments: 2 });
  expect(await helper.call(creatorRoutes.one, creator)).toMatchObject({ followers: 0 });
});

test('hiding an account with 2,000 comments takes as few statements as hiding one with two', async () => {
  const { db, personalData } = world.context;
  const data = personalData.find(({ section }) => section === 'videos');
  async function statementsToHide(comments: number) {
    const { asker, params, count } = await scene();
    const row = {
      videoId: params.id,
      authorId: asker.user.id,
      text: 'تعليق',
      createdAt: world.now,
    };
    await db
      .insertInto('videoComments')
      .values(Array.from({ length: comments }, () => ({ ...row, id: randomUUID() })))
      .execute();
    await db.updateTable('videos').set({ comments }).where('id', '=', params.id).execute();
    let statements = 0;
    const counter = {
      transformQuery: ({ node }) => (statements++, node),
      transformResult: async ({ result }) => result,
    };
    await db.transaction().execute((trx) => data.hide(trx.withPlugin(counter), asker.user.id));
    expect(await count()).toBe(0);
    return statements;
  }
  expect(await statementsToHide(2000)).toBe(await statementsToHide(2));
});
