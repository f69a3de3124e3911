import { cashOutRoutes, MAX_CASHOUTS_AT_ONCE } from '@lcs/contracts/api/cashouts';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../../context';
import { approveCashOuts } from './lifecycle';
import { isAmong, risksOfCashOuts, splitStopped } from './records';
import type { CashOutRow } from './tables';

/** Those that need no closer look: not flagged or stopped, and not this operator's own. */
async function plainOnes(
  context: Context,
  rows: CashOutRow[],
  operatorId: string,
): Promise<CashOutRow[]> {
  const [free] = await splitStopped(context, context.db, rows);
  const risks = await risksOfCashOuts(context, rows);
  return free.filter(({ id, userId }) => userId !== operatorId && !risks.get(id)?.flags.length);
}

export function addBulkApproval(context: Context): void {
  const { http, db } = context;
  const requested = db
    .selectFrom('cashouts')
    .selectAll()
    .where('status', '=', 'requested')
    .orderBy('id')
    .limit(MAX_CASHOUTS_AT_ONCE);

  http.handle(cashOutRoutes.approvable, async ({ viewer }) => {
    const rows = await requested.execute();
    const plain = await plainOnes(context, rows, viewer.id);
    return {
      ids: plain.map(({ id }) => id),
      amount: sumBy(plain, ({ amount }) => amount),
      leftOut: rows.length - plain.length,
    };
  });

  http.handle(cashOutRoutes.approveMany, async ({ viewer, body: { ids } }) => {
    const rows = await requested.where(isAmong(ids.map((id) => ({ id })))).execute();
    const plain = await plainOnes(context, rows, viewer.id);
    const approved = await db.transaction().execute(async (trx) => {
      const waiting = await trx
        .selectFrom('cashouts')
        .selectAll()
        .where(isAmong(plain))
        .where('status', '=', 'requested')
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      await approveCashOuts(context, trx, waiting, viewer.id);
      return waiting;
    });
    return {
      approved: approved.length,
      amount: sumBy(approved, ({ amount }) => amount),
      leftOut: ids.length - approved.length,
    };
  });
}
