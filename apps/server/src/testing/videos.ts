import { videoRoutes, type Video, type VideoTopic } from '@lcs/contracts/api/videos';
import type { Context } from '../context';
import { POSTER_FILE, writeMedia } from '../core/media/public';
import type { Actor } from '../demo/cast';
import { publishVideo } from '../features/videos/lifecycle';
import { searchText } from '../platform/database/queries';
import { newId } from '../platform/ids';

type World = { context: Context };

const RENDITION = { name: '360.mp4', width: 360, height: 640 };

interface Post {
  caption?: string;
  topic?: VideoTopic;
}

/** A `processing` video with files but no task, for tests that have no need of ffmpeg. */
export async function waitingVideo(
  { context }: World,
  { user }: Actor,
  { caption = 'درس قصير', topic = 'other' }: Post = {},
): Promise<string> {
  const [id, mediaId, createdAt] = [newId(), newId(), context.clock.now()];
  for (const name of [RENDITION.name, POSTER_FILE])
    await writeMedia(context, mediaId, name, Buffer.from(name));
  await context.db
    .insertInto('media')
    .values({
      id: mediaId,
      ownerId: user.id,
      purpose: 'video',
      name: RENDITION.name,
      bytes: 1,
      sha256: mediaId,
      isAttached: true,
      createdAt,
    })
    .execute();
  await context.db
    .insertInto('videos')
    .values({
      id,
      mediaId,
      authorId: user.id,
      caption,
      search: searchText(caption),
      topic,
      city: user.city,
      createdAt,
    })
    .execute();
  return id;
}

export function finishProcessing({ context }: World, videoId: string): Promise<void> {
  return publishVideo(context, videoId, {
    durationSec: 5,
    placeholder: null,
    renditions: [RENDITION],
  });
}

export async function postedVideo(world: World, author: Actor, post?: Post): Promise<Video> {
  const id = await waitingVideo(world, author, post);
  await finishProcessing(world, id);
  return author.call(videoRoutes.one, { params: { id } });
}
