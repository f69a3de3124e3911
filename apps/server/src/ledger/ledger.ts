import { Refusal } from '@lcs/contracts/refusal';
import type { Clock } from '../platform/clock';
import type { Db } from '../platform/database/tables';
import { newId } from '../platform/ids';
import type { Bus } from '../platform/realtime/bus';
import { Backlog } from './backlog';
import { postBatch, type IdentifiedPosting, type Outcome } from './batch';
import { accountsToLock, type Posting } from './posting';
import type { TransactionRow } from './tables';

/** Under load, batches on different accounts overlap, so the database and this process both stay busy. */
const MAX_BATCHES_OUT = 3;
const WORTH_A_BATCH = 16;
export const MAX_WAITING = 5000;

interface Waiting {
  posting: IdentifiedPosting;
  accountIds: string[];
  settle: (outcome: Outcome) => void;
}

function assertBalanced({ legs }: Posting): void {
  const amounts = Object.values(legs);
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  if (amounts.length < 2 || total !== 0 || !amounts.every(Number.isSafeInteger)) {
    throw new Error('A posting needs two or more legs of whole dirhams that sum to zero');
  }
}

/**
 * The only code that moves money. It commits in groups, with no timer: the next batch is whatever
 * queued while the last one was being written.
 */
export class Ledger {
  private readonly backlog = new Backlog<Waiting>();
  private batchesOut = 0;
  private isDispatchDue = false;

  constructor(
    private readonly db: Db,
    private readonly bus: Bus,
    private readonly clock: Clock,
  ) {}

  /** Resolves once the posting is on disk. Never call it inside a transaction: use `alongside`. */
  async post(posting: Posting): Promise<TransactionRow> {
    assertBalanced(posting);
    if (this.backlog.size >= MAX_WAITING) throw new Refusal('unavailable', { retryAfterSec: 1 });
    const outcome = await new Promise<Outcome>((settle) => {
      // The id is fixed here, so a retry after a commit of unknown fate cannot post twice.
      const identified = { ...posting, id: posting.id ?? newId() };
      this.backlog.add({ posting: identified, accountIds: accountsToLock(posting), settle });
      this.dispatchSoon();
    });
    if ('error' in outcome) throw outcome.error;
    return outcome.transaction;
  }

  /** After this turn of the event loop, so that everything which arrives in it goes together. */
  private dispatchSoon(): void {
    if (this.isDispatchDue || this.batchesOut === MAX_BATCHES_OUT) return;
    this.isDispatchDue = true;
    setImmediate(() => {
      this.isDispatchDue = false;
      this.dispatch();
    });
  }

  private dispatch(): void {
    while (this.batchesOut < MAX_BATCHES_OUT) {
      if (this.batchesOut > 0 && this.backlog.size < WORTH_A_BATCH) return;
      const share = this.backlog.size / (MAX_BATCHES_OUT - this.batchesOut);
      const batch = this.backlog.take(Math.max(WORTH_A_BATCH, share));
      if (batch.length === 0) return;
      this.batchesOut++;
      void this.write(batch).finally(() => {
        this.backlog.release(batch);
        this.batchesOut--;
        this.dispatchSoon();
      });
    }
  }

  private async write(batch: Waiting[]): Promise<void> {
    let hasBegun = false;
    try {
      const outcomes = await this.db.transaction().execute((trx) => {
        hasBegun = true;
        return postBatch(
          trx,
          this.bus,
          batch.map(({ posting }) => posting),
          this.clock.now(),
        );
      });
      outcomes.forEach((outcome, index) => batch[index]?.settle(outcome));
    } catch (error) {
      if (!hasBegun || batch.length === 1) return batch.forEach(({ settle }) => settle({ error }));
      // Halving finds the posting that the database refused, so that the others still go through.
      const half = Math.ceil(batch.length / 2);
      await this.write(batch.slice(0, half));
      await this.write(batch.slice(half));
    }
  }
}
