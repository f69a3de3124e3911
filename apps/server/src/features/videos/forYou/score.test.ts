import { expect, test } from 'vitest';
import { learnTaste, score, USUAL_PERCENT } from './score';

const now = new Date('2027-03-01T10:00:00Z');
const plain = {
  id: 'v',
  authorId: 'a',
  topic: 'health',
  city: 'sabha',
  appeal: USUAL_PERCENT,
  exposure: 20,
  isFollowing: false,
  liveAt: new Date(0),
};
const act = (more) => ({
  topic: 'health',
  authorId: 'b',
  percent: USUAL_PERCENT,
  isLiked: false,
  isDismissed: false,
  ...more,
});
const rank = ({ acts = [act()], profile = {}, video = {} }) =>
  score(
    learnTaste(acts, { interests: [], city: 'tripoli', ...profile }),
    { ...plain, ...video },
    now,
  );

test.each([
  ['topic', { acts: [act({ percent: 100 })] }],
  ['topic', { acts: [act({ isLiked: true })] }],
  ['creator', { acts: [act(), act({ topic: 'sports', authorId: 'a', percent: 100 })] }],
  ['interest', { profile: { interests: ['health'] } }],
  ['city', { profile: { city: 'sabha' } }],
  ['following', { video: { isFollowing: true } }],
  ['popular', { video: { appeal: 80 } }],
  ['recent', { video: { liveAt: now } }],
])('%s raises a score, and is given as the reason', (reason, change) => {
  expect(rank(change).score).toBeGreaterThan(rank({}).score);
  expect(rank(change).reason).toBe(reason);
});

test('a skip lowers a topic, and "not interested" lowers it further', () => {
  const [skipped, dismissed] = [{ percent: 0 }, { isDismissed: true }].map(
    (more) => rank({ acts: [act(more)] }).score,
  );
  expect(skipped).toBeLessThan(rank({}).score);
  expect(dismissed).toBeLessThan(skipped);
});

test('a taste that has changed follows the later videos', () => {
  const [watched, skipped] = [100, 0].map((percent) => Array(30).fill(act({ percent })));
  expect(rank({ acts: [...watched, ...skipped] }).score).toBeGreaterThan(
    rank({ acts: [...skipped, ...watched] }).score,
  );
});
