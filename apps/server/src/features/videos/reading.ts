import type { Video } from '@lcs/contracts/api/videos';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { notBlocked, personIn } from '../../core/identity/public';
import { publicUrl, signedUrl } from '../../core/media/public';
import type { Db, Tables } from '../../platform/database/tables';
import type { Viewer, WithDates } from '../../platform/http/handler';
import { commentsHiddenFrom } from './commentCounts';

export type VideoRow = Selectable<Tables['videos']>;
type Counts = Pick<Video, 'likes' | 'views' | 'comments'>;
export type SeenVideo = VideoRow &
  Pick<Video, 'author' | 'isLiked' | 'isSaved' | 'isFollowing' | 'gifts'> & { counts: Counts };

/** Written bare, as the partial indexes are, so that the planner matches them. */
export const IS_LISTED = sql<boolean>`is_listed`;

export function isFollowedBy(viewerId: string, column: string): RawBuilder<boolean> {
  return sql<boolean>`coalesce((select true from follows
    where follower_id = ${viewerId} and creator_id = ${sql.ref(column)}), false)`;
}

export function isMutedBy(viewerId: string, column: string): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(column)} in (select creator_id from muted_creators where user_id = ${viewerId}))`;
}

/** The stored counts and the changes that wait to join them, so that a reply is never behind. */
function countsFor(viewerId: string): RawBuilder<Counts> {
  return sql<Counts>`(select json_build_object(
      'likes', videos.likes + coalesce(sum(change.likes), 0),
      'views', videos.views + coalesce(sum(change.views), 0),
      'comments', videos.comments + coalesce(sum(change.comments), 0) - ${commentsHiddenFrom(viewerId)})
    from count_changes change where change.video_id = videos.id)`;
}

const GIFTS = sql<Video['gifts']>`(select
    coalesce(json_agg(json_build_object('giftId', gift_id, 'count', total) order by total desc, gift_id desc), '[]')
  from (select gift_id, sum(count) total from (
    select gift_id, count from video_gifts where video_id = videos.id
    union all select gift_id, quantity from count_changes where video_id = videos.id and gift_id is not null
  ) sent group by gift_id) kinds)`;

/** Videos with what one viewer has to do with each. */
export function videosSeenBy(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'videos', SeenVideo> {
  // As `exists`, the planner may read all of a viewer's likes to answer for one page.
  const isKeptIn = (
    table: string,
  ): RawBuilder<boolean> => sql<boolean>`coalesce((select true from ${sql.table(table)}
    where user_id = ${viewerId} and video_id = videos.id), false)`;
  return db
    .selectFrom('videos')
    .selectAll('videos')
    .select([
      personIn('videos.authorId').as('author'),
      isKeptIn('videoLikes').as('isLiked'),
      isKeptIn('videoSaves').as('isSaved'),
      countsFor(viewerId).as('counts'),
      GIFTS.as('gifts'),
      isFollowedBy(viewerId, 'videos.authorId').as('isFollowing'),
    ]);
}

export function toVideo<Row extends SeenVideo>(
  context: Context,
  row: Row,
): Omit<Row, 'renditions'> & WithDates<Video> {
  const urlOf = (name: string): string =>
    row.isListed ? publicUrl(row.mediaId, name) : signedUrl(context, row.mediaId, name);
  const renditions = row.renditions.map(({ name, head, ...size }) => ({
    ...size,
    url: urlOf(name),
    headUrl: head && urlOf(head),
  }));
  const url = renditions.at(-1)?.url ?? null;
  return { ...row, ...row.counts, renditions, url, posterUrl: url && urlOf(row.poster) };
}

/** A live video for anyone that its author has not blocked; any status for its author and staff. */
export function findVideo(db: Db, viewer: Viewer, videoId: string): Promise<SeenVideo> {
  return videosSeenBy(db, viewer.id)
    .where('id', '=', videoId)
    .where('deletedAt', 'is', null)
    .$if(!viewer.desks.includes('moderation'), (query) =>
      query
        .where((eb) => eb.or([IS_LISTED, eb('authorId', '=', viewer.id)]))
        .where(notBlocked(viewer.id, 'authorId')),
    )
    .executeTakeFirstOrThrow(notFound);
}

/** A video that this user may like, comment on or send a gift to. */
export function liveVideo(
  db: Db,
  userId: string,
  videoId: string,
): SelectQueryBuilder<Tables, 'videos', VideoRow> {
  return db
    .selectFrom('videos')
    .selectAll()
    .where('id', '=', videoId)
    .where(IS_LISTED)
    .where(notBlocked(userId, 'authorId'));
}

/** Makes changes to one video take turns. */
export function lockVideo(trx: Db, videoId: string): Promise<VideoRow | undefined> {
  return trx
    .selectFrom('videos')
    .selectAll()
    .where('id', '=', videoId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Those of these videos that are still live, in the order given. */
export async function videosInOrder(
  context: Context,
  viewerId: string,
  ids: string[],
): Promise<WithDates<Video>[]> {
  const rows = await videosSeenBy(context.db, viewerId)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  return rows
    .filter((row) => row.isListed)
    .toSorted((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .map((row) => toVideo(context, row));
}
