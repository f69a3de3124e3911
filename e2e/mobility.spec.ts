import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { driverRoutes } from '@lcs/contracts/api/drivers';
import { samplePhoto } from '../apps/server/src/testing/photo';
import { expect, shown, test } from './support/test';

const at = (latitude, longitude) => ({
  permissions: ['geolocation'],
  geolocation: { latitude, longitude },
});
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('acceptance 8: a driver is active on registering and goes online, then drives a whole trip', async ({
  openApp,
  citizen,
}) => {
  const account = await citizen({ name: 'مفتاح السائق' });
  const driver = await openApp(account, '/transport/driver', at(32.87, 13.18));
  await driver.getByLabel('رقم اللوحة').fill('5-482913');
  const chooser = driver.waitForEvent('filechooser');
  await press(driver, 'رخصة القيادة: من الصور');
  await (
    await chooser
  ).setFiles({ name: 'licence.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await expect(driver.getByRole('button', { name: 'إزالة الصورة' })).toBeVisible();
  await press(driver, 'سجّل سائقًا');
  await expect(shown(driver, 'نشط')).toBeVisible();
  await driver.getByRole('switch', { name: 'استقبال الطلبات' }).click();
  await expect
    .poll(() => account.call(driverRoutes.me))
    .toMatchObject({ active: true, online: true, lat: 32.87 });

  const rider = await openApp(await citizen(), '/transport', at(32.88, 13.19));
  await press(rider, 'انطلق من موقعي');
  await expect(rider.getByRole('textbox', { name: 'نقطة الانطلاق', exact: true })).toHaveValue(
    '32.88000, 13.19000',
  );
  const map = rider.getByRole('img', { name: 'الخريطة' });
  const pinAt = async () => (await map.getByText('الانطلاق').boundingBox()).x;
  const before = await pinAt();
  await map.hover({ position: { x: 150, y: 60 } });
  await rider.mouse.down();
  const { x, y } = await map.boundingBox();
  await rider.mouse.move(x + 210, y + 60, { steps: 8 });
  await rider.mouse.up();
  await expect.poll(pinAt).toBeGreaterThan(before + 20);
  await expect(rider.getByRole('textbox', { name: 'الوجهة' })).toHaveValue('');
  await map.click({ position: { x: 240, y: 170 } });
  await rider.getByRole('textbox', { name: 'أقرب معلم' }).fill('أمام الصيدلية');
  await expect(shown(rider, 'الأجرة التقديرية')).toBeVisible();
  await press(rider, 'اطلب الرحلة');

  await press(driver, 'قبول');
  await expect(shown(rider, '5-482913')).toBeVisible();
  await expect(rider.getByRole('img', { name: 'الخريطة' })).toContainText('السائق');
  await expect(shown(driver, 'أمام الصيدلية')).toBeVisible();
  await rider.goto(rider.url().replace(/transport.*/, ''));
  await rider.getByRole('button', { name: 'الرحلة الحالية' }).click();
  await press(driver, 'ابدأ الرحلة');
  await expect(shown(rider, 'الرحلة جارية')).toBeVisible();
  await press(driver, 'أنهِ الرحلة');
  await press(driver.getByRole('dialog'), 'أنهِ الرحلة');
  await expect(shown(rider, 'اكتملت')).toBeVisible();
});

test('acceptance 10: with location denied, SOS shows the address field and the call buttons', async ({
  openApp,
  citizen,
}) => {
  const page = await openApp(await citizen(), '/', { permissions: [] });
  await page.getByRole('button', { name: 'SOS' }).click();
  await expect(shown(page, 'تعذّر تحديد موقعك')).toBeVisible();
  await expect(page.getByRole('button', { name: 'اتصل بالرقم 1412' })).toBeVisible();
  await page.getByRole('textbox', { name: 'العنوان' }).fill('طرابلس، شارع النصر');
  await press(page, 'أرسل العنوان');
  await expect(shown(page, 'وصلت التفاصيل إلى غرفة الإسعاف')).toBeVisible();
  await expect(shown(page, 'تم إرسال طلبك')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, 'لا يوجد اتصال بالإنترنت')).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'إلغاء الطلب');
  await press(page.getByRole('dialog'), 'إلغاء الطلب');
  await expect(shown(page, 'ألغيت هذا الطلب')).toBeVisible();
});

test('an SOS reaches the console with a sound, and its status comes back', async ({
  openApp,
  openConsole,
  citizen,
}) => {
  const board = await openConsole('/ambulance');
  await board.evaluate(() => {
    OscillatorNode.prototype.start = OscillatorNode.prototype.stop = () =>
      void (document.body.dataset.alarm = 'sounded');
  });
  const page = await openApp(await citizen({ name: 'نجاة الورشفاني' }), '/', at(32.8123, 13.2456));
  await page.getByRole('button', { name: 'SOS' }).click();
  const row = board.getByRole('row', { name: 'نجاة الورشفاني' });
  await expect(row).toContainText('32.81230, 13.24560');
  await expect(board.locator('body')).toHaveAttribute('data-alarm', 'sounded');
  await press(row, 'أرسل الإسعاف');
  await expect(shown(page, 'الإسعاف في الطريق إليك')).toBeVisible();
  await press(row, 'وصل الإسعاف');
  await expect(shown(page, 'وصلت سيارة الإسعاف')).toBeVisible();
});

test('nothing on the board moves under the pointer, and a step can be taken back', async ({
  openConsole,
  citizen,
}) => {
  const calls = [];
  for (const name of ['First Caller', 'Second Caller', 'Third Caller']) {
    const caller = await citizen({ name, hasPin: false });
    const body = { lat: 32.88, lng: 13.19, accuracyM: 3000 };
    calls.push({ caller, params: await caller.call(ambulanceRoutes.request, { body }) });
  }
  const [first, second] = calls;
  const board = await openConsole('/ambulance', { language: 'en' });
  const row = board.getByRole('row', { name: 'Second Caller' });
  await expect(row).toContainText('Only to within');
  await expect(row.getByRole('link', { name: 'Open in maps' })).toHaveAttribute('href', /32\.88/);
  const dispatch = row.getByRole('button', { name: 'Dispatch' });
  await dispatch.hover();
  const place = await dispatch.boundingBox();

  const note = 'A very long note. '.repeat(25);
  await first.caller.call(ambulanceRoutes.amend, { params: first.params, body: { note } });
  await expect(board.getByRole('row', { name: 'First Caller' })).toContainText('A very long');
  await first.caller.call(ambulanceRoutes.cancel, { params: first.params });
  await expect(board.getByRole('row', { name: 'First Caller' })).toContainText('Ended');
  expect(await dispatch.boundingBox()).toEqual(place);

  await dispatch.click();
  await expect(row.getByRole('button', { name: 'It has arrived' })).toBeVisible();
  await board.mouse.click(place.x + place.width / 2, place.y + place.height / 2);
  await expect(board.getByRole('row', { name: 'Third Caller' })).toContainText('Needs an');
  await press(row, 'Take back');
  await press(board.getByRole('dialog'), 'Confirm');
  await dispatch.click();
  await expect(row.getByRole('button', { name: 'It has arrived' })).toBeVisible();

  await second.caller.call(ambulanceRoutes.cancel, { params: second.params });
  await press(row, 'Acknowledge');
  await press(board.getByRole('dialog'), 'Confirm');
  await press(board, 'Ended calls');
  await expect(board.getByRole('table').last()).toContainText('Second Caller');
  await calls[2].caller.call(ambulanceRoutes.cancel, { params: calls[2].params });
});
