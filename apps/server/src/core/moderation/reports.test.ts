import { randomUUID } from 'node:crypto';
import { commentRoutes } from '@lcs/contracts/api/comments';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { describe, expect, it } from 'vitest';
import { ModerationDesk, TRANSCODING_WAIT } from '../../testing/moderation';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const desk = new ModerationDesk(world);

const served = (urls) =>
  Promise.all(urls.map(async (url) => (await world.context.http.app.inject(url)).statusCode));
const statusOf = async (author, { id }) =>
  (await author.call(videoRoutes.one, { params: { id } })).status;

describe('reporting', () => {
  it('refuses the saved URLs of a video that three people report, until it is restored', async () => {
    const author = await world.citizen();
    const video = await desk.video(author);
    const saved = [video.url, video.posterUrl];
    await desk.crowdReport(2, video);
    expect(await served(saved)).toEqual([200, 200]);

    const [reporter] = await desk.crowdReport(1, video);
    expect(await served(saved)).toEqual([404, 404]);
    expect(await statusOf(author, video)).toBe('hidden');
    expect((await author.call(reportRoutes.standing)).inReview).toHaveLength(1);
    const evidence = async () => (await desk.file(video)).evidence[0];
    // The strip is drawn after the video goes live.
    await expect.poll(async () => (await evidence()).framesUrl, TRANSCODING_WAIT).not.toBeNull();
    const { url, posterUrl, framesUrl } = await evidence();
    expect(await served([url, posterUrl, framesUrl])).toEqual([200, 200, 200]);

    await desk.decide(video, 'restore');
    expect(await served(saved)).toEqual([200, 200]);
    expect(await desk.told(author)).toEqual(['content_restored', 'content_hidden']);
    expect(await desk.told(reporter)).toEqual(['report_dismissed']);

    // Resolved reports are spent: neither they nor their senders count again.
    await desk.report(reporter, video);
    await desk.crowdReport(2, video);
    expect(await statusOf(author, video)).toBe('live');
  });

  it('keeps a video live when one person reports it three times', async () => {
    const [author, reporter] = [await world.citizen(), await world.citizen()];
    const video = await desk.video(author);
    const reports = await Promise.all([1, 2, 3].map(() => desk.report(reporter, video)));
    expect(new Set(reports.map(({ id }) => id)).size).toBe(1);
    expect(reports.filter(({ isRepeat }) => !isRepeat)).toMatchObject([
      { status: 'open', reason: 'spam', targetId: video.id, reporterId: reporter.user.id },
    ]);
    expect(await statusOf(author, video)).toBe('live');
  });

  it('hides once when three reports arrive together', async () => {
    const author = await world.citizen();
    const post = await desk.comment(author);
    await desk.crowdReport(3, post);
    expect(await desk.file(post)).toMatchObject({ visibility: 'hidden', openReports: 3 });
    expect(await desk.told(author)).toEqual(['content_hidden']);
  });

  it("only queues a fourth report on one author's posts in a Libyan day", async () => {
    const [author, reporter] = [await world.citizen(), await world.citizen()];
    const posts = await Promise.all([1, 2, 3, 4].map((n) => desk.comment(author, `تعليق ${n}`)));
    world.now = new Date('2027-03-01T21:59:00Z');
    await Promise.all(posts.map((post) => desk.report(reporter, post)));
    const files = await Promise.all(posts.map((post) => desk.file(post)));
    const queuedOnly = files.filter(({ reports }) => !reports[0].isCounted);
    expect(queuedOnly).toHaveLength(1);
    await desk.crowdReport(2, queuedOnly[0]);
    expect(await desk.file(queuedOnly[0])).toMatchObject({ visibility: 'live', openReports: 3 });

    await world.advance(2 * MINUTE_MS);
    const next = await desk.comment(author);
    await desk.report(reporter, next);
    expect((await desk.file(next)).reports[0].isCounted).toBe(true);
  });

  it('only queues the reports of someone with five dismissed in 30 days', async () => {
    const reporter = await world.citizen();
    const counted = [];
    for (const wait of [0, 0, 0, 0, 0, 0, 30 * DAY_MS]) {
      if (wait) await world.advance(wait);
      const post = await desk.comment(await world.citizen());
      await desk.report(reporter, post);
      const [report] = (await desk.file(post)).reports;
      expect(report).toMatchObject({ upheld: 0, dismissed: counted.length });
      counted.push(report.isCounted);
      await desk.decide(post, 'restore');
    }
    expect(counted).toEqual([true, true, true, true, true, false, true]);
  });

  it('never hides a person by the number of reports, nor tells them of a dismissal', async () => {
    const person = await world.citizen();
    const profile = { targetType: 'profile', targetId: person.user.id };
    await desk.crowdReport(4, profile);
    expect(await desk.file(profile)).toMatchObject({ visibility: 'live', openReports: 4 });
    await desk.decide(profile, 'restore');
    expect(await desk.told(person)).toEqual([]);
    expect((await person.call(reportRoutes.decisions)).items).toEqual([]);
  });

  it('keeps the case of a deleted post, and still gives the strike', async () => {
    const author = await world.citizen();
    const post = await desk.comment(author, 'كلام مسيء');
    await desk.crowdReport(1, post, 'abuse');
    await author.call(commentRoutes.remove, { params: { id: post.targetId } });
    expect(await desk.file(post)).toMatchObject({ text: 'كلام مسيء', openReports: 1 });
    await desk.decide(post, 'remove');
    expect((await author.call(reportRoutes.standing)).strikes).toBe(1);
  });

  it("refuses one's own post, a missing or removed one, and bad fields", async () => {
    const [author, other] = [await world.citizen(), await world.citizen()];
    const post = await desk.comment(author);
    const tried = async (...args) => (await outcome(desk.report(...args))).code;
    expect(await tried(author, post)).toBe('own_content');
    expect(await tried(other, { ...post, targetId: randomUUID() })).toBe('not_found');
    expect(await tried(other, { ...post, targetType: 'wallet' })).toBe('invalid');
    expect(await tried(other, post, 'boring')).toBe('invalid');
    await desk.decide(post, 'remove');
    expect(await tried(other, post)).toBe('not_found');
  });
});

