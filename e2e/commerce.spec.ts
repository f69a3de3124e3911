import { marketRoutes } from '@lcs/contracts/api/market';
import { projectRoutes, staffProjectRoutes } from '@lcs/contracts/api/projects';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { dinars } from '@lcs/contracts/rules/money';
import { samplePhoto } from '../apps/server/src/testing/photo';
import { expect, PIN, shown, test } from './support/test';

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const type = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
const unique = (title) => `${title} ${Date.now()}`;

test('acceptance 6: with 2 shares left, 3 are refused and 2 fund the project', async ({
  citizen,
  openApp,
  openConsole,
}) => {
  const [owner, buyer] = [await citizen(), await citizen({ balance: dinars(100) })];
  const title = unique('معصرة زيتون');
  const proposal = await openApp(owner, '/projects/new');
  await type(proposal, 'العنوان', title);
  await type(proposal, 'الوصف', 'معصرة حديثة في ترهونة');
  await type(proposal, 'سعر السهم', '١٠');
  await type(proposal, 'عدد الأسهم', '5');
  await proposal.getByLabel('موعد الإغلاق').fill(`${new Date().getFullYear() + 1}-06-01T12:00`);
  await press(proposal, 'أرسل للمراجعة');
  await expect(shown(proposal, 'بانتظار المراجعة')).toBeVisible();

  const desk = await openConsole('/projects');
  await desk.getByRole('row', { name: title }).getByRole('button', { name: 'موافقة' }).click();
  await press(desk, 'تأكيد');
  await expect(shown(proposal, 'الاكتتاب مفتوح')).toBeVisible();
  const [{ id }] = (await owner.call(projectRoutes.mine)).items;
  await buyer.call(projectRoutes.subscribe, {
    params: { id },
    body: { shares: 3, pin: PIN },
  });

  const page = await openApp(buyer, '/projects');
  await shown(page, title).click();
  await press(page, 'اكتتب');
  await type(page, 'عدد الأسهم', '3');
  await press(page, 'متابعة');
  await expect(page.getByRole('alert')).toContainText('الأسهم المتبقية لا تكفي. المتاح: 2');
  await type(page, 'عدد الأسهم', '2');
  await press(page, 'متابعة');
  await page.getByRole('dialog').getByRole('textbox', { name: /السري/ }).fill(PIN);
  await expect(shown(proposal, /^اكتمل التمويل$/)).toBeVisible();
  expect((await buyer.call(walletRoutes.wallet)).balance).toBe(dinars(50));
  await page.goto('/app/projects/holdings');
  await shown(page, 'سهمان').click();
  await expect(shown(page, /^اكتمل التمويل$/)).toBeVisible();
});

test("a funded project's money reaches its owner from the console, once they are verified", async ({
  citizen,
  operator,
  secondOperator,
  openApp,
  openConsole,
}) => {
  const [owner, buyer] = [await citizen(), await citizen({ balance: dinars(100) })];
  const title = unique('منحل');
  const closesAt = `${new Date().getFullYear() + 1}-06-01T12:00:00Z`;
  const { id } = await owner.call(projectRoutes.create, {
    body: { title, description: 'عشر خلايا', sharePrice: dinars(40), totalShares: 2, closesAt },
  });
  await operator.call(staffProjectRoutes.approve, { params: { id } });
  await buyer.call(projectRoutes.subscribe, { params: { id }, body: { shares: 2, pin: PIN } });
  const page = await openApp(owner, `/projects/${id}`);

  const desk = await openConsole('/projects');
  await shown(desk, 'بانتظار الصرف').click();
  await desk.getByRole('row', { name: title }).getByRole('button', { name: 'صرف التمويل' }).click();
  await press(desk, 'تأكيد');
  await expect(desk.getByRole('alert')).toContainText('يجب توثيق حساب صاحب المشروع');

  const photo = async (purpose) => (await owner.upload(purpose, await samplePhoto())).id;
  const nationalNumber = `11994${String(Date.now()).slice(-7)}`;
  await owner.call(verificationRoutes.submit, {
    body: {
      nationalNumber,
      document: await photo('document'),
      selfie: await photo('selfie'),
      pin: PIN,
    },
  });
  const { items } = await operator.call(verificationRoutes.queue);
  const request = items.find(({ user }) => user.id === owner.user.id);
  await operator.call(verificationRoutes.approve, { params: { id: request.id } });
  await press(desk, 'تأكيد');
  await expect(desk.getByRole('dialog')).toBeHidden();
  await secondOperator.call(staffProjectRoutes.release, { params: { id } });
  await expect(shown(page, 'صُرف التمويل لصاحب المشروع')).toBeVisible();
  expect((await owner.call(walletRoutes.wallet)).balance).toBe(dinars(80));
});

