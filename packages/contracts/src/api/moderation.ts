import { z } from 'zod';
import { empty, id, moment, pageOf, pageQuery, person, searchQuery, text } from '../fields';
import { route } from '../route';
import { MAX_SUSPENSION_DAYS, SCREENING_GROUNDS } from '../rules/moderation';
import { SANCTIONS, targetType, visibility } from './content';
import {
  decision,
  MAX_NOTE_LENGTH,
  report,
  REPORT_REASONS,
  standing,
  target,
  verdict,
} from './reports';
import { countedPageOf, countedQuery } from './staff';

export const MODERATION_PATH = '/staff/moderation';
/** An open case stays marked as being read for this long after its last claim. */
export const CLAIM_SEC = 90;

export const ruling = z.object({ decision: verdict, reason: text(MAX_NOTE_LENGTH) });

export const ground = z.enum([...REPORT_REASONS, ...SCREENING_GROUNDS]);

/** Everything reported or found about one item. */
export const moderationCase = target.extend({
  id,
  author: person,
  text: z.string().describe("The item's words when the case opened."),
  visibility,
  grounds: z.array(ground),
  matchedWords: z.array(z.string()),
  openReports: z.int(),
  revision: z.int().describe('Rises with each decision.'),
  openedAt: moment.nullable().describe('Null while nothing waits for a decision.'),
  reviewer: person.nullable().describe('Another operator who is reading it now.'),
  passedBy: person.nullable(),
  passedTo: person.nullable().describe('Null when it was passed to any colleague.'),
  sameText: z.int().describe('Open cases with these words, this one included.'),
  sameAuthor: z.int().describe('Open cases about this author, this one included.'),
});
export type ModerationCase = z.infer<typeof moderationCase>;

export const loggedDecision = decision.extend({
  author: person,
  operator: person.nullable(),
  revision: z.int().describe("The case's revision after this decision."),
  isLatest: z.boolean(),
  isTold: z.boolean().describe('False when a visible item was left up, or went with a ban.'),
});
export type LoggedDecision = z.infer<typeof loggedDecision>;

export const evidence = z.object({
  id,
  kind: z.enum(['video', 'photo', 'document']),
  url: z.string().nullable().describe('Null while a video is still being processed.'),
  posterUrl: z.string().nullable(),
  framesUrl: z.string().nullable(),
});
export type Evidence = z.infer<typeof evidence>;

/** A line has no id, so that it leads to no more of its chat. */
export const contextLine = z.object({
  author: person,
  text: z.string(),
  hasImage: z.boolean(),
  isGone: z.boolean().describe('Deleted or taken down.'),
  isSubject: z.boolean().describe('The line that the case is about.'),
  createdAt: moment,
});
export type ContextLine = z.infer<typeof contextLine>;

export const caseFile = moderationCase.extend({
  currentText: z.string().nullable().describe('Null once the item is deleted.'),
  evidence: z.array(evidence),
  surroundings: z
    .object({
      video: z
        .object({ author: person, caption: z.string(), evidence: z.array(evidence) })
        .nullable(),
      lines: z.array(contextLine).describe('Oldest first.'),
    })
    .nullable()
    .describe("A comment's video and thread, or the lines before a reported message."),
  copies: z
    .object({ posts: z.int(), authors: z.int() })
    .describe('What a decision on these words would reach, reported or not.'),
  authorCases: z.array(moderationCase).describe("The author's open cases, gravest first."),
  reports: z.array(
    report.omit({ targetType: true, targetId: true }).extend({
      reporter: person,
      isCounted: z.boolean().describe('Whether it counts toward hiding.'),
      upheld: z.int().describe("Among the reporter's latest reports."),
      dismissed: z.int(),
    }),
  ),
  decisions: z.array(loggedDecision),
  authorStanding: standing.extend({ joinedAt: moment, isVerified: z.boolean() }),
  authorDecisions: z.array(loggedDecision).describe("The latest on the author's other items."),
});
export type CaseFile = z.infer<typeof caseFile>;

export const queueFilter = z.object({
  targetType: targetType.optional(),
  ground: ground.optional(),
  olderThanHours: z.coerce.number().int().min(1).max(10_000).optional(),
  passed: z.enum(['to_me']).optional().describe('Passed to me, or by a colleague to anyone.'),
  groupBy: z.enum(['text', 'author']).optional().describe('Lists the gravest case of each group.'),
});
export type QueueFilter = z.infer<typeof queueFilter>;

