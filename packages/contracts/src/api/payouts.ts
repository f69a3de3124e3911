import { z } from 'zod';
import { id, moment, money, person } from '../fields';
import { route } from '../route';
import { bankRef } from './fundingFields';
import { countedPageOf, staffListQuery, phrase } from './staff';

export const PAYOUT_FILE_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;

export const payout = z.object({
  id,
  ref: z.string().describe('A debit that quotes it settles the whole file.'),
  partnerId: id,
  partnerName: phrase,
  status: z.enum(['waiting', 'ready', 'out', 'settled', 'rejected']),
  count: z.int(),
  amount: money,
  openCount: z.int().describe('Its cash-outs that are neither paid nor refunded.'),
  openAmount: money,
  bankRef: z.string().nullable(),
  maker: person,
  approvalId: id,
  createdAt: moment,
  sentAt: moment.nullable(),
});
export type Payout = z.infer<typeof payout>;

const desks = ['finance'] as const;

export const payoutRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/bank/payouts',
    desks: ['finance', 'audit'],
    summary: 'Payout files, newest first, or the one with the reference in `q`',
    query: staffListQuery,
    reply: countedPageOf(payout),
  }),
  one: route({
    method: 'GET',
    path: '/staff/bank/payouts/:id',
    desks: ['finance', 'audit'],
    summary: 'One payout file',
    reply: payout,
  }),
  payable: route({
    method: 'GET',
    path: '/staff/bank/payouts/payable',
    desks,
    summary: 'What a new payout file would hold',
    reply: z.object({ count: z.int(), amount: money, frozen: z.int() }),
  }),
  make: route({
    method: 'POST',
    path: '/staff/bank/payouts',
    desks,
    summary: 'Gather the approved bank cash-outs into a file, for a second operator to approve',
    body: z.object({ partnerId: id.describe('The bank that pays them.') }),
    reply: payout,
  }),
  export: route({
    method: 'POST',
    path: '/staff/bank/payouts/:id/export',
    desks,
    summary: 'Download an approved file. From the first time, its cash-outs are out with the bank',
    body: z.object({ type: z.enum(['xlsx', 'csv']).default('xlsx') }),
    reply: z.unknown(),
    fileTypes: Object.values(PAYOUT_FILE_TYPES),
  }),
  settle: route({
    method: 'POST',
    path: '/staff/bank/payouts/:id/settle',
    desks,
    summary: "Record a file's open cash-outs as paid, under the bank's one reference",
    body: z.object({ bankRef }),
    reply: payout,
  }),
};
