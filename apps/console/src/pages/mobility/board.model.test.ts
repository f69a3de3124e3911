import { expect, it } from 'vitest';
import { holdPlaces } from './board.model';

it('keeps each row in its place when one leaves, one changes and an older one is reopened', () => {
  const shown = [{ id: 'b' }, { id: 'c', status: 'sent' }];
  expect(holdPlaces(shown, [{ id: 'a' }, { id: 'c', status: 'dispatched' }])).toEqual([
    { id: 'b', hasLeft: true },
    { id: 'c', status: 'dispatched' },
    { id: 'a' },
  ]);
});
