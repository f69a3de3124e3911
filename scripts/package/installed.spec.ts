import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { dinars } from '@lcs/contracts/rules/money';
import { makeClip } from '../../apps/server/src/demo/clips';
import { startCarriers } from '../../apps/server/src/testing/carriers';
import { createDatabase, startCluster } from '../../apps/server/src/testing/cluster';
import { startCommand } from '../../e2e/support/standIn';
import { test as browserTest, expect, PIN, shown } from '../../e2e/support/test';

const NO_FFMPEG = /Videos need ff(mpeg|probe), which does not start/;
const LCS = process.env.LCS_COMMAND;
const cwd = dirname(LCS);
const lcs = (args, env = {}) =>
  promisify(execFile)(process.execPath, [LCS, ...args.split(' ')], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  }).then(({ stdout }) => stdout);

const test = browserTest.extend({
  origin: [
    async ({ standIn: _ }, use) => {
      const server = await startCommand(LCS, ['demo'], { cwd });
      await use(server.origin);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

test('installs exactly the versions in the lock file', () => {
  const read = (path) => JSON.parse(readFileSync(path, 'utf8'));
  const locked = read('package-lock.json').packages;
  const root = join(dirname(realpathSync(LCS)), '..');
  const folders = readdirSync(root, { recursive: true })
    .filter((path) => /(^|\/)node_modules\/(@[^/]+\/)?[^/]+\/package\.json$/.test(path))
    .map(dirname);
  expect(folders).toContain('node_modules/sharp');
  for (const folder of folders)
    expect(read(join(root, folder, 'package.json')).version, folder).toBe(locked[folder]?.version);
});

test('sends a transfer', async ({ citizen, openApp }) => {
  const [sender, recipient] = [await citizen({ balance: dinars(100) }), await citizen()];
  const page = await openApp(sender, '/wallet/transfer');
  const carryOn = () => page.getByRole('button', { name: 'متابعة', exact: true }).click();
  await page.getByRole('textbox', { name: 'رقم الهاتف أو المحفظة' }).fill(recipient.user.phone);
  await carryOn();
  await page.getByRole('textbox', { name: 'المبلغ' }).fill('40');
  await carryOn();
  await page.getByRole('textbox', { name: 'الرمز السري للمحفظة' }).fill(PIN);
  await expect(shown(page, 'تم التحويل بنجاح')).toBeVisible();
  expect(await recipient.call(walletRoutes.wallet)).toMatchObject({ balance: dinars(40) });
});

test('publishes a video and plays it', async ({ citizen, openApp }) => {
  const author = await citizen();
  const { id: mediaId } = await author.upload('video', await makeClip({ seconds: 4 }));
  const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption: 'غروب' } });
  await expect
    .poll(() => author.call(videoRoutes.one, { params: { id } }))
    .toMatchObject({ status: 'live' });
  const page = await openApp(await citizen(), `/videos/${id}`);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some((video) => video.currentTime > 1),
  );
});

test('carries the console, the API reference and every file of the offline copy', async ({
  origin,
  openApp,
  openConsole,
}) => {
  await expect((await openConsole()).getByRole('navigation').first()).toBeVisible();
  expect((await fetch(`${origin}/docs/static/swagger-ui-bundle.js`)).status).toBe(200);
  // A worker takes control only once it has fetched all that it lists.
  const page = await openApp(undefined, '/', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  if (!existsSync('apps/mobile/assets/scripture/mushaf.ttf')) return;
  await page.context().setOffline(true);
  await page.goto('/app/quran/50');
  await expect(page.getByRole('heading', { name: /سُورَةُ/ })).toBeVisible();
});

test('says what is missing', async () => {
  expect(await lcs('--help')).toMatch(/demo.*serve.*migrate.*operator.*ledger/s);
  await expect(lcs('serve')).rejects.toThrow('DATABASE_URL: missing');
  await expect(lcs('demo', { PATH: cwd })).rejects.toThrow(NO_FFMPEG);
});

test('runs for real on PostgreSQL, and sends a code by SMPP and by mail', async () => {
  const [cluster, carriers] = await Promise.all([startCluster({ fsync: false }), startCarriers()]);
  let server;
  try {
    const env = {
      ...carriers.env,
      DATABASE_URL: await createDatabase(cluster.folder, 'packaged'),
      APP_SECRET: randomUUID(),
      DATA_DIR: 'production',
      TLS_PROXY: '127.0.0.1',
    };
    expect(await lcs('migrate', env)).toContain('up to date');
    expect(await lcs('operator add 0913000003 --desks all', env)).toContain('otpauth://');
    expect(JSON.parse(await lcs('ledger check', env))).toMatchObject({ balanced: true });
    await expect(lcs('serve', { ...env, PATH: cwd })).rejects.toThrow(NO_FFMPEG);

    server = await startCommand(LCS, ['serve'], { cwd, env });
    for (const address of [{ phone: '0913000003' }, { email: 'salem@example.com' }]) {
      await fetch(`${server.origin}/auth/request-code`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(address),
      });
    }
    expect([carriers.texts.length, carriers.mails.length]).toEqual([1, 1]);
    expect(await (await fetch(`${server.origin}/app/`)).text()).toContain('خدمات المواطن');
  } finally {
    await server?.stop();
    carriers.close();
    await cluster.remove();
  }
});
