import { MINUTE_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../../context';
import {
  removeIfDeleted,
  removeSpentFiles,
  retireMediaFile,
  SOURCE_FILE,
} from '../../../core/media/public';
import { fromNow } from '../../../platform/clock';
import { newId } from '../../../platform/ids';
import { failVideo } from '../lifecycle';
import { BadClip, Crash } from './ffmpeg';
import {
  claimNext,
  nextInLine,
  QUEUED_LIFE_MS,
  QUEUES,
  queueStage,
  type Transcoding,
} from './queue';
import { runStage } from './stages';
import type { Stage } from './tables';

export const HEARTBEAT_SEC = 2;
/** A task whose process has been silent this long is given to another. */
export const LEASE_MS = 5 * HEARTBEAT_SEC * SECOND_MS;
/** A file that takes ffmpeg or the server down with it is tried this often, over some hours. */
export const MAX_TRIES = 16;
/** A restart or two explains this many lost runs, so they are taken up again at once. */
const PROMPT_TRIES = 2;
const FIRST_REST_MS = 10 * SECOND_MS;
export const LONGEST_REST_MS = 30 * MINUTE_MS;

function restMs(setbacks: number): number {
  return Math.min(LONGEST_REST_MS, FIRST_REST_MS * 2 ** setbacks);
}

/**
 * Runs stages under a short lease. The task queue alone would notice a killed process only at a task's
 * time limit, which has to be long enough for the slowest encode.
 */
export class Transcoder {
  private readonly claims = new Set<string>();

  /** `stopping` ends this process's ffmpeg runs, for the next process to pick up at once. */
  constructor(
    private readonly context: Context,
    private readonly stopping: AbortSignal,
  ) {}

  async work(stage: Stage): Promise<void> {
    const { db, clock, tasks } = this.context;
    if (this.stopping.aborted) return tasks.add(db, QUEUES[stage], {});
    const claim = newId();
    this.claims.add(claim);
    try {
      const task = await claimNext(db, stage, { claim, lostAt: fromNow(clock, LEASE_MS) });
      if (!task) return;
      await this.attempt(task).then(
        (next) => this.moveOn(task, claim, next),
        (err: unknown) => this.putOff(task, claim, err),
      );
      // Its author's next video was passed over while this one ran.
      if (await nextInLine(db, stage).executeTakeFirst()) await tasks.add(db, QUEUES[stage], {});
    } finally {
      this.claims.delete(claim);
    }
  }

  /** Renews this process's leases, then queues whatever others have lost or has rested enough. */
  async recover(): Promise<void> {
    const { db, clock, tasks } = this.context;
    // One reading, so that a jump of the clock cannot lose a lease that was just renewed.
    const now = clock.now();
    const after = (ms: number): Date => new Date(now.getTime() + ms);
    if (this.claims.size > 0)
      await db
        .updateTable('transcodings')
        .set({ lostAt: after(LEASE_MS) })
        .where('claim', 'in', [...this.claims])
        .execute();
    await db.transaction().execute(async (trx) => {
      const lost = await trx
        .selectFrom('transcodings')
        .select(['mediaId', 'stage', 'claim', 'tries'])
        .where('lostAt', '<=', now)
        .forUpdate()
        .skipLocked()
        .execute();
      for (const { mediaId, stage, claim, tries } of lost) {
        const restsUntil =
          claim && tries > PROMPT_TRIES ? after(restMs(tries - PROMPT_TRIES)) : null;
        await trx
          .updateTable('transcodings')
          .set({ claim: null, restsUntil, lostAt: restsUntil ?? after(QUEUED_LIFE_MS) })
          .where('mediaId', '=', mediaId)
          .execute();
        await tasks.add(trx, QUEUES[stage], {});
      }
    });
  }

  private async attempt(task: Transcoding): Promise<Stage | undefined> {
    const { db, log } = this.context;
    const { videoId, stage } = task;
    const isWanted = await db
      .selectFrom('media')
      .select('id')
      .where((eb) => eb.and({ id: task.mediaId, deletedAt: null }))
      .executeTakeFirst();
    if (!isWanted) return undefined;
    try {
      if (task.tries > MAX_TRIES) throw new BadClip('not_processed', 'too many tries');
      return await runStage(this.context, task, this.stopping);
    } catch (err) {
      if (!(err instanceof BadClip)) throw err;
      log.info({ err, videoId, stage }, 'A video could not be processed');
      await failVideo(this.context, videoId, err.failure);
      return undefined;
    }
  }

  private async moveOn(task: Transcoding, claim: string, next: Stage | undefined): Promise<void> {
    const { db, clock } = this.context;
    const { mediaId } = task;
    const isOurs = await db.transaction().execute(async (trx) => {
      const ours = trx
        .selectFrom('transcodings')
        .select('claim')
        .where((eb) => eb.and({ mediaId, claim }));
      if (!(await ours.forUpdate().executeTakeFirst())) return false;
      if (next) await queueStage(this.context, trx, task, next);
      else {
        await trx.deleteFrom('transcodings').where('mediaId', '=', mediaId).execute();
        // The upload may hold a location, and the part that its author trimmed off.
        await retireMediaFile(trx, { mediaId, name: SOURCE_FILE, dueAt: clock.now() });
      }
      return true;
    });
    if (isOurs && next) return;
    await removeSpentFiles(this.context);
    await removeIfDeleted(this.context, mediaId);
  }

  /** The upload is kept. Only a crash, which the file may have caused, uses up a try. */
  private async putOff(task: Transcoding, claim: string, err: unknown): Promise<void> {
    const { db, clock, log } = this.context;
    const { videoId, mediaId, stage, tries, faults } = task;
    const isStopping = this.stopping.aborted;
    if (!isStopping) log.error({ err, videoId, stage }, 'A video will be tried again');
    const restsUntil = fromNow(clock, isStopping ? 0 : restMs(faults));
    await db
      .updateTable('transcodings')
      .set({
        claim: null,
        tries: err instanceof Crash ? tries : tries - 1,
        faults: isStopping ? faults : faults + 1,
        restsUntil,
        lostAt: restsUntil,
      })
      .where((eb) => eb.and({ mediaId, claim }))
      .execute();
    await removeIfDeleted(this.context, mediaId);
  }
}
