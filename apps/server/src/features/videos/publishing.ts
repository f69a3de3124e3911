import { videoRoutes } from '@lcs/contracts/api/videos';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import type { Context } from '../../context';
import { assertMayPost, findUser } from '../../core/identity/public';
import { attachMedia, deleteMedia, discardUpload, setMediaPublic } from '../../core/media/public';
import { findCase, lockCase, screenText } from '../../core/moderation/public';
import { lockName, searchText } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { dropFromFeeds } from './lifecycle';
import { findVideo, lockVideo, toVideo, type VideoRow } from './reading';
import { changeCover } from './transcoding/cover';
import { startTranscoding } from './transcoding/queue';

const POSTS = { max: 30, perSec: 600 };
/** Each new cover is a run of ffmpeg, and a file that is kept for a day. */
const EDITS = { max: 30, perSec: 600 };
/** Folding spells out signs such as ﷺ, and the result must fit an index entry. */
const MAX_SEARCHED_LENGTH = 800;

function searchedText(caption: string): string {
  return searchText(caption).slice(0, MAX_SEARCHED_LENGTH);
}

/** The case is locked before the row, in the order that a report takes. */
async function lockOwnVideo(trx: Db, userId: string, videoId: string): Promise<VideoRow> {
  await lockCase(trx, { targetType: 'video', targetId: videoId });
  const video = await lockVideo(trx, videoId);
  if (!video || video.deletedAt) throw notFound();
  if (video.authorId !== userId) throw video.isListed ? new Refusal('forbidden') : notFound();
  return video;
}

/** The id of the video that an upload became, if any. Nobody else can post it meanwhile. */
async function lockPostOf(trx: Db, authorId: string, mediaId: string): Promise<string | undefined> {
  await lockName(trx, `video:${mediaId}`);
  const video = await trx
    .selectFrom('videos')
    .select('id')
    .where((eb) => eb.and({ mediaId, authorId, deletedAt: null }))
    .executeTakeFirst();
  return video?.id;
}

/** Posting the same upload again, after a lost reply, gives the first video's id. */
async function postVideo(
  context: Context,
  trx: Db,
  authorId: string,
  { mediaId, caption, topic = 'other', allowsComments, ...cut }: BodyOf<typeof videoRoutes.create>,
): Promise<string> {
  const { clock } = context;
  const firstId = await lockPostOf(trx, authorId, mediaId);
  if (firstId) return firstId;

  await assertMayPost(clock, trx, authorId);
  await attachMedia(trx, { ownerId: authorId, purpose: 'video', ids: [mediaId], field: 'mediaId' });
  const id = newId();
  const { city } = await findUser(trx, authorId);
  await trx
    .insertInto('videos')
    .values({
      id,
      authorId,
      mediaId,
      caption,
      search: searchedText(caption),
      topic,
      city,
      allowsComments,
      createdAt: clock.now(),
    })
    .execute();
  await screenText(context, trx, { targetType: 'video', targetId: id, authorId, text: caption });
  await startTranscoding(context, trx, { videoId: id, mediaId }, cut);
  return id;
}

/** An edit changes no status, so it lifts no hiding. */
async function editVideo(
  context: Context,
  trx: Db,
  video: VideoRow,
  change: BodyOf<typeof videoRoutes.update>,
): Promise<void> {
  const { id, authorId } = video;
  const {
    caption = video.caption,
    topic = video.topic,
    allowsComments = video.allowsComments,
  } = change;
  const isReworded = caption !== video.caption;
  const hasNewCover = (change.coverMs ?? video.coverMs) !== video.coverMs;
  if (isReworded || hasNewCover || topic !== video.topic)
    await assertMayPost(context.clock, trx, authorId);
  await trx
    .updateTable('videos')
    .set({ caption, search: searchedText(caption), topic, allowsComments })
    .where('id', '=', id)
    .execute();
  if (change.coverMs !== undefined) await changeCover(context, trx, id, change.coverMs);
  if (isReworded)
    await screenText(context, trx, { targetType: 'video', targetId: id, authorId, text: caption });
}

async function deleteVideo(context: Context, trx: Db, video: VideoRow): Promise<void> {
  const { clock } = context;
  const { id, mediaId, isListed } = video;
  await trx.updateTable('videos').set({ deletedAt: clock.now() }).where('id', '=', id).execute();
  const review = await findCase(trx, { targetType: 'video', targetId: id });
  // Else deleting a reported video would leave its operator, or its appeal, nothing to judge.
  if (review?.openedAt || review?.visibility === 'removed')
    await setMediaPublic(trx, [mediaId], false);
  else await deleteMedia(clock, trx, [mediaId]);
  if (isListed) await dropFromFeeds(context, trx, [id]);
}

/** A post that is still on its way finds its upload gone, so the order of the two does not matter. */
async function withdrawUpload(
  context: Context,
  trx: Db,
  ownerId: string,
  mediaId: string,
): Promise<void> {
  const videoId = await lockPostOf(trx, ownerId, mediaId);
  if (videoId) return deleteVideo(context, trx, await lockOwnVideo(trx, ownerId, videoId));
  await discardUpload(context.clock, trx, { id: mediaId, ownerId, purpose: 'video' });
}

/** What an author does with their own videos. */
export function addPublishing(context: Context): void {
  const { http, db } = context;

  http.handle(
    videoRoutes.create,
    ({ viewer, body }) =>
      db.transaction().execute(async (trx) => {
        const id = await postVideo(context, trx, viewer.id, body);
        return toVideo(context, await findVideo(trx, viewer, id));
      }),
    { limit: POSTS },
  );

  http.handle(
    videoRoutes.update,
    ({ viewer, params: { id }, body }) =>
      db.transaction().execute(async (trx) => {
        await editVideo(context, trx, await lockOwnVideo(trx, viewer.id, id), body);
        return toVideo(context, await findVideo(trx, viewer, id));
      }),
    { limit: EDITS },
  );

  http.handle(videoRoutes.remove, ({ viewer, params: { id } }) =>
    db.transaction().execute(async (trx) => {
      await deleteVideo(context, trx, await lockOwnVideo(trx, viewer.id, id));
      return {};
    }),
  );

  http.handle(videoRoutes.withdraw, ({ viewer, params: { id } }) =>
    db.transaction().execute(async (trx) => {
      await withdrawUpload(context, trx, viewer.id, id);
      return {};
    }),
  );
}
