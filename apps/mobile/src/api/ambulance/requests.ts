import { keyOf, queryClient, refresh, usePages, useRecord } from '@lcs/client/queries';
import {
  ambulanceRoutes,
  BUNDLED_EMERGENCY_NUMBERS,
  isAwaited,
  type AmbulanceRequest,
} from '@lcs/contracts/api/ambulance';
import type { Page } from '@lcs/contracts/fields';
import type { InfiniteData } from '@tanstack/react-query';

/** More than one, since a locked phone's call can be newer than the one still awaited. */
const LATEST = { query: { limit: 3 } };
const KEY = keyOf(ambulanceRoutes.list, LATEST);

function cached(): AmbulanceRequest[] {
  return queryClient.getQueryData<InfiniteData<Page<AmbulanceRequest>>>(KEY)?.pages[0]?.items ?? [];
}

export function useEmergencyNumbers(): string[] {
  return useRecord(ambulanceRoutes.numbers).data?.numbers ?? BUNDLED_EMERGENCY_NUMBERS;
}

/** The request that is awaited, or else the newest. */
export function useLatestRequest(): AmbulanceRequest | undefined {
  const requests = usePages(ambulanceRoutes.list, LATEST).data;
  return requests?.find(isAwaited) ?? requests?.[0];
}

/** As last heard, which may be long ago. */
export function awaitedRequest(): AmbulanceRequest | undefined {
  return cached().find(isAwaited);
}

export function refreshRequests(): void {
  void refresh(ambulanceRoutes.list.path);
}

/** Shown at once, since on a weak network the read that follows may never come. */
export function showRequest(request: AmbulanceRequest): void {
  const isKnown = cached().some(({ id }) => id === request.id);
  // A new request starts only when none is awaited, whatever the cache says.
  const items = isKnown
    ? cached().map((each) => (each.id === request.id ? request : each))
    : isAwaited(request)
      ? [request]
      : [...cached(), request];
  queryClient.setQueryData(KEY, { pages: [{ items, nextCursor: null }], pageParams: [undefined] });
  refreshRequests();
}
