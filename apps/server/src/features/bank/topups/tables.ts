import type { StaffTopUp } from '@lcs/contracts/api/topups';
import type { Generated, Selectable } from 'kysely';

interface TopUpsTable {
  id: string;
  userId: string;
  ref: string;
  amount: number;
  status: StaffTopUp['status'];
  arrivedAmount: number | null;
  bankRef: string | null;
  /** The operator who entered the deposit by hand. */
  enteredBy: string | null;
  transactionId: string | null;
  /** A later deposit under the slip of an earlier top-up, whose reference it shares. */
  isRepeat: Generated<boolean>;
  reason: string | null;
  createdAt: Date;
  arrivedAt: Date | null;
  creditedAt: Date | null;
}

export type TopUpRow = Selectable<TopUpsTable>;

declare module '../../../platform/database/tables' {
  interface Tables {
    topups: TopUpsTable;
  }
}
