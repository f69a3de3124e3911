import { Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import {
  approve,
  findPendingApproval,
  findUser,
  propose,
  type ApprovalKind,
} from '../../../core/identity/public';
import type { Db } from '../../../platform/database/tables';
import type { Viewer } from '../../../platform/http/handler';
import { fact } from '../facts';
import { BOUNCE, refundCashOut, type Refund } from './lifecycle';
import { findCashOut } from './records';
import type { CashOutRow } from './tables';

function bouncedBy(operatorId: string, reason: string): Refund {
  return { status: 'bounced', reason, by: { operatorId, action: BOUNCE.name } };
}

export const bounceApproval: ApprovalKind<{ reason: string }> = {
  ...BOUNCE,
  title: { en: 'Refund a cash-out that the bank returned', ar: 'ردّ سحب أعاده المصرف' },
  async carryOut(context, { targetId, proposerId, details, record }) {
    const seen = await findCashOut(context.db, targetId);
    await refundCashOut(context, seen, { ...bouncedBy(proposerId, details.reason), record });
  },
};

function proposeBounce(
  context: Context,
  { id, userId, amount, ref }: CashOutRow,
  proposerId: string,
  reason: string,
): Promise<string> {
  return context.db.transaction().execute(async (trx) =>
    propose(context, trx, bounceApproval, {
      proposerId,
      targetId: id,
      subjectIds: [userId],
      details: { reason },
      facts: [
        fact.person('customer', await findUser(trx, userId)),
        fact.amount('amount', amount),
        fact.text('reference', ref),
        fact.text('reason', reason),
      ],
    }),
  );
}

/**
 * Refunding what a bank did pay would pay it twice. So once a bank has the cash-out, the first
 * operator's call proposes the refund, and another's is the approval.
 */
export async function bounce(
  context: Context,
  viewer: Viewer,
  seen: CashOutRow,
  reason: string,
): Promise<void> {
  if (seen.status === 'approved' && !seen.sentAt)
    return refundCashOut(context, seen, bouncedBy(viewer.id, reason));
  const waiting = await findPendingApproval(context.db, BOUNCE, seen.id);
  if (waiting && waiting.proposerId !== viewer.id) await approve(context, viewer, waiting);
  else await proposeBounce(context, seen, viewer.id, reason);
}

/** A cash-out that staff say came back must not be marked as paid with the rest of its file. */
export async function assertNoBounceWaits(db: Db, rows: CashOutRow[]): Promise<void> {
  const waiting = await db
    .selectFrom('approvals')
    .select('targetId')
    .where((eb) => eb.and({ kind: BOUNCE.name, status: 'pending' }))
    .execute();
  if (waiting.some(({ targetId }) => rows.some(({ id }) => id === targetId)))
    throw new Refusal('approval_waiting');
}
