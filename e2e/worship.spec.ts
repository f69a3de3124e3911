import { existsSync } from 'node:fs';
import { expect, shown, test } from './support/test';

const hasQuran = existsSync('apps/mobile/assets/scripture/mushaf.ttf');

test('acceptance 11: the bookmarked page opens with the network off, after a reload', async ({
  openApp,
}) => {
  test.skip(!hasQuran, "The Qur'an text is not installed");
  const page = await openApp(undefined, '/', { serviceWorkers: 'allow' });
  await page.getByRole('button', { name: 'القرآن' }).click();
  await page
    .getByRole('searchbox')
    .or(page.getByRole('textbox', { name: 'اسم السورة' }))
    .fill('آل عمران');
  await page.getByRole('button', { name: /صفحة 50/ }).click();
  await page.getByRole('button', { name: 'ضع علامة على الصفحة' }).click();
  const opening = await page.getByRole('heading', { name: /سُورَةُ/ }).locator('..').innerText();

  await page.mouse.move(80, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 8 });
  await page.mouse.up();
  await expect(shown(page, 'صفحة 51')).toBeVisible();

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.goto('/app/quran');
  await page
    .getByRole('button', { name: /· صفحة 50$/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: /سُورَةُ/ }).locator('..')).toHaveText(opening, {
    useInnerText: true,
  });
  expect(
    await page.evaluate(() =>
      [...document.fonts].some(
        ({ family, status }) => family.includes('mushaf') && status === 'loaded',
      ),
    ),
  ).toBe(true);
});

test('adhkar counters survive a reload, and a reminder can be set', async ({ openApp }) => {
  const page = await openApp(undefined, '/adhkar');
  await page.getByRole('radio', { name: 'أذكار الصباح' }).click();
  await page.getByRole('button', { name: /0 من 7/ }).click();
  await page.getByRole('switch', { name: 'تذكير الصباح' }).click();
  await page.getByLabel('وقت التذكير').fill('05:45');
  await page.reload();
  await page.getByRole('radio', { name: 'أذكار الصباح' }).click();
  await expect(shown(page, '1 من 7')).toBeVisible();
  await expect(page.getByLabel('وقت التذكير')).toHaveValue('05:45');
});
