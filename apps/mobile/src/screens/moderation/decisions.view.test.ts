import { canAppeal, outcomeOf, standingLevel } from './decisions.view';

const REMOVAL = { targetType: 'video', decision: 'remove', reversedAt: null, appealStatus: null };
const WHEN = '2027-03-01T10:00:00Z';

it.each([
  [{}, 'removed', true],
  [{ targetType: 'driver' }, 'restricted', true],
  [{ appealStatus: 'open' }, 'appealed', false],
  [{ appealStatus: 'rejected' }, 'removed', false],
  [{ reversedAt: WHEN }, 'reversed', false],
  [{ decision: 'restore' }, 'restored', false],
  [{ decision: 'restore', targetType: 'profile' }, 'lifted', false],
])('shows a removal with %o as %s', (change, outcome, isAppealable) => {
  const made = { ...REMOVAL, ...change };
  expect([outcomeOf(made), canAppeal(made)]).toEqual([outcome, isAppealable]);
});

it('names the gravest thing that is true of an account', () => {
  const standings = [
    { strikes: 0 },
    { strikes: 1 },
    { strikes: 3, suspendedUntil: WHEN },
    { strikes: 1, isBanned: true },
  ];
  expect(standings.map(standingLevel)).toEqual(['clear', 'warned', 'suspended', 'banned']);
});
