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

export interface MistakeRow extends Omit<
  Mistake,
  'objectUntil' | 'createdAt' | 'held' | 'heldUntil'
> {
  senderId: string;
  recipientId: string;
  explanation: string | null;
  objection: string | null;
  /** The report itself placed a hold, which counts toward its sender's few. */
  wasHeldBySender: boolean;
  heldUntil: Date | null;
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
