import { z } from 'zod';
import { code, moment } from '../fields';
import { route } from '../route';
import { DESKS } from '../rules/desks';

export const STAFF_SHIFT_HOURS = 12;

export const authenticatorRoutes = {
  powers: route({
    method: 'GET',
    path: '/staff/powers',
    desks: DESKS,
    summary: 'The desks whose powers this session has now',
    reply: z.object({ desks: z.array(z.enum(DESKS)) }),
  }),
  confirm: route({
    method: 'POST',
    path: '/auth/authenticator',
    summary: `In production, give an operator's session its powers for ${STAFF_SHIFT_HOURS} hours, by a TOTP code`,
    body: z.object({ code }),
    reply: z.object({ staffUntil: moment }),
  }),
};
