import {
  ambulanceRoutes,
  ambulanceUpdated,
  BUNDLED_EMERGENCY_NUMBERS,
} from '@lcs/contracts/api/ambulance';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../platform/database/tables';
import { staffRefresh, toUser } from '../../platform/realtime/frames';
import type { RequestRow } from './tables';

export type Match = Partial<Record<'id' | 'userId' | 'lockedSessionId', string>>;

export function emergencyNumbers({ config }: Context): string[] {
  return config.emergencyNumbers ?? BUNDLED_EMERGENCY_NUMBERS;
}

export function requestsWith(
  db: Db,
  match: Match,
): SelectQueryBuilder<Tables, 'ambulanceRequests', RequestRow> {
  return db
    .selectFrom('ambulanceRequests')
    .selectAll()
    .where((eb) => eb.and(match));
}

export function lockRequest(trx: Db, match: Match): Promise<RequestRow> {
  return requestsWith(trx, match).forUpdate().executeTakeFirstOrThrow(notFound);
}

export function ended(
  { clock }: Context,
  row: RequestRow,
  status: 'closed' | 'cancelled',
): RequestRow {
  if (row.status === 'closed' || row.status === 'cancelled') throw new Refusal('closed');
  // A crew that is on the road must be called back, so the dispatcher has to see this.
  const isOnBoard = status === 'cancelled' && row.status !== 'sent';
  return { ...row, status, endedFrom: row.status, endedAt: clock.now(), isOnBoard };
}

/** Stores a request as it now stands, and tells its caller and the board. */
export async function save({ bus }: Context, trx: Db, row: RequestRow): Promise<RequestRow> {
  await trx
    .insertInto('ambulanceRequests')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  const { phone: _phone, lockedSessionId: _session, isOnBoard: _isOnBoard, ...shown } = row;
  await bus.send(trx, [
    toUser(row.userId, ambulanceUpdated, shown),
    staffRefresh(ambulanceRoutes.board),
  ]);
  return row;
}
