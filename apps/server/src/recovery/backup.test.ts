import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { expect, inject, it, onTestFinished } from 'vitest';
import { postgresBin } from '../../../../scripts/lib/programs.mjs';
import { checkLedger } from '../ledger/check';
import { createDatabase } from '../testing/cluster';
import { samplePhoto } from '../testing/photo';
import { PIN, sharedWorld, World } from '../testing/world';

const world = sharedWorld();

/** Runs the first block of commands under a heading of the operating manual. */
async function runDocumented(heading: string, settings: Record<string, string | undefined>) {
  const manual = await readFile('docs/operating.md', 'utf8');
  const [, commands = 'exit 1'] =
    /```sh\n(.+?)```/s.exec(manual.split(`### ${heading}\n`)[1] ?? '') ?? [];
  const PATH = [postgresBin(), process.env.PATH].join(delimiter);
  await promisify(execFile)('sh', ['-ec', commands], { env: { ...settings, PATH } });
}

it('brings back balances, a PIN, a payment key, a file and tasks by the documented commands', async () => {
  const [sender, recipient] = [await world.citizen({ balance: 9000 }), await world.citizen()];
  const key = randomUUID();
  const body = { to: recipient.user.phone, amount: 2000, pin: PIN };
  const paid = await sender.call(walletRoutes.transfer, { key, body });
  const { url } = await sender.upload('listing', await samplePhoto());
  const download = async ({ origin }: World) =>
    Buffer.from(await (await fetch(origin + url)).arrayBuffer());

  const folder = await mkdtemp(join(tmpdir(), 'lcs-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const BACKUP = join(folder, 'backup');
  const { config } = world.context;
  await runDocumented('Backup', {
    BACKUP,
    DATABASE_URL: config.databaseUrl,
    DATA_DIR: config.dataDir,
  });
  const databaseUrl = await createDatabase(inject('clusterFolder'), randomUUID());
  const dataDir = join(folder, 'data');
  await runDocumented('Restore', { BACKUP, DATABASE_URL: databaseUrl, DATA_DIR: dataDir });

  const restored = new World({ databaseUrl, dataDir }, {});
  await restored.open();
  onTestFinished(() => restored.close());
  const again = restored.resume(sender);
  expect(await again.call(walletRoutes.transfer, { key, body })).toMatchObject({ id: paid.id });
  await again.call(walletRoutes.transfer, { body });
  expect(await again.call(walletRoutes.wallet)).toMatchObject({ balance: 5000 });
  expect(await restored.resume(recipient).call(walletRoutes.wallet)).toMatchObject({
    balance: 4000,
  });
  expect(await checkLedger(restored.context.db)).toMatchObject({ balanced: true });
  await expect(restored.context.db.deleteFrom('entries').execute()).rejects.toThrow('append-only');

  const photo = await download(restored);
  expect(photo.toString('hex', 0, 2)).toBe('ffd8');
  expect(photo).toEqual(await download(world));
  await again.call(privacyRoutes.requestExport, { body: { pin: PIN } });
  await expect
    .poll(() => again.call(privacyRoutes.latestExport))
    .toMatchObject({ export: { status: 'ready' } });
});
