import { test as base, expect } from '@playwright/test';
import { newCitizen, signInAs } from './people';
import { startStandIn } from './standIn';

export { expect };
export { newPhone, PIN } from './people';

/** Fills the page's storage once, so that a later reload finds what the app itself saved. */
function seedStorage({ local, session }) {
  if (localStorage.getItem('seeded')) return;
  for (const [key, value] of Object.entries({ ...local, seeded: 'yes' }))
    localStorage.setItem(key, value);
  for (const [key, value] of Object.entries(session)) sessionStorage.setItem(key, value);
}

export const test = base.extend({
  /** `test.use({ standIn: { flags, env } })` gives a file a server of its own. */
  standIn: [{}, { scope: 'worker', option: true }],

  origin: [
    async ({ standIn }, use) => {
      const server = await startStandIn(standIn.flags, standIn.env);
      await use(server.origin);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  operator: [
    async ({ origin }, use) => use(await signInAs(origin, '+218910000001')),
    { scope: 'worker' },
  ],
  secondOperator: [
    async ({ origin }, use) => use(await signInAs(origin, '+218910000002')),
    { scope: 'worker' },
  ],

  /** `await citizen({ name, city, balance, hasPin })` makes an account through the API. */
  citizen: ({ origin, operator, secondOperator }, use) =>
    use((options) => newCitizen({ origin, operator, secondOperator }, options)),

  /** A separate browser window. An uncaught error in it fails the test. */
  openWindow: async ({ browser, origin }, use) => {
    const contexts = [];
    const errors = [];
    await use(async (path, { local, session = {} }, options) => {
      const context = await browser.newContext({
        baseURL: origin,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(seedStorage, { local, session });
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack || String(error)));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** `await openApp(citizen, '/wallet', { language: 'en', colorScheme: 'dark' })`; no citizen is signed out. */
  openApp: ({ openWindow }, use) =>
    use((person, path = '/', { language = 'ar', ...options } = {}) => {
      const signedIn = person && {
        'secret/token': person.token,
        'user/account': JSON.stringify({ user: person.user }),
      };
      return openWindow(
        `/app${path}`,
        { local: { 'device/preferences': JSON.stringify({ language }), ...signedIn } },
        options,
      );
    }),

  openConsole: ({ openWindow, operator }, use) =>
    use((path = '/', { language = 'ar', as = operator, ...options } = {}) =>
      openWindow(
        `/console${path}`,
        {
          local: { 'console/appearance': JSON.stringify({ state: { language }, version: 0 }) },
          session: as ? { 'console/token': as.token } : {},
        },
        { viewport: { width: 1280, height: 800 }, ...options },
      ),
    ),
});

/** Screens beneath the top one stay in the page, hidden. This finds text on the visible one. */
export function shown(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function button(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}
