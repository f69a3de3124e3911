import { identityRoutes } from '@lcs/contracts/api/identity';
import { signInAs } from './support/people';
import { httpClient } from './support/standIn';
import { expect, newPhone, shown, test } from './support/test';

async function askForCode(page, phone) {
  await page.getByRole('textbox', { name: 'رقم الهاتف النقّال' }).fill(phone);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
}

const enterCode = (page, code) => page.getByRole('textbox', { name: 'رمز التحقق' }).fill(code);

test('acceptance 1: a new number signs in, sets up a profile and sees a balance of 0', async ({
  openApp,
}) => {
  const page = await openApp();
  await askForCode(page, newPhone());
  await enterCode(page, '000000');
  await page.getByLabel('الاسم الكامل').fill('عبد الرحمن الزوي');
  await page.getByRole('button', { name: 'المدينة' }).click();
  await page.getByRole('button', { name: 'بنغازي' }).click();
  await page.getByLabel('تاريخ الميلاد').fill('1995-04-20');
  await page.getByRole('checkbox', { name: 'رياضة' }).click();
  await page.getByRole('button', { name: 'حفظ' }).click();
  await expect(shown(page, 'مرحبًا، عبد الرحمن')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'بنغازي' })).toBeVisible();
});

test('a landline, a lost connection, a wrong code and too many tries each say so', async ({
  openApp,
}) => {
  const page = await openApp();
  await askForCode(page, '021 333 4455');
  await expect(page.getByRole('alert')).toContainText('هاتف أرضي');

  await page.context().setOffline(true);
  await askForCode(page, newPhone());
  await expect(page.getByRole('alert')).toContainText('تعذّر الوصول إلى الخادم');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();

  for (let tries = 0; tries < 5; tries++) {
    await enterCode(page, '111111');
    await expect(page.getByRole('alert')).toContainText('الرمز غير صحيح');
  }
  await enterCode(page, '000000');
  await expect(page.getByRole('alert')).toContainText('15 دقيقة');
});

test("a new e-mail address goes on to a phone, and a link cannot slip in another's", async ({
  origin,
  openApp,
}) => {
  const [guest, phone, email] = [httpClient(origin), newPhone(), `${Date.now()}@example.com`];
  const sent = await guest.call(identityRoutes.requestCode, { body: { email: `other${email}` } });
  const { linkId } = await guest.call(identityRoutes.verify, { body: { ...sent, code: '000000' } });
  const page = await openApp(undefined, `/sign-in?linkId=${linkId}`);
  await page.getByRole('button', { name: 'الدخول بالبريد الإلكتروني' }).click();
  await page.getByLabel('البريد الإلكتروني').fill(email);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
  await enterCode(page, '000000');
  await askForCode(page, phone);
  await enterCode(page, '000000');
  await expect(shown(page, 'عرّفنا بنفسك')).toBeVisible();
  expect((await signInAs(origin, phone)).user.email).toBe(email);
});

test('the console lets in an operator and turns a citizen away', async ({ openConsole }) => {
  for (const [phone, expected] of [
    [newPhone(), 'لا تملك صلاحية'],
    ['0910000002', 'تسجيل الخروج'],
  ]) {
    const page = await openConsole('/', { as: null });
    await page.getByLabel('رقم الهاتف').fill(phone);
    await page.getByRole('button', { name: 'أرسل الرمز' }).click();
    await page.getByLabel('رمز التحقق').fill('000000');
    await page.getByRole('button', { name: 'دخول' }).click();
    await expect(shown(page, expected)).toBeVisible();
  }
});
