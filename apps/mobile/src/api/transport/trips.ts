import { call } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  refresh,
  usePages,
  useRecord,
  type PagedQuery,
} from '@lcs/client/queries';
import { driverRoutes, type SeatOffer } from '@lcs/contracts/api/drivers';
import { lineRoutes, type PublicLine } from '@lcs/contracts/api/lines';
import { tripRoutes, type Trip } from '@lcs/contracts/api/trips';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import type { InputOf } from '@lcs/contracts/route';
import type { CityId } from '@lcs/contracts/rules/cities';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { toastError } from '../../components/common/toasts';

export type TripStep = 'accept' | 'start' | 'end' | 'cancel';

export function useTrip(id: string): UseQueryResult<Trip> {
  return useRecord(tripRoutes.one, { params: { id } });
}

export function useActiveTrips(as: 'rider' | 'driver', enabled = true): Trip[] {
  return usePages(tripRoutes.list, { query: { as, only: 'active' } }, { enabled }).data ?? [];
}

export function useTrips(as: 'rider' | 'driver'): PagedQuery<Trip> {
  return usePages(tripRoutes.list, { query: { as } });
}

export function useSeatOffers(journey: {
  from: CityId;
  to: CityId;
  mode: Trip['mode'];
}): PagedQuery<SeatOffer> {
  return usePages(
    driverRoutes.offers,
    { query: { ...journey, limit: MAX_PAGE_SIZE } },
    { persist: false },
  );
}

export function useLines(city: CityId): PagedQuery<PublicLine> {
  return usePages(lineRoutes.list, { query: { city } });
}

/** A new position only moves the pin; a new state also changes the lists. */
export function showTrip(trip: Trip): Trip {
  const key = keyOf(tripRoutes.one, { params: { id: trip.id } });
  const hasMovedOn = queryClient.getQueryData<Trip>(key)?.status !== trip.status;
  queryClient.setQueryData(key, trip);
  if (hasMovedOn) void refresh(tripRoutes.list.path, driverRoutes.requests.path);
  return trip;
}

export function requestTrip(body: InputOf<typeof tripRoutes.request>['body']): Promise<Trip> {
  return call(tripRoutes.request, { body }).then(showTrip, (error: unknown) => {
    void refresh(tripRoutes.list.path, driverRoutes.offers.path);
    throw error;
  });
}

export function useTripStep(id: string): UseMutationResult<Trip, Error, TripStep> {
  return useMutation({
    mutationFn: (step: TripStep) => call(tripRoutes[step], { params: { id } }).then(showTrip),
    onError(error) {
      toastError(error);
      void refresh(tripRoutes.list.path, driverRoutes.requests.path);
    },
  });
}
