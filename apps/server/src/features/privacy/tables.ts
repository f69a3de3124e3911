import type { DataExport } from '@lcs/contracts/api/privacy';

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
  }
}
