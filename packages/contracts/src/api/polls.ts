import { z } from 'zod';
import {
  empty,
  id,
  moment,
  pageOf,
  pageQuery,
  person,
  searchQuery,
  text,
  typedMoment,
} from '../fields';
import { route } from '../route';
import { foldForSearch } from '../rules/typedInput';
import { visibility } from './content';
import { MAX_UNREAD_COUNT } from './notices';
import { draftFields, revision, SEEN_REVISION } from './posts';

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 6;
export const MAX_OPTION_LENGTH = 80;
export const MAX_ANSWER_LENGTH = 1000;

export const pollKind = z.enum(['question', 'poll']);
export type PollKind = z.infer<typeof pollKind>;

export const poll = z.object({
  id,
  authorId: id,
  author: person,
  kind: pollKind,
  question: z.string(),
  options: z.array(z.string()),
  votes: z.array(z.int()).nullable().describe('Null until I have voted or the poll has closed.'),
  hasVotes: z.boolean().describe('Then its author can no longer edit or delete it.'),
  myVote: z.int().nullable(),
  answerCount: z.int().describe(`Up to ${MAX_UNREAD_COUNT}.`),
  revision,
  closesAt: moment.nullable(),
  isClosed: z.boolean(),
  visibility,
  createdAt: moment,
});
export type Poll = z.infer<typeof poll>;

export const answer = z.object({
  id,
  pollId: id,
  author: person,
  text: z.string(),
  visibility,
  createdAt: moment,
});
export type Answer = z.infer<typeof answer>;

const question = text(300);
const options = z
  .array(text(MAX_OPTION_LENGTH, 0).min(1, 'option_empty'))
  .min(MIN_POLL_OPTIONS)
  .max(MAX_POLL_OPTIONS)
  .refine((all) => new Set(all.map(foldForSearch)).size === all.length, 'options_repeat');

const newQuestion = z.object({
  kind: z.literal('question'),
  question,
  closesAt: typedMoment.nullish(),
  ...draftFields,
});

const newPoll = z.object({
  kind: z.literal('poll'),
  question,
  options,
  closesAt: typedMoment,
  ...draftFields,
});

export const pollRoutes = {
  list: route({
    method: 'GET',
    path: '/polls',
    summary: 'Questions and polls, newest first',
    query: searchQuery.extend({ kind: pollKind.optional(), mine: z.stringbool().optional() }),
    reply: pageOf(poll),
  }),
  create: route({
    method: 'POST',
    path: '/polls',
    summary: 'Ask a question, or start a poll',
    body: z.discriminatedUnion('kind', [newQuestion, newPoll]),
    reply: poll,
  }),
  poll: route({ method: 'GET', path: '/polls/:id', summary: 'One question or poll', reply: poll }),
  edit: route({
    method: 'PATCH',
    path: '/polls/:id',
    summary: 'Edit my question, or my poll while it has no votes',
    body: z.object({ question, options, closesAt: typedMoment.nullable() }).partial(),
    reply: poll,
  }),
  remove: route({
    method: 'DELETE',
    path: '/polls/:id',
    summary: 'Delete my question with its answers, or my poll while it has no votes',
    reply: empty,
  }),
  vote: route({
    method: 'POST',
    path: '/polls/:id/vote',
    summary: 'Vote, once, while the poll is open',
    body: z.object({
      optionIndex: z.int().min(0),
      revision: z.int().optional().describe(SEEN_REVISION),
    }),
    reply: poll,
  }),
  answers: route({
    method: 'GET',
    path: '/polls/:id/answers',
    summary: "A question's answers, newest first",
    query: pageQuery,
    reply: pageOf(answer),
  }),
  answer: route({
    method: 'POST',
    path: '/polls/:id/answers',
    summary: 'Answer a question',
    body: z.object({ text: text(MAX_ANSWER_LENGTH), ...draftFields }),
    reply: answer,
  }),
  removeAnswer: route({
    method: 'DELETE',
    path: '/polls/answers/:id',
    summary: 'Delete my answer',
    reply: empty,
  }),
};
