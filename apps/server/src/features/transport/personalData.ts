import { sql } from 'kysely';
import type { Context } from '../../context';
import type { PersonalData } from '../../core/identity/public';
import type { Db } from '../../platform/database/tables';
import { blurred } from './reach';
import { cancelTrip } from './rides';
import { IS_ACTIVE } from './tripRecords';

function tripsOf(db: Db, userId: string) {
  return db
    .selectFrom('trips')
    .selectAll()
    .where((eb) => eb.or({ riderId: userId, driverId: userId }));
}

export function transportData(context: Context): PersonalData {
  return {
    section: 'transport',
    tables: { drivers: 'erased', seatOffers: 'erased', trips: 'erased' },
    export: async (db, userId) => ({
      driver: await db
        .selectFrom('drivers')
        .selectAll()
        .where('userId', '=', userId)
        .executeTakeFirst(),
      seatOffers: db.selectFrom('seatOffers').selectAll().where('driverId', '=', userId),
      trips: tripsOf(db, userId),
    }),
    async hide(trx, userId) {
      await trx
        .updateTable('drivers')
        .set({ onlineUntil: null, plate: '' })
        .where('userId', '=', userId)
        .execute();
      await trx
        .updateTable('trips')
        .set({ vehicle: sql`vehicle || '{"plate": ""}'` })
        .where('driverId', '=', userId)
        .execute();
      // Drivers keep their past trips, but no more of the place than they knew before accepting.
      await trx
        .updateTable('trips')
        .set({ pickup: blurred('pickup'), dropoff: blurred('dropoff'), note: '' })
        .where('riderId', '=', userId)
        .execute();
      for (const trip of await tripsOf(trx, userId).where(IS_ACTIVE).forUpdate().execute()) {
        await cancelTrip(context, trx, trip.id, trip.riderId === userId ? 'rider' : 'driver');
      }
    },
    async erase(trx, userId) {
      await trx.deleteFrom('trips').where('riderId', '=', userId).execute();
      await trx
        .updateTable('trips')
        .set({ driverId: null, askedDriverId: null, vehicle: null })
        .where((eb) => eb.or({ driverId: userId, askedDriverId: userId }))
        .execute();
      await trx.deleteFrom('seatOffers').where('driverId', '=', userId).execute();
      await trx.deleteFrom('drivers').where('userId', '=', userId).execute();
    },
  };
}
