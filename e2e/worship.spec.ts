import { existsSync } from 'node:fs';
import { expect, shown, test } from './support/test';

const hasQuran = existsSync('apps/mobile/assets/scripture/mushaf.ttf');
const searchBox = (page) => page.getByLabel('سورة أو آية أو صفحة أو جزء');

test('acceptance 11: the bookmarked page opens with the network off, after a reload', async ({
  openApp,
}) => {
  test.skip(!hasQuran, "The Qur'an text is not installed");
  const page = await openApp(undefined, '/', { serviceWorkers: 'allow' });
  await page.getByRole('button', { name: 'القرآن' }).click();
  await searchBox(page).fill('صفحة 50');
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

test('a verse bookmark names its surah and opens at the verse', async ({ openApp }) => {
  test.skip(!hasQuran, "The Qur'an text is not installed");
  const page = await openApp(undefined, '/quran/440');
  const ninth = page.getByText(/\u00A0٩\s*$/).last();
  await ninth.click();
  await page.getByRole('button', { name: 'ضع علامة على الآية' }).click();
  await page.goto('/app/quran');
  await page
    .getByRole('button', { name: /^\W?يسٓ.*الآية 9/ })
    .last()
    .click();
  await expect(ninth).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'أزل العلامة' })).toBeVisible();
});

test('adhkar counts can be taken back, and they and a reminder survive a reload', async ({
  openApp,
}) => {
  const page = await openApp(undefined, '/adhkar');
  await page.getByRole('radio', { name: 'أذكار الصباح' }).click();
  await page.getByRole('button', { name: /0 من 7/ }).click();
  await page.getByRole('button', { name: /1 من 7/ }).click();
  await page.getByRole('button', { name: 'تراجع', disabled: false }).click();
  await page.getByRole('switch', { name: 'تذكير الصباح' }).click();
  await page.getByLabel('وقت التذكير').fill('05:45');
  await page.getByRole('switch', { name: 'تذكير الصباح' }).click();
  await page.reload();
  await page.getByRole('radio', { name: 'أذكار الصباح' }).click();
  await expect(shown(page, '1 من 7')).toBeVisible();
  await page.getByRole('switch', { name: 'تذكير الصباح' }).click();
  await expect(page.getByLabel('وقت التذكير')).toHaveValue('05:45');
});
