import { MAX_UNREAD_COUNT } from '@lcs/contracts/api/notices';
import type { Poll } from '@lcs/contracts/api/polls';
import type { TFunction } from 'i18next';

export interface Result {
  option: string;
  percent: number;
  isMine: boolean;
}

function totalVotes(votes: number[]): number {
  return votes.reduce((sum, count) => sum + count, 0);
}

/** How many have answered or voted, or null while the votes are withheld. */
export function tallyOf(
  t: TFunction,
  { kind, votes, answerCount: count }: Pick<Poll, 'kind' | 'votes' | 'answerCount'>,
): string | null {
  if (kind === 'poll') return votes && t('polls.voteCount', { count: totalVotes(votes) });
  // The server stops counting there.
  return count < MAX_UNREAD_COUNT
    ? t('polls.answerCount', { count })
    : t('polls.manyAnswers', { least: count });
}

/** Each share is rounded by itself, so that equal counts always show equal percentages. */
export function toResults({
  options,
  votes,
  myVote,
}: Pick<Poll, 'options' | 'votes' | 'myVote'>): Result[] {
  const total = totalVotes(votes ?? []);
  return options.map((option, index) => {
    const count = votes?.[index] ?? 0;
    const percent = total === 0 ? 0 : Math.round((100 * count) / total);
    return { option, percent, isMine: index === myVote };
  });
}
