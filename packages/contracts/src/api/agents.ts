import { z } from 'zod';
import { amount, day, empty, id, moment, money, pageOf, pageQuery, pinFields } from '../fields';
import { route, serverEvent } from '../route';
import { cashOut, pickupCode } from './cashouts';
import { accountName, arrival, customer, iban } from './fundingFields';
import { countedPageOf, countedQuery, staffReason, phrase } from './staff';
import { recipientAddress, transaction } from './wallet';

export const AGENT_STATUSES = ['active', 'suspended', 'ended'] as const;

export const agent = z.object({
  id,
  partnerId: id,
  partnerName: phrase,
  status: z.enum(AGENT_STATUSES),
  ref: z.string().describe('A bank deposit that quotes it is credited to the float.'),
  float: money,
  dailyLimit: money.describe("What may go into customers' wallets in one day."),
  depositedToday: money,
});
export type Agent = z.infer<typeof agent>;

export const staffAgent = agent.extend({
  customer,
  reason: z.string().nullable().describe('Why they were suspended or ended.'),
  isCreditWaiting: z.boolean().describe('A credit of float waits for a second operator.'),
});
export type StaffAgent = z.infer<typeof staffAgent>;

export const MOVEMENT_KINDS = ['deposit', 'pickup', 'float_in', 'float_out', 'correction'] as const;

export const agentMovement = z.object({
  id: id.describe("Also its transaction's id."),
  kind: z.enum(MOVEMENT_KINDS),
  change: money.describe('What it did to the float.'),
  ref: z.string(),
  customerName: z.string().nullable().describe('Partly masked.'),
  cashOutId: id.nullable(),
  handedOverAt: moment.nullable().describe("When the agent said that a pickup's cash had gone."),
  createdAt: moment,
});
export type AgentMovement = z.infer<typeof agentMovement>;

export const daySheet = z.object({
  day,
  opening: money,
  deposits: money,
  depositCount: z.int(),
  pickups: money,
  pickupCount: z.int(),
  otherChanges: money.describe('Float that staff credited, paid out or corrected.'),
  closing: money,
});
export type DaySheet = z.infer<typeof daySheet>;

const onDay = z.object({ day: day.optional().describe('Today, unless given.') });

export const agentRoutes = {
  me: route({
    method: 'GET',
    path: '/agent',
    summary: 'My float as an agent, and the pickups whose cash I have yet to hand over',
    allowClosing: true,
    reply: agent.extend({ toHandOver: z.array(agentMovement) }),
  }),
  standing: route({
    method: 'GET',
    path: '/wallet/agent',
    summary: 'Whether I am an agent',
    allowClosing: true,
    reply: z.object({ isAgent: z.boolean() }),
  }),
  lookUp: route({
    method: 'POST',
    path: '/agent/customers/look-up',
    summary: "A customer's partly masked name",
    body: z.object({ to: recipientAddress }),
    reply: z.object({ maskedName: z.string() }),
  }),
  deposit: route({
    method: 'POST',
    path: '/agent/deposits',
    summary: "Move float to a customer's wallet, for cash that they gave me",
    isPayment: true,
    body: z.object({ to: recipientAddress, amount, ...pinFields }),
    reply: transaction,
  }),
  lookUpPickup: route({
    method: 'POST',
    path: '/agent/pickups/look-up',
    summary:
      'What a pickup comes to, so that I take it only if I have the cash. It counts as a try',
    body: z.object({ from: recipientAddress, pickupCode }),
    reply: z.object({ maskedName: z.string(), amount: money }),
  }),
  pickup: route({
    method: 'POST',
    path: '/agent/pickups',
    summary: "Pay a customer's cash pickup, which refills my float",
    isPayment: true,
    body: z.object({ from: recipientAddress, pickupCode, ...pinFields }),
    reply: cashOut,
  }),
  daySheet: route({
    method: 'GET',
    path: '/agent/day',
    summary: 'My opening float, deposits, pickups and closing float on a day',
    allowClosing: true,
    query: onDay,
    reply: daySheet,
  }),
  movements: route({
    method: 'GET',
    path: '/agent/movements',
    summary: "My float's movements on a day, newest first",
    allowClosing: true,
    query: pageQuery.extend(onDay.shape),
    reply: pageOf(agentMovement),
  }),
  movement: route({
    method: 'GET',
    path: '/agent/movements/:id',
    summary: "One movement, by its own id or a pickup's",
    allowClosing: true,
    reply: agentMovement,
  }),
  handedOver: route({
    method: 'POST',
    path: '/agent/movements/:id/handed-over',
    summary: "Note that I gave the customer a pickup's cash",
    allowClosing: true,
    body: empty,
    reply: agentMovement,
  }),
};

const desks = ['finance'] as const;

export const staffAgentRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/agents',
    desks: ['finance', 'audit'],
    summary: 'Agents, newest first',
    query: countedQuery.extend({ status: z.enum(AGENT_STATUSES).optional() }),
    reply: countedPageOf(staffAgent),
  }),
  one: route({
    method: 'GET',
    path: '/staff/agents/:id',
    desks: ['finance', 'audit'],
    summary: 'One agent',
    reply: staffAgent,
  }),
  movements: route({
    method: 'GET',
    path: '/staff/agents/:id/movements',
    desks: ['finance', 'audit'],
    summary: "An agent's movements on a day, newest first",
    query: pageQuery.extend(onDay.shape),
    reply: pageOf(agentMovement),
  }),
  appoint: route({
    method: 'POST',
    path: '/staff/agents',
    desks,
    summary: "Make a verified user a partner's agent, or let a suspended one work again",
    body: z
      .object({
        partnerId: id,
        userId: id.optional(),
        to: recipientAddress
          .optional()
          .describe('Their phone or wallet number, in place of the id.'),
        dailyLimit: amount.optional(),
      })
      .refine(({ userId, to }) => userId ?? to, { path: ['userId'], message: 'required' }),
    reply: staffAgent,
  }),
  setLimit: route({
    method: 'PUT',
    path: '/staff/agents/:id/limit',
    desks,
    summary: "Change an agent's daily limit",
    body: z.object({ dailyLimit: amount }),
    reply: staffAgent,
  }),
  suspend: route({
    method: 'POST',
    path: '/staff/agents/:id/suspend',
    desks,
    summary: 'Stop an agent from serving customers. Their float stays theirs',
    body: staffReason,
    reply: staffAgent,
  }),
  end: route({
    method: 'POST',
    path: '/staff/agents/:id/end',
    desks,
    summary: 'End an agent whose float has been paid out',
    body: staffReason,
    reply: staffAgent,
  }),
  creditFloat: route({
    method: 'POST',
    path: '/staff/agents/:id/float',
    desks,
    summary: "Credit float against a bank deposit, with a top-up's thresholds",
    body: arrival,
    reply: staffAgent,
  }),
  payOutFloat: route({
    method: 'POST',
    path: '/staff/agents/:id/payout',
    desks,
    summary: 'Propose paying float back. Once approved, it is an approved bank cash-out',
    body: z.object({ amount, iban, accountName }),
    reply: z.object({ approvalId: id }),
  }),
};

export const agentUpdated = serverEvent({
  name: 'agent.update',
  summary: 'My float or my standing as an agent changed',
  data: empty,
});
