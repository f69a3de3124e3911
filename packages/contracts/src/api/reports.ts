import { z } from 'zod';
import { empty, id, moment, pageOf, pageQuery, text } from '../fields';
import { route } from '../route';
import { targetType } from './content';

export const REPORT_REASONS = [
  'spam',
  'abuse',
  'fraud',
  'hate',
  'sexual',
  'violence',
  'child_safety',
  'misleading',
  'privacy',
  'other',
] as const;
export const reportReason = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReason>;

export const MAX_NOTE_LENGTH = 500;
export const MAX_APPEAL_LENGTH = 1000;

export const target = z.object({ targetType, targetId: id });
export type Target = z.infer<typeof target>;

export const report = target.extend({
  id,
  reporterId: id,
  reason: reportReason,
  note: z.string(),
  status: z.enum(['open', 'resolved']),
  outcome: z.enum(['upheld', 'dismissed']).nullable(),
  createdAt: moment,
});
export type Report = z.infer<typeof report>;

export const verdict = z.enum(['restore', 'remove']);
export type Verdict = z.infer<typeof verdict>;

/** A decision as its author sees it: never who reported, nor who decided. */
export const decision = target.extend({
  id,
  caseId: id,
  decision: verdict,
  reason: z.string().describe('Empty for a ban that came with the phone number.'),
  text: z.string().describe("The item's words when its case opened."),
  link: z.string().nullable(),
  isStrike: z.boolean(),
  suspendedUntil: moment.nullable().describe('When a `suspension` ends.'),
  reversedAt: moment.nullable(),
  appealStatus: z.enum(['open', 'granted', 'rejected']).nullable(),
  appealText: z.string().nullable(),
  appealAnswer: z.string().nullable(),
  appealedAt: moment.nullable(),
  createdAt: moment,
});
export type Decision = z.infer<typeof decision>;

export const ownDecision = decision.extend({
  canAppeal: z.boolean(),
  isDeleted: z.boolean().describe('The item was cleared, but is deleted and does not come back.'),
});
export type OwnDecision = z.infer<typeof ownDecision>;

export const standing = z.object({
  strikes: z.int(),
  isBanned: z.boolean(),
  suspendedUntil: moment.nullable(),
});
export type Standing = z.infer<typeof standing>;

export const reportRoutes = {
  create: route({
    method: 'POST',
    path: '/reports',
    summary:
      'Report an item or a person. Doing so again returns the earlier report, unless the ground is graver, or that one was dismissed and the item has changed',
    body: target.extend({ reason: reportReason, note: text(MAX_NOTE_LENGTH, 0).optional() }),
    reply: report.extend({ isRepeat: z.boolean() }),
  }),
  decisions: route({
    method: 'GET',
    path: '/decisions',
    summary: 'What was decided about my content and why, newest first',
    query: pageQuery,
    reply: pageOf(ownDecision),
  }),
  standing: route({
    method: 'GET',
    path: '/decisions/standing',
    summary: 'My strikes, any suspension, and what of mine is hidden until it is reviewed',
    reply: standing.extend({ inReview: z.array(z.object({ id, targetType, text: z.string() })) }),
  }),
  appeal: route({
    method: 'POST',
    path: '/decisions/:id/appeal',
    summary: 'Appeal a removal, once',
    body: z.object({ text: text(MAX_APPEAL_LENGTH) }),
    reply: empty,
  }),
};
