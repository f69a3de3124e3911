import type { Payout } from '@lcs/contracts/api/payouts';

export interface PayoutRow extends Pick<
  Payout,
  'id' | 'ref' | 'partnerId' | 'status' | 'count' | 'amount' | 'bankRef' | 'approvalId'
> {
  madeBy: string;
  createdAt: Date;
  sentAt: Date | null;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    payouts: PayoutRow;
  }
}
