import type { Mistake } from '@lcs/contracts/api/mistakes';
import type { PaymentRequest } from '@lcs/contracts/api/paymentRequests';
import type { Generated } from 'kysely';

export interface PaymentRequestRow extends Pick<
  PaymentRequest,
  'id' | 'askerId' | 'amount' | 'note' | 'status' | 'transactionId'
> {
  payerId: string;
  createdAt: Date;
  expiresAt: Date;
}

export interface MistakeRow extends Omit<Mistake, 'objectUntil' | 'createdAt'> {
  senderId: string;
  recipientId: string;
  amount: number;
  explanation: string | null;
  objection: string | null;
  /** Who gave the first of a contested reversal's two approvals. */
  firstOperatorId: string | null;
  objectUntil: Date;
  createdAt: Date;
}

declare module '../../platform/database/tables' {
  interface Tables {
    paymentRequests: PaymentRequestRow;
    mistakes: MistakeRow;
    historyIndex: {
      userId: string;
      transactionId: string;
      amount: number;
      counterpartyId: string | null;
      name: string;
      words: string;
      searchText: Generated<string>;
    };
  }
}
