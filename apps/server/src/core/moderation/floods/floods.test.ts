import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { commentRoutes } from '@lcs/contracts/api/comments';
import { marketRoutes } from '@lcs/contracts/api/market';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { batchRoutes } from '@lcs/contracts/api/moderationBatches';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { describe, expect, it } from 'vitest';
import { ModerationDesk, TRANSCODING_WAIT } from '../../../testing/moderation';
import { codeOf, outcome, sharedWorld, tally } from '../../../testing/world';
import { findCase } from '../cases';

const world = sharedWorld();
const desk = new ModerationDesk(world);
const reason = 'نصب';

const crowd = (count) => Promise.all(Array.from({ length: count }, () => world.citizen()));
const visibilityOf = async (post) => (await findCase(world.context.db, post))?.visibility;
const settled = (posts, wanted) =>
  expect.poll(() => Promise.all(posts.map(visibilityOf)), TRANSCODING_WAIT).toEqual(wanted);
const queueOf = async (people, filter) =>
  (await desk.queue(filter)).filter(({ author }) =>
    people.some(({ user }) => user.id === author.id),
  );
const decideText = ({ id, revision }, body, by = world.operator) =>
  by.call(batchRoutes.decideText, { params: { id }, body: { reason, revision, ...body } });
const undo = ({ id }, by = world.operator) =>
  by.call(batchRoutes.undo, { params: { id }, body: { reason: 'خطأ' } });

async function flood(text, count) {
  const people = await crowd(count);
  const posts = [];
  for (const person of people) posts.push(await desk.comment(person, text));
  return { people, posts };
}

it('slows down an account that repeats a text, however it is dressed up, but not a greeting', async () => {
  const author = await world.citizen();
  const dressed = [
    'أرسل رقمك لتربح جائزة',
    'ارسل رقمك، لتربح جائزه!',
    'أرسـل رقمك 🎁 لتربح جائزة',
    'أ ر س ل رقمك لتربح جائزة',
  ];
  expect(await tally(dressed.map((text) => desk.comment(author, text)))).toEqual({
    ok: 3,
    repeated_text: 1,
  });
  await world.advance(9 * MINUTE_MS);
  expect(await outcome(desk.comment(author, dressed[0]))).toMatchObject({ retryAfterSec: 60 });
  expect(await tally([1, 2, 3, 4].map(() => desk.comment(author, 'ما شاء الله')))).toEqual({
    ok: 4,
  });
  await world.advance(MINUTE_MS);
  expect(await codeOf(desk.comment(author, dressed[0]))).toBe('ok');
});

describe('a text that many accounts post', () => {
  it('is one row, ends with one decision, and comes back when that is undone', async () => {
    const text = 'ضاعف مالك اليوم، راسلني على الخاص';
    const { people, posts } = await flood(text, 7);
    posts.push(await desk.comment(people[0], text));
    await desk.report(await world.citizen(), posts[6], 'fraud');
    const rows = await queueOf(people, { groupBy: 'text' });
    expect(rows).toMatchObject([{ sameText: 4, grounds: ['fraud', 'flood'], visibility: 'live' }]);
    expect((await desk.file(rows[0])).copies).toEqual({ posts: 8, authors: 7 });

    const twice = [1, 2].map(() => decideText(rows[0], { decision: 'remove' }));
    expect(await tally(twice)).toEqual({ ok: 1, conflict: 1 });
    const batch = await Promise.any(twice);
    expect(await queueOf(people)).toEqual([]);
    await settled(posts, Array(8).fill('removed'));
    expect(await people[0].call(reportRoutes.standing)).toMatchObject({
      strikes: 1,
      isBanned: false,
    });
    expect(await desk.told(people[0])).toEqual(['content_removed']);
    expect(await codeOf(desk.comment(await world.citizen(), `${text}!!`))).toBe('removed_text');

    expect(await tally([undo(batch), undo(batch)])).toEqual({ ok: 1, conflict: 1 });
    await settled(posts, Array(8).fill('live'));
    expect(await queueOf(people, { groupBy: 'text' })).toMatchObject([
      { sameText: 4, openReports: 1 },
    ]);
    expect((await people[0].call(reportRoutes.standing)).strikes).toBe(0);
    expect(await desk.told(people[0])).toEqual(['decision_withdrawn', 'content_removed']);
    expect(await codeOf(desk.comment(await world.citizen(), text))).toBe('ok');
  });

  it('is not queued again once it is left up, nor ever when its accounts are old', async () => {
    const text = 'عيد مبارك وكل عام وأنتم بخير';
    const first = await flood(text, 6);
    await decideText(await desk.file(first.posts[5]), { decision: 'restore' });
    const later = await flood(text, 1);
    const old = await crowd(5);
    await expect
      .poll(async () => (await desk.file(first.posts[4])).openedAt, TRANSCODING_WAIT)
      .toBeNull();
    await world.advance(8 * DAY_MS);
    for (const person of old) await desk.comment(person, 'رحمه الله وغفر له وأسكنه الجنة');
    expect(await queueOf([...first.people, ...later.people, ...old])).toEqual([]);
    expect(await desk.told(first.people[5])).toEqual([]);
  });
});

