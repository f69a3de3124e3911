import { z } from 'zod';
import { empty, moment, money, newPin, pin } from '../fields';
import { route } from '../route';

export const wallet = z.object({
  balance: money,
  giftBalance: money,
  frozen: z.boolean(),
  frozenUntil: moment.nullable(),
  dailyLimit: money,
  spentToday: money,
  hasPin: z.boolean(),
});
export type Wallet = z.infer<typeof wallet>;

export const securityRoutes = {
  setPin: route({
    method: 'PUT',
    path: '/wallet/pin',
    summary: 'Set the PIN, or change it with the current one',
    allowClosing: true,
    body: z.object({ pin: newPin, currentPin: pin.optional() }),
    reply: empty,
  }),
};
