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
import { draftFields, MAX_DESCRIPTION_LENGTH, post, postText, rankedCursor } from './posts';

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
export const listingFilter = z.enum([...listingCondition.options, 'discounts']);
export type ListingFilter = z.infer<typeof listingFilter>;

export const listingSort = z.enum(['newest', 'cheapest', 'dearest']);
export type ListingSort = z.infer<typeof listingSort>;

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
  photoIds: z.array(id).describe('The same photos, as an edit names the ones to keep.'),
  thumbnails: z.array(z.string()).describe('The same photos, small.'),
  status: z.enum(['active', 'sold', 'removed']),
});
export type Listing = z.infer<typeof listing>;

const discountIsReal = z.refine<{ price: number; originalPrice?: number | null }>(
  ({ price, originalPrice }) => !originalPrice || discountPercent(price, originalPrice) !== null,
  { path: ['originalPrice'], message: 'discount_not_lower' },
);

const listingFields = postText.extend({
  description: text(MAX_DESCRIPTION_LENGTH, 0),
  city: cityId,
  category: listingCategory,
  condition: listingCondition,
  price: amount,
  originalPrice: amount.nullable(),
  photos: z.array(id).max(MAX_LISTING_PHOTOS),
});

const priceBound = z.coerce.number().pipe(money.min(0)).optional();

export const priceRangeForm = z
  .object({ minPrice: optionalTyped(typedAmount), maxPrice: optionalTyped(typedAmount) })
  .refine(({ minPrice, maxPrice }) => !minPrice || !maxPrice || minPrice <= maxPrice, {
    path: ['maxPrice'],
    message: 'price_order',
  });

/** Its new photos are still files on the phone. */
export const listingForm = listingFields
  .extend({
    price: typedAmount,
    originalPrice: optionalTyped(typedAmount).transform((typed) => typed ?? null),
    photos: z.array(z.string()).max(MAX_LISTING_PHOTOS),
  })
  .check(discountIsReal);

export const marketRoutes = {
  list: route({
    method: 'GET',
    path: '/listings',
    summary: "One city's active listings. Without `city`, the caller's own",
    query: searchQuery
      .extend({
        city: cityId.optional(),
        filter: listingFilter.optional(),
        category: listingCategory.optional(),
        minPrice: priceBound,
        maxPrice: priceBound,
        sort: listingSort.default('newest'),
        cursor: z.union([id, rankedCursor]).optional(),
      })
      .refine(
        ({ sort, cursor }) => !cursor || id.safeParse(cursor).success === (sort === 'newest'),
        {
          path: ['cursor'],
        },
      ),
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
        description: listingFields.shape.description.default(''),
        originalPrice: listingFields.shape.originalPrice.default(null),
        photos: listingFields.shape.photos.default([]),
        ...draftFields,
      })
      .check(discountIsReal),
    reply: listing,
  }),
  edit: route({
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Edit my listing. `photos` holds the ids of those that stay, and of new uploads',
    body: listingFields.partial(),
    reply: listing,
  }),
  markSold: route({
    method: 'POST',
    path: '/listings/:id/sold',
    summary: 'Mark my listing as sold',
    reply: listing,
  }),
  relist: route({
    method: 'POST',
    path: '/listings/:id/relist',
    summary: 'Put my sold listing back on sale',
    reply: listing,
  }),
  remove: route({
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Take my listing down',
    reply: empty,
  }),
};
