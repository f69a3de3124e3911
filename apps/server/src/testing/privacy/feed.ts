import { forYouRoutes } from '@lcs/contracts/api/forYou';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { foldCounts } from '../../features/videos/counts';
import { samplePhoto } from '../photo';
import type { Actor, World } from '../world';

/** Leaves her traces in the feed's tables. Answers the address of her profile photo. */
export async function watchAndIntroduce(
  world: World,
  her: Actor,
  friend: Actor,
  friendsVideoId: string,
  bio: string,
): Promise<string> {
  const params = { id: friendsVideoId };
  await her.call(videoRoutes.feed, { query: { from: 'for_you', limit: 1 } });
  await her.call(videoRoutes.view, { params, body: {} });
  await her.call(videoRoutes.save, { params, body: { isSaved: true } });
  await her.call(forYouRoutes.mute, { params: friend.user, body: { isMuted: true } });
  for (const { id } of (await her.call(videoRoutes.mine)).items)
    await friend.call(videoRoutes.view, { params: { id }, body: {} });
  await foldCounts(world.context);
  const { id: photoId } = await her.upload('avatar', await samplePhoto());
  const { photo } = await her.call(peopleRoutes.introduce, { body: { bio, photoId } });
  return photo?.url ?? '';
}
