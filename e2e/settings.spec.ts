import { dinars } from '@lcs/contracts/rules/money';
import { expect, PIN, shown, test } from './support/test';

const enterPin = (page) => page.getByRole('dialog').locator('input').fill(PIN);

test('language turns the layout, and signing out clears what the phone held', async ({
  openApp,
  citizen,
}) => {
  const page = await openApp(await citizen({ name: 'سعاد المبروك' }), '/settings');
  await page.getByRole('button', { name: 'اللغة' }).click();
  await page.getByRole('button', { name: 'English' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(shown(page, 'Welcome')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/سعاد|secret\/token/);
});

test('a user downloads their data, then deletes an account that still holds money', async ({
  openApp,
  citizen,
}) => {
  const page = await openApp(await citizen({ balance: dinars(5) }), '/settings/privacy');
  await page.getByRole('button', { name: 'جهّز نسخة' }).click();
  await enterPin(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'تنزيل', exact: true }).click();
  expect((await download).suggestedFilename()).toBe('my-data.zip');

  await page.getByRole('button', { name: 'حذف حسابي' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'حذف حسابي' }).click();
  await enterPin(page);
  await expect(shown(page, 'حسابك قيد الإغلاق')).toBeVisible();
});
