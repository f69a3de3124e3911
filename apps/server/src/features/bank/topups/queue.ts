import { topUpRoutes, type StaffTopUp } from '@lcs/contracts/api/topups';
import type { Person } from '@lcs/contracts/fields';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { isMatch } from 'es-toolkit/compat';
import type { Context } from '../../../context';
import {
  approve,
  findPendingApproval,
  personIn,
  reject,
  type ApprovalRow,
} from '../../../core/identity/public';
import { madeWithin, paginateCounted } from '../../../platform/database/staffLists';
import type { WithDates } from '../../../platform/http/handler';
import { creditByHand, type Arrival } from '../byHand';
import { customerOfRow, matchesSlip } from '../slips';
import { changeTopUp } from './changes';
import { findTopUp, isCreditable, topUpApproval, topUpCredit } from './credit';

export function addTopUpQueue(context: Context): void {
  const { http, db, clock } = context;
  const topUps = db
    .selectFrom('topups')
    .selectAll()
    .select([customerOfRow, personIn('enteredBy').$castTo<Person | null>().as('operator')]);
  const find = (id: string): Promise<WithDates<StaffTopUp>> =>
    topUps.where('id', '=', id).executeTakeFirstOrThrow(notFound);

  async function waitingApproval(id: string): Promise<ApprovalRow> {
    await findTopUp(db, id);
    const approval = await findPendingApproval(db, topUpApproval, id);
    if (!approval) throw new Refusal('conflict');
    return approval;
  }

  http.handle(topUpRoutes.queue, async ({ viewer, query }) => {
    const found = query.q
      ? topUps.where(await matchesSlip(context, viewer.id, 'topups', query.q))
      : topUps;
    const shown = found
      .where((eb) => eb.and({ status: query.status }))
      .where(madeWithin('topups', query));
    return paginateCounted(shown, query, {
      amountColumn: query.status === 'credited' ? 'arrivedAmount' : 'amount',
    });
  });

  http.handle(topUpRoutes.slip, ({ params }) => find(params.id));

  http.handle(topUpRoutes.credit, async ({ viewer, params, body: arrival }) => {
    const topUp = await findTopUp(db, params.id);
    if (!isCreditable(topUp)) throw new Refusal('conflict');
    await creditByHand(context, {
      kind: topUpApproval,
      targetId: topUp.id,
      userId: topUp.userId,
      operatorId: viewer.id,
      arrival,
      asked: topUp.amount,
      movement: topUpCredit(context, topUp, arrival, viewer.id),
      onProposed: (trx) =>
        changeTopUp(context, trx, topUp, {
          status: 'awaiting_approval',
          arrivedAmount: arrival.amount,
          bankRef: arrival.bankRef,
          enteredBy: viewer.id,
          arrivedAt: clock.now(),
          reason: null,
        }),
    });
    return find(params.id);
  });

  http.handle(topUpRoutes.approve, async ({ viewer, params, body }) => {
    const approval = await waitingApproval(params.id);
    if (!isMatch(approval.details as Arrival, body)) throw new Refusal('conflict');
    await approve(context, viewer, approval);
    return find(params.id);
  });

  http.handle(topUpRoutes.sendBack, async ({ viewer, params, body }) => {
    await reject(context, viewer, await waitingApproval(params.id), body.reason);
    return find(params.id);
  });
}
