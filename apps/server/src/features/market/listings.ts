import { marketRoutes, type Listing } from '@lcs/contracts/api/market';
import type { Person } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import { discountPercent } from '@lcs/contracts/rules/discount';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { findUser, isBannedIn, personIn } from '../../core/identity/public';
import { PHOTO_FILE, publicUrl, signedUrl, THUMBNAIL_FILE } from '../../core/media/public';
import { liveFor, PUBLISHING_LIMIT, visibleTo, type Posts } from '../../core/moderation/public';
import { mapPage, matchesSearch, paginate } from '../../platform/database/queries';
import { paginateBy } from '../../platform/database/ranked';
import type { Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';

type ListingRow = Selectable<Tables['listings']> & { seller: Person; isSellerBanned: boolean };

export function addListings(context: Context, posts: Posts<'listings'>): void {
  const { http, db } = context;
  const listings = db
    .selectFrom('listings')
    .selectAll()
    .select(personIn('listings.sellerId').as('seller'))
    .select(isBannedIn('listings.sellerId').as('isSellerBanned'))
    .where('status', '!=', 'removed');

  function toListing(row: ListingRow): WithDates<Listing> {
    // Only its seller is ever sent a listing that others cannot see.
    const isPublic = row.visibility === 'live' && !row.isSellerBanned;
    const urlOf = (id: string, name: string): string =>
      isPublic ? publicUrl(id, name) : signedUrl(context, id, name);
    return {
      ...row,
      status: row.visibility === 'removed' ? 'removed' : row.status,
      discountPercent: discountPercent(row.price, row.originalPrice),
      photos: row.photos.map((id) => urlOf(id, PHOTO_FILE)),
      photoIds: row.photos,
      thumbnails: row.photos.map((id) => urlOf(id, THUMBNAIL_FILE)),
    };
  }

  function findListing(viewerId: string, id: string): Promise<WithDates<Listing>> {
    return listings
      .where('id', '=', id)
      .where(visibleTo(viewerId, 'listings', 'sellerId'))
      .executeTakeFirstOrThrow(notFound)
      .then(toListing);
  }

  http.handle(marketRoutes.list, async ({ viewer, query }) => {
    const { filter, category, minPrice, maxPrice, sort, q } = query;
    const city = query.city ?? (await findUser(db, viewer.id)).city;
    if (!city) return { items: [], nextCursor: null };
    const condition = filter === 'discounts' ? undefined : filter;
    let active = listings
      .where((eb) => eb.and({ status: 'active', city, condition, category }))
      .where(liveFor(viewer.id, 'listings', 'sellerId'))
      .where(matchesSearch('listings', 'search', q));
    if (filter === 'discounts') active = active.where('originalPrice', 'is not', null);
    if (minPrice !== undefined) active = active.where('price', '>=', minPrice);
    if (maxPrice !== undefined) active = active.where('price', '<=', maxPrice);
    const direction = sort === 'cheapest' ? 'asc' : 'desc';
    const page =
      sort === 'newest'
        ? paginate(active, query)
        : paginateBy(active, query, { column: 'price', direction });
    return mapPage(await page, toListing);
  });

  http.handle(marketRoutes.mine, async ({ viewer, query }) =>
    mapPage(await paginate(listings.where('sellerId', '=', viewer.id), query), toListing),
  );

  http.handle(marketRoutes.one, ({ viewer, params }) => findListing(viewer.id, params.id));

  http.handle(
    marketRoutes.create,
    async ({ viewer, body }) =>
      findListing(viewer.id, await posts.publish({ ...body, sellerId: viewer.id })),
    PUBLISHING_LIMIT,
  );

  http.handle(
    marketRoutes.edit,
    async ({ viewer, params: { id }, body }) => {
      await posts.edit(viewer.id, id, body);
      return findListing(viewer.id, id);
    },
    PUBLISHING_LIMIT,
  );

  http.handle(marketRoutes.markSold, async ({ viewer, params: { id } }) => {
    await posts.end(viewer.id, id, { status: 'sold' });
    return findListing(viewer.id, id);
  });

  http.handle(marketRoutes.relist, async ({ viewer, params: { id } }) => {
    await posts.edit(viewer.id, id, { status: 'active' });
    return findListing(viewer.id, id);
  });

  http.handle(marketRoutes.remove, ({ viewer, params }) => posts.withdraw(viewer.id, params.id));
}
