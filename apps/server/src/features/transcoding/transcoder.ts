import { setMaxListeners } from 'node:events';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { newId } from '../../platform/ids';
import { failVideo } from '../videos/lifecycle';
import { BadClip } from './ffmpeg';
import { queueStage, type VideoJob } from './queue';
import { clearLeftovers, runStage } from './stages';
import type { Stage } from './tables';

export const HEARTBEAT_SEC = 2;
/** A job whose process has been silent this long is given to another. */
export const LEASE_MS = 5 * HEARTBEAT_SEC * SECOND_MS;
/** A file that takes the server down with it is not tried for ever. */
const MAX_TRIES = 4;

/**
 * Runs stages under a short lease. The job queue alone would notice a killed process only at a job's
 * time limit, which has to be long enough for the slowest encode.
 */
export class Transcoder {
  private readonly claims = new Set<string>();
  private readonly stopping = new AbortController();

  constructor(private readonly context: Context) {
    setMaxListeners(0, this.stopping.signal);
  }

  async work(job: VideoJob, stage: Stage): Promise<void> {
    const { db, clock, log } = this.context;
    const claim = newId();
    this.claims.add(claim);
    try {
      const claimed = await db
        .updateTable('transcodings')
        .set((eb) => ({ claim, tries: eb('tries', '+', 1), lostAt: fromNow(clock, LEASE_MS) }))
        .where((eb) => eb.and({ mediaId: job.mediaId, stage, claim: null }))
        .returning('tries')
        .executeTakeFirst();
      if (claimed) await this.moveOn(job, claim, await this.attempt(job, stage, claimed.tries));
    } catch (err) {
      // Otherwise the lease runs out, and `recover` queues the stage again.
      if (this.stopping.signal.aborted) await this.handBack(claim);
      else log.warn({ err, ...job, stage }, 'A video will be tried again');
    } finally {
      this.claims.delete(claim);
    }
  }

  /** Renews this process's leases, then queues whatever others have lost. */
  async recover(): Promise<void> {
    const { db, clock } = this.context;
    // One reading, so that a jump of the clock cannot lose a lease that was just renewed.
    const now = clock.now();
    if (this.claims.size > 0)
      await db
        .updateTable('transcodings')
        .set({ lostAt: new Date(now.getTime() + LEASE_MS) })
        .where('claim', 'in', [...this.claims])
        .execute();
    await db.transaction().execute(async (trx) => {
      const lost = await trx
        .selectFrom('transcodings')
        .selectAll()
        .where('lostAt', '<=', now)
        .forUpdate()
        .skipLocked()
        .execute();
      for (const job of lost) await queueStage(this.context, trx, job, job.stage, job.tries);
    });
  }

  /** Ends this process's ffmpeg runs, for the next process to pick up at once. */
  stop(): void {
    this.stopping.abort();
  }

  private async attempt(job: VideoJob, stage: Stage, tries: number): Promise<Stage | undefined> {
    const { db, log } = this.context;
    const isWanted = await db
      .selectFrom('media')
      .select('id')
      .where((eb) => eb.and({ id: job.mediaId, deletedAt: null }))
      .executeTakeFirst();
    if (!isWanted) return undefined;
    try {
      if (tries > MAX_TRIES) throw new BadClip('not_processed', 'too many tries');
      return await runStage(this.context, job, stage, this.stopping.signal);
    } catch (err) {
      if (!(err instanceof BadClip)) throw err;
      log.info({ err, ...job, stage }, 'A video could not be processed');
      await failVideo(this.context, job.videoId, err.failure);
      return undefined;
    }
  }

  private async moveOn(job: VideoJob, claim: string, next: Stage | undefined): Promise<void> {
    const isStillOurs = await this.context.db.transaction().execute(async (trx) => {
      const done = await trx
        .deleteFrom('transcodings')
        .where((eb) => eb.and({ mediaId: job.mediaId, claim }))
        .returning('mediaId')
        .executeTakeFirst();
      if (done && next) await queueStage(this.context, trx, job, next);
      return done !== undefined;
    });
    if (isStillOurs && !next) await clearLeftovers(this.context, job.mediaId);
  }

  private async handBack(claim: string): Promise<void> {
    const { db, clock } = this.context;
    await db
      .updateTable('transcodings')
      .set((eb) => ({ lostAt: clock.now(), tries: eb('tries', '-', 1) }))
      .where('claim', '=', claim)
      .execute();
  }
}
