import type { TransactionType } from '@lcs/contracts/api/wallet';
import type { Generated, Selectable } from 'kysely';

export interface TransactionRow {
  id: string;
  type: TransactionType;
  fromId: string | null;
  toId: string | null;
  amount: number;
  ref: string;
  note: string | null;
  link: string | null;
  /** The transaction that this one undoes, in whole or in part. */
  reversesId: string | null;
  createdAt: Date;
}

interface Accounts {
  id: string;
  balance: Generated<number>;
  /** The part of the balance that is under holds, and cannot leave. */
  held: Generated<number>;
  /** The latest Libyan day on which it moved. The counts below are that day's. */
  day: string | null;
  /** What counts toward the daily limit. */
  spent: Generated<number>;
  countedPayments: Generated<number>;
  moneyIn: Generated<number>;
  moneyOut: Generated<number>;
  /** What came in by transfer. */
  takings: Generated<number>;
  takingsCount: Generated<number>;
}

export type AccountRow = Selectable<Accounts>;

export interface AccountDay {
  accountId: string;
  day: string;
  moneyIn: number;
  moneyOut: number;
  closing: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    accounts: Accounts;
    /** Every day on which an account moved, except its latest. */
    accountDays: AccountDay;
    transactions: TransactionRow;
    entries: { accountId: string; transactionId: string; amount: number; balanceAfter: number };
    /** Money of one transaction that may only go back where it came from. */
    holds: { transactionId: string; accountId: string; amount: number };
    /** A key with no transaction is void. */
    paymentKeys: { userId: string; key: string; fingerprint: string; transactionId: string | null };
  }
}
