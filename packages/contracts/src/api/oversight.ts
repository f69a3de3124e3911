import { z } from 'zod';
import { empty, id, moment, money, pageOf, person, searchQuery, text } from '../fields';
import { route } from '../route';
import { DESKS } from '../rules/desks';
import { user } from './identity';
import { wallet } from './security';
import { countedPageOf, countedQuery, dayRange, fact, phrase, staffReason } from './staff';
import { historyQuery, transaction, TRANSACTION_TYPES } from './wallet';

export const USUAL_VOLUME_DAYS = 30;
export const MAX_VOLUME_DAYS = 90;

export const userFile = z.object({ user, wallet, staffFreezeReason: z.string().nullable() });
export type UserFile = z.infer<typeof userFile>;

/** Who did what, and when. */
const deed = z.object({ id, operator: person, title: phrase, createdAt: moment });
export type Deed = z.infer<typeof deed>;

export const auditEntry = deed.extend({
  action: z.string(),
  isRead: z.boolean().describe('The operator only searched for or looked at something.'),
  targetId: z.string(),
  ref: z.string().nullable().describe("The record's reference, where it has one."),
  people: z.array(person).describe('Whose case it was.'),
  facts: z.array(fact),
  details: z.record(z.string(), z.unknown()),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const volume = z.object({
  days: z.array(z.iso.date()).describe('Every day of the range in Libya, oldest first.'),
  totals: z.array(
    z.object({ day: z.iso.date(), type: z.enum(TRANSACTION_TYPES), count: z.int(), amount: money }),
  ),
});
export type Volume = z.infer<typeof volume>;

export const oversightRoutes = {
  users: route({
    method: 'GET',
    path: '/staff/users',
    desks: ['support', 'finance'],
    summary:
      'Find users by phone, wallet number, national number, e-mail, id or name. Exact names come first',
    query: searchQuery,
    reply: pageOf(user),
  }),
  user: route({
    method: 'GET',
    path: '/staff/users/:id',
    desks: ['support', 'finance'],
    summary: "A user's account and wallet",
    reply: userFile,
  }),
  history: route({
    method: 'GET',
    path: '/staff/users/:id/transactions',
    desks: ['support', 'finance'],
    summary: "A user's transactions, newest first",
    query: historyQuery,
    reply: pageOf(transaction),
  }),
  freeze: route({
    method: 'POST',
    path: '/staff/users/:id/freeze',
    desks: ['support'],
    summary: 'Freeze a wallet until staff lift it. The user reads the reason',
    body: staffReason,
    reply: empty,
  }),
  unfreeze: route({
    method: 'POST',
    path: '/staff/users/:id/unfreeze',
    desks: ['support'],
    summary: 'Lift a staff freeze',
    body: staffReason,
    reply: empty,
  }),
  auditLog: route({
    method: 'GET',
    path: '/staff/audit',
    desks: ['audit'],
    summary: 'What staff have done and read, newest first. With `from`, the entries are counted',
    query: countedQuery.extend({
      ...dayRange.shape,
      only: z.enum(['changes', 'reads']).optional(),
      userId: id.optional(),
      action: text(80).optional(),
      operatorId: id.optional(),
      targetId: text(80).optional(),
    }),
    reply: countedPageOf(auditEntry),
  }),
  auditActions: route({
    method: 'GET',
    path: '/staff/audit/actions',
    desks: ['audit'],
    summary: 'Every action that the log can hold, with its name',
    reply: z.object({ actions: z.array(z.object({ action: z.string(), title: phrase })) }),
  }),
  latestDeeds: route({
    method: 'GET',
    path: '/staff/latest',
    desks: DESKS,
    summary:
      'The last change that I made, and the last that my desks made to a record. Read before a call and again after its reply is lost, they tell whether it went through',
    query: z.object({ recordId: text(80).optional() }),
    reply: z.object({ mine: deed.nullable(), onRecord: deed.nullable() }),
  }),
  holdings: route({
    method: 'GET',
    path: '/staff/finance/holdings',
    desks: ['finance', 'audit'],
    summary: 'Whose the money in the bank is. The others add up to `deposits`',
    reply: z.object({
      deposits: money,
      wallets: money,
      heldCashOuts: money,
      escrow: money,
      floatsAndSuspense: money,
      revenue: money,
    }),
  }),
  volume: route({
    method: 'GET',
    path: '/staff/finance/volume',
    desks: ['finance', 'audit'],
    summary: 'Money moved each day, by type of transaction',
    query: z.object({
      days: z.coerce.number().int().min(1).max(MAX_VOLUME_DAYS).default(USUAL_VOLUME_DAYS),
    }),
    reply: volume,
  }),
  checkLedger: route({
    method: 'GET',
    path: '/staff/ledger/check',
    desks: ['finance', 'audit'],
    summary: 'Recompute every balance from the entries',
    reply: z.object({
      balanced: z.boolean(),
      unbalancedTransactions: z.int(),
      mismatchedAccounts: z.int(),
    }),
  }),
};
