import { PIN_LOCKS, type FreezeReason, type Wallet } from '@lcs/contracts/api/security';

/** What stops the PIN from being used: any freeze for a payment, only the PIN's own lock otherwise. */
export function blockingFreeze(
  wallet: Pick<Wallet, 'freezes'> | undefined,
  forAccount = false,
): FreezeReason | undefined {
  return wallet?.freezes.find((reason) => !forAccount || PIN_LOCKS.some((lock) => lock === reason));
}

/** Counts from when the reply came, so a phone whose clock is wrong still shows the true wait. */
export function secondsLeft(waitSec: number, readAt: number, now: number): number {
  return Math.max(0, waitSec - Math.floor(Math.max(0, now - readAt) / 1000));
}
