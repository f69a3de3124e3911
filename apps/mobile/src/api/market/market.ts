import {
  useAction,
  useListedRecord,
  usePages,
  type Action,
  type PagedQuery,
} from '@lcs/client/queries';
import { marketRoutes, type Listing } from '@lcs/contracts/api/market';
import { isRefusal } from '@lcs/contracts/refusal';
import type { QueryOf, Route } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { isKept } from '../../services/keptPhotos/types';
import { forgetUploads } from '../media/upload';
import { LISTINGS } from '../posts/outdated';
import { uploadKept } from '../posts/photos';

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
  return useAction(route, LISTINGS);
}

/** Uploads a form's new photos, then sends it with the ids of all of them. */
export async function withPhotos(
  photos: string[],
  send: (ids: string[]) => Promise<Listing>,
): Promise<Listing> {
  const ids: string[] = [];
  for (const photo of photos) ids.push(isKept(photo) ? await uploadKept('listing', photo) : photo);
  return send(ids).catch((error: unknown) => {
    if (isRefusal(error) && error.details.cause === 'upload_missing') forgetUploads();
    throw error;
  });
}
