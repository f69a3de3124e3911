import { rideRequestsChanged } from '@lcs/contracts/api/drivers';
import { tripUpdated, type Trip } from '@lcs/contracts/api/trips';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { toUser } from '../../platform/realtime/frames';
import { personIn } from '../accounts/users';

export type TripRecord = WithDates<Trip>;

const NEARBY_KM = 15;
const KM_PER_DEGREE = 111.2;
const NEARBY_DEGREES = NEARBY_KM / KM_PER_DEGREE;

// Literals, so that the partial indexes on these statuses apply.
export const IS_REQUESTED = sql<SqlBool>`trips.status = 'requested'`;
export const HAS_DRIVER_ON_IT = sql<SqlBool>`trips.status in ('accepted', 'started')`;
export const IS_ACTIVE = sql<SqlBool>`trips.status in ('requested', 'accepted', 'started')`;

/** For a query over `trips` and `drivers`: this driver is one that this request goes to. */
export const REACHES_DRIVER: RawBuilder<SqlBool> = sql`(
  drivers.user_id <> trips.rider_id
  and not exists (
    select from blocks where (blocker_id, blocked_id) in ((drivers.user_id, trips.rider_id), (trips.rider_id, drivers.user_id)))
  and coalesce(
    trips.asked_driver_id = drivers.user_id,
    (drivers.lat - (pickup ->> 'lat')::float8) ^ 2 + ((drivers.lng - (pickup ->> 'lng')::float8) * cosd(drivers.lat)) ^ 2
      < ${NEARBY_DEGREES ** 2}::float8))`;

/** Wider than `REACHES_DRIVER`, but an index can answer it: a band of latitude round the pickup. */
const MAY_REACH_DRIVER = sql<SqlBool>`(drivers.user_id = trips.asked_driver_id or drivers.lat
  between (pickup ->> 'lat')::float8 - ${NEARBY_DEGREES} and (pickup ->> 'lat')::float8 + ${NEARBY_DEGREES})`;

export function tripRecords(db: Db): SelectQueryBuilder<Tables, 'trips', TripRecord> {
  return db
    .selectFrom('trips')
    .select([
      'id',
      'riderId',
      'driverId',
      'kind',
      'mode',
      'pickup',
      'dropoff',
      'fareEstimate',
      'status',
      'cancelledBy',
      'expiresAt',
      'createdAt',
    ])
    .select([
      personIn('trips.riderId').as('rider'),
      sql<Trip['driver']>`(
        select json_build_object('id', u.id, 'name', u.name, 'plate', d.plate, 'vehicleType', d.vehicle_type)
        from drivers d join users u on u.id = d.user_id where d.user_id = trips.driver_id)`.as(
        'driver',
      ),
      sql<Trip['driverPosition']>`(
        select json_build_object('lat', d.lat, 'lng', d.lng) from drivers d
        where d.user_id = trips.driver_id and d.is_located and ${HAS_DRIVER_ON_IT})`.as(
        'driverPosition',
      ),
    ]);
}

export function findTrip(db: Db, id: string): Promise<TripRecord> {
  return tripRecords(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Sends a trip as it now stands to its two parties, and returns it. */
export async function announceTrip({ bus }: Context, trx: Db, id: string): Promise<TripRecord> {
  const trip = await findTrip(trx, id);
  await bus.send(
    trx,
    [trip.riderId, trip.driverId].flatMap((userId) =>
      userId ? toUser(userId, tripUpdated, trip) : [],
    ),
  );
  return trip;
}

export async function tellNearbyDrivers(
  { bus, clock }: Context,
  trx: Db,
  id: string,
  isOpen: boolean,
): Promise<void> {
  const nearby = await trx
    .selectFrom(['trips', 'drivers'])
    .select('drivers.userId')
    .where('trips.id', '=', id)
    .where('onlineUntil', '>', clock.now())
    .where(MAY_REACH_DRIVER)
    .where(REACHES_DRIVER)
    .execute();
  await bus.send(
    trx,
    nearby.map(({ userId }) => toUser(userId, rideRequestsChanged, { id, isOpen })),
  );
}
