import { z } from 'zod';
import {
  amount,
  day,
  id,
  moment,
  money,
  pageOf,
  person,
  pinFields,
  searchQuery,
  text,
  typed,
} from '../fields';
import { LANGUAGES } from '../messages/phrase';
import { route, serverEvent } from '../route';
import { parsePhone } from '../rules/phone';
import { cleanTyped } from '../rules/typedInput';
import { isWalletNumber, WALLET_NUMBER_LENGTH } from '../rules/walletNumber';
import { wallet } from './security';

export const TRANSACTION_TYPES = [
  'topup',
  'transfer',
  'share_buy',
  'share_release',
  'share_refund',
  'gift',
  'cashout',
  'reversal',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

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
  createdAt: moment,
});
export type Transaction = z.infer<typeof transaction>;

/** A phone in E.164 form, or a wallet number. */
export const recipientAddress = typed((input) => {
  const value = cleanTyped(input).replaceAll('-', '');
  // A mobile number that lost a digit starts with 0 or 9; a wallet number never does.
  if (value.length !== WALLET_NUMBER_LENGTH || !/^[1-8]/.test(value)) return parsePhone(input);
  return isWalletNumber(value)
    ? { ok: true, value }
    : { ok: false, cause: 'wallet_number_mistyped' };
});

export const MAX_NOTE_LENGTH = 140;

/** Whom, how much and why: what a transfer and a payment request both take. */
export const transferDetails = z.object({
  to: recipientAddress,
  amount,
  note: text(MAX_NOTE_LENGTH, 0).optional(),
});

export const historyQuery = searchQuery.extend({
  type: z.enum(TRANSACTION_TYPES).optional(),
  direction: z.enum(['in', 'out']).optional(),
});
export type HistoryQuery = z.infer<typeof historyQuery>;

export const CHART_MONTHS = 6;

export const monthTotals = z.object({
  month: z.string().describe('YYYY-MM'),
  moneyIn: money,
  moneyOut: money,
});
export type MonthTotals = z.infer<typeof monthTotals>;

export const statementQuery = z
  .object({
    from: day,
    to: day,
    language: z.enum(LANGUAGES).default('ar'),
    separator: z.enum(['comma', 'semicolon']).default('comma'),
    decimal: z.enum(['point', 'comma']).default('point'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'range_reversed' });
export type StatementQuery = z.infer<typeof statementQuery>;

export const recentRecipient = person.extend({ walletNumber: z.string() });
export type RecentRecipient = z.infer<typeof recentRecipient>;

export const walletRoutes = {
  wallet: route({
    method: 'GET',
    path: '/wallet',
    isUrgent: true,
    summary: 'My balances, daily limit and freeze',
    allowClosing: true,
    reply: wallet,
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
    summary: 'The partly masked name behind a phone or wallet number',
    body: transferDetails.pick({ to: true }),
    reply: z.object({ maskedName: z.string(), isVerified: z.boolean() }),
  }),
  transfer: route({
    method: 'POST',
    path: '/wallet/transfer',
    summary: 'Send money to a phone or wallet number',
    isPayment: true,
    body: transferDetails.extend(pinFields),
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
