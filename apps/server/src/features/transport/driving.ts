import { driverRoutes } from '@lcs/contracts/api/drivers';
import { tripRoutes } from '@lcs/contracts/api/trips';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { notify } from '../../core/notices/public';
import { asJson, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { Viewer } from '../../platform/http/handler';
import { blurred, FITS_VEHICLE, REACHES_DRIVER, tellNearbyDrivers } from './reach';
import { announceTrip, findTrip, IS_REQUESTED, type TripRecord } from './tripRecords';

function openRequests({ clock }: Context, db: Db, driverId: string) {
  return db
    .selectFrom(['trips', 'drivers'])
    .select(['trips.id', 'kind', 'mode', 'fareEstimate', 'expiresAt'])
    .select([blurred('pickup').as('pickup'), blurred('dropoff').as('dropoff')])
    .where('drivers.userId', '=', driverId)
    .where('onlineUntil', '>', clock.now())
    .where(IS_REQUESTED)
    .where('expiresAt', '>', clock.now())
    .where(REACHES_DRIVER);
}

async function accept(
  context: Context,
  trx: Db,
  { id: driverId, sessionId }: Viewer,
  id: string,
): Promise<TripRecord> {
  // The driver's lock makes their seat count safe; the trip's makes the first driver win.
  const driver = await trx
    .selectFrom('drivers')
    .selectAll()
    .where('userId', '=', driverId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
  const taken = await trx
    .selectFrom('trips')
    .select('id')
    .where((eb) => eb.and({ id, driverId, status: 'accepted' }))
    .executeTakeFirst();
  if (taken) return findTrip(trx, id);
  if (!driver.active) throw new Refusal('driver_inactive');
  if (!driver.onlineUntil || driver.onlineUntil <= context.clock.now())
    throw new Refusal('driver_offline');
  const { fits } = await openRequests(context, trx, driverId)
    .select(FITS_VEHICLE.as('fits'))
    .where('trips.id', '=', id)
    .forUpdate('trips')
    .executeTakeFirstOrThrow(() => new Refusal('trip_taken'));
  if (!fits) throw new Refusal('vehicle_full');

  const { plate, vehicleType } = driver;
  await trx.updateTable('drivers').set({ sessionId }).where('userId', '=', driverId).execute();
  await trx
    .updateTable('trips')
    .set({ status: 'accepted', driverId, vehicle: asJson({ plate, vehicleType }) })
    .where('id', '=', id)
    .execute();
  await tellNearbyDrivers(context, trx, id, false);
  const trip = await announceTrip(context, trx, id);
  const params = { name: trip.driver?.name ?? '', personId: driverId };
  await notify(context, trx, {
    userId: trip.riderId,
    kind: 'trip_accepted',
    params,
    link: links.trip(id),
  });
  return trip;
}

/** Each step may be sent again, as it is when its reply is lost. */
export function addDriving(context: Context): void {
  const { http, db } = context;

  http.handle(driverRoutes.requests, async ({ viewer, query }) =>
    paginate(openRequests(context, db, viewer.id).where(FITS_VEHICLE), query, 'trips.id', 'asc'),
  );

  http.handle(tripRoutes.accept, ({ viewer, params }) =>
    db.transaction().execute((trx) => accept(context, trx, viewer, params.id)),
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
        if (status === to) return findTrip(trx, id);
        if (status !== from) throw new Refusal('conflict');
        await trx.updateTable('trips').set({ status: to }).where('id', '=', id).execute();
        return announceTrip(context, trx, id);
      }),
    );
  }
}
