import { i18n } from '@lcs/client/language';
import { postAnswer } from '../../api/polls/polls';
import { answerCalls } from '../../testing/render';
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

it('sends an answer again under the same id until it is taken, and no longer', async () => {
  const ids = [];
  answerCalls({
    'POST /polls/p/answers'({ data }) {
      if (ids.push(JSON.parse(data).clientId) === 1) throw { code: 'unavailable' };
      return {};
    },
  });
  await expect(postAnswer('p', 'yes')).rejects.toMatchObject({ code: 'unavailable' });
  await postAnswer('p', 'yes');
  await postAnswer('p', 'yes');
  expect(ids.map((id) => id === ids[0])).toEqual([true, true, false]);
});
