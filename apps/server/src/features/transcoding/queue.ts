import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import type { Queue } from '../../platform/jobs';
import type { Stage } from './tables';

/** A process can die between taking a job and claiming it. Queuing it twice does no harm. */
const QUEUED_LIFE_MS = 5 * MINUTE_MS;
const JOB_TIME_LIMIT_SEC = 3600;

export interface VideoJob {
  videoId: string;
  mediaId: string;
}

export const QUEUES: Record<Stage, Queue<VideoJob>> = {
  inspect: { name: 'video-inspect', timeLimitSec: JOB_TIME_LIMIT_SEC, workers: 2 },
  encode: { name: 'video-encode', timeLimitSec: JOB_TIME_LIMIT_SEC, workers: 2 },
  complete: { name: 'video-complete', timeLimitSec: JOB_TIME_LIMIT_SEC },
};

export async function queueStage(
  { clock, jobs }: Context,
  trx: Db,
  { videoId, mediaId }: VideoJob,
  stage: Stage,
  tries = 0,
): Promise<void> {
  const waiting = { stage, tries, claim: null, lostAt: fromNow(clock, QUEUED_LIFE_MS) };
  await trx
    .insertInto('transcodings')
    .values({ videoId, mediaId, ...waiting })
    .onConflict((conflict) => conflict.column('mediaId').doUpdateSet(waiting))
    .execute();
  await jobs.add(trx, QUEUES[stage], { videoId, mediaId });
}

/** Queues the work that takes a video live, in the transaction that creates it. */
export function startTranscoding(context: Context, trx: Db, job: VideoJob): Promise<void> {
  return queueStage(context, trx, job, 'inspect');
}
