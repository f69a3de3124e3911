import { COMMENTS_TOPIC, commentsUpdated } from '@lcs/contracts/api/comments';
import { sql, type Insertable } from 'kysely';
import type { Context } from '../../context';
import { lockName } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { toChannel } from '../../platform/realtime/frames';

export const FOLD_EVERY_SEC = 1;
const CHANGES_PER_FOLD = 20_000;

/** Notes a change to some counts. It locks no row, so a crowd on one video never queues. */
export async function count(trx: Db, change: Insertable<Tables['countChanges']>): Promise<void> {
  await trx.insertInto('countChanges').values(change).execute();
}

/** A video that another transaction holds keeps its changes for the next turn. */
const FOLD = sql<{ videoId: string; comments: number }>`
  with due as materialized (select id, video_id from count_changes order by id limit ${sql.lit(CHANGES_PER_FOLD)}),
  held as materialized (
    select id from videos where id = any(array(select distinct video_id from due)) for no key update skip locked
  ), taken as (
    delete from count_changes where id = any(array(select id from due where video_id in (select id from held)
      or not exists (select from videos where videos.id = due.video_id offset 0)))
    returning *
  ), by_creator as (
    insert into creators as kept (user_id, followers)
    select creator_id, sum(followers) from taken where followers <> 0 group by 1
    on conflict (user_id) do update set followers = kept.followers + excluded.followers
  ), by_day as (
    insert into creator_days as kept (user_id, day, views, shown, watched, earned)
    select creator_id, day, sum(views), sum(shown), sum(watched), sum(earned) from taken
    where day is not null group by 1, 2
    on conflict (user_id, day) do update set views = kept.views + excluded.views, shown = kept.shown + excluded.shown,
      watched = kept.watched + excluded.watched, earned = kept.earned + excluded.earned
  ), by_gift as (
    insert into video_gifts as kept (video_id, gift_id, count)
    select video_id, gift_id, sum(quantity) from taken
    where gift_id is not null and video_id in (select id from held) group by 1, 2
    on conflict (video_id, gift_id) do update set count = kept.count + excluded.count
  ), by_video as (
    update videos set likes = videos.likes + sums.likes, views = videos.views + sums.views,
      comments = videos.comments + sums.comments, shown = videos.shown + sums.shown, watched = videos.watched + sums.watched
    from (select video_id, sum(likes) likes, sum(views) views, sum(comments) comments, sum(shown) shown,
      sum(watched) watched, bool_or(comments <> 0) is_discussed from taken group by 1) sums
    where id = video_id and id = any(array(select id from held))
    returning video_id, videos.comments, is_discussed
  )
  select video_id, comments from by_video where is_discussed`;

/** Adds the waiting changes to the stored counts, and tells each open comment sheet once. */
export async function foldCounts({ db, bus }: Context): Promise<void> {
  if (!(await db.selectFrom('countChanges').select('creatorId').limit(1).executeTakeFirst()))
    return;
  await db.transaction().execute(async (trx) => {
    await lockName(trx, 'video counts');
    const { rows } = await FOLD.execute(trx);
    await bus.send(
      trx,
      rows.map((row) => toChannel(`${COMMENTS_TOPIC}:${row.videoId}`, commentsUpdated, row)),
    );
  });
}
