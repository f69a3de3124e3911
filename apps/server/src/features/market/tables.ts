import type { Listing } from '@lcs/contracts/api/market';
import type { Generated } from 'kysely';
import type { PostColumns } from '../../core/moderation/public';

declare module '../../platform/database/tables' {
  interface Tables {
    listings: PostColumns &
      Pick<Listing, 'sellerId' | 'city' | 'category' | 'condition' | 'price' | 'originalPrice'> & {
        clientId: string | null;
        /** Media ids. */
        photos: string[];
        /** `removed` is the seller's own doing; an operator's is in `visibility`. */
        status: Generated<Listing['status']>;
      };
  }
}

export const LISTINGS = { table: 'listings', author: 'sellerId' } as const;
