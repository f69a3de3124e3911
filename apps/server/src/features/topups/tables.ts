import type { Partner, TopUp } from '@lcs/contracts/api/topups';

export interface TopUpRow {
  id: string;
  userId: string;
  ref: string;
  amount: number;
  status: TopUp['status'];
  arrivedAmount: number | null;
  bankRef: string | null;
  /** The operator who entered the deposit. A second approver is in the audit log. */
  enteredBy: string | null;
  transactionId: string | null;
  creditedDay: string | null;
  createdAt: Date;
  arrivedAt: Date | null;
  creditedAt: Date | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    topups: TopUpRow;
    partners: Partner;
  }
}
