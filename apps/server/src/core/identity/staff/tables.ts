import type { Approval, ApprovalFact } from '@lcs/contracts/api/approvals';
import type { Generated } from 'kysely';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** The key is derived from the salt and the server's secret, so the database alone cannot make codes. */
    authenticators: { userId: string; salt: string; lastStep: Generated<number> };
    /** How long a session has an operator's powers, once it has given an authenticator code. */
    staffShifts: { sessionId: string; endsAt: Date };
    approvals: {
      id: string;
      kind: string;
      targetId: string;
      /** Whose case it is. None of them may decide it. */
      subjectIds: string[];
      details: unknown;
      facts: ApprovalFact[];
      status: Generated<Approval['status']>;
      proposerId: string;
      deciderId: string | null;
      reason: string | null;
      createdAt: Date;
      decidedAt: Date | null;
    };
    auditLog: {
      id: string;
      operatorId: string;
      action: string;
      targetId: string;
      details: Generated<Record<string, unknown>>;
      isRead: Generated<boolean>;
      createdAt: Date;
    };
    /** Whose case each entry of the log was. */
    auditSubjects: { userId: string; entryId: string };
  }
}
