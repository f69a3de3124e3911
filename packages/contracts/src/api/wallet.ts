import { z } from 'zod';
import {
  amount,
  day,
  id,
  moment,
  money,
  pageOf,
  pageQuery,
  person,
  pinFields,
  searchQuery,
  text,
  typed,
} from '../fields';
import { LANGUAGES } from '../messages/phrase';
import { TRANSACTION_TYPES } from '../messages/transactions';
import { route, serverEvent } from '../route';
import { phrase } from './staff';
import { DAILY_LIMIT } from '../rules/money';
import { parsePhone } from '../rules/phone';
import { cleanTyped } from '../rules/typedInput';
import { isWalletNumber, WALLET_NUMBER_LENGTH } from '../rules/walletNumber';
import { wallet } from './security';

export { TRANSACTION_TYPES, type TransactionType } from '../messages/transactions';

export const transaction = z.object({
  id,
  type: z.enum(TRANSACTION_TYPES),
  fromId: id.nullable(),
  toId: id.nullable(),
  amount: money,
  change: money.describe("What it did to the caller's two balances together."),
  counterparty: person.nullable(),
  status: z.enum(['pending', 'done', 'failed']),
  ref: z.string(),
  note: z.string().nullable(),
  link: z.string().nullable().describe("The app's path to what it paid for."),
  returned: money.describe('How much of `amount` has gone back since.'),
  reversesId: id.nullable().describe('The transaction that this one returns, in whole or in part.'),
  paidTo: z.string().optional().describe('For its sender: the typed phone, or the wallet number.'),
  subject: z
    .object({ title: z.string(), link: z.string() })
    .optional()
    .describe('The project or video that it was for.'),
  gift: z.object({ name: phrase, quantity: z.int() }).optional(),
  createdAt: moment,
});
export type Transaction = z.infer<typeof transaction>;

/** A phone in E.164 form, a wallet number, or a person's id. */
export const recipientAddress = typed((input) => {
  const personId = id.safeParse(input).data;
  if (personId) return { ok: true, value: personId };
  const value = cleanTyped(input).replaceAll('-', '');
  // A mobile number that lost a digit starts with 0, 9 or 218; a wallet number never with 0 or 9.
  const isWalletLike =
    /^[1-8]\d*$/.test(value) &&
    (value.length <= WALLET_NUMBER_LENGTH ||
      (value.length === WALLET_NUMBER_LENGTH + 1 && !value.startsWith('218')));
  if (!isWalletLike) return parsePhone(input);
  if (isWalletNumber(value)) return { ok: true, value };
  const isWhole = value.length === WALLET_NUMBER_LENGTH;
  return { ok: false, cause: isWhole ? 'wallet_number_mistyped' : 'wallet_number_length' };
});

/** Which of the three a checked `recipientAddress` is. */
export function addressKind(address: string): 'phone' | 'walletNumber' | 'id' {
  if (address.startsWith('+')) return 'phone';
  return address.length === WALLET_NUMBER_LENGTH ? 'walletNumber' : 'id';
}

/** Transfers and refunds by one user. No shop's customer comes near it, and a flood stops at it. */
export const MAX_TRANSFERS_A_DAY = 300;
/** The same amount to the same person within this time is probably a slip. */
export const REPEAT_MINUTES = 10;
export const MAX_PRINTED_ROWS = 2000;

/** An amount that one user asks of another, which must be one that somebody could pay. */
export const askedAmount = amount.max(DAILY_LIMIT.verified, 'amount_over_any_limit');

export const MAX_NOTE_LENGTH = 140;

/** Whom, how much and why: what a transfer and a payment request both take. */
export const transferDetails = z.object({
  to: recipientAddress,
  amount,
  note: text(MAX_NOTE_LENGTH, 0).optional(),
});

const period = z.object({ from: day, to: day });
const isInOrder = ({ from, to }: { from?: string; to?: string }): boolean =>
  !from || !to || from <= to;
const REVERSED = { path: ['to'], error: 'range_reversed' };

/** Libyan days, both included. A missing end is open. */
const openPeriod = period.partial().refine(isInOrder, REVERSED);

export const historyQuery = searchQuery
  .extend({
    type: z.enum(TRANSACTION_TYPES).optional(),
    direction: z.enum(['in', 'out']).optional(),
    ...openPeriod.shape,
  })
  .refine(isInOrder, REVERSED);
export type HistoryQuery = z.infer<typeof historyQuery>;

export const CHART_MONTHS = 6;
export const MAX_DAYS_TOTALLED = 31;

const flows = z.object({ moneyIn: money, moneyOut: money });
const periodTotals = flows.extend({ opening: money, closing: money });

export const dayTotals = flows.extend({ day });
export type DayTotals = z.infer<typeof dayTotals>;

export const monthTotals = flows.extend({ month: z.string().describe('YYYY-MM') });
export type MonthTotals = z.infer<typeof monthTotals>;

const statementPeriod = period.extend({ language: z.enum(LANGUAGES).default('ar') });