export const BACKLOG_DAYS = 7;
export const backlog = z.object({
  cases: z.int().describe('Open cases that I may decide.'),
  hidden: z.int(),
  appeals: z.int(),
  longestWaitSec: z.int().nullable(),
  decided: z.int().describe(`Cases that anyone decided in the last ${BACKLOG_DAYS} days.`),
  medianWaitSec: z.int().nullable(),
  slowWaitSec: z.int().nullable().describe('Nine in ten of those were decided within this.'),
});
export type Backlog = z.infer<typeof backlog>;

export const sanction = z.object({
  id: id.optional().describe('Chosen by the caller, so that sending it again adds nothing.'),
  kind: z.enum(SANCTIONS),
  days: z.int().min(1).max(MAX_SUSPENSION_DAYS).optional().describe('Needed for a suspension.'),
  reason: ruling.shape.reason,
});

export const listedWord = z.object({ id, word: z.string(), createdAt: moment });

export const moderationRoutes = {
  decide: route({
    method: 'POST',
    path: '/staff/moderation/:targetType/:targetId',
    desks: ['moderation'],
    summary: 'Restore or remove an item, reported or not. The opposite decision reverses the last',
    params: target,
    body: ruling.extend({
      revision: z
        .int()
        .min(0)
        .optional()
        .describe('The revision that was read. If the case has been decided since: `conflict`.'),
    }),
    reply: loggedDecision,
  }),
  queue: route({
    method: 'GET',
    path: '/staff/moderation/cases',
    desks: ['moderation'],
    summary: 'Open cases, gravest first, then the hidden, then the oldest',
    query: countedQuery.extend({
      cursor: z
        .string()
        .regex(/^[\da-f-]{38}$/)
        .optional(),
      ...queueFilter.shape,
    }),
    reply: countedPageOf(moderationCase),
  }),
  backlog: route({
    method: 'GET',
    path: '/staff/moderation/backlog',
    desks: ['moderation'],
    summary: 'How much waits, and how long a decision takes',
    reply: backlog,
  }),
  sanction: route({
    method: 'POST',
    path: '/staff/moderation/people/:id/sanctions',
    desks: ['moderation'],
    summary:
      'Warn a person, or pause their posting for some days. It answers open reports about their account',
    body: sanction,
    reply: loggedDecision,
  }),
  case: route({
    method: 'GET',
    path: '/staff/moderation/cases/:id',
    desks: ['moderation'],
    summary: "A case with its media, its reports, and its author's and reporters' history",
    reply: caseFile,
  }),
  claim: route({
    method: 'POST',
    path: '/staff/moderation/cases/:id/claim',
    desks: ['moderation'],
    summary: 'Show other operators that I am reading this case, unless one of them already is',
    reply: empty,
  }),
  appeals: route({
    method: 'GET',
    path: '/staff/moderation/appeals',
    desks: ['moderation'],
    summary: 'Removals under appeal, oldest first',
    query: countedQuery,
    reply: countedPageOf(loggedDecision),
  }),
  answerAppeal: route({
    method: 'POST',
    path: '/staff/moderation/appeals/:id/answer',
    desks: ['moderation'],
    summary: '`restore` grants an appeal. `remove` turns it down, and needs a different operator',
    body: ruling,
    reply: empty,
  }),
  log: route({
    method: 'GET',
    path: '/staff/moderation/decisions',
    desks: ['moderation'],
    summary: "Every decision about other people's content, newest first",
    query: pageQuery,
    reply: pageOf(loggedDecision),
  }),
  words: route({
    method: 'GET',
    path: '/staff/moderation/words',
    desks: ['moderation'],
    summary: 'The words and phrases that send new text to the queue',
    query: searchQuery,
    reply: pageOf(listedWord),
  }),
  addWord: route({
    method: 'POST',
    path: '/staff/moderation/words',
    desks: ['moderation'],
    summary: 'Add a word or a phrase to the list',
    body: z.object({ word: text(60, 2) }),
    reply: listedWord,
  }),
  removeWord: route({
    method: 'DELETE',
    path: '/staff/moderation/words/:id',
    desks: ['moderation'],
    summary: 'Take a word off the list',
    reply: empty,
  }),
};
