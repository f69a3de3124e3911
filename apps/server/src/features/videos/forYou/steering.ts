import { forYouRoutes, HISTORY_DAYS } from '@lcs/contracts/api/forYou';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import { paginate } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import { findCreator } from '../creators';
import { liveVideo } from '../reading';
import { noteShowing } from '../views';

const CHOICES = { max: 60, perSec: 60 };
/** After a clearing, the same person counts as a view again. */
const CLEARINGS = { max: 3, perSec: 86_400 };
const VISIT_LIFE_MS = DAY_MS;
const EXPIRED_PER_STATEMENT = 5000;

export async function forgetHistory(db: Db, userId: string): Promise<void> {
  for (const table of ['videoViews', 'feedPages'] as const)
    await db.deleteFrom(table).where('userId', '=', userId).execute();
}

async function expireHistory({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('feedPages')
    .where('createdAt', '<', fromNow(clock, -VISIT_LIFE_MS))
    .execute();
  const expire = sql`delete from video_views where ctid = any(array(select ctid from video_views
    where shown_at < ${fromNow(clock, -HISTORY_DAYS * DAY_MS)} limit ${EXPIRED_PER_STATEMENT}))`;
  while ((await expire.execute(db)).numAffectedRows);
}

/** "Not interested", muting, and the watch history. */
export function addSteering(context: Context): void {
  const { http, db, clock, tasks } = context;
  tasks.sweep('old watch history', 3600, () => expireHistory(context));

  http.handle(
    forYouRoutes.dismiss,
    ({ viewer, params, body }) =>
      db.transaction().execute(async (trx) => {
        const video = await liveVideo(trx, viewer.id, params.id).executeTakeFirstOrThrow(notFound);
        await noteShowing(context, trx, viewer.id, video, { percent: 0, isCounted: false });
        await trx
          .updateTable('videoViews')
          .set(body)
          .where((eb) => eb.and({ userId: viewer.id, videoId: video.id }))
          .execute();
        return {};
      }),
    { limit: CHOICES },
  );

  http.handle(
    forYouRoutes.mute,
    async ({ viewer, params, body: { isMuted } }) => {
      if (viewer.id === params.id) throw new Refusal('forbidden');
      const mute = { userId: viewer.id, creatorId: params.id };
      if (isMuted) {
        await findCreator(db, viewer.id, params.id);
        await db
          .insertInto('mutedCreators')
          .values({ ...mute, createdAt: clock.now() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      } else
        await db
          .deleteFrom('mutedCreators')
          .where((eb) => eb.and(mute))
          .execute();
      return {};
    },
    { limit: CHOICES },
  );

  http.handle(forYouRoutes.muted, ({ viewer, query }) =>
    paginate(
      db
        .selectFrom('mutedCreators')
        .innerJoin('users', 'users.id', 'creatorId')
        .select(['id', 'name', 'photoUrl'])
        .where('userId', '=', viewer.id),
      query,
      'creatorId',
    ),
  );

  http.handle(
    forYouRoutes.clearHistory,
    async ({ viewer }) => {
      await forgetHistory(db, viewer.id);
      return {};
    },
    { limit: CLEARINGS },
  );
}
