import type { Customer } from '@lcs/contracts/api/fundingFields';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { customerOfRow, matchesSlip } from '../../core/payments/public';
import { paginate } from '../../platform/database/queries';
import { changeTopUp } from './changes';
import { creditDeposit, enterDeposit, type Deposit } from './credit';
import type { TopUpRow } from './tables';

const NO_DEPOSIT = { arrivedAmount: null, bankRef: null, enteredBy: null, arrivedAt: null };

function waitingDeposit(topUp: TopUpRow): Deposit {
  const { status, arrivedAmount, bankRef, enteredBy, arrivedAt } = topUp;
  if (status !== 'awaiting_approval' || !arrivedAmount || !bankRef || !enteredBy || !arrivedAt)
    throw new Refusal('conflict');
  return { arrivedAmount, bankRef, enteredBy, arrivedAt };
}

export function addTopUpQueue(context: Context): void {
  const { http, db, clock } = context;
  const topUps = db.selectFrom('topups').selectAll().select(customerOfRow);
  const find = (id: string): Promise<TopUpRow & { customer: Customer }> =>
    topUps.where('id', '=', id).executeTakeFirstOrThrow(notFound);

  http.handle(topUpRoutes.queue, async ({ query }) => {
    const found = query.q ? topUps.where(await matchesSlip(db, 'topups', query.q)) : topUps;
    return paginate(query.status ? found.where('status', '=', query.status) : found, query);
  });

  http.handle(topUpRoutes.credit, async ({ viewer, params, body }) => {
    const topUp = await find(params.id);
    // Money paid in under a reference that its owner had cancelled is still theirs.
    if (topUp.status !== 'pending' && topUp.status !== 'cancelled') throw new Refusal('conflict');
    await enterDeposit(context, topUp, {
      arrivedAmount: body.amount,
      bankRef: body.bankRef,
      enteredBy: viewer.id,
      arrivedAt: clock.now(),
    });
    return find(params.id);
  });

  http.handle(topUpRoutes.approve, async ({ viewer, params, body }) => {
    const topUp = await find(params.id);
    const deposit = waitingDeposit(topUp);
    const { amount = deposit.arrivedAmount, bankRef = deposit.bankRef } = body;
    if (amount !== deposit.arrivedAmount || bankRef !== deposit.bankRef)
      throw new Refusal('conflict');
    await creditDeposit(context, topUp, deposit, viewer.id);
    return find(params.id);
  });

  http.handle(topUpRoutes.sendBack, async ({ viewer, params, body }) => {
    const topUp = await find(params.id);
    const { arrivedAmount: amount, bankRef } = waitingDeposit(topUp);
    await db.transaction().execute(async (trx) => {
      await audit(clock, trx, {
        operatorId: viewer.id,
        action: 'topup.send_back',
        targetId: topUp.id,
        subjectIds: [topUp.userId],
        details: { userId: topUp.userId, amount, bankRef, ...body },
      });
      await changeTopUp(context, trx, topUp, { ...NO_DEPOSIT, status: 'pending' });
    });
    return find(params.id);
  });
}
