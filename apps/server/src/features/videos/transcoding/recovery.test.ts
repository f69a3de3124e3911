import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { mediaFiles, mediaKey, SOURCE_FILE } from '../../../core/media/public';
import { renderClip } from '../../../demo/clips';
import { sharedWorld } from '../../../testing/world';
import { assertFfmpegIsWhole } from './abilities';
import { claimNext } from './queue';
import { LEASE_MS, LONGEST_REST_MS, MAX_TRIES } from './transcoder';

const world = sharedWorld({ logLevel: 'silent' });

const pendingWork = () => world.context.db.selectFrom('transcodings').selectAll().execute();

/** Posts a clip that needs encoding, while this server's workers are off. */
async function postUnworked() {
  await world.context.tasks.stop();
  const author = await world.citizen();
  const clip = await renderClip('-f lavfi -i testsrc2=s=64x64:d=1 -pix_fmt yuv444p');
  const { id: mediaId } = await author.upload('video', clip);
  const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption: '' } });
  const read = () => world.resume(author).call(videoRoutes.one, { params: { id } });
  return { author, id, mediaId, read };
}

const namesIn = async (mediaId) =>
  (await mediaFiles(world.context, mediaId)).map(({ name }) => name);

/** Puts a script first on the PATH, which runs before the real ffmpeg does. */
async function spoilFfmpeg(script) {
  const folder = await mkdtemp(join(tmpdir(), 'lcs-ffmpeg-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const real = String(execFileSync('which', ['ffmpeg'])).trim();
  await writeFile(join(folder, 'ffmpeg'), `#!/bin/sh\nREAL=${real}\n${script}\nexec $REAL "$@"`, {
    mode: 0o755,
  });
  vi.stubEnv('PATH', folder + delimiter + process.env.PATH);
}
const WITHOUT_ZSCALE =
  'case "$*" in *-filters) $REAL "$@" | grep -v zscale; exit;; *-i\\ *) exit 1;; esac';

function startProcess() {
  const { databaseUrl, dataDir } = world.context.config;
  const child = spawn(process.execPath, [inject('command'), 'demo', '--empty'], {
    env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl, DATA_DIR: dataDir },
    stdio: 'ignore',
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

it('takes a video live once after its server was killed while transcoding', async () => {
  // The other process reads the real clock.
  world.now = new Date();
  const { author, id, mediaId, read } = await postUnworked();
  await world.context.db.transaction().execute(async (trx) => {
    // Holding the row stops the doomed server from finishing, however quick it is.
    await trx.selectFrom('videos').select('id').where('id', '=', id).forUpdate().execute();
    const doomed = startProcess();
    await expect
      .poll(pendingWork, { timeout: 45_000 })
      .toMatchObject([{ stage: 'encode', claim: expect.any(String) }]);
    doomed.kill('SIGKILL');
    await once(doomed, 'exit');
  });
  expect((await read()).status).toBe('processing');

  await world.restart();
  await world.advance(Date.now() - world.now.getTime() + LEASE_MS);
  await expect.poll(pendingWork).toEqual([]);
  expect((await read()).status).toBe('live');
  const { db } = world.context;
  expect(
    await db.selectFrom('notices').select('kind').where('userId', '=', author.user.id).execute(),
  ).toEqual([{ kind: 'video_live' }]);
  await expect.poll(() => namesIn(mediaId)).not.toContain(SOURCE_FILE);
});

it('gives up on a video that keeps taking its server down', async () => {
  const { read } = await postUnworked();
  await world.context.db.updateTable('transcodings').set({ tries: MAX_TRIES }).execute();
  await world.restart();
  await expect.poll(read).toMatchObject({ status: 'failed', failure: 'not_processed' });
});

it('drops the work for a video that was deleted while it waited', async () => {
  const { author, id } = await postUnworked();
  await author.call(videoRoutes.remove, { params: { id } });
  await world.restart();
  await expect.poll(pendingWork).toEqual([]);
});

it.each([
  ['is asked to stop', 'exit 255', 0],
  ['meets a full disk and still exits with 0', 'echo "No space left on device" >&2; exit 0', 0],
  ['lacks a filter', WITHOUT_ZSCALE, 0],
  ['is killed', 'kill -9 $$', 1],
])('keeps a video and tries later when ffmpeg %s', async (_name, script, tries) => {
  const { mediaId, read } = await postUnworked();
  await spoilFfmpeg(script);
  await world.restart();
  await expect.poll(pendingWork).toMatchObject([{ faults: 1, tries, claim: null }]);
  expect([(await read()).status, await namesIn(mediaId)]).toEqual(['processing', [SOURCE_FILE]]);
  vi.unstubAllEnvs();
  await world.advance(LONGEST_REST_MS);
  await expect.poll(pendingWork).toEqual([]);
  expect((await read()).status).toBe('live');
});

it('names what an ffmpeg lacks, and says so when there is none', async () => {
  await assertFfmpegIsWhole();
  await spoilFfmpeg(WITHOUT_ZSCALE);
  await expect(assertFfmpegIsWhole()).rejects.toThrow('built without zscale.');
  vi.stubEnv('PATH', tmpdir());
  await expect(assertFfmpegIsWhole()).rejects.toThrow('Install the ffmpeg package');
});

it('finishes from what was already made when a restored folder lacks the upload', async () => {
  const { mediaId, read } = await postUnworked();
  const { files } = world.context;
  await files.put(
    mediaKey(mediaId, 'low.mp4'),
    await renderClip('-f lavfi -i testsrc2=s=64x64:d=1'),
  );
  await files.remove(mediaKey(mediaId, SOURCE_FILE));
  await world.restart();
  await expect.poll(pendingWork).toEqual([]);
  expect((await read()).status).toBe('live');
});

it("takes authors in turn, and never gives one of them both of a stage's workers", async () => {
  await world.context.tasks.stop();
  const { db } = world.context;
  const authors = { busy: await world.citizen(), other: await world.citizen() };
  const names = {};
  for (const name of ['busy', 'busy', 'busy', 'other', 'other']) {
    const { id: mediaId } = await authors[name].upload('video', Buffer.alloc(1));
    await authors[name].call(videoRoutes.create, { body: { mediaId, caption: '' } });
    names[mediaId] = name;
  }
  const claim = async () =>
    names[(await claimNext(db, 'inspect', { claim: randomUUID(), lostAt: world.now }))?.mediaId];
  const finish = () => db.deleteFrom('transcodings').where('claim', 'is not', null).execute();
  expect([await claim(), await claim(), await claim()]).toEqual(['busy', 'other', undefined]);
  const oneAtATime = [];
  for (let left = 3; left > 0; left--) oneAtATime.push(await finish().then(claim));
  expect(oneAtATime).toEqual(['busy', 'other', 'busy']);
  await finish();
  await world.restart();
});
