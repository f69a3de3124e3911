import type { Db } from '../platform/database/tables';
import type { Effect } from '../platform/effects';
import { account, walletPartOf } from './accounts';
import type { TransactionRow } from './tables';

export interface PaymentKey {
  userId: string;
  key: string;
  /** A hash of the request, PIN aside, so that the key cannot be reused for another. */
  fingerprint: string;
}

/**
 * Reads, in one statement and under the batch's locks, whatever must still be true of these
 * postings. It answers with a check that throws for any that may not go on.
 */
export type Guard = (trx: Db, postings: Posting[], now: Date) => Promise<(one: Posting) => void>;

/** One movement of money, with everything that must commit together with it. */
export interface Posting
  extends
    Pick<TransactionRow, 'type' | 'amount'>,
    Partial<Pick<TransactionRow, 'id' | 'fromId' | 'toId' | 'note' | 'link' | 'reversesId'>> {
  /** Account id to signed amount. They must sum to zero. */
  legs: Record<string, number>;
  /** Set on what a user pays. */
  payer?: PaymentKey & {
    /** What leaves an account, or a wallet's two, in one day may not pass this. Null is not counted. */
    dailyLimit: number | null;
    /** How many payments that name this figure the payer may make in a day. */
    maxPerDay?: number;
    sessionId?: string;
  };
  /** What it reverses never counted toward a daily limit, so it frees none. */
  freesNoLimit?: boolean;
  /** The account that it pays, if holds that are short there come first. */
  fillsHoldsOn?: string;
  guard?: Guard;
  /** Rows and events that follow from the posting. A whole batch's share a few statements. */
  effects?: (transaction: TransactionRow) => Effect[];
  /**
   * Work that reads or changes other rows, once the money is known to be there. If it throws, this
   * posting alone fails. It holds up the batch, so prefer `effects`. The transaction's own row is
   * written later, so foreign keys to it must be deferred.
   */
  alongside?: (trx: Db, transaction: TransactionRow) => Promise<void>;
}

/** A wallet's two balances share the limit that its main account counts. */
export function limitAccountOf(accountId: string): string {
  const part = walletPartOf(accountId);
  return part ? account.balance(part.userId) : accountId;
}

/** A payer's main account also guards their keys, even when the money leaves another. */
export function accountsToLock({ legs, payer, reversesId }: Posting): string[] {
  const ids = Object.keys(legs);
  if (reversesId) ids.push(...ids.map(limitAccountOf));
  return payer ? [...ids, account.balance(payer.userId)] : ids;
}

/** Legs that move an amount from one account to another. */
export function move(amount: number, from: string, to: string): Posting['legs'] {
  return { [from]: -amount, [to]: amount };
}
