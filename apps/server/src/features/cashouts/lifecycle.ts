import { cashOutRoutes, cashOutUpdated, type RefundedStatus } from '@lcs/contracts/api/cashouts';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { PICKUP_DAYS } from '@lcs/contracts/rules/funding';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import { refuseUsedBankRef } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { move, type Posting } from '../../ledger/posting';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import type { Signal } from '../../platform/realtime/bus';
import { staffRefresh, toUser } from '../../platform/realtime/frames';
import type { CashOutRow } from './tables';

interface Step {
  changes: Partial<CashOutRow>;
  notice?: NoticeKind;
  /** The operator and what they did, unless the owner or the clock took the step. */
  by?: { operatorId: string; action: string };
}

const REFUND_NOTICES: Record<RefundedStatus, NoticeKind | undefined> = {
  rejected: 'cashout_rejected',
  bounced: 'cashout_bounced',
  expired: 'cashout_expired',
  cancelled: undefined,
};

export function sourceAccount({ source, userId }: Pick<CashOutRow, 'source' | 'userId'>): string {
  return source === 'balance' ? account.balance(userId) : account.gifts(userId);
}

export function cashOutSignals({ id, userId }: Pick<CashOutRow, 'id' | 'userId'>): Signal[] {
  return [toUser(userId, cashOutUpdated, { id }), staffRefresh(cashOutRoutes.queue)];
}

/** Moves a cash-out on only from the status in which it was read, so that of two racers one wins. */
async function takeStep(
  context: Context,
  trx: Db,
  seen: CashOutRow,
  { changes, notice, by }: Step,
): Promise<void> {
  const { id, userId, amount } = seen;
  const { reason, bankRef } = changes;
  if (by) {
    const details = { userId, amount, reason, bankRef };
    await audit(context.clock, trx, { ...by, targetId: id, subjectIds: [userId], details });
  }
  await trx
    .updateTable('cashouts')
    .set(changes)
    .where('id', '=', id)
    .where('status', '=', seen.status)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict'))
    .catch(refuseUsedBankRef);
  await context.bus.send(trx, cashOutSignals(seen));
  if (!notice) return;
  const params = { amount, ...(reason && { reason }) };
  await notify(context, trx, { userId, kind: notice, params, link: links.cashOut(id) });
}

async function postStep(
  context: Context,
  seen: CashOutRow,
  posting: Omit<Posting, 'amount'>,
  step: Step,
): Promise<void> {
  try {
    await context.ledger.post({
      ...posting,
      amount: seen.amount,
      link: links.cashOut(seen.id),
      alongside: (trx) => takeStep(context, trx, seen, step),
    });
  } catch (error) {
    // The holding account is short only when a racer has just taken this very money out of it.
    const lostRace = isRefusal(error, 'insufficient_balance');
    throw lostRace ? new Refusal('conflict') : error;
  }
}

export function approveCashOut(
  context: Context,
  seen: CashOutRow,
  operatorId: string,
): Promise<void> {
  const { db, clock } = context;
  const isPickup = seen.method === 'cash';
  const expiresAt = isPickup ? fromNow(clock, PICKUP_DAYS * DAY_MS) : null;
  return db.transaction().execute((trx) =>
    takeStep(context, trx, seen, {
      changes: { status: 'approved', approvedAt: clock.now(), expiresAt },
      notice: isPickup ? 'cashout_ready' : 'cashout_approved',
      by: { operatorId, action: 'cashout.approve' },
    }),
  );
}

/** Takes the held money off the platform. It names no user, as it moves nobody's wallet. */
export function payCashOut(
  context: Context,
  seen: CashOutRow,
  operatorId: string,
  bankRef?: string,
): Promise<void> {
  return postStep(
    context,
    seen,
    { type: 'cashout', legs: move(seen.amount, account.heldCashOuts, account.bank) },
    {
      changes: { status: 'paid', paidAt: context.clock.now(), bankRef },
      notice: 'cashout_paid',
      by: { operatorId, action: 'cashout.pay' },
    },
  );
}

/** Returns the money to where it came from. The database allows one reversal of each request. */
export function refundCashOut(
  context: Context,
  seen: CashOutRow,
  { status, reason, by }: { status: RefundedStatus; reason?: string; by?: Step['by'] },
): Promise<void> {
  const from = seen.status === 'paid' ? account.bank : account.heldCashOuts;
  const legs = move(seen.amount, from, sourceAccount(seen));
  return postStep(
    context,
    seen,
    { type: 'reversal', toId: seen.userId, reversesId: seen.id, legs },
    {
      changes: { status, reason, refundedAt: context.clock.now() },
      notice: REFUND_NOTICES[status],
      by,
    },
  );
}
