import { expect, shown, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a double tap does not press the button that takes the first one’s place', async ({
  citizen,
  openApp,
}) => {
  const shop = await openApp(await citizen(), '/wallet/receive');
  await button(shop, 'تحديد المبلغ').click();
  await shop.getByRole('textbox', { name: 'المبلغ' }).fill('27,75');
  await button(shop, 'اعرض الرمز').dblclick();
  await expect(shown(shop, '27.75')).toBeVisible();
  await expect(button(shop, 'مبلغ جديد')).toBeVisible();
});
