import { call } from '@lcs/client/call';
import {
  refresh,
  useAction,
  useListedRecord,
  usePages,
  type Action,
  type PagedQuery,
} from '@lcs/client/queries';
import { marketRoutes, type Listing, type ListingDraft } from '@lcs/contracts/api/market';
import type { QueryOf, Route } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { uploadFiles } from '../media/upload';

const LISTINGS = marketRoutes.list.path;

export function useListings(
  query: Partial<QueryOf<typeof marketRoutes.list>>,
): PagedQuery<Listing> {
  return usePages(marketRoutes.list, { query });
}

export function useMyListings(): PagedQuery<Listing> {
  return usePages(marketRoutes.mine);
}

export function useListing(id: string): UseQueryResult<Listing> {
  return useListedRecord(marketRoutes.one, id, marketRoutes.list);
}

export function useListingAction<R extends Route>(route: R): Action<R> {
  return useAction(route, [LISTINGS]);
}

export async function publishListing(draft: ListingDraft, clientId: string): Promise<Listing> {
  const photos = await uploadFiles('listing', draft.photos);
  const listing = await call(marketRoutes.create, { body: { ...draft, photos, clientId } });
  void refresh(LISTINGS);
  return listing;
}
