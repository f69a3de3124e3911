import { cashOutRoutes, MAX_CASHOUTS_AT_ONCE } from '@lcs/contracts/api/cashouts';
import { isRefusal } from '@lcs/contracts/refusal';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { approveCashOut } from './lifecycle';
import { frozenOwners, risksOfCashOuts } from './records';
import type { CashOutRow } from './tables';

/** Those that need no closer look: not flagged, not frozen, and not this operator's own. */
async function plainOnes(
  context: Context,
  rows: CashOutRow[],
  operatorId: string,
): Promise<CashOutRow[]> {
  const frozen = await frozenOwners(context, context.db, rows);
  const risks = await risksOfCashOuts(context, rows);
  return rows.filter(
    ({ id, userId }) =>
      userId !== operatorId && !frozen.has(userId) && !risks.get(id)?.flags.length,
  );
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
    const rows = await requested.where(sql<boolean>`id = any(${ids}::uuid[])`).execute();
    const approved: CashOutRow[] = [];
    for (const row of await plainOnes(context, rows, viewer.id)) {
      try {
        await approveCashOut(context, row, viewer.id);
        approved.push(row);
      } catch (error) {
        if (!isRefusal(error, 'conflict')) throw error;
      }
    }
    return {
      approved: approved.length,
      amount: sumBy(approved, ({ amount }) => amount),
      leftOut: ids.length - approved.length,
    };
  });
}
