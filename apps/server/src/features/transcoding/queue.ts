import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import type { Queue } from '../../platform/jobs';

export interface VideoJob {
  videoId: string;
  mediaId: string;
}

export const firstRenditionQueue: Queue<VideoJob> = { name: 'video-first', timeLimitSec: 1800 };

/** Queues the work that takes a video live, in the transaction that creates it. */
export async function startTranscoding(context: Context, trx: Db, job: VideoJob): Promise<void> {
  await context.jobs.add(trx, firstRenditionQueue, job);
}
