import { driverRoutes } from '@lcs/contracts/api/drivers';
import { tripRoutes } from '@lcs/contracts/api/trips';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Point } from '@lcs/contracts/rules/geography';
import type { Context } from '../../context';
import { mapPage, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { notify } from '../notices/notify';
import {
  announceTrip,
  HAS_DRIVER_ON_IT,
  IS_REQUESTED,
  REACHES_DRIVER,
  tellNearbyDrivers,
  type TripRecord,
} from './tripRecords';

/** Cells of about 500 m. */
const CELLS_PER_DEGREE = 200;

function blurred({ lat, lng }: Point): Point {
  const round = (degrees: number): number =>
    Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return { lat: round(lat), lng: round(lng) };
}

function openRequests({ clock }: Context, db: Db, driverId: string) {
  return db
    .selectFrom(['trips', 'drivers'])
    .select(['trips.id', 'kind', 'mode', 'pickup', 'dropoff', 'fareEstimate', 'expiresAt'])
    .where('drivers.userId', '=', driverId)
    .where('onlineUntil', '>', clock.now())
    .where(IS_REQUESTED)
    .where('expiresAt', '>', clock.now())
    .where(REACHES_DRIVER);
}

async function accept(
  context: Context,
  trx: Db,
  driverId: string,
  id: string,
): Promise<TripRecord> {
  // The driver's lock makes their seat count safe; the trip's makes the first driver win.
  const driver = await trx
    .selectFrom('drivers')
    .selectAll()
    .where('userId', '=', driverId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
  if (!driver.active) throw new Refusal('driver_inactive');
  if (!driver.onlineUntil || driver.onlineUntil <= context.clock.now())
    throw new Refusal('driver_offline');
  const request = await openRequests(context, trx, driverId)
    .where('trips.id', '=', id)
    .forUpdate('trips')
    .executeTakeFirstOrThrow(() => new Refusal('trip_taken'));

  const aboard = await trx
    .selectFrom('trips')
    .select('mode')
    .where('driverId', '=', driverId)
    .where(HAS_DRIVER_ON_IT)
    .execute();
  const seatsNeeded = [...aboard, request].reduce(
    (sum, { mode }) => sum + (mode === 'private' ? driver.seats : 1),
    0,
  );
  if (seatsNeeded > driver.seats) throw new Refusal('vehicle_full');

  await trx
    .updateTable('trips')
    .set({ status: 'accepted', driverId })
    .where('id', '=', id)
    .execute();
  await tellNearbyDrivers(context, trx, id, false);
  const trip = await announceTrip(context, trx, id);
  const params = { name: trip.driver?.name ?? '', personId: driverId };
  await notify(context, trx, {
    userId: trip.riderId,
    kind: 'trip_accepted',
    params,
    link: `/transport/trips/${id}`,
  });
  return trip;
}

export function addDriving(context: Context): void {
  const { http, db } = context;

  http.handle(driverRoutes.requests, async ({ viewer, query }) =>
    mapPage(
      await paginate(openRequests(context, db, viewer.id), query, 'trips.id', 'asc'),
      (request) => ({
        ...request,
        pickup: blurred(request.pickup),
        dropoff: blurred(request.dropoff),
      }),
    ),
  );

  http.handle(tripRoutes.accept, ({ viewer, params }) =>
    db.transaction().execute((trx) => accept(context, trx, viewer.id, params.id)),
  );

  const steps = [
    [tripRoutes.start, 'accepted', 'started'],
    [tripRoutes.end, 'started', 'completed'],
  ] as const;
  for (const [route, from, to] of steps) {
    http.handle(route, ({ viewer, params: { id } }) =>
      db.transaction().execute(async (trx) => {
        const { status } = await trx
          .selectFrom('trips')
          .select('status')
          .where((eb) => eb.and({ id, driverId: viewer.id }))
          .forUpdate()
          .executeTakeFirstOrThrow(notFound);
        if (status !== from) throw new Refusal('conflict');
        await trx.updateTable('trips').set({ status: to }).where('id', '=', id).execute();
        return announceTrip(context, trx, id);
      }),
    );
  }
}
