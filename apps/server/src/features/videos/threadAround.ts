import { LINES_OF_CONTEXT } from '@lcs/contracts/rules/moderation';
import { personIn } from '../../core/identity/public';
import type { Surroundings } from '../../core/moderation/public';
import type { Db } from '../../platform/database/tables';
import { findComment } from './commentCounts';

/** A comment's video, the head of its thread, and the few replies on either side of it. */
export async function threadAround(db: Db, id: string): Promise<Surroundings | undefined> {
  const comment = await findComment(db, id);
  if (!comment) return undefined;
  const headId = comment.parentId ?? id;
  const comments = db
    .selectFrom('videoComments')
    .selectAll()
    .select(personIn('authorId').as('author'));
  const replies = comments.where('parentId', '=', headId);
  const [head, upTo, after, video] = await Promise.all([
    comments.where('id', '=', headId).execute(),
    replies
      .where('id', '<=', id)
      .orderBy('id', 'desc')
      .limit(LINES_OF_CONTEXT + 1)
      .execute(),
    replies.where('id', '>', id).orderBy('id').limit(LINES_OF_CONTEXT).execute(),
    db
      .selectFrom('videos')
      .select(['caption', 'mediaId', personIn('authorId').as('author')])
      .where('id', '=', comment.videoId)
      .executeTakeFirst(),
  ]);
  const lines = [...head, ...upTo.reverse(), ...after].map((line) => ({
    author: line.author,
    text: line.text,
    hasImage: false,
    isGone: !line.isListed,
    isSubject: line.id === id,
    createdAt: line.createdAt,
  }));
  return { video, lines };
}
