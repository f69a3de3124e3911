import { MAX_CASHOUTS_AT_ONCE } from '@lcs/contracts/api/cashouts';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { audit, propose, type ApprovalKind } from '../../../core/identity/public';
import type { Db } from '../../../platform/database/tables';
import { newId, randomReference } from '../../../platform/ids';
import { assertNoBounceWaits } from '../cashouts/bounces';
import { asLostRace, cashOutSignals, payment } from '../cashouts/lifecycle';
import { isAmong, splitStopped } from '../cashouts/records';
import type { CashOutRow } from '../cashouts/tables';
import { fact } from '../facts';
import { booksChanged, claimBankRef, postMovement } from '../movement';
import { findPartner } from '../partners/records';
import { SLIP_REFERENCE_LENGTH } from '../slips';
import type { PayoutRow } from './tables';

export function totalsOf(rows: CashOutRow[]): Pick<PayoutRow, 'count' | 'amount'> {
  return { count: rows.length, amount: sumBy(rows, ({ amount }) => amount) };
}

async function changePayout(
  { bus }: Context,
  trx: Db,
  id: string,
  changes: Partial<PayoutRow>,
): Promise<void> {
  await trx.updateTable('payouts').set(changes).where('id', '=', id).execute();
  await bus.send(trx, [booksChanged]);
}

/** The approved bank cash-outs of a file, or of none, split by whether they are stopped. */
export async function approvedIn(
  context: Context,
  db: Db,
  payoutId: string | null,
  { isLocking = false } = {},
): Promise<[payable: CashOutRow[], stopped: CashOutRow[]]> {
  const rows = await db
    .selectFrom('cashouts')
    .selectAll()
    .where(sql<boolean>`status = 'approved' and method = 'bank'`)
    .where((eb) => eb.and({ payoutId }))
    .orderBy('id')
    .limit(MAX_CASHOUTS_AT_ONCE)
    .$if(isLocking, (query) => query.forNoKeyUpdate())
    .execute();
  return splitStopped(context, db, rows);
}

export const payoutApproval: ApprovalKind<Pick<PayoutRow, 'count' | 'amount'>> = {
  name: 'payout',
  title: { en: 'Pay cash-outs by a payout file', ar: 'صرف سحوبات بملف حوالات' },
  desk: 'finance',
  carryOut: (context, { targetId, record }) =>
    context.db.transaction().execute(async (trx) => {
      await record(trx);
      await changePayout(context, trx, targetId, { status: 'ready' });
    }),
  async onRejected(context, trx, { targetId }) {
    await changePayout(context, trx, targetId, { status: 'rejected' });
    await trx
      .updateTable('cashouts')
      .set({ payoutId: null })
      .where('payoutId', '=', targetId)
      .execute();
    await context.bus.send(trx, cashOutSignals());
  },
};

/** Proposes a file of every cash-out that is ready. The rows' locks keep each in one file only. */
export function makePayout(context: Context, partnerId: string, madeBy: string): Promise<string> {
  return context.db.transaction().execute(async (trx) => {
    const partner = await findPartner(trx, partnerId);
    const [ready] = await approvedIn(context, trx, null, { isLocking: true });
    const rows = ready.filter(({ userId }) => userId !== madeBy);
    if (rows.length === 0) throw new Refusal('nothing_to_pay');
    const [id, ref, totals] = [newId(), randomReference(SLIP_REFERENCE_LENGTH), totalsOf(rows)];
    const owners = await trx
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'operator')
      .where(
        'id',
        'in',
        rows.map(({ userId }) => userId),
      )
      .execute();
    const approvalId = await propose(context, trx, payoutApproval, {
      proposerId: madeBy,
      targetId: id,
      subjectIds: owners.map((owner) => owner.id),
      details: totals,
      facts: [
        fact.partner(partner),
        fact.text('cashOuts', totals.count),
        fact.amount('amount', totals.amount),
        fact.text('reference', ref),
      ],
    });
    const createdAt = context.clock.now();
    await trx
      .insertInto('payouts')
      .values({ id, ref, partnerId, status: 'waiting', ...totals, madeBy, approvalId, createdAt })
      .execute();
    await trx.updateTable('cashouts').set({ payoutId: id }).where(isAmong(rows)).execute();
    await context.bus.send(trx, [booksChanged, ...cashOutSignals()]);
    return id;
  });
}

/** Fixes what a file holds as it first leaves: whatever was stopped or ended since then drops out. */
async function sendPayout(context: Context, trx: Db, id: string): Promise<void> {
  const [rows] = await approvedIn(context, trx, id, { isLocking: true });
  const sentAt = context.clock.now();
  await trx.updateTable('cashouts').set({ sentAt }).where(isAmong(rows)).execute();
  await trx
    .updateTable('cashouts')
    .set({ payoutId: null })
    .where((eb) => eb.and({ payoutId: id, sentAt: null }))
    .execute();
  const status = rows.length > 0 ? 'out' : 'rejected';
  await changePayout(context, trx, id, { status, sentAt, ...totalsOf(rows) });
  await context.bus.send(trx, cashOutSignals(...rows));
}

/** The cash-outs that a bank should pay. Any that it has paid or returned are not offered again. */
export async function exportPayout(
  context: Context,
  id: string,
  operatorId: string,
): Promise<{ payout: PayoutRow; rows: CashOutRow[] }> {
  const file = await context.db.transaction().execute(async (trx) => {
    const payout = await trx
      .selectFrom('payouts')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (payout.status !== 'ready' && payout.status !== 'out') throw new Refusal('conflict');
    if (payout.status === 'ready') await sendPayout(context, trx, id);
    const rows = (await approvedIn(context, trx, id)).flat();
    const details = { ref: payout.ref, ...totalsOf(rows) };
    await audit(context.clock, trx, { operatorId, action: 'payout.export', targetId: id, details });
    return { payout, rows };
  });
  if (file.rows.length === 0) throw new Refusal('nothing_to_pay');
  return file;
}

export async function settlePayout(
  context: Context,
  { id, ref, partnerId, status }: PayoutRow,
  bankRef: string,
  operatorId: string,
): Promise<void> {
  if (status !== 'out') throw new Refusal('conflict');
  const rows = (await approvedIn(context, context.db, id)).flat();
  const movement = payment(context, rows, { paidBy: operatorId, bankRef });
  const side = { partnerId, bankRef, enteredBy: operatorId };
  await postMovement(context, movement, side, {
    async before(trx) {
      if (rows.length === 0) throw new Refusal('conflict');
      await assertNoBounceWaits(trx, rows);
      await claimBankRef(trx, bankRef, false);
      const details = { ref, bankRef, ...totalsOf(rows) };
      await audit(context.clock, trx, {
        operatorId,
        action: 'payout.settle',
        targetId: id,
        details,
      });
    },
    after: (trx) => changePayout(context, trx, id, { bankRef }),
  }).catch(asLostRace);
}