export const statementQuery = statementPeriod
  .extend({
    separator: z.enum(['comma', 'semicolon']).default('comma'),
    decimal: z.enum(['point', 'comma']).default('point'),
  })
  .refine(isInOrder, REVERSED);
export type StatementQuery = z.infer<typeof statementQuery>;

export const recentRecipient = person.extend({ walletNumber: z.string() });
export type RecentRecipient = z.infer<typeof recentRecipient>;

export const walletSummary = wallet.extend({
  held: money.describe('The part of `balance` that was reported and cannot be spent for now.'),
  today: day.describe('The Libyan day that `spentToday` and `takings` count.'),
  takings: z.object({ count: z.int(), total: money }).describe('The transfers received today.'),
});
export type WalletSummary = z.infer<typeof walletSummary>;

export const walletRoutes = {
  wallet: route({
    method: 'GET',
    path: '/wallet',
    isUrgent: true,
    summary: 'My balances, daily limit and freeze',
    allowClosing: true,
    reply: walletSummary,
  }),
  history: route({
    method: 'GET',
    path: '/wallet/transactions',
    summary: 'My transactions, newest first. A filtered page can be short and still have a cursor',
    allowClosing: true,
    query: historyQuery,
    reply: pageOf(transaction),
  }),
  receipt: route({
    method: 'GET',
    path: '/wallet/transactions/:id',
    summary: 'One of my transactions',
    allowClosing: true,
    reply: transaction,
  }),
  returns: route({
    method: 'GET',
    path: '/wallet/transactions/:id/returns',
    summary: 'The refunds, returns and reversals of one of my transactions, newest first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(transaction),
  }),
  refund: route({
    method: 'POST',
    path: '/wallet/transactions/:id/refund',
    summary: 'Send back all or part of a transfer that I received, outside my daily limit',
    isPayment: true,
    allowClosing: true,
    body: z.object({ amount, ...pinFields }),
    reply: transaction,
  }),
  summary: route({
    method: 'GET',
    path: '/wallet/summary',
    summary: 'What each of my balances opened with, took in, paid out and closed with',
    allowClosing: true,
    query: openPeriod,
    reply: z.object({ balance: periodTotals, giftBalance: periodTotals }),
  }),
  days: route({
    method: 'GET',
    path: '/wallet/days',
    summary: `My money in and out on the latest ${MAX_DAYS_TOTALLED} days of a period that had any`,
    allowClosing: true,
    query: openPeriod,
    reply: pageOf(dayTotals),
  }),
  months: route({
    method: 'GET',
    path: '/wallet/months',
    summary: `My money in and out in each of the last ${CHART_MONTHS} months, oldest first`,
    allowClosing: true,
    reply: pageOf(monthTotals),
  }),
  statement: route({
    method: 'GET',
    path: '/wallet/statement',
    summary: 'My transactions between two days, both included, as CSV',
    allowClosing: true,
    query: statementQuery,
    reply: z.unknown(),
    fileTypes: ['text/csv'],
  }),
  printedStatement: route({
    method: 'GET',
    path: '/wallet/statement/printed',
    summary: `The same days as a page to print, of up to ${MAX_PRINTED_ROWS} transactions`,
    allowClosing: true,
    query: statementPeriod.refine(isInOrder, REVERSED),
    reply: z.object({ html: z.string() }),
  }),
  waiting: route({
    method: 'GET',
    path: '/wallet/waiting',
    summary: 'What waits for my answer',
    allowClosing: true,
    reply: z.object({
      hasRequests: z.boolean(),
      reportedTransactionId: id.nullable().describe('A transfer to me, reported as a mistake.'),
    }),
  }),
  recentRecipients: route({
    method: 'GET',
    path: '/wallet/recipients',
    summary: 'The people I last sent money to',
    reply: pageOf(recentRecipient),
  }),
  lookUp: route({
    method: 'POST',
    path: '/wallet/recipients/look-up',
    summary: 'The partly masked name behind a phone, a wallet number or an id',
    body: z.object({ to: recipientAddress, amount: amount.optional() }),
    reply: z.object({
      maskedName: z.string(),
      isVerified: z.boolean(),
      repeatedAt: moment
        .nullable()
        .describe(`When I sent them this same amount, if within ${REPEAT_MINUTES} minutes.`),
    }),
  }),
  transfer: route({
    method: 'POST',
    path: '/wallet/transfer',
    summary: "Send money to a phone, a wallet number or a person's id",
    isPayment: true,
    body: transferDetails.extend({
      isAskedFor: z.boolean().optional().describe("The amount came from the recipient's code."),
      ...pinFields,
    }),
    reply: transaction,
  }),
  settle: route({
    method: 'POST',
    path: '/wallet/payments/:key/settle',
    isUrgent: true,
    summary: "Return a payment key's receipt, or void the key so that it can never land",
    allowClosing: true,
    reply: z.object({ transaction: transaction.nullable() }),
  }),
};

export const walletUpdated = serverEvent({
  name: 'wallet.update',
  summary: 'My wallet changed. A balance is present when a transaction moved it',
  data: z.object({
    transactionId: id.optional(),
    balance: money.optional(),
    giftBalance: money.optional(),
  }),
});
