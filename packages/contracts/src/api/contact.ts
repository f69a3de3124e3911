import { z } from 'zod';
import { email, phone, pinFields } from '../fields';
import { route } from '../route';
import { user } from './identity';
import { codeFields, sentCode } from './security';

const confirmation = z.object({ ...codeFields, ...pinFields });

/** The two ways into an account. Changing either needs the PIN, once one is set. */
export const contactRoutes = {
  requestPhoneCode: route({
    method: 'POST',
    path: '/me/phone/code',
    summary: 'Send a code to the number that I want to move to',
    body: z.object({ phone }),
    reply: sentCode,
  }),
  changePhone: route({
    method: 'PUT',
    path: '/me/phone',
    summary: 'Move my account to the number that got this code',
    body: confirmation,
    reply: user,
  }),
  requestEmailCode: route({
    method: 'POST',
    path: '/me/email/code',
    summary: 'Send a code to the e-mail address that I want to link',
    body: z.object({ email }),
    reply: sentCode,
  }),
  linkEmail: route({
    method: 'PUT',
    path: '/me/email',
    summary: 'Link the address that got this code, in place of any earlier one',
    body: confirmation,
    reply: user,
  }),
  removeEmail: route({
    method: 'POST',
    path: '/me/email/remove',
    summary: 'Stop signing in by e-mail',
    body: z.object(pinFields),
    reply: user,
  }),
};