it("decides at once those of an author's cases that the operator was shown", async () => {
  const [author, reporter] = await crowd(2);
  const posts = await Promise.all([1, 2, 3].map((n) => desk.comment(author, `إساءة ${n}`)));
  for (const post of posts.slice(0, 2)) await desk.report(reporter, post);
  const { id, revision, authorCases } = await desk.file(posts[0]);
  await desk.report(reporter, posts[2]);
  expect(await queueOf([author], { groupBy: 'author' })).toMatchObject([{ sameAuthor: 3 }]);

  const body = {
    decision: 'remove',
    reason,
    revision,
    caseIds: authorCases.map(({ id }) => id),
  } as const;
  await world.operator.call(batchRoutes.decideAuthor, { params: { id }, body });
  await settled(posts, ['removed', 'removed', 'live']);
  expect(await desk.told(reporter)).toEqual(['report_upheld', 'report_upheld']);
});

describe('ban and remove everything', () => {
  async function banned() {
    const [author, friend] = await crowd(2);
    const video = await desk.video(author);
    const listing = await author.call(marketRoutes.create, {
      body: {
        title: 'هاتف',
        description: 'رخيص',
        city: 'tripoli',
        category: 'other',
        condition: 'used',
        price: 1000,
        photos: [],
      },
    });
    const [hidden, removed] = [
      await desk.comment(author, 'مخفي'),
      await desk.comment(author, 'مزال'),
    ];
    await desk.crowdReport(3, hidden);
    await desk.decide(removed, 'remove');
    const room = await author.call(chatRoutes.openPrivate, { body: { userId: friend.user.id } });
    const line = await author.call(chatRoutes.send, { params: room, body: { text: 'كلام خاص' } });
    const ban = () =>
      world.operator.call(batchRoutes.removeEverything, { params: author.user, body: { reason } });
    const batch = await ban();
    expect(await codeOf(ban())).toBe('conflict');
    const posts = [
      video,
      { targetType: 'listing', targetId: listing.id },
      hidden,
      removed,
      { targetType: 'message', targetId: line.id },
    ];
    expect(await queueOf([author])).toEqual([]);
    await settled(posts, ['removed', 'removed', 'removed', 'removed', undefined]);
    return { author, friend, video, posts, batch };
  }

  async function expectAsBefore({ author, friend, video, posts }) {
    await settled(posts, ['live', 'live', 'hidden', 'removed', undefined]);
    expect(await queueOf([author])).toMatchObject([{ text: 'مخفي', openReports: 3 }]);
    expect(await author.call(reportRoutes.standing)).toMatchObject({ isBanned: false, strikes: 1 });
    expect((await friend.call(videoRoutes.one, { params: video })).status).toBe('live');
    expect((await world.context.http.app.inject(video.url)).statusCode).toBe(200);
    expect(
      await codeOf(author.call(commentRoutes.create, { params: video, body: { text: 'عدت' } })),
    ).toBe('ok');
  }

  it('is one action that leaves private chats unread, and is undone to just how things were', async () => {
    const story = await banned();
    expect(await desk.told(story.author)).toEqual([
      'account_cleared_out',
      'content_removed',
      'content_hidden',
    ]);
    expect((await world.context.http.app.inject(story.video.url)).statusCode).toBe(404);
    expect((await world.operator.call(batchRoutes.list)).items[0]).toMatchObject({
      kind: 'everything',
      size: 4,
    });
    await undo(story.batch, world.secondOperator);
    await expectAsBefore(story);
  });

  it('is undone by winning the one appeal against the ban', async () => {
    const story = await banned();
    const { items } = await story.author.call(reportRoutes.decisions);
    expect(items.map(({ targetType }) => targetType)).toEqual(['profile', 'comment']);
    await story.author.call(reportRoutes.appeal, { params: items[0], body: { text: 'سُرق حسابي' } });
    await world.operator.call(moderationRoutes.answerAppeal, {
      params: items[0],
      body: { decision: 'restore', reason },
    });
    await expectAsBefore(story);
  });

  it("refuses an operator's own account and an unknown one", async () => {
    const ban = (id) =>
      codeOf(
        world.operator.call(batchRoutes.removeEverything, { params: { id }, body: { reason } }),
      );
    expect([await ban(world.operator.user.id), await ban(randomUUID())]).toEqual([
      'own_case',
      'not_found',
    ]);
  });
});

// Last, since a restart outdates every client made before it.
it('bans a flood’s accounts, across a restart, but not a copy that the operator reported', async () => {
  const { people, posts } = await flood('قرض فوري بلا ضمان، أرسل بياناتك', 6);
  await desk.report(world.operator, posts[0]);
  await decideText(await desk.file(posts[5]), { decision: 'remove', bansAuthors: true });
  await world.restart();
  const bans = () =>
    Promise.all(
      people.map(async (one) => (await world.resume(one).call(reportRoutes.standing)).isBanned),
    );
  await expect.poll(bans, TRANSCODING_WAIT).toEqual([false, true, true, true, true, true]);
  expect(await visibilityOf(posts[0])).toBe('live');
});
