import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { PersonalData } from '../../core/identity/public';
import { deleteMedia } from '../../core/media/public';
import { needsNoJudging } from '../../core/moderation/public';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import { changeComments } from './commentCounts';
import { endFollows } from './creators';
import { forgetHistory } from './forYou/steering';
import { dropFromFeeds } from './lifecycle';

/** Time enough for an operator to read what was reported and then deleted. */
const DELETED_LIFE_MS = 30 * DAY_MS;

export async function purgeDeleted({ db, clock }: Context): Promise<void> {
  const cutoff = fromNow(clock, -DELETED_LIFE_MS);
  await db.deleteFrom('videoComments').where('deletedAt', '<', cutoff).execute();
  await db.transaction().execute(async (trx) => {
    const videos = await trx
      .deleteFrom('videos')
      .where('deletedAt', '<', cutoff)
      .where(needsNoJudging(clock, 'video', 'videos.id'))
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
  await changeComments(trx, sql`author_id = ${userId} and deleted_at is null`, { deletedAt });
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
  await forgetHistory(trx, userId);
  await sql`with unliked as (delete from video_likes where user_id = ${userId} returning video_id)
    insert into count_changes (creator_id, video_id, likes)
    select author_id, id, -1 from unliked join videos on id = video_id`.execute(trx);
  await endFollows(trx, sql`follower_id = ${userId} or creator_id = ${userId}`);
  await trx
    .deleteFrom('mutedCreators')
    .where((eb) => eb.or({ userId, creatorId: userId }))
    .execute();
  await trx.deleteFrom('countChanges').where('creatorId', '=', userId).execute();
  for (const table of ['videoSaves', 'creatorDays', 'creators'] as const)
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
}

export function videoData(context: Context): PersonalData {
  return {
    section: 'videos',
    tables: {
      videos: 'erased',
      videoLikes: 'erased',
      videoViews: 'erased',
      videoComments: 'erased',
      videoSaves: 'erased',
      mutedCreators: 'erased',
      feedPages: 'erased',
      creatorDays: 'erased',
      follows: 'erased',
      creators: 'erased',
    },
    export: (db, userId) => ({
      videos: db.selectFrom('videos').selectAll().where('authorId', '=', userId),
      comments: db.selectFrom('videoComments').selectAll().where('authorId', '=', userId),
      likes: db.selectFrom('videoLikes').selectAll().where('userId', '=', userId),
      saved: db.selectFrom('videoSaves').selectAll().where('userId', '=', userId),
      muted: db.selectFrom('mutedCreators').selectAll().where('userId', '=', userId),
      offered: db.selectFrom('feedPages').selectAll().where('userId', '=', userId),
      days: db.selectFrom('creatorDays').selectAll().where('userId', '=', userId),
      watched: db.selectFrom('videoViews').selectAll().where('userId', '=', userId),
      following: db.selectFrom('follows').selectAll().where('followerId', '=', userId),
    }),
    hide: (trx, userId) => hideEverything(context, trx, userId),
    erase: (trx, userId) => eraseEverything(context, trx, userId),
  };
}
