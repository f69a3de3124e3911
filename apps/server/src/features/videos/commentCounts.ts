import { COMMENTS_TOPIC, commentsUpdated } from '@lcs/contracts/api/comments';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../platform/database/tables';
import { toChannel } from '../../platform/realtime/frames';
import { addToCount } from './reactions';
import { lockVideo } from './reading';

export type CommentRow = Selectable<Tables['videoComments']>;

export function findComment(db: Db, commentId: string): Promise<CommentRow | undefined> {
  return db.selectFrom('videoComments').selectAll().where('id', '=', commentId).executeTakeFirst();
}

/** How far a video's count moves when this comment comes or goes. A thread goes with its head. */
async function moveThread(trx: Db, comment: CommentRow, step: 1 | -1): Promise<number> {
  if (!comment.parentId) return step * (1 + comment.replies);
  const head = await trx
    .updateTable('videoComments')
    .set((eb) => ({ replies: eb('replies', '+', step) }))
    .where('id', '=', comment.parentId)
    .returning('isListed')
    .executeTakeFirstOrThrow();
  return head.isListed ? step : 0;
}

/** Call with the video locked, after a comment came into sight or left it. */
export async function countComment({ bus }: Context, trx: Db, comment: CommentRow): Promise<void> {
  const { videoId } = comment;
  const change = await moveThread(trx, comment, comment.isListed ? 1 : -1);
  const comments = await addToCount(trx, videoId, 'comments', change);
  await bus.send(trx, [
    toChannel(`${COMMENTS_TOPIC}:${videoId}`, commentsUpdated, { videoId, comments }),
  ]);
}

/** Hides, restores or deletes a comment, keeping the counts true. */
export async function changeComment(
  context: Context,
  trx: Db,
  commentId: string,
  change: Partial<Pick<CommentRow, 'status' | 'deletedAt'>>,
): Promise<void> {
  const found = await findComment(trx, commentId);
  if (!found) return;
  await lockVideo(trx, found.videoId);
  const before = await findComment(trx, commentId);
  const after = await trx
    .updateTable('videoComments')
    .set(change)
    .where('id', '=', commentId)
    .returningAll()
    .executeTakeFirst();
  if (after && after.isListed !== before?.isListed) await countComment(context, trx, after);
}
