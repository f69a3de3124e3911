import type { Alert } from '@lcs/contracts/api/alerts';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Sign-ins, and notices about the PIN and the account's safety. Triggers fill it. */
    accountEvents: {
      userId: string;
      id: string;
      kind: string;
      deviceName: string | null;
      createdAt: Date;
    };
    staffNotes: {
      id: string;
      userId: string;
      authorId: string;
      text: string;
      caseId: string | null;
      createdAt: Date;
    };
    fraudAlerts: Pick<Alert, 'id' | 'rule' | 'count' | 'amount' | 'reason'> & {
      userId: string;
      status: Generated<Alert['status']>;
      deciderId: string | null;
      createdAt: Date;
      decidedAt: Date | null;
    };
    /** One row: how far the fraud rules have read the ledger. */
    fraudScans: { isOnly: Generated<boolean>; scannedUntil: Date };
  }
}
