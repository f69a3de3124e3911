import { setMaxListeners } from 'node:events';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import { newId } from '../../../platform/ids';
import { failVideo } from '../lifecycle';
import { BadClip } from './ffmpeg';
import { queueStage, type VideoTask } from './queue';
import { clearLeftovers, runStage } from './stages';
import type { Stage } from './tables';

export const HEARTBEAT_SEC = 2;
/** A task whose process has been silent this long is given to another. */
export const LEASE_MS = 5 * HEARTBEAT_SEC * SECOND_MS;
/** A file that takes the server down with it is not tried for ever. */
const MAX_TRIES = 4;

/**
 * Runs stages under a short lease. The task queue alone would notice a killed process only at a task's
 * time limit, which has to be long enough for the slowest encode.
 */
export class Transcoder {
  private readonly claims = new Set<string>();
  private readonly stopping = new AbortController();

  constructor(private readonly context: Context) {
    setMaxListeners(0, this.stopping.signal);
  }

  async work(task: VideoTask, stage: Stage): Promise<void> {
    const { db, clock, log } = this.context;
    const claim = newId();
    this.claims.add(claim);
    try {
      const claimed = await db
        .updateTable('transcodings')
        .set((eb) => ({ claim, tries: eb('tries', '+', 1), lostAt: fromNow(clock, LEASE_MS) }))
        .where((eb) => eb.and({ mediaId: task.mediaId, stage, claim: null }))
        .returning('tries')
        .executeTakeFirst();
      if (claimed) await this.moveOn(task, claim, await this.attempt(task, stage, claimed.tries));
    } catch (err) {
      // Otherwise the lease runs out, and `recover` queues the stage again.
      if (this.stopping.signal.aborted) await this.handBack(claim);
      else log.warn({ err, ...task, stage }, 'A video will be tried again');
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
      for (const task of lost) await queueStage(this.context, trx, task, task.stage, task.tries);
    });
  }

  /** Ends this process's ffmpeg runs, for the next process to pick up at once. */
  stop(): void {
    this.stopping.abort();
  }

  private async attempt(task: VideoTask, stage: Stage, tries: number): Promise<Stage | undefined> {
    const { db, log } = this.context;
    const isWanted = await db
      .selectFrom('media')
      .select('id')
      .where((eb) => eb.and({ id: task.mediaId, deletedAt: null }))
      .executeTakeFirst();
    if (!isWanted) return undefined;
    try {
      if (tries > MAX_TRIES) throw new BadClip('not_processed', 'too many tries');
      return await runStage(this.context, task, stage, this.stopping.signal);
    } catch (err) {
      if (!(err instanceof BadClip)) throw err;
      log.info({ err, ...task, stage }, 'A video could not be processed');
      await failVideo(this.context, task.videoId, err.failure);
      return undefined;
    }
  }

  private async moveOn(task: VideoTask, claim: string, next: Stage | undefined): Promise<void> {
    const isStillOurs = await this.context.db.transaction().execute(async (trx) => {
      const done = await trx
        .deleteFrom('transcodings')
        .where((eb) => eb.and({ mediaId: task.mediaId, claim }))
        .returning('mediaId')
        .executeTakeFirst();
      if (done && next) await queueStage(this.context, trx, task, next);
      return done !== undefined;
    });
    if (isStillOurs && !next) await clearLeftovers(this.context, task.mediaId);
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
