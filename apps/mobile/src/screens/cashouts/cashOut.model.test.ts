import { i18n } from '@lcs/client/language';
import { errorText } from '@lcs/client/translations';
import {
  assertCashable,
  cashOutForm,
  cashOutSteps,
  likelySource,
  maskIban,
  mostToday,
} from './cashOut.model';

const AT = '2027-03-01T10:00:00Z';
const states = (steps) => steps.map(({ state }) => state).join(' ');

it('groups an IBAN however it is typed, and lets it be erased', () => {
  expect(maskIban('ly٨٣-0020480')).toBe('LY83 0020 480');
  expect(maskIban('8300')).toBe('LY83 00');
  expect(['L8', 'Y83', 'IBAN LY83'].map((typed) => maskIban(typed))).toEqual([
    'LY8',
    'LY83',
    'LY83',
  ]);
  expect(['LY83 ', 'L', ''].map((typed) => maskIban(typed))).toEqual(['LY83', 'L', '']);
});

it('ignores a half-typed bank account once cash is chosen', () => {
  const values = {
    amount: '٢٥',
    source: 'giftBalance',
    iban: 'LY8',
    accountName: '',
    saveIban: true,
  };
  expect(cashOutForm.parse({ ...values, method: 'cash' })).toEqual({
    amount: 25_000,
    source: 'giftBalance',
    method: 'cash',
  });
  expect(cashOutForm.safeParse({ ...values, method: 'bank' }).success).toBe(false);
});

it('names the bound that an amount breaks', () => {
  const verdict = (amount) => {
    try {
      return assertCashable(amount, 20_000, 35_500);
    } catch (error) {
      return errorText(error);
    }
  };
  expect([verdict(20_000), verdict(35_500)]).toEqual([undefined, undefined]);
  expect(verdict(19_999)).toMatch(/least.*20/);
  expect(verdict(35_501)).toContain('35.5');
});

it('offers no more of either balance than today’s limit and any hold allow', () => {
  const wallet = { balance: 900, held: 550, giftBalance: 800, dailyLimit: 500, spentToday: 100 };
  expect([mostToday(wallet, 'balance'), mostToday(wallet, 'giftBalance')]).toEqual([350, 400]);
});

it('opens on the balance that has money', () => {
  expect(likelySource({ giftBalance: 20, balance: 90 }, 20)).toBe('giftBalance');
  expect(likelySource({ giftBalance: 19, balance: 90 }, 20)).toBe('balance');
  expect(likelySource({ giftBalance: 0, balance: 1 }, 0)).toBe('balance');
  expect(likelySource({ giftBalance: 0, balance: 0 }, 20)).toBe('giftBalance');
});

it('leaves an edit in the middle of an IBAN as it was typed, so that the caret stays', () => {
  const before = 'LY83 0020 4800';
  for (const typed of ['LY83 020 4800', 'LY83 00720 4800'])
    expect(maskIban(typed, before)).toBe(typed);
  expect(maskIban(`${before}0`, before)).toBe('LY83 0020 4800 0');
  expect(maskIban('30999000', before)).toBe('LY30 9990 00');
});

it.each([
  [{ status: 'requested' }, 'done current ahead'],
  [{ status: 'approved', approvedAt: AT }, 'done done current'],
  [{ status: 'paid', approvedAt: AT, paidAt: AT }, 'done done done'],
  [{ status: 'locked', approvedAt: AT, refundedAt: AT }, 'done done stopped done'],
  [{ status: 'cancelled', refundedAt: AT }, 'done stopped done'],
  [
    { status: 'bounced', approvedAt: AT, paidAt: AT, refundedAt: AT },
    'done done done stopped done',
  ],
])('draws the cash-out %j', (fields, expected) => {
  const cashOut = { method: 'bank', source: 'balance', createdAt: AT, ...fields };
  expect(states(cashOutSteps(i18n.t, cashOut))).toBe(expected);
});
