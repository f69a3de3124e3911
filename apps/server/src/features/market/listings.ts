import { marketRoutes, type Listing } from '@lcs/contracts/api/market';
import type { Person } from '@lcs/contracts/fields';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { discountPercent } from '@lcs/contracts/rules/discount';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { findUser, personIn } from '../../core/identity/public';
import {
  attachMedia,
  PHOTO_FILE,
  publicUrl,
  setMediaPublic,
  signedUrl,
  THUMBNAIL_FILE,
} from '../../core/media/public';
import {
  liveFor,
  PUBLISHING_LIMIT,
  publishPost,
  sentBefore,
  visibleTo,
} from '../../core/moderation/public';
import { mapPage, matchesSearch, paginate } from '../../platform/database/queries';
import type { Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { LISTINGS } from './tables';

type ListingRow = Selectable<Tables['listings']> & { seller: Person };

export function addListings(context: Context): void {
  const { http, db } = context;
  const listings = db
    .selectFrom('listings')
    .selectAll()
    .select(personIn('listings.sellerId').as('seller'))
    .where('status', '!=', 'removed');

  function toListing(row: ListingRow): WithDates<Listing> {
    // Only its seller is ever sent a listing that is not live.
    const urlOf = (id: string, name: string): string =>
      row.visibility === 'live' ? publicUrl(id, name) : signedUrl(context, id, name);
    return {
      ...row,
      status: row.visibility === 'removed' ? 'removed' : row.status,
      discountPercent: discountPercent(row.price, row.originalPrice),
      photos: row.photos.map((id) => urlOf(id, PHOTO_FILE)),
      thumbnails: row.photos.map((id) => urlOf(id, THUMBNAIL_FILE)),
    };
  }

  function findListing(viewerId: string, id: string): Promise<ListingRow> {
    return listings
      .where('id', '=', id)
      .where(visibleTo(viewerId, 'listings', 'sellerId'))
      .executeTakeFirstOrThrow(notFound);
  }

  async function endListing(
    viewerId: string,
    id: string,
    status: 'sold' | 'removed',
  ): Promise<ListingRow> {
    const row = await findListing(viewerId, id);
    if (row.sellerId !== viewerId) throw new Refusal('forbidden');
    await db.transaction().execute(async (trx) => {
      await trx
        .updateTable('listings')
        .set({ status })
        .where('id', '=', id)
        .where('status', '!=', 'removed')
        .execute();
      // The row and its photos stay, out of sight, for any report about them.
      if (status === 'removed') await setMediaPublic(trx, row.photos, false);
    });
    return { ...row, status };
  }

  http.handle(marketRoutes.list, async ({ viewer, query }) => {
    const { filter, q } = query;
    const city = query.city ?? (await findUser(db, viewer.id)).city;
    if (!city) return { items: [], nextCursor: null };
    const condition = filter === 'discounts' ? undefined : filter;
    const active = listings
      .where((eb) => eb.and({ status: 'active', city, condition }))
      .$if(filter === 'discounts', (all) => all.where('originalPrice', 'is not', null))
      .where(liveFor(viewer.id, 'listings', 'sellerId'))
      .where(matchesSearch('listings', 'search', q));
    return mapPage(await paginate(active, query), toListing);
  });

  http.handle(marketRoutes.mine, async ({ viewer, query }) =>
    mapPage(await paginate(listings.where('sellerId', '=', viewer.id), query), toListing),
  );

  http.handle(marketRoutes.one, async ({ viewer, params }) =>
    toListing(await findListing(viewer.id, params.id)),
  );

  http.handle(
    marketRoutes.create,
    async ({ viewer, body }) => {
      const findSent = sentBefore(LISTINGS, viewer.id, body.clientId);
      const draft = { targetType: 'listing', authorId: viewer.id, text: body, findSent } as const;
      const id = await publishPost(context, draft, async (trx, post) => {
        await attachMedia(trx, {
          ownerId: viewer.id,
          purpose: 'listing',
          ids: body.photos,
          field: 'photos',
          isPublic: true,
        });
        await trx
          .insertInto('listings')
          .values({ ...body, ...post, sellerId: viewer.id })
          .execute();
      });
      return toListing(await findListing(viewer.id, id));
    },
    PUBLISHING_LIMIT,
  );

  http.handle(marketRoutes.markSold, async ({ viewer, params }) =>
    toListing(await endListing(viewer.id, params.id, 'sold')),
  );

  http.handle(marketRoutes.remove, async ({ viewer, params }) => {
    await endListing(viewer.id, params.id, 'removed');
    return {};
  });
}
