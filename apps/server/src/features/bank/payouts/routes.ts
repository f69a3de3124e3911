import { PAYOUT_FILE_TYPES, payoutRoutes, type Payout } from '@lcs/contracts/api/payouts';
import { notFound } from '@lcs/contracts/refusal';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { personIn } from '../../../core/identity/public';
import { paginateCounted, withinDays } from '../../../platform/database/staffLists';
import { partnerNameOfRow } from '../partners/records';
import { payoutFile } from './file';
import {
  approvedIn,
  exportPayout,
  makePayout,
  payoutApproval,
  settlePayout,
  totalsOf,
} from './lifecycle';
import type { PayoutRow } from './tables';

type Shown = PayoutRow & Pick<Payout, 'partnerName' | 'maker' | 'openCount' | 'openAmount'>;

function ofOpenOnes(figure: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(select ${figure} from cashouts c where payout_id = payouts.id and c.status = 'approved')`;
}

export function addPayouts(context: Context): void {
  const { http, db } = context;
  context.approvalKinds.push(payoutApproval);
  const payouts = db
    .selectFrom('payouts')
    .selectAll()
    .select([
      partnerNameOfRow,
      personIn('madeBy').as('maker'),
      ofOpenOnes(sql`count(*)`).as('openCount'),
      ofOpenOnes(sql`coalesce(sum(c.amount), 0)`).as('openAmount'),
    ]);
  const find = (id: string): Promise<Shown> =>
    payouts.where('id', '=', id).executeTakeFirstOrThrow(notFound);

  http.handle(payoutRoutes.list, ({ query }) => {
    const ref = query.q ? bankRefKey(query.q) : undefined;
    const shown = payouts.where((eb) => eb.and({ ref })).where(withinDays('createdAt', query));
    return paginateCounted(shown, query, { amountColumn: 'amount' });
  });

  http.handle(payoutRoutes.one, ({ params }) => find(params.id));

  http.handle(payoutRoutes.payable, async ({ viewer }) => {
    const [ready, frozen] = await approvedIn(context, db, null);
    return {
      ...totalsOf(ready.filter(({ userId }) => userId !== viewer.id)),
      frozen: frozen.length,
    };
  });

  http.handle(payoutRoutes.make, async ({ viewer, body }) =>
    find(await makePayout(context, body.partnerId, viewer.id)),
  );

  http.handle(payoutRoutes.export, async ({ viewer, params, body: { type }, reply }) => {
    const { payout, rows } = await exportPayout(context, params.id, viewer.id);
    return reply
      .type(PAYOUT_FILE_TYPES[type])
      .header('content-disposition', `attachment; filename="payout-${payout.ref}.${type}"`)
      .send(await payoutFile(type, payout.ref, rows));
  });

  http.handle(payoutRoutes.settle, async ({ viewer, params, body }) => {
    await settlePayout(context, await find(params.id), body.bankRef, viewer.id);
    return find(params.id);
  });
}
