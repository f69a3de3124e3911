import { chatRoutes } from '@lcs/contracts/api/chats';
import { pollRoutes } from '@lcs/contracts/api/polls';
import { samplePhoto } from '../apps/server/src/testing/photo';
import { expect, PIN, shown, test } from './support/test';

const NEXT_YEAR = `${new Date().getFullYear() + 1}-05-20T17:30`;

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function write(page, text, label = 'اكتب رسالة') {
  await field(page, label).fill(text);
  await press(page, 'إرسال');
  await expect(field(page, label)).toHaveValue('');
}

test('acceptance 12: a second vote is refused and the results are shown', async ({
  citizen,
  openApp,
}) => {
  const voter = await citizen();
  const page = await openApp(voter, '/polls');
  await press(page, 'اسأل الناس');
  await page.getByRole('radio', { name: 'استطلاع', exact: true }).click();
  await field(page, 'سؤالك').fill('ماذا تشرب في الصباح؟');
  await field(page, 'الخيار 1').fill('شاي');
  await page.getByLabel('موعد الإغلاق').fill(NEXT_YEAR);
  await press(page, 'نشر');
  await expect(shown(page, 'اكتب نص كل خيار')).toBeVisible();
  await field(page, 'الخيار 2').fill('قهوة');
  await press(page, 'نشر');
  await page.getByRole('radio', { name: 'شاي' }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  // The same person's other phone, which opened the poll before the first vote.
  const other = await openApp(voter, new URL(page.url()).pathname.replace('/app', ''));
  await other.getByRole('radio', { name: 'قهوة' }).click();
  await press(page, 'صوّت');
  await expect(shown(page, 'صوت واحد ·')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'شاي' })).toHaveCount(0);

  await press(other, 'صوّت');
  await expect(other.getByRole('alert')).toContainText('سبق أن صوّتَّ');
  const bar = (name) => other.getByRole('progressbar', { name });
  await expect(bar('شاي')).toHaveAttribute('aria-valuenow', '100');
  await expect(bar('قهوة')).toHaveAttribute('aria-valuenow', '0');
});

test("a question takes an answer, and leads to its author's profile", async ({
  citizen,
  openApp,
}) => {
  const asker = await citizen({ name: 'خديجة السنوسي' });
  const { id } = await asker.call(pollRoutes.create, {
    body: { kind: 'question', question: 'أين أجدّد جواز السفر؟' },
  });
  const page = await openApp(await citizen(), `/polls/${id}`);
  await write(page, 'في مصلحة الجوازات صباحًا', 'اكتب إجابة');
  await expect(shown(page, 'في مصلحة الجوازات صباحًا')).toBeVisible();
  await page.getByRole('button', { name: 'خديجة السنوسي' }).click();
  await expect(page).toHaveURL(new RegExp(`/people/${asker.user.id}`));
});

test('a private chat carries offline messages once and in order, an image and a gift', async ({
  citizen,
  openApp,
}) => {
  const [salma, omar] = [await citizen({ name: 'سلمى', balance: 50_000 }), await citizen()];
  const hers = await openApp(salma, `/chats/with/${omar.user.id}`);
  const his = await openApp(omar, '/chats');
  await write(hers, 'السلام عليكم');
  await his.getByRole('button', { name: /^سلمى السلام عليكم .* 1$/ }).click();
  await write(his, 'وعليكم السلام');
  await expect(shown(hers, 'وعليكم السلام')).toBeVisible();

  const pending = hers.getByText('بانتظار الإرسال');
  await hers.context().setOffline(true);
  await write(hers, 'الأولى');
  await write(hers, 'الثانية');
  await expect(pending).toHaveCount(2);
  await write(his, 'فاتتك هذه');

  // The page can load again, but sending still fails: only the saved outbox holds the two.
  const sends = '**/rooms/*/messages';
  await hers.route(sends, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await hers.context().setOffline(false);
  await expect(shown(hers, 'فاتتك هذه')).toBeVisible();
  await hers.reload();
  await expect(pending).toHaveCount(2);
  await hers.context().setOffline(true);
  await hers.unroute(sends);
  await hers.context().setOffline(false);
  await expect(pending).toHaveCount(0);
  await expect(shown(his, 'الثانية')).toBeVisible();
  const room = await omar.call(chatRoutes.openPrivate, { body: { userId: salma.user.id } });
  const { items } = await omar.call(chatRoutes.messages, { params: { id: room.id } });
  expect(items.slice(0, 3).map(({ text }) => text)).toEqual(['الثانية', 'الأولى', 'فاتتك هذه']);

  await press(hers, 'أرسل صورة');
  const chooser = hers.waitForEvent('filechooser');
  await press(hers, 'الصور: من الصور');
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await hers.getByRole('button', { name: 'إزالة الصورة' }).waitFor();
  await press(hers, 'إرسال');
  const image = his.locator('img[src*="signature="]');
  await expect.poll(() => image.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);

  await press(hers, 'أرسل هدية');
  await press(hers, /^أرسلها مقابل/);
  await hers.getByLabel('الرمز السري للمحفظة').fill(PIN);
  await expect(shown(his, 'هدية لك')).toBeVisible();
  await expect.poll(() => omar.call(chatRoutes.unread)).toEqual({ count: 0 });
});

test('a group gets an event, a second member and a live room', async ({ citizen, openApp }) => {
  const city = 'awjila';
  const founder = await openApp(await citizen({ city }), '/activities/new');
  await field(founder, 'اسم المجموعة').fill('مشاة الواحة');
  await founder.getByRole('radio', { name: 'رياضة' }).click();
  await press(founder, 'أنشئ المجموعة');
  await press(founder, 'فعالية جديدة');
  await field(founder, 'عنوان الفعالية').fill('مشي الفجر');
  await founder.getByLabel('التاريخ والوقت').fill(NEXT_YEAR);
  await field(founder, 'المكان').fill('الجامع العتيق');
  await press(founder, 'نشر');
  await press(founder, 'غرفة المجموعة');

  const guest = await openApp(await citizen({ city, name: 'منى' }), '/activities');
  await guest.getByRole('button', { name: 'مشاة الواحة' }).first().click();
  await expect(shown(guest, /20 مايو .* 17:30/)).toBeVisible();
  await expect(shown(guest, 'الجامع العتيق')).toBeVisible();
  await press(guest, 'انضم');
  await press(guest, 'سجّل حضوري');
  await expect(shown(guest, 'سيحضر: 1')).toBeVisible();
  await press(guest, 'غرفة المجموعة');
  await write(guest, 'سأحضر');
  await expect(shown(founder, 'سأحضر')).toBeVisible();

  await press(guest, 'رجوع');
  await press(guest, 'غادر');
  await expect(shown(guest, 'هل تغادر')).toBeVisible();
  await press(guest, 'غادر');
  await expect(guest.getByRole('button', { name: 'انضم' })).toBeVisible();

  await press(founder, 'رجوع');
  await press(founder, 'حذف');
  await press(founder.getByRole('dialog', { name: 'حذف هذه الفعالية؟' }), 'حذف');
  await expect(shown(founder, 'لا فعاليات قادمة')).toBeVisible();
  await expect(founder.getByRole('dialog')).toBeHidden();
  await press(founder, 'حذف');
  await press(founder.getByRole('dialog', { name: 'حذف هذه المجموعة؟' }), 'حذف');
  await expect(founder).not.toHaveURL(/activities\/./);
});
