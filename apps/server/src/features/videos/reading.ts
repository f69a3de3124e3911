import type { Video } from '@lcs/contracts/api/videos';
import type { Person } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { notBlocked, personIn } from '../../core/identity/public';
import { POSTER_FILE, publicUrl, signedUrl } from '../../core/media/public';
import type { Db, Tables } from '../../platform/database/tables';
import type { Viewer, WithDates } from '../../platform/http/handler';

export type VideoRow = Selectable<Tables['videos']>;
export type SeenVideo = VideoRow & { author: Person; isLiked: boolean; isFollowing: boolean };

/** Written bare, as the partial indexes are, so that the planner matches them. */
export const IS_LISTED = sql<boolean>`is_listed`;

export function isFollowedBy(viewerId: string, column: string): RawBuilder<boolean> {
  return sql<boolean>`coalesce((select true from follows
    where follower_id = ${viewerId} and creator_id = ${sql.ref(column)}), false)`;
}

/** Videos with what one viewer has to do with each. */
export function videosSeenBy(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'videos', SeenVideo> {
  // As `exists`, the planner may read all of a viewer's likes to answer for one page.
  const isLiked = sql<boolean>`coalesce((select true from video_likes
    where user_id = ${viewerId} and video_id = videos.id), false)`;
  return db
    .selectFrom('videos')
    .selectAll('videos')
    .select([
      personIn('videos.authorId').as('author'),
      isLiked.as('isLiked'),
      isFollowedBy(viewerId, 'videos.authorId').as('isFollowing'),
    ]);
}

export function toVideo<Row extends SeenVideo>(
  context: Context,
  row: Row,
): Omit<Row, 'renditions'> & WithDates<Video> {
  const urlOf = (name: string): string =>
    row.isListed ? publicUrl(row.mediaId, name) : signedUrl(context, row.mediaId, name);
  const renditions = row.renditions.map(({ name, ...size }) => ({ ...size, url: urlOf(name) }));
  const url = renditions.at(-1)?.url ?? null;
  return { ...row, renditions, url, posterUrl: url && urlOf(POSTER_FILE) };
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

/** Makes changes to one video, its counters and its comments take turns. */
export function lockVideo(trx: Db, videoId: string): Promise<VideoRow | undefined> {
  return trx
    .selectFrom('videos')
    .selectAll()
    .where('id', '=', videoId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
