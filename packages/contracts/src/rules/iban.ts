import { isValidIBAN } from 'ibantools';
import { cleanTyped, type Parsed } from './typedInput';

export const IBAN_COUNTRY = 'LY';
export const IBAN_LENGTH = 25;

/** Banks print the word IBAN before it, and people paste both. */
export function cleanIban(typed: string): string {
  return cleanTyped(typed)
    .replaceAll('-', '')
    .toUpperCase()
    .replace(/^IBAN:?/, '');
}

/** A Libyan IBAN with a valid checksum. Its bank code need not be one that we know. */
export function parseIban(
  typed: string,
): Parsed<string, 'iban_foreign' | 'iban_length' | 'iban_mistyped'> {
  const value = cleanIban(typed);
  if (!value.startsWith(IBAN_COUNTRY)) return { ok: false, cause: 'iban_foreign' };
  if (value.length !== IBAN_LENGTH) return { ok: false, cause: 'iban_length' };
  return isValidIBAN(value) ? { ok: true, value } : { ok: false, cause: 'iban_mistyped' };
}

/** In groups of four, as banks print it. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}
