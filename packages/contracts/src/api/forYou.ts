import { z } from 'zod';
import { empty, pageOf, pageQuery, person } from '../fields';
import { route } from '../route';

/** What a viewer was shown is forgotten after this long. */
export const HISTORY_DAYS = 90;

/** How a viewer steers the ranked feed. */
export const forYouRoutes = {
  dismiss: route({
    method: 'PUT',
    path: '/videos/:id/dismissal',
    summary: 'Say that a video does not interest me, or take that back',
    body: z.object({ isDismissed: z.boolean() }),
    reply: empty,
  }),
  mute: route({
    method: 'PUT',
    path: '/creators/:id/mute',
    summary: "Keep a creator's videos out of my feeds, or let them back. They are not told",
    body: z.object({ isMuted: z.boolean() }),
    reply: empty,
  }),
  muted: route({
    method: 'GET',
    path: '/creators/muted',
    summary: 'The creators I have muted',
    query: pageQuery,
    reply: pageOf(person),
  }),
  clearHistory: route({
    method: 'DELETE',
    path: '/videos/history',
    summary: 'Forget what I have watched, and what did not interest me',
    reply: empty,
  }),
};
