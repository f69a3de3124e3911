import { outcomeOf, standingLevel } from './decisions.view';

const REMOVAL = { targetType: 'video', decision: 'remove', reversedAt: null, appealStatus: null };
const WHEN = '2027-03-01T10:00:00Z';

it.each([
  [{}, 'removed'],
  [{ targetType: 'driver' }, 'restricted'],
  [{ appealStatus: 'open' }, 'appealed'],
  [{ appealStatus: 'rejected' }, 'removed'],
  [{ reversedAt: WHEN }, 'reversed'],
  [{ decision: 'restore' }, 'restored'],
  [{ decision: 'restore', targetType: 'profile' }, 'lifted'],
  [{ decision: 'restore', isDeleted: true }, 'cleared'],
  [{ targetType: 'warning' }, 'warned'],
  [{ targetType: 'suspension' }, 'restricted'],
  [{ decision: 'restore', targetType: 'warning' }, 'withdrawn'],
])('shows a removal with %o as %s', (change, outcome) => {
  const made = { ...REMOVAL, ...change };
  expect(outcomeOf(made)).toBe(outcome);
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
