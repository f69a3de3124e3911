import type { CashOut, SavedIban } from '@lcs/contracts/api/cashouts';
import type { Generated, Selectable } from 'kysely';

interface CashOutsTable extends Omit<
  CashOut,
  | 'pickupCode'
  | 'isPickupLocked'
  | 'createdAt'
  | 'approvedAt'
  | 'sentAt'
  | 'expiresAt'
  | 'paidAt'
  | 'refundedAt'
> {
  wrongCodes: Generated<number>;
  createdAt: Date;
  approvedAt: Date | null;
  approvedBy: string | null;
  paidBy: string | null;
  payoutId: string | null;
  sentAt: Date | null;
  /** Set on an approved cash pickup. */
  expiresAt: Date | null;
  paidAt: Date | null;
  refundedAt: Date | null;
}

export type CashOutRow = Selectable<CashOutsTable>;

declare module '../../../platform/database/tables' {
  interface Tables {
    cashouts: CashOutsTable;
    savedIbans: SavedIban & { userId: string };
  }
}
