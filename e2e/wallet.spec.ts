import { paymentRequestRoutes } from '@lcs/contracts/api/paymentRequests';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { dinars } from '@lcs/contracts/rules/money';
import { readFile } from 'node:fs/promises';
import { button, expect, PIN, shown, test } from './support/test';

const row = (page, text) => page.getByRole('button').filter({ hasText: text }).first();
const sheet = (page) => page.getByRole('dialog');
const pinBoxes = (page) => page.getByRole('textbox', { name: 'الرمز السري للمحفظة' });
const balanceOf = async (person) => (await person.call(walletRoutes.wallet)).balance;
const send = (from, to, amount, note?) =>
  from.call(walletRoutes.transfer, { body: { to: to.user.phone, amount, note, pin: PIN } });

const expectBalance = (page, figures) =>
  expect(page.getByTestId('balance').filter({ visible: true })).toHaveText(
    `\u2066${figures}\u2069 د.ل`,
  );

async function fillTransfer(page, to, amount) {
  await page.getByRole('textbox', { name: 'رقم الهاتف أو المحفظة' }).fill(to.user.phone);
  await button(page, 'متابعة').click();
  await page.getByRole('textbox', { name: 'المبلغ' }).fill(amount);
}

async function confirmTransfer(page, to, amount) {
  await fillTransfer(page, to, amount);
  await button(page, 'متابعة').click();
}

async function scanCode(payer, receiver) {
  const buffer = await receiver.getByRole('img', { name: 'رمز QR لمحفظتك' }).screenshot();
  await button(payer, 'مسح رمز QR').click();
  const chooser = payer.waitForEvent('filechooser');
  await button(payer, 'قراءة الرمز من صورة').click();
  await (await chooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}

test('acceptance 2: A sends 40 of 100 to B, whose balance changes live, and both see a receipt', async ({
  citizen,
  openApp,
}) => {
  const a = await citizen({ name: 'سلمى الورفلي', balance: dinars(100) });
  const b = await citizen({ name: 'عمر الزوي' });
  const [sender, recipient] = [await openApp(a, '/wallet'), await openApp(b)];
  await expectBalance(recipient, '0');

  await button(sender, 'تحويل').click();
  await confirmTransfer(sender, b, '٤٠');
  await expect(sheet(sender)).toContainText('عمر الز•••');
  await expect(sheet(sender)).toContainText('دينارًا');
  await pinBoxes(sender).fill(PIN);
  await expect(shown(sender, 'تم التحويل بنجاح')).toBeVisible();
  const [{ ref }] = (await a.call(walletRoutes.history)).items;
  await expect(shown(sender, ref)).toBeVisible();
  await button(sender, 'تم').click();
  await expectBalance(sender, '60');

  await expectBalance(recipient, '40');
  await row(recipient, 'تحويل وارد').click();
  await expect(shown(recipient, ref)).toBeVisible();
});

test('acceptance 3: 40 out of 10 is refused and nothing changes', async ({ citizen, openApp }) => {
  const [a, b] = [await citizen({ balance: dinars(10) }), await citizen()];
  const page = await openApp(a, '/wallet/transfer');
  await confirmTransfer(page, b, '40');
  await expect(page.getByRole('alert')).toHaveText('رصيدك غير كافٍ.');
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'المبلغ' })).toHaveValue('40');
  expect([await balanceOf(a), await balanceOf(b)]).toEqual([dinars(10), 0]);
});

test('acceptance 4: five wrong PINs freeze the wallet for 30 minutes', async ({
  citizen,
  openApp,
}) => {
  const [a, b] = [await citizen({ balance: dinars(100) }), await citizen()];
  const page = await openApp(a, '/wallet/transfer');
  await confirmTransfer(page, b, '40');
  for (const triesLeft of [4, 3, 2, 1]) {
    await pinBoxes(page).fill('135790');
    await expect(sheet(page)).toContainText(`المحاولات المتبقية: ${triesLeft}`);
    await expect(sheet(page).locator('[aria-busy=true]')).toHaveCount(0);
  }
  await pinBoxes(page).fill('135790');
  await expect(sheet(page)).toContainText(/محفظتك مجمّدة.*(30:00|29:\d\d)/);
  await expect(pinBoxes(page)).toHaveCount(0);
  await expect(send(a, b, dinars(40))).rejects.toMatchObject({ code: 'frozen' });
});

