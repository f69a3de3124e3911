import { z } from 'zod';
import { empty, id, pageOf, pageQuery, phone, text } from '../fields';
import { route } from '../route';
import { MAX_NAME_LENGTH, newName } from './identity';
import { nationalNumber } from './security';
import { staffReason } from './staff';

export const MAX_RESERVED_NAMES = 500;
const MIN_RESERVED_LENGTH = 3;

const desks = ['support'] as const;
const namesDesks = ['support', 'moderation'] as const;
const proposed = z.object({ approvalId: id.describe('Nothing changes until this is approved.') });

const reservedName = z.object({ id, phrase: z.string() });

/** What staff do for someone who cannot do it alone. */
export const accountCareRoutes = {
  endSessions: route({
    method: 'POST',
    path: '/staff/users/:id/end-sessions',
    desks,
    summary: "End all of a user's sessions, and cancel a new PIN that is waiting",
    body: staffReason,
    reply: empty,
  }),
  moveNumber: route({
    method: 'POST',
    path: '/staff/users/:id/phone',
    desks,
    summary: 'Propose moving a verified user who lost their number to a new one',
    body: staffReason.extend({ phone, nationalNumber }),
    reply: proposed,
  }),
  correctName: route({
    method: 'POST',
    path: '/staff/users/:id/name',
    desks,
    summary: "Propose correcting a verified user's name",
    body: staffReason.extend({ name: newName }),
    reply: proposed,
  }),
  reservedNames: route({
    method: 'GET',
    path: '/staff/reserved-names',
    desks: namesDesks,
    summary: "The phrases that no citizen's new name may hold",
    query: pageQuery,
    reply: pageOf(reservedName),
  }),
  reserveName: route({
    method: 'POST',
    path: '/staff/reserved-names',
    desks: namesDesks,
    summary: 'Reserve a phrase. Names that are already stored stay',
    body: z.object({ phrase: text(MAX_NAME_LENGTH, MIN_RESERVED_LENGTH) }),
    reply: empty,
  }),
  releaseName: route({
    method: 'DELETE',
    path: '/staff/reserved-names/:id',
    desks: namesDesks,
    summary: 'Let names hold this phrase again',
    reply: empty,
  }),
};
