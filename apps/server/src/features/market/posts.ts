import { links } from '@lcs/contracts/links';
import { invalid } from '@lcs/contracts/refusal';
import { difference, uniq } from 'es-toolkit';
import type { Context } from '../../context';
import { attachMedia, deleteMedia, setMediaPublic } from '../../core/media/public';
import { isEvidence, registerPosts, wordsOf, type Posts } from '../../core/moderation/public';

/** Enough for several whole sets. The first are kept, since those are the ones that were reported. */
const MAX_DROPPED_PHOTOS = 24;

export function registerListings(context: Context): Posts<'listings'> {
  return registerPosts(context, {
    targetType: 'listing',
    table: 'listings',
    author: 'sellerId',
    text: wordsOf,
    isSearched: true,
    link: ({ id }) => links.listing(id),
    mediaIds: ({ photos }) => photos,
    droppedMediaIds: ({ droppedPhotos }) => droppedPhotos,
    isWithdrawn: ({ status }) => status === 'removed',

    async prepare(trx, { id, sellerId, price, originalPrice, photos }, before) {
      if (originalPrice && originalPrice <= price)
        throw invalid('originalPrice', 'discount_not_lower');
      if (uniq(photos).length < photos.length) throw invalid('photos', 'upload_missing');
      await attachMedia(trx, {
        ownerId: sellerId,
        purpose: 'listing',
        ids: difference(photos, before?.photos ?? []),
        field: 'photos',
        isPublic: before?.visibility !== 'hidden',
      });
      if (!before) return undefined;

      const dropped = [...before.droppedPhotos, ...difference(before.photos, photos)];
      const isReported = await isEvidence(trx, sellerId, links.listing(id));
      const kept = isReported ? dropped.slice(0, MAX_DROPPED_PHOTOS) : [];
      await setMediaPublic(trx, kept, false);
      await deleteMedia(context.clock, trx, difference(dropped, kept));
      return { droppedPhotos: kept };
    },

    // The row and its photos stay, out of sight, for any report about them.
    async onWithdrawal(trx, { photos }) {
      await setMediaPublic(trx, photos, false);
      return { status: 'removed' };
    },
  });
}
