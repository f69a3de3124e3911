import { cleanTyped, type Parsed } from './typedInput';

export const DIRHAMS_PER_DINAR = 1000;
/** A billion dinars: far above any payment, and far below where sums stop being exact. */
export const MAX_AMOUNT = 1_000_000_000_000;

export function dinars(wholeDinars: number): number {
  return wholeDinars * DIRHAMS_PER_DINAR;
}

export const DAILY_LIMIT = { unverified: dinars(5_000), verified: dinars(50_000) } as const;

export function dailyLimitFor(kycStatus: string): number {
  return kycStatus === 'verified' ? DAILY_LIMIT.verified : DAILY_LIMIT.unverified;
}

export type ParsedAmount =
  | Parsed<
      number,
      'required' | 'amount_malformed' | 'amount_too_precise' | 'amount_zero' | 'amount_too_big'
    >
  | { ok: false; cause: 'amount_ambiguous'; readings: [asDecimal: number, asThousands: number] };

const ONE_MARK_THEN_THREE_DIGITS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const GROUPED_BY_MARK = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,٫]\d*)?$/;

/** Typed dinars as whole dirhams. `1,500` could mean two amounts, so both are offered. */
export function parseAmount(typed: string): ParsedAmount {
  const text = cleanTyped(typed).replace(/٬/g, '').replace(/،/g, ',');
  if (text === '') return { ok: false, cause: 'required' };

  const ambiguous = ONE_MARK_THEN_THREE_DIGITS.exec(text);
  if (ambiguous) {
    const asDecimal = Number(`${ambiguous[1]}${ambiguous[2]}`);
    return { ok: false, cause: 'amount_ambiguous', readings: [asDecimal, dinars(asDecimal)] };
  }

  const groupMark = GROUPED_BY_MARK.exec(text)?.[1];
  const parts = /^(\d*)(?:[.,٫](\d*))?$/.exec(groupMark ? text.replaceAll(groupMark, '') : text);
  if (!parts) return { ok: false, cause: 'amount_malformed' };

  const fraction = (parts[2] ?? '').replace(/0+$/, '');
  if (fraction.length > 3) return { ok: false, cause: 'amount_too_precise' };
  const value = Number(`${parts[1]}${fraction.padEnd(3, '0')}`);
  if (value === 0) return { ok: false, cause: 'amount_zero' };
  return value > MAX_AMOUNT ? { ok: false, cause: 'amount_too_big' } : { ok: true, value };
}

export function splitAmount(amount: number): { dinars: number; dirhams: number } {
  const dirhams = Math.abs(amount) % DIRHAMS_PER_DINAR;
  return { dinars: (Math.abs(amount) - dirhams) / DIRHAMS_PER_DINAR, dirhams };
}

/** Dirhams as dinars, the same in both languages: `40`, `1 500`, `1.5`. */
export function formatAmount(amount: number): string {
  const parts = splitAmount(amount);
  const whole = String(parts.dinars).replace(/\B(?=(\d{3})+$)/g, '\u00A0');
  const fraction = String(parts.dirhams).padStart(3, '0').replace(/0+$/, '');
  return `${amount < 0 ? '-' : ''}${whole}${fraction && `.${fraction}`}`;
}

/** Text for an amount field that `parseAmount` reads back as exactly this amount. */
export function amountToTyped(amount: number): string {
  const text = formatAmount(amount);
  return ONE_MARK_THEN_THREE_DIGITS.test(text) ? text.replace('.', '٫') : text;
}
