import { z } from 'zod';
import { amount, id, text, typed } from '../fields';
import { bankRefKey } from '../rules/funding';
import { parseIban } from '../rules/iban';
import { cleanTyped } from '../rules/typedInput';

export const iban = typed(parseIban);
export const accountName = text(80, 2);

export const bankRef = text(80)
  .overwrite((input) => cleanTyped(input).toUpperCase())
  .refine((input) => bankRefKey(input) !== '', 'required');

/** Money that an operator saw arrive at a bank. */
export const arrival = z.object({
  amount,
  bankRef,
  partnerId: id.optional().describe('Without it, the statement that shows it names the partner.'),
});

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
