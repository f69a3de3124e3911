import { z } from 'zod';
import { empty, id, moment, pageOf, pageQuery, pinFields } from '../fields';
import { route } from '../route';

export const SESSION_IDLE_DAYS = 90;

/** The `reason` of a 401, when the server still knows the session. */
export const SESSION_ENDINGS = ['expired', 'other_device', 'pin_reset', 'staff', 'closed'] as const;
export type SessionEnding = (typeof SESSION_ENDINGS)[number];

export const session = z.object({
  id,
  deviceName: z.string(),
  isCurrent: z.boolean(),
  isLocked: z.boolean().describe('Its PIN has not been entered, so it sees nothing.'),
  frozeWallet: z.boolean().describe('Its wrong PINs locked the PIN, so ending it needs none.'),
  createdAt: moment,
  lastSeenAt: moment,
});
export type Session = z.infer<typeof session>;

export const sessionRoutes = {
  list: route({
    method: 'GET',
    path: '/me/sessions',
    summary: 'Where I am signed in, newest first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(session),
  }),
  end: route({
    method: 'POST',
    path: '/me/sessions/:id/end',
    summary: 'End one of my sessions, with the PIN once one is set',
    allowClosing: true,
    body: z.object(pinFields),
    reply: empty,
  }),
  endOthers: route({
    method: 'POST',
    path: '/me/sessions/end-others',
    summary: 'End every session but this one, with the PIN once one is set',
    allowClosing: true,
    body: z.object(pinFields),
    reply: empty,
  }),
};
