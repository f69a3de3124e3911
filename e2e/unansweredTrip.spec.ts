import { expect, shown, test } from './support/test';

// The server's own tests hold the wait to 3 minutes, on a clock that they move.
test.use({ standIn: { env: { TRIP_WAIT_SEC: '3' } } });

test('acceptance 9: with no driver online, the trip is cancelled and the rider is told', async ({
  openApp,
  citizen,
}) => {
  const page = await openApp(await citizen(), '/transport');
  await page.getByRole('textbox', { name: 'نقطة الانطلاق', exact: true }).fill('32.88, 13.19');
  await page.getByRole('textbox', { name: 'الوجهة' }).fill('٣٢٫٨٥، ١٣٫٢٥');
  await page.getByRole('button', { name: 'اطلب الرحلة' }).click();
  await expect(shown(page, 'لم يقبل أي سائق الرحلة')).toBeVisible();
  await expect(shown(page, /^أُلغيت$/)).toBeVisible();
  await page.getByRole('button', { name: 'اطلب رحلة أخرى' }).click();
  await expect(page.getByRole('textbox', { name: 'نقطة الانطلاق', exact: true })).toHaveValue(
    '32.88, 13.19',
  );
  await expect(shown(page, 'في الوقت المحدد')).toBeVisible();
  await page.getByRole('button', { name: 'رحلاتي' }).click();
  await expect(shown(page, /^أُلغيت$/)).toBeVisible();
});
