import type { Listing } from '@lcs/contracts/api/market';
import type { Generated } from 'kysely';
import type { PostColumns } from '../../core/moderation/public';

declare module '../../platform/database/tables' {
  interface Tables {
    listings: PostColumns &
      Pick<Listing, 'sellerId' | 'city' | 'category' | 'condition' | 'price' | 'originalPrice'> & {
        /** Media ids. */
        photos: string[];
        /** Those that an edit dropped while the listing was reported. */
        droppedPhotos: Generated<string[]>;
        /** `removed` is the seller's own doing; an operator's is in `visibility`. */
        status: Generated<Listing['status']>;
      };
  }
}
