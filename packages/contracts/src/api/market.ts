import { z } from 'zod';
import {
  amount,
  cityId,
  empty,
  id,
  money,
  optionalTyped,
  pageOf,
  pageQuery,
  person,
  searchQuery,
  text,
  typedAmount,
} from '../fields';
import { route } from '../route';
import { discountPercent } from '../rules/discount';
import { clientId, MAX_DESCRIPTION_LENGTH, post, postText } from './posts';

export const MAX_LISTING_PHOTOS = 6;

export const listingCategory = z.enum([
  'electronics',
  'vehicles',
  'furniture',
  'appliances',
  'clothing',
  'food',
  'books',
  'other',
]);
export type ListingCategory = z.infer<typeof listingCategory>;
export const listingCondition = z.enum(['new', 'used']);
export type ListingCondition = z.infer<typeof listingCondition>;
export const listingFilter = z.enum([...listingCondition.options, 'discounts']);
export type ListingFilter = z.infer<typeof listingFilter>;

export const listing = post.extend({
  sellerId: id,
  seller: person,
  city: cityId,
  category: listingCategory,
  condition: listingCondition,
  price: money,
  originalPrice: money.nullable(),
  discountPercent: z.int().nullable(),
  photos: z.array(z.string()).describe('URLs, in the order that the seller gave.'),
  thumbnails: z.array(z.string()).describe('The same photos, small.'),
  status: z.enum(['active', 'sold', 'removed']),
});
export type Listing = z.infer<typeof listing>;

const discountIsReal = z.refine<{ price: number; originalPrice?: number | null }>(
  ({ price, originalPrice }) => !originalPrice || discountPercent(price, originalPrice) !== null,
  { path: ['originalPrice'], message: 'discount_not_lower' },
);

const listingFields = postText.extend({
  description: text(MAX_DESCRIPTION_LENGTH, 0).default(''),
  city: cityId,
  category: listingCategory,
  condition: listingCondition,
});

/** Its photos are still files on the phone. */
export const listingForm = listingFields
  .extend({
    price: typedAmount,
    originalPrice: optionalTyped(typedAmount),
    photos: z.array(z.string()).max(MAX_LISTING_PHOTOS),
  })
  .check(discountIsReal);
export type ListingDraft = z.output<typeof listingForm>;

export const marketRoutes = {
  list: route({
    method: 'GET',
    path: '/listings',
    summary: "One city's active listings, newest first. Without `city`, the caller's own",
    query: searchQuery.extend({ city: cityId.optional(), filter: listingFilter.optional() }),
    reply: pageOf(listing),
  }),
  mine: route({
    method: 'GET',
    path: '/listings/mine',
    summary: 'My listings, in every city',
    query: pageQuery,
    reply: pageOf(listing),
  }),
  one: route({ method: 'GET', path: '/listings/:id', summary: 'One listing', reply: listing }),
  create: route({
    method: 'POST',
    path: '/listings',
    summary: 'List something for sale',
    body: listingFields
      .extend({
        price: amount,
        originalPrice: amount.nullish(),
        photos: z.array(id).max(MAX_LISTING_PHOTOS).default([]),
        clientId,
      })
      .check(discountIsReal),
    reply: listing,
  }),
  markSold: route({
    method: 'POST',
    path: '/listings/:id/sold',
    summary: 'Mark my listing as sold',
    reply: listing,
  }),
  remove: route({
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Take my listing down',
    reply: empty,
  }),
};
