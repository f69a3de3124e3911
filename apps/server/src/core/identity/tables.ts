import type { User } from '@lcs/contracts/api/identity';
import type { SessionEnding } from '@lcs/contracts/api/sessions';
import type { Desk } from '@lcs/contracts/rules/desks';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    users: {
      id: string;
      /** Null once the account is deleted. */
      phone: string | null;
      email: string | null;
      name: Generated<string>;
      /** The name, folded for staff to search. */
      searchName: Generated<string>;
      /** The profile photo that others may see now. */
      photoUrl: string | null;
      city: User['city'];
      birthDate: string | null;
      interests: Generated<string[]>;
      role: Generated<User['role']>;
      /** They count only while the role is `operator`. */
      desks: Generated<Desk[]>;
      kycStatus: Generated<User['kycStatus']>;
      status: Generated<User['status']>;
      walletNumber: string;
      suspendedUntil: Date | null;
      termsVersion: string | null;
      termsAcceptedAt: Date | null;
      createdAt: Date;
      deletedAt: Date | null;
    };
    sessions: {
      id: string;
      userId: string;
      tokenHash: string;
      deviceName: string;
      deviceHash: string | null;
      isLocked: Generated<boolean>;
      createdAt: Date;
      lastSeenAt: Date;
    };
    /** Kept for a while, to tell a phone why it was signed out. */
    endedSessions: { tokenHash: string; reason: SessionEnding; endedAt: Date };
    /** What an action answered, for a caller who lost the reply. */
    attempts: { key: string; sealed: string; createdAt: Date };
    reservedNames: { id: string; phrase: string };
    knownDevices: { userId: string; deviceHash: string };
    codes: {
      id: string;
      purpose: string;
      destination: string;
      /** Names the count of codes and wrong tries that this one draws on. */
      budget: string;
      deviceHash: string | null;
      codeHash: string;
      /** Proof that a new e-mail address was verified, until a phone claims it. */
      linkId: string | null;
      usedAt: Date | null;
      createdAt: Date;
    };
    wrongCodes: { budget: string; createdAt: Date };
    codeCounts: { channel: 'sms' | 'mail'; hour: Date; sent: number };
    /** A deletion that is not finished. The row goes once everything is erased. */
    deletions: {
      userId: string;
      /** Kept until then, so that money which comes back late can still reach its owner. */
      phone: string | null;
      eraseAt: Date;
      isContentErased: Generated<boolean>;
      createdAt: Date;
    };
    blocks: { blockerId: string; blockedId: string; createdAt: Date };
  }
}
