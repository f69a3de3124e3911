import { call } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  refresh,
  useAction,
  usePages,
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
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMe } from '../../context/session';
import { currentPosition } from '../../services/location';
import { savedStore } from '../../storage/savedStore';
import { uploadFile } from '../media/upload';

const REQUESTS_EVERY_MS = 20_000;

/**
 * `isOn` is whether the driver wants requests; the server's `online` also needs a recent word from
 * the phone. `hasDriven` outlasts the `driver` label, which offering a job replaces.
 */
export const useDriving = savedStore('user', 'driving', { isOn: false, hasDriven: false });

export function useMayDrive(): boolean {
  const { isOn, hasDriven } = useDriving();
  return useMe().role === 'driver' || isOn || hasDriven;
}

/** Null for someone who has not registered: an answer to keep, where a failure would be dropped. */
export function useDriver(): UseQueryResult<Driver | null> {
  return useQuery({
    queryKey: keyOf(driverRoutes.me),
    queryFn: () =>
      call(driverRoutes.me).catch((error: unknown) =>
        isRefusal(error, 'not_found') ? null : Promise.reject(error),
      ),
    meta: { persist: true },
  });
}

export function useRideRequests(): PagedQuery<RideRequest> {
  // The driver moves too, which brings other requests into range with no event.
  return usePages(
    driverRoutes.requests,
    {},
    { persist: false, refetchInterval: REQUESTS_EVERY_MS },
  );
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
  licenceUri?: string,
): Promise<void> {
  const licencePhoto = licenceUri && (await uploadFile('licence', licenceUri));
  showDriver(await call(driverRoutes.register, { body: { ...vehicle, licencePhoto } }));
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
  if (!isOn) {
    useDriving.setState({ isOn });
    return reportDriver(false).catch(() => undefined);
  }
  await reportDriver(true);
  useDriving.setState({ isOn, hasDriven: true });
  // Refusing location is allowed: the screen then says what it costs.
  const position = await currentPosition().catch(() => undefined);
  if (!position || !useDriving.getState().isOn) return;
  await reportDriver(true, position);
  await refresh(driverRoutes.requests.path);
}
