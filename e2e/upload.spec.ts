import { videoRoutes } from '@lcs/contracts/api/videos';
import { makeClip, renderClip } from '../apps/server/src/demo/clips';
import { button, expect, shown, test } from './support/test';

async function choose(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'اختر فيديو').click();
  await (await chooser).setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer });
}

async function liveVideoOf(author) {
  const mine = async () => (await author.call(videoRoutes.mine)).items;
  await expect.poll(mine, { timeout: 30_000 }).toMatchObject([{ status: 'live' }]);
  return (await mine())[0];
}

test('a citizen reads the rules, posts a clip from a saved draft, and it plays', async ({
  citizen,
  openApp,
}) => {
  const author = await citizen();
  const page = await openApp(author, '/videos/new');
  await button(page, 'أوافق').click();
  await choose(page, await renderClip('-f lavfi -i color=s=32x32:r=1:d=901'));
  await expect(page.getByRole('alert')).toContainText('أطول من 3 دقائق');

  await choose(page, await makeClip({ seconds: 4 }));
  await page.getByLabel('الوصف').fill('كيف تغرس نخلة');
  await page.getByRole('radio', { name: 'مهارات' }).click();
  await page.reload();
  await expect(page.getByLabel('الوصف')).toHaveValue('كيف تغرس نخلة');
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 360);
  await button(page, 'نشر').click();

  const video = await liveVideoOf(author);
  expect(video).toMatchObject({ caption: 'كيف تغرس نخلة', topic: 'skills', durationSec: 4 });
  await expect(shown(page, 'كيف تغرس نخلة')).toBeVisible();
  await page.goto(`/app/videos/${video.id}`);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some((each) => each.currentTime > 0.3),
  );
});

test('a 3:10 clip is trimmed by dragging, and gets the cover that its author chose', async ({
  citizen,
  openApp,
}) => {
  const author = await citizen();
  const page = await openApp(author, '/videos/new');
  await button(page, 'أوافق').click();
  await choose(page, await renderClip('-f lavfi -i testsrc2=s=64x64:r=2:d=190 -pix_fmt yuv420p'));
  const handle = (name) => page.getByRole('slider', { name });
  await expect(handle('النهاية')).toHaveAttribute('aria-valuenow', '180');

  // Dragged onto the start, the end stops a second after it.
  await handle('النهاية').hover();
  await page.mouse.down();
  const start = await handle('البداية').boundingBox();
  await page.mouse.move(start.x + 4, start.y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(handle('النهاية')).toHaveAttribute('aria-valuenow', '1');
  for (const name of ['النهاية', 'النهاية', 'النهاية', 'البداية'])
    await handle(name).press('ArrowRight');
  await page.reload();
  await page.getByRole('radio', { name: 'الغلاف' }).click();
  await handle('الغلاف').press('ArrowRight');
  await button(page, 'نشر').click();
  expect(await liveVideoOf(author)).toMatchObject({ durationSec: 3, coverMs: 1000 });
});

test('an upload whose connection drops goes on after a restart, as one video', async ({
  citizen,
  openApp,
}) => {
  const author = await citizen();
  const clip = await renderClip(
    '-f lavfi -i testsrc2=s=320x240:d=1,noise=alls=40:allf=t -preset ultrafast -b:v 10M -minrate 10M -maxrate 10M -bufsize 1M -nal-hrd cbr',
  );
  const page = await openApp(author, '/videos/new');
  const delivered = [];
  let isDropped = true;
  await page.route('**/media/uploads/*', (route) => {
    if (isDropped && delivered.length > 0) return route.abort('connectionreset');
    const { 'upload-offset': offset } = route.request().headers();
    if (offset) delivered.push(Number(offset));
    return route.continue();
  });
  await button(page, 'أوافق').click();
  await choose(page, clip);
  await button(page, 'نشر').click();
  await expect(shown(page, 'بانتظار الاتصال')).toBeVisible();

  await page.goto('/app/wallet');
  isDropped = false;
  await expect(shown(page, 'اكتمل الرفع')).toBeVisible({ timeout: 20_000 });
  await liveVideoOf(author);
  expect(delivered.length).toBeGreaterThan(1);
  expect(delivered.filter((offset) => offset === 0)).toHaveLength(1);
});

test('cancelling after the reply to the post was lost leaves no video', async ({
  citizen,
  openApp,
}) => {
  const author = await citizen();
  const page = await openApp(author, '/videos/new');
  await page.route(
    ({ pathname }) => pathname === videoRoutes.create.path,
    (route) => route.fetch().then(() => route.abort('connectionreset')),
  );
  await button(page, 'أوافق').click();
  await choose(page, await makeClip({ seconds: 1 }));
  await button(page, 'نشر').click();
  await liveVideoOf(author);

  await button(page, 'إلغاء الرفع').click();
  await expect(shown(page, 'ربما نُشر الفيديو بالفعل')).toBeVisible();
  // The sheet takes the keyboard's focus, and keeps it.
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeFocused();
  for (const key of ['Shift+Tab', 'Tab', 'Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await button(sheet, 'إلغاء الرفع').click();
  await expect(shown(page, 'لم تنشر أي فيديو بعد')).toBeVisible();
  await expect.poll(async () => (await author.call(videoRoutes.mine)).items).toEqual([]);
});
