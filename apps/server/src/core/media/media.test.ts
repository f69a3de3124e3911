import { MAX_PHOTO_BYTES } from '@lcs/contracts/api/media';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { samplePhoto } from '../../testing/photo';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();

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
