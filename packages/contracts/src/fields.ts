import { z } from 'zod';
import { CITY_IDS } from './rules/cities';
import { MAX_AMOUNT, parseAmount } from './rules/money';
import { parsePhone } from './rules/phone';
import { CODE_LENGTH, isWeakPin, PIN_LENGTH } from './rules/pin';
import { cleanTyped, type Parsed } from './rules/typedInput';

// A custom message on a schema is a cause: a key of `CAUSES`, which clients translate.

/** Lower case, because code compares ids as text. */
export const id = z.guid().toLowerCase();
export const cityId = z.enum(CITY_IDS);
/** Whole dirhams; 1 LYD is 1,000. */
export const money = z.int();
export const amount = z.int().min(1, 'amount_zero').max(MAX_AMOUNT, 'amount_too_big');
/** A moment in a reply, as ISO 8601 in UTC. */
export const moment = z.iso.datetime();
/** A moment in a request, in a year that the database can hold. */
export const typedMoment = z.iso.datetime({ offset: true }).regex(/^2\d{3}/);
export const day = z.iso.date().regex(/^[12]\d{3}/);
export const empty = z.object({});

// PostgreSQL cannot store NUL, nor half of a surrogate pair inside JSON.
const STORABLE = /^[^\0\p{Surrogate}]*$/u;

/** What a person wrote, trimmed. Invisible marks alone, as a stray paste leaves, count as nothing. */
export function text(max: number, min = 1): z.ZodString {
  return z
    .string()
    .overwrite((input) => (cleanTyped(input) ? input.trim() : ''))
    .min(min)
    .max(max)
    .regex(STORABLE, 'bad_characters');
}

/** A field that a rule reads from what was typed, naming the cause when it cannot. */
export function typed<Value>(
  parse: (text: string) => Parsed<Value, string>,
): z.ZodType<Value, string> {
  return z
    .string()
    .trim()
    .min(1)
    .max(80)
    .transform((input, context) => {
      const parsed = parse(input);
      if (parsed.ok) return parsed.value;
      context.addIssue({ code: 'custom', message: parsed.cause });
      return z.NEVER;
    });
}

export function digits(length: number, cause: string): z.ZodType<string, string> {
  const exact = new RegExp(`^\\d{${length}}$`);
  return typed((input) => {
    const value = cleanTyped(input);
    return exact.test(value) ? { ok: true, value } : { ok: false, cause };
  });
}

// For forms, whose fields hold text until they are sent.
export const typedAmount = typed(parseAmount);
export const typedCount = typed((input) => {
  const value = cleanTyped(input);
  return /^\d{1,12}$/.test(value)
    ? { ok: true, value: Number(value) }
    : { ok: false, cause: 'whole_number' };
});

/** A form field that may be left empty. */
export function optionalTyped<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .transform((input) => input.trim() || undefined)
    .pipe(field.optional());
}

export const phone = typed(parsePhone);
export const email = z
  .string()
  .max(254)
  .overwrite((input) => cleanTyped(input).toLowerCase())
  .min(1)
  .check(z.email('email_malformed'));
export const code = digits(CODE_LENGTH, 'six_digits');
export const pin = digits(PIN_LENGTH, 'six_digits');
export const newPin = pin.refine((value) => !isWeakPin(value), 'pin_weak');

/** Every payment's body carries the typed PIN or the keyed hash that stands in for it. */
export const pinFields = { pin: pin.optional(), pinProof: text(200).optional() };
export type PinFields = { pin?: string; pinProof?: string };

export const MAX_PAGE_SIZE = 50;

export const pageQuery = z.object({
  cursor: id.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(20),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ q: text(100, 0).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** All that one user may see of another beside their content. */
export const person = z.object({ id, name: z.string(), photoUrl: z.string().nullish() });
export type Person = z.infer<typeof person>;
