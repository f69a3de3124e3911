import type { TransactionType } from '@lcs/contracts/api/wallet';
import type { Generated } from 'kysely';

export interface TransactionRow {
  id: string;
  type: TransactionType;
  fromId: string | null;
  toId: string | null;
  amount: number;
  ref: string;
  note: string | null;
  link: string | null;
  /** The transaction that this one undoes. The database allows one undoing each. */
  reversesId: string | null;
  createdAt: Date;
}

declare module '../platform/database/tables' {
  interface Tables {
    accounts: {
      id: string;
      balance: Generated<number>;
      spentDay: string | null;
      spent: Generated<number>;
    };
    transactions: TransactionRow;
    entries: { accountId: string; transactionId: string; amount: number; balanceAfter: number };
    /** A key with no transaction is void. */
    paymentKeys: { userId: string; key: string; fingerprint: string; transactionId: string | null };
  }
}
