import type { TargetType, Visibility } from '@lcs/contracts/api/content';
import type { Batch } from '@lcs/contracts/api/moderationBatches';
import type { Decision, Report, ReportReason, Verdict } from '@lcs/contracts/api/reports';
import type { Ground } from '@lcs/contracts/rules/moderation';
import type { Generated, GeneratedAlways } from 'kysely';

/** What a batch's decision found, so that undoing it can put the case back. */
export interface CaseBefore {
  visibility: Visibility;
  grounds: Ground[];
  matchedWords: string[];
  gravity: number;
  openReports: number;
}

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
      /** Shared by cases whose items are the same words, with no files. */
      textKey: string | null;
      /** The end of a `suspension`, which holds while its case stands `removed`. */
      suspendedUntil: Date | null;
      /** Until then a batch is about to decide it, so it is out of the queue. */
      decidingUntil: Date | null;
      passedById: string | null;
      passedToId: string | null;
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
      /** Since when its case had waited. */
      openedAt: Date | null;
      batchId: string | null;
      caseBefore: CaseBefore | null;
      createdAt: Date;
    };
    moderationBatches: {
      id: string;
      kind: Batch['kind'];
      caseId: string;
      operatorId: string;
      decision: Verdict;
      reason: string;
      textKey: string | null;
      size: number;
      undoneAt: Date | null;
      undoReason: string | null;
      createdAt: Date;
    };
    /** Who posted which words in public in the last few days. */
    recentTexts: {
      targetType: TargetType;
      targetId: string;
      authorId: string;
      textKey: string;
      isNewAccount: boolean;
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
      /** A digest of the words and files that the reporter saw. */
      contentKey: string | null;
      outcome: Report['outcome'];
      decisionId: string | null;
      resolvedAt: Date | null;
      createdAt: Date;
    };
    listedWords: { id: string; word: string; folded: string; firstWord: string; createdAt: Date };
    bannedNumbers: { phoneHash: string; userId: string };
  }
}
