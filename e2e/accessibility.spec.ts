import AxeBuilder from '@axe-core/playwright';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { jobRoutes } from '@lcs/contracts/api/jobs';
import { marketRoutes } from '@lcs/contracts/api/market';
import { pollRoutes } from '@lcs/contracts/api/polls';
import { projectRoutes } from '@lcs/contracts/api/projects';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { signInAs } from './support/people';
import { expect, test } from './support/test';

// With the demo content, so that lists and queues have rows to check.
test.use({ standIn: { flags: [] } });

const [SALMA, OMAR] = ['+218910000011', '+218910000012'];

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
const DETAILS = {
  '/wallet/receipt': walletRoutes.history,
  '/jobs': jobRoutes.list,
  '/market': marketRoutes.list,
  '/projects': projectRoutes.list,
  '/polls': pollRoutes.list,
  '/chats': chatRoutes.mine,
};
const BLOCKING = ['serious', 'critical'];

/** Most screens are checked in English, since axe skips most Arabic text when it measures contrast. */
async function expectNoFaults(page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Loading|التحميل/ })).toHaveCount(0);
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

async function expectNoFaultsAlong(page, paths) {
  for (const [index, path] of paths.entries()) {
    await page.emulateMedia({ colorScheme: index % 2 ? 'light' : 'dark' });
    await visit(page, `/app${path}`);
    await expectNoFaults(page);
  }
}

test("the app's main screens have no serious fault, half in each theme", async ({
  origin,
  openApp,
}) => {
  const [me, friend] = [await signInAs(origin, SALMA), await signInAs(origin, OMAR)];
  const paths = [...APP_PATHS];
  for (const [path, list] of Object.entries(DETAILS)) {
    const { items } = await me.call(list, { query: { city: 'tripoli' } });
    paths.push(`${path}/${items[0].id}`);
  }
  paths.push(`/wallet/transfer?to=${friend.user.walletNumber}`);

  const page = await openApp(me, '/', { language: 'en', reducedMotion: 'reduce' });
  await expectNoFaultsAlong(page, paths);

  await page.getByRole('textbox', { name: 'Amount' }).fill('5');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('textbox', { name: 'Wallet PIN' })).toBeInViewport();
  await expectNoFaults(page);
});

test('the tabs and the feed have none in Arabic on a small phone', async ({ origin, openApp }) => {
  const options = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' };
  const page = await openApp(await signInAs(origin, SALMA), '/', options);
  await expectNoFaultsAlong(page, ['/', '/jobs', '/market', '/wallet', '/videos']);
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
