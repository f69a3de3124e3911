import type { Db } from '../platform/database/tables';
import type { Effect } from '../platform/effects';
import { account } from './accounts';
import type { TransactionRow } from './tables';

export interface PaymentKey {
  userId: string;
  key: string;
  /** A hash of the request, PIN aside, so that the key cannot be reused for another. */
  fingerprint: string;
}

/** One movement of money, with everything that must commit together with it. */
export interface Posting
  extends
    Pick<TransactionRow, 'type' | 'amount'>,
    Partial<Pick<TransactionRow, 'id' | 'fromId' | 'toId' | 'note' | 'link' | 'reversesId'>> {
  /** Account id to signed amount. They must sum to zero. */
  legs: Record<string, number>;
  /** Set on what a user pays. */
  payer?: PaymentKey & {
    /** What leaves the payer's `balance` in one day may not pass this. Null is not counted. */
    dailyLimit: number | null;
  };
  /** Rows and events that follow from the posting. A whole batch's share a few statements. */
  effects?: (transaction: TransactionRow) => Effect[];
  /**
   * Work that reads or changes other rows, once the money is known to be there. If it throws, this
   * posting alone fails. It holds up the batch, so prefer `effects`. The transaction's own row is
   * written later, so foreign keys to it must be deferred.
   */
  alongside?: (trx: Db, transaction: TransactionRow) => Promise<void>;
}

/** A payer's main account also guards their keys, even when the money leaves another. */
export function accountsToLock({ legs, payer }: Posting): string[] {
  return payer ? [...Object.keys(legs), account.balance(payer.userId)] : Object.keys(legs);
}

/** Legs that move an amount from one account to another. */
export function move(amount: number, from: string, to: string): Posting['legs'] {
  return { [from]: -amount, [to]: amount };
}
