import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { partnerRoutes, topUpRoutes } from '@lcs/contracts/api/topups';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { dinars } from '@lcs/contracts/rules/money';
import { expect, PIN, shown, test } from './support/test';

const ENGLISH = { language: 'en' };
const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const enterPin = (page) => page.getByLabel(/Wallet PIN|الرمز السري للمحفظة/).fill(PIN);
const walletOf = (person) => person.call(walletRoutes.wallet);

/** Someone with 80 LYD of gift balance. */
async function giftedCitizen(citizen) {
  const [giver, person] = [await citizen({ balance: dinars(100) }), await citizen()];
  const { items } = await giver.call(giftRoutes.catalogue);
  const giftId = items.find((gift) => gift.earned === dinars(80)).id;
  await giver.call(giftRoutes.send, {
    body: { giftId, toId: person.user.id, context: 'profile', pin: PIN },
  });
  return person;
}

async function openCase(openConsole, path, person, as = undefined) {
  const desk = await openConsole(path, { ...ENGLISH, as });
  await desk.getByRole('searchbox').fill(person.user.phone);
  await expect(
    desk.getByRole('button', { pressed: true }).filter({ hasText: /Pending|Requested/ }),
  ).toHaveCount(0);
  return desk;
}

async function decide(desk, action, fields = {}) {
  await press(desk.getByRole('table'), action);
  for (const [label, value] of Object.entries(fields))
    await desk.getByRole('dialog').getByLabel(label).fill(value);
  await press(desk.getByRole('dialog'), 'Confirm');
}

test('acceptance 5: a cashable 10 LYD gift at rate 0.7 adds 7 to the gift balance', async ({
  citizen,
  openApp,
}) => {
  const [a, b] = [await citizen({ balance: dinars(100) }), await citizen({ name: 'هدى سالم' })];
  const recipient = await openApp(b, '/wallet/gifts');
  await expect(shown(recipient, 'لم تصلك هدايا بعد')).toBeVisible();

  const sender = await openApp(a, `/people/${b.user.id}`);
  await press(sender, 'إهداء');
  await sender.getByRole('radio', { name: /نخلة وتمر/ }).click();
  await expect(shown(sender, /7\W*د\.ل في رصيد الهدايا/)).toBeVisible();
  await sender.getByRole('button', { name: /أرسلها مقابل/ }).click();
  await enterPin(sender);
  await expect(shown(sender, 'وصلت هديتك')).toBeVisible();

  await expect(recipient.getByRole('button', { name: /^نخلة وتمر.*\+7\W/ })).toBeVisible();
  expect(await walletOf(b)).toMatchObject({ giftBalance: dinars(7), balance: 0 });
  expect(await walletOf(a)).toMatchObject({ balance: dinars(90) });
});

test('a top-up is credited with what arrived, and the phone sees it live', async ({
  citizen,
  openApp,
  openConsole,
}) => {
  const person = await citizen();
  const app = await openApp(person, '/wallet/topup', ENGLISH);
  await app.getByLabel('How much will you pay in?').fill('٢٥٠');
  await press(app, 'Get a reference');
  const slip = await app.getByRole('group', { name: /^Deposit reference/ }).innerText();
  const ref = slip.replace(/Deposit reference|\W/g, '');

  const desk = await openCase(openConsole, '/topups', person);
  await expect(desk.getByRole('table')).toContainText(ref);
  await decide(desk, 'Credit', { 'Amount that arrived': '245,5', 'Bank reference': `FT-${ref}` });
  await expect(shown(app, 'Added to your balance')).toBeVisible();
  expect(await walletOf(person)).toMatchObject({ balance: 245_500 });
});

