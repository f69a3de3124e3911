import type { VideoCut } from '@lcs/contracts/api/uploads';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import { asJson, lockName } from '../../../platform/database/queries';
import type { Db, Tables } from '../../../platform/database/tables';
import type { Queue } from '../../../platform/tasks';
import type { Stage } from './tables';

/** A process can die between taking a task and claiming a video. A spare task does no harm. */
export const QUEUED_LIFE_MS = 5 * MINUTE_MS;
const STAGE = { timeLimitSec: 3600, isHeavy: true } as const;

export type Transcoding = Selectable<Tables['transcodings']>;

/** A task only says that a video may be waiting. `claimNext` decides whose turn it is. */
export const QUEUES: Record<Stage, Queue<object>> = {
  inspect: { ...STAGE, name: 'video-inspect', workers: 2 },
  encode: { ...STAGE, name: 'video-encode', workers: 2 },
  complete: { ...STAGE, name: 'video-complete' },
};

/** Just after the author's other videos at this stage or, with none, level with the front. */
function turnFor(videoId: string, stage: Stage): RawBuilder<number> {
  return sql<number>`coalesce(
    (select max(turn) + 1 from transcodings join videos on videos.id = video_id
      where stage = ${stage} and author_id = (select author_id from videos where id = ${videoId})),
    (select min(turn) from transcodings where stage = ${stage} and rests_until is null), 0)`;
}

/** Queues the work that takes a video live, in the transaction that creates it. */
export async function startTranscoding(
  { clock, tasks }: Context,
  trx: Db,
  { videoId, mediaId }: Pick<Transcoding, 'videoId' | 'mediaId'>,
  { trim, coverMs }: VideoCut = {},
): Promise<void> {
  if (coverMs !== undefined)
    await trx.updateTable('videos').set({ coverMs }).where('id', '=', videoId).execute();
  await trx
    .insertInto('transcodings')
    .values({
      videoId,
      mediaId,
      stage: 'inspect',
      trim: trim && asJson(trim),
      turn: turnFor(videoId, 'inspect'),
      lostAt: fromNow(clock, QUEUED_LIFE_MS),
    })
    .execute();
  await tasks.add(trx, QUEUES.inspect, {});
}

export async function queueStage(
  { clock, tasks }: Context,
  trx: Db,
  { videoId, mediaId }: Transcoding,
  stage: Stage,
): Promise<void> {
  await trx
    .updateTable('transcodings')
    .set({
      stage,
      claim: null,
      tries: 0,
      faults: 0,
      turn: turnFor(videoId, stage),
      lostAt: fromNow(clock, QUEUED_LIFE_MS),
    })
    .where('mediaId', '=', mediaId)
    .execute();
  await tasks.add(trx, QUEUES[stage], {});
}

/** An author has one video at a time in each stage, which leaves a worker free for others. */
export function nextInLine(
  db: Db,
  stage: Stage,
): SelectQueryBuilder<Tables, 'transcodings', { mediaId: string }> {
  const isAuthorBusy = sql<boolean>`exists (
    select from transcodings busy join videos theirs on theirs.id = busy.video_id
    where busy.stage = ${stage} and busy.claim is not null
      and theirs.author_id = (select author_id from videos where id = transcodings.video_id))`;
  return db
    .selectFrom('transcodings')
    .select('mediaId')
    .where((eb) => eb.and({ stage, claim: null, restsUntil: null }))
    .where((eb) => eb.not(isAuthorBusy))
    .orderBy('turn')
    .orderBy('videoId')
    .limit(1);
}

export function claimNext(
  db: Db,
  stage: Stage,
  lease: { claim: string; lostAt: Date },
): Promise<Transcoding | undefined> {
  return db.transaction().execute(async (trx) => {
    await lockName(trx, QUEUES[stage].name);
    return trx
      .updateTable('transcodings')
      .set((eb) => ({ ...lease, tries: eb('tries', '+', 1) }))
      .where('mediaId', '=', nextInLine(trx, stage))
      .returningAll()
      .executeTakeFirst();
  });
}
