import { z } from 'zod';
import {
  amount,
  id,
  moment,
  money,
  pageOf,
  pageQuery,
  person,
  pinFields,
  text,
  typed,
} from '../fields';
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

export const walletRoutes = {
  wallet: route({
    method: 'GET',
    path: '/wallet',
    summary: 'My balances, daily limit and freeze',
    allowClosing: true,
    reply: wallet,
  }),
  history: route({
    method: 'GET',
    path: '/wallet/transactions',
    summary: 'My transactions, newest first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(transaction),
  }),
  receipt: route({
    method: 'GET',
    path: '/wallet/transactions/:id',
    summary: 'One of my transactions',
    allowClosing: true,
    reply: transaction,
  }),
  transfer: route({
    method: 'POST',
    path: '/wallet/transfer',
    summary: 'Send money to a phone or wallet number',
    isPayment: true,
    body: z.object({ to: recipientAddress, amount, note: text(140, 0).optional(), ...pinFields }),
    reply: transaction,
  }),
  settle: route({
    method: 'POST',
    path: '/wallet/payments/:key/settle',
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
