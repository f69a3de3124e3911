import { z } from 'zod';
import { cityId, code, day, email, empty, id, moment, phone, pin, text } from '../fields';
import { LANGUAGES } from '../messages/phrase';
import { route } from '../route';
import { nameFault, tidyName } from '../rules/names';
import { attemptField, PIN_LOCKS, sentCode } from './security';

export const INTERESTS = [
  'sports',
  'reading',
  'technology',
  'business',
  'volunteering',
  'arts',
  'cooking',
  'farming',
  'health',
  'travel',
  'religion',
  'education',
] as const;
export const interest = z.enum(INTERESTS);
export type Interest = z.infer<typeof interest>;

export const user = z.object({
  id,
  phone: z.string(),
  email: z.string().nullable(),
  name: z.string().describe('Empty until the profile is set up.'),
  city: cityId.nullable(),
  birthDate: z.iso.date().nullable(),
  interests: z.array(z.string()),
  role: z.enum(['citizen', 'business', 'driver', 'operator']),
  kycStatus: z.enum(['none', 'pending', 'verified']),
  status: z.enum(['active', 'closing', 'deleted']),
  walletNumber: z.string(),
  createdAt: moment,
  deletedAt: moment.nullable(),
});
export type User = z.infer<typeof user>;

/** What staff compare with the document. */
export const IDENTITY_FIELDS = ['name', 'birthDate'] as const;

/** A verified badge beside a name that could still change would vouch for anyone. */
export function isIdentityLocked(
  account: Pick<User, 'kycStatus' | (typeof IDENTITY_FIELDS)[number]>,
  field: (typeof IDENTITY_FIELDS)[number],
): boolean {
  return account.kycStatus !== 'none' && Boolean(account[field]);
}

export const MAX_DEVICE_NAME = 80;
export const EARLIEST_BIRTH_DATE = '1900-01-01';

/** The day that the terms and the privacy page last changed. */
export const TERMS_VERSION = '2027-01-10';

export const MAX_NAME_LENGTH = 60;
const anyName = z.string().overwrite(tidyName).pipe(text(MAX_NAME_LENGTH));

/** A name that is being chosen. One that is already stored is not held to these rules. */
export const newName = anyName.superRefine((name, context) => {
  const message = nameFault(name);
  if (message) context.addIssue({ code: 'custom', message });
});

export const profile = z.object({
  name: anyName,
  city: cityId,
  birthDate: day.refine((date) => date >= EARLIEST_BIRTH_DATE),
  interests: z.array(text(30)).max(20),
});

/** All that a locked session may know. */
export const sessionLock = z.object({
  locked: z.boolean(),
  triesLeft: z.int(),
  pinLock: z
    .enum(PIN_LOCKS)
    .exclude(['reset_hold'])
    .nullable()
    .describe('Why no PIN is tried now.'),
  pinLockSec: z.int().nullable(),
  resetWaitSec: z.int().nullable().describe('Seconds until a new PIN works, if one waits.'),
  isOwnReset: z.boolean().describe('This session asked for it, so it will outlast the wait.'),
});
export type SessionLock = z.infer<typeof sessionLock>;

export const identityRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Send a one-time code to a Libyan mobile or an e-mail address',
    isPublic: true,
    body: z
      .object({
        phone: phone.optional(),
        email: email.optional(),
        deviceId: id
          .optional()
          .describe(
            'A random id that the device keeps. One that has signed in before has its own limits.',
          ),
        language: z.enum(LANGUAGES).default('ar'),
      })
      .refine((body) => !body.phone !== !body.email, { path: ['phone'], message: 'required' }),
    reply: sentCode.extend({
      isForAccountsOnly: z
        .literal(true)
        .optional()
        .describe('Codes are scarce for now, so one was sent only if this has an account.'),
    }),
  }),
  verify: route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a code for a session. A new e-mail address gets a linkId instead',
    isPublic: true,
    body: z.object({
      id,
      code,
      linkId: id.optional(),
      pin: pin.optional().describe('Needed to link an e-mail to an account that has a PIN.'),
      deviceName: text(MAX_DEVICE_NAME).optional(),
      ...attemptField,
    }),
    reply: z.union([
      z.object({
        token: z.string(),
        locked: z.boolean().describe('Until the PIN is entered, `user` holds only `id`.'),
        user: z.union([user, z.object({ id })]),
      }),
      z.object({ linkId: id }),
    ]),
  }),
  unlock: route({
    method: 'POST',
    path: '/auth/unlock',
    summary: 'Unlock this session with the PIN',
    allowClosing: true,
    allowLocked: true,
    body: z.object({ pin }),
    reply: user,
  }),
  lock: route({
    method: 'GET',
    path: '/auth/lock',
    summary: 'Whether this session is locked, and what stands in the way of unlocking it',
    allowClosing: true,
    allowLocked: true,
    reply: sessionLock,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    allowClosing: true,
    allowLocked: true,
    reply: empty,
  }),
  me: route({ method: 'GET', path: '/me', summary: 'My account', allowClosing: true, reply: user }),
  updateMe: route({
    method: 'PATCH',
    path: '/me',
    summary:
      'Change my profile, which accepts the terms. The name and birth date are fixed once sent for verification',
    body: profile.partial(),
    reply: user,
  }),
};
