import { sql, type RawBuilder, type Selectable, type SqlBool, type UpdateObject } from 'kysely';
import { unnest } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { count } from './counts';

// A video counts each listed head of a thread and its listed replies. Whatever changes a thread
// locks its head first, so different threads never wait for one another.

export type CommentRow = Selectable<Tables['videoComments']>;

export function findComment(db: Db, commentId: string): Promise<CommentRow | undefined> {
  return db.selectFrom('videoComments').selectAll().where('id', '=', commentId).executeTakeFirst();
}

/** An array of everyone whom this person has blocked or is blocked by. */
export function partedFrom(userId: string): RawBuilder<string[]> {
  return sql`array(select blocked_id from blocks where blocker_id = ${userId}
    union select blocker_id from blocks where blocked_id = ${userId})`;
}

/** How many of the counted comments of `videos` a viewer's blocks keep from them. */
export function commentsHiddenFrom(viewerId: string): RawBuilder<number> {
  return sql`(select coalesce(sum(1 + theirs.replies), 0) from unnest(${partedFrom(viewerId)}) parted
    cross join lateral (select parent_id, replies from video_comments
      where author_id = parted and video_id = videos.id and is_listed offset 0) theirs
    where parent_id is null or (select is_listed and author_id <> all(${partedFrom(viewerId)})
      from video_comments where id = theirs.parent_id))`;
}

/** How many replies to a row of `videoComments` a viewer will find. */
export function repliesFor(viewerId: string): RawBuilder<number> {
  return sql`(replies - (select count(*)::int from unnest(${partedFrom(viewerId)}) parted
    cross join lateral (select from video_comments reply where author_id = parted and is_listed
      and video_id = video_comments.video_id and parent_id = video_comments.id offset 0) theirs))`;
}

/** Locks the heads of the threads that hold these comments. Answers what each adds to its video. */
async function lockThreads(
  trx: Db,
  which: RawBuilder<SqlBool>,
): Promise<{ id: string; weight: number }[]> {
  const { rows } = await sql<{ id: string; weight: number }>`
    select id, is_listed::int * (1 + replies) weight from video_comments
    where id = any(array(select coalesce(parent_id, id) from video_comments where ${which}))
    order by id for no key update`.execute(trx);
  return rows;
}

export async function lockThread(trx: Db, commentId: string): Promise<void> {
  await lockThreads(trx, sql`id = ${commentId}`);
}

/** For a reply, call it with the thread locked. */
export async function countNewComment(
  trx: Db,
  { videoId, parentId }: CommentRow,
  creatorId: string,
): Promise<void> {
  if (parentId)
    await trx
      .updateTable('videoComments')
      .set((eb) => ({ replies: eb('replies', '+', 1) }))
      .where('id', '=', parentId)
      .execute();
  await count(trx, { creatorId, videoId, comments: 1 });
}

type CommentChange = Pick<
  UpdateObject<Tables, 'videoComments'>,
  'status' | 'deletedAt' | 'isWithheld'
>;

/** Hides, restores or deletes any number of comments in three statements, keeping the counts true. */
export async function changeComments(
  trx: Db,
  which: RawBuilder<SqlBool>,
  change: CommentChange,
): Promise<void> {
  const heads = await lockThreads(trx, which);
  if (heads.length === 0) return;
  const before = unnest(heads, { id: 'uuid', weight: 'int' });
  await trx
    .updateTable('videoComments')
    .set(change)
    .where(
      sql<boolean>`(${which}) and coalesce(parent_id, id) in (select id from ${before} head (id, weight))`,
    )
    .execute();
  await sql`with recounted as (
      update video_comments head
      set replies = (select count(*) from video_comments where parent_id = head.id and is_listed)
      from ${before} before (id, weight) where head.id = before.id
      returning video_id, is_listed::int * (1 + replies) - weight as change
    )
    insert into count_changes (creator_id, video_id, comments)
    select (select author_id from videos where id = video_id), video_id, sum(change) from recounted
    group by video_id having sum(change) <> 0`.execute(trx);
}

export function changeComment(trx: Db, commentId: string, change: CommentChange): Promise<void> {
  return changeComments(trx, sql`id = ${commentId}`, change);
}
