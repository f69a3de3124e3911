import { cashOutRoutes, cashOutUpdated, type RefundedStatus } from '@lcs/contracts/api/cashouts';
import { payoutRoutes } from '@lcs/contracts/api/payouts';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { PICKUP_DAYS } from '@lcs/contracts/rules/funding';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { admitLateMoney, audit, cancelApproval } from '../../../core/identity/public';
import { notify } from '../../../core/notices/public';
import { account } from '../../../ledger/accounts';
import { move } from '../../../ledger/posting';
import { fromNow } from '../../../platform/clock';
import { unnest } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import type { Signal } from '../../../platform/realtime/bus';
import { staffRefresh, toUser } from '../../../platform/realtime/frames';
import { recordFloat } from '../agents/float';
import { booksChanged, postMovement, type Movement } from '../movement';
import type { CashOutRow } from './tables';

export const BOUNCE = { name: 'cashout.bounce', desk: 'finance' } as const;

interface Step {
  changes: Partial<CashOutRow>;
  notice?: NoticeKind;
  /** The operator and what they did, unless the owner, a statement or the clock took the step. */
  by?: { operatorId: string; action: string; reason?: string };
}

export interface Refund extends Pick<Step, 'by'> {
  status: RefundedStatus;
  reason?: string;
  /** Records the second operator's approval. */
  record?: (trx: Db) => Promise<void>;
}

const REFUND_NOTICES: Record<RefundedStatus, NoticeKind | undefined> = {
  rejected: 'cashout_rejected',
  bounced: 'cashout_bounced',
  expired: 'cashout_expired',
  locked: 'cashout_locked',
  cancelled: undefined,
};
const SOURCE_ACCOUNTS = {
  balance: account.balance,
  giftBalance: account.gifts,
  float: account.float,
};

export function sourceAccount({ source, userId }: Pick<CashOutRow, 'source' | 'userId'>): string {
  return SOURCE_ACCOUNTS[source](userId);
}

export function cashOutSignals(...rows: Pick<CashOutRow, 'id' | 'userId'>[]): Signal[] {
  const owners = rows.map(({ id, userId }) => toUser(userId, cashOutUpdated, { id }));
  return [...owners, staffRefresh(cashOutRoutes.queue), staffRefresh(payoutRoutes.payable)];
}

/** The holding account is short only when a racer has just taken this very money out of it. */
export function asLostRace(error: unknown): never {
  throw isRefusal(error, 'insufficient_balance') ? new Refusal('conflict') : error;
}

async function settleEmptiedPayouts({ bus }: Context, trx: Db, seen: CashOutRow[]): Promise<void> {
  const ids = [...new Set(seen.flatMap(({ payoutId }) => payoutId ?? []))];
  if (ids.length === 0) return;
  await sql`update payouts set status = 'settled' where id = any(${ids}::uuid[]) and status = 'out'
    and not exists (select from cashouts where payout_id = payouts.id and status = 'approved')`.execute(
    trx,
  );
  await bus.send(trx, [booksChanged]);
}

/** Moves cash-outs on only from the state in which they were read, so that of two racers one wins. */
async function takeStep(
  context: Context,
  trx: Db,
  seen: CashOutRow[],
  { changes, notice, by }: Step,
): Promise<void> {
  const { reason, bankRef } = changes;
  for (const { id, userId, amount, ref } of seen) {
    if (!by) break;
    const { operatorId, action } = by;
    const details = { userId, amount, ref, reason: by.reason ?? reason, bankRef };
    await audit(context.clock, trx, {
      operatorId,
      action,
      targetId: id,
      subjectIds: [userId],
      details,
    });
  }
  const states = seen.map((row) => ({ ...row, isSent: row.sentAt !== null }));
  const changed = await trx
    .updateTable('cashouts')
    .set(changes)
    .where(
      sql<boolean>`(id, status, sent_at is not null) in (
        select * from ${unnest(states, { id: 'uuid', status: 'text', isSent: 'boolean' })})`,
    )
    .returning('id')
    .execute();
  if (changed.length !== seen.length) throw new Refusal('conflict');
  await settleEmptiedPayouts(context, trx, seen);
  await context.bus.send(trx, cashOutSignals(...seen));
  if (!notice) return;
  const drafts = seen.map(({ id, userId, amount }) => {
    const params = { amount, ...(reason && { reason }) };
    return { userId, kind: notice, params, link: links.cashOut(id) };
  });
  await notify(context, trx, ...drafts);
}

