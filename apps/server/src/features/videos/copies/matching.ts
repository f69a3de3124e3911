import type { Visibility } from '@lcs/contracts/api/content';
import type { Context } from '../../../context';
import { openCopyCase } from '../../../core/moderation/public';
import type { Db } from '../../../platform/database/tables';
import type { Queue } from '../../../platform/tasks';
import { lockVideo, type VideoRow } from '../reading';
import type { Fingerprint } from './fingerprint';
import { findLike, saveFingerprint, toFingerprint } from './search';

export const COPY_SEARCHES: Queue<{ videoId: string }> = {
  name: 'video-copies',
  timeLimitSec: 900,
  isHeavy: true,
};

async function isCopyOfRemoved(db: Db, videoId: string): Promise<boolean> {
  const original = await db
    .selectFrom('videoCopies')
    .innerJoin('fingerprints', 'fingerprints.videoId', 'originalId')
    .select('originalId')
    .where((eb) => eb.and({ 'videoCopies.videoId': videoId, isRemoved: true }))
    .executeTakeFirst();
  return original !== undefined;
}

/** Queues a copy that people can already see. One that is not yet live is held as it would go. */
function noteCopy(context: Context, videoId: string, originalId: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const video = await lockVideo(trx, videoId);
    if (!video || video.deletedAt || videoId === originalId) return;
    const isNews = await trx
      .insertInto('videoCopies')
      .values({ videoId, originalId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('videoId')
      .executeTakeFirst();
    // Staff are asked once about each pair, so a copy that they let stand stays.
    if (
      isNews &&
      (['live', 'hidden'].includes(video.status) || video.isDownByBan) &&
      (await isCopyOfRemoved(trx, videoId))
    )
      await openCopyCase(context, trx, { targetType: 'video', targetId: videoId }, 'queue');
  });
}

/** Saves before it searches, so that a removal at the same moment finds this video, or it that. */
export async function recordFingerprint(
  context: Context,
  videoId: string,
  fingerprint: Fingerprint,
): Promise<void> {
  const { db, tasks } = context;
  if (await saveFingerprint(db, videoId, fingerprint))
    return tasks.add(db, COPY_SEARCHES, { videoId });
  for (const originalId of await findLike(db, fingerprint, 'removed'))
    await noteCopy(context, videoId, originalId);
}

/** True for a copy of a removed video: a case is then open, and the caller hides the video. */
export async function holdIfCopy(context: Context, trx: Db, { id }: VideoRow): Promise<boolean> {
  if (!(await isCopyOfRemoved(trx, id))) return false;
  await openCopyCase(context, trx, { targetType: 'video', targetId: id }, 'hold');
  return true;
}

/** Follows an operator's decision about a video, in its transaction. */
export async function noteVerdict(
  { tasks }: Context,
  trx: Db,
  videoId: string,
  visibility: Visibility,
): Promise<void> {
  if (visibility === 'hidden') return;
  const isRemoved = visibility === 'removed';
  await trx
    .insertInto('fingerprints')
    .values({ videoId, isRemoved })
    .onConflict((conflict) => conflict.column('videoId').doUpdateSet({ isRemoved }))
    .execute();
  if (isRemoved) await tasks.add(trx, COPY_SEARCHES, { videoId });
}

export async function queueCopiesOf(context: Context, originalId: string): Promise<void> {
  const original = await context.db
    .selectFrom('fingerprints')
    .select('frames')
    .where((eb) => eb.and({ videoId: originalId, isRemoved: true }))
    .executeTakeFirst();
  if (!original?.frames) return;
  for (const videoId of await findLike(context.db, toFingerprint(original.frames), 'standing'))
    await noteCopy(context, videoId, originalId);
}
