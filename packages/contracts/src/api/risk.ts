import { z } from 'zod';
import { moment, money, person } from '../fields';
import { RISK, RISK_FLAGS } from '../rules/fraud';

/** What staff should know before they let a user's money leave. */
export const risk = z.object({
  flags: z.array(z.enum(RISK_FLAGS)).describe('With any flag, approval needs a written reason.'),
  joinedAt: moment,
  isVerified: z.boolean(),
  sharedIbanUsers: z.int().describe('How many other users have used the same IBAN.'),
  sources: z
    .object({ topUps: money, transfers: money, gifts: money, other: money })
    .describe(`What came into the wallet in the last ${RISK.days} days.`),
  senders: z
    .array(z.object({ person, amount: money, isNew: z.boolean() }))
    .describe('Who sent the most of it. `isNew` is about their account when they sent.'),
});
export type Risk = z.infer<typeof risk>;
