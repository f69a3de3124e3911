import { cashOutRoutes, type StaffCashOut } from '@lcs/contracts/api/cashouts';
import type { Person } from '@lcs/contracts/fields';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { personIn } from '../../../core/identity/public';
import { account } from '../../../ledger/accounts';
import { madeWithin, paginateCounted } from '../../../platform/database/staffLists';
import type { Db } from '../../../platform/database/tables';
import type { WithDates } from '../../../platform/http/handler';
import { claimBankRef, postMovement, together, type BankSide } from '../movement';
import { findPartner } from '../partners/records';
import { customerOfRow, matchesSlip } from '../slips';
import { bounce } from './bounces';
import { approveCashOuts, asLostRace, payment, refundCashOut } from './lifecycle';
import { pickupWithCode } from './pickup';
import {
  assertNotStopped,
  disputedOnes,
  findCashOut,
  frozenOwners,
  risksOfCashOuts,
} from './records';
import type { CashOutRow } from './tables';

type Shown = WithDates<StaffCashOut>;
type Selected = CashOutRow & Pick<StaffCashOut, 'customer' | 'approver' | 'payer'>;

interface Expected {
  statuses: CashOutRow['status'][];
  method?: CashOutRow['method'];
}

async function forStaff(context: Context, rows: Selected[]): Promise<Shown[]> {
  const frozen = await frozenOwners(context, context.db, rows);
  const disputed = await disputedOnes(context.db, rows);
  const risks = await risksOfCashOuts(
    context,
    rows.filter(({ status }) => status === 'requested'),
  );
  return rows.map((row) => ({
    ...row,
    isFrozen: frozen.has(row.userId),
    isDisputed: disputed.has(row),
    risk: risks.get(row.id) ?? null,
  }));
}

async function payByHand(
  context: Context,
  seen: CashOutRow,
  operatorId: string,
  { partnerId, bankRef }: BankSide,
  before: (trx: Db) => Promise<void>,
): Promise<void> {
  if (partnerId) await findPartner(context.db, partnerId);
  const by = { operatorId, action: 'cashout.pay' };
  // A leg of nothing takes the wallet's lock, which a freeze and a report also take.
  const movement = together(payment(context, [seen], { paidBy: operatorId, bankRef, by }), {
    legs: [[account.balance(seen.userId), 0]],
    entries: [],
  });
  const side = { partnerId, bankRef, enteredBy: operatorId };
  await postMovement(context, movement, side, { before }).catch(asLostRace);
}

export function addCashOutQueue(context: Context): void {
  const { http, db } = context;
  const cashOuts = db
    .selectFrom('cashouts')
    .selectAll()
    .select([
      customerOfRow,
      personIn('approvedBy').$castTo<Person | null>().as('approver'),
      personIn('paidBy').$castTo<Person | null>().as('payer'),
    ]);

  async function find(id: string): Promise<Shown> {
    const [shown] = await forStaff(context, await cashOuts.where('id', '=', id).execute());
    if (!shown) throw notFound();
    return shown;
  }

  async function decide(
    id: string,
    { statuses, method }: Expected,
    act: (seen: CashOutRow) => Promise<void>,
  ): Promise<Shown> {
    const seen = await findCashOut(db, id);
    if (!statuses.includes(seen.status) || (method && method !== seen.method))
      throw new Refusal('conflict');
    await act(seen);
    return find(id);
  }

  http.handle(cashOutRoutes.queue, async ({ viewer, query: { q, status, ...query } }) => {
    const found = q
      ? cashOuts.where(await matchesSlip(context, viewer.id, 'cashouts', q))
      : cashOuts;
    // Whoever has waited longest comes first.
    const direction = status === 'requested' || status === 'approved' ? 'asc' : 'desc';
    const shown = found.where((eb) => eb.and({ status })).where(madeWithin('cashouts', query));
    const page = await paginateCounted(shown, query, { amountColumn: 'amount', direction });
    return { ...page, items: await forStaff(context, page.items) };
  });

  http.handle(cashOutRoutes.slip, ({ params }) => find(params.id));

  http.handle(cashOutRoutes.approve, ({ viewer, params, body }) =>
    decide(params.id, { statuses: ['requested'] }, async (seen) => {
      await assertNotStopped(context, db, seen);
      const risk = (await risksOfCashOuts(context, [seen])).get(seen.id);
      if (risk?.flags.length && !body?.reason) throw invalid('reason', 'reason_for_flagged');
      await db
        .transaction()
        .execute((trx) => approveCashOuts(context, trx, [seen], viewer.id, body?.reason));
    }),
  );

  http.handle(cashOutRoutes.reject, ({ viewer, params, body }) =>
    decide(params.id, { statuses: ['requested', 'approved'] }, (seen) => {
      if (seen.sentAt) throw new Refusal('out_with_bank');
      const by = { operatorId: viewer.id, action: 'cashout.reject' };
      return refundCashOut(context, seen, { status: 'rejected', reason: body.reason, by });
    }),
  );

  http.handle(cashOutRoutes.deposit, ({ viewer, params, body }) =>
    decide(params.id, { statuses: ['approved'], method: 'bank' }, async (seen) => {
      // A payout file took two operators, and once the bank has it a freeze comes too late.
      const file = seen.sentAt
        ? await db
            .selectFrom('payouts')
            .select('partnerId')
            .where('id', '=', seen.payoutId)
            .executeTakeFirst()
        : undefined;
      if (!file && seen.approvedBy === viewer.id) throw new Refusal('approver_cannot_pay');
      await payByHand(context, seen, viewer.id, { ...body, ...file }, async (trx) => {
        if (!file) await assertNotStopped(context, trx, seen);
        await claimBankRef(trx, body.bankRef, false);
      });
    }),
  );

  http.handle(cashOutRoutes.handOver, ({ viewer, params, body: { pickupCode, partnerId } }) =>
    decide(params.id, { statuses: ['approved', 'locked'], method: 'cash' }, async (seen) => {
      if (seen.approvedBy === viewer.id) throw new Refusal('approver_cannot_pay');
      await assertNotStopped(context, db, seen);
      await pickupWithCode(context, [seen.id], viewer.id, pickupCode);
      await payByHand(context, seen, viewer.id, { partnerId }, (trx) =>
        assertNotStopped(context, trx, seen),
      );
    }),
  );

  http.handle(cashOutRoutes.bounce, ({ viewer, params, body }) =>
    decide(params.id, { statuses: ['approved', 'paid'], method: 'bank' }, (seen) =>
      bounce(context, viewer, seen, body.reason),
    ),
  );
}
