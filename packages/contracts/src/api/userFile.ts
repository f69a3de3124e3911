import { z } from 'zod';
import { empty, id, moment, money, pageOf, pageQuery, person, searchQuery, text } from '../fields';
import { route } from '../route';
import { fact, phrase } from './staff';

export const TIMELINE_SECTIONS = [
  'money',
  'sessions',
  'security',
  'disputes',
  'moderation',
  'driving',
  'alerts',
  'staff',
] as const;
export type TimelineSection = (typeof TIMELINE_SECTIONS)[number];

export const timelineEvent = z.object({
  id,
  section: z.enum(TIMELINE_SECTIONS),
  title: phrase,
  status: z.string().optional(),
  facts: z.array(fact),
  createdAt: moment,
});

export const foundRecord = z.object({
  id,
  title: phrase,
  ref: z.string().nullable(),
  amount: money.optional(),
  status: z.string().optional(),
  people: z.array(person),
  page: z.string().optional().describe('The console page that deals with it.'),
  createdAt: moment,
});

export const staffNote = z.object({ id, author: person, text: z.string(), createdAt: moment });

const desks = ['support', 'finance'] as const;

export const userFileRoutes = {
  findRecords: route({
    method: 'GET',
    path: '/staff/records',
    desks,
    summary: 'Whatever has this reference or id: a receipt, a top-up, a cash-out and so on',
    query: searchQuery.pick({ q: true }),
    reply: pageOf(foundRecord),
  }),
  timeline: route({
    method: 'GET',
    path: '/staff/users/:id/timeline',
    desks,
    summary: 'Everything that happened to an account, newest first',
    query: pageQuery.extend({ section: z.enum(TIMELINE_SECTIONS).optional() }),
    reply: pageOf(timelineEvent),
  }),
  notes: route({
    method: 'GET',
    path: '/staff/users/:id/notes',
    desks,
    summary: "Staff's private notes on a user, newest first",
    query: pageQuery,
    reply: pageOf(staffNote),
  }),
  addNote: route({
    method: 'POST',
    path: '/staff/users/:id/notes',
    desks,
    summary: 'Write a note that the user never sees. Sending my last note again adds nothing',
    body: z.object({ text: text(1000) }),
    reply: staffNote,
  }),
  removeNote: route({
    method: 'DELETE',
    path: '/staff/notes/:id',
    desks: [...desks, 'moderation'],
    summary: 'Withdraw a note that I wrote',
    reply: empty,
  }),
};
