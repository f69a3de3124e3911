import fc from 'fast-check';
import everyCountry from 'libphonenumber-js/metadata.mobile.json';
import { describe, expect, it } from 'vitest';
import { libyanDay } from './calendar';
import { LIBYA_NUMBERING } from './libyaNumbering';
import { amountToTyped, formatAmount, MAX_AMOUNT, parseAmount } from './money';
import { parsePhone } from './phone';
import { isWeakPin } from './pin';
import { foldForSearch } from './typedInput';
import { isWalletNumber, withCheckDigit } from './walletNumber';

describe('phones', () => {
  it("keeps its copy of Libya's numbering the same as the library's", () => {
    expect(LIBYA_NUMBERING.version).toBe(everyCountry.version);
    expect(LIBYA_NUMBERING.countries.LY).toEqual(everyCountry.countries.LY);
  });

  it.each([
    '0912345678',
    '912345678',
    '218912345678',
    '00218912345678',
    '+218 091 234 5678',
    '(091) 234-5678',
    '٠٩١ ٢٣٤ ٥٦٧٨',
    '۰۹۱۲۳۴۵۶۷۸',
    '\u202A٠٩١ ٢٣٤ ٥٦٧٨\u202C',
  ])('reads %s', (typed) => {
    expect(parsePhone(typed)).toEqual({ ok: true, value: '+218912345678' });
  });

  it.each([
    ['021 333 4455', 'phone_not_mobile'],
    ['+216 20 123 456', 'phone_foreign'],
    ['0020 100 123 4567', 'phone_foreign'],
    ['0992345678', 'phone_malformed'],
    ['091234567', 'phone_malformed'],
    ['call 0912345678', 'phone_malformed'],
  ])('refuses %s as %s', (typed, cause) => {
    expect(parsePhone(typed)).toEqual({ ok: false, cause });
  });
});

describe('amounts', () => {
  it.each([
    ['5000', 5_000_000],
    ['٤٠٫٥', 40_500],
    ['12,5', 12_500],
    ['1 500', 1_500_000],
    ['١٬٥٠٠', 1_500_000],
    ['0.250', 250],
    ['.5', 500],
    ['7.', 7000],
    ['1٫500', 1500],
    ['1,500.25', 1_500_250],
    ['1.500.000', 1_500_000_000],
  ])('reads %s', (typed, value) => {
    expect(parseAmount(typed)).toEqual({ ok: true, value });
  });

  it.each([
    ['0', 'amount_zero'],
    ['-1', 'amount_malformed'],
    ['0.0001', 'amount_too_precise'],
    ['1e3', 'amount_malformed'],
    ['1.2.3', 'amount_malformed'],
    ['9'.repeat(30), 'amount_too_big'],
  ])('refuses %s as %s', (typed, cause) => {
    expect(parseAmount(typed)).toEqual({ ok: false, cause });
  });

  it.each(['1,500', '1.500'])('offers both readings of %s', (typed) => {
    expect(parseAmount(typed)).toMatchObject({
      cause: 'amount_ambiguous',
      readings: [1500, 1_500_000],
    });
  });

  it('prints without trailing zeros', () => {
    expect([40_000, 1_500_000, 1500, -7].map(formatAmount)).toEqual([
      '40',
      '1\u00A0500',
      '1.5',
      '-0.007',
    ]);
  });

  it('reads back every amount that it puts in a field', () => {
    const amounts = fc.oneof(
      fc.integer({ min: 1, max: 2_000_000 }),
      fc.integer({ min: 1, max: MAX_AMOUNT }),
    );
    fc.assert(
      fc.property(amounts, (value) => {
        expect(parseAmount(amountToTyped(value))).toEqual({ ok: true, value });
      }),
      { seed: 1 },
    );
  });
});

it('refuses repeated digits and straight runs as PINs', () => {
  expect(['111111', '123456', '987654', '012345', '482913'].map(isWeakPin)).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
});

it('catches one mistyped digit in a wallet number', () => {
  const number = withCheckDigit('4820193');
  expect(isWalletNumber(number)).toBe(true);
  expect(isWalletNumber(number.replace('8', '3'))).toBe(false);
});

it('folds Arabic spellings for search', () => {
  expect(foldForSearch('  إِدارةُ  المستشفـى ٣')).toBe(foldForSearch('اداره المستشفي 3'));
});

it('starts a new day at midnight in Tripoli', () => {
  expect(libyanDay(new Date('2027-01-06T21:59:00Z'))).toBe('2027-01-06');
  expect(libyanDay(new Date('2027-01-06T22:01:00Z'))).toBe('2027-01-07');
});
