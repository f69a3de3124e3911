import { topUpRoutes } from '@lcs/contracts/api/topups';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { paginate } from '../../platform/database/queries';
import { newId, randomReference } from '../../platform/ids';
import { announceTopUp, changeTopUp } from './changes';
import type { TopUpRow } from './tables';

const REFERENCE_LENGTH = 8;
const REQUEST_LIMIT = { max: 60, perSec: 3600 };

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
            ref: randomReference(REFERENCE_LENGTH),
            amount: body.amount,
            status: 'pending',
            createdAt: clock.now(),
          })
          .onConflict((conflict) => conflict.column('ref').doNothing())
          .returningAll()
          .executeTakeFirst();
      }
      await announceTopUp(context, db, topUp);
      return topUp;
    },
    { limit: REQUEST_LIMIT },
  );

  http.handle(topUpRoutes.list, ({ viewer, query }) =>
    paginate(db.selectFrom('topups').selectAll().where('userId', '=', viewer.id), query),
  );

  http.handle(topUpRoutes.one, ({ viewer, params }) => findOwn(viewer.id, params.id));

  http.handle(topUpRoutes.cancel, async ({ viewer, params }) => {
    const topUp = await findOwn(viewer.id, params.id);
    if (topUp.status !== 'pending') throw new Refusal('conflict');
    return changeTopUp(context, db, topUp, { status: 'cancelled' });
  });
}
