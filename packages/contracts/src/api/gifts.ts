import { z } from 'zod';
import { amount, id, moment, money, pageOf, pageQuery, person, pinFields } from '../fields';
import { route } from '../route';
import { phrase } from './staff';
import { MAX_GIFT_QUANTITY, partsToRate, rateToParts } from '../rules/gifts';
import { typedPhrase } from './fundingFields';

export const GIFT_DRAWINGS = [
  'jasmine',
  'olive',
  'tea',
  'palm',
  'lantern',
  'camel',
  'arch',
  'castle',
  'parcel',
] as const;
export type GiftDrawing = (typeof GIFT_DRAWINGS)[number];

export const gift = z.object({
  id,
  name: phrase,
  drawing: z.enum(GIFT_DRAWINGS),
  price: money,
  cashable: z.boolean(),
  cashRate: z.number(),
  earned: money.describe("What it adds to the recipient's gift balance."),
  isOffered: z.boolean(),
});
export type Gift = z.infer<typeof gift>;

export const giftSend = z.object({
  id: id.describe("Also its transaction's id."),
  giftId: id,
  fromId: id,
  toId: id,
  from: person,
  to: person,
  name: phrase.describe('As it was called when it was sent.'),
  context: z.string(),
  quantity: z.int(),
  price: money.describe('Of one gift.'),
  cashRate: z.number(),
  earned: money.describe('For the whole quantity.'),
  createdAt: moment,
});
export type GiftSend = z.infer<typeof giftSend>;

export const giftDraft = z
  .object({
    name: typedPhrase(40),
    price: amount,
    cashable: z.boolean(),
    cashRate: z
      .number()
      .refine((rate) => rate >= 0 && rate <= 1, 'rate_malformed')
      .refine((rate) => partsToRate(rateToParts(rate)) === rate, 'rate_malformed')
      .default(0),
    drawing: z.enum(GIFT_DRAWINGS).default('parcel'),
    isOffered: z.boolean().default(true),
  })
  .refine(({ cashable, cashRate }) => !cashable || cashRate > 0, {
    path: ['cashRate'],
    message: 'rate_missing',
  });

/** `profile`, or a kind of place and its id, such as `video:ID`. */
export const giftContext = z.string().regex(/^[a-z]{1,20}(?::[\w-]{1,64})?$/);

export const giftRoutes = {
  catalogue: route({
    method: 'GET',
    path: '/gifts',
    summary: 'The gifts on offer',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(gift),
  }),
  one: route({
    method: 'GET',
    path: '/gifts/:id',
    summary: 'One gift of the catalogue, on offer or not',
    allowClosing: true,
    reply: gift,
  }),
  send: route({
    method: 'POST',
    path: '/gifts',
    summary: 'Send a gift, paid from my balance',
    isPayment: true,
    body: z.object({
      giftId: id,
      toId: id,
      context: giftContext,
      quantity: z.int().min(1).max(MAX_GIFT_QUANTITY).optional().describe('One, if left out.'),
      price: amount.optional().describe('The price that was shown. Any other is refused.'),
      earned: money.optional().describe("Likewise, the recipient's share that was shown."),
      ...pinFields,
    }),
    reply: giftSend,
  }),
  mine: route({
    method: 'GET',
    path: '/wallet/gifts',
    summary: 'The gifts that I received or sent, newest first',
    allowClosing: true,
    query: pageQuery.extend({ side: z.enum(['received', 'sent']).default('received') }),
    reply: pageOf(giftSend),
  }),
  sent: route({
    method: 'GET',
    path: '/wallet/gifts/:id',
    summary: 'One gift that I sent or received',
    allowClosing: true,
    reply: giftSend,
  }),
  all: route({
    method: 'GET',
    path: '/staff/gifts',
    desks: ['finance'],
    summary: 'The whole catalogue, with the gifts no longer on offer',
    query: pageQuery,
    reply: pageOf(gift),
  }),
  add: route({
    method: 'POST',
    path: '/staff/gifts',
    desks: ['finance'],
    summary: 'Add a gift to the catalogue',
    body: giftDraft,
    reply: gift,
  }),
  change: route({
    method: 'PUT',
    path: '/staff/gifts/:id',
    desks: ['finance'],
    summary:
      'Change a gift, or take it off offer. Gifts already sent keep their name, price and rate',
    body: giftDraft,
    reply: gift,
  }),
};
