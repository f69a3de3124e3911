import { z } from 'zod';
import { empty, id, moment, person, pinFields } from '../fields';
import { route } from '../route';
import { attemptField, newNationalNumber } from './security';
import { countedPageOf, countedQuery, dayRange, staffReason } from './staff';

export const VERIFICATION_STATUSES = ['pending', 'verified', 'rejected'] as const;
const status = z.enum(VERIFICATION_STATUSES);
export type VerificationStatus = z.infer<typeof status>;

export const verification = z.object({
  status: z.enum(['none', ...VERIFICATION_STATUSES]),
  reason: z.string().nullable().describe('Why it was refused.'),
  sentAt: moment.nullable(),
});
export type Verification = z.infer<typeof verification>;

export const verificationCase = z.object({
  id,
  status,
  user: person.extend({ birthDate: z.iso.date().nullable() }),
  nationalNumber: z.string(),
  isYearDifferent: z.boolean().describe("The number's year of birth is not the profile's."),
  isNumberTaken: z.boolean().describe('Another account is verified with this number.'),
  documentUrl: z.string().nullable().describe('Signed. Null once a refusal has erased it.'),
  selfieUrl: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: moment,
});
export type VerificationCase = z.infer<typeof verificationCase>;

export const verificationRoutes = {
  mine: route({
    method: 'GET',
    path: '/me/verification',
    summary: 'Where my latest request for verification stands',
    allowClosing: true,
    reply: verification,
  }),
  submit: route({
    method: 'POST',
    path: '/me/verification',
    summary:
      'Ask to be verified, with the PIN once one is set. The photos are uploads of purpose `document` and `selfie`',
    body: z.object({
      nationalNumber: newNationalNumber,
      document: id,
      selfie: id,
      ...pinFields,
      ...attemptField,
    }),
    reply: verification,
  }),
  queue: route({
    method: 'GET',
    path: '/staff/verifications',
    desks: ['support'],
    summary: 'Requests for verification: waiting ones oldest first, decided ones newest first',
    query: countedQuery.extend({ ...dayRange.shape, status: status.default('pending') }),
    reply: countedPageOf(verificationCase),
  }),
  waiting: route({
    method: 'GET',
    path: '/staff/verifications/waiting',
    desks: ['support'],
    summary: "How many requests wait. It reads nobody's documents",
    query: countedQuery,
    reply: countedPageOf(z.object({ id })),
  }),
  approve: route({
    method: 'POST',
    path: '/staff/verifications/:id/approve',
    desks: ['support'],
    summary: 'Verify the user, which raises their daily limit',
    reply: empty,
  }),
  reject: route({
    method: 'POST',
    path: '/staff/verifications/:id/reject',
    desks: ['support'],
    summary: 'Refuse, with a reason that the user reads, and erase the photos',
    body: staffReason,
    reply: empty,
  }),
};
