import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import type { PersonalData } from '../../core/identity/public';
import { deleteMedia } from '../../core/media/public';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import { changeComment } from './commentCounts';
import { addToFollowers } from './creators';
import { dropFromFeeds } from './lifecycle';
import { addToCount } from './reactions';

/** Time enough for an operator to read what was reported and then deleted. */
const DELETED_LIFE_MS = 30 * DAY_MS;

export async function purgeDeleted({ db, clock }: Context): Promise<void> {
  const cutoff = fromNow(clock, -DELETED_LIFE_MS);
  await db.deleteFrom('videoComments').where('deletedAt', '<', cutoff).execute();
  await db.transaction().execute(async (trx) => {
    const videos = await trx
      .deleteFrom('videos')
      .where('deletedAt', '<', cutoff)
      .returning('mediaId')
      .execute();
    await deleteMedia(
      clock,
      trx,
      videos.map(({ mediaId }) => mediaId),
    );
  });
}

async function hideEverything(context: Context, trx: Db, userId: string): Promise<void> {
  const deletedAt = context.clock.now();
  const videos = await trx
    .updateTable('videos')
    .set({ deletedAt })
    .where((eb) => eb.and({ authorId: userId, deletedAt: null }))
    .returning('id')
    .execute();
  await dropFromFeeds(
    context,
    trx,
    videos.map(({ id }) => id),
  );
  const comments = await trx
    .selectFrom('videoComments')
    .select('id')
    .where((eb) => eb.and({ authorId: userId, deletedAt: null }))
    .orderBy('videoId')
    .execute();
  for (const { id } of comments) await changeComment(context, trx, id, { deletedAt });
}

async function eraseEverything(context: Context, trx: Db, userId: string): Promise<void> {
  await hideEverything(context, trx, userId);
  await trx.deleteFrom('videos').where('authorId', '=', userId).execute();
  await trx.deleteFrom('videoComments').where('authorId', '=', userId).execute();
  await trx
    .updateTable('videoComments')
    .set({ replyToUserId: null })
    .where('replyToUserId', '=', userId)
    .execute();
  await trx.deleteFrom('videoViews').where('userId', '=', userId).execute();
  const likes = await trx
    .deleteFrom('videoLikes')
    .where('userId', '=', userId)
    .returning('videoId')
    .execute();
  for (const { videoId } of likes) await addToCount(trx, videoId, 'likes', -1);
  const followed = await trx
    .deleteFrom('follows')
    .where('followerId', '=', userId)
    .returning('creatorId')
    .execute();
  for (const { creatorId } of followed) await addToFollowers(trx, creatorId, -1);
  await trx.deleteFrom('follows').where('creatorId', '=', userId).execute();
  await trx.deleteFrom('creators').where('userId', '=', userId).execute();
}

export function videoData(context: Context): PersonalData {
  return {
    section: 'videos',
    tables: {
      videos: 'erased',
      videoLikes: 'erased',
      videoViews: 'erased',
      videoComments: 'erased',
      follows: 'erased',
      creators: 'erased',
    },
    export: async (db, userId) => ({
      videos: await db.selectFrom('videos').selectAll().where('authorId', '=', userId).execute(),
      comments: await db
        .selectFrom('videoComments')
        .selectAll()
        .where('authorId', '=', userId)
        .execute(),
      likes: await db.selectFrom('videoLikes').selectAll().where('userId', '=', userId).execute(),
      watched: await db.selectFrom('videoViews').selectAll().where('userId', '=', userId).execute(),
      following: await db
        .selectFrom('follows')
        .selectAll()
        .where('followerId', '=', userId)
        .execute(),
    }),
    hide: (trx, userId) => hideEverything(context, trx, userId),
    erase: (trx, userId) => eraseEverything(context, trx, userId),
  };
}
