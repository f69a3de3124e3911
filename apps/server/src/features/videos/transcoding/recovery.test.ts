import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { expect, inject, it, onTestFinished } from 'vitest';
import { mediaFolder } from '../../../core/media/files';
import { renderClip } from '../../../demo/clips';
import { sharedWorld } from '../../../testing/world';
import { LEASE_MS } from './transcoder';

const world = sharedWorld();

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
  const { db, config } = world.context;
  expect(
    await db.selectFrom('notices').select('kind').where('userId', '=', author.user.id).execute(),
  ).toEqual([{ kind: 'video_live' }]);
  await expect.poll(() => readdirSync(join(config.dataDir, mediaFolder(mediaId)))).toHaveLength(3);
});

it('gives up on a video that keeps taking its server down', async () => {
  const { read } = await postUnworked();
  await world.context.db.updateTable('transcodings').set({ tries: 4 }).execute();
  await world.restart();
  await expect.poll(read).toMatchObject({ status: 'failed', failure: 'not_processed' });
});

it('drops the work for a video that was deleted while it waited', async () => {
  const { author, id } = await postUnworked();
  await author.call(videoRoutes.remove, { params: { id } });
  await world.restart();
  await expect.poll(pendingWork).toEqual([]);
});
