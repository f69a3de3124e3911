import type { Visibility } from '@lcs/contracts/api/content';
import type { PollKind } from '@lcs/contracts/api/polls';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    polls: {
      id: string;
      authorId: string;
      kind: PollKind;
      question: string;
      /** Empty for a question. */
      options: string[];
      /** A count for each option. It outlives a voter's account, so a result never changes. */
      votes: number[];
      closesAt: Date | null;
      clientId: string | null;
      visibility: Generated<Visibility>;
      createdAt: Date;
    };
    pollVotes: { pollId: string; userId: string; optionIndex: number };
    answers: {
      id: string;
      pollId: string;
      authorId: string;
      text: string;
      clientId: string | null;
      visibility: Generated<Visibility>;
      createdAt: Date;
    };
  }
}

export const POLLS = { table: 'polls', author: 'authorId' } as const;
export const ANSWERS = { table: 'answers', author: 'authorId' } as const;
