import { commentRoutes } from '@lcs/contracts/api/comments';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { makeClip } from '../apps/server/src/demo/clips';
import { button, expect, test } from './support/test';

// An empty queue, so that every decision can be counted.
test.use({ standIn: { flags: ['--empty'] } });

const SCAM = 'اربح 5000 دينار اليوم، أرسل رمز التحقق على الخاص';
const COPIES = 170;
const WAIT = { timeout: 60_000 };

test('170 copies of a scam take one decision, which outlasts a lost reply and can be undone', async ({
  citizen,
  operator,
  openConsole,
}) => {
  test.slow();
  const [creator, reporter] = [await citizen({ hasPin: false }), await citizen({ hasPin: false })];
  const clip = await makeClip({ seconds: 1, width: 90, height: 160, look: 19 });
  const { id: mediaId } = await creator.upload('video', clip);
  const params = await creator.call(videoRoutes.create, {
    body: { mediaId, caption: 'درس في الخط' },
  });
  const video = () => creator.call(videoRoutes.one, { params });
  await expect.poll(async () => (await video()).status, WAIT).toBe('live');

  let scammer;
  for (let n = 0; n < COPIES; n++) {
    if (n % 3 === 0) scammer = await citizen({ hasPin: false });
    const { id } = await scammer.call(commentRoutes.create, {
      params,
      body: { text: SCAM + '!'.repeat(n % 4) },
    });
    if (n % 60 === 0)
      await reporter.call(reportRoutes.create, {
        body: { targetType: 'comment', targetId: id, reason: 'fraud' },
      });
  }
  await creator.call(commentRoutes.create, { params, body: { text: 'احذروا' } });
  const comments = async () => (await video()).comments;
  await expect.poll(comments, WAIT).toBe(COPIES + 1);
  const { cases } = await operator.call(moderationRoutes.backlog);

  const desk = await openConsole('/moderation', { language: 'en' });
  await expect(desk.locator('.cases > .card')).toHaveText([
    new RegExp(`Cases with this text: ${cases}`),
  ]);
  await expect(desk.getByRole('link', { name: /^Queue/ })).toContainText(String(cases));
  await expect(desk.getByText('درس في الخط')).toBeVisible();
  await expect(button(desk, `Every copy of this text (${COPIES})`)).toHaveAttribute(
    'aria-pressed',
    'true',
  );

  await desk.route('**/same-text', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await desk.keyboard.press('r');
  await desk.keyboard.press('Enter');
  await expect(desk.getByText('The reply was lost, but the server recorded this')).toBeVisible(
    WAIT,
  );
  await button(desk, 'Next').click();
  await expect(desk.locator('.cases > .card')).toHaveCount(0);
  await expect.poll(comments, WAIT).toBe(1);
  expect(await operator.call(moderationRoutes.backlog)).toMatchObject({ cases: 0, decided: cases });
  const latecomer = await citizen({ hasPin: false });
  await expect(
    latecomer.call(commentRoutes.create, { params, body: { text: SCAM } }),
  ).rejects.toMatchObject({ code: 'removed_text' });

  await desk.getByRole('link', { name: 'Group decisions' }).click();
  await button(desk, 'Undo').click();
  await desk.getByLabel('Reason').fill('The wrong text');
  await button(desk, 'Confirm').click();
  await expect(desk.getByText('Undone')).toBeVisible();
  await expect.poll(comments, WAIT).toBe(COPIES + 1);
});
