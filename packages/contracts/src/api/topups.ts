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
  searchQuery,
} from '../fields';
import { route, serverEvent } from '../route';
import { bankRef, customer, iban, phrase, typedPhrase } from './fundingFields';
import { staffReason } from './staff';

export const TOPUP_STATUSES = ['pending', 'awaiting_approval', 'credited', 'cancelled'] as const;

export const topUp = z.object({
  id,
  ref: z.string().describe('What the depositor writes on the slip.'),
  amount: money.describe('What the user said they would deposit.'),
  arrivedAmount: money.nullable(),
  status: z.enum(TOPUP_STATUSES),
  transactionId: id.nullable(),
  createdAt: moment,
  arrivedAt: moment.nullable(),
  creditedAt: moment.nullable(),
});
export type TopUp = z.infer<typeof topUp>;

export const staffTopUp = topUp.extend({
  customer,
  bankRef: z.string().nullable(),
  enteredBy: id.nullable(),
});
export type StaffTopUp = z.infer<typeof staffTopUp>;

export const PARTNER_KINDS = ['bank', 'agent'] as const;

export const partner = z.object({
  id,
  kind: z.enum(PARTNER_KINDS),
  name: phrase,
  directions: phrase.describe('Where it is and when it opens.'),
  city: cityId.nullable().describe('Null for one that serves the whole country.'),
  iban: z.string().nullable(),
});
export type Partner = z.infer<typeof partner>;

export const partnerDraft = z.object({
  kind: z.enum(PARTNER_KINDS),
  name: typedPhrase(80),
  directions: typedPhrase(300),
  city: cityId.optional(),
  iban: iban.optional(),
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
    query: searchQuery.extend({ status: z.enum(TOPUP_STATUSES).optional() }),
    reply: pageOf(staffTopUp),
  }),
  credit: route({
    method: 'POST',
    path: '/staff/topups/:id/credit',
    desks: ['finance'],
    summary: 'Credit what really arrived. Past the daily thresholds it waits for a second operator',
    body: z.object({ amount, bankRef }),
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
    summary: 'Refuse the second approval, which makes the top-up pending again',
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
  add: route({
    method: 'POST',
    path: '/staff/partners',
    desks: ['finance'],
    summary: 'Add a partner',
    body: partnerDraft,
    reply: partner,
  }),
  change: route({
    method: 'PUT',
    path: '/staff/partners/:id',
    desks: ['finance'],
    summary: 'Change a partner',
    body: partnerDraft,
    reply: partner,
  }),
  remove: route({
    method: 'DELETE',
    path: '/staff/partners/:id',
    desks: ['finance'],
    summary: 'Remove a partner',
    reply: empty,
  }),
};

export const topUpUpdated = serverEvent({
  name: 'topup.update',
  summary: 'One of my top-ups changed status',
  data: z.object({ id }),
});
