import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import type { Customer } from '@lcs/contracts/api/fundingFields';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { customerOfRow, matchesSlip, walletSummary } from '../../core/payments/public';
import { paginate } from '../../platform/database/queries';
import { approveCashOut, payCashOut, refundCashOut } from './lifecycle';
import { checkPickupCode } from './pickup';
import type { CashOutRow } from './tables';

type StaffRow = CashOutRow & { customer: Customer };

interface Expected {
  statuses: CashOutRow['status'][];
  method?: CashOutRow['method'];
}

/** Someone who freezes a wallet after a theft expects its pending cash-outs to stop too. */
async function assertNotFrozen(context: Context, userId: string): Promise<void> {
  if ((await walletSummary(context, userId)).frozen) throw new Refusal('owner_frozen');
}

export function addCashOutQueue(context: Context): void {
  const { http, db } = context;
  const cashOuts = db.selectFrom('cashouts').selectAll().select(customerOfRow);
  const find = (id: string): Promise<StaffRow> =>
    cashOuts.where('id', '=', id).executeTakeFirstOrThrow(notFound);

  async function decide(
    id: string,
    { statuses, method }: Expected,
    act: (seen: CashOutRow) => Promise<void>,
  ): Promise<StaffRow> {
    const seen = await find(id);
    if (!statuses.includes(seen.status) || (method && method !== seen.method))
      throw new Refusal('conflict');
    await act(seen);
    return find(id);
  }

  http.handle(cashOutRoutes.queue, async ({ query: { q, status, ...page } }) => {
    const found = q ? cashOuts.where(await matchesSlip(db, 'cashouts', q)) : cashOuts;
    // Whoever has waited longest comes first.
    const order = status === 'requested' || status === 'approved' ? 'asc' : 'desc';
    return paginate(status ? found.where('status', '=', status) : found, page, 'id', order);
  });

  http.handle(cashOutRoutes.approve, ({ viewer, params }) =>
    decide(params.id, { statuses: ['requested'] }, async (seen) => {
      await assertNotFrozen(context, seen.userId);
      await approveCashOut(context, seen, viewer.id);
    }),
  );

  http.handle(cashOutRoutes.reject, ({ viewer, params, body }) =>
    decide(params.id, { statuses: ['requested', 'approved'] }, (seen) => {
      const by = { operatorId: viewer.id, action: 'cashout.reject' };
      return refundCashOut(context, seen, { status: 'rejected', reason: body.reason, by });
    }),
  );

  // The bank has already sent the money by now, so a freeze does not stop the record of it.
  http.handle(cashOutRoutes.deposit, ({ viewer, params, body }) =>
    decide(params.id, { statuses: ['approved'], method: 'bank' }, (seen) =>
      payCashOut(context, seen, viewer.id, body.bankRef),
    ),
  );

  http.handle(cashOutRoutes.handOver, ({ viewer, params, body }) =>
    decide(params.id, { statuses: ['approved'], method: 'cash' }, async (seen) => {
      await assertNotFrozen(context, seen.userId);
      await checkPickupCode(context, seen.id, viewer.id, body.pickupCode);
      await payCashOut(context, seen, viewer.id);
    }),
  );

  http.handle(cashOutRoutes.bounce, ({ viewer, params, body }) =>
    decide(params.id, { statuses: ['approved', 'paid'], method: 'bank' }, (seen) => {
      const by = { operatorId: viewer.id, action: 'cashout.bounce' };
      return refundCashOut(context, seen, { status: 'bounced', reason: body.reason, by });
    }),
  );
}
