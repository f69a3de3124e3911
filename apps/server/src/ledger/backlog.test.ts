import { expect, it } from 'vitest';
import { Backlog } from './backlog';

function backlogOf(...pairs) {
  const backlog = new Backlog();
  for (const pair of pairs) backlog.add({ accountIds: [...pair] });
  return backlog;
}
const names = (batch) => batch.map(({ accountIds }) => accountIds.join(''));

it('keeps everything on one hot account in one batch', () => {
  expect(names(backlogOf('aZ', 'bZ', 'cZ').take(1))).toEqual(['aZ', 'bZ', 'cZ']);
});

it('never hands out an account twice, nor lets a posting overtake an older one', () => {
  const backlog = backlogOf('ab', 'cd', 'ef');
  const first = backlog.take(1);
  backlog.add({ accountIds: ['b', 'g'] });
  backlog.add({ accountIds: ['g', 'h'] });
  expect([names(first), names(backlog.take(9))]).toEqual([['ab'], ['cd', 'ef']]);
  backlog.release(first);
  expect(names(backlog.take(9))).toEqual(['bg', 'gh']);
});
