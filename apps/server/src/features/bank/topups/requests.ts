import { topUpRoutes, type TopUp } from '@lcs/contracts/api/topups';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { mapPage, paginate } from '../../../platform/database/queries';
import type { WithDates } from '../../../platform/http/handler';
import { newId, randomReference } from '../../../platform/ids';
import { SLIP_REFERENCE_LENGTH } from '../slips';
import { announceTopUp, changeTopUp } from './changes';
import type { TopUpRow } from './tables';

const REQUEST_LIMIT = { max: 60, perSec: 3600 };

/** What an operator typed may be wrong, so its owner sees no amount until it is credited. */
function forOwner({ status, arrivedAmount, ...row }: TopUpRow): WithDates<TopUp> {
  return {
    ...row,
    status: status === 'sent_back' ? 'awaiting_approval' : status,
    arrivedAmount: status === 'credited' ? arrivedAmount : null,
  };
}

export function addTopUpRequests(context: Context): void {
  const { http, db, clock } = context;
  const findOwn = (userId: string, id: string): Promise<TopUpRow> =>
    db
      .selectFrom('topups')
      .selectAll()
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(notFound);

  http.handle(
    topUpRoutes.request,
    async ({ viewer, body }) => {
      let topUp: TopUpRow | undefined;
      while (!topUp) {
        topUp = await db
          .insertInto('topups')
          .values({
            id: newId(),
            userId: viewer.id,
            ref: randomReference(SLIP_REFERENCE_LENGTH),
            amount: body.amount,
            status: 'pending',
            createdAt: clock.now(),
          })
          .onConflict((conflict) => conflict.doNothing())
          .returningAll()
          .executeTakeFirst();
      }
      await announceTopUp(context, db, topUp);
      return forOwner(topUp);
    },
    { limit: REQUEST_LIMIT },
  );

  http.handle(topUpRoutes.list, async ({ viewer, query }) => {
    const own = db.selectFrom('topups').selectAll().where('userId', '=', viewer.id);
    return mapPage(await paginate(own, query), forOwner);
  });

  http.handle(topUpRoutes.one, ({ viewer, params }) =>
    findOwn(viewer.id, params.id).then(forOwner),
  );

  http.handle(topUpRoutes.cancel, async ({ viewer, params }) => {
    const topUp = await findOwn(viewer.id, params.id);
    if (topUp.status !== 'pending') throw new Refusal('conflict');
    return forOwner(await changeTopUp(context, db, topUp, { status: 'cancelled' }));
  });
}
