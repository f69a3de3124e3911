import type { TargetType, Visibility } from '@lcs/contracts/api/content';
import type { Decision, Report, ReportReason, Verdict } from '@lcs/contracts/api/reports';
import type { Ground } from '@lcs/contracts/rules/moderation';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    /** One per item, opened again by each new ground. */
    moderationCases: {
      id: string;
      targetType: TargetType;
      targetId: string;
      authorId: string;
      /** Copies of the item's words, path and file checksums, which outlast its deletion. */
      text: string;
      link: string | null;
      checksums: string[];
      visibility: Generated<Visibility>;
      grounds: Generated<Ground[]>;
      matchedWords: Generated<string[]>;
      gravity: Generated<number>;
      openReports: Generated<number>;
      revision: Generated<number>;
      openedAt: Date | null;
      reviewerId: string | null;
      reviewerUntil: Date | null;
      queueKey: GeneratedAlways<string>;
    };
    moderationDecisions: {
      id: string;
      caseId: string;
      revision: number;
      authorId: string;
      /** Null for a ban that came with the phone number. */
      operatorId: string | null;
      decision: Verdict;
      reason: string;
      isStrike: boolean;
      /** False when nothing changed for the author, who then never learns of the reports. */
      isTold: boolean;
      reversedAt: Date | null;
      appealStatus: Decision['appealStatus'];
      appealText: string | null;
      appealAnswer: string | null;
      appealedAt: Date | null;
      createdAt: Date;
    };
    reports: {
      id: string;
      caseId: string;
      reporterId: string;
      authorId: string;
      reason: ReportReason;
      note: string;
      isCounted: boolean;
      outcome: Report['outcome'];
      decisionId: string | null;
      resolvedAt: Date | null;
      createdAt: Date;
    };
    listedWords: { id: string; word: string; folded: string; firstWord: string; createdAt: Date };
    bannedNumbers: { phoneHash: string; userId: string };
  }
}
