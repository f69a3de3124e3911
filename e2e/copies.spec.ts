import { randomInt } from 'node:crypto';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { makeClip } from '../apps/server/src/demo/clips';
import { expect, test } from './support/test';

test('an operator sees a held copy beside its original', async ({
  citizen,
  operator,
  openConsole,
}) => {
  const author = await citizen({ hasPin: false });
  const look = randomInt(100, 100_000);
  async function post(width, caption, status) {
    const clip = await makeClip({ seconds: 2, width, height: 2 * width, look });
    const { id: mediaId } = await author.upload('video', clip);
    const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption } });
    const read = () => author.call(videoRoutes.one, { params: { id } });
    await expect.poll(async () => (await read()).status, { timeout: 60_000 }).toBe(status);
    return id;
  }
  await operator.call(moderationRoutes.decide, {
    params: { targetType: 'video', targetId: await post(180, '', 'live') },
    body: { decision: 'remove', reason: 'وعد كاذب بالربح' },
  });
  await post(120, `نسخة ${look}`, 'hidden');

  const desk = await openConsole('/moderation');
  await desk.getByRole('button', { name: `نسخة ${look}` }).click();
  const [posted, original] = ['هذا الفيديو', 'أُزيل سابقًا'].map((name) =>
    desk.getByRole('region', { name }),
  );
  await expect(original).toContainText('وعد كاذب بالربح');
  await expect(original.getByRole('img').first()).toHaveCSS('filter', /blur/);
  await desk.keyboard.press('b');
  for (const side of [posted, original])
    await expect(side.locator('video')).toHaveJSProperty('readyState', 4);
  expect((await posted.boundingBox()).y).toBe((await original.boundingBox()).y);
});
