import { call } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  refresh,
  useAction,
  usePages,
  useRecord,
  type Action,
  type PagedQuery,
} from '@lcs/client/queries';
import {
  driverRoutes,
  type Driver,
  type RideRequest,
  type SeatOffer,
} from '@lcs/contracts/api/drivers';
import { isRefusal } from '@lcs/contracts/refusal';
import type { InputOf } from '@lcs/contracts/route';
import type { Point } from '@lcs/contracts/rules/geography';
import type { UseQueryResult } from '@tanstack/react-query';
import { savedStore } from '../../storage/savedStore';
import { uploadFile } from '../media/upload';

/** Whether the driver wants requests. The server's `online` also needs a recent word from the phone. */
export const useDriving = savedStore('user', 'driving', { isOn: false });

export function useDriver(): UseQueryResult<Driver> {
  return useRecord(driverRoutes.me);
}

export function useRideRequests(): PagedQuery<RideRequest> {
  // The driver moves too, which brings other requests into range with no event.
  return usePages(driverRoutes.requests, {}, { persist: false, refetchInterval: 20_000 });
}

export function useMyOffers(): PagedQuery<SeatOffer> {
  return usePages(driverRoutes.myOffers);
}

export function useRemoveOffer(): Action<typeof driverRoutes.removeOffer> {
  return useAction(driverRoutes.removeOffer, [driverRoutes.myOffers.path]);
}

export async function setOffer(body: InputOf<typeof driverRoutes.setOffer>['body']): Promise<void> {
  await call(driverRoutes.setOffer, { body });
  await refresh(driverRoutes.myOffers.path);
}

function showDriver(driver: Driver): void {
  queryClient.setQueryData(keyOf(driverRoutes.me), driver);
}

export async function registerDriver(
  vehicle: Pick<Driver, 'plate' | 'seats' | 'vehicleType'>,
  licenceUri: string,
): Promise<void> {
  showDriver(
    await call(driverRoutes.register, {
      body: { ...vehicle, licencePhoto: await uploadFile('licence', licenceUri) },
    }),
  );
}

export async function reportDriver(online: boolean, position?: Point): Promise<void> {
  try {
    showDriver(await call(driverRoutes.report, { body: { online, ...position } }));
  } catch (error) {
    // A wild GPS reading must not take the driver offline.
    if (position && isRefusal(error, 'invalid')) return reportDriver(online);
    if (isRefusal(error, 'driver_inactive')) useDriving.setState({ isOn: false });
    throw error;
  }
}

export async function setDriving(isOn: boolean): Promise<void> {
  // Off takes effect even with no network: the server stops hearing from the phone.
  if (!isOn) useDriving.setState({ isOn });
  await reportDriver(isOn);
  useDriving.setState({ isOn });
}
