import type { DataExport } from '@lcs/contracts/api/privacy';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    dataExports: {
      userId: string;
      id: string;
      /** The session that gave the PIN. No other can fetch the file. */
      sessionId: string;
      status: DataExport['status'];
      createdAt: Date;
      expiresAt: Date;
    };
    /** A deletion that is not finished. The row goes once everything is erased. */
    deletions: {
      userId: string;
      /** Kept until then, so that money which comes back late can still reach its owner. */
      phone: string | null;
      eraseAt: Date;
      isContentErased: Generated<boolean>;
      createdAt: Date;
    };
  }
}
