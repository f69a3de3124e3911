import { videoRoutes } from '@lcs/contracts/api/videos';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { liveVideo } from './reading';

const REACTIONS = { max: 120, perSec: 60 };

/** Moves one of a video's counters, and returns its new value. */
export async function addToCount(
  trx: Db,
  videoId: string,
  counter: 'likes' | 'views' | 'comments',
  change: number,
): Promise<number> {
  const { count } = await trx
    .updateTable('videos')
    .set((eb) => ({ [counter]: eb(counter, '+', change) }))
    .where('id', '=', videoId)
    .returning((eb) => eb.ref(counter).as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** A counter moves only when a row came or went, so repeats and races cannot skew it. */
export function addReactions({ http, db, clock }: Context): void {
  http.handle(
    videoRoutes.like,
    ({ viewer, params, body: { isLiked } }) =>
      db.transaction().execute(async (trx) => {
        const video = await liveVideo(trx, viewer.id, params.id).executeTakeFirstOrThrow(notFound);
        const like = { userId: viewer.id, videoId: video.id };
        const changed = await (
          isLiked
            ? trx
                .insertInto('videoLikes')
                .values({ ...like, createdAt: clock.now() })
                .onConflict((conflict) => conflict.doNothing())
                .returning('videoId')
            : trx
                .deleteFrom('videoLikes')
                .where((eb) => eb.and(like))
                .returning('videoId')
        ).executeTakeFirst();
        if (!changed) return { isLiked, likes: video.likes };
        return { isLiked, likes: await addToCount(trx, video.id, 'likes', isLiked ? 1 : -1) };
      }),
    { limit: REACTIONS },
  );

  http.handle(
    videoRoutes.view,
    ({ viewer, params }) =>
      db.transaction().execute(async (trx) => {
        const video = await liveVideo(trx, viewer.id, params.id).executeTakeFirstOrThrow(notFound);
        if (video.authorId === viewer.id) return {};
        const isFirst = await trx
          .insertInto('videoViews')
          .values({ userId: viewer.id, videoId: video.id })
          .onConflict((conflict) => conflict.doNothing())
          .returning('videoId')
          .executeTakeFirst();
        if (isFirst) await addToCount(trx, video.id, 'views', 1);
        return {};
      }),
    { limit: REACTIONS },
  );
}
