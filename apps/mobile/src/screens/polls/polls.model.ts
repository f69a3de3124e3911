import type { Poll } from '@lcs/contracts/api/polls';

export interface Result {
  option: string;
  count: number;
  percent: number;
  isMine: boolean;
}

export function totalVotes(votes: number[]): number {
  return votes.reduce((sum, count) => sum + count, 0);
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
    return { option, count, percent, isMine: index === myVote };
  });
}
