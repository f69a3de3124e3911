import { videoRoutes, VIEW_MS } from '@lcs/contracts/api/videos';
import { notFound } from '@lcs/contracts/refusal';
import { libyanDay, SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { count } from './counts';
import { USUAL_PERCENT } from './forYou/score';
import { liveVideo, type VideoRow } from './reading';

/** The app reports a video when it counts as a view, and again on leaving it. */
const VIEWS = { max: 240, perSec: 60 };

export interface Showing {
  percent: number;
  isCounted: boolean;
}

function showingOf({ durationSec }: VideoRow, watchedMs: number | undefined): Showing {
  if (watchedMs === undefined) return { percent: USUAL_PERCENT, isCounted: true };
  const percent = Math.min(
    100,
    Math.round((100 * watchedMs) / (Math.max(1, durationSec) * SECOND_MS)),
  );
  return { percent, isCounted: watchedMs >= VIEW_MS };
}

/** Keeps the most that a person has watched, and counts only what that adds. */
export async function noteShowing(
  { clock }: Context,
  trx: Db,
  userId: string,
  video: VideoRow,
  showing: Showing,
): Promise<void> {
  const key = { userId, videoId: video.id };
  const shownAt = clock.now();
  const isFirst = await trx
    .insertInto('videoViews')
    .values({ ...key, ...showing, shownAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('videoId')
    .executeTakeFirst();
  const before = isFirst
    ? { percent: 0, isCounted: false }
    : await trx
        .updateTable('videoViews')
        .set({ shownAt })
        .where((eb) => eb.and(key))
        .returning(['percent', 'isCounted'])
        .executeTakeFirst();
  if (!before) return;
  const percent = Math.max(before.percent, showing.percent);
  const isCounted = before.isCounted || showing.isCounted;
  const added = {
    shown: isFirst ? 1 : 0,
    watched: percent - before.percent,
    views: Number(isCounted) - Number(before.isCounted),
  };
  if (!Object.values(added).some(Boolean)) return;
  if (!isFirst)
    await trx
      .updateTable('videoViews')
      .set({ percent, isCounted })
      .where((eb) => eb.and(key))
      .execute();
  if (video.authorId !== userId)
    await count(trx, {
      ...added,
      creatorId: video.authorId,
      videoId: video.id,
      day: libyanDay(shownAt),
    });
}

export function addViews(context: Context): void {
  const { http, db } = context;
  http.handle(
    videoRoutes.view,
    async ({ viewer, params, body }) => {
      const video = await liveVideo(db, viewer.id, params.id).executeTakeFirstOrThrow(notFound);
      await db
        .transaction()
        .execute((trx) =>
          noteShowing(context, trx, viewer.id, video, showingOf(video, body?.watchedMs)),
        );
      return {};
    },
    { limit: VIEWS },
  );
}
