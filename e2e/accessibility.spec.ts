import AxeBuilder from '@axe-core/playwright';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { dinars } from '@lcs/contracts/rules/money';
import { expect, PIN, test } from './support/test';

const APP_PATHS = [
  '/',
  '/notices',
  '/wallet',
  '/wallet/receive',
  '/wallet/topup',
  '/wallet/cashout',
  '/jobs',
  '/market',
  '/videos',
  '/videos/new',
  '/chats',
  '/projects',
  '/activities',
  '/polls',
  '/transport',
  '/ambulance',
  '/quran',
  '/adhkar',
  '/settings',
  '/settings/security',
];
const BLOCKING = ['serious', 'critical'];

/** The screens are in English, since axe skips most Arabic text when it measures contrast. */
async function expectNoFaults(page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // Loading axe costs more than running it, so each page loads it once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode checks in place; the default opens a second page for every check.
  const { violations, passes } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const faults = violations
    .filter(({ impact }) => BLOCKING.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(
    passes.map(({ id }) => id),
    page.url(),
  ).toContain('color-contrast');
  expect.soft(faults, page.url()).toEqual([]);
}

/** Moves as the browser's own history does, without loading the app again. */
async function visit(page, path) {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, path);
}

test("the app's main screens have no serious fault, half in each theme", async ({
  citizen,
  openApp,
}) => {
  const [me, friend] = [await citizen({ balance: dinars(100) }), await citizen()];
  const to = friend.user.walletNumber;
  const { id } = await me.call(walletRoutes.transfer, {
    body: { to, amount: dinars(5), pin: PIN },
  });
  const page = await openApp(me, '/', { language: 'en', reducedMotion: 'reduce' });
  const paths = [...APP_PATHS, `/wallet/receipt/${id}`, `/wallet/transfer?to=${to}`];
  for (const [index, path] of paths.entries()) {
    await page.emulateMedia({ colorScheme: index % 2 ? 'light' : 'dark' });
    await visit(page, `/app${path}`);
    await expectNoFaults(page);
  }

  await page.getByRole('textbox', { name: 'Amount' }).fill('5');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('textbox', { name: 'Wallet PIN' })).toBeInViewport();
  await expectNoFaults(page);
});

test('neither sign-in screen has a serious fault', async ({ openApp, openConsole }) => {
  await expectNoFaults(await openApp(undefined, '/', { language: 'en' }));
  await expectNoFaults(await openConsole('/', { as: null, language: 'en', colorScheme: 'dark' }));
});

test('no page of the console has a serious fault', async ({ openConsole }) => {
  const desk = await openConsole('/', { language: 'en' });
  const links = desk.getByRole('navigation').getByRole('link');
  await expect(links.first()).toBeVisible();
  for (const link of await links.all()) {
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expectNoFaults(desk);
  }
});
