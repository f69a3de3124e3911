import { parsePhoneNumberFromString, type MetadataJson } from 'libphonenumber-js/core';
import { LIBYA_NUMBERING } from './libyaNumbering';
import { cleanTyped, type Parsed } from './typedInput';

type PhoneCause = 'phone_foreign' | 'phone_not_mobile' | 'phone_malformed';

const FOREIGN = /^(\+|00)(?!218)[1-9]\d{5,}$/;

/** A Libyan mobile in E.164 form, however it was spelled. */
export function parsePhone(typed: string): Parsed<string, PhoneCause> {
  const digits = cleanTyped(typed).replace(/[()\-\u2010-\u2015]/g, '');
  if (FOREIGN.test(digits)) return { ok: false, cause: 'phone_foreign' };
  const phone = parsePhoneNumberFromString(
    digits,
    { defaultCountry: 'LY', extract: false },
    LIBYA_NUMBERING as unknown as MetadataJson,
  );
  if (!phone || phone.ext) return { ok: false, cause: 'phone_malformed' };
  if (phone.isValid()) return { ok: true, value: phone.number };
  const looksLikeLandline = /^0?[2-8]\d{7,8}$/.test(phone.nationalNumber);
  return { ok: false, cause: looksLikeLandline ? 'phone_not_mobile' : 'phone_malformed' };
}

/** `+218912345678` as Libyans write it: `091 234 5678`. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+218(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
