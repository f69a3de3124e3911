import { z } from 'zod';
import { empty, id, moment, person } from '../fields';
import { route } from '../route';
import {
  countedPageOf,
  countedQuery,
  dayRange,
  fact,
  phrase,
  staffReason,
  type Fact,
} from './staff';

export type ApprovalFact = Fact;

export const APPROVAL_VIEWS = ['for_me', 'mine', 'decided'] as const;

export const approval = z.object({
  id,
  kind: z.string(),
  title: phrase,
  targetId: z.string(),
  facts: z.array(fact).describe('The exact figures. They never change once proposed.'),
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
    query: countedQuery.extend({
      ...dayRange.shape,
      view: z.enum(APPROVAL_VIEWS).default('for_me'),
    }),
    reply: countedPageOf(approval),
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
