import type { VerificationStatus } from '@lcs/contracts/api/verification';
import type { Generated } from 'kysely';

declare module '../../../platform/database/tables' {
  interface Tables {
    verifications: {
      id: string;
      userId: string;
      /** The national number, encrypted, and a keyed hash to find it by. */
      sealedNumber: string;
      numberIndex: string;
      documentId: string;
      selfieId: string;
      status: Generated<VerificationStatus>;
      reason: string | null;
      createdAt: Date;
    };
  }
}
