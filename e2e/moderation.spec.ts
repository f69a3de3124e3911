import { randomInt } from 'node:crypto';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import { makeClip } from '../apps/server/src/demo/clips';
import { expect, shown, test } from './support/test';

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).filter({ visible: true });

const TRANSCODING_WAIT = { timeout: 60_000 };

async function postVideo(author, caption) {
  const clip = await makeClip({
    seconds: 2,
    width: 180,
    height: 320,
    look: randomInt(100, 100_000),
  });
  const { id: mediaId } = await author.upload('video', clip);
  const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption } });
  const read = () => author.call(videoRoutes.one, { params: { id } });
  await expect.poll(async () => (await read()).status, TRANSCODING_WAIT).toBe('live');
  return read();
}

test('a video is reported, hidden, removed, appealed and restored', async ({
  citizen,
  openApp,
  openConsole,
  secondOperator,
  origin,
}) => {
  const caption = `تجربة كيميائية ${randomInt(1e6)}`;
  const [author, ...reporters] = await Promise.all(
    [1, 2, 3, 4].map(() => citizen({ hasPin: false })),
  );
  const video = await postVideo(author, caption);
  const served = async () => (await fetch(origin + video.url, { method: 'HEAD' })).status;
  const [mine, viewer, desk] = await Promise.all([
    openApp(author, '/settings/decisions'),
    openApp(reporters.pop(), `/videos/${video.id}`),
    openConsole('/moderation'),
  ]);
  for (const reporter of reporters)
    await reporter.call(reportRoutes.create, {
      body: { targetType: 'video', targetId: video.id, reason: 'spam' },
    });

  await test.step('the third report hides it', async () => {
    await button(viewer, 'المزيد').first().click();
    await button(viewer, 'إبلاغ').click();
    await button(viewer, 'إرسال البلاغ').click();
    await expect(shown(viewer, 'هذا الحقل مطلوب.')).toBeVisible();
    await viewer.getByRole('radio', { name: 'عنف أو خطر' }).click();
    await viewer.getByLabel('تفاصيل (اختياري)').fill('خطر على الأطفال');
    await button(viewer, 'إرسال البلاغ').click();
    await expect(shown(viewer, 'وصلنا بلاغك')).toBeVisible();
    await expect(shown(mine, 'مخفي إلى أن يراجعه فريقنا')).toBeVisible();
    expect(await served()).toBe(404);
  });

  await test.step('an operator watches it and removes it from the keyboard', async () => {
    const row = desk.getByRole('button', { name: caption });
    await row.click();
    await expect(desk.getByText('خطر على الأطفال')).toBeVisible();
    const frames = desk.getByRole('img', { name: 'لقطات من الفيديو كاملًا' });
    // The strip is drawn after the video goes live, and joins a case that is already open.
    await expect(frames).toBeVisible(TRANSCODING_WAIT);
    await expect(frames).toHaveCSS('filter', /blur/);
    await desk.keyboard.press('b');
    await expect(frames).toHaveCSS('filter', 'none');
    await expect(desk.locator('video')).toBeVisible();
    await desk.keyboard.press('r');
    await desk.keyboard.press('Enter');
    await expect(row).toBeHidden();
    await expect(shown(viewer, 'راجعناه واتخذنا الإجراء اللازم')).toBeVisible();
  });

  await test.step('the author reads why, and appeals', async () => {
    await expect(shown(mine, /^يخالف قواعد النشر: عنف أو خطر/)).toBeVisible();
    await expect(shown(mine, 'المخالفات: 1 من 3')).toBeVisible();
    await button(mine, 'اعتراض').click();
    await mine.getByLabel('لماذا ترى أن القرار خاطئ؟').fill('درس من المنهج المدرسي');
    await button(mine, 'إرسال الاعتراض').click();
    await expect(shown(mine, 'قيد الاعتراض')).toBeVisible();
  });

  await test.step('another operator grants the appeal', async () => {
    const other = await openConsole('/moderation/appeals', { as: secondOperator });
    await other.getByRole('button', { name: caption }).click();
    await expect(other.getByText('درس من المنهج المدرسي')).toBeVisible();
    await button(other, 'قبول الاعتراض').click();
    await button(other, 'تأكيد والانتقال إلى التالي').click();
    await expect(shown(mine, 'قُبل الاعتراض')).toBeVisible();
    await expect(shown(mine, 'سجلّ حسابك سليم')).toBeVisible();
    expect(await served()).toBe(200);
  });
});

