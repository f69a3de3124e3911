import { Refusal } from '@lcs/contracts/refusal';

const STARTS_A_TURN = 2;
const MAX_WAITING = 10_000;

/**
 * Starts work that can wait a little at a time, so that each turn of the event loop stays short.
 * A payment needs several turns, and never queues here.
 */
export class Pacer {
  private readonly waiting: (() => void)[] = [];

  get size(): number {
    return this.waiting.length;
  }

  /** Resolves when the caller may go on. Past the bound it refuses, which sheds the load. */
  turn(): Promise<void> {
    if (this.size >= MAX_WAITING)
      return Promise.reject(new Refusal('unavailable', { retryAfterSec: 5 }));
    return new Promise((start) => {
      if (this.waiting.push(start) === 1) setImmediate(this.release);
    });
  }

  private readonly release = (): void => {
    for (const start of this.waiting.splice(0, STARTS_A_TURN)) start();
    if (this.size > 0) setImmediate(this.release);
  };
}
