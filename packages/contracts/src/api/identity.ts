import { z } from 'zod';
import { cityId, code, day, email, empty, id, moment, phone, pin, text } from '../fields';
import { route } from '../route';
import { cleanName } from '../rules/typedInput';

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

export const profile = z.object({
  name: z.string().overwrite(cleanName).pipe(text(60)),
  city: cityId,
  birthDate: day.refine((date) => date >= EARLIEST_BIRTH_DATE),
  interests: z.array(text(30)).max(20),
});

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
      })
      .refine((body) => !body.phone !== !body.email, { path: ['phone'], message: 'required' }),
    reply: z.object({ id }),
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
    }),
    reply: z.union([z.object({ token: z.string(), user }), z.object({ linkId: id })]),
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    allowClosing: true,
    reply: empty,
  }),
  me: route({ method: 'GET', path: '/me', summary: 'My account', allowClosing: true, reply: user }),
  updateMe: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change my profile. The name and birth date are fixed once sent for verification',
    body: profile.partial(),
    reply: user,
  }),
};
