import type { PollKind } from '@lcs/contracts/api/polls';
import type { Generated } from 'kysely';
import type { DraftColumns } from '../../core/moderation/public';

declare module '../../platform/database/tables' {
  interface Tables {
    polls: DraftColumns & {
      authorId: string;
      kind: PollKind;
      question: string;
      /** Empty for a question. */
      options: string[];
      search: string;
      /** A count for each option. It outlives a voter's account, so a result never changes. */
      votes: Generated<number[]>;
      closesAt: Date | null;
    };
    pollVotes: { pollId: string; userId: string; optionIndex: number };
    answers: DraftColumns & { pollId: string; authorId: string; text: string };
  }
}
