import { randomUUID } from 'node:crypto';
import { activityRoutes } from '@lcs/contracts/api/activities';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { commentRoutes } from '@lcs/contracts/api/comments';
import { jobRoutes } from '@lcs/contracts/api/jobs';
import { marketRoutes } from '@lcs/contracts/api/market';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { pollRoutes } from '@lcs/contracts/api/polls';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { projectRoutes } from '@lcs/contracts/api/projects';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { samplePhoto } from '../../../testing/photo';
import { moderate } from '../../../testing/posts';
import { outcome, PIN, sharedWorld } from '../../../testing/world';
import { assertMayPost, suspendUser } from '../../identity/public';
import { findCase } from '../cases';

const world = sharedWorld();
const NEXT_WEEK = '2027-03-08T10:00:00.000Z';
const CITY = 'tripoli';
const CAR = { title: 'سيارة', city: CITY, category: 'vehicles', condition: 'used', price: 2500 };
const GROUP = { name: 'قرّاء', interest: 'arts', city: CITY };
const JOB = { title: 'محاسب', description: 'دوام', kind: 'need', sector: 'private', city: CITY };
const { createGroup, createEvent } = activityRoutes;

const KINDS = [
  { type: 'listing', routes: marketRoutes, field: 'title', body: CAR },
  { type: 'job', routes: jobRoutes, field: 'title', body: JOB },
  {
    type: 'project',
    routes: projectRoutes,
    field: 'title',
    body: {
      title: 'مخبز',
      description: 'للحي',
      sharePrice: 1000,
      totalShares: 5,
      closesAt: NEXT_WEEK,
    },
  },
  {
    type: 'poll',
    routes: { ...pollRoutes, one: pollRoutes.poll },
    field: 'question',
    body: { kind: 'poll', question: 'متى؟', options: ['اليوم', 'غدًا'], closesAt: NEXT_WEEK },
  },
  {
    type: 'group',
    routes: {
      create: createGroup,
      edit: activityRoutes.editGroup,
      remove: activityRoutes.removeGroup,
      one: activityRoutes.group,
    },
    field: 'name',
    body: GROUP,
  },
  {
    type: 'event',
    routes: {
      create: createEvent,
      edit: activityRoutes.editEvent,
      remove: activityRoutes.removeEvent,
      one: activityRoutes.event,
    },
    field: 'title',
    body: { title: 'لقاء', place: 'المكتبة', startsAt: NEXT_WEEK },
  },
];

const caseOf = (targetType, targetId) => findCase(world.context.db, { targetType, targetId });
const report = async (targetType, targetId, reporter) =>
  (reporter ?? (await world.citizen())).call(reportRoutes.create, {
    body: { targetType, targetId, reason: 'spam' },
  });

