import { z } from 'zod';
import { amount, day, id, money, person, text } from '../fields';
import { route } from '../route';
import { bankRef } from './fundingFields';
import { countedPageOf, staffListQuery, staffReason, phrase } from './staff';
import { recipientAddress } from './wallet';

export const ENTRY_KINDS = [
  'topup',
  'float',
  'cashout',
  'bounce',
  'take_back',
  'charge',
  'revenue',
  'own_money',
  'opening',
  'suspense',
] as const;

/** One movement of money between the service and a bank, as our books have it. */
export const bankEntry = z.object({
  id,
  kind: z.enum(ENTRY_KINDS),
  partnerName: phrase.nullable(),
  day: day.describe("The bank's day, once a statement shows it."),
  amount: money.describe('Negative when it left the bank.'),
  bankRef: z.string().nullable(),
  customer: person.nullable(),
  operator: person.nullable().describe('Who entered it by hand.'),
  recordId: id.nullable().describe('Its top-up, cash-out or credit of float.'),
  isBacked: z.boolean().describe('A statement shows it.'),
});
export type BankEntry = z.infer<typeof bankEntry>;

export const ASSIGNMENTS = ['customer', 'float', 'record', 'own_money', 'repeat'] as const;

const atBank = staffReason.extend({ partnerId: id, amount, bankRef });

export const corrections = {
  take_back: staffReason.extend({
    recordId: id.describe("A credited top-up, a credit of float or an agent's deposit."),
    amount,
  }),
  deposit: atBank.extend({ to: recipientAddress }),
  charge: atBank,
  revenue: atBank,
  opening: staffReason.extend({
    partnerId: id,
    amount: money.min(0).describe('The part that customers paid in before the first statement.'),
  }),
  assign: staffReason.extend({
    lineId: id,
    as: z.enum(ASSIGNMENTS),
    to: recipientAddress.optional().describe('For a customer or an agent.'),
    reference: text(80).optional().describe('Of a cash-out, a payout file or an entry by hand.'),
  }),
};
export type CorrectionKind = keyof typeof corrections;

export const correction = z.discriminatedUnion('kind', [
  corrections.take_back.extend({ kind: z.literal('take_back') }),
  corrections.deposit.extend({ kind: z.literal('deposit') }),
  corrections.charge.extend({ kind: z.literal('charge') }),
  corrections.revenue.extend({ kind: z.literal('revenue') }),
  corrections.opening.extend({ kind: z.literal('opening') }),
  corrections.assign.extend({ kind: z.literal('assign') }),
]);
export type Correction = z.infer<typeof correction>;

export const difference = z.object({
  cause: z.enum(['unbacked', 'overstated', 'opening', 'gap', 'carried', 'more']),
  amount: money.describe('What the statement says, less what the books say.'),
  entry: bankEntry.nullable(),
});
export type Difference = z.infer<typeof difference>;

export const bankClose = z.object({
  partnerId: id.nullable().describe('Null for money that no partner is named for yet.'),
  partnerName: phrase.nullable(),
  shouldHold: money,
  statementSays: money.nullable(),
  statementDay: day.nullable().describe('The last day that its statements show, up to this one.'),
  differences: z.array(difference),
});
export type BankClose = z.infer<typeof bankClose>;

export const agentClose = z.object({
  id,
  agent: person,
  opening: money,
  deposits: money,
  pickups: money,
  closing: money,
});

export const dayClose = z.object({
  day,
  owed: z.object({
    wallets: money.describe('With gift balances and project escrow.'),
    heldCashOuts: money,
    floats: money,
    suspense: money.describe('Deposits whose owner is not known yet.'),
    total: money,
  }),
  revenue: money,
  ownMoney: money.describe('What the service put in, less bank charges.'),
  unexplainedDebits: money,
  postedLater: money.describe('Moved at a bank by this day, and posted on another.'),
  shouldHold: money.describe('All of the above, and also the sum of the banks.'),
  banks: z.array(bankClose),
  agents: z.array(agentClose),
});
export type DayClose = z.infer<typeof dayClose>;

export const bookRoutes = {
  dayClose: route({
    method: 'GET',
    path: '/staff/bank/close',
    desks: ['finance', 'audit'],
    summary: 'What was owed at the end of a day, what each bank should hold, and any difference',
    query: z.object({ day: day.optional().describe('Today, unless given.') }),
    reply: dayClose,
  }),
  entries: route({
    method: 'GET',
    path: '/staff/bank/entries',
    desks: ['finance', 'audit'],
    summary:
      "Every movement at a bank, newest first, or those with the bank's reference in `q`. Today's, unless days are given",
    query: staffListQuery,
    reply: countedPageOf(bankEntry),
  }),
  correct: route({
    method: 'POST',
    path: '/staff/bank/corrections',
    desks: ['finance'],
    summary: 'Propose a correction, which a second operator must approve',
    body: correction,
    reply: z.object({ approvalId: id }),
  }),
};
