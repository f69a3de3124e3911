import { randomUUID } from 'node:crypto';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { FEED_TOPIC, videoRoutes, videosGone } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { describe, expect, it } from 'vitest';
import { ModerationDesk, TRANSCODING_WAIT } from '../../testing/moderation';
import { codeOf, outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();
const desk = new ModerationDesk(world);

const profileOf = ({ user }) => ({ targetType: 'profile', targetId: user.id });
const appeal = (author, { id }) =>
  author.call(reportRoutes.appeal, { params: { id }, body: { text: 'لم أخالف' } });
const answer = (operator, { id }, decision) =>
  operator.call(moderationRoutes.answerAppeal, {
    params: { id },
    body: { decision, reason: 'الرد' },
  });
const decisionsOf = async (author) => (await author.call(reportRoutes.decisions)).items;
const strike = async (author) => desk.decide(await desk.comment(author), 'remove');

async function expectWalletOpen(person) {
  const to = (await world.citizen()).user.phone;
  const sent = await person.call(walletRoutes.transfer, { body: { to, amount: 1000, pin: PIN } });
  expect(sent.status).toBe('done');
}

describe('deciding', () => {
  it('tells the author why, and never who reported or decided', async () => {
    const author = await world.citizen();
    const post = await desk.comment(author);
    const [reporter] = await desk.crowdReport(1, post);
    await desk.decide(post, 'remove');

    const decisions = await decisionsOf(author);
    expect(decisions).toMatchObject([{ decision: 'remove', reason: 'سبب remove', isStrike: true }]);
    for (const { user } of [reporter, world.operator])
      expect(JSON.stringify(decisions)).not.toContain(user.id);
    expect(await desk.told(author)).toEqual(['content_removed']);
    expect(await desk.told(reporter)).toEqual(['report_upheld']);
    expect(await decisionsOf(reporter)).toEqual([]);
  });

  it('lets one of two operators decide a case, and logs only that one', async () => {
    const post = await desk.comment(await world.citizen());
    await desk.crowdReport(1, post);
    const both = [
      desk.decide(post, 'remove', { revision: 0 }),
      desk.decide(post, 'restore', { revision: 0, by: world.secondOperator }),
    ];
    expect(await tally(both)).toEqual({ ok: 1, conflict: 1 });
    const audited = world.context.db.selectFrom('auditLog').select('id');
    expect(await audited.where('targetId', '=', post.targetId).execute()).toHaveLength(1);
  });

  it('removes an unreported post once, and reverses any decision with its reports', async () => {
    const author = await world.citizen();
    const unreported = await desk.comment(author);
    const twice = [world.operator, world.secondOperator].map((by) =>
      desk.decide(unreported, 'remove', { by }),
    );
    expect(await tally(twice)).toEqual({ ok: 1, conflict: 1 });

    const post = await desk.comment(author);
    await desk.crowdReport(1, post);
    const seen = [];
    for (const decision of ['restore', 'remove', 'restore']) {
      await desk.decide(post, decision);
      const { reports, authorStanding } = await desk.file(post);
      seen.push([reports[0].outcome, authorStanding.strikes]);
    }
    expect(seen).toEqual([
      ['dismissed', 1],
      ['upheld', 2],
      ['dismissed', 1],
    ]);
    const { items } = await world.operator.call(moderationRoutes.log, { query: { limit: 3 } });
    expect(items.map(({ reversedAt, isLatest }) => [reversedAt !== null, isLatest])).toEqual([
      [false, true],
      [true, false],
      [true, false],
    ]);
  });

  it('refuses citizens, missing items and a missing reason', async () => {
    const citizen = await world.citizen();
    const params = profileOf(citizen);
    for (const route of Object.values(moderationRoutes))
      expect(await codeOf(citizen.call(route, { params: { ...params, id: randomUUID() } }))).toBe(
        'forbidden',
      );
    expect(await codeOf(desk.decide({ ...params, targetId: randomUUID() }, 'remove'))).toBe(
      'not_found',
    );
    const body = { decision: 'remove', reason: ' ' };
    expect(
      await outcome(world.operator.call(moderationRoutes.decide, { params, body })),
    ).toMatchObject({ field: 'reason' });
  });
});

describe('appeals', () => {
  it('takes one appeal, from the author, which only another operator can turn down', async () => {
    const author = await world.citizen();
    const removal = await strike(author);
    expect(await codeOf(appeal(await world.citizen(), removal))).toBe('not_found');
    expect(await tally([appeal(author, removal), appeal(author, removal)])).toEqual({
      ok: 1,
      already_appealed: 1,
    });
    expect((await world.operator.call(moderationRoutes.appeals)).items).toMatchObject([
      { id: removal.id },
    ]);

    expect(await codeOf(answer(world.operator, removal, 'remove'))).toBe('own_case');
    await answer(world.secondOperator, removal, 'remove');
    expect(await codeOf(answer(world.operator, removal, 'restore'))).toBe('conflict');
    expect(await codeOf(appeal(author, removal))).toBe('already_appealed');
    expect(await decisionsOf(author)).toMatchObject([
      { appealStatus: 'rejected', appealAnswer: 'الرد' },
    ]);
    expect(await desk.told(author)).toEqual(['appeal_rejected', 'content_removed']);
    expect((await world.operator.call(moderationRoutes.appeals)).items).toEqual([]);
  });

  it('leaves an appeal out of the list of the operator who reported the post', async () => {
    const author = await world.citizen();
    const post = await desk.comment(author);
    await desk.report(world.secondOperator, post);
    const removal = await desk.decide(post, 'remove');
    await appeal(author, removal);
    expect((await world.secondOperator.call(moderationRoutes.appeals)).items).toEqual([]);
    expect(await codeOf(answer(world.secondOperator, removal, 'remove'))).toBe('own_case');
    await answer(world.operator, removal, 'restore');
  });

  it('restores the post and lifts the strike when granted, or when the removal is reversed', async () => {
    const author = await world.citizen();
    const [one, other] = [await strike(author), await strike(author)];
    await Promise.all([appeal(author, one), appeal(author, other)]);
    await answer(world.operator, one, 'restore');
    const restoration = await desk.decide(other, 'restore');
    expect((await decisionsOf(author)).map(({ appealStatus }) => appealStatus)).toEqual([
      null,
      null,
      'granted',
      'granted',
    ]);
    expect(await desk.file(one)).toMatchObject({
      visibility: 'live',
      authorStanding: { strikes: 0 },
    });
    expect(await codeOf(appeal(author, restoration))).toBe('conflict');
  });
});

describe('strikes', () => {
  it('pauses posting for 7 days at three removals, even decided at once, but not the wallet', async () => {
    const author = await world.citizen({ balance: 5000 });
    const posts = await Promise.all([1, 2, 3].map((n) => desk.comment(author, `تعليق ${n}`)));
    await Promise.all(posts.map((post) => desk.decide(post, 'remove')));
    const until = new Date(world.now.getTime() + 7 * DAY_MS).toISOString();
    expect(await outcome(desk.comment(author))).toMatchObject({ code: 'suspended', until });
    expect(await author.call(reportRoutes.standing)).toMatchObject({
      strikes: 3,
      suspendedUntil: until,
    });
    expect(await desk.told(author)).toContain('posting_suspended');
    await expectWalletOpen(author);

    await world.advance(7 * DAY_MS);
    expect(await codeOf(desk.comment(author))).toBe('ok');
  });

  it('forgets a strike after 90 days, and ends a suspension whose strike is reversed', async () => {
    const author = await world.citizen();
    await strike(author);
    await world.advance(90 * DAY_MS);
    const reversible = await strike(author);
    await strike(author);
    await strike(author);
    expect(await codeOf(desk.comment(author))).toBe('suspended');
    await desk.decide(reversible, 'restore');
    expect(await codeOf(desk.comment(author))).toBe('ok');
    expect(await desk.told(author)).toContain('posting_resumed');
  });
});

describe('bans', () => {
  async function signIn(phone) {
    const { id } = await world.guest.call(identityRoutes.requestCode, { body: { phone } });
    const session = await world.guest.call(identityRoutes.verify, { body: { id, code: '000000' } });
    return world.resume(session);
  }

  it('stops a person posting and appearing to others, but not paying, until restored', async () => {
    const [person, other] = [await world.citizen({ balance: 5000 }), await world.citizen()];
    const { id } = person.user;
    await desk.video(person);
    const standing = async () => [
      await codeOf(desk.comment(person)),
      await codeOf(other.call(peopleRoutes.profile, { params: { id } })),
      (await other.call(videoRoutes.feed, { query: { authorId: id } })).items.length,
    ];
    await desk.decide(profileOf(person), 'remove');
    expect(await standing()).toEqual(['banned', 'not_found', 0]);
    expect(await person.call(reportRoutes.standing)).toMatchObject({ isBanned: true, strikes: 0 });
    await expectWalletOpen(person);

    await desk.decide(profileOf(person), 'restore');
    expect(await standing()).toEqual(['ok', 'ok', 1]);
  });

  it('drops their videos from open feeds, and never says that a post is back while it lasts', async () => {
    const person = await world.citizen();
    const [video, removal] = [await desk.video(person), await strike(person)];
    const feed = await world.socket(await world.citizen());
    feed.subscribe(FEED_TOPIC);
    await expect.poll(() => feed.received('subscribed'), TRANSCODING_WAIT).toHaveLength(1);
    await desk.decide(profileOf(person), 'remove');
    await expect
      .poll(() => feed.received(videosGone.name), TRANSCODING_WAIT)
      .toEqual([{ ids: [video.id] }]);
    await desk.decide(removal, 'restore');
    expect((await desk.told(person))[0]).toBe('decision_withdrawn');
  });

  it.each([
    ['remove', true],
    ['restore', false],
  ])('applies a later %s to someone who deleted a reported account', async (decision, isBanned) => {
    const person = await world.citizen();
    await desk.crowdReport(1, profileOf(person));
    await person.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
    await desk.decide(profileOf(person), decision);
    const holder = await signIn(person.user.phone);
    expect(await holder.call(reportRoutes.standing)).toMatchObject({ isBanned });
  });

  it('follows the number into a new account, whose holder can appeal', async () => {
    const person = await world.citizen();
    const { phone } = person.user;
    await desk.decide(profileOf(person), 'remove');
    await person.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
    const stored = await world.context.db.selectFrom('bannedNumbers').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(phone.slice(4));

    await signIn(phone);
    const holder = await signIn(phone);
    expect(holder.user.id).not.toBe(person.user.id);
    expect(await codeOf(desk.comment(holder))).toBe('banned');
    const decisions = await decisionsOf(holder);
    expect(decisions).toMatchObject([{ decision: 'remove', reason: '', text: '' }]);

    await appeal(holder, decisions[0]);
    await answer(world.operator, decisions[0], 'restore');
    expect((await (await signIn(phone)).call(reportRoutes.standing)).isBanned).toBe(false);
  });
});

describe('profiles and blocks', () => {
  const see = (viewer, { user }) => viewer.call(peopleRoutes.profile, { params: { id: user.id } });

  it('shows a name, a city and a verified mark, and nothing private', async () => {
    const person = await world.citizen({ name: 'ليلى', city: 'benghazi', verified: true });
    expect(await see(await world.citizen(), person)).toEqual({
      id: person.user.id,
      name: 'ليلى',
      city: 'benghazi',
      bio: null,
      photo: null,
      photoUrl: null,
      isVerified: true,
      joinedAt: person.user.createdAt,
      isBlocked: false,
      isReachable: true,
    });
  });

  it('blocks both ways, and lets only the blocker lift it', async () => {
    const [blocker, blocked] = [await world.citizen(), await world.citizen()];
    const change = (who, route, id) => who.call(peopleRoutes[route], { params: { id } });
    await Promise.all([1, 2].map(() => change(blocker, 'block', blocked.user.id)));
    await change(blocked, 'unblock', blocker.user.id);
    expect(await see(blocker, blocked)).toMatchObject({ isBlocked: true, isReachable: false });
    expect(await see(blocked, blocker)).toMatchObject({ isBlocked: false, isReachable: false });
    expect((await blocker.call(peopleRoutes.blocked)).items).toMatchObject([
      { id: blocked.user.id },
    ]);
    expect((await blocked.call(peopleRoutes.blocked)).items).toEqual([]);

    await change(blocker, 'unblock', blocked.user.id);
    expect((await see(blocked, blocker)).isReachable).toBe(true);
    expect(await outcome(change(blocker, 'block', blocker.user.id))).toMatchObject({
      cause: 'block_self',
    });
    expect(await codeOf(change(blocker, 'block', randomUUID()))).toBe('not_found');
  });
});
