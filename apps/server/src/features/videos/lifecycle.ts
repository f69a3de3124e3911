import type { Visibility } from '@lcs/contracts/api/content';
import type { VideoFailure } from '@lcs/contracts/api/uploads';
import { FEED_TOPIC, videosGone, videoUpdated, type VideoStatus } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import { deleteMedia, setMediaPublic } from '../../core/media/public';
import { holdIfRemovedBefore } from '../../core/moderation/public';
import { notify } from '../../core/notices/public';
import { asJson } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { toChannel, toUser } from '../../platform/realtime/frames';
import { about } from './about';
import { holdIfCopy, noteVerdict } from './copies/matching';
import { lockVideo, type VideoRow } from './reading';
import { holdStanding } from './standing';
import type { RenditionFile } from './tables';

/** As many ids as fit one socket event. */
const IDS_PER_EVENT = 100;

export interface PlayableVideo {
  durationSec: number;
  placeholder: string | null;
  /** Smallest first. */
  renditions: RenditionFile[];
}

export async function dropFromFeeds({ bus }: Context, trx: Db, videoIds: string[]): Promise<void> {
  for (let start = 0; start < videoIds.length; start += IDS_PER_EVENT) {
    const ids = videoIds.slice(start, start + IDS_PER_EVENT);
    await bus.send(trx, [toChannel(FEED_TOPIC, videosGone, { ids })]);
  }
}

/** The one place where a status changes, so that files, feeds and the author always follow it. */
async function setStatus(
  context: Context,
  trx: Db,
  video: VideoRow,
  wanted: VideoStatus,
): Promise<VideoStatus> {
  const { id, authorId, mediaId, liveId } = video;
  const isDownByBan = wanted === 'live' && (await holdStanding(trx, authorId)).isBanned;
  const status = isDownByBan ? 'removed' : wanted;
  const isFirstShowing = wanted === 'live' && !liveId;
  const { isListed } = await trx
    .updateTable('videos')
    .set({
      status,
      isDownByBan,
      ...(isFirstShowing && { liveId: newId(), liveAt: context.clock.now() }),
    })
    .where('id', '=', id)
    .returning('isListed')
    .executeTakeFirstOrThrow();
  await setMediaPublic(trx, [mediaId], isListed);
  await context.bus.send(trx, [toUser(authorId, videoUpdated, { id, status })]);
  if (video.isListed && !isListed) await dropFromFeeds(context, trx, [id]);
  return status;
}

/** `setStatus` for all that a ban takes down, or that lifting it brings back. */
export async function followBan(
  context: Context,
  trx: Db,
  authorId: string,
  isBanned: boolean,
): Promise<void> {
  const status = isBanned ? 'removed' : 'live';
  const videos = await trx
    .updateTable('videos')
    .set({ status, isDownByBan: isBanned })
    .where((eb) =>
      eb.and({
        authorId,
        deletedAt: null,
        ...(isBanned ? { status: 'live' } : { isDownByBan: true }),
      }),
    )
    .returning(['id', 'mediaId'])
    .execute();
  const ids = videos.map(({ id }) => id);
  await setMediaPublic(
    trx,
    videos.map(({ mediaId }) => mediaId),
    !isBanned,
  );
  // One event makes the author's app read all their videos again.
  if (ids[0]) await context.bus.send(trx, [toUser(authorId, videoUpdated, { id: ids[0], status })]);
  if (isBanned) await dropFromFeeds(context, trx, ids);
}

/** Runs once a video's first outcome is known; a repeated task or a deleted video changes nothing. */
function settle(
  { db }: Context,
  videoId: string,
  apply: (trx: Db, video: VideoRow) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const video = await lockVideo(trx, videoId);
    if (video && !video.deletedAt && !video.failure && video.renditions.length === 0)
      await apply(trx, video);
  });
}

async function isHeld(context: Context, trx: Db, video: VideoRow): Promise<boolean> {
  if (await holdIfCopy(context, trx, video)) return true;
  const { id: targetId, authorId, mediaId } = video;
  const { sha256 } = await trx
    .selectFrom('media')
    .select('sha256')
    .where('id', '=', mediaId)
    .executeTakeFirstOrThrow();
  return holdIfRemovedBefore(context, trx, { targetType: 'video', targetId, authorId, sha256 });
}

/** A video that moderation took down while it was processing keeps its files, and stays down. */
export function publishVideo(
  context: Context,
  videoId: string,
  { durationSec, placeholder, renditions }: PlayableVideo,
): Promise<void> {
  return settle(context, videoId, async (trx, video) => {
    await trx
      .updateTable('videos')
      .set({
        durationSec: Math.max(1, Math.round(durationSec)),
        placeholder,
        renditions: asJson(renditions),
      })
      .where('id', '=', videoId)
      .execute();
    if (video.status !== 'processing') return;
    const wanted = (await isHeld(context, trx, video)) ? 'hidden' : 'live';
    if ((await setStatus(context, trx, video, wanted)) !== 'live') return;
    await notify(context, trx, {
      userId: video.authorId,
      kind: 'video_live',
      params: about(video.caption),
      link: links.video(videoId),
    });
  });
}

/** Replaces the list, smallest first, once a further size is ready. */
export async function setRenditions(
  { db }: Context,
  videoId: string,
  renditions: RenditionFile[],
): Promise<void> {
  await db
    .updateTable('videos')
    .set({ renditions: asJson(renditions), hasHeads: false })
    .where('id', '=', videoId)
    .execute();
}

/** Does nothing to a video that can already be played. The upload itself is deleted. */
export function failVideo(context: Context, videoId: string, failure: VideoFailure): Promise<void> {
  return settle(context, videoId, async (trx, video) => {
    await trx.updateTable('videos').set({ failure }).where('id', '=', videoId).execute();
    await deleteMedia(context.clock, trx, [video.mediaId]);
    if (video.status !== 'processing') return;
    await setStatus(context, trx, video, 'failed');
    await notify(context, trx, {
      userId: video.authorId,
      kind: 'video_failed',
      params: about(video.caption),
      link: links.myVideos(),
    });
  });
}

function restoredStatus({ failure, renditions }: VideoRow): VideoStatus {
  if (failure) return 'failed';
  return renditions.length > 0 ? 'live' : 'processing';
}

export async function setVideoVisibility(
  context: Context,
  trx: Db,
  videoId: string,
  visibility: Visibility,
): Promise<void> {
  const video = await lockVideo(trx, videoId);
  await noteVerdict(context, trx, videoId, visibility);
  if (video)
    await setStatus(
      context,
      trx,
      video,
      visibility === 'live' ? restoredStatus(video) : visibility,
    );
}