export async function approveCashOuts(
  context: Context,
  trx: Db,
  seen: CashOutRow[],
  operatorId: string,
  reason?: string,
): Promise<void> {
  const { clock } = context;
  for (const [method, rows] of Object.entries(groupBy(seen, (row) => row.method))) {
    const isPickup = method === 'cash';
    const expiresAt = isPickup ? fromNow(clock, PICKUP_DAYS * DAY_MS) : null;
    await takeStep(context, trx, rows, {
      changes: { status: 'approved', approvedAt: clock.now(), approvedBy: operatorId, expiresAt },
      notice: isPickup ? 'cashout_ready' : 'cashout_approved',
      by: { operatorId, action: 'cashout.approve', reason },
    });
  }
}

export function markPaid(
  context: Context,
  trx: Db,
  seen: CashOutRow[],
  { by, ...paid }: Pick<Step, 'by'> & Partial<Pick<CashOutRow, 'paidBy' | 'bankRef'>>,
): Promise<void> {
  const changes = { ...paid, status: 'paid', paidAt: context.clock.now() } as const;
  return takeStep(context, trx, seen, { changes, notice: 'cashout_paid', by });
}

/** Takes held money off the platform. It names no user, as it moves nobody's wallet. */
export function payment(
  context: Context,
  seen: CashOutRow[],
  paid: Parameters<typeof markPaid>[3],
): Movement {
  return {
    legs: seen.map(({ amount }) => [account.heldCashOuts, -amount]),
    entries: seen.map(({ id, userId, amount }) => ({
      kind: 'cashout',
      amount: -amount,
      recordId: id,
      userId,
    })),
    posting: { type: 'cashout' },
    apply: (trx) => markPaid(context, trx, seen, paid),
  };
}

/** Returns the money to where it came from. */
export function refund(
  context: Context,
  seen: CashOutRow,
  { by, record, ...ending }: Refund,
): Movement {
  const { id, userId, amount } = seen;
  const changes = { ...ending, refundedAt: context.clock.now() };
  return {
    legs: [[sourceAccount(seen), amount]],
    entries: [{ kind: 'bounce', amount, recordId: id, userId }],
    posting: {
      type: 'reversal',
      toId: userId,
      amount,
      reversesId: id,
      link: links.cashOut(id),
      fillsHoldsOn: sourceAccount(seen),
      freesNoLimit: seen.source === 'float',
    },
    async apply(trx, transaction) {
      await record?.(trx);
      if (ending.status === 'bounced') await cancelApproval(context, trx, BOUNCE, id);
      await takeStep(context, trx, [seen], { changes, notice: REFUND_NOTICES[ending.status], by });
      await admitLateMoney(trx, userId);
      if (seen.source === 'float')
        await recordFloat(context, trx, transaction, userId, { kind: 'float_in', change: amount });
    },
  };
}

export async function refundCashOut(
  context: Context,
  seen: CashOutRow,
  how: Refund,
): Promise<void> {
  const movement = refund(context, seen, how);
  const posted = async (): Promise<unknown> => {
    if (seen.status !== 'paid')
      return context.ledger.post({
        type: 'reversal',
        amount: seen.amount,
        ...movement.posting,
        legs: move(seen.amount, account.heldCashOuts, sourceAccount(seen)),
        alongside: movement.apply,
      });
    const paidFrom = await context.db
      .selectFrom('bankEntries')
      .select('partnerId')
      .where('recordId', '=', seen.id)
      .executeTakeFirst();
    return postMovement(context, movement, { ...paidFrom, enteredBy: how.by?.operatorId });
  };
  await posted().catch((error: unknown) => {
    if (isRefusal(error, 'return_too_large')) throw new Refusal('conflict');
    asLostRace(error);
  });
}
