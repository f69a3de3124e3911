import { commentRoutes, type Comment, type NewComment } from '@lcs/contracts/api/comments';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import {
  assertMayPost,
  assertNotBlocked,
  lockPair,
  notBlocked,
  personIn,
} from '../../core/identity/public';
import { screenText } from '../../core/moderation/public';
import { notify, type NoticeDraft } from '../../core/notices/public';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { about } from './about';
import {
  changeComment,
  countNewComment,
  findComment,
  lockThread,
  partedFrom,
  repliesFor,
  type CommentRow,
} from './commentCounts';
import { findVideo, IS_LISTED, liveVideo } from './reading';
import { holdStanding } from './standing';

const COMMENTS = { max: 20, perSec: 60 };

type ShownComment = Omit<Comment, 'createdAt'> & { createdAt: Date };

function shownComments(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'videoComments', ShownComment> {
  return db
    .selectFrom('videoComments')
    .select([
      'id',
      'videoId',
      'parentId',
      'text',
      'createdAt',
      repliesFor(viewerId).as('replies'),
      personIn('videoComments.authorId').as('author'),
      personIn('videoComments.replyToUserId').as('replyTo'),
    ]);
}

/** The comment being answered, if it and the head of its thread are still in sight. */
async function findAnswered(trx: Db, videoId: string, commentId: string): Promise<CommentRow> {
  const answered = await findComment(trx, commentId);
  const head = answered?.parentId ? await findComment(trx, answered.parentId) : answered;
  if (!answered?.isListed || !head?.isListed || answered.videoId !== videoId) throw notFound();
  return answered;
}

async function postComment(
  context: Context,
  trx: Db,
  { authorId, videoId }: { authorId: string; videoId: string },
  { text, replyToId, clientId }: NewComment,
): Promise<ShownComment> {
  const { clock } = context;
  await holdStanding(trx, authorId);
  await assertMayPost(clock, trx, authorId);
  const video = await liveVideo(trx, authorId, videoId).executeTakeFirstOrThrow(notFound);
  // A block made meanwhile would miss this comment.
  await lockPair(trx, authorId, video.authorId);
  await assertNotBlocked(trx, authorId, video.authorId);
  if (!video.allowsComments) throw new Refusal('comments_off');
  if (replyToId) await lockThread(trx, replyToId);
  const answered = replyToId ? await findAnswered(trx, videoId, replyToId) : undefined;
  if (answered) await assertNotBlocked(trx, authorId, answered.authorId);

  const row = await trx
    .insertInto('videoComments')
    .values({
      id: newId(),
      videoId,
      authorId,
      text,
      clientId,
      parentId: answered && (answered.parentId ?? answered.id),
      replyToUserId: answered?.parentId && answered.authorId,
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.columns(['authorId', 'clientId']).doNothing())
    .returningAll()
    .executeTakeFirst();
  const comment = await shownComments(trx, authorId)
    .where((eb) => eb.and(row ? { id: row.id } : { authorId, clientId }))
    .executeTakeFirstOrThrow();
  if (!row) return comment;

  await countNewComment(trx, row, video.authorId);
  await screenText(context, trx, { targetType: 'comment', targetId: row.id, authorId, text });
  const told = new Map<string, { kind: NoticeDraft['kind']; theirWords: string }>([
    [video.authorId, { kind: 'video_commented', theirWords: video.caption }],
  ]);
  if (answered)
    told.set(answered.authorId, { kind: 'comment_answered', theirWords: answered.text });
  told.delete(authorId);
  const params = { name: comment.author.name, personId: authorId };
  const link = links.video(videoId, { show: 'comments' });
  await notify(
    context,
    trx,
    ...[...told].map(([userId, { kind, theirWords }]) => ({
      userId,
      kind,
      params: { ...params, ...about(theirWords) },
      link,
    })),
  );
  return comment;
}

export function addComments(context: Context): void {
  const { http, db, clock } = context;

  http.handle(commentRoutes.list, async ({ viewer, params, query }) => {
    const { parentId } = query;
    const video = await findVideo(db, viewer, params.id);
    if (!video.allowsComments) return { items: [], nextCursor: null };
    const listed = shownComments(db, viewer.id)
      .where('videoId', '=', video.id)
      .where(IS_LISTED)
      .where(notBlocked(viewer.id, 'authorId'));
    if (!parentId) return paginate(listed.where('parentId', 'is', null), query);
    await findAnswered(db, video.id, parentId);
    return paginate(listed.where('parentId', '=', parentId), query, 'id', 'asc');
  });

  http.handle(commentRoutes.withheld, async ({ viewer, params, query }) => {
    const video = await findVideo(db, viewer, params.id);
    if (video.authorId !== viewer.id) throw new Refusal('forbidden');
    const withheld = shownComments(db, viewer.id)
      .where((eb) => eb.and({ videoId: video.id, status: 'live', deletedAt: null }))
      .where(sql<boolean>`is_withheld and author_id = any(${partedFrom(viewer.id)})`);
    return paginate(withheld, query);
  });

  http.handle(
    commentRoutes.create,
    ({ viewer, params, body }) =>
      db
        .transaction()
        .execute((trx) =>
          postComment(context, trx, { authorId: viewer.id, videoId: params.id }, body),
        ),
    { limit: COMMENTS },
  );

  http.handle(commentRoutes.remove, ({ viewer, params }) =>
    db.transaction().execute(async (trx) => {
      const comment = await findComment(trx, params.id);
      if (!comment || comment.deletedAt) throw notFound();
      const video = await trx
        .selectFrom('videos')
        .select('authorId')
        .where('id', '=', comment.videoId)
        .executeTakeFirst();
      if (viewer.id !== comment.authorId && viewer.id !== video?.authorId)
        throw new Refusal('forbidden');
      await changeComment(trx, comment.id, { deletedAt: clock.now() });
      return {};
    }),
  );
}
