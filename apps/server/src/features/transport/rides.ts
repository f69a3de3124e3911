import { isActiveTrip, tripRoutes, type Trip } from '@lcs/contracts/api/trips';
import { links } from '@lcs/contracts/links';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { assertInLibya } from '@lcs/contracts/rules/border';
import {
  cityFare,
  intercityFare,
  kilometresBetween,
  kindFor,
  nearestCity,
} from '@lcs/contracts/rules/geography';
import type { Context } from '../../context';
import { auditRead } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import { fromNow } from '../../platform/clock';
import { asJson, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { offersBetween } from './offers';
import { tellNearbyDrivers } from './reach';
import {
  announceTrip,
  findTrip,
  IS_ACTIVE,
  IS_REQUESTED,
  tripRecords,
  type TripRecord,
} from './tripRecords';

const SHORTEST_TRIP_KM = 0.05;

async function quote(
  context: Context,
  riderId: string,
  body: BodyOf<typeof tripRoutes.request>,
): Promise<{ fareEstimate: number; askedDriverId?: string }> {
  const { kind, mode, pickup, dropoff, offerId } = body;
  assertInLibya('pickup', pickup);
  assertInLibya('dropoff', dropoff);
  if (kilometresBetween(pickup, dropoff) < SHORTEST_TRIP_KM) throw invalid('dropoff', 'same_place');
  if (kind === 'city' && kindFor(pickup, dropoff) === 'intercity')
    throw invalid('kind', 'not_one_city');
  if (kind === 'city') return { fareEstimate: cityFare(pickup, dropoff) };

  const journey = { from: nearestCity(pickup).id, to: nearestCity(dropoff).id, mode };
  const offers = offersBetween(context, riderId, journey);
  const offer = offerId && (await offers.where('seatOffers.id', '=', offerId).executeTakeFirst());
  if (!offer) throw invalid('offerId', 'offer_needed');
  return { fareEstimate: intercityFare(offer, mode), askedDriverId: offer.driver.id };
}

/** The caller holds the trip's row lock, and has checked that it is active. */
export async function cancelTrip(
  context: Context,
  trx: Db,
  id: string,
  cancelledBy: NonNullable<Trip['cancelledBy']>,
): Promise<TripRecord> {
  await trx
    .updateTable('trips')
    .set({ status: 'cancelled', cancelledBy })
    .where('id', '=', id)
    .execute();
  const trip = await announceTrip(context, trx, id);
  const link = links.trip(id);
  if (cancelledBy === 'timeout')
    await notify(context, trx, { userId: trip.riderId, kind: 'trip_unanswered', link });
  if (!trip.driver) await tellNearbyDrivers(context, trx, id, false);
  else {
    const [by, other] =
      cancelledBy === 'rider' ? [trip.rider, trip.driver] : [trip.driver, trip.rider];
    await notify(context, trx, {
      userId: other.id,
      kind: 'trip_cancelled',
      params: { name: by.name, personId: by.id },
      link,
    });
  }
  return trip;
}

async function cancelUnanswered(context: Context): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    const due = await trx
      .selectFrom('trips')
      .select('id')
      .where(IS_REQUESTED)
      .where('expiresAt', '<=', context.clock.now())
      .forUpdate()
      .skipLocked()
      .execute();
    for (const { id } of due) await cancelTrip(context, trx, id, 'timeout');
  });
}

export function addRides(context: Context): void {
  const { http, db, clock, config, tasks } = context;
  tasks.sweep('unanswered trips', 2, () => cancelUnanswered(context));

  http.handle(
    tripRoutes.request,
    async ({ viewer, body }) => {
      const { kind, mode, pickup, dropoff, note = '' } = body;
      const row = {
        id: newId(),
        riderId: viewer.id,
        kind,
        mode,
        note,
        pickup: asJson(pickup),
        dropoff: asJson(dropoff),
        ...(await quote(context, viewer.id, body)),
      };
      return db.transaction().execute(async (trx) => {
        await trx
          .insertInto('trips')
          .values({
            ...row,
            status: 'requested',
            createdAt: clock.now(),
            expiresAt: fromNow(clock, config.tripWaitSec * 1000),
          })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirstOrThrow(() => new Refusal('trip_active'));
        await tellNearbyDrivers(context, trx, row.id, true);
        return announceTrip(context, trx, row.id);
      });
    },
    { limit: { max: 20, perSec: 600 } },
  );

  http.handle(tripRoutes.list, ({ viewer, query }) => {
    const mine = tripRecords(db).where(
      query.as === 'rider' ? 'riderId' : 'driverId',
      '=',
      viewer.id,
    );
    return paginate(query.only ? mine.where(IS_ACTIVE) : mine, query);
  });

  http.handle(tripRoutes.one, async ({ viewer, params }) => {
    const trip = await findTrip(db, params.id);
    const parties = [trip.riderId, trip.driverId].filter((id) => id !== null);
    if (parties.includes(viewer.id)) return trip;
    if (!viewer.desks.includes('dispatch')) throw notFound();
    const read = { action: 'lookup.trip', targetId: trip.id, subjectIds: parties };
    await auditRead(context, { ...read, operatorId: viewer.id });
    return trip;
  });

  http.handle(tripRoutes.cancel, ({ viewer, params }) =>
    db.transaction().execute(async (trx) => {
      const trip = await trx
        .selectFrom('trips')
        .selectAll()
        .where('id', '=', params.id)
        .forUpdate()
        .executeTakeFirstOrThrow(notFound);
      if (![trip.riderId, trip.driverId].includes(viewer.id)) throw notFound();
      if (trip.status === 'cancelled') return findTrip(trx, trip.id);
      if (!isActiveTrip(trip)) throw new Refusal('conflict');
      return cancelTrip(context, trx, trip.id, trip.riderId === viewer.id ? 'rider' : 'driver');
    }),
  );
}
