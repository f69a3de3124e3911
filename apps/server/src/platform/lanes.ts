import { AsyncLocalStorage } from 'node:async_hooks';

/**
 * Whom a piece of work is for. Each lane has its own database connections, so a crowd in one cannot
 * keep another waiting. Payments and ambulance calls are `urgent`.
 */
export const LANES = ['urgent', 'request', 'background'] as const;
export type Lane = (typeof LANES)[number];

const current = new AsyncLocalStorage<Lane>();

/** Runs `work`, and all that it awaits, in a lane. */
export function inLane<Result>(lane: Lane, work: () => Result): Result {
  return current.run(lane, work);
}

export function currentLane(): Lane {
  return current.getStore() ?? 'background';
}
