import type { FeedQuery, Video } from '@lcs/contracts/api/videos';
import type { Page } from '@lcs/contracts/fields';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notBlocked } from '../../core/identity/public';
import { secondsUntil } from '../../platform/clock';
import { matchesSearch } from '../../platform/database/queries';
import type { WithDates } from '../../platform/http/handler';
import { countCall } from '../../platform/http/rateWindows';
import { readForYou } from './forYou/page';
import { readKept } from './kept';
import { IS_LISTED, isMutedBy, toVideo, videosSeenBy } from './reading';

/**
 * The cursor is the `liveId` of the last video sent. A video that goes live later, however early
 * it was posted, sorts above every cursor, so pages have no repeats and no gaps.
 */
async function readLatest(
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
  else if (!q) newest = newest.where(sql<boolean>`not ${isMutedBy(viewerId, 'authorId')}`);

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

/** Each is stored for a day, so that paging never repeats. */
const MAX_RANKED_PAGES_A_MINUTE = 600;
const FILTERS = ['q', 'city', 'topic', 'authorId'] as const;

export async function readFeed(
  context: Context,
  viewerId: string,
  query: FeedQuery,
): Promise<Page<WithDates<Video>>> {
  const { from } = query;
  if (!from || from === 'everyone' || from === 'following')
    return readLatest(context, viewerId, query);
  const filter = FILTERS.find((name) => query[name]);
  if (filter) throw invalid(filter, 'bad_value');
  if (from !== 'for_you') return readKept(context, viewerId, from, query);
  const { db, clock } = context;
  const { calls, endsAt } = await countCall(db, clock, `for you ${viewerId}`, MINUTE_MS);
  if (calls > MAX_RANKED_PAGES_A_MINUTE)
    throw new Refusal('rate_limited', { retryAfterSec: secondsUntil(clock, endsAt) });
  return readForYou(context, viewerId, query);
}
