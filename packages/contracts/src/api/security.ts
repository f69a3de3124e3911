import { z } from 'zod';
import { code, digits, empty, id, moment, money, newPin, pin, pinFields } from '../fields';
import { route } from '../route';
import { birthYearIn } from '../rules/age';

export const NATIONAL_NUMBER_LENGTH = 12;
export const nationalNumber = digits(NATIONAL_NUMBER_LENGTH, 'national_number_malformed');
/** One that is being sent for verification. Numbers on record are matched as they stand. */
export const newNationalNumber = nationalNumber.refine(birthYearIn, 'national_number_impossible');

/** While one of these lasts, no PIN is checked at all. */
export const PIN_LOCKS = ['reset_hold', 'needs_reset', 'wrong_pins'] as const;
export type PinLock = (typeof PIN_LOCKS)[number];
/** The others stop payments only. `disputed` is an older session's, made while a new PIN waited. */
export const freezeReason = z.enum(['staff', 'disputed', 'owner', ...PIN_LOCKS]);
export type FreezeReason = z.infer<typeof freezeReason>;

export const wallet = z.object({
  balance: money,
  giftBalance: money,
  frozen: z.boolean().describe('No money can leave. Money still comes in.'),
  frozenUntil: moment.nullable().describe('Null for a freeze that does not end by itself.'),
  freezes: z.array(freezeReason).describe('Every reason why it is frozen.'),
  pinLockSec: z.int().nullable().describe('Seconds until the PIN is checked again.'),
  triesLeft: z.int(),
  dailyLimit: money,
  spentToday: money,
  hasPin: z.boolean(),
});
export type Wallet = z.infer<typeof wallet>;

export const attemptField = {
  attemptId: id
    .optional()
    .describe('A new UUID. Sent again after a lost reply, it returns the first result.'),
};

/** The id of a code that was sent, and the code as it was typed. */
export const codeFields = { id, code, ...attemptField };
export const sentCode = z.object({ id });

export const securityRoutes = {
  setPin: route({
    method: 'PUT',
    path: '/wallet/pin',
    summary:
      'Set the PIN, or change it with the current one. A first PIN waits like a reset if the wallet held money before this session',
    allowClosing: true,
    body: z.object({ pin: newPin, currentPin: pin.optional(), ...attemptField }),
    reply: empty,
  }),
  pinProof: route({
    method: 'POST',
    path: '/wallet/pin/proof',
    summary: 'Trade the PIN for a keyed hash that works in this session until the PIN changes',
    allowClosing: true,
    body: z.object({ pin }),
    reply: z.object({ pinProof: z.string() }),
  }),
  requestResetCode: route({
    method: 'POST',
    path: '/wallet/pin/reset/code',
    summary: 'Send my phone the code that resets a forgotten PIN',
    allowClosing: true,
    allowLocked: true,
    reply: sentCode.extend({ needsNationalNumber: z.boolean() }),
  }),
  resetPin: route({
    method: 'POST',
    path: '/wallet/pin/reset',
    summary: 'Replace a forgotten PIN. The new one works only after a hold',
    allowClosing: true,
    allowLocked: true,
    body: z.object({
      ...codeFields,
      pin: newPin,
      nationalNumber: nationalNumber.optional().describe('Needed from a verified user.'),
    }),
    reply: empty,
  }),
  cancelReset: route({
    method: 'POST',
    path: '/wallet/pin/reset/cancel',
    summary: 'Cancel a PIN reset during its hold, with the old PIN',
    allowClosing: true,
    allowLocked: true,
    body: z.object({ ...pinFields, ...attemptField }),
    reply: empty,
  }),
  freeze: route({
    method: 'POST',
    path: '/wallet/freeze',
    isUrgent: true,
    summary: 'Freeze my own wallet',
    allowClosing: true,
    allowLocked: true,
    reply: empty,
  }),
  requestUnfreezeCode: route({
    method: 'POST',
    path: '/wallet/unfreeze/code',
    summary: 'Send my phone the code that lifts my own freeze',
    allowClosing: true,
    reply: sentCode,
  }),
  unfreeze: route({
    method: 'POST',
    path: '/wallet/unfreeze',
    summary: 'Lift my own freeze, with the PIN and a code',
    allowClosing: true,
    body: z.object({ ...codeFields, ...pinFields }),
    reply: empty,
  }),
};
