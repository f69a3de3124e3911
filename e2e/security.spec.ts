import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { samplePhoto } from '../apps/server/src/testing/photo';
import { expect, newPhone, PIN, shown, test } from './support/test';

const NEW_PIN = '736204';
const english = { language: 'en' };

const press = (page, name) => page.getByRole('button', { name }).last().click();
const type = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

async function signInByCode(page, phone) {
  await type(page, 'Mobile number', phone);
  await press(page, 'Send the code');
  await type(page, 'Code', '000000');
  await expect(shown(page, 'Enter your PIN')).toBeVisible();
}

async function sendDocuments(page, nationalNumber) {
  await type(page, 'الرقم الوطني', nationalNumber);
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  for (const [index, label] of ['البطاقة الشخصية أو جواز السفر', 'صورة لوجهك'].entries()) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, `${label}: من الصور`);
    await (await chooser).setFiles(file);
    await expect(page.getByRole('button', { name: 'إزالة الصورة' })).toHaveCount(index + 1);
  }
  await press(page, 'أرسل للمراجعة');
  await page.getByRole('dialog').locator('input').fill(PIN);
  await expect(shown(page, 'وصلتنا مستنداتك')).toBeVisible();
}

test('verification is refused with a reason, then approved, and raises the limit', async ({
  citizen,
  openApp,
  openConsole,
}) => {
  const user = await citizen();
  const nationalNumber = `11994${user.user.phone.slice(-7)}`;
  const app = await openApp(user, '/wallet/verification');
  const desk = await openConsole('/verification');
  const row = desk.getByRole('row', { name: nationalNumber });

  await sendDocuments(app, nationalNumber);
  await press(row, 'رفض');
  await desk.getByLabel('السبب').fill('صورة المستند غير واضحة');
  await press(desk, 'تأكيد');
  await expect(shown(app, 'رُفض طلبك السابق: صورة المستند غير واضحة')).toBeVisible();

  await sendDocuments(app, nationalNumber);
  await expect(row.getByAltText('المستند')).toHaveJSProperty('naturalWidth', 640);
  await press(row, 'موافقة');
  await press(desk, 'تأكيد');
  await expect(shown(app, 'حسابك موثّق')).toBeVisible();
  expect(await user.call(walletRoutes.wallet)).toMatchObject({ dailyLimit: 50_000_000 });
});

test('the PIN is changed, then lifts a freeze that the owner set', async ({ citizen, openApp }) => {
  const user = await citizen();
  const page = await openApp(user, '/settings/security', english);
  await press(page, 'Change PIN');
  await type(page, 'Current PIN', '905172');
  await type(page, 'New PIN', '123456');
  await expect(page.getByRole('alert')).toBeVisible();
  await type(page, 'New PIN', NEW_PIN);
  await type(page, 'Repeat the PIN', NEW_PIN);
  await expect(shown(page, 'Wrong PIN. Tries left: 4.')).toBeVisible();
  await expect(page.getByLabel('Current PIN')).toBeFocused();
  await page.keyboard.type(PIN);

  await press(page, 'Freeze my wallet');
  await press(page, 'Freeze now');
  await press(page, 'Lift the freeze');
  expect(await user.call(walletRoutes.wallet)).toMatchObject({ freezes: ['owner'] });
  await press(page, 'Send the code');
  await type(page, 'Code', '000000');
  await type(page, 'Wallet PIN', NEW_PIN);
  await expect(shown(page, 'Your PIN protects your wallet')).toBeVisible();
});

