import { z } from 'zod';
import { id, text, typed } from '../fields';
import { parseIban } from '../rules/iban';
import { cleanTyped } from '../rules/typedInput';

export const iban = typed(parseIban);

/** One spelling for each reference, so that retyping it differently cannot use it twice. */
export const bankRef = text(80)
  .overwrite((input) => cleanTyped(input).toUpperCase())
  .min(1);

export const phrase = z.object({ ar: z.string(), en: z.string() });

export function typedPhrase(max: number): z.ZodObject<{ ar: z.ZodString; en: z.ZodString }> {
  return z.object({ ar: text(max), en: text(max) });
}

/** Whose money it is, as staff see them. */
export const customer = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  kycStatus: z.enum(['none', 'pending', 'verified']),
});
export type Customer = z.infer<typeof customer>;