test('a payment is blocked offline, and one whose reply is lost is found after a restart', async ({
  citizen,
  openApp,
}) => {
  const [a, b] = [await citizen({ balance: dinars(100) }), await citizen()];
  const page = await openApp(a, '/wallet/transfer');
  await fillTransfer(page, b, '40');
  await page.context().setOffline(true);
  await expect(shown(page, 'أنت غير متصل')).toBeVisible();
  await expect(button(page, 'متابعة')).toBeDisabled();
  await page.context().setOffline(false);

  await page.route('**/settle', (route) => route.abort());
  await page.route(/(?<!\/app)\/wallet\/transfer$/, (route) =>
    route.fetch().then(() => route.abort()),
  );
  await button(page, 'متابعة').click();
  await pinBoxes(page).fill(PIN);
  await expect(sheet(page)).toContainText('نتحقق من عمليتك');

  // The app leaves first, or it could settle the key itself on its way out.
  await page.goto('/health');
  await page.unroute('**/settle');
  await page.goto('/app/wallet/transfer');
  await button(page, 'عرض الإيصال').click();
  await expect(shown(page, 'تحويل صادر')).toBeVisible();
  expect([await balanceOf(a), await balanceOf(b)]).toEqual([dinars(60), dinars(40)]);
});

test('a form shows its payment in doubt, clears once it is paid, and asks before a repeat', async ({
  citizen,
  openApp,
}) => {
  const [a, b] = [await citizen({ balance: dinars(100) }), await citizen()];
  const page = await openApp(a, '/wallet/transfer');
  await page.route('**/settle', (route) => route.abort());
  await page.route(/(?<!\/app)\/wallet\/transfer$/, (route) =>
    route.fetch().then(() => route.abort()),
  );
  await confirmTransfer(page, b, '40');
  await pinBoxes(page).fill(PIN);
  await expect(sheet(page)).toContainText('لم يصلنا الرد');
  await button(page, 'إغلاق').click();
  await expect(shown(page, 'نتحقق من عمليتك بمبلغ')).toBeVisible();

  await page.unroute('**/settle');
  await button(page, 'عرض الإيصال').click();
  await button(page, 'رجوع').click();
  const amount = page.getByRole('textbox', { name: 'المبلغ' });
  await expect(amount).toHaveValue('');
  await amount.fill('40');
  await button(page, 'متابعة').click();
  await expect(sheet(page)).toContainText('سبق أن حوّلت');
  expect(await balanceOf(a)).toBe(dinars(60));
});

test('a shop shows an amount, is paid by a scan and a PIN, sees it arrive and refunds part', async ({
  citizen,
  openApp,
}) => {
  const [a, b] = [await citizen({ name: 'هدى المصراتي' }), await citizen({ balance: dinars(100) })];
  const shop = await openApp(a, '/wallet/receive');
  await button(shop, 'تحديد المبلغ').click();
  await shop.getByRole('textbox', { name: 'المبلغ' }).fill('12,5');
  await shop.getByRole('textbox', { name: 'ملاحظة' }).fill('خبز وحليب');
  await button(shop, 'اعرض الرمز').click();

  const payer = await openApp(b);
  await scanCode(payer, shop);
  await expect(sheet(payer)).toContainText(/هدى الم•••.*12\.5.*خبز وحليب/);
  await pinBoxes(payer).fill(PIN);
  await expect(shown(payer, 'تم التحويل بنجاح')).toBeVisible();
  await expect(sheet(shop)).toContainText(/وصلتك دفعة.*\+12\.5/);
  await button(shop, 'تم').click();
  await expect(shop.getByTestId('takings')).toContainText('12.5');

  await row(shop, 'خبز وحليب').click();
  await row(shop, 'إعادة المبلغ أو جزء منه').click();
  await shop.getByRole('textbox', { name: 'المبلغ' }).fill('2.5');
  await button(shop, 'أعد المبلغ').click();
  await pinBoxes(shop).fill(PIN);
  await expect(shown(payer, 'أُعيد جزء منه')).toBeVisible();
  expect([await balanceOf(a), await balanceOf(b)]).toEqual([dinars(10), dinars(90)]);
});