test('the SIM alone opens nothing: the owner cancels its PIN reset, and ends its session', async ({
  citizen,
  openApp,
}) => {
  const owner = await citizen();
  const ownPage = await openApp(owner, '/settings/security', english);
  const otherPage = await openApp(undefined, '/wallet', english);
  await signInByCode(otherPage, owner.user.phone);
  await otherPage.reload();
  await press(otherPage, 'Forgot your PIN?');
  await press(otherPage, 'Send the code');
  await type(otherPage, 'Code', '000000');
  await type(otherPage, 'New PIN', NEW_PIN);
  await type(otherPage, 'Repeat the PIN', NEW_PIN);
  await expect(shown(otherPage, 'Your new PIN works in 24 hours')).toBeVisible();
  await expect(otherPage.getByText(owner.user.name)).toHaveCount(0);

  await press(ownPage, 'Cancel the reset');
  await type(ownPage, 'Wallet PIN', PIN);
  await expect(shown(ownPage, 'Your PIN protects your wallet')).toBeVisible();
  await press(ownPage, 'Signed-in devices');
  await expect(shown(ownPage, 'so it sees nothing')).toBeVisible();
  await press(ownPage, 'End session');
  await type(ownPage, 'Wallet PIN', PIN);
  await expect(shown(ownPage, 'The session has ended')).toBeVisible();
  await otherPage.reload();
  await expect(shown(otherPage, 'signed out from another one')).toBeVisible();
});

test('a new phone unlocks, survives a lost reply to a PIN change, and signs out offline', async ({
  citizen,
  openApp,
}) => {
  const owner = await citizen();
  const page = await openApp(undefined, '/settings/security', english);
  await signInByCode(page, owner.user.phone);
  await type(page, 'Wallet PIN', '905172');
  await expect(shown(page, 'Wrong PIN. Tries left: 4.')).toBeVisible();
  await type(page, 'Wallet PIN', PIN);

  await press(page, 'Change PIN');
  await page.route('**/wallet/pin', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await type(page, 'Current PIN', PIN);
  await type(page, 'New PIN', NEW_PIN);
  await type(page, 'Repeat the PIN', NEW_PIN);
  await expect(shown(page, 'could not reach the server')).toBeVisible();
  await press(page, 'Save PIN');
  await expect(shown(page, 'Your PIN protects your wallet')).toBeVisible();
  expect(await owner.call(walletRoutes.wallet)).toMatchObject({ triesLeft: 5 });

  await page.goto('/app/settings');
  await expect(shown(page, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await press(page, 'Need help?');
  await press(page, 'I lost my phone');
  await expect(shown(page, 'Ask your carrier')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call .?091/ })).toBeVisible();
  const sessionCount = async () => (await owner.call(sessionRoutes.list)).items.length;
  expect(await sessionCount()).toBe(2);
  await page.context().setOffline(false);
  await expect.poll(sessionCount).toBe(1);
});

test('a user changes number; staff find it, freeze the wallet and check the books', async ({
  citizen,
  openApp,
  openConsole,
}) => {
  const phone = newPhone();
  const user = await citizen({ name: 'Mariam Saleh', balance: 40_000 });
  const app = await openApp(user, '/settings/security/phone', english);
  await type(app, 'New mobile number', phone);
  await press(app, 'Send the code');
  await type(app, 'Code', '000000');
  await type(app, 'Wallet PIN', PIN);
  await expect(shown(app, 'Your PIN protects your wallet')).toBeVisible();

  const desk = await openConsole('/users', english);
  await desk.getByLabel('Search').fill(phone);
  await expect(desk.getByRole('row')).toHaveCount(2);
  await desk.getByRole('link', { name: 'Mariam Saleh' }).click();
  await press(desk, 'Transactions');
  await expect(desk.getByRole('row', { name: 'Top-up' })).toContainText('+40');
  await press(desk, 'Freeze wallet');
  await desk.getByLabel('Reason').fill('Reported stolen');
  await press(desk, 'Confirm');
  await expect(shown(app, 'frozen by our staff')).toBeVisible();

  await desk.getByRole('link', { name: 'This account in the audit log' }).click();
  await expect(desk.getByRole('row', { name: 'Froze a wallet' })).toContainText('Reported stolen');
  await desk.getByRole('link', { name: 'Finance' }).click();
  await press(desk, 'Run the check');
  await expect(shown(desk, 'The ledger is balanced')).toBeVisible();
  await expect(desk.locator('.recharts-bar-rectangle path').first()).toBeVisible();
});
