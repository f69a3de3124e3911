import { Refusal } from '@lcs/contracts/refusal';
import type { Clock } from '../platform/clock';
import type { Db } from '../platform/database/tables';
import { newId } from '../platform/ids';
import type { Bus } from '../platform/realtime/bus';
import { postBatch, type IdentifiedPosting, type Outcome } from './batch';
import type { Posting } from './posting';
import type { TransactionRow } from './tables';

const MAX_BATCH = 256;
const MAX_WAITING = 5000;

interface Waiting {
  posting: IdentifiedPosting;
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
  private readonly waiting: Waiting[] = [];
  private isWriting = false;

  constructor(
    private readonly db: Db,
    private readonly bus: Bus,
    private readonly clock: Clock,
  ) {}

  /** Resolves once the posting is on disk. Never call it inside a transaction: use `alongside`. */
  async post(posting: Posting): Promise<TransactionRow> {
    assertBalanced(posting);
    if (this.waiting.length >= MAX_WAITING) throw new Refusal('unavailable', { retryAfterSec: 1 });
    const outcome = await new Promise<Outcome>((settle) => {
      // The id is fixed here, so a retry after a commit of unknown fate cannot post twice.
      this.waiting.push({ posting: { ...posting, id: posting.id ?? newId() }, settle });
      if (!this.isWriting) void this.drain();
    });
    if ('error' in outcome) throw outcome.error;
    return outcome.transaction;
  }

  private async drain(): Promise<void> {
    this.isWriting = true;
    while (this.waiting.length > 0) await this.writeNext();
    this.isWriting = false;
  }

  private async writeNext(): Promise<void> {
    let batch: Waiting[] | undefined;
    try {
      // Taken only once the transaction has begun, so callers that were just answered can join it.
      await this.commit(() => (batch = this.waiting.splice(0, MAX_BATCH)));
    } catch (error) {
      if (batch && batch.length > 1) return this.writeSingly(batch);
      (batch ?? this.waiting.splice(0)).forEach(({ settle }) => settle({ error }));
    }
  }

  /** Finds the posting that the database refused, so that the others still go through. */
  private async writeSingly(batch: Waiting[]): Promise<void> {
    for (const one of batch)
      await this.commit(() => [one]).catch((error: unknown) => one.settle({ error }));
  }

  private async commit(take: () => Waiting[]): Promise<void> {
    let batch: Waiting[] = [];
    const outcomes = await this.db.transaction().execute((trx) => {
      batch = take();
      return postBatch(
        trx,
        this.bus,
        batch.map(({ posting }) => posting),
        this.clock.now(),
      );
    });
    outcomes.forEach((outcome, index) => batch[index]?.settle(outcome));
  }
}
