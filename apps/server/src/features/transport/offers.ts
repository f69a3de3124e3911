import { driverRoutes, type SeatOffer } from '@lcs/contracts/api/drivers';
import type { Trip } from '@lcs/contracts/api/trips';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import type { CityId } from '@lcs/contracts/rules/cities';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { notBlocked, personIn } from '../../core/identity/public';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { hasRoomFor } from './reach';

type Offers = SelectQueryBuilder<Tables, 'seatOffers' | 'drivers', SeatOffer>;

function inOrder(one: CityId, other: CityId): { fromCity: CityId; toCity: CityId } {
  return one < other ? { fromCity: one, toCity: other } : { fromCity: other, toCity: one };
}

function offers(db: Db): Offers {
  return db
    .selectFrom('seatOffers')
    .innerJoin('drivers', 'drivers.userId', 'driverId')
    .select([
      'id',
      'fromCity as from',
      'toCity as to',
      'price',
      'seats',
      'vehicleType',
      personIn('seatOffers.driverId').as('driver'),
    ]);
}

/** What a rider can choose from now. */
export function offersBetween(
  { db, clock }: Context,
  riderId: string,
  { from, to, mode }: { from: CityId; to: CityId; mode: Trip['mode'] },
): Offers {
  return offers(db)
    .where((eb) => eb.and(inOrder(from, to)))
    .where('onlineUntil', '>', clock.now())
    .where(hasRoomFor(sql.val(mode)))
    .where('driverId', '!=', riderId)
    .where(notBlocked(riderId, 'seatOffers.driverId'));
}

/** A private fare follows the seats, so their change outdates each offer as a new price does. */
export async function renewOffers(trx: Db, driverId: string): Promise<void> {
  const mine = trx.selectFrom('seatOffers').select('id').where('driverId', '=', driverId);
  for (const { id } of await mine.execute())
    await trx.updateTable('seatOffers').set({ id: newId() }).where('id', '=', id).execute();
}

export function addOffers(context: Context): void {
  const { http, db } = context;

  http.handle(driverRoutes.offers, ({ viewer, query }) =>
    paginate(offersBetween(context, viewer.id, query), query),
  );
  http.handle(driverRoutes.myOffers, ({ viewer, query }) =>
    paginate(offers(db).where('driverId', '=', viewer.id), query),
  );

  http.handle(driverRoutes.setOffer, async ({ viewer, body: { from, to, price } }) => {
    if (from === to) throw invalid('to', 'same_place');
    await db
      .selectFrom('drivers')
      .select('userId')
      .where('userId', '=', viewer.id)
      .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
    // A new price gets a new id, so a rider who chose the old one is never charged this.
    const priced = { id: newId(), price };
    await db
      .insertInto('seatOffers')
      .values({ ...priced, driverId: viewer.id, ...inOrder(from, to) })
      .onConflict((conflict) =>
        conflict.columns(['driverId', 'fromCity', 'toCity']).doUpdateSet(priced),
      )
      .execute();
    return offers(db).where('id', '=', priced.id).executeTakeFirstOrThrow(notFound);
  });

  http.handle(driverRoutes.removeOffer, async ({ viewer, params: { id } }) => {
    await db
      .deleteFrom('seatOffers')
      .where((eb) => eb.and({ id, driverId: viewer.id }))
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    return {};
  });
}
