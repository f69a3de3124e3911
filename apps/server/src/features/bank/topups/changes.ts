import { topUpRoutes, topUpUpdated } from '@lcs/contracts/api/topups';
import { Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { staffRefresh, toUser } from '../../../platform/realtime/frames';
import type { TopUpRow } from './tables';

export function announceTopUp({ bus }: Context, db: Db, { id, userId }: TopUpRow): Promise<void> {
  return bus.send(db, [toUser(userId, topUpUpdated, { id }), staffRefresh(topUpRoutes.queue)]);
}

/** Changes a top-up only if it is still as it was read, so that of two racers one wins. */
export function updateTopUp(db: Db, seen: TopUpRow, changes: Partial<TopUpRow>): Promise<TopUpRow> {
  const { id, status, bankRef, arrivedAmount, enteredBy } = seen;
  return db
    .updateTable('topups')
    .set(changes)
    .where((eb) => eb.and({ id, status, bankRef, arrivedAmount, enteredBy }))
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
}

export async function changeTopUp(
  context: Context,
  db: Db,
  seen: TopUpRow,
  changes: Partial<TopUpRow>,
): Promise<TopUpRow> {
  const changed = await updateTopUp(db, seen, changes);
  await announceTopUp(context, db, changed);
  return changed;
}
