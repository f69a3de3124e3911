import { randomUUID } from 'node:crypto';
import { commentRoutes } from '@lcs/contracts/api/comments';
import { creatorRoutes } from '@lcs/contracts/api/creators';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { BANNED_UNTIL } from '@lcs/contracts/rules/moderation';
import { expect, test } from 'vitest';
import stored from '../../recovery/release1/facts.json';
import { release1World } from '../../testing/release1';

const { huda, salma, omar, tarek } = stored.people;
const params = { id: stored.liveVideo };
const bannedVideo = randomUUID();

/** On Huda's video, as the first release would have stored it: she has blocked Salma, and Tarek is banned. */
const HISTORY = `
  insert into blocks values ('${huda.id}', '${salma.id}', now());
  update users set suspended_until = '${BANNED_UNTIL.toISOString()}' where id = '${tarek.id}';
  insert into video_comments (id, video_id, author_id, text, replies, created_at)
    values ('${omar.id}', '${params.id}', '${omar.id}', 'سؤال', 1, now()), ('${salma.id}', '${params.id}', '${salma.id}', 'إساءة', 0, now());
  insert into video_comments (id, video_id, parent_id, author_id, text, created_at)
    values ('${tarek.id}', '${params.id}', '${omar.id}', '${tarek.id}', 'إعلان', now());
  insert into follows select id, '${huda.id}', now() from users where id in ('${salma.id}', '${omar.id}', '${tarek.id}');
  update creators set followers = 3 where user_id = '${huda.id}';
  insert into video_views values ('${omar.id}', '${params.id}');
  update videos set comments = 3, views = 1 where id = '${params.id}';
  update gift_sends set context = 'video:${params.id}' where to_id = '${huda.id}';
  insert into videos (id, author_id, media_id, caption, search, topic, status, live_id, created_at)
    values ('${bannedVideo}', '${tarek.id}', '${bannedVideo}', '', '', 'other', 'live', '${bannedVideo}', now());`;

const world = release1World(HISTORY);

test("the first release's videos gain heads and gifts, and its blocks and bans take effect", async () => {
  await world.advance(0);
  const [viewer, creator] = [omar, huda].map(({ token }) => world.withToken(token));

  const { items } = await viewer.call(videoRoutes.feed, { query: { from: 'liked' } });
  expect(items).toMatchObject([
    { ...params, likes: 1, views: 1, comments: 1, gifts: [{ count: 1 }] },
  ]);
  expect((await fetch(world.origin + items[0].renditions[0].headUrl)).status).toBe(200);
  expect((await viewer.call(commentRoutes.list, { params })).items).toMatchObject([
    { text: 'سؤال', replies: 0 },
  ]);
  expect(await viewer.call(creatorRoutes.one, { params: huda })).toMatchObject({ followers: 1 });
  expect(await creator.call(creatorRoutes.week)).toMatchObject({ earned: huda.giftBalance });
  expect((await world.withToken(tarek.token).call(videoRoutes.mine)).items).toMatchObject([
    { status: 'removed' },
  ]);
});
