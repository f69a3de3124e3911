import type { FeedQuery, Video } from '@lcs/contracts/api/videos';
import type { Page } from '@lcs/contracts/fields';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notBlocked } from '../../core/identity/public';
import { matchesSearch } from '../../platform/database/queries';
import type { WithDates } from '../../platform/http/handler';
import { IS_LISTED, toVideo, videosSeenBy } from './reading';

/**
 * The cursor is the `liveId` of the last video sent. A video that goes live later, however early
 * it was posted, sorts above every cursor, so pages have no repeats and no gaps.
 */
export async function readFeed(
  context: Context,
  viewerId: string,
  { cursor, limit, q, city, topic, authorId, from }: FeedQuery,
): Promise<Page<WithDates<Video>>> {
  const { db } = context;
  let newest = db
    .selectFrom('videos')
    .select(['id', 'liveId'])
    .where(IS_LISTED)
    .where(matchesSearch('videos', 'search', q))
    .orderBy('liveId', 'desc')
    .limit(limit + 1);
  if (cursor) newest = newest.where('liveId', '<', cursor);
  if (city) newest = newest.where('city', '=', city);
  if (topic) newest = newest.where('topic', '=', topic);
  if (authorId) newest = newest.where('authorId', '=', authorId);

  // Merging each followed creator's newest few costs the same however many videos others post.
  const chosen =
    from === 'following'
      ? db
          .selectFrom('follows')
          .crossJoinLateral(newest.where(sql<boolean>`author_id = follows.creator_id`).as('theirs'))
          .select('theirs.id')
          .where('followerId', '=', viewerId)
          .where(notBlocked(viewerId, 'creatorId'))
          .orderBy('theirs.liveId', 'desc')
          .limit(limit + 1)
      : newest.where(notBlocked(viewerId, 'authorId')).clearSelect().select('id');

  const rows = await videosSeenBy(db, viewerId)
    .where(sql<boolean>`videos.id = any(array${chosen})`)
    .orderBy('liveId', 'desc')
    .execute();
  const page = rows.slice(0, limit);
  return {
    items: page.map((row) => toVideo(context, row)),
    nextCursor: rows.length > limit ? (page.at(-1)?.liveId ?? null) : null,
  };
}