describe.each(KINDS)('a $type', ({ type, routes, field, body }) => {
  async function author() {
    const actor = await world.citizen();
    const params = type === 'event' ? await actor.call(createGroup, { body: GROUP }) : undefined;
    return {
      actor,
      send: (changes = {}) => actor.call(routes.create, { params, body: { ...body, ...changes } }),
      edit: ({ id }, words) =>
        actor.call(routes.edit, { params: { id }, body: { [field]: words } }),
    };
  }

  test('is posted once however often it is sent, and its last words stand', async () => {
    const { actor, send } = await author();
    const clientId = randomUUID();
    const [first, twin] = await Promise.all([1, 2].map(() => send({ clientId, attempt: 1 })));
    expect(twin).toEqual(first);
    const corrected = { id: first.id, [field]: 'مصحح' };
    expect(await send({ clientId, attempt: 2, [field]: 'مصحح' })).toMatchObject(corrected);
    expect(await send({ clientId, attempt: 1 })).toMatchObject(corrected);

    await actor.call(routes.remove, { params: first });
    expect(await outcome(actor.call(routes.one, { params: first }))).toMatchObject({
      code: 'not_found',
    });
  });

  test('is edited only by its author, screened again, and stays hidden or removed', async () => {
    const [{ actor, send, edit }, stranger] = [await author(), await author()];
    const post = await send();
    const refusal = { code: type === 'project' ? 'not_found' : 'forbidden' };
    expect(await outcome(stranger.edit(post, 'لي'))).toMatchObject(refusal);
    expect(await outcome(stranger.actor.call(routes.remove, { params: post }))).toMatchObject(
      refusal,
    );

    const word = `scam${type}`;
    await world.operator.call(moderationRoutes.addWord, { body: { word } });
    await moderate(world, type, post.id, 'hidden');
    expect(await edit(post, word)).toMatchObject({ ...body, [field]: word, visibility: 'hidden' });
    await edit(post, 'بريء');
    expect((await caseOf(type, post.id)).text).toContain(word);

    await moderate(world, type, post.id, 'removed');
    expect(await outcome(edit(post, 'آخر'))).toMatchObject({ code: 'post_removed' });
    await suspendUser(world.context.db, actor.user.id, new Date(+world.now + DAY_MS));
    expect(await outcome(edit(post, 'آخر'))).toMatchObject({ code: 'suspended' });
    await actor.call(routes.remove, { params: post });
    expect((await caseOf(type, post.id)).text).toContain(word);
  });
});

test("a photo that an edit drops is erased, unless it is a report's evidence", async () => {
  const seller = await world.citizen();
  const upload = async () => (await seller.upload('listing', await samplePhoto())).id;
  const statusOf = async (url) => (await world.context.http.app.inject(url)).statusCode;
  const [one, two, three] = [await upload(), await upload(), await upload()];
  const listing = await seller.call(marketRoutes.create, { body: { ...CAR, photos: [one, two] } });
  const keep = (photos) => seller.call(marketRoutes.edit, { params: listing, body: { photos } });
  const evidence = async () => {
    const params = await caseOf('listing', listing.id);
    return (await world.operator.call(moderationRoutes.case, { params })).evidence;
  };

  await keep([two]);
  await report('listing', listing.id);
  const edited = await keep([three]);
  await moderate(world, 'listing', listing.id, 'live');
  expect(await Promise.all([...listing.photos, ...edited.photos].map(statusOf))).toEqual([
    404, 404, 200,
  ]);
  expect((await evidence()).map(({ id }) => id)).toEqual([two, three]);
  expect(await statusOf((await evidence())[0].url)).toBe(200);
  expect(await outcome(keep([one]))).toMatchObject({ cause: 'upload_missing' });
});

test('a deletion waits for a post that is being stored, and refuses those that come after', async () => {
  const { db, clock } = world.context;
  const [leaver, other] = [await world.citizen(), await world.citizen()];
  const room = await leaver.call(chatRoutes.openPrivate, { body: { userId: other.user.id } });
  const waiting = async () =>
    (
      await sql`select from pg_locks where locktype = 'advisory' and not granted
      and database = (select oid from pg_database where datname = current_database())`.execute(db)
    ).rows;

  let deletion;
  await db.transaction().execute(async (trx) => {
    await assertMayPost(clock, trx, leaver.user.id);
    deletion = leaver.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
    await expect.poll(waiting, { timeout: 20_000 }).toHaveLength(1);
    for (const [route, input] of [
      [marketRoutes.create, { body: CAR }],
      [videoRoutes.create, { body: { mediaId: randomUUID(), caption: 'وداعًا' } }],
      [commentRoutes.create, { params: { id: randomUUID() }, body: { text: 'وداعًا' } }],
      [chatRoutes.send, { params: room, body: { text: 'وداعًا' } }],
    ])
      expect(await outcome(leaver.call(route, input))).toMatchObject({ code: 'account_closing' });
  });
  await deletion;
  expect(await outcome(assertMayPost(clock, db, leaver.user.id))).toMatchObject({
    code: 'account_closing',
  });
});
