import { z } from 'zod';
import { empty, id, MAX_PAGE_SIZE, moment, pageOf, pageQuery, person } from '../fields';
import { route } from '../route';
import { ruling } from './moderation';
import { verdict } from './reports';

export const BATCH_KINDS = ['text', 'author', 'everything'] as const;

/** One decision about many items. They are worked through within moments of the reply. */
export const batch = z.object({
  id,
  kind: z.enum(BATCH_KINDS),
  caseId: id.describe('The case that it was decided from.'),
  text: z.string(),
  author: person,
  operator: person,
  decision: verdict,
  reason: z.string(),
  size: z.int().describe('How many items and accounts it reaches.'),
  undoneAt: moment.nullable(),
  createdAt: moment,
});
export type Batch = z.infer<typeof batch>;

const reasonOnly = ruling.pick({ reason: true });
const groupRuling = ruling.extend({
  revision: z
    .int()
    .min(0)
    .describe("This case's revision. If it has been decided since: `conflict`."),
});

export const batchRoutes = {
  decideText: route({
    method: 'POST',
    path: '/staff/moderation/cases/:id/same-text',
    desks: ['moderation'],
    summary: "Decide every copy of this case's words, reported or not. It holds for new copies too",
    body: groupRuling.extend({ bansAuthors: z.boolean().default(false) }),
    reply: batch,
  }),
  decideAuthor: route({
    method: 'POST',
    path: '/staff/moderation/cases/:id/same-author',
    desks: ['moderation'],
    summary: "Decide this case with the author's other open cases that I was shown",
    body: groupRuling.extend({ caseIds: z.array(id).max(MAX_PAGE_SIZE) }),
    reply: batch,
  }),
  removeEverything: route({
    method: 'POST',
    path: '/staff/moderation/people/:id/remove-everything',
    desks: ['moderation'],
    summary: 'Ban a person, remove all that they posted in public, and close their cases',
    body: reasonOnly,
    reply: batch,
  }),
  list: route({
    method: 'GET',
    path: '/staff/moderation/batches',
    desks: ['moderation'],
    summary: 'Decisions about many items, newest first',
    query: pageQuery,
    reply: pageOf(batch),
  }),
  undo: route({
    method: 'POST',
    path: '/staff/moderation/batches/:id/undo',
    desks: ['moderation'],
    summary:
      'Put back what it changed and has not been decided since. Its cases return to the queue',
    body: reasonOnly,
    reply: empty,
  }),
};
