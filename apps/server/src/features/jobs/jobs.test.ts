import { randomUUID } from 'node:crypto';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { jobRoutes } from '@lcs/contracts/api/jobs';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { expect, test } from 'vitest';
import type { Actor } from '../../demo/cast';
import { exported, block, idsOf, moderate, personalData } from '../../testing/posts';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const NEED = {
  kind: 'need',
  sector: 'private',
  title: 'محاسب',
  description: 'دوام كامل',
  city: 'tripoli',
} as const;

const post = (owner: Actor, changes = {}) =>
  owner.call(jobRoutes.create, { body: { ...NEED, ...changes } });
const apply = (who: Actor, id: string) =>
  who.call(jobRoutes.apply, { params: { id }, body: { message: 'أودّ التقدّم' } });
const people = () => Promise.all([world.citizen(), world.citizen(), world.citizen()]);

test('the list filters by city, sector, kind and Arabic words, and pages by cursor', async () => {
  const [owner, reader] = await people();
  const city = 'benghazi';
  const teacher = await post(owner, { city, sector: 'public', title: 'أُستاذة مدرسة' });
  const plumber = await post(owner, { city, kind: 'offer' });
  await post(owner);
  const list = (query = {}) => reader.call(jobRoutes.list, { query: { city, ...query } });

  expect(idsOf(await list({ sector: 'public' }))).toEqual([teacher.id]);
  expect(idsOf(await list({ kind: 'offer' }))).toEqual([plumber.id]);
  expect(idsOf(await list({ q: 'استاذه' }))).toEqual([teacher.id]);
  const first = await list({ limit: 1 });
  expect(idsOf(first)).toEqual([plumber.id]);
  expect(await list({ cursor: first.nextCursor })).toMatchObject({
    items: [{ id: teacher.id }],
    nextCursor: null,
  });
});

test('a salary range must be in order, and only a need labels its owner a business', async () => {
  const owner = await world.citizen();
  expect(await outcome(post(owner, { salaryMin: 2, salaryMax: 1 }))).toMatchObject({
    field: 'salaryMax',
    cause: 'salary_order',
  });
  await post(owner, { kind: 'offer', salaryMin: 2, salaryMax: 2 });
  expect((await owner.call(identityRoutes.me)).role).toBe('citizen');
  await post(owner);
  expect((await owner.call(identityRoutes.me)).role).toBe('business');
});

test("a post sent again after a lost reply is one post, and never someone else's", async () => {
  const [owner, other] = await people();
  const again = { clientId: randomUUID() };
  const [first, second] = await Promise.all([post(owner, again), post(owner, again)]);
  expect(second).toEqual(first);
  expect((await post(other, again)).ownerId).toBe(other.user.id);
});

test('applying three times at once makes one application and one chat message', async () => {
  const [owner, applicant] = await people();
  const { id } = await post(owner);
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => apply(applicant, id)));
  expect(repeats).toEqual([first, first]);
  expect(idsOf(await owner.call(jobRoutes.applicants, { params: { id } }))).toEqual([first?.id]);
  const messages = await world.context.db
    .selectFrom('messages')
    .select('text')
    .where('roomId', '=', first!.roomId)
    .execute();
  expect(messages).toEqual([{ text: 'أودّ التقدّم' }]);
});

test('only the owner reads applicants, decides and closes; the applicant is told', async () => {
  const [owner, applicant, stranger] = await people();
  const params = { id: (await post(owner)).id };
  const hire = {
    params: { id: (await apply(applicant, params.id)).id },
    body: { status: 'hired' as const },
  };
  for (const other of [applicant, stranger]) {
    expect(await outcome(other.call(jobRoutes.applicants, { params }))).toMatchObject({
      code: 'forbidden',
    });
    expect(await outcome(other.call(jobRoutes.close, { params }))).toMatchObject({
      code: 'forbidden',
    });
    expect(await outcome(other.call(jobRoutes.decide, hire))).toMatchObject({ code: 'not_found' });
  }

  await Promise.all([owner.call(jobRoutes.decide, hire), owner.call(jobRoutes.decide, hire)]);
  expect((await applicant.call(jobRoutes.myApplications)).items).toMatchObject([
    { status: 'hired' },
  ]);
  expect((await applicant.call(noticeRoutes.list)).items).toMatchObject([
    { kind: 'application_hired' },
  ]);
  expect((await stranger.call(jobRoutes.one, { params })).applicationStatus).toBeNull();

  await owner.call(jobRoutes.close, { params });
  expect(idsOf(await stranger.call(jobRoutes.list))).not.toContain(params.id);
  expect(await outcome(apply(stranger, params.id))).toMatchObject({ code: 'closed' });
});

test('nobody applies to an offer, their own post, a hidden one or across a block', async () => {
  const [owner, applicant, blocked] = await people();
  const [need, offer] = [await post(owner), await post(owner, { kind: 'offer' })];
  await block(world, owner, blocked);
  expect((await outcome(apply(applicant, offer.id))).code).toBe('forbidden');
  expect((await outcome(apply(owner, need.id))).code).toBe('forbidden');
  expect((await outcome(apply(blocked, need.id))).code).toBe('not_found');
  await moderate(world, 'job', need.id, 'hidden');
  expect((await outcome(apply(applicant, need.id))).code).toBe('not_found');
  expect((await owner.call(jobRoutes.one, { params: { id: need.id } })).visibility).toBe('hidden');
});

test('a suspended user cannot post', async () => {
  const owner = await world.citizen();
  await world.context.db
    .updateTable('users')
    .set({ suspendedUntil: new Date('2030-01-01') })
    .where('id', '=', owner.user.id)
    .execute();
  expect((await outcome(post(owner))).code).toBe('suspended');
});

test('erasing an owner takes their posts and the applications to them', async () => {
  const [owner, applicant] = await people();
  const { db } = world.context;
  const jobs = personalData(world, 'jobs');
  await apply(applicant, (await post(owner)).id);
  expect(await exported(world, 'jobs', applicant.user.id)).toMatchObject({
    applications: [{ status: 'sent' }],
  });
  await jobs.erase(db, owner.user.id);
  for (const { user } of [owner, applicant])
    expect(await exported(world, 'jobs', user.id)).toEqual({ posts: [], applications: [] });
});
