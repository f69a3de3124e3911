import { rideRequestsChanged } from '@lcs/contracts/api/drivers';
import type { Trip } from '@lcs/contracts/api/trips';
import { KM_PER_DEGREE, type Point } from '@lcs/contracts/rules/geography';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { toUser } from '../../platform/realtime/frames';

const NEARBY_KM = 15;
const NEARBY_DEGREES = NEARBY_KM / KM_PER_DEGREE;
/** Cells of about 500 m. */
const CELLS_PER_DEGREE = 200;

function rounded(end: 'pickup' | 'dropoff', axis: keyof Point): RawBuilder<number> {
  const cells = sql.lit(CELLS_PER_DEGREE);
  return sql`(round((${sql.ref(end)} ->> ${sql.lit(axis)})::float8 * ${cells}) / ${cells})`;
}

/** All that a driver learns of one end of a trip before accepting it. */
export function blurred(end: 'pickup' | 'dropoff'): RawBuilder<Point> {
  return sql`json_build_object('lat', ${rounded(end, 'lat')}, 'lng', ${rounded(end, 'lng')})`;
}

type Place = Record<keyof Point, RawBuilder<number>>;

// Range is measured to the blurred pickup too, or its edge would give the exact one away.
const PICKUP: Place = { lat: rounded('pickup', 'lat'), lng: rounded('pickup', 'lng') };

/** As subqueries, which are worked out once however many drivers are compared with them. */
function pickupOf(tripId: string): Place {
  const once = (degrees: RawBuilder<number>): RawBuilder<number> =>
    sql`(select ${degrees} from trips where id = ${tripId})`;
  return { lat: once(PICKUP.lat), lng: once(PICKUP.lng) };
}

function reachesDriver({ lat, lng }: Place): RawBuilder<SqlBool> {
  return sql`(
    drivers.user_id <> trips.rider_id
    and not exists (
      select from blocks where (blocker_id, blocked_id) in ((drivers.user_id, trips.rider_id), (trips.rider_id, drivers.user_id)))
    and coalesce(
      trips.asked_driver_id = drivers.user_id,
      (drivers.lat - ${lat}) ^ 2 + ((drivers.lng - ${lng}) * cosd(drivers.lat)) ^ 2
        < ${NEARBY_DEGREES ** 2}::float8))`;
}

/** For a query over `trips` and `drivers`: this driver is one that this request goes to. */
export const REACHES_DRIVER = reachesDriver(PICKUP);

/** Wider than `reachesDriver`, but an index can answer it: a band of latitude round the pickup. */
function mayReachDriver({ lat }: Place): RawBuilder<SqlBool> {
  return sql`(drivers.user_id = trips.asked_driver_id
    or drivers.lat between ${lat} - ${NEARBY_DEGREES} and ${lat} + ${NEARBY_DEGREES})`;
}

/** For a query over `drivers`. A private trip takes every seat, and a public one takes one. */
export function hasRoomFor(mode: Expression<Trip['mode']>): RawBuilder<SqlBool> {
  const seatsFor = (each: Expression<unknown>): RawBuilder<number> =>
    sql`case when ${each} = 'private' then drivers.seats else 1 end`;
  return sql`(drivers.seats >= ${seatsFor(mode)} + (
    select coalesce(sum(${seatsFor(sql.ref('aboard.mode'))}), 0) from trips aboard
    where aboard.driver_id = drivers.user_id and aboard.status in ('accepted', 'started')))`;
}

export const FITS_VEHICLE = hasRoomFor(sql.ref('trips.mode'));

export async function tellNearbyDrivers(
  { bus, clock }: Context,
  trx: Db,
  id: string,
  isOpen: boolean,
): Promise<void> {
  const pickup = pickupOf(id);
  const nearby = await trx
    .selectFrom(['trips', 'drivers'])
    .select('drivers.userId')
    .where('trips.id', '=', id)
    .where('onlineUntil', '>', clock.now())
    .where(mayReachDriver(pickup))
    .where(reachesDriver(pickup))
    .$if(isOpen, (all) => all.where(FITS_VEHICLE))
    .execute();
  await bus.send(
    trx,
    nearby.map(({ userId }) => toUser(userId, rideRequestsChanged, { id, isOpen })),
  );
}
