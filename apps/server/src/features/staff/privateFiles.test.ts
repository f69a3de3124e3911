import { driverRoutes } from '@lcs/contracts/api/drivers';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { DESKS } from '@lcs/contracts/rules/desks';
import { expect, it } from 'vitest';
import { samplePhoto } from '../../testing/photo';
import { askToVerify } from '../../testing/security';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const readsOf = async ({ user }) =>
  (
    await world.operator.call(oversightRoutes.auditLog, {
      query: { userId: user.id, only: 'reads' },
    })
  ).items;

it('gives identity photos to support alone, and only by a link that was logged', async () => {
  const actor = await world.citizen();
  const { documentUrl } = await askToVerify(world, actor, '119900000011');
  for (const desk of DESKS) {
    const operator = await world.operatorOf(desk);
    const { code } = await outcome(operator.call(verificationRoutes.queue));
    expect(code).toBe(desk === 'support' ? 'ok' : 'forbidden');
    const headers = { authorization: `Bearer ${operator.token}` };
    expect((await fetch(world.origin + documentUrl.split('?')[0], { headers })).status).toBe(404);
  }
  expect(await readsOf(actor)).toHaveLength(2);
});

it("shows a reported driver's licence only to a moderator who also has dispatch or support", async () => {
  const driver = await world.citizen();
  const licencePhoto = (await driver.upload('licence', await samplePhoto())).id;
  await driver.call(driverRoutes.register, {
    body: { plate: '5-1234567', seats: 4, vehicleType: 'car', licencePhoto },
  });
  const body = { targetType: 'driver', targetId: driver.user.id, reason: 'abuse' };
  await (await world.citizen()).call(reportRoutes.create, { body });
  const [params] = (await world.operator.call(moderationRoutes.queue)).items;
  const fileFor = async (...desks) =>
    (await world.operatorOf(...desks)).call(moderationRoutes.case, { params });

  expect(await fileFor('moderation')).toMatchObject({ evidence: [], currentText: '5-1234567' });
  expect(await readsOf(driver)).toEqual([]);
  expect((await fileFor('moderation', 'dispatch')).evidence).toHaveLength(1);
  expect(await readsOf(driver)).toMatchObject([{ action: 'lookup.private_file' }]);
});
