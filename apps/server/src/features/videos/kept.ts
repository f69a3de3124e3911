import { videoRoutes, type Video } from '@lcs/contracts/api/videos';
import type { Page, PageQuery } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notBlocked } from '../../core/identity/public';
import { paginate, PLAN_ONCE } from '../../platform/database/queries';
import type { WithDates } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { IS_LISTED, liveVideo, videosInOrder } from './reading';

const REACTIONS = { max: 120, perSec: 60 };
const TABLES = { liked: 'videoLikes', saved: 'videoSaves' } as const;
type List = keyof typeof TABLES;

/** The live videos that a viewer liked or saved, the last first. */
export async function readKept(
  context: Context,
  viewerId: string,
  list: List,
  query: PageQuery,
): Promise<Page<WithDates<Video>>> {
  const kept = context.db
    .selectFrom(TABLES[list])
    .select(['id', 'videoId'])
    .where('userId', '=', viewerId)
    .where(
      sql<boolean>`(select ${IS_LISTED} and ${notBlocked(viewerId, 'authorId')} from videos where id = video_id)`,
    );
  const { items, nextCursor } = await paginate(kept, query);
  return {
    items: await videosInOrder(
      context,
      viewerId,
      items.map(({ videoId }) => videoId),
    ),
    nextCursor,
  };
}

/** A like is counted only when its row came or went, so repeats and races cannot skew the count. */
async function keep(
  { db, clock }: Context,
  list: List,
  { userId, videoId }: { userId: string; videoId: string },
  isKept: boolean,
): Promise<void> {
  const { authorId } = await liveVideo(db, userId, videoId).executeTakeFirstOrThrow(notFound);
  const table = sql.table(TABLES[list]);
  const change = isKept
    ? sql`insert into ${table} (id, user_id, video_id, created_at)
        values (${newId()}, ${userId}, ${videoId}, ${clock.now()}) on conflict do nothing`
    : sql`delete from ${table} where user_id = ${userId} and video_id = ${videoId}`;
  const counted = sql`with changed as (${change} returning video_id)
    insert into count_changes (creator_id, video_id, likes)
    select ${authorId}, video_id, ${sql.lit(isKept ? 1 : -1)} from changed`;
  await sql`${list === 'liked' ? counted : change} ${PLAN_ONCE}`.execute(db);
}

/** Likes, which are counted, and saves, which are private. */
export function addKeeping(context: Context): void {
  const { http, db } = context;
  http.handle(
    videoRoutes.like,
    async ({ viewer, params, body: { isLiked } }) => {
      await keep(context, 'liked', { userId: viewer.id, videoId: params.id }, isLiked);
      const { likes } = await db
        .selectFrom('videos')
        .select(
          sql<number>`likes + (select coalesce(sum(likes), 0)::int from count_changes where video_id = videos.id)`.as(
            'likes',
          ),
        )
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound);
      return { isLiked, likes };
    },
    { limit: REACTIONS },
  );

  http.handle(
    videoRoutes.save,
    async ({ viewer, params, body: { isSaved } }) => {
      await keep(context, 'saved', { userId: viewer.id, videoId: params.id }, isSaved);
      return { isSaved };
    },
    { limit: REACTIONS },
  );
}