describe('the queue', () => {
  async function wholeQueue(operator = world.operator) {
    const items = [];
    let cursor;
    do {
      const page = await operator.call(moderationRoutes.queue, { query: { cursor, limit: 2 } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  it('puts the gravest first, then the hidden, then the oldest, and tells open consoles', async () => {
    const socket = await world.socket(world.operator);
    const posts = [];
    for (const [count, reason] of [
      [1, 'spam'],
      [1, 'spam'],
      [3, 'spam'],
      [1, 'child_safety'],
    ]) {
      posts.push(await desk.comment(await world.citizen()));
      await desk.crowdReport(count, posts.at(-1), reason);
    }
    const ids = posts.map(({ targetId }) => targetId);
    const order = (await wholeQueue()).map(({ targetId }) => ids.indexOf(targetId));
    expect(order.filter((index) => index >= 0)).toEqual([3, 2, 0, 1]);
    await expect
      .poll(() => socket.received('staff.update'))
      .toContainEqual({ path: '/staff/moderation' });
  });

  it('shows who is reading a case, until they move on or fall silent', async () => {
    const [one, other] = await wholeQueue();
    const claim = (operator, { id }) => operator.call(moderationRoutes.claim, { params: { id } });
    const readerOf = async (item) => (await desk.file(item, world.secondOperator)).reviewer?.id;
    await claim(world.operator, one);
    await claim(world.secondOperator, one);
    expect(await readerOf(one)).toBe(world.operator.user.id);
    await claim(world.operator, other);
    expect([await readerOf(one), await readerOf(other)]).toEqual([
      undefined,
      world.operator.user.id,
    ]);
    await world.advance(2 * MINUTE_MS);
    expect(await readerOf(other)).toBeUndefined();
  });

  it('keeps an operator from reading or deciding a case that they are part of', async () => {
    const own = await desk.comment(world.operator);
    await desk.crowdReport(1, own);
    expect((await outcome(desk.file(own))).code).toBe('not_found');
    const reported = await desk.comment(await world.citizen());
    await desk.report(world.operator, reported);
    for (const post of [own, reported]) {
      expect((await wholeQueue()).map(({ targetId }) => targetId)).not.toContain(post.targetId);
      expect((await outcome(desk.decide(post, 'restore'))).code).toBe('own_case');
      await desk.decide(post, 'restore', { by: world.secondOperator });
    }
    const { items } = await world.operator.call(moderationRoutes.log);
    expect(items.map(({ targetId }) => targetId)).not.toContain(own.targetId);
  });
});

describe('screening', () => {
  const addWord = (word) => world.operator.call(moderationRoutes.addWord, { body: { word } });

  it('holds a file that was removed, even after its deletion and from another account', async () => {
    const [first, second] = [await world.citizen(), await world.citizen()];
    const clip = await desk.newClip();
    const original = await desk.video(first, clip);
    await desk.decide(original, 'remove');
    await first.call(videoRoutes.remove, { params: { id: original.id } });
    await world.advance(MINUTE_MS);
    expect(await desk.file(original)).toMatchObject({
      currentText: null,
      evidence: [{ kind: 'video' }],
    });

    const copy = await desk.video(second, clip);
    expect(copy.status).toBe('hidden');
    expect(await desk.file(copy)).toMatchObject({ grounds: ['same_file'], visibility: 'hidden' });
    await desk.decide(copy, 'restore');
    expect(await statusOf(second, copy)).toBe('live');

    await desk.decide(original, 'restore');
    expect((await desk.video(second, clip)).status).toBe('live');
  });

  it('holds a hidden file that its author deletes and posts again', async () => {
    const author = await world.citizen();
    const clip = await desk.newClip();
    const original = await desk.video(author, clip);
    await desk.crowdReport(3, original);
    await author.call(videoRoutes.remove, { params: { id: original.id } });
    expect((await desk.video(author, clip)).status).toBe('hidden');
  });

  it('queues captions and comments that hold a listed word, and leaves them up', async () => {
    const author = await world.citizen();
    const { id } = await addWord('أسلحة');
    expect(await outcome(addWord('اسلحه'))).toMatchObject({ field: 'word', cause: 'word_listed' });
    expect(await outcome(addWord('؟!'))).toMatchObject({ cause: 'word_empty' });

    const board = await world.socket(world.operator);
    const video = await desk.video(author, undefined, 'إسلحة للبيع');
    expect(video.status).toBe('live');
    // The console hears of the case, and again once its strip of frames is drawn.
    const updates = () => board.received('staff.update').length;
    await expect.poll(updates, TRANSCODING_WAIT).toBeGreaterThanOrEqual(2);
    for (const post of [video, await desk.comment(author, 'نتاجر بالأَسْلـــحه!')])
      expect(await desk.file(post)).toMatchObject({
        grounds: ['word_list'],
        matchedWords: ['أسلحة'],
      });

    await world.operator.call(moderationRoutes.removeWord, { params: { id } });
    expect((await outcome(desk.file(await desk.comment(author, 'أسلحة')))).code).toBe('not_found');
  });
});
