import { jobRoutes } from '@lcs/contracts/api/jobs';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { expect, test } from 'vitest';
import { idsOf, toldTo } from '../../testing/posts';
import { outcome, PIN, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const title = 'مطلوب محاسب في شركة';
const JOB = { title, description: 'دوام', kind: 'need', sector: 'private', city: 'tripoli' };

test('notices name the job, closing tells only those who wait, and can be undone', async () => {
  const [owner, waiting, rejected] = await Promise.all([1, 2, 3].map(() => world.citizen()));
  const params = await owner.call(jobRoutes.create, { body: JOB });
  const apply = (actor) => actor.call(jobRoutes.apply, { params, body: { message: 'أهلًا' } });
  await apply(waiting);
  await owner.call(jobRoutes.decide, {
    params: await apply(rejected),
    body: { status: 'rejected' },
  });
  expect(
    await outcome(owner.call(jobRoutes.edit, { params, body: { kind: 'offer' } })),
  ).toMatchObject({
    cause: 'job_has_applicants',
  });

  await Promise.all([1, 2].map(() => owner.call(jobRoutes.close, { params })));
  const news = /job|application/;
  expect(await toldTo(waiting, news)).toEqual([{ kind: 'job_closed', post: title }]);
  expect(await toldTo(rejected, news)).toEqual([{ kind: 'application_rejected', post: title }]);

  await owner.call(jobRoutes.reopen, { params });
  for (const q of ['المحاسب', 'شرکة', 'محاسب،', 'محاسبين'])
    expect(idsOf(await waiting.call(jobRoutes.list, { query: { q } }))).toEqual([params.id]);

  await owner.call(jobRoutes.remove, { params });
  await owner.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
  const blanked = { kind: 'job_closed', post: '…' };
  expect(await toldTo(waiting, news)).toEqual([blanked, blanked]);
});

test('an edit of one salary is checked against the other, and can clear it', async () => {
  const owner = await world.citizen();
  const params = await owner.call(jobRoutes.create, {
    body: { ...JOB, salaryMin: 1000, salaryMax: 2000 },
  });
  const edit = (body) => owner.call(jobRoutes.edit, { params, body });
  expect(await outcome(edit({ salaryMin: 3000 }))).toMatchObject({ cause: 'salary_order' });
  expect(await edit({ salaryMax: null })).toMatchObject({ salaryMin: 1000, salaryMax: null });
  expect(await edit({})).toMatchObject({ salaryMin: 1000 });
});
