import { z } from 'zod';
import { cityId, code, day, email, empty, id, moment, phone, pin, text } from '../fields';
import { route } from '../route';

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

export const profile = z.object({
  name: text(60),
  city: cityId,
  birthDate: day,
  interests: z.array(text(30)).max(20),
});

export const accountRoutes = {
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
      deviceName: text(80).optional(),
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
    summary: 'Change my profile',
    body: profile.partial(),
    reply: user,
  }),
};
