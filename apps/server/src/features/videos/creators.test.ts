import { creatorRoutes } from '@lcs/contracts/api/creators';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { expect, test } from 'vitest';
import { findCase } from '../../core/moderation/public';
import { samplePhoto } from '../../testing/photo';
import { postedVideo } from '../../testing/videos';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const download = async (url) => (await fetch(world.origin + url)).status;
const decide = (params, decision) =>
  world.operator.call(moderationRoutes.decide, {
    params,
    body: { decision, reason: 'بعد المراجعة' },
  });

test('an edit is found by its new words, is screened, and lifts no removal', async () => {
  const [author, other] = [await world.citizen(), await world.citizen()];
  const params = await postedVideo(world, author, { caption: 'قديم' });
  const edit = (body, actor = author) => actor.call(videoRoutes.update, { params, body });
  const found = async (q) => (await other.call(videoRoutes.feed, { query: { q } })).items.length;
  const target = { targetType: 'video', targetId: params.id } as const;
  await world.operator.call(moderationRoutes.addWord, { body: { word: 'احتيال' } });

  expect(await edit({ caption: 'زيتون', topic: 'skills' })).toMatchObject({
    caption: 'زيتون',
    topic: 'skills',
    allowsComments: true,
  });
  expect([await found('قديم'), await found('زيتون'), (await edit({})).caption]).toEqual([
    0,
    1,
    'زيتون',
  ]);
  expect(await outcome(edit({ caption: 'x' }, other))).toMatchObject({ code: 'forbidden' });
  await edit({ caption: 'احتيال' });
  expect(await findCase(world.context.db, target)).toMatchObject({
    text: 'احتيال',
    grounds: ['word_list'],
  });
  await decide(target, 'remove');
  expect(await edit({ caption: 'بريء' })).toMatchObject({ status: 'removed' });
});

test('search finds people with live videos, and nobody else', async () => {
  const [creator, quiet] = [
    await world.citizen({ name: 'إيناس الورفلي' }),
    await world.citizen({ name: 'إيناس سالم' }),
  ];
  await postedVideo(world, creator);
  expect((await quiet.call(creatorRoutes.search, { query: { q: 'ايناس' } })).items).toMatchObject([
    { id: creator.user.id, videos: 1 },
  ]);
  await creator.call(identityRoutes.updateMe, { body: { name: 'رقية الورفلي' } });
  const found = async (q) => (await quiet.call(creatorRoutes.search, { query: { q } })).items;
  expect(await found('رقيه')).toMatchObject([{ id: creator.user.id }]);
  expect(await found('ايناس')).toEqual([]);
  expect(await found('🌴')).toEqual([]);
});

test('new followers make one notice, and a notice says which video it is about', async () => {
  const [creator, one, other] = [
    await world.citizen(),
    await world.citizen(),
    await world.citizen(),
  ];
  await postedVideo(world, creator, { caption: 'غرس النخيل' });
  for (const [fan, isFollowing] of [
    [one, true],
    [one, false],
    [one, true],
    [other, true],
  ])
    await fan.call(creatorRoutes.follow, { params: creator.user, body: { isFollowing } });
  expect((await creator.call(noticeRoutes.list)).items).toMatchObject([
    { kind: 'followers_new', params: { count: 2 } },
    { kind: 'video_live', params: { about: 'غرس النخيل' } },
  ]);
});

test('a shared link plays for a stranger, keeps a caption as text, and dies with the video', async () => {
  const author = await world.citizen();
  const video = await postedVideo(world, author, { caption: '"><script>alert(1)</script>' });
  const page = await (await fetch(`${world.origin}/watch/${video.id}`)).text();
  expect(page).toContain(`<meta property="og:image" content="${world.origin}${video.posterUrl}">`);
  expect(page).toContain(`<video src="${video.url}"`);
  expect(page).not.toContain('<script>');
  await author.call(videoRoutes.remove, { params: video });
  const gone = await fetch(`${world.origin}/watch/${video.id}`, {
    headers: { accept: 'text/html', 'accept-language': 'en' },
  });
  expect([gone.status, await gone.text()]).toEqual([
    404,
    expect.stringContaining('no longer available'),
  ]);
});

test('a photo shows beside the name, and reports hide it without touching the bio or the account', async () => {
  const [owner, ...others] = await Promise.all([1, 2, 3, 4].map(() => world.citizen()));
  const video = await postedVideo(world, owner);
  const upload = async () => (await owner.upload('avatar', await samplePhoto())).id;
  const introduce = (body) => owner.call(peopleRoutes.introduce, { body });
  const shownPhoto = async () =>
    (await others[0].call(videoRoutes.one, { params: video })).author.photoUrl;
  const body = { bio: 'نجّار من غريان', photoId: await upload() };
  const { photo, bio } = await introduce(body);
  expect(await introduce(body)).toEqual({ photo, bio });
  expect([await shownPhoto(), await download(photo.url)]).toEqual([photo.url, 200]);
  expect(await outcome(others[0].call(peopleRoutes.introduce, { body }))).toMatchObject({
    code: 'invalid',
    field: 'photoId',
  });

  const target = { targetType: 'introduction', targetId: photo.id };
  for (const other of others)
    await other.call(reportRoutes.create, { body: { ...target, reason: 'abuse' } });
  expect([await shownPhoto(), await download(photo.url)]).toEqual([undefined, 404]);
  expect(await others[0].call(peopleRoutes.profile, { params: owner.user })).toMatchObject({
    photo: null,
    bio,
  });
  expect(await outcome(introduce({ photoId: await upload() }))).toMatchObject({
    code: 'introduction_in_review',
  });

  await decide(target, 'remove');
  const next = (await introduce({ photoId: await upload() })).photo;
  await decide(target, 'restore');
  expect([await shownPhoto(), await download(photo.url)]).toEqual([next.url, 404]);
  await decide({ targetType: 'profile', targetId: owner.user.id }, 'remove');
  expect(await download(next.url)).toBe(404);
});
