import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { afterEach, expect, it, vi } from 'vitest';
import { samplePhoto } from '../testing/photo';
import { mediaIdOf, TusSender } from '../testing/tus';
import { PIN, sharedWorld } from '../testing/world';

const world = sharedWorld({ logLevel: 'silent' });
const noSpace = () =>
  Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'write' });

/** File streams take this many more bytes, and then fail as they do on a full disk. */
function fillDisk(room: number) {
  const { write } = fs;
  const writeWhatFits = (fd, bytes, position, done) => {
    const length = Math.min(room, bytes.length);
    room -= length;
    if (length === 0) setImmediate(done, noSpace());
    else write(fd, bytes, 0, length, position, done);
  };
  vi.spyOn(fs, 'write').mockImplementation(((fd, bytes, _offset, _length, position, done) =>
    writeWhatFits(fd, bytes, position, done)) as never);
  vi.spyOn(fs, 'writev').mockImplementation(((fd, parts, position, done) =>
    writeWhatFits(fd, Buffer.concat(parts), position, (error, written) =>
      done(error, written, parts),
    )) as never);
}

const freeDisk = () => vi.restoreAllMocks();
afterEach(freeDisk);

const storedFiles = () =>
  fs
    .readdirSync(world.context.config.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

const quotaRows = (ownerId: string) =>
  world.context.db.selectFrom('uploads').select('id').where('ownerId', '=', ownerId).execute();

const refusalIn = async (reply: Response) => [reply.status, (await reply.json()).code];

it('refuses a photo with 503, keeps nothing of it, and takes it once there is room', async () => {
  const owner = await world.citizen();
  const body = new FormData();
  body.set('purpose', 'listing');
  body.set('file', new Blob([Uint8Array.from(await samplePhoto())]), 'photo');
  const headers = { authorization: `Bearer ${owner.token}` };
  const upload = () => fetch(`${world.origin}/media`, { method: 'POST', headers, body });
  const before = storedFiles();

  fillDisk(100);
  expect(await refusalIn(await upload())).toEqual([503, 'unavailable']);
  expect(storedFiles()).toEqual(before);
  expect(await quotaRows(owner.user.id)).toEqual([]);
  freeDisk();
  expect((await upload()).status).toBe(200);
});

it('resumes a video that was cut short', async () => {
  const owner = await world.citizen();
  const sender = new TusSender(world.origin, owner.token);
  const bytes = Buffer.from(Array.from({ length: 5000 }, (_, index) => index % 251));

  const path = await sender.begin(bytes.length);
  fillDisk(2000);
  expect(await refusalIn(await sender.patch(path, 0, bytes))).toEqual([503, 'unavailable']);
  freeDisk();
  expect(await sender.offset(path)).toBe(2000);
  await sender.patch(path, 2000, bytes.subarray(2000));
  const stored = storedFiles().filter((file) => file.includes(mediaIdOf(path)));
  expect(stored.map((file) => fs.readFileSync(file))).toEqual([bytes]);
});

it('says that an export failed, keeps no part of it, and builds one once there is room', async () => {
  const owner = await world.citizen();
  const request = () => owner.call(privacyRoutes.requestExport, { body: { pin: PIN } });
  const status = async () => (await owner.call(privacyRoutes.latestExport)).export?.status;
  const before = storedFiles();

  fillDisk(100);
  await request();
  await expect.poll(status).toBe('failed');
  expect(storedFiles()).toEqual(before);
  freeDisk();
  await request();
  await expect.poll(status).toBe('ready');
});

it.runIf(fs.existsSync('/dev/full'))('goes on when its log cannot be written', () => {
  const script = `const { createLog } = await import('./apps/server/src/platform/log.ts');
    createLog({ logLevel: 'error' }).error('lost');
    setTimeout(() => process.stderr.write('alive'));`;
  const args = ['--import', 'tsx', '--input-type=module', '--eval', script];
  const full = fs.openSync('/dev/full', 'w');
  const { status, stderr } = spawnSync(process.execPath, args, { stdio: ['ignore', full, 'pipe'] });
  fs.closeSync(full);
  expect([status, String(stderr)]).toEqual([0, 'alive']);
});
