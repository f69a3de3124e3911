import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { expect, test } from 'vitest';
import { ModerationDesk, TRANSCODING_WAIT } from '../../testing/moderation';
import { postedVideo } from '../../testing/videos';
import { outcome, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();
const desk = new ModerationDesk(world);
const edit = (author, { id }, body) => author.call(videoRoutes.update, { params: { id }, body });

test('an operator sees the cover that viewers see', async () => {
  const author = await world.citizen();
  const video = await desk.video(author);
  const cover = async () => (await author.call(videoRoutes.one, { params: video })).posterUrl;
  await edit(author, video, { coverMs: 500 });
  await expect.poll(cover, TRANSCODING_WAIT).not.toBe(video.posterUrl);
  await desk.crowdReport(1, video);
  expect((await desk.file(video)).evidence[0].posterUrl).toContain(await cover());
});

test('a suspended author can turn comments off, but not change the cover', async () => {
  const author = await world.citizen();
  const video = await postedVideo(world, author);
  await world.operator.call(moderationRoutes.sanction, {
    params: author.user,
    body: { kind: 'suspension', days: 1, reason: 'إساءة متكررة' },
  });
  expect(await outcome(edit(author, video, { coverMs: 500 }))).toMatchObject({ code: 'suspended' });
  expect(await edit(author, video, { allowsComments: false })).toMatchObject({ coverMs: null });
});

test('edits have a limit, so that nobody can fill the queue of covers', async () => {
  const author = await world.citizen();
  const video = await postedVideo(world, author);
  const edits = Array.from({ length: 31 }, () => edit(author, video, { allowsComments: false }));
  expect(await tally(edits)).toEqual({ ok: 30, rate_limited: 1 });
});

test('a video that is deleted as it is reported keeps its evidence', async () => {
  for (let round = 0; round < 5; round++) {
    const [author, reporter] = [await world.citizen(), await world.citizen()];
    const { id } = await postedVideo(world, author);
    const target = { targetType: 'video', targetId: id } as const;
    const [reported] = await Promise.allSettled([
      desk.report(reporter, target),
      author.call(videoRoutes.remove, { params: { id } }),
    ]);
    if (reported.status === 'rejected')
      expect(reported.reason).toMatchObject({ code: 'not_found' });
    else expect((await desk.file(target)).evidence).toHaveLength(1);
  }
});
