import { videoRoutes } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import { invalid, notFound } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { mapPage, paginate } from '../../platform/database/queries';
import { newRow } from '../../platform/effects';
import { IS_LISTED, toVideo, videosSeenBy } from './reading';

const EARNED = sql<number>`coalesce((select earned from video_earnings
  where context = 'video:' || videos.id), 0)`;

/** Gifts on videos, and the author's list that shows what each earned. */
export function addGifts(context: Context): void {
  const { http, db } = context;

  context.giftContexts.set('video', {
    async check(reader, videoId, { toId }) {
      const { authorId } = await reader
        .selectFrom('videos')
        .select('authorId')
        .where('id', '=', videoId)
        .where(IS_LISTED)
        .executeTakeFirstOrThrow(notFound);
      if (authorId !== toId) throw invalid('toId', 'bad_value');
    },
    async subjects(reader, ids) {
      const listed = reader.selectFrom('videos').select(['id', 'caption']).where(IS_LISTED);
      const videos = await listed.where('id', 'in', ids).execute();
      return videos.map(({ id, caption }) => ({ id, title: caption, link: links.video(id) }));
    },
    effects: ({ toId, giftId, quantity, earned, createdAt }, videoId) => [
      newRow('countChanges', {
        creatorId: toId,
        videoId,
        giftId,
        quantity,
        earned,
        day: libyanDay(createdAt),
      }),
    ],
  });

  http.handle(videoRoutes.mine, async ({ viewer, query }) => {
    const mine = videosSeenBy(db, viewer.id)
      .select(EARNED.as('earned'))
      .where('authorId', '=', viewer.id)
      .where('deletedAt', 'is', null);
    return mapPage(await paginate(mine, query), (row) => toVideo(context, row));
  });
}
