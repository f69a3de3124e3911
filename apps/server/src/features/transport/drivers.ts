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
import { auditRead, findUser, labelUser } from '../../core/identity/public';
import { attachMedia, deleteMedia, signedUrl } from '../../core/media/public';
import { fromNow } from '../../platform/clock';
import { asJson, paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { Viewer } from '../../platform/http/handler';
import { renewOffers } from './offers';
import { cancelTrip } from './rides';
import { announceTrip, HAS_DRIVER_ON_IT } from './tripRecords';

const SIGN_OUT_CHECK_SEC = 5;

type DriverRow = Selectable<Tables['drivers']>;

function isOnline({ clock }: Context, { onlineUntil }: Pick<DriverRow, 'onlineUntil'>): boolean {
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
  context: Context,
  trx: Db,
  userId: string,
  { licencePhoto, ...vehicle }: BodyOf<typeof driverRoutes.register>,
): Promise<DriverRow> {
  const before = await driverRow(trx, userId).forUpdate().executeTakeFirst();
  let licence = before && { id: before.licenceId, name: before.licenceName };
  if (licencePhoto && licencePhoto !== licence?.id) {
    if (licence) await deleteMedia(context.clock, trx, [licence.id]);
    [licence] = await attachMedia(trx, {
      ownerId: userId,
      purpose: 'licence',
      ids: [licencePhoto],
      field: 'licencePhoto',
    });
  }
  if (!licence) throw invalid('licencePhoto', 'required');
  await labelUser(trx, userId, 'driver');
  if (before && before.seats !== vehicle.seats) await renewOffers(trx, userId);
  // A rider must know which vehicle to look for. Trips that have ended keep theirs.
  const { plate, vehicleType } = vehicle;
  for (const { id } of await tripsDrivenBy(trx, userId).forUpdate().execute()) {
    await trx
      .updateTable('trips')
      .set({ vehicle: asJson({ plate, vehicleType }) })
      .where('id', '=', id)
      .execute();
    await announceTrip(context, trx, id);
  }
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
  { id: userId, sessionId }: Viewer,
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
      sessionId,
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
async function takeOffTheRoad(context: Context, trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable('drivers')
    .set({ onlineUntil: null })
    .where('userId', '=', userId)
    .execute();
  const awaited = tripsDrivenBy(trx, userId).where('status', '=', 'accepted').forUpdate();
  for (const { id } of await awaited.execute()) await cancelTrip(context, trx, id, 'driver');
}

/** However the session ended, and whether or not the phone could say so, its driver is off the road. */
async function dropSignedOutDrivers(context: Context): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    const awaited = trx
      .selectFrom('trips')
      .select('driverId')
      .where(HAS_DRIVER_ON_IT)
      .where('status', '=', 'accepted');
    const gone = await trx
      .selectFrom('drivers')
      .select('userId')
      .where((eb) => eb('onlineUntil', '>', context.clock.now()).or('userId', 'in', awaited))
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('sessions').select('id').whereRef('id', '=', 'drivers.sessionId'))),
      )
      .forUpdate()
      .skipLocked()
      .execute();
    for (const { userId } of gone) await takeOffTheRoad(context, trx, userId);
  });
}

function addStaffList(context: Context): void {
  const { http, db, clock } = context;
  http.handle(driverRoutes.all, async ({ viewer, query }) => {
    const all = db
      .selectFrom('drivers')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId as id', 'name', 'phone', 'city'])
      .select(['plate', 'seats', 'vehicleType', 'active', 'onlineUntil'])
      .where('users.status', 'not in', ['closing', 'deleted'])
      .$if(query.only === 'online', (some) => some.where('onlineUntil', '>', clock.now()));
    const page = await paginate(all, query, 'drivers.userId');
    await auditRead(context, {
      operatorId: viewer.id,
      action: 'lookup.drivers',
      targetId: 'drivers',
      subjectIds: page.items.map(({ id }) => id),
    });
    return {
      ...page,
      items: page.items.map((row) => ({ ...row, online: isOnline(context, row) })),
    };
  });
}

export function addDrivers(context: Context): void {
  const { http, db, tasks } = context;
  addStaffList(context);
  tasks.sweep('signed-out drivers', SIGN_OUT_CHECK_SEC, () => dropSignedOutDrivers(context));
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
    return change((trx) => report(context, trx, viewer, online, position));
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
      const active = visibility === 'live';
      await trx.updateTable('drivers').set({ active }).where('userId', '=', userId).execute();
      if (!active) await takeOffTheRoad(context, trx, userId);
    },
  });
}
