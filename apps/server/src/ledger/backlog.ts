const MAX_BATCH = 256;

interface Touching {
  /** Every account that must be locked for it. */
  accountIds: string[];
}

/** Postings that wait their turn. Batches taken from it never share an account while both are out. */
export class Backlog<Item extends Touching> {
  private waiting: Item[] = [];
  private readonly busyAccounts = new Set<string>();

  get size(): number {
    return this.waiting.length;
  }

  add(item: Item): void {
    this.waiting.push(item);
  }

  /** About `share` postings, and any more that could only have waited for these. Oldest first. */
  take(share: number): Item[] {
    const batch: Item[] = [];
    const left: Item[] = [];
    const own = new Set<string>();
    // Nothing overtakes an older posting on the same account.
    const barred = new Set(this.busyAccounts);
    for (const item of this.waiting) {
      const { accountIds } = item;
      const hasRoom = batch.length < share || accountIds.some((id) => own.has(id));
      const joins = hasRoom && batch.length < MAX_BATCH && !accountIds.some((id) => barred.has(id));
      (joins ? batch : left).push(item);
      for (const id of accountIds) (joins ? own : barred).add(id);
    }
    this.waiting = left;
    for (const id of own) this.busyAccounts.add(id);
    return batch;
  }

  release(batch: Item[]): void {
    for (const { accountIds } of batch) accountIds.forEach((id) => this.busyAccounts.delete(id));
  }
}