test('a bank cash-out checks its IBAN, keeps it, and is approved and paid', async ({
  citizen,
  secondOperator,
  openApp,
  openConsole,
}) => {
  const person = await giftedCitizen(citizen);
  const app = await openApp(person, '/wallet/cashout', ENGLISH);
  await app.getByRole('radio', { name: /Bank deposit/ }).click();
  await app.getByLabel('Amount').fill('19');
  await app.getByLabel('IBAN').fill('LY84 0020 4800 0020 1001 2036 1');
  await press(app, 'Continue');
  await expect(shown(app, 'This IBAN has a mistyped digit')).toBeVisible();
  await app.getByLabel('IBAN').fill('83002048000020100120361');
  await press(app, 'Continue');
  await expect(shown(app, 'The least you can cash out')).toBeVisible();
  await app.getByLabel('Amount').fill('50');
  await press(app, 'Continue');
  await press(app, 'Close');
  await app.reload();
  await expect(app.getByLabel('IBAN')).toHaveValue('LY83 0020 4800 0020 1001 2036 1');
  await app.getByLabel('Amount').fill('50');
  await press(app, 'Continue');
  await enterPin(app);
  await expect(shown(app, 'Review by our staff')).toBeVisible();

  await decide(await openCase(openConsole, '/cashouts', person), 'Approve');
  await expect(shown(app, 'Being sent')).toBeVisible();
  const desk = await openCase(openConsole, '/cashouts', person, secondOperator);
  await decide(desk, 'Record the transfer', { 'Bank reference': person.user.walletNumber });
  await expect(shown(app, 'Sent to your bank')).toBeVisible();
  expect(await walletOf(person)).toMatchObject({ giftBalance: dinars(30) });
  expect((await person.call(cashOutRoutes.ibans)).items).toHaveLength(1);
});

test('a cash pickup is paid with the code that only its owner sees, even offline', async ({
  citizen,
  secondOperator,
  openApp,
  openConsole,
}) => {
  const person = await giftedCitizen(citizen);
  const app = await openApp(person, '/wallet/gifts', ENGLISH);
  await press(app, 'Cash out');
  await app.getByRole('button', { name: /^All/ }).click();
  await press(app, 'Continue');
  await enterPin(app);
  await expect(shown(app, 'Review by our staff')).toBeVisible();

  await press(app, 'Back');

  await decide(await openCase(openConsole, '/cashouts', person), 'Approve');
  const desk = await openCase(openConsole, '/cashouts', person, secondOperator);
  // Only the list has seen the approval when the signal goes.
  const row = shown(app, /^Ready to collect$/);
  await expect(row).toBeVisible();
  await app.context().setOffline(true);
  await row.click();
  const slip = app.getByRole('group', { name: /^Pickup code/ });
  const code = (await slip.innerText()).replace(/\D/g, '');
  await app.context().setOffline(false);
  await expect(desk.getByRole('table')).not.toContainText(code);
  await decide(desk, 'Pay in cash', { 'Pickup code': code });
  await expect(shown(app, 'Cash collected')).toBeVisible();
  await expect(slip).toBeHidden();
  expect(await walletOf(person)).toMatchObject({ giftBalance: 0 });
});

test("a top-up's NUMO code fills the cash-out form when it is scanned", async ({
  citizen,
  operator,
  secondOperator,
  openApp,
}) => {
  const name = { ar: 'مصرف', en: 'Numo Bank' };
  const iban = 'LY30999000000000000000001';
  const body = { kind: 'bank', name, directions: name, iban, accountName: 'خدمات المواطن' };
  const { id } = await operator.call(partnerRoutes.add, { body });
  const { items } = await secondOperator.call(approvalRoutes.list);
  await secondOperator.call(approvalRoutes.approve, {
    params: items.find(({ targetId }) => targetId === id),
  });
  const person = await citizen();
  const topUp = await person.call(topUpRoutes.request, { body: { amount: 250_500 } });

  const app = await openApp(person, `/wallet/topup/${topUp.id}`, ENGLISH);
  const buffer = await app.getByRole('img', { name: /^NUMO code/ }).screenshot();
  await app.goto('/app/wallet/cashout');
  await app.getByRole('radio', { name: /Bank deposit/ }).click();
  await press(app, 'Scan a NUMO code');
  const choosing = app.waitForEvent('filechooser');
  await app
    .getByRole('dialog')
    .getByRole('button', { name: /picture|photo/i })
    .click();
  await (await choosing).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
  await expect(app.getByLabel('IBAN')).toHaveValue('LY30 9990 0000 0000 0000 0000 1');
  await expect(app.getByLabel('Amount')).toHaveValue('250.5');
  await expect(app.getByLabel('Account holder')).toHaveValue(body.accountName);
});