test('acceptance 7: a used item with a photo shows under Used in Tripoli, not in Benghazi', async ({
  citizen,
  openApp,
}) => {
  const page = await openApp(await citizen(), '/market');
  const title = unique('أريكة');
  await press(page, 'إعلان بيع جديد');
  const picker = page.waitForEvent('filechooser');
  await press(page, 'الصور: من الصور');
  await (
    await picker
  ).setFiles({ name: 'sofa.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await expect(page.getByRole('button', { name: 'إزالة الصورة' })).toBeVisible();
  await type(page, 'العنوان', title);
  await choose(page, 'مستعمل');
  await press(page, 'الفئة');
  await press(page, 'أثاث');
  await type(page, 'السعر', '200');
  await type(page, 'السعر الأصلي (اختياري)', '150');
  await press(page, 'نشر');
  await expect(shown(page, 'يجب أن يكون السعر الأصلي أعلى')).toBeVisible();
  await type(page, 'السعر الأصلي (اختياري)', '300');

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await press(page, 'نشر');
  await expect(shown(page, 'تعذّر الوصول إلى الخادم')).toBeVisible();
  await press(page, 'نشر');
  await expect(page.getByRole('img', { name: 'الصورة 1 من 1' })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await expect(shown(page, 'خصم 33%')).toBeVisible();

  await press(page, 'رجوع');
  await choose(page, 'مستعمل');
  await page.getByLabel('ابحث في السوق').fill(title);
  await expect(shown(page, title)).toBeVisible();
  await press(page, 'طرابلس');
  await press(page, 'بنغازي');
  await expect(shown(page, 'لا نتائج مطابقة')).toBeVisible();
  await expect(shown(page, title)).toBeHidden();
});

test('a job goes from its post, through an application and a chat, to hired', async ({
  citizen,
  openApp,
}) => {
  const [owner, applicant] = [await citizen(), await citizen({ name: 'مريم الشريف' })];
  const title = unique('محاسب');
  const employer = await openApp(owner, '/jobs');
  await press(employer, 'إعلان عمل جديد');
  await type(employer, 'العنوان', title);
  await type(employer, 'الوصف', 'دوام كامل');
  await type(employer, 'أدنى أجر (اختياري)', '1500');
  await press(employer, 'نشر');
  await press(employer, 'المتقدّمون');

  const page = await openApp(applicant, '/jobs');
  // A post that the list holds opens without the network.
  await expect(shown(page, title)).toBeVisible();
  await page.context().setOffline(true);
  await shown(page, title).click();
  await expect(shown(page, 'دوام كامل')).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'تقدّم للوظيفة');
  await press(page, 'أرسل الطلب');
  await expect(page).toHaveURL(/\/chats\//);
  await expect(shown(page, 'أودّ التقدّم لوظيفة')).toBeVisible();

  await choose(employer, 'توظيف');
  await press(page, 'رجوع');
  await expect(shown(page, 'تم التوظيف')).toBeVisible();
});

test('a draft outlasts a lost reply and a restart with its photo, and makes one listing', async ({
  citizen,
  openApp,
}) => {
  const [seller, buyer] = [await citizen({ city: 'ghat' }), await citizen({ city: 'ghat' })];
  const market = await openApp(buyer, '/market');
  const page = await openApp(seller, '/market/new');
  const picker = page.waitForEvent('filechooser');
  await press(page, 'الصور: من الصور');
  const photo = { name: 'car.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  await (await picker).setFiles([{ ...photo, buffer: Buffer.from('no photo') }, photo]);
  await expect(shown(page, 'تعذّرت قراءة صورة واحدة')).toBeVisible();
  await choose(page, 'مستعمل');
  await press(page, 'الفئة');
  await press(page, 'مركبات وقطع غيار');
  await type(page, 'السعر', '2500');
  await page.getByRole('button', { name: /^المدينة/ }).scrollIntoViewIfNeeded();
  await press(page, 'نشر');
  await expect(page.getByRole('textbox', { name: 'العنوان' })).toBeInViewport({ ratio: 1 });

  await type(page, 'العنوان', 'سيارة');
  await page.route('**/listings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'نشر');
  await expect(shown(page, 'تعذّر الوصول إلى الخادم')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'فقد تكون منشورة')).toBeVisible();
  await type(page, 'السعر', '25000');
  await press(page, 'نشر');
  await press(page, 'تعديل');
  await type(page, 'العنوان', 'سيارة بيضاء');
  await press(page, 'حفظ');
  await expect(page.getByRole('button', { name: 'تم البيع' })).toBeVisible();
  expect((await seller.call(marketRoutes.mine)).items).toMatchObject([
    { title: 'سيارة بيضاء', price: dinars(25_000), photos: [expect.any(String)] },
  ]);

  for (const name of ['الرئيسية', 'السوق']) await market.getByRole('tab', { name }).click();
  await shown(market, 'سيارة بيضاء').click();
  await press(market, 'كبّر الصورة');
  await press(market, 'إغلاق');
  await press(market, 'راسل البائع');
  await expect(market.getByRole('textbox', { name: 'اكتب رسالة' })).toHaveValue(/سيارة بيضاء/);
  await press(market, 'إرسال');
  await market.getByRole('button', { name: /السلام عليكم/ }).click();
  await press(market, 'سحب الرسالة');
  await press(market.getByRole('dialog', { name: 'سحب الرسالة' }), 'سحب الرسالة');
  await expect(shown(market, 'لا رسائل بعد')).toBeVisible();
});
