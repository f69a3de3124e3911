import { z } from 'zod';
import { code, empty, moment } from '../fields';
import { route } from '../route';

export const STAFF_SHIFT_HOURS = 12;

export const authenticatorRoutes = {
  powers: route({
    method: 'GET',
    path: '/staff/powers',
    summary: "Answers if this session has an operator's powers now",
    reply: empty,
  }),
  confirm: route({
    method: 'POST',
    path: '/auth/authenticator',
    summary: `In production, give an operator's session its powers for ${STAFF_SHIFT_HOURS} hours, by a TOTP code`,
    body: z.object({ code }),
    reply: z.object({ staffUntil: moment }),
  }),
};