test('two operators on one case, a reversal and the word list', async ({
  citizen,
  openConsole,
  secondOperator,
}) => {
  const name = `Spammer ${randomInt(1e6)}`;
  const [person, reporter] = [await citizen({ name }), await citizen()];
  await reporter.call(reportRoutes.create, {
    body: { targetType: 'profile', targetId: person.user.id, reason: 'fraud' },
  });
  const first = await openConsole('/moderation', { language: 'en' });
  await first.getByRole('button', { name }).click();
  const second = await openConsole('/moderation', { language: 'en', as: secondOperator });
  await second.getByRole('button', { name }).click();
  await expect(second.getByRole('status').filter({ hasText: 'is reading this' })).toBeVisible();

  await button(first, 'Ban the account').click();
  await first.getByLabel('Reason', { exact: true }).fill('Asks people for their PINs');
  await first.getByLabel('Kind').selectOption({ label: 'Driver account' });
  await expect(first.getByLabel('Reason', { exact: true })).toBeHidden();
  await first.getByLabel('Kind').selectOption({ label: 'All' });
  await first.getByRole('button', { name }).click();
  await expect(first.getByLabel('Reason', { exact: true })).toHaveValue(
    'Asks people for their PINs',
  );
  await button(first, 'Confirm and go to the next').click();
  await expect(second.getByText('This case has just been decided.')).toBeVisible();
  await expect(button(second, 'Ban the account')).toBeHidden();

  await second.getByRole('link', { name: 'Decision log' }).click();
  await button(second.getByRole('row', { name }), 'Reverse').click();
  await second.getByLabel('Reason').fill('The wrong account');
  await button(second, 'Confirm').click();
  await expect(second.getByRole('row', { name }).getByText('Reversed')).toBeVisible();
  expect((await person.call(reportRoutes.standing)).isBanned).toBe(false);

  await button(second, 'Remove an unreported item').click();
  await second.getByLabel('Kind').selectOption({ label: 'Account' });
  await second.getByLabel('Its link or id').fill(`/app/people/${reporter.user.id}`);
  await second.getByLabel('Reason').fill('False reports');
  await button(second, 'Confirm').click();
  await expect.poll(async () => (await reporter.call(reportRoutes.standing)).isBanned).toBe(true);

  await second.getByRole('link', { name: 'Word list' }).click();
  await second.getByLabel('Word or phrase').fill(name);
  await button(second, 'Add').click();
  await button(second.getByRole('row', { name }), 'Delete').click();
  await button(second, 'Confirm').click();
  await expect(second.getByRole('row', { name })).toBeHidden();
});

test('a case that changes while it is loading shows the change', async ({
  citizen,
  openConsole,
}) => {
  const name = `Impostor ${randomInt(1e6)}`;
  const [person, early, late] = await Promise.all(
    [name, 'Early', 'Late'].map((name) => citizen({ name, hasPin: false })),
  );
  const report = (reporter, note) =>
    reporter.call(reportRoutes.create, {
      body: { targetType: 'profile', targetId: person.user.id, reason: 'fraud', note },
    });
  await report(early, 'He asked for my PIN');
  const desk = await openConsole('/moderation/words', { language: 'en' });
  const row = desk.getByRole('button', { name });
  let isHeld = true;
  await desk.route('**/staff/moderation/cases/*', async (route) => {
    const response = await route.fetch();
    if (isHeld && (await response.text()).includes(name)) {
      isHeld = false;
      await report(late, 'He asked for my code');
      await expect(row).toContainText('2 reports');
    }
    await route.fulfill({ response });
  });
  await desk.getByRole('link', { name: /^Queue/ }).click();
  await row.click();
  await expect(desk.getByText('He asked for my code')).toBeVisible();
  await desk.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the terms and the privacy page open without an account', async ({ openApp }) => {
  const page = await openApp(undefined, links.terms(), { language: 'en' });
  await expect(page.getByRole('heading', { name: /^Terms/ }).first()).toBeVisible();
  await page.goto(`/app${links.privacyPolicy()}`);
  await expect(page.getByRole('heading', { name: /^Privacy/ }).first()).toBeVisible();
});

test('a person is blocked from their profile and unblocked in Settings', async ({
  citizen,
  openApp,
}) => {
  const [me, other] = [await citizen(), await citizen({ name: 'مراد المزعج' })];
  const page = await openApp(me, `/people/${other.user.id}`);
  await expect(button(page, 'مراسلة')).toBeVisible();
  await button(page, 'حظر').click();
  await button(page.getByRole('dialog'), 'حظر').click();
  await expect(shown(page, 'لقد حظرت هذا الشخص.')).toBeVisible();
  await expect(button(page, 'مراسلة')).toBeHidden();

  await page.goto(`/app${links.creator(other.user.id)}`);
  await expect(shown(page, 'لقد حظرت هذا الشخص.')).toBeVisible();

  await page.goto('/app/settings/blocked');
  await expect(shown(page, 'مراد المزعج')).toBeVisible();
  await button(page, 'إلغاء الحظر').click();
  await button(page.getByRole('dialog'), 'إلغاء الحظر').click();
  await expect(shown(page, 'لم تحظر أحدًا')).toBeVisible();
});
