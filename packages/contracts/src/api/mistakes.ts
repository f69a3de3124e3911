import { z } from 'zod';
import { amount, empty, id, moment, money, person, pinFields, text } from '../fields';
import type { Phrase } from '../messages/phrase';
import { route } from '../route';
import { countedPageOf, staffListQuery } from './staff';
import { transaction } from './wallet';

export const OBJECTION_HOURS = 72;
export const HOLD_DAYS = 7;
/** When a report holds the money by itself, and how often one sender's may. */
export const AUTOMATIC_HOLDS = { withinHours: 2, max: 3, perDays: 30 };
export const MAX_EXPLANATION_LENGTH = 500;

/** The recipient sees only this choice. What either side writes goes to staff alone. */
export const MISTAKE_KINDS = {
  wrong_person: { en: 'Sent to the wrong person', ar: 'أُرسل إلى شخص آخر بالخطأ' },
  wrong_amount: { en: 'Wrong amount', ar: 'المبلغ غير صحيح' },
  sent_twice: { en: 'Sent twice', ar: 'أُرسل مرتين' },
  scam: { en: 'A scam', ar: 'عملية احتيال' },
} satisfies Record<string, Phrase>;
export type MistakeKind = keyof typeof MISTAKE_KINDS;

export const UNDECIDED_STATUSES = ['open', 'contested', 'awaiting_approval'] as const;

export const mistake = z.object({
  id,
  transactionId: id,
  kind: z.enum(Object.keys(MISTAKE_KINDS) as [MistakeKind]),
  status: z.enum([...UNDECIDED_STATUSES, 'returned', 'reversed', 'dismissed', 'cancelled']),
  amount: money,
  returned: money.describe('How much of it had gone back while the case was open.'),
  held: money.describe("How much of it is held in the recipient's wallet."),
  heldUntil: moment.nullable(),
  objectUntil: moment,
  reversalId: id.nullable().describe('The latest opposite transaction.'),
  dismissalReason: z.string().nullable(),
  createdAt: moment,
});
export type Mistake = z.infer<typeof mistake>;

export function isUndecided({ status }: Pick<Mistake, 'status'>): boolean {
  return UNDECIDED_STATUSES.some((undecided) => undecided === status);
}

const party = person.extend({ phone: z.string().nullable() });

export const mistakeCase = mistake.extend({
  ref: z.string(),
  note: z.string().nullable(),
  isAskedFor: z.boolean().describe('It paid a request, or a code with an amount.'),
  sentAt: moment,
  sender: party,
  recipient: party,
  recipientBalance: money,
  recoverable: money.describe('The most that could go back now.'),
  explanation: z.string().nullable(),
  objection: z.string().nullable(),
  firstOperator: person.nullable().describe('Who proposed the reversal that waits.'),
  proposedAmount: money.nullable(),
  isAwaitingRecipient: z.boolean(),
});
export type MistakeCase = z.infer<typeof mistakeCase>;

const reason = z.object({ reason: text(MAX_EXPLANATION_LENGTH) });

export const mistakeRoutes = {
  find: route({
    method: 'GET',
    path: '/wallet/transactions/:id/mistake',
    summary: 'The report on a transfer that I sent or received, if there is one',
    allowClosing: true,
    reply: z.object({ mistake: mistake.nullable(), mayObject: z.boolean() }),
  }),
  report: route({
    method: 'POST',
    path: '/wallet/transactions/:id/mistake',
    summary: 'Report a transfer of mine as a mistake or a scam, once',
    body: mistake
      .pick({ kind: true })
      .extend({ explanation: text(MAX_EXPLANATION_LENGTH, 0).optional() }),
    reply: mistake,
  }),
  withdraw: route({
    method: 'POST',
    path: '/wallet/transactions/:id/mistake/withdraw',
    summary: 'Withdraw my report',
    allowClosing: true,
    reply: mistake,
  }),
  giveBack: route({
    method: 'POST',
    path: '/wallet/transactions/:id/mistake/return',
    summary: 'Return a reported transfer, or part of it, outside my daily limit',
    isPayment: true,
    allowClosing: true,
    body: z.object({ amount: amount.optional(), ...pinFields }),
    reply: transaction,
  }),
  object: route({
    method: 'POST',
    path: '/wallet/transactions/:id/mistake/object',
    summary: `Object to a report, within ${OBJECTION_HOURS} hours`,
    allowClosing: true,
    body: reason,
    reply: mistake,
  }),
  queue: route({
    method: 'GET',
    path: '/staff/mistaken-transfers',
    desks: ['finance'],
    summary:
      'Undecided reports, oldest first, or decided ones, newest first. A reference finds either',
    query: staffListQuery.extend({ view: z.enum(['undecided', 'decided']).default('undecided') }),
    reply: countedPageOf(mistakeCase),
  }),
  reverse: route({
    method: 'POST',
    path: '/staff/mistaken-transfers/:id/reverse',
    desks: ['finance'],
    summary: 'Propose to reverse all or part of the transfer. From another operator, approve that',
    body: z.object({
      amount: amount.optional().describe('All that has not gone back, if left out.'),
      staysOpen: z.boolean().optional().describe('Keeps the case open for the rest.'),
    }),
    reply: mistake,
  }),
  hold: route({
    method: 'POST',
    path: '/staff/mistaken-transfers/:id/hold',
    desks: ['finance'],
    summary: `Hold what is left of the transfer in the recipient's wallet, for ${HOLD_DAYS} days`,
    body: empty,
    reply: mistake,
  }),
  liftHold: route({
    method: 'POST',
    path: '/staff/mistaken-transfers/:id/lift-hold',
    desks: ['finance'],
    summary: 'Lift the hold and leave the case open',
    body: reason,
    reply: mistake,
  }),
  dismiss: route({
    method: 'POST',
    path: '/staff/mistaken-transfers/:id/dismiss',
    desks: ['finance'],
    summary: 'Close the report and leave the money where it is',
    body: reason,
    reply: mistake,
  }),
};
