import { z } from 'zod';
import { empty, id, moment, money, pageOf, pageQuery, pinFields } from '../fields';
import { route } from '../route';
import { askedAmount, transaction, transferDetails } from './wallet';

export const REQUEST_LIFE_DAYS = 7;

export const paymentRequest = z.object({
  id,
  isMine: z.boolean().describe('True when the caller is the one asking.'),
  askerId: id,
  name: z.string().describe("The other person's. The asker sees it masked until it is paid."),
  amount: money,
  note: z.string().nullable(),
  status: z.enum(['pending', 'paid', 'declined', 'cancelled', 'expired']),
  transactionId: id.nullable(),
  createdAt: moment,
  expiresAt: moment,
});
export type PaymentRequest = z.infer<typeof paymentRequest>;

export const paymentRequestRoutes = {
  list: route({
    method: 'GET',
    path: '/wallet/requests',
    summary: 'Requests for money that I received or sent, newest first',
    query: pageQuery.extend({ box: z.enum(['received', 'sent']).default('received') }),
    reply: pageOf(paymentRequest),
  }),
  create: route({
    method: 'POST',
    path: '/wallet/requests',
    summary: 'Ask someone for an amount',
    body: transferDetails.extend({ amount: askedAmount }),
    reply: paymentRequest,
  }),
  pay: route({
    method: 'POST',
    path: '/wallet/requests/:id/pay',
    summary: 'Pay a request that I received',
    isPayment: true,
    body: z.object(pinFields),
    reply: transaction,
  }),
  decline: route({
    method: 'POST',
    path: '/wallet/requests/:id/decline',
    summary: 'Decline a request that I received',
    reply: empty,
  }),
  cancel: route({
    method: 'POST',
    path: '/wallet/requests/:id/cancel',
    summary: 'Take back a request that I sent',
    reply: empty,
  }),
};
