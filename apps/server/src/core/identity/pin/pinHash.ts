import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '@lcs/contracts/refusal';
import pLimit from 'p-limit';
import type { Config } from '../../../platform/config';
import { keyedHash, signature } from '../../../platform/secrets';

/** OWASP's settings for argon2id, the library's default algorithm. */
export const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const GROUP_SIZE = 16;
/** Node's pool of threads also reads files, which must not queue behind a backlog of hashes. */
const POOL_THREADS = 4;
/** More at once than there are cores would only take CPU from other requests. */
const THREADS = Math.min(availableParallelism(), POOL_THREADS);
/** A few seconds of work. Past it a PIN is refused at once, and no try is used. */
export const MAX_WAITING_HASHES = 256;
const BUSY_RETRY_SEC = 2;
const SHARING_MS = 1000;

const queue = pLimit(THREADS);
let sharesUntil = 0;

/** While payments that need no hash keep arriving, hashes take only half of the threads, and
 * are answered one by one, so that those payments never wait behind a group.
 */
export function leaveRoomForPayments(): void {
  sharesUntil = performance.now() + SHARING_MS;
}

function isSharing(): boolean {
  return performance.now() < sharesUntil;
}

function inHashingTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= MAX_WAITING_HASHES)
    return Promise.reject(new Refusal('unavailable', { retryAfterSec: BUSY_RETRY_SEC }));
  const threads = isSharing() ? Math.ceil(THREADS / 2) : THREADS;
  if (queue.concurrency !== threads) queue.concurrency = threads;
  return queue(work);
}

function pepper(config: Config): Buffer {
  return Buffer.from(keyedHash(config, 'pin', ''));
}

export function hashPin(config: Config, pin: string): Promise<string> {
  return inHashingTurn(() => hash(pin, { ...ARGON2, secret: pepper(config) }));
}

/** For the whole process, as the threads that hash are. */
const hashing = { count: 0, finished: [] as (() => void)[] };

/**
 * With a backlog, answers are given in groups. One by one, each payment would reach the ledger
 * alone and pay for a whole commit, with CPU that the waiting hashes need (see docs/figures.md).
 */
export async function matchesPin(config: Config, pinHash: string, pin: string): Promise<boolean> {
  hashing.count++;
  try {
    return await inHashingTurn(() => verify(pinHash, pin, { secret: pepper(config) }));
  } finally {
    hashing.count--;
    await new Promise<void>((release) => {
      hashing.finished.push(release);
      if (hashing.finished.length >= GROUP_SIZE || hashing.count < GROUP_SIZE || isSharing())
        for (const answer of hashing.finished.splice(0)) answer();
    });
  }
}

/** Every PIN's hash has a new salt, so any change of PIN voids this with nothing to delete. */
export function pinProofFor(config: Config, sessionId: string, pinHash: string): string {
  return signature(config, 'pin proof', `${sessionId}\n${pinHash}`);
}
