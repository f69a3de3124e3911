import { z } from 'zod';
import { id, moment, money, person } from '../fields';
import { route } from '../route';
import { ALERT_RULES, type AlertRule } from '../rules/fraud';
import { risk } from './risk';
import { countedPageOf, countedQuery, dayRange, staffReason } from './staff';

export const ALERT_STATUSES = ['open', 'confirmed', 'cleared'] as const;

export const alert = z.object({
  id,
  user: person,
  rule: z.enum(Object.keys(ALERT_RULES) as AlertRule[]),
  count: z.int().describe('How many people or payments the rule counted.'),
  amount: money.describe('What they add up to.'),
  status: z.enum(ALERT_STATUSES),
  decider: person.nullable(),
  reason: z.string().nullable(),
  createdAt: moment,
  decidedAt: moment.nullable(),
});
export type Alert = z.infer<typeof alert>;

const desks = ['finance', 'support'] as const;

export const alertRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/alerts',
    desks: [...desks, 'audit'],
    summary: 'What the fraud rules noticed. Open alerts come oldest first, and others newest first',
    query: countedQuery.extend({
      ...dayRange.shape,
      status: z.enum(ALERT_STATUSES).default('open'),
    }),
    reply: countedPageOf(alert.extend({ risk })),
  }),
  decide: route({
    method: 'POST',
    path: '/staff/alerts/:id/decide',
    desks,
    summary: 'Confirm an open alert as fraud, or clear it. Neither freezes or moves any money',
    body: staffReason.extend({ status: z.enum(['confirmed', 'cleared']) }),
    reply: alert,
  }),
  reopen: route({
    method: 'POST',
    path: '/staff/alerts/:id/reopen',
    desks,
    summary: 'Take back the decision on an alert',
    body: staffReason,
    reply: alert,
  }),
};
