import { z } from 'zod';
import {
  amount,
  empty,
  id,
  moment,
  money,
  pageOf,
  pageQuery,
  person,
  pinFields,
  searchQuery,
  text,
  typedAmount,
  typedCount,
  typedMoment,
} from '../fields';
import { route } from '../route';
import { DAILY_LIMIT, MAX_AMOUNT } from '../rules/money';
import { fundingGoal } from '../rules/shares';
import { draftFields, post, postText, revision, SEEN_REVISION } from './posts';
import { countedPageOf, countedQuery } from './staff';

const MAX_SHARES = 10_000_000;
export const shareCount = z.int().min(1).max(MAX_SHARES);

export const projectStatus = z.enum(['draft', 'funding', 'funded', 'closed']);
export type ProjectStatus = z.infer<typeof projectStatus>;

/** How a project ended. All but `released` refund every holding. */
export const projectOutcome = z.enum(['released', 'rejected', 'cancelled', 'expired', 'removed']);
export type ProjectOutcome = z.infer<typeof projectOutcome>;

export const project = post.extend({
  ownerId: id,
  owner: person,
  sharePrice: money,
  totalShares: z.int(),
  soldShares: z.int(),
  closesAt: moment,
  status: projectStatus,
  outcome: projectOutcome.nullable(),
  reason: z.string().nullable().describe('Why staff rejected or cancelled it.'),
  revision,
  myShares: z.int().describe('How many the caller has bought.'),
});
export type Project = z.infer<typeof project>;

export const staffProject = project.extend({ isOwnerVerified: z.boolean() });
export type StaffProject = z.infer<typeof staffProject>;

/** One purchase of shares. Its id is that of the transaction that paid for it. */
export const holding = z.object({
  id,
  projectId: id,
  projectTitle: z.string().describe('Empty once the project is removed.'),
  userId: id,
  shares: z.int(),
  paid: money,
  status: z.enum(['held', 'released', 'refunding', 'refunded']),
  createdAt: moment,
});
export type Holding = z.infer<typeof holding>;

const goalFits = z.refine<{ sharePrice: number; totalShares: number }>(
  (terms) => fundingGoal(terms) <= MAX_AMOUNT,
  { path: ['totalShares'], message: 'goal_too_big' },
);

/** One share is one payment, so a dearer one could never be bought. */
const sharePrice = amount.max(DAILY_LIMIT.verified, 'share_over_limit');

const projectFields = postText.extend({
  closesAt: typedMoment,
  sharePrice,
  totalShares: shareCount,
});

export const projectForm = projectFields
  .extend({ sharePrice: typedAmount.pipe(sharePrice), totalShares: typedCount.pipe(shareCount) })
  .check(goalFits);

export const projectRoutes = {
  list: route({
    method: 'GET',
    path: '/projects',
    summary: 'Projects that are funding or funded, newest first',
    query: searchQuery,
    reply: pageOf(project),
  }),
  mine: route({
    method: 'GET',
    path: '/projects/mine',
    summary: 'The projects that I proposed',
    query: pageQuery,
    reply: pageOf(project),
  }),
  holdings: route({
    method: 'GET',
    path: '/projects/holdings',
    summary: 'My holdings, newest first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(holding),
  }),
  one: route({ method: 'GET', path: '/projects/:id', summary: 'One project', reply: project }),
  create: route({
    method: 'POST',
    path: '/projects',
    summary: 'Propose a project for staff to review',
    body: projectFields.extend(draftFields).check(goalFits),
    reply: project,
  }),
  edit: route({
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Edit my proposal, which then waits for staff, also after a refusal',
    body: projectFields.partial(),
    reply: project,
  }),
  remove: route({
    method: 'DELETE',
    path: '/projects/:id',
    summary: 'Withdraw my proposal',
    reply: empty,
  }),
  subscribe: route({
    method: 'POST',
    path: '/projects/:id/subscribe',
    summary: 'Buy shares. The money waits in escrow',
    isPayment: true,
    body: z.object({ shares: shareCount, ...pinFields }),
    reply: holding,
  }),
};

/** `funded` waits for its release; `ended` has an outcome. */
export const projectQueue = z.enum(['draft', 'funded', 'funding', 'ended']);
export type ProjectQueue = z.infer<typeof projectQueue>;

const withReason = z.object({ reason: text(500) });

export const staffProjectRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/projects',
    desks: ['finance'],
    summary: 'One queue of projects',
    query: countedQuery.extend({ queue: projectQueue.default('draft') }),
    reply: countedPageOf(staffProject),
  }),
  approve: route({
    method: 'POST',
    path: '/staff/projects/:id/approve',
    desks: ['finance'],
    summary: 'Approve a proposal, which opens its funding',
    query: z.object({ revision: z.coerce.number().int().optional().describe(SEEN_REVISION) }),
    reply: project,
  }),
  reject: route({
    method: 'POST',
    path: '/staff/projects/:id/reject',
    desks: ['finance'],
    summary: 'Refuse a proposal',
    body: withReason,
    reply: project,
  }),
  release: route({
    method: 'POST',
    path: '/staff/projects/:id/release',
    desks: ['finance'],
    summary: "Release a funded project's escrow to its verified owner",
    reply: project,
  }),
  cancel: route({
    method: 'POST',
    path: '/staff/projects/:id/cancel',
    desks: ['finance'],
    summary: 'Cancel a project before its release, and refund everyone',
    body: withReason,
    reply: project,
  }),
};
