import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAILY_UPLOAD_BYTES, MAX_VIDEO_BYTES } from '@lcs/contracts/api/media';
import { UPLOADS_PATH } from '@lcs/contracts/api/uploads';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { makeClip } from '../../demo/clips';
import { createServer } from '../../server';
import { samplePhoto } from '../../testing/photo';
import { mediaIdOf, TusSender } from '../../testing/tus';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();

async function newSender() {
  const citizen = await world.citizen();
  return { citizen, tus: new TusSender(world.origin, citizen.token) };
}

const partialFile = (path) => join(world.context.config.dataDir, 'uploads', mediaIdOf(path));
const checksum = (bytes) => createHash('sha256').update(bytes).digest('hex');
const refusalOf = async (reply) => [reply.status, (await reply.json()).code];

async function storedChecksum(path) {
  const media = await world.context.db
    .selectFrom('media')
    .select('sha256')
    .where('id', '=', mediaIdOf(path))
    .executeTakeFirst();
  return media?.sha256;
}

/** Sends 60% and leaves the request open. */
async function stallUpload(tus, bytes) {
  const path = await tus.begin(bytes.length);
  const sent = Math.floor(bytes.length * 0.6);
  const request = tus.openPatch(path, { 'content-length': bytes.length });
  request.write(bytes.subarray(0, sent));
  await expect.poll(() => statSync(partialFile(path)).size).toBe(sent);
  return { path, sent, request };
}

it('resumes an upload cut at 60%, across a restart, as one video with the same checksum', async () => {
  const { citizen, tus } = await newSender();
  const clip = await makeClip({ seconds: 1 });
  const { path, sent, request } = await stallUpload(tus, clip);
  const body = { mediaId: mediaIdOf(path), caption: '' };
  request.destroy();
  expect(await outcome(citizen.call(videoRoutes.create, { body }))).toMatchObject({
    cause: 'upload_missing',
  });

  await world.restart();
  const again = new TusSender(world.origin, citizen.token);
  expect(await again.offset(path)).toBe(sent);
  expect((await again.patch(path, 0, clip)).status).toBe(409);
  expect((await again.patch(path, sent, clip.subarray(sent))).status).toBe(204);
  expect(await storedChecksum(path)).toBe(checksum(clip));
  // A sender who missed that reply learns that nothing is left to send.
  expect(await again.offset(path)).toBe(clip.length);
  expect((await again.patch(path, clip.length, Buffer.alloc(0))).status).toBe(204);

  const author = world.resume(citizen);
  const { id } = await author.call(videoRoutes.create, { body });
  await expect
    .poll(async () => (await author.call(videoRoutes.feed)).items)
    .toMatchObject([{ id, status: 'live' }]);
  expect((await again.send('DELETE', path)).status).toBe(400);
});

it('lets another server process take over from a request that still looks alive', async () => {
  const { citizen, tus } = await newSender();
  const bytes = randomBytes(50_000);
  const { path, sent, request } = await stallUpload(tus, bytes);
  const other = await createServer(world.context.config, { clock: world.context.clock });
  onTestFinished(() => other.close());
  const there = new TusSender(await other.listen(), citizen.token);

  expect(await there.offset(path)).toBe(sent);
  request.end(Buffer.alloc(bytes.length - sent));
  await there.patch(path, sent, bytes.subarray(sent));
  expect(await storedChecksum(path)).toBe(checksum(bytes));
});

it('stops without waiting for an upload in flight', async () => {
  const { citizen, tus } = await newSender();
  const { path, sent } = await stallUpload(tus, randomBytes(1000));
  await world.restart();
  expect(await new TusSender(world.origin, citizen.token).offset(path)).toBe(sent);
});

it('finishes an upload whose server died after the last byte', async () => {
  const { tus } = await newSender();
  const bytes = randomBytes(1000);
  const path = await tus.begin(bytes.length);
  writeFileSync(partialFile(path), bytes);
  expect(await Promise.all([tus.offset(path), tus.offset(path)])).toEqual([1000, 1000]);
  expect(await storedChecksum(path)).toBe(checksum(bytes));
});

it('shows an upload to nobody but its owner', async () => {
  const [{ tus }, { tus: stranger }] = [await newSender(), await newSender()];
  const [path, own] = [await tus.begin(10), await stranger.begin(10)];
  const replies = [
    await stranger.send('HEAD', path),
    await stranger.patch(path, 0, Buffer.alloc(5)),
    await stranger.send('DELETE', path),
    await tus.send('GET', path),
    await new TusSender(world.origin, 'none').send('HEAD', path),
    await new TusSender(world.origin, 'none').create(10),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 401, 401]);
  await stranger.patch(`${own}?to=${path}`, 0, Buffer.alloc(5));
  expect([await tus.offset(path), await stranger.offset(own)]).toEqual([0, 5]);
});

it('refuses a length that is too large, missing or overrun', async () => {
  const { tus } = await newSender();
  expect(await refusalOf(await tus.create(MAX_VIDEO_BYTES + 1))).toEqual([413, 'too_large']);
  for (const headers of [{ 'upload-length': 0 }, { 'upload-defer-length': 1 }, {}])
    expect(await refusalOf(await tus.send('POST', UPLOADS_PATH, headers))).toEqual([
      400,
      'invalid',
    ]);
  expect((await tus.send('HEAD', `${UPLOADS_PATH}/nothing`)).status).toBe(404);

  const path = await tus.begin(10);
  expect((await tus.patch(path, 0, Buffer.alloc(11))).status).toBe(413);
  const chunked = tus.openPatch(path);
  chunked.write(Buffer.alloc(11));
  const [reply] = await once(chunked.end(), 'response');
  expect(reply.statusCode).toBe(413);
  expect(await storedChecksum(path)).toBeUndefined();
});

it('shares one daily quota between racing uploads and multipart, and refunds a cancel', async () => {
  const { citizen, tus } = await newSender();
  const fitting = DAILY_UPLOAD_BYTES.video / MAX_VIDEO_BYTES;
  const replies = await Promise.all(
    Array.from({ length: fitting + 2 }, () => tus.create(MAX_VIDEO_BYTES)),
  );
  const begun = replies.filter(({ ok }) => ok);
  expect(begun).toHaveLength(fitting);
  expect(await refusalOf(await tus.create(1))).toEqual([429, 'upload_quota']);
  expect(await outcome(citizen.upload('video', Buffer.alloc(9)))).toMatchObject({
    code: 'upload_quota',
  });
  expect(await outcome(citizen.upload('document', await samplePhoto()))).toEqual({ code: 'ok' });

  const cancelled = begun[0]?.headers.get('location') ?? '';
  expect((await tus.send('DELETE', cancelled)).status).toBe(204);
  expect(existsSync(partialFile(cancelled))).toBe(false);
  await citizen.upload('video', Buffer.alloc(9));
  expect((await tus.create(MAX_VIDEO_BYTES)).status).toBe(429);
  await world.advance(DAY_MS);
  expect((await tus.create(MAX_VIDEO_BYTES)).status).toBe(201);
});

it('sweeps an upload that was abandoned for two days', async () => {
  const { tus } = await newSender();
  const path = await tus.begin(10);
  await tus.patch(path, 0, Buffer.alloc(4));
  await world.advance(DAY_MS);
  expect(await tus.offset(path)).toBe(4);
  await world.advance(DAY_MS + 1);
  expect((await tus.send('HEAD', path)).status).toBe(404);
  expect(existsSync(partialFile(path))).toBe(false);
});
