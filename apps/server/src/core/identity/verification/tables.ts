import type { VerificationStatus } from '@lcs/contracts/api/verification';
import type { Generated } from 'kysely';

declare module '../../../platform/database/tables' {
  interface Tables {
    verifications: {
      id: string;
      userId: string;
      nationalNumber: string;
      documentId: string;
      selfieId: string;
      status: Generated<VerificationStatus>;
      reason: string | null;
      createdAt: Date;
    };
  }
}