test('a new wallet asks for a PIN, and its QR code and its request both get it paid', async ({
  citizen,
  openApp,
}) => {
  const a = await citizen({ name: 'هدى المصراتي', hasPin: false });
  const b = await citizen({ balance: dinars(100) });
  const asker = await openApp(a, '/wallet');
  await expect(sheet(asker)).toContainText('احمِ محفظتك');
  await button(asker, 'إغلاق').click();
  await button(asker, 'استلام').click();

  const payer = await openApp(b, '/wallet');
  await scanCode(payer, asker);
  await expect(shown(payer, 'هدى الم•••')).toBeVisible();
  await button(payer, 'رجوع').click();
  await expect(payer.getByRole('textbox', { name: 'رقم الهاتف أو المحفظة' })).toHaveValue(
    a.user.walletNumber,
  );
  await button(payer, 'رجوع').click();

  await button(asker, 'طلب مبلغ').click();
  await fillTransfer(asker, b, '12,5');
  await button(asker, 'أرسل الطلب').click();
  await expect(button(asker, 'إلغاء الطلب')).toBeVisible();
  await button(payer, 'عرض').click();
  await button(payer, 'ادفع').click();
  await pinBoxes(payer).fill(PIN);
  await expect(shown(asker, 'تم الدفع')).toBeVisible();
  expect(await balanceOf(a)).toBe(12_500);
  expect((await b.call(paymentRequestRoutes.list)).items).toMatchObject([{ status: 'paid' }]);
});

test('a mistaken transfer is found, reported, contested and reversed by two operators', async ({
  citizen,
  openApp,
  openConsole,
  secondOperator,
}) => {
  const [a, b] = [await citizen({ balance: dinars(100) }), await citizen()];
  const { id, ref } = await send(a, b, dinars(40), 'إيجار الشقة');
  const sender = await openApp(a, '/wallet/history');
  await expect(row(sender, 'شحن الرصيد')).toBeVisible();
  await sender.getByRole('searchbox').fill('ايجار');
  await expect(row(sender, 'شحن الرصيد')).toBeHidden();
  await row(sender, 'إيجار الشقة').click();
  await button(sender, 'حوّلت بالخطأ أو تعرّضت لاحتيال؟').click();
  await sender.getByRole('radio', { name: 'أُرسل مرتين' }).click();
  await button(sender, 'أرسل البلاغ').click();
  await expect(shown(sender, 'في محفظة المستلم')).toBeVisible();

  const recipient = await openApp(b, `/wallet/receipt/${id}`);
  await button(recipient, 'الاعتراض على البلاغ').click();
  await recipient.getByRole('textbox').fill('إيجار شهرين');
  await button(recipient, 'أرسل الاعتراض').click();
  await expect(shown(recipient, 'وصلنا اعتراضك')).toBeVisible();
  await expect(shown(sender, 'معترَض عليه')).toBeVisible();
  await expect(row(sender, 'حوّل مرة أخرى')).toBeHidden();

  for (const [as, action] of [
    [undefined, 'اقتراح العكس'],
    [secondOperator, 'عكس التحويل'],
  ]) {
    const desk = await openConsole('/mistakes', { as });
    await button(desk.getByRole('row').filter({ hasText: ref }), action).click();
    await button(desk, 'تأكيد').click();
    await expect(sheet(desk)).toBeHidden();
  }
  await expect(shown(sender, 'عكس موظفونا التحويل')).toBeVisible();

  await sender.goto('/app/wallet');
  await button(sender, 'المزيد').click();
  await row(sheet(sender), 'كشف الحساب').click();
  await sender.getByRole('radio', { name: 'جدول بيانات' }).click();
  const download = sender.waitForEvent('download');
  await button(sender, 'تنزيل الكشف').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/مبلغ مُعاد.*,40,,.*,100,/);
});
