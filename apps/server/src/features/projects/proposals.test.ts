import { projectRoutes, staffProjectRoutes } from '@lcs/contracts/api/projects';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { expect, test } from 'vitest';
import { toldTo } from '../../testing/posts';
import { outcome, PIN, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const title = 'معصرة زيتون';
const TERMS = {
  title,
  description: 'في غريان',
  sharePrice: 1000,
  totalShares: 3,
  closesAt: '2027-04-01T10:00:00Z',
};
const propose = (owner, changes = {}) =>
  owner.call(projectRoutes.create, { body: { ...TERMS, ...changes } });

test('refuses a share that no daily limit allows', async () => {
  const owner = await world.citizen();
  const params = await propose(owner, { sharePrice: DAILY_LIMIT.verified });
  const body = { sharePrice: DAILY_LIMIT.verified + 1 };
  for (const call of [
    () => propose(owner, body),
    () => owner.call(projectRoutes.edit, { params, body }),
  ])
    expect(await outcome(call())).toMatchObject({ field: 'sharePrice', cause: 'share_over_limit' });
});

test('approves a stored proposal only once its share is within a daily limit', async () => {
  const owner = await world.citizen();
  const params = await propose(owner);
  await world.context.db
    .updateTable('projects')
    .set({ sharePrice: DAILY_LIMIT.verified + 1 })
    .where('id', '=', params.id)
    .execute();
  const approve = () => world.operator.call(staffProjectRoutes.approve, { params });
  expect(await outcome(approve())).toMatchObject({ cause: 'share_over_limit' });
  await owner.call(projectRoutes.edit, { params, body: { sharePrice: DAILY_LIMIT.verified } });
  expect(await approve()).toMatchObject({ status: 'funding' });
});

test('staff approve only the terms that they read, and funding ends all editing', async () => {
  const owner = await world.citizen();
  const params = await propose(owner);
  const edit = (body) => owner.call(projectRoutes.edit, { params, body });
  const approve = ({ revision }) =>
    world.operator.call(staffProjectRoutes.approve, { params, query: { revision } });

  await world.operator.call(staffProjectRoutes.reject, { params, body: { reason: 'ناقص' } });
  const edited = await edit({ sharePrice: 2000 });
  expect(edited).toMatchObject({ status: 'draft', outcome: null, reason: null });
  expect(await outcome(approve(params))).toMatchObject({ code: 'conflict' });
  await approve(edited);
  expect(await outcome(edit({ sharePrice: 3000 }))).toMatchObject({ code: 'project_funding' });
  expect(await outcome(owner.call(projectRoutes.remove, { params }))).toMatchObject({
    code: 'project_funding',
  });
});

test('each shareholder hears once that it is funded, and which project refunded them', async () => {
  const [owner, early, late] = await Promise.all(
    [1, 2, 3].map(() => world.citizen({ balance: 5000 })),
  );
  const params = await propose(owner);
  await world.operator.call(staffProjectRoutes.approve, { params });
  for (const buyer of [early, early, late])
    await buyer.call(projectRoutes.subscribe, { params, body: { shares: 1, pin: PIN } });
  const funded = { kind: 'backed_project_funded', post: title };
  expect(await toldTo(early, /backed/)).toEqual([funded]);

  await world.operator.call(staffProjectRoutes.cancel, { params, body: { reason: 'توقف' } });
  expect(await toldTo(late, /backed/)).toEqual([
    { kind: 'backed_project_refunded', post: title },
    funded,
  ]);
});
