import { randomUUID } from 'node:crypto';
import { caseNoteRoutes } from '@lcs/contracts/api/caseNotes';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { commentRoutes } from '@lcs/contracts/api/comments';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { DAY_MS, HOUR_MS } from '@lcs/contracts/rules/calendar';
import { describe, expect, it } from 'vitest';
import { ModerationDesk } from '../../testing/moderation';
import { codeOf, outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const desk = new ModerationDesk(world);

const pair = () => Promise.all([world.citizen(), world.citizen()]);
const decisionsOf = async (author) => (await author.call(reportRoutes.decisions)).items;
const appeal = (author, { id }) =>
  author.call(reportRoutes.appeal, { params: { id }, body: { text: 'لم أخالف' } });
const answer = ({ id }, decision) =>
  world.secondOperator.call(moderationRoutes.answerAppeal, {
    params: { id },
    body: { decision, reason: 'الرد' },
  });

it('counts the whole queue, filters it by ground and age, and times decisions', async () => {
  const [author, reporter] = await pair();
  const posts = [];
  for (const ground of ['hate', 'spam', 'spam'] as const) {
    posts.push(await desk.comment(author, ground));
    await desk.report(reporter, posts.at(-1), ground);
    await world.advance(HOUR_MS);
  }
  const totalOf = async (query) =>
    (await world.operator.call(moderationRoutes.queue, { query: { limit: 1, ...query } })).total;
  const filters = [
    {},
    { ground: 'spam' },
    { olderThanHours: 2 },
    { ground: 'spam', olderThanHours: 2 },
    { ground: 'spam', groupBy: 'author' },
  ];
  expect(await Promise.all(filters.map(totalOf))).toEqual([3, 2, 2, 1, 1]);

  await desk.decide(posts[2], 'restore');
  await appeal(author, await desk.decide(posts[1], 'remove'));
  expect(await world.operator.call(moderationRoutes.backlog)).toEqual({
    cases: 1,
    hidden: 0,
    appeals: 1,
    longestWaitSec: 3 * 3600,
    decided: 2,
    medianWaitSec: 3600,
    slowWaitSec: 7200,
  });
});

describe('what surrounds an item', () => {
  it("shows a comment's video and thread", async () => {
    const [creator, other] = await pair();
    const video = await desk.video(creator, undefined, 'درس');
    const say = (who, text, replyToId?) =>
      who.call(commentRoutes.create, { params: video, body: { text, replyToId } });
    const head = await say(other, 'سؤال');
    await say(other, 'خيط آخر');
    await say(creator, 'جواب', head.id);
    const insult = {
      targetType: 'comment',
      targetId: (await say(other, 'شتيمة', head.id)).id,
    } as const;
    await say(creator, 'عيب', head.id);
    await desk.report(creator, insult, 'abuse');

    const { surroundings } = await desk.file(insult);
    expect(surroundings.lines.map(({ text, isSubject }) => (isSubject ? [text] : text))).toEqual([
      'سؤال',
      'جواب',
      ['شتيمة'],
      'عيب',
    ]);
    expect(surroundings.video.caption).toBe('درس');
    expect(
      (await world.context.http.app.inject(surroundings.video.evidence[0].url)).statusCode,
    ).toBe(200);
  });

  it('shows five lines before a reported message, logs the reading, and opens no more of the chat', async () => {
    const [one, other] = await pair();
    const room = await one.call(chatRoutes.openPrivate, { body: { userId: other.user.id } });
    const lines = [];
    for (let n = 0; n < 9; n++) {
      const { id } = await (n % 2 ? one : other).call(chatRoutes.send, {
        params: room,
        body: { text: `سطر ${n}` },
      });
      lines.push({ targetType: 'message', targetId: id });
    }
    await desk.report(other, lines[7], 'abuse');
    const file = await desk.file(lines[7]);
    expect(file.surroundings.lines.map(({ text }) => text)).toEqual(
      [2, 3, 4, 5, 6, 7].map((n) => `سطر ${n}`),
    );
    expect(JSON.stringify(file)).not.toContain(lines[2].targetId);
    expect(await codeOf(world.operator.call(chatRoutes.messages, { params: room }))).toBe(
      'not_found',
    );
    const log = world.context.db.selectFrom('auditLog').select('action');
    expect(await log.where('targetId', '=', lines[7].targetId).execute()).toEqual([
      { action: 'moderation.read_chat' },
    ]);

    await desk.decide(lines[2], 'remove');
    expect((await desk.file(lines[2])).surroundings).toBeNull();
  });
});

describe('short of a ban', () => {
  const sanction = ({ user }, body) =>
    world.operator.call(moderationRoutes.sanction, {
      params: user,
      body: { id: randomUUID(), reason: 'إزعاج', ...body },
    });

  it('warns once however often it is sent, which upholds the reports and stops nothing', async () => {
    const [person, reporter] = await pair();
    const profile = { targetType: 'profile', targetId: person.user.id } as const;
    await desk.report(reporter, profile);
    const body = { id: randomUUID(), kind: 'warning' };
    await Promise.all([sanction(person, body), sanction(person, body)]);
    expect(await desk.told(person)).toEqual(['account_warned']);
    expect(await desk.told(reporter)).toEqual(['report_upheld']);
    expect(await decisionsOf(person)).toMatchObject([
      { targetType: 'warning', isStrike: false, canAppeal: true },
    ]);
    expect((await desk.file(profile)).openedAt).toBeNull();
    expect(await codeOf(desk.comment(person))).toBe('ok');
    expect((await desk.report(reporter, profile)).isRepeat).toBe(false);
  });

  it('suspends for the longest term that stands, and an appeal lifts one', async () => {
    const person = await world.citizen();
    expect(await outcome(sanction(person, { kind: 'suspension' }))).toMatchObject({
      field: 'days',
    });
    const long = await sanction(person, { kind: 'suspension', days: 30 });
    const short = await sanction(person, { kind: 'suspension', days: 1 });
    expect(await desk.told(person)).toEqual(['account_suspended', 'account_suspended']);
    expect(await outcome(desk.comment(person))).toMatchObject({
      code: 'suspended',
      until: long.suspendedUntil,
    });
    await appeal(person, long);
    await answer(long, 'restore');
    expect(await outcome(desk.comment(person))).toMatchObject({ until: short.suspendedUntil });
    await world.advance(DAY_MS);
    expect(await codeOf(desk.comment(person))).toBe('ok');
  });
});

it("passes a case on with a private note, and keeps other desks' notes from moderators", async () => {
  const [author, reporter] = await pair();
  const [moderator, support] = [
    await world.operatorOf('moderation'),
    await world.operatorOf('support'),
  ];
  const post = await desk.comment(author);
  await desk.report(reporter, post);
  const params = await desk.file(post);
  await support.call(userFileRoutes.addNote, { params: author.user, body: { text: 'عن محفظته' } });
  const slip = await moderator.call(caseNoteRoutes.add, { params, body: { text: 'زلة' } });
  await moderator.call(userFileRoutes.removeNote, { params: slip });
  const pass = ({ user }) =>
    moderator.call(caseNoteRoutes.pass, {
      params,
      body: { text: 'لهجة لا أعرفها', toId: user.id },
    });
  expect(await outcome(pass(support))).toMatchObject({ cause: 'not_a_colleague' });
  await pass(world.secondOperator);

  const texts = ({ items }) => items.map(({ text }) => text);
  expect(texts(await world.secondOperator.call(caseNoteRoutes.list, { params }))).toEqual([
    'لهجة لا أعرفها',
  ]);
  expect(texts(await support.call(userFileRoutes.notes, { params: author.user }))).toHaveLength(2);
  expect(await desk.queue({ passed: 'to_me' }, world.secondOperator)).toMatchObject([
    { id: params.id, passedBy: { id: moderator.user.id } },
  ]);
  expect(await desk.queue({ passed: 'to_me' })).toEqual([]);
  await desk.decide(post, 'restore');
  expect(await codeOf(pass(world.secondOperator))).toBe('conflict');
  expect(await desk.told(author)).toEqual([]);
});

it('takes a new report after a dismissal only on a graver ground or after an edit', async () => {
  const [author, reporter] = await pair();
  const video = await desk.video(author);
  const isTaken = async (ground) => !(await desk.report(reporter, video, ground)).isRepeat;
  await isTaken('abuse');
  await desk.decide(video, 'restore');
  expect([
    await isTaken('spam'),
    await isTaken('privacy'),
    await isTaken('fraud'),
    await isTaken('fraud'),
  ]).toEqual([false, false, true, false]);
  expect(await isTaken('violence')).toBe(true);
  expect(await desk.file(video)).toMatchObject({ openReports: 1, grounds: ['violence', 'fraud'] });
  await desk.decide(video, 'restore');
  await author.call(videoRoutes.update, { params: video, body: { caption: 'كلام جديد' } });
  expect(await isTaken('spam')).toBe(true);
  expect((await desk.file(video)).text).toBe('كلام جديد');
});

it('keeps a deleted video while it can be appealed, and never says that it is back', async () => {
  const author = await world.citizen();
  const [appealed, dropped] = [await desk.video(author), await desk.video(author)];
  const [one, other] = [
    await desk.decide(appealed, 'remove'),
    await desk.decide(dropped, 'remove'),
  ];
  for (const params of [appealed, dropped]) await author.call(videoRoutes.remove, { params });
  const kept = () =>
    Promise.all([appealed, dropped].map(async (video) => (await desk.file(video)).evidence.length));
  await world.advance(89 * DAY_MS);
  expect(await kept()).toEqual([1, 1]);
  await appeal(author, one);
  await world.advance(2 * DAY_MS);
  expect(await kept()).toEqual([1, 0]);
  expect(await codeOf(appeal(author, other))).toBe('appeal_closed');
  const { evidence, currentText } = await desk.file(appealed);
  expect([(await world.context.http.app.inject(evidence[0].url)).statusCode, currentText]).toEqual([
    200,
    null,
  ]);

  await answer(one, 'restore');
  expect((await desk.told(author))[0]).toBe('content_cleared');
  expect(await decisionsOf(author)).toMatchObject([
    { isDeleted: true, link: null },
    { canAppeal: false },
    { appealStatus: 'granted' },
  ]);
  expect((await world.context.http.app.inject(appealed.url)).statusCode).toBe(404);
});
