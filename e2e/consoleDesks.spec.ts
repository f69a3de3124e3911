import { readFile } from 'node:fs/promises';
import { projectRoutes, staffProjectRoutes } from '@lcs/contracts/api/projects';
import { pauseRoutes } from '@lcs/contracts/api/system';
import { dinars } from '@lcs/contracts/rules/money';
import { signInAs } from './support/people';
import { button, expect, PIN, shown, test } from './support/test';

const ENGLISH = { language: 'en' };

test('a moderator has only their own pages, and sees that finance has paused payments', async ({
  origin,
  openConsole,
  operator,
}) => {
  const finance = await openConsole('/finance', ENGLISH);
  await button(finance, 'Pause payments').click();
  await finance.getByLabel('in Arabic').fill('صيانة');
  await finance.getByLabel('in English').fill('Maintenance');
  await button(finance, 'Confirm').click();
  await expect(button(finance, 'Resume payments')).toBeVisible();

  const as = await signInAs(origin, '+218910000003');
  const desk = await openConsole('/cashouts', { ...ENGLISH, as });
  const refused = [];
  desk.on('response', (response) => response.status() === 403 && refused.push(response.url()));
  await desk.reload();
  await expect(desk.getByRole('navigation', { name: 'Pages' }).getByRole('link')).toHaveText([
    /Moderation/,
    /names/,
  ]);
  await expect(shown(desk, 'All payments are paused: Maintenance')).toBeVisible();
  await expect(button(desk, 'Resume payments')).toBeHidden();
  expect(refused).toEqual([]);

  await button(finance, 'Resume payments').click();
  await button(finance, 'Confirm').click();
  await expect(finance.getByRole('dialog')).toBeHidden();
  expect(await operator.call(pauseRoutes.current)).toEqual({ message: null });
});

test('a confirmation has fresh figures, finds out after a lost reply, and reaches the exported log', async ({
  citizen,
  openConsole,
  operator,
}) => {
  const [owner, buyer] = [await citizen(), await citizen({ balance: dinars(100) })];
  const title = `Apiary ${Date.now()}`;
  const closesAt = `${new Date().getFullYear() + 1}-06-01T12:00:00Z`;
  const params = await owner.call(projectRoutes.create, {
    body: { title, description: 'Ten hives', sharePrice: dinars(40), totalShares: 9, closesAt },
  });
  await operator.call(staffProjectRoutes.approve, { params });
  const buyShare = () =>
    buyer.call(projectRoutes.subscribe, { params, body: { shares: 1, pin: PIN } });
  const desk = await openConsole('/projects', ENGLISH);
  const dialog = desk.getByRole('dialog');
  await button(desk, 'Funding').click();
  const cancel = button(desk.getByRole('row', { name: title }), 'Cancel the project');
  await expect(cancel).toBeVisible();

  await buyShare();
  await cancel.click();
  await expect(dialog.locator('[aria-busy=false]')).toContainText(/40\W*LYD goes back/);
  await buyShare();
  await dialog.getByLabel('Reason').fill('=1+1');
  await button(dialog, 'Confirm').dispatchEvent('click');
  await button(dialog, 'I have read them').click();
  await expect(dialog).toContainText(/80\W*LYD goes back/);

  const path = `**/staff/projects/${params.id}/cancel`;
  await desk.route(path, (route) => route.abort(), { times: 1 });
  await button(dialog, 'Confirm').click();
  await expect(dialog).toContainText('has recorded nothing');
  await desk.route(path, (route) => route.fetch().then(() => route.abort()));
  await button(dialog, 'Confirm').click();
  await expect(dialog).toContainText(/recorded this: Cancelled a project, by you\. Today, \d/);
  await expect(button(dialog, 'Confirm')).toBeHidden();

  await desk.goto(`/console/audit?targetId=${params.id}`);
  const download = desk.waitForEvent('download');
  await button(desk, 'Export').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFTime,Operator.*\r\n.*Cancelled a project.*Apiary.*Reason: =1\+1\r\n/);
});
