import type { Target } from '@lcs/contracts/api/reports';
import type { Selectable } from 'kysely';
import type { Context } from '../../../context';
import type { Db, Tables } from '../../../platform/database/tables';
import type { Queue } from '../../../platform/tasks';

export type BatchRow = Selectable<Tables['moderationBatches']>;

/** The `revision` of an item's case when the batch was made, or 0. A later decision is left alone. */
export type Member = Target & { revision: number };

// Each item has a transaction of its own, so a batch of thousands holds no lock for long.
export const BATCH_TIME_LIMIT_SEC = 600;
export const DECIDING: Queue<{ batchId: string; members: Member[] }> = {
  name: 'moderation-batches',
  timeLimitSec: BATCH_TIME_LIMIT_SEC,
};
export const UNDOING: Queue<{ batchId: string }> = {
  name: 'moderation-undoing',
  timeLimitSec: BATCH_TIME_LIMIT_SEC,
};

/** False when it was undone already. */
export async function beginUndo(
  { clock, tasks }: Context,
  trx: Db,
  batchId: string,
  undoReason: string,
): Promise<boolean> {
  const begun = await trx
    .updateTable('moderationBatches')
    .set({ undoneAt: clock.now(), undoReason })
    .where((eb) => eb.and({ id: batchId, undoneAt: null }))
    .returning('id')
    .executeTakeFirst();
  if (begun) await tasks.add(trx, UNDOING, { batchId });
  return begun !== undefined;
}

/** Lifting a ban, on appeal or not, brings back what was removed with it. */
export async function undoWithBan(
  context: Context,
  trx: Db,
  batchId: string,
  reason: string,
): Promise<void> {
  const { kind } = await trx
    .selectFrom('moderationBatches')
    .select('kind')
    .where('id', '=', batchId)
    .executeTakeFirstOrThrow();
  if (kind === 'everything') await beginUndo(context, trx, batchId, reason);
}
