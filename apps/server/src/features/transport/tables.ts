import type { Driver } from '@lcs/contracts/api/drivers';
import type { PublicLine } from '@lcs/contracts/api/lines';
import type { Trip } from '@lcs/contracts/api/trips';
import type { CityId } from '@lcs/contracts/rules/cities';
import type { Generated } from 'kysely';

export type TripRow = Omit<
  Trip,
  'rider' | 'driver' | 'driverPosition' | 'expiresAt' | 'createdAt'
> & {
  /** An intercity request goes only to the driver whose offer was chosen. */
  askedDriverId: string | null;
  /** The vehicle that made the trip, whatever its driver has now. */
  vehicle: Pick<Driver, 'plate' | 'vehicleType'> | null;
  expiresAt: Date;
  createdAt: Date;
};

declare module '../../platform/database/tables' {
  interface Tables {
    drivers: Pick<Driver, 'userId' | 'plate' | 'seats' | 'vehicleType' | 'lat' | 'lng'> & {
      licenceId: string;
      licenceName: string;
      active: Generated<boolean>;
      onlineUntil: Date | null;
      /** The session that last reported, or accepted a trip. It may have ended since. */
      sessionId: string | null;
      /** Null when the phone gave no position, and `lat` and `lng` are the home city's centre. */
      locatedAt: Date | null;
    };
    /** An offer holds both ways, so its cities are stored in order. */
    seatOffers: { id: string; driverId: string; fromCity: CityId; toCity: CityId; price: number };
    trips: TripRow;
    publicLines: PublicLine;
  }
}
