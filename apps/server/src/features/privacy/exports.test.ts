import { json } from 'node:stream/consumers';
import { EXPORT_LIFE_DAYS, privacyRoutes } from '@lcs/contracts/api/privacy';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { buildExport, dataFiles, downloadExport, unzip } from '../../testing/privacy/traces';
import { signInAgain } from '../../testing/security';
import { outcome, sharedWorld } from '../../testing/world';
import { sectionJson } from './sectionJson';

const world = sharedWorld();
const statusFor = async (actor) => (await downloadExport(world, actor.token)).status;
const filesOf = async ({ user }) =>
  (await dataFiles(world.context)).filter((path) => path.includes(user.id));

it.each(['requestExport', 'deleteMe'])('%s needs the PIN', async (name) => {
  const owner = await world.citizen();
  const attempt = (body) => outcome(owner.call(privacyRoutes[name], { body }));
  expect((await attempt({})).code).toBe('pin_required');
  expect(await attempt({ pin: '135790' })).toMatchObject({ code: 'wrong_pin', triesLeft: 4 });
  expect(await owner.call(privacyRoutes.latestExport)).toEqual({ export: null });
});

it('gives the file only to the session that gave the PIN', async () => {
  const owner = await world.citizen();
  await buildExport(owner);
  const simHolder = await signInAgain(world, owner.user.phone);
  const others = [world.guest, await world.citizen(), world.operator, simHolder];
  expect(await Promise.all(others.map(statusFor))).toEqual([401, 404, 404, 404]);
  expect(await simHolder.call(privacyRoutes.latestExport)).toEqual({ export: null });

  const response = await downloadExport(world, owner.token);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(JSON.parse((await unzip(response)).get('account.json')).phone).toBe(owner.user.phone);
});

it('keeps one export, and removes it from the disk when it expires', async () => {
  const owner = await world.citizen();
  await buildExport(owner);
  await buildExport(owner);
  await world.advance(EXPORT_LIFE_DAYS * DAY_MS - 1);
  expect([await statusFor(owner), (await filesOf(owner)).length]).toEqual([200, 1]);
  await world.advance(1);
  expect([await statusFor(owner), await filesOf(owner)]).toEqual([404, []]);
});

it('reads a long list in steps, and gives each sum with its unit', async () => {
  const { db } = world.context;
  const rows = db
    .selectFrom(sql`generate_series(1, ${1200}::int)`.as('n'))
    .select(sql`n * 37500`.as('fareEstimate'));
  const section = await db.transaction().execute((trx) => json(sectionJson(trx, { rows })));
  expect(section.rows).toHaveLength(1200);
  expect(section.rows[0]).toEqual({ fareEstimate: 37_500, fareEstimateText: '37.5 LYD' });
});
