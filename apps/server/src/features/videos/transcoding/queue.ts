import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import type { Queue } from '../../../platform/tasks';
import type { Stage } from './tables';

/** A process can die between taking a task and claiming it. Queuing it twice does no harm. */
const QUEUED_LIFE_MS = 5 * MINUTE_MS;
const TASK_TIME_LIMIT_SEC = 3600;

export interface VideoTask {
  videoId: string;
  mediaId: string;
}

export const QUEUES: Record<Stage, Queue<VideoTask>> = {
  inspect: { name: 'video-inspect', timeLimitSec: TASK_TIME_LIMIT_SEC, workers: 2 },
  encode: { name: 'video-encode', timeLimitSec: TASK_TIME_LIMIT_SEC, workers: 2 },
  complete: { name: 'video-complete', timeLimitSec: TASK_TIME_LIMIT_SEC },
};

export async function queueStage(
  { clock, tasks }: Context,
  trx: Db,
  { videoId, mediaId }: VideoTask,
  stage: Stage,
  tries = 0,
): Promise<void> {
  const waiting = { stage, tries, claim: null, lostAt: fromNow(clock, QUEUED_LIFE_MS) };
  await trx
    .insertInto('transcodings')
    .values({ videoId, mediaId, ...waiting })
    .onConflict((conflict) => conflict.column('mediaId').doUpdateSet(waiting))
    .execute();
  await tasks.add(trx, QUEUES[stage], { videoId, mediaId });
}

/** Queues the work that takes a video live, in the transaction that creates it. */
export function startTranscoding(context: Context, trx: Db, task: VideoTask): Promise<void> {
  return queueStage(context, trx, task, 'inspect');
}
