import { once } from 'node:events';
import { chmod, mkdir, readdir, readFile, stat, utimes, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { DAILY_UPLOAD_BYTES, MAX_PHOTO_BYTES, MEGABYTE } from '@lcs/contracts/api/media';
import { HOUR_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { ABANDONED_SCRATCH_MS } from '../../platform/files/scratch';
import { LocalClient } from '../../platform/http/localClient';
import { newId } from '../../platform/ids';
import { createServer } from '../../server';
import { samplePhoto } from '../../testing/photo';
import { outcome, sharedWorld } from '../../testing/world';
import { mediaKey, PHOTO_FILE, SOURCE_FILE } from './files';
import { chargeQuota } from './quota';
import { mediaFiles, writeMedia } from './stored';

const world = sharedWorld();

const download = async (url) => Buffer.from(await (await fetch(world.origin + url)).arrayBuffer());
const onDisk = (key) => join(world.context.config.dataDir, key);
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#b45309' } });

/** The same JPEG, with another size in its header. */
function claiming(jpeg, marker, width, height) {
  const at = jpeg.indexOf(marker, 0, 'hex');
  jpeg.writeUInt16BE(height, at + 5);
  jpeg.writeUInt16BE(width, at + 7);
  return jpeg;
}

/** A multipart upload whose body the caller ends, or never does. */
function beginForm({ token }, fields, agent?) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=B',
  };
  const sending = request(`${world.origin}/media`, { method: 'POST', headers, agent });
  const part = (name) => `--B\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  for (const [name, value] of Object.entries(fields))
    sending.write(`${part(`"${name}"`)}${value}\r\n`);
  sending.write(part('"file"; filename="file"'));
  return sending.on('error', () => undefined);
}

it('turns a photo upright and strips its metadata', async () => {
  const tagged = await sharp(await samplePhoto())
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
    .toBuffer();
  const { url } = await (await world.citizen()).upload('listing', tagged);
  const served = await sharp(await (await fetch(world.origin + url)).arrayBuffer()).metadata();
  expect([served.width, served.height, served.exif]).toEqual([480, 640, undefined]);
});

it('serves a private file only by a fresh signature', async () => {
  const { url } = await (await world.citizen()).upload('document', await samplePhoto());
  const status = async (path) => (await fetch(world.origin + path)).status;
  expect([await status(url), await status(url.split('?')[0]), await status(`${url}x`)]).toEqual([
    200, 404, 404,
  ]);
  await world.advance(20 * MINUTE_MS);
  expect(await status(url)).toBe(404);
});

it('refuses what is not a photo, and what is too large', async () => {
  const citizen = await world.citizen();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  expect(await outcome(citizen.upload('listing', svg))).toMatchObject({
    code: 'invalid',
    cause: 'file_unreadable',
  });
  expect(await outcome(citizen.upload('listing', Buffer.alloc(MAX_PHOTO_BYTES + 1)))).toMatchObject(
    { code: 'too_large' },
  );
});

it('never serves a video as it arrived, since it may hold a location', async () => {
  const { url } = await (await world.citizen()).upload('video', Buffer.alloc(9));
  expect((await fetch(world.origin + url)).status).toBe(404);
});

it.each([
  ['HEIC', () => readFile(join(import.meta.dirname, '../../testing/photo.heic'))],
  ['AVIF', () => blank(64, 48).avif({ effort: 0 }).toBuffer()],
  ['JPEG of 12000×9000', () => blank(12_000, 9000).jpeg({ optimiseCoding: false }).toBuffer()],
])('takes a %s, and serves a JPEG of the same shape', async (_name, make) => {
  const bytes = await make();
  const { url } = await (await world.citizen()).upload('listing', bytes);
  const [sent, served] = [await sharp(bytes).metadata(), sharp(await download(url))];
  const { format, width, height } = await served.metadata();
  expect([format, width]).toEqual(['jpeg', Math.min(1600, sent.width)]);
  expect(width / height).toBeCloseTo(sent.width / sent.height, 1);
  expect((await served.stats()).channels[0].mean).toBeGreaterThan(30);
});

it('says that a picture has too many pixels, and that half a HEIC is unreadable', async () => {
  const citizen = await world.citizen();
  const plain = claiming(await blank(8, 8).jpeg().toBuffer(), 'ffc0', 20_000, 20_000);
  const progressive = await blank(8, 8).jpeg({ progressive: true }).toBuffer();
  for (const bytes of [plain, claiming(progressive, 'ffc2', 12_000, 9000)])
    expect(await outcome(citizen.upload('listing', bytes))).toMatchObject({ code: 'too_large' });
  const heic = await readFile(join(import.meta.dirname, '../../testing/photo.heic'));
  expect(await outcome(citizen.upload('listing', heic.subarray(0, heic.length / 2)))).toMatchObject(
    {
      cause: 'file_unreadable',
    },
  );
});

it('answers ranges, 416 past the end, and 304 to a copy that is still right', async () => {
  const { url } = await (await world.citizen()).upload('chat', await samplePhoto());
  const whole = await download(url);
  const ask = (headers) => fetch(world.origin + url, { headers });
  const part = await ask({ range: 'bytes=2-5' });
  expect([part.status, part.headers.get('cache-control')]).toEqual([206, 'no-store']);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(2, 6));
  const past = await ask({ range: `bytes=${whole.length}-` });
  expect([past.status, past.headers.get('content-range')]).toEqual([
    416,
    `bytes */${whole.length}`,
  ]);
  expect((await ask({ 'if-none-match': part.headers.get('etag') })).status).toBe(304);
  for (const headers of [{ range: 'bytes=2-5', 'if-range': '"old"' }, { range: 'bytes=-999999' }])
    expect((await ask(headers)).status).toBe(200);
});

it('keeps identity documents encrypted, and encrypts those that were stored in the clear', async () => {
  const { db } = world.context;
  const citizen = await world.citizen();
  const pdf = Buffer.from('%PDF-1.4 a licence');
  const licence = await citizen.upload('licence', pdf);
  expect(await download(licence.url)).toEqual(pdf);
  expect(await readFile(onDisk(mediaKey(licence.id, 'document.pdf')), 'latin1')).not.toMatch('PDF');

  const { id, url } = await citizen.upload('selfie', await samplePhoto());
  const photo = await download(url);
  const isInTheClear = async () =>
    (await readFile(onDisk(mediaKey(id, PHOTO_FILE)))).includes(photo.subarray(0, 32));
  expect(await isInTheClear()).toBe(false);
  await writeMedia(world.context, id, PHOTO_FILE, photo);
  await db.updateTable('media').set({ needsSealing: true }).where('id', '=', id).execute();
  expect([await isInTheClear(), await download(url)]).toEqual([true, photo]);
  await world.advance(0);
  expect([await isInTheClear(), await download(url)]).toEqual([false, photo]);
});

it('lets no other user of the machine read a file, a stored one included', async () => {
  const { id } = await (await world.citizen()).upload('listing', await samplePhoto());
  const paths = [onDisk('media'), onDisk(mediaKey(id, PHOTO_FILE))];
  const modes = () => Promise.all(paths.map(async (path) => (await stat(path)).mode & 0o777));
  expect(await modes()).toEqual([0o700, 0o600]);
  for (const path of paths) await chmod(path, 0o755);
  await world.restart();
  expect(await modes()).toEqual([0o700, 0o600]);
});

it('answers the next request on a connection whose upload it refused', async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  const refused = beginForm(await world.citizen(), {}, agent);
  refused.write(Buffer.alloc(600_000));
  const [refusal] = await once(refused.end('\r\n--B--\r\n'), 'response');
  const next = request(`${world.origin}/health`, { agent }).end();
  refusal.resume();
  const [answer] = await once(next, 'response');
  expect([refusal.statusCode, answer.statusCode, next.socket]).toEqual([400, 200, refused.socket]);
});

it('counts uploads toward the quota while they arrive, and frees it when they are cut', async () => {
  const citizen = await world.citizen();
  const ownerId = citizen.user.id;
  const least = DAILY_UPLOAD_BYTES.other - MEGABYTE;
  await chargeQuota(
    world.context,
    { id: newId(), ownerId, purpose: 'chat' },
    { least, isResumable: false },
  );
  const uploads = () =>
    world.context.db.selectFrom('uploads').select('id').where('ownerId', '=', ownerId).execute();
  const stalled = beginForm(citizen, { purpose: 'document' });
  stalled.write(Buffer.alloc(1000));
  await expect.poll(uploads).toHaveLength(2);
  expect((await outcome(citizen.upload('chat', await samplePhoto()))).code).toBe('upload_quota');
  stalled.destroy();
  await expect.poll(uploads).toHaveLength(1);
  expect((await outcome(citizen.upload('chat', await samplePhoto()))).code).toBe('ok');
});

it('clears away what a killed process was receiving', async () => {
  const upload = {
    id: newId(),
    ownerId: (await world.citizen()).user.id,
    purpose: 'selfie',
  } as const;
  await chargeQuota(world.context, upload, { least: 9, isResumable: false });
  await writeMedia(world.context, upload.id, PHOTO_FILE, Buffer.alloc(9));
  const folder = onDisk('scratch/work-of-the-dead');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, SOURCE_FILE), 'a selfie');
  const longAgo = new Date(Date.now() - ABANDONED_SCRATCH_MS - 1);
  await utimes(folder, longAgo, longAgo);
  await world.advance(3 * HOUR_MS);
  expect([await mediaFiles(world.context, upload.id), await readdir(onDisk('scratch'))]).toEqual([
    [],
    [],
  ]);
});

it('leaves photos to a worker when told to, and passes on its refusals', async () => {
  const { config, clock } = world.context;
  const citizen = await world.citizen();
  const api = await createServer({ ...config, role: 'api' }, { clock });
  onTestFinished(() => api.close());
  const sender = new LocalClient(api.context.http.app, citizen.token);
  const { id, url } = await sender.upload('document', await samplePhoto());
  expect((await sharp(await download(url)).metadata()).width).toBe(640);
  expect((await mediaFiles(world.context, id)).map(({ name }) => name)).toEqual([
    'photo.jpg',
    'thumb.jpg',
  ]);
  expect(await outcome(sender.upload('listing', Buffer.from('text')))).toMatchObject({
    cause: 'file_unreadable',
  });
});
