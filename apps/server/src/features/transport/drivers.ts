import { DRIVER_SILENCE_SEC, driverRoutes, type Driver } from '@lcs/contracts/api/drivers';
import { links } from '@lcs/contracts/links';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { assertInLibya } from '@lcs/contracts/rules/border';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { CITY_BY_ID } from '@lcs/contracts/rules/cities';
import type { Point } from '@lcs/contracts/rules/geography';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { findUser, labelUser } from '../../core/identity/public';
import { attachMedia, deleteMedia, signedUrl } from '../../core/media/public';
import { fromNow } from '../../platform/clock';
import type { Db, Tables } from '../../platform/database/tables';
import { cancelTrip } from './rides';
import { announceTrip, HAS_DRIVER_ON_IT } from './tripRecords';

type DriverRow = Selectable<Tables['drivers']>;

function isOnline({ clock }: Context, { onlineUntil }: DriverRow): boolean {
  return onlineUntil !== null && onlineUntil > clock.now();
}

function toDriver(context: Context, row: DriverRow): Driver {
  return {
    ...row,
    ...(!row.locatedAt && { lat: null, lng: null }),
    licencePhoto: signedUrl(context, row.licenceId, row.licenceName),
    online: isOnline(context, row),
  };
}

function driverRow(db: Db, userId: string) {
  return db.selectFrom('drivers').selectAll().where('userId', '=', userId);
}

function tripsDrivenBy(db: Db, userId: string) {
  return db.selectFrom('trips').select('id').where('driverId', '=', userId).where(HAS_DRIVER_ON_IT);
}

async function register(
  { clock }: Context,
  trx: Db,
  userId: string,
  { licencePhoto, ...vehicle }: BodyOf<typeof driverRoutes.register>,
): Promise<DriverRow> {
  const before = await driverRow(trx, userId).forUpdate().executeTakeFirst();
  let licence = before && { id: before.licenceId, name: before.licenceName };
  if (licencePhoto && licencePhoto !== licence?.id) {
    if (licence) await deleteMedia(clock, trx, [licence.id]);
    [licence] = await attachMedia(trx, {
      ownerId: userId,
      purpose: 'licence',
      ids: [licencePhoto],
      field: 'licencePhoto',
    });
  }
  if (!licence) throw invalid('licencePhoto', 'required');
  await labelUser(trx, userId, 'driver');
  // `active` is left alone, so registering again cannot undo a deactivation.
  const details = { ...vehicle, licenceId: licence.id, licenceName: licence.name };
  return trx
    .insertInto('drivers')
    .values({ userId, ...details })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(details))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function report(
  context: Context,
  trx: Db,
  userId: string,
  online: boolean,
  position?: Point,
): Promise<DriverRow> {
  const before = await driverRow(trx, userId).forUpdate().executeTakeFirstOrThrow(notFound);
  if (online && !before.active) throw new Refusal('driver_inactive');
  const trips = await tripsDrivenBy(trx, userId).execute();
  // Where an earlier shift ended, often at home, says nothing of where the driver is now.
  const isSameShift = trips.length > 0 || (online && isOnline(context, before));
  const kept = isSameShift && before.locatedAt ? before : undefined;
  const known = position ? { ...position, locatedAt: context.clock.now() } : kept;
  // With no position, a driver still gets the requests around their city's centre.
  const { lat, lng } = known ?? CITY_BY_ID[(await findUser(trx, userId)).city ?? 'tripoli'];
  const row = await trx
    .updateTable('drivers')
    .set({
      onlineUntil: online ? fromNow(context.clock, DRIVER_SILENCE_SEC * SECOND_MS) : null,
      lat,
      lng,
      locatedAt: known?.locatedAt ?? null,
    })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (position) for (const { id } of trips) await announceTrip(context, trx, id);
  return row;
}

/** Riders still waiting for this driver are told; those aboard finish their trip. */
async function deactivate(context: Context, trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable('drivers')
    .set({ active: false, onlineUntil: null })
    .where('userId', '=', userId)
    .execute();
  const awaited = tripsDrivenBy(trx, userId).where('status', '=', 'accepted').forUpdate();
  for (const { id } of await awaited.execute()) await cancelTrip(context, trx, id, 'driver');
}

export function addDrivers(context: Context): void {
  const { http, db } = context;
  const change = async (write: (trx: Db) => Promise<DriverRow>): Promise<Driver> =>
    toDriver(context, await db.transaction().execute(write));

  http.handle(driverRoutes.me, async ({ viewer }) =>
    toDriver(context, await driverRow(db, viewer.id).executeTakeFirstOrThrow(notFound)),
  );

  http.handle(driverRoutes.register, ({ viewer, body }) =>
    change((trx) => register(context, trx, viewer.id, body)),
  );

  http.handle(driverRoutes.report, ({ viewer, body: { online, lat, lng } }) => {
    const position = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
    if (position) assertInLibya('lat', position);
    return change((trx) => report(context, trx, viewer.id, online, position));
  });

  context.reportables.set('driver', {
    async describe(reader, userId) {
      const row = await driverRow(reader, userId).executeTakeFirst();
      return (
        row && {
          authorId: userId,
          text: row.plate,
          mediaIds: [row.licenceId],
          link: links.driver(),
        }
      );
    },
    async setVisibility(trx, userId, visibility) {
      if (visibility !== 'live') return deactivate(context, trx, userId);
      await trx.updateTable('drivers').set({ active: true }).where('userId', '=', userId).execute();
    },
  });
}
