import { z } from 'zod';
import {
  amount,
  digits,
  empty,
  id,
  moment,
  money,
  pageOf,
  pageQuery,
  person,
  pinFields,
  text,
} from '../fields';
import { route, serverEvent } from '../route';
import { PICKUP_CODE_LENGTH } from '../rules/funding';
import { accountName, bankRef, customer, iban } from './fundingFields';
import { risk } from './risk';
import { countedPageOf, staffListQuery, staffReason } from './staff';

export const CASHOUT_METHODS = ['bank', 'cash'] as const;
export const WALLET_SOURCES = ['giftBalance', 'balance'] as const;
/** Only staff pay out an agent's float. */
export const CASHOUT_SOURCES = [...WALLET_SOURCES, 'float'] as const;
/** The ways in which a cash-out ends with its money going back. */
export const REFUNDED_STATUSES = ['rejected', 'cancelled', 'bounced', 'expired', 'locked'] as const;
export const CASHOUT_STATUSES = ['requested', 'approved', 'paid', ...REFUNDED_STATUSES] as const;
export type RefundedStatus = (typeof REFUNDED_STATUSES)[number];

const cashOutRecord = z.object({
  id: id.describe("Also its transaction's id."),
  userId: id,
  ref: z.string(),
  amount: money,
  method: z.enum(CASHOUT_METHODS),
  source: z.enum(CASHOUT_SOURCES),
  iban: z.string().nullable(),
  accountName: z.string().nullable(),
  status: z.enum(CASHOUT_STATUSES),
  reason: z.string().nullable(),
  bankRef: z.string().nullable(),
  createdAt: moment,
  approvedAt: moment.nullable(),
  sentAt: moment.nullable().describe('When it went to the bank in a payout file.'),
  expiresAt: moment.nullable(),
  paidAt: moment.nullable(),
  refundedAt: moment.nullable(),
});

export const cashOut = cashOutRecord.extend({
  pickupCode: z.string().nullable().describe('Present from approval until it is used or expires.'),
  isPickupLocked: z.boolean().describe('Too many wrong codes were entered, so it was refunded.'),
});
export type CashOut = z.infer<typeof cashOut>;

/** Staff enter a pickup code and never read it. */
export const staffCashOut = cashOutRecord.extend({
  customer,
  isFrozen: z.boolean().describe('Its wallet is frozen, so it cannot be approved, filed or paid.'),
  isDisputed: z
    .boolean()
    .describe('A reported transfer has a claim on it, which stops it likewise.'),
  approver: person.nullable(),
  payer: person.nullable().describe('The operator or agent who paid it.'),
  payoutId: id.nullable(),
  risk: risk.nullable().describe('While it waits for approval.'),
});
export type StaffCashOut = z.infer<typeof staffCashOut>;

export const savedIban = z.object({ id, iban: z.string(), accountName: z.string() });
export type SavedIban = z.infer<typeof savedIban>;

export const MAX_CASHOUTS_AT_ONCE = 1000;
export const pickupCode = digits(PICKUP_CODE_LENGTH, 'pickup_code_malformed');

export const cashOutRoutes = {
  request: route({
    method: 'POST',
    path: '/wallet/cashout',
    summary: 'Ask for a bank deposit or a cash pickup. The money is held until it is paid',
    isPayment: true,
    allowClosing: true,
    body: z
      .object({
        amount,
        method: z.enum(CASHOUT_METHODS),
        source: z.enum(WALLET_SOURCES).default('giftBalance'),
        iban: iban.optional(),
        accountName: accountName.optional().describe("The profile's name, unless given."),
        saveIban: z.boolean().optional(),
        ...pinFields,
      })
      .refine((body) => body.method === 'cash' || body.iban !== undefined, {
        path: ['iban'],
        message: 'required',
      }),
    reply: cashOut,
  }),
  list: route({
    method: 'GET',
    path: '/wallet/cashouts',
    summary: 'My cash-outs, newest first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(cashOut),
  }),
  one: route({
    method: 'GET',
    path: '/wallet/cashouts/:id',
    summary: 'One of my cash-outs',
    allowClosing: true,
    reply: cashOut,
  }),
  cancel: route({
    method: 'POST',
    path: '/wallet/cashouts/:id/cancel',
    summary: 'Take back a cash-out that has not been approved',
    allowClosing: true,
    reply: cashOut,
  }),
  ibans: route({
    method: 'GET',
    path: '/wallet/ibans',
    summary: 'My saved bank accounts, the last used first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(savedIban),
  }),
  forgetIban: route({
    method: 'DELETE',
    path: '/wallet/ibans/:id',
    summary: 'Forget a saved bank account',
    allowClosing: true,
    reply: empty,
  }),
  queue: route({
    method: 'GET',
    path: '/staff/cashouts',
    desks: ['finance'],
    summary: 'Cash-outs by status, or by a reference, phone or wallet number in `q`',
    query: staffListQuery.extend({ status: z.enum(CASHOUT_STATUSES).optional() }),
    reply: countedPageOf(staffCashOut),
  }),
  slip: route({
    method: 'GET',
    path: '/staff/cashouts/:id',
    desks: ['finance'],
    summary: 'One cash-out',
    reply: staffCashOut,
  }),
  approvable: route({
    method: 'GET',
    path: '/staff/cashouts/approvable',
    desks: ['finance'],
    summary: 'The oldest requests that I can approve together: none flagged, frozen or my own',
    reply: z.object({ ids: z.array(id), amount: money, leftOut: z.int() }),
  }),
  approveMany: route({
    method: 'POST',
    path: '/staff/cashouts/approve',
    desks: ['finance'],
    summary: 'Approve these requests, but for any that are flagged, frozen or decided by now',
    body: z.object({ ids: z.array(id).min(1).max(MAX_CASHOUTS_AT_ONCE) }),
    reply: z.object({ approved: z.int(), amount: money, leftOut: z.int() }),
  }),
  approve: route({
    method: 'POST',
    path: '/staff/cashouts/:id/approve',
    desks: ['finance'],
    summary: 'Approve a cash-out. For a pickup, its owner now sees the code',
    body: z
      .object({ reason: text(300, 0).optional().describe('A flagged one needs it.') })
      .nullish(),
    reply: staffCashOut,
  }),
  reject: route({
    method: 'POST',
    path: '/staff/cashouts/:id/reject',
    desks: ['finance'],
    summary: 'Reject a cash-out that is neither paid nor out with the bank, and refund it',
    body: staffReason,
    reply: staffCashOut,
  }),
  deposit: route({
    method: 'POST',
    path: '/staff/cashouts/:id/deposit',
    desks: ['finance'],
    summary:
      "Record an approved bank deposit as paid, with the bank's reference. Not by its approver",
    body: z.object({ bankRef, partnerId: id.optional() }),
    reply: staffCashOut,
  }),
  handOver: route({
    method: 'POST',
    path: '/staff/cashouts/:id/hand-over',
    desks: ['finance'],
    summary: 'Pay an approved cash pickup, with the code that its owner shows. Not by its approver',
    body: z.object({ pickupCode, partnerId: id.optional() }),
    reply: staffCashOut,
  }),
  bounce: route({
    method: 'POST',
    path: '/staff/cashouts/:id/bounce',
    desks: ['finance'],
    summary:
      'Propose refunding a deposit that the bank sent back, or approve a colleague’s proposal',
    body: staffReason,
    reply: staffCashOut,
  }),
};

export const cashOutUpdated = serverEvent({
  name: 'cashout.update',
  summary: 'One of my cash-outs changed status',
  data: z.object({ id }),
});
