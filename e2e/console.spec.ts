import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { authenticatorRoutes } from '@lcs/contracts/api/authenticator';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { dinars } from '@lcs/contracts/rules/money';
import { button, expect, shown, test } from './support/test';

const ENGLISH = { language: 'en' };
const SHIFT_ENDED = { status: 403, json: { code: 'authenticator_required', message: '' } };

test('a desk says when it is deaf, hears an SOS with no socket, and stays shut after its shift', async ({
  citizen,
  openConsole,
}) => {
  const desk = await openConsole('/finance', ENGLISH);
  await desk.clock.install();
  await desk.routeWebSocket('/ws', (socket) => socket.close());
  await desk.route('**/FinancePage-*', (route) => route.abort());
  await desk.reload();
  await expect(shown(desk, 'This page could not open')).toBeVisible();
  await desk.clock.fastForward('00:04');
  await expect(shown(desk, 'Live updates have stopped')).toBeVisible();

  const caller = await citizen({ name: 'Unheard Caller', hasPin: false });
  const params = await caller.call(ambulanceRoutes.request, { body: { address: 'Omar Street' } });
  await desk.clock.fastForward('00:15');
  await desk.getByRole('link', { name: 'Open the board' }).click();
  await expect(desk.getByRole('row', { name: 'Unheard Caller' })).toBeVisible();
  await caller.call(ambulanceRoutes.cancel, { params });

  await desk.context().setOffline(true);
  await expect(shown(desk, 'New ambulance requests will not show or sound')).toBeVisible();
  const powers = `**${authenticatorRoutes.powers.path}`;
  await desk.route(powers, (route) => route.fulfill(SHIFT_ENDED));
  await desk.context().setOffline(false);
  await expect(shown(desk, 'Your shift has ended')).toBeVisible();

  await desk.route(powers, (route) => route.fulfill({ status: 502 }));
  for (const wait of ['01:00', '00:05']) {
    const failure = desk.waitForResponse(powers);
    await desk.clock.fastForward(wait);
    await failure;
  }
  await expect(desk.getByLabel('Authenticator code')).toBeVisible();
  await expect(desk.getByRole('navigation')).toBeHidden();
});

test('a dialog keeps what was typed, and gives the focus back', async ({
  citizen,
  openConsole,
  secondOperator,
}) => {
  const person = await citizen({ hasPin: false });
  const topUp = await person.call(topUpRoutes.request, { body: { amount: dinars(50) } });
  const desk = await openConsole('/topups', { ...ENGLISH, colorScheme: 'light' });
  const row = desk.getByRole('row', { name: topUp.ref });
  const dialog = desk.getByRole('dialog');

  await button(row, 'Credit').press('Enter');
  await desk.keyboard.type('500');
  await expect(dialog).toContainText(/450\W*LYD more than declared/);
  await desk.keyboard.press('Escape');
  await button(dialog, 'Discard').press('Enter');
  await expect(button(row, 'Credit')).toBeFocused();

  await desk.keyboard.press('Enter');
  await desk.keyboard.type('50');

  const powers = `**${authenticatorRoutes.powers.path}`;
  await desk.route(powers, (route) => route.fulfill(SHIFT_ENDED));
  await desk.context().setOffline(true);
  await desk.context().setOffline(false);
  await expect(desk.getByLabel('Authenticator code')).toBeFocused();
  await expect(dialog).toBeHidden();
  await desk.route(`**${authenticatorRoutes.confirm.path}`, async (route) => {
    await desk.unroute(powers);
    await route.fulfill({ json: {} });
  });
  await desk.keyboard.type('123456');
  await desk.keyboard.press('Enter');
  await expect(dialog.getByLabel('Amount that arrived')).toBeFocused();
  await expect(dialog).not.toContainText('This case has changed');

  await desk.keyboard.press('Enter');
  await expect(dialog.getByLabel('Bank reference')).toBeFocused();
  await secondOperator.call(topUpRoutes.credit, {
    params: topUp,
    body: { amount: topUp.amount, bankRef: topUp.id },
  });
  await expect(dialog).toContainText('This case has changed');
  await expect(dialog.getByLabel('Amount that arrived')).toHaveValue('50');

  await desk.emulateMedia({ colorScheme: 'dark' });
  await expect(desk.locator('html')).toHaveCSS('color-scheme', 'dark');
});
