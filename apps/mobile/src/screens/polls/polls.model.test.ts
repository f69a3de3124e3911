import { i18n } from '@lcs/client/language';
import { tallyOf, toResults } from './polls.model';

it.each([
  { votes: [0, 0, 0], percents: [0, 0, 0] },
  { votes: [1, 1, 1], percents: [33, 33, 33] },
  { votes: [2, 0, 1], percents: [67, 0, 33] },
])('shows $votes as $percents', ({ votes, percents }) => {
  const results = toResults({ options: ['a', 'b', 'c'], votes, myVote: null });
  expect(results.map(({ percent }) => percent)).toEqual(percents);
});

it('does not pass off the most that the server counts as the number of answers', () => {
  const tally = (answerCount) => tallyOf(i18n.t, { kind: 'question', votes: null, answerCount });
  expect([98, 99].map(tally)).toEqual(['98 answers', '99 answers or more']);
});
