import { toResults } from './polls.model';

it.each([
  { votes: [0, 0, 0], percents: [0, 0, 0] },
  { votes: [1, 1, 1], percents: [33, 33, 33] },
  { votes: [2, 0, 1], percents: [67, 0, 33] },
])('shows $votes as $percents', ({ votes, percents }) => {
  const results = toResults({ options: ['a', 'b', 'c'], votes, myVote: null });
  expect(results.map(({ percent }) => percent)).toEqual(percents);
});
