import { giftRoutes } from '@lcs/contracts/api/gifts';
import { projectRoutes, staffProjectRoutes } from '@lcs/contracts/api/projects';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { expect, it } from 'vitest';
import { postedVideo } from '../../testing/videos';
import { PIN, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const subjectOf = async (actor, params) =>
  (await actor.call(walletRoutes.receipt, { params })).subject;

it('names the project that shares were bought in', async () => {
  const [buyer, owner] = [await world.citizen({ balance: dinars(5) }), await world.citizen()];
  const closesAt = new Date(world.now.getTime() + 9 * DAY_MS).toISOString();
  const params = await owner.call(projectRoutes.create, {
    body: { title: 'مخبز', description: 'مخبز', sharePrice: dinars(5), totalShares: 9, closesAt },
  });
  await world.operator.call(staffProjectRoutes.approve, { params });
  const body = { shares: 1, pin: PIN };
  const holding = await buyer.call(projectRoutes.subscribe, { params, body });
  expect(await subjectOf(buyer, holding)).toEqual({
    title: 'مخبز',
    link: `/projects/${params.id}`,
  });
});

it('names the video that a gift was for, until it is taken down', async () => {
  const [fan, creator] = [await world.citizen({ balance: dinars(5) }), await world.citizen()];
  const video = await postedVideo(world, creator, { caption: 'غدامس' });
  const [{ id: giftId }] = (await fan.call(giftRoutes.catalogue)).items;
  const sent = await fan.call(giftRoutes.send, {
    body: { giftId, quantity: 3, toId: creator.user.id, context: `video:${video.id}`, pin: PIN },
  });
  expect(await subjectOf(fan, sent)).toMatchObject({ title: 'غدامس' });
  const { gifts } = await fan.call(videoRoutes.one, { params: video });
  expect(gifts).toEqual([{ giftId, count: 3 }]);
  await creator.call(videoRoutes.remove, { params: video });
  expect(await subjectOf(fan, sent)).toBeUndefined();
});
