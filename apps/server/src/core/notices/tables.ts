import type { Notice } from '@lcs/contracts/api/notices';

declare module '../../platform/database/tables' {
  interface Tables {
    notices: Omit<Notice, 'createdAt'> & { userId: string; createdAt: Date };
  }
}
