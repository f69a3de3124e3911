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
export async function changeTopUp(
  context: Context,
  db: Db,
  seen: TopUpRow,
  changes: Partial<TopUpRow>,
): Promise<TopUpRow> {
  const changed = await db
    .updateTable('topups')
    .set(changes)
    .where('id', '=', seen.id)
    .where('status', '=', seen.status)
    .where('bankRef', 'is not distinct from', seen.bankRef)
    .where('arrivedAmount', 'is not distinct from', seen.arrivedAmount)
    .where('enteredBy', 'is not distinct from', seen.enteredBy)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
  await announceTopUp(context, db, changed);
  return changed;
}
