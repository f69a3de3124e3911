import { tripUpdated, type Trip } from '@lcs/contracts/api/trips';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { toUser } from '../../platform/realtime/frames';

export type TripRecord = WithDates<Trip>;

// Literals, so that the partial indexes on these statuses apply.
export const IS_REQUESTED = sql<SqlBool>`trips.status = 'requested'`;
export const HAS_DRIVER_ON_IT = sql<SqlBool>`trips.status in ('accepted', 'started')`;
export const IS_ACTIVE = sql<SqlBool>`trips.status in ('requested', 'accepted', 'started')`;

const LOCATED_AT = sql`to_char(d.located_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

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
      'note',
      'fareEstimate',
      'status',
      'cancelledBy',
      'expiresAt',
      'createdAt',
    ])
    .select([
      personIn('trips.riderId').as('rider'),
      sql<Trip['driver']>`(
        select jsonb_build_object('id', u.id, 'name', u.name) || trips.vehicle
        from users u where u.id = trips.driver_id)`.as('driver'),
      sql<Trip['driverPosition']>`(
        select json_build_object('lat', d.lat, 'lng', d.lng, 'at', ${LOCATED_AT}) from drivers d
        where d.user_id = trips.driver_id and d.located_at is not null and ${HAS_DRIVER_ON_IT})`.as(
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
