import { gunzipSync } from 'node:zlib';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { expect, test } from 'vitest';
import { ModerationDesk } from '../../testing/moderation';
import { sharedWorld } from '../../testing/world';

const world = sharedWorld();
const download = async (url) => Buffer.from(await (await fetch(world.origin + url)).arrayBuffer());

test("a rendition's head is the start of its file, and dies with the video", async () => {
  const author = await world.citizen();
  const params = await new ModerationDesk(world).video(author);
  const read = async () => (await author.call(videoRoutes.one, { params })).renditions[0];
  await expect.poll(async () => (await read()).headUrl, { timeout: 30_000 }).toBeDefined();
  const { url, headUrl, bytes } = await read();
  const [file, head] = [await download(url), gunzipSync(await download(headUrl))];
  expect([file.length, head.includes('mdat'), file.indexOf(head)]).toEqual([bytes, true, 0]);
  await author.call(videoRoutes.remove, { params });
  expect((await fetch(world.origin + headUrl)).status).toBe(404);
});
