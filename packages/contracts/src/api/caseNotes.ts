import { z } from 'zod';
import { empty, id, pageOf, pageQuery, person } from '../fields';
import { route } from '../route';
import { staffNote, userFileRoutes } from './userFile';

const note = userFileRoutes.addNote.body;

export const caseNoteRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/moderation/cases/:id/notes',
    desks: ['moderation'],
    summary: "Moderators' private notes on this case and its author's others, newest first",
    query: pageQuery,
    reply: pageOf(staffNote),
  }),
  add: route({
    method: 'POST',
    path: '/staff/moderation/cases/:id/notes',
    desks: ['moderation'],
    summary: "Write a note that only staff see. It also joins the author's file",
    body: note,
    reply: staffNote,
  }),
  pass: route({
    method: 'POST',
    path: '/staff/moderation/cases/:id/pass',
    desks: ['moderation'],
    summary: 'Pass an open case, with a note, to one colleague or to any',
    body: note.extend({ toId: id.optional() }),
    reply: empty,
  }),
  colleagues: route({
    method: 'GET',
    path: '/staff/moderation/colleagues',
    desks: ['moderation'],
    summary: 'The other operators of the moderation desk',
    reply: z.object({ colleagues: z.array(person) }),
  }),
};
