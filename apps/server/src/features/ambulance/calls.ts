import { ambulanceRoutes, hasPlace, isAwaited, isOpenRequest } from '@lcs/contracts/api/ambulance';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { assertInLibya } from '@lcs/contracts/rules/border';
import type { Context } from '../../context';
import { findUser } from '../../core/identity/public';
import { lockName, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { Viewer } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { emergencyNumbers, ended, lockRequest, requestsWith, save, type Match } from './requests';
import type { RequestRow } from './tables';

type Details = BodyOf<typeof ambulanceRoutes.request>;

/** Whoever holds only the SIM must not read, move or cancel the owner's call. */
function ownedBy({ id: userId, isLocked, sessionId }: Viewer): Match {
  return isLocked ? { userId, lockedSessionId: sessionId } : { userId };
}

function withDetails(row: RequestRow, { lat, lng, accuracyM, address, note }: Details): RequestRow {
  const words = { address: address ?? row.address, note: note ?? row.note };
  if (lat === undefined || lng === undefined) return { ...row, ...words };
  assertInLibya('lat', { lat, lng });
  return { ...row, ...words, lat, lng, accuracyM: accuracyM ?? null };
}

async function blankRequest({ clock }: Context, trx: Db, viewer: Viewer): Promise<RequestRow> {
  return {
    id: newId(),
    userId: viewer.id,
    phone: (await findUser(trx, viewer.id)).phone,
    lockedSessionId: viewer.isLocked ? viewer.sessionId : null,
    lat: null,
    lng: null,
    accuracyM: null,
    address: null,
    note: '',
    status: 'sent',
    isOnBoard: true,
    endedFrom: null,
    endedAt: null,
    calledAgainAt: null,
    createdAt: clock.now(),
  };
}

async function takeCall(
  context: Context,
  trx: Db,
  viewer: Viewer,
  { isPlaceUnknown, ...details }: Details,
): Promise<RequestRow> {
  await lockName(trx, `ambulance:${viewer.id}`);
  const onBoard = await requestsWith(trx, ownedBy(viewer))
    .where('isOnBoard', '=', true)
    .orderBy('id', 'desc')
    .forUpdate()
    .execute();
  // Another phone's locked session would read whatever was added to its call.
  const awaited = onBoard.find(
    (row) => isAwaited(row) && (row.lockedSessionId ?? viewer.sessionId) === viewer.sessionId,
  );
  const before = awaited
    ? { ...awaited, calledAgainAt: context.clock.now() }
    : await blankRequest(context, trx, viewer);
  // Asking again with the note left empty must not wipe what the dispatcher has.
  const row = withDetails(before, { ...details, note: details.note || undefined });
  if (!awaited && !isPlaceUnknown && !hasPlace(row)) throw invalid('address', 'required');
  return save(context, trx, row);
}

/** Free, and never refused for a wallet's state, a suspension or a rate limit. */
export function addCalls(context: Context): void {
  const { http, db } = context;

  http.handle(ambulanceRoutes.numbers, () =>
    Promise.resolve({ numbers: emergencyNumbers(context) }),
  );

  http.handle(ambulanceRoutes.request, ({ viewer, body }) =>
    db.transaction().execute((trx) => takeCall(context, trx, viewer, body)),
  );

  http.handle(ambulanceRoutes.list, ({ viewer, query }) =>
    paginate(requestsWith(db, ownedBy(viewer)), query),
  );

  http.handle(ambulanceRoutes.amend, ({ viewer, params: { id }, body }) =>
    db.transaction().execute(async (trx) => {
      const row = await lockRequest(trx, { id, ...ownedBy(viewer) });
      if (!isOpenRequest(row)) throw new Refusal('closed');
      return save(context, trx, withDetails(row, body));
    }),
  );

  http.handle(ambulanceRoutes.cancel, ({ viewer, params: { id } }) =>
    db.transaction().execute(async (trx) => {
      const row = await lockRequest(trx, { id, ...ownedBy(viewer) });
      if (row.status === 'cancelled') return row;
      return save(context, trx, ended(context, row, 'cancelled'));
    }),
  );
}
