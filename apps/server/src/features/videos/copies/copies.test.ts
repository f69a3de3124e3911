import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { copyRoutes } from '@lcs/contracts/api/copies';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { renderClip } from '../../../demo/clips';
import { DISGUISES, framesOf, writeFootage, type Shot } from '../../../testing/footage';
import { sharedWorld } from '../../../testing/world';
import { fingerprintOf, FRAMES_PER_SEC, SMALL_EDGE } from './fingerprint';
import { isCopy } from './likeness';
import { queueCopiesOf } from './matching';

const world = sharedWorld();
const SECONDS = 3;
const shot = (place, action = place, seconds = SECONDS): Shot => ({
  place,
  action,
  seconds,
  camera: 'fixed',
});

let folder;
beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'lcs-copies-'))));
afterAll(() => rm(folder, { recursive: true }));

async function filmed(place) {
  const path = join(folder, `${place}.mp4`);
  await writeFootage([shot(place)], path);
  return {
    bytes: await readFile(path),
    as: (disguise) => renderClip(`-i ${path} ${disguise} -preset ultrafast`),
  };
}

/** By a new account, as after a ban. Resolves once the video is live or held. */
async function post(bytes) {
  const author = await world.citizen();
  const { id: mediaId } = await author.upload('video', await bytes);
  const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption: '' } });
  const status = async () => (await author.call(videoRoutes.one, { params: { id } })).status;
  await expect.poll(status).not.toBe('processing');
  return { id, author, status };
}

const decide = ({ id }, decision) =>
  world.operator.call(moderationRoutes.decide, {
    params: { targetType: 'video', targetId: id },
    body: { decision, reason: 'احتيال' },
  });
const groundsOf = async ({ id }) =>
  (await world.operator.call(moderationRoutes.queue)).items.find(({ targetId }) => targetId === id)
    ?.grounds;
const originalsOf = async ({ id }) =>
  (await world.operator.call(copyRoutes.originals, { params: { id } })).originals;

it('holds a disguised copy, shows staff its original, and queues the copy that was already live', async () => {
  const clip = await filmed(1);
  const [original, earlier] = [await post(clip.bytes), await post(clip.as(DISGUISES.recoloured))];
  expect([await earlier.status(), await groundsOf(earlier)]).toEqual(['live', undefined]);
  await decide(original, 'remove');
  await expect.poll(() => groundsOf(earlier)).toEqual(['same_file']);
  expect(await earlier.status()).toBe('live');

  const copy = await post(clip.as(DISGUISES.allAtOnce));
  expect([await copy.status(), await groundsOf(copy)]).toEqual(['hidden', ['same_file']]);
  const [shown] = await originalsOf(copy);
  expect(shown).toMatchObject({ id: original.id, isRemoved: true, removal: { reason: 'احتيال' } });
  expect((await fetch(world.origin + shown.evidence.url)).status).toBe(200);

  // One that an operator let stand is not asked about again.
  await decide(earlier, 'restore');
  await queueCopiesOf(world.context, original.id);
  expect(await groundsOf(earlier)).toBeUndefined();

  await decide(original, 'restore');
  expect(await originalsOf(copy)).toMatchObject([{ isRemoved: false }]);
  expect(await (await post(clip.as(DISGUISES.mirrored))).status()).toBe('live');
});

it('knows a video that was removed before fingerprints, even once it has been erased', async () => {
  const { db } = world.context;
  const clip = await filmed(2);
  const original = await post(clip.bytes);
  await decide(original, 'remove');
  await db
    .updateTable('fingerprints')
    .set({ frames: null, keys: [] })
    .where('videoId', '=', original.id)
    .execute();
  await world.advance(0);
  await db.deleteFrom('videos').where('id', '=', original.id).execute();
  await world.advance(DAY_MS);

  const copy = await post(clip.as(DISGUISES.barsAbove));
  expect(await copy.status()).toBe('hidden');
  expect(await originalsOf(copy)).toMatchObject([{ author: null, evidence: null }]);
});

const drawn = (...shots) => [...framesOf(shots, SMALL_EDGE, SMALL_EDGE, FRAMES_PER_SEC)];
const black = () => drawn(shot(9)).map((frame) => frame.fill(0));
const still = (place) => drawn(shot(place)).map((_, __, [first]) => first);

it.each([
  ['a part of it', true, () => [drawn(shot(3, 3, 9)), drawn(shot(3, 3, 9)).slice(20, 35)]],
  ['it with more around it', true, () => [drawn(shot(3)), drawn(shot(4), shot(3), shot(5))]],
  ['the same still picture', true, () => [still(3), still(3).slice(5)]],
  ['another still picture', false, () => [still(3), still(4)]],
  ['the same room with other action', false, () => [drawn(shot(3)), drawn(shot(3, 4))]],
  ['a shared intro', false, () => [drawn(shot(3), shot(4)), drawn(shot(3), shot(5))]],
  [
    'an intro and then black',
    false,
    () => [drawn(shot(3), shot(4)), [...drawn(shot(3)), ...black()]],
  ],
  ['a black screen', false, () => [black(), black()]],
])('counts %s as a copy: %s', async (_name, expected, make) => {
  const [a, b] = await Promise.all(make().map((frames) => fingerprintOf(Buffer.concat(frames))));
  expect([isCopy(a, b), isCopy(b, a)]).toEqual([expected, expected]);
});

it('queues a copy that is down only while its author is banned', async () => {
  const clip = await filmed(7);
  const [original, copy] = [await post(clip.bytes), await post(clip.as('-vf hflip'))];
  await world.operator.call(moderationRoutes.decide, {
    params: { targetType: 'profile', targetId: copy.author.user.id },
    body: { decision: 'remove', reason: 'احتيال' },
  });
  await decide(original, 'remove');
  await expect.poll(() => groundsOf(copy)).toEqual(['same_file']);
});
