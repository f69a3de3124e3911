import { z } from 'zod';
import {
  amount,
  cityId,
  empty,
  id,
  moment,
  money,
  pageOf,
  pageQuery,
  person,
  typed,
} from '../fields';
import { route, serverEvent } from '../route';
import { cleanTyped } from '../rules/typedInput';
import { accountName, arrival, bankRef, customer, iban, typedPhrase } from './fundingFields';
import { countedPageOf, staffListQuery, staffReason, phrase } from './staff';

const OWN_STATUSES = ['pending', 'awaiting_approval', 'credited', 'cancelled', 'expired'] as const;
/** To its owner, one that was sent back is still `awaiting_approval`. */
export const TOPUP_STATUSES = [...OWN_STATUSES, 'sent_back'] as const;
/** Money paid in under a reference that was cancelled or has expired is still its owner's. */
export const CREDITABLE_STATUSES = ['pending', 'cancelled', 'expired', 'sent_back'] as const;

export const topUp = z.object({
  id,
  ref: z.string().describe('What the depositor writes on the slip.'),
  amount: money.describe('What the user said they would deposit.'),
  arrivedAmount: money.nullable().describe('Its owner sees it once it is credited.'),
  status: z.enum(OWN_STATUSES),
  transactionId: id.nullable(),
  createdAt: moment,
  arrivedAt: moment.nullable(),
  creditedAt: moment.nullable(),
});
export type TopUp = z.infer<typeof topUp>;

export const staffTopUp = topUp.extend({
  status: z.enum(TOPUP_STATUSES),
  customer,
  bankRef: z.string().nullable(),
  enteredBy: id.nullable(),
  operator: person.nullable().describe('Who entered it by hand.'),
  reason: z.string().nullable().describe('Why a second operator sent it back.'),
});
export type StaffTopUp = z.infer<typeof staffTopUp>;

export const PARTNER_KINDS = ['bank', 'agent'] as const;

export const partner = z.object({
  id,
  kind: z.enum(PARTNER_KINDS),
  name: phrase,
  directions: phrase.describe('Where it is.'),
  city: cityId.nullable().describe('Null for one that serves the whole country.'),
  iban: z.string().nullable(),
  accountName: z.string().nullable().describe('The name on that account.'),
  hours: phrase.nullable(),
  phone: z.string().nullable().describe("The counter's own number."),
  hasAgent: z.boolean().describe('An agent there takes deposits and pays pickups at once.'),
});
export type Partner = z.infer<typeof partner>;

export const staffPartner = partner.extend({
  isApproved: z.boolean().describe('Users see it.'),
  isWaiting: z.boolean().describe('It, or a change to it, waits for a second operator.'),
});
export type StaffPartner = z.infer<typeof staffPartner>;

/** A shop's line may be a landline, so only its shape is checked. */
export const counterPhone = typed((input) => {
  const value = cleanTyped(input).replace(/[()-]/g, '');
  return /^\+?\d{4,14}$/.test(value) ? { ok: true, value } : { ok: false, cause: 'bad_value' };
});

export const partnerDraft = z.object({
  kind: z.enum(PARTNER_KINDS),
  name: typedPhrase(80),
  directions: typedPhrase(300),
  city: cityId.optional(),
  iban: iban.optional(),
  accountName: accountName.optional(),
  hours: typedPhrase(120).optional(),
  phone: counterPhone.optional(),
});

export const topUpRoutes = {
  request: route({
    method: 'POST',
    path: '/wallet/topups',
    summary: 'Get a reference for a deposit at a partner bank or agent',
    body: z.object({ amount }),
    reply: topUp,
  }),
  list: route({
    method: 'GET',
    path: '/wallet/topups',
    summary: 'My top-ups, newest first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(topUp),
  }),
  one: route({
    method: 'GET',
    path: '/wallet/topups/:id',
    summary: 'One of my top-ups',
    allowClosing: true,
    reply: topUp,
  }),
  cancel: route({
    method: 'POST',
    path: '/wallet/topups/:id/cancel',
    summary: 'Withdraw a top-up that I have not paid in',
    allowClosing: true,
    reply: topUp,
  }),
  queue: route({
    method: 'GET',
    path: '/staff/topups',
    desks: ['finance'],
    summary: 'Top-ups by status, or by a reference, phone or wallet number in `q`',
    query: staffListQuery.extend({ status: z.enum(TOPUP_STATUSES).optional() }),
    reply: countedPageOf(staffTopUp),
  }),
  slip: route({
    method: 'GET',
    path: '/staff/topups/:id',
    desks: ['finance'],
    summary: 'One top-up',
    reply: staffTopUp,
  }),
  credit: route({
    method: 'POST',
    path: '/staff/topups/:id/credit',
    desks: ['finance'],
    summary:
      'Credit what really arrived. More than was asked, or past the daily thresholds, waits for a second operator',
    body: arrival,
    reply: staffTopUp,
  }),
  approve: route({
    method: 'POST',
    path: '/staff/topups/:id/approve',
    desks: ['finance'],
    summary: 'Give the second approval. Send the figures that were checked, to approve only those',
    body: z.object({ amount, bankRef }).partial(),
    reply: staffTopUp,
  }),
  sendBack: route({
    method: 'POST',
    path: '/staff/topups/:id/send-back',
    desks: ['finance'],
    summary: 'Refuse the second approval, so that the deposit is entered again',
    body: staffReason,
    reply: staffTopUp,
  }),
};

export const partnerRoutes = {
  list: route({
    method: 'GET',
    path: '/wallet/partners',
    summary: 'The banks and agents that take deposits and pay out cash',
    allowClosing: true,
    query: pageQuery.extend({ kind: z.enum(PARTNER_KINDS).optional(), city: cityId.optional() }),
    reply: pageOf(partner),
  }),
  all: route({
    method: 'GET',
    path: '/staff/partners',
    desks: ['finance', 'audit'],
    summary: 'The partners, with any change that waits',
    query: pageQuery,
    reply: pageOf(staffPartner),
  }),
  add: route({
    method: 'POST',
    path: '/staff/partners',
    desks: ['finance'],
    summary: 'Add a partner, which users see once a second operator approves it',
    body: partnerDraft,
    reply: staffPartner,
  }),
  change: route({
    method: 'PUT',
    path: '/staff/partners/:id',
    desks: ['finance'],
    summary: 'Change a partner, once a second operator approves',
    body: partnerDraft,
    reply: staffPartner,
  }),
  remove: route({
    method: 'DELETE',
    path: '/staff/partners/:id',
    desks: ['finance'],
    summary: 'Stop listing a partner. Its books stay',
    reply: empty,
  }),
};

export const topUpUpdated = serverEvent({
  name: 'topup.update',
  summary: 'One of my top-ups changed status',
  data: z.object({ id }),
});
