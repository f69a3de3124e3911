import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { changeComment, findComment } from './commentCounts';
import { setVideoVisibility } from './lifecycle';
import { threadAround } from './threadAround';

async function keptBy(
  db: Db,
  table: 'videos' | 'videoComments',
  authorId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('authorId', '=', authorId)
    .where('deletedAt', 'is', null)
    .execute();
  return rows.map(({ id }) => id);
}

/** Whoever had an item on screen may still report it just after others hid it. */
export function addReportables(context: Context): void {
  context.reportables.set('video', {
    async describe(db, id, reporterId) {
      const video = await db
        .selectFrom('videos')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      if (!video || (reporterId && (!video.liveId || video.deletedAt))) return undefined;
      const { authorId, caption, mediaId } = video;
      return {
        authorId,
        text: caption,
        mediaIds: [mediaId],
        link: links.video(id),
        isDeleted: video.deletedAt !== null,
      };
    },
    postedBy: (db, authorId) => keptBy(db, 'videos', authorId),
    setVisibility: (trx, id, visibility) => setVideoVisibility(context, trx, id, visibility),
  });

  context.reportables.set('comment', {
    async describe(db, id, reporterId) {
      const comment = await findComment(db, id);
      if (!comment || (reporterId && comment.deletedAt)) return undefined;
      const { authorId, text, videoId } = comment;
      return {
        authorId,
        text,
        mediaIds: [],
        link: links.video(videoId, { show: 'comments' }),
        isDeleted: comment.deletedAt !== null,
      };
    },
    postedBy: (db, authorId) => keptBy(db, 'videoComments', authorId),
    surroundings: threadAround,
    setVisibility: (trx, id, status) => changeComment(trx, id, { status }),
  });
}
