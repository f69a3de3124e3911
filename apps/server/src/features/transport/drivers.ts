import { DRIVER_SILENCE_SEC, driverRoutes, type Driver } from '@lcs/contracts/api/drivers';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { CITY_BY_ID } from '@lcs/contracts/rules/cities';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import type { Db, Tables } from '../../platform/database/tables';
import { findUser, labelUser } from '../accounts/users';
import { attachMedia, deleteMedia } from '../media/attachments';
import { signedUrl } from '../media/files';
import { assertInLibya } from './border';
import { announceTrip, HAS_DRIVER_ON_IT } from './tripRecords';

type DriverRow = Selectable<Tables['drivers']>;

function toDriver(context: Context, row: DriverRow): Driver {
  return {
    ...row,
    ...(!row.isLocated && { lat: null, lng: null }),
    licencePhoto: signedUrl(context, row.licenceId, row.licenceName),
    online: row.onlineUntil !== null && row.onlineUntil > context.clock.now(),
  };
}

function driverRow(db: Db, userId: string) {
  return db.selectFrom('drivers').selectAll().where('userId', '=', userId);
}

export function addDrivers(context: Context): void {
  const { http, db, clock } = context;

  http.handle(driverRoutes.me, async ({ viewer }) =>
    toDriver(context, await driverRow(db, viewer.id).executeTakeFirstOrThrow(notFound)),
  );

  http.handle(
    driverRoutes.register,
    ({ viewer: { id: userId }, body: { licencePhoto, ...vehicle } }) =>
      db.transaction().execute(async (trx) => {
        const before = await driverRow(trx, userId).forUpdate().executeTakeFirst();
        let licenceName = before?.licenceName ?? '';
        if (before?.licenceId !== licencePhoto) {
          const [licence] = await attachMedia(trx, {
            ownerId: userId,
            purpose: 'licence',
            ids: [licencePhoto],
            field: 'licencePhoto',
          });
          licenceName = licence?.name ?? '';
          if (before) await deleteMedia(clock, trx, [before.licenceId]);
        }
        // `active` is left alone, so registering again cannot undo a deactivation.
        const details = { ...vehicle, licenceId: licencePhoto, licenceName };
        const row = await trx
          .insertInto('drivers')
          .values({ userId, ...details })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(details))
          .returningAll()
          .executeTakeFirstOrThrow();
        await labelUser(trx, userId, 'driver');
        return toDriver(context, row);
      }),
  );

  http.handle(
    driverRoutes.report,
    async ({ viewer: { id: userId }, body: { online, lat, lng } }) => {
      const position = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
      if (position) assertInLibya('lat', position);
      return db.transaction().execute(async (trx) => {
        const before = await driverRow(trx, userId).forUpdate().executeTakeFirstOrThrow(notFound);
        if (online && !before.active) throw new Refusal('driver_inactive');
        // With no position, a driver still gets the requests around their city's centre.
        const near =
          position ??
          (before.isLocated ? before : CITY_BY_ID[(await findUser(trx, userId)).city ?? 'tripoli']);
        const row = await trx
          .updateTable('drivers')
          .set({
            onlineUntil: online ? fromNow(clock, DRIVER_SILENCE_SEC * 1000) : null,
            lat: near.lat,
            lng: near.lng,
            isLocated: before.isLocated || position !== undefined,
          })
          .where('userId', '=', userId)
          .returningAll()
          .executeTakeFirstOrThrow();
        if (position) {
          for (const { id } of await trx
            .selectFrom('trips')
            .select('id')
            .where('driverId', '=', userId)
            .where(HAS_DRIVER_ON_IT)
            .execute()) {
            await announceTrip(context, trx, id);
          }
        }
        return toDriver(context, row);
      });
    },
  );

  context.reportables.set('driver', {
    isPerson: true,
    async describe(reader, userId) {
      const row = await driverRow(reader, userId).executeTakeFirst();
      return (
        row && {
          authorId: userId,
          text: row.plate,
          mediaIds: [row.licenceId],
          link: '/transport/driver',
        }
      );
    },
    async setVisibility(trx, userId, visibility) {
      await trx
        .updateTable('drivers')
        .set({ active: visibility === 'live', onlineUntil: null })
        .where('userId', '=', userId)
        .execute();
    },
  });
}
