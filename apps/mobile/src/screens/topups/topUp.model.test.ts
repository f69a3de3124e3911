import { i18n } from '@lcs/client/language';
import { topUpSteps } from './topUp.model';

const AT = '2027-03-01T10:00:00Z';

it.each([
  [{ status: 'pending' }, 'done current ahead'],
  [{ status: 'awaiting_approval', arrivedAt: AT }, 'done current ahead'],
  [{ status: 'expired' }, 'done stopped'],
  [{ status: 'credited', arrivedAt: AT, creditedAt: AT }, 'done done done'],
  [{ status: 'cancelled' }, 'done stopped'],
])('draws the top-up %j', (fields, expected) => {
  const steps = topUpSteps(i18n.t, { createdAt: AT, ...fields });
  expect(steps.map(({ state }) => state).join(' ')).toBe(expected);
});
