import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { afterAll, beforeAll, expect, inject, it, onTestFinished } from 'vitest';
import { postgresBin } from '../../../../scripts/lib/programs.mjs';
import { mediaFiles, mediaKey, writeMedia } from '../core/media/public';
import { actAsCitizen, DEMO_PIN as pin } from '../demo/cast';
import { makeClip } from '../demo/clips';
import { account } from '../ledger/accounts';
import { checkLedger } from '../ledger/check';
import { move } from '../ledger/posting';
import { productionConfig } from '../platform/config';
import { LocalClient } from '../platform/http/localClient';
import { createServer } from '../server';
import { createDatabase } from '../testing/cluster';
import { samplePhoto } from '../testing/photo';

const APP_SECRET = randomUUID();
let folder;
beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'lcs-backup-'))));
afterAll(() => rm(folder, { recursive: true }));

async function newInstallation() {
  const name = randomUUID();
  const DATABASE_URL = await createDatabase(inject('clusterFolder'), name);
  return { APP_SECRET, DATABASE_URL, DATA_DIR: join(folder, name) };
}

async function start(env, runsTasks = true) {
  const server = await createServer(productionConfig(env), { runsTasks });
  onTestFinished(() => server.close());
  return server.context;
}

function lcs(env, ...args) {
  const PATH = [join(folder, 'bin'), postgresBin(), process.env.PATH].join(delimiter);
  return promisify(execFile)(process.execPath, [inject('command'), ...args], {
    env: { ...env, PATH },
  });
}

const citizen = (context, phone) =>
  actAsCitizen(context, { phone, name: 'سالم علي', city: 'tripoli', interests: [] });
const download = async ({ http }, url) => (await http.app.inject(url)).rawPayload;

/** Makes a backup wait just after its dump, until `resume`. */
async function pauseAfterDump() {
  const [bin, dumped, resumed] = ['bin', 'dumped', 'resumed'].map((name) => join(folder, name));
  await mkdir(bin);
  onTestFinished(() => rm(bin, { recursive: true }));
  const script = `${postgresBin()}/pg_dump "$@" && touch ${dumped} && until [ -e ${resumed} ]; do sleep 0.1; done`;
  await writeFile(join(bin, 'pg_dump'), `#!/bin/sh\n${script}`, { mode: 0o755 });
  return {
    dumped: () => expect.poll(() => stat(dumped)).toBeTruthy(),
    resume: () => writeFile(resumed, ''),
  };
}

it('brings back money, keys, documents and videos, though videos finished and were deleted meanwhile', async () => {
  const env = await newInstallation();
  const idle = await start(env);
  await idle.tasks.stop();
  const [sender, recipient] = [
    await citizen(idle, '+218920000001'),
    await citizen(idle, '+218920000002'),
  ];
  const toId = sender.user.id;
  await idle.ledger.post({
    type: 'topup',
    toId,
    amount: 9000,
    legs: move(9000, account.bank, account.balance(toId)),
  });
  const payment = { key: randomUUID(), body: { to: recipient.user.phone, amount: 2000, pin } };
  const paid = await sender.call(walletRoutes.transfer, payment);
  const document = await sender.upload('document', await samplePhoto());
  const clip = await makeClip({ seconds: 1 });
  const videos = [];
  for (const caption of ['finishes', 'is deleted']) {
    const { id: mediaId } = await sender.upload('video', clip);
    const { id } = await sender.call(videoRoutes.create, { body: { mediaId, caption } });
    videos.push({ mediaId, params: { id } });
  }

  const backup = join(folder, 'backup');
  const pause = await pauseAfterDump();
  const backingUp = lcs(env, 'backup', backup);
  await pause.dumped();
  await sender.call(videoRoutes.remove, videos[1]);
  const working = await start(env);
  await expect
    .poll(() => working.db.selectFrom('transcodings').select('stage').execute())
    .toEqual([]);
  await working.tasks.sweepNow();
  await pause.resume();
  await backingUp;
  await working.tasks.sweepNow();
  expect(await mediaFiles(working, videos[1].mediaId)).toEqual([]);
  expect(await mediaFiles(working, videos[0].mediaId)).not.toContainEqual(
    expect.objectContaining({ name: 'source' }),
  );

  await expect(lcs(env, 'restore', backup)).rejects.toThrow('This database is in use');
  const newEnv = await newInstallation();
  await lcs(newEnv, 'restore', backup);
  expect((await lcs(newEnv, 'files', 'check')).stdout).toBe('{"missing":0,"strays":0}\n');
  const restored = await start(newEnv);
  const again = new LocalClient(restored.http.app, sender.token);
  expect(await again.call(walletRoutes.transfer, payment)).toMatchObject({ id: paid.id });
  await again.call(walletRoutes.transfer, { body: payment.body });
  expect(await again.call(walletRoutes.wallet)).toMatchObject({ balance: 5000 });
  expect(await checkLedger(restored.db)).toMatchObject({ balanced: true });
  await expect(restored.db.deleteFrom('entries').execute()).rejects.toThrow('append-only');
  expect((await download(restored, document.url)).toString('hex', 0, 2)).toBe('ffd8');
  for (const video of videos)
    await expect.poll(() => again.call(videoRoutes.one, video)).toMatchObject({ status: 'live' });
  await again.call(privacyRoutes.requestExport, { body: { pin } });
  await expect
    .poll(() => again.call(privacyRoutes.latestExport))
    .toMatchObject({ export: { status: 'ready' } });
});

it('shares files with an earlier backup, and names files that are missing or stray', async () => {
  const env = await newInstallation();
  const context = await start(env, false);
  const { id } = await (
    await citizen(context, '+218920000003')
  ).upload('listing', await samplePhoto());
  const [photo, strayId] = [mediaKey(id, 'photo.jpg'), randomUUID()];
  const stray = mediaKey(strayId, 'source');
  await writeMedia(context, strayId, 'source', Buffer.from('left by a crash'));
  await utimes(join(env.DATA_DIR, stray), 0, 0);
  const [first, second] = [join(folder, 'first'), join(folder, 'second')];
  await lcs(env, 'backup', first);
  await lcs(env, 'backup', second, '--link-to', first);
  expect(await stat(join(second, photo))).toMatchObject({ nlink: 2 });
  await expect(readFile(join(first, stray))).rejects.toThrow('ENOENT');

  await context.files.remove(photo);
  await expect(lcs(env, 'files', 'check', '--remove-strays')).rejects.toMatchObject({
    code: 1,
    stdout: `missing ${photo}\nremoved ${stray}\n{"missing":1,"strays":1}\n`,
  });
  expect(await mediaFiles(context, strayId)).toEqual([]);
});
