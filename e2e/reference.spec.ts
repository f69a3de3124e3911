import { expect, test } from './support/test';

test('the API reference draws from its own files, and makes a call', async ({
  openWindow,
  origin,
}) => {
  const page = await openWindow('/docs', { local: {} }, { viewport: { width: 1280, height: 800 } });
  const complaints = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  page.on('request', (request) => {
    if (!request.url().startsWith(origin) && !request.url().startsWith('data:'))
      complaints.push(request.url());
  });
  const response = await page.reload();
  expect(response.headers()['content-security-policy']).toContain("default-src 'self'");

  await page.getByPlaceholder('Filter by tag').fill('health');
  await page.getByRole('button', { name: /^GET \/health/ }).click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();
  await expect(page.locator('.live-responses-table')).toContainText('"standIn": true');
  await expect(page.getByText('wallet.update', { exact: true })).toBeVisible();
  expect(complaints).toEqual([]);
});
