import { z } from 'zod';
import { empty, id, moment, money, pageOf, pageQuery, person } from '../fields';
import { route } from '../route';
import { staffReason } from './staff';

const phrase = z.object({ ar: z.string(), en: z.string() });

/** One line of what the second operator reads. It has one of the three values. */
export const approvalFact = z.object({
  label: phrase,
  amount: money.optional(),
  text: z.string().optional(),
  person: person.optional(),
});
export type ApprovalFact = z.infer<typeof approvalFact>;

export const APPROVAL_VIEWS = ['for_me', 'mine', 'decided'] as const;

export const approval = z.object({
  id,
  kind: z.string(),
  title: phrase,
  targetId: z.string(),
  facts: z.array(approvalFact).describe('The exact figures. They never change once proposed.'),
  status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
  proposer: person,
  decider: person.nullable(),
  reason: z.string().nullable().describe('Why it was sent back.'),
  createdAt: moment,
  decidedAt: moment.nullable(),
});
export type Approval = z.infer<typeof approval>;

const desks = ['finance', 'support'] as const;

export const approvalRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/approvals',
    desks,
    summary: 'What waits for my approval, what I proposed and still waits, or what was decided',
    query: pageQuery.extend({ view: z.enum(APPROVAL_VIEWS).default('for_me') }),
    reply: pageOf(approval).extend({ total: z.int() }),
  }),
  approve: route({
    method: 'POST',
    path: '/staff/approvals/:id/approve',
    desks,
    summary: 'Carry out what another operator proposed. Repeating my own approval does no harm',
    body: empty,
    reply: approval,
  }),
  reject: route({
    method: 'POST',
    path: '/staff/approvals/:id/reject',
    desks,
    summary: 'Send a proposal back, or withdraw my own',
    body: staffReason,
    reply: approval,
  }),
};
