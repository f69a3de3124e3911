import { isUndecided, mistakeRoutes } from '@lcs/contracts/api/mistakes';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { sql } from 'kysely';
import type { Context } from '../../context';
import {
  admitLateMoney,
  approve,
  findPendingApproval,
  findUser,
  propose,
  type ApprovalKind,
} from '../../core/identity/public';
import { account } from '../../ledger/accounts';
import { heldOf } from '../../ledger/returns';
import type { Db } from '../../platform/database/tables';
import {
  advanceCase,
  announceCase,
  findCase,
  mayObject,
  REVERSAL,
  withCaseLocked,
  type Case,
} from './mistakeCases';
import { returnPosting } from './refunds';

export interface ReversalOrder {
  amount: number;
  /** The case stays open for the rest. */
  staysOpen?: boolean;
}

const LABELS = {
  amount: { ar: 'المبلغ الذي يُعاد', en: 'Amount to return' },
  original: { ar: 'مبلغ التحويل', en: 'The transfer' },
  from: { ar: 'يُخصم من', en: 'Taken from' },
  to: { ar: 'يُعاد إلى', en: 'Returned to' },
  rest: { ar: 'يبقى البلاغ مفتوحًا على', en: 'The case stays open for' },
  ref: { ar: 'الرقم المرجعي', en: 'Reference' },
};

/** Selects the most that can go back now: no more than is owed, nor than other holds leave. */
export const RECOVERABLE = sql<number>`least(mistakes.amount - mistakes.returned,
  (select balance - held + ${heldOf('mistakes.transactionId')} from accounts
    where id = ${account.balance('')}::text || recipient_id::text))`;

const reversalKind: ApprovalKind<ReversalOrder> = {
  ...REVERSAL,
  title: { ar: 'إعادة تحويل مُبلَّغ عنه', en: 'Reverse a reported transfer' },
  async carryOut(context, { targetId: id, details: { amount, staysOpen }, record }) {
    const { db, ledger } = context;
    try {
      await ledger.post({
        ...returnPosting(await findCase(db, id), amount),
        async alongside(trx, reversal) {
          await record(trx);
          const mistake = await findCase(trx, id);
          await admitLateMoney(trx, mistake.senderId);
          const returned = mistake.returned + amount;
          const ends = !staysOpen || returned === mistake.amount;
          await advanceCase(context, trx, id, {
            to: { returned, reversalId: reversal.id, ...(ends && { status: 'reversed' }) },
            tell: { senderId: 'mistake_refunded', recipientId: 'mistake_reversed' },
            params: { amount },
          });
        },
      });
    } catch (error) {
      if (!isRefusal(error, 'insufficient_balance') && !isRefusal(error, 'return_too_large'))
        throw error;
      // The money may be short just because it has already gone back.
      const isStillWaiting = await findPendingApproval(db, REVERSAL, id);
      throw new Refusal(isStillWaiting ? 'recipient_cannot_cover' : 'conflict');
    }
  },
  async onRejected(context, trx, { targetId }) {
    await announceCase(context, trx, await findCase(trx, targetId));
  },
};

async function proposeReversal(
  context: Context,
  trx: Db,
  proposerId: string,
  mistake: Case,
  wanted: BodyOf<typeof mistakeRoutes.reverse>,
): Promise<void> {
  const { id, senderId, recipientId } = mistake;
  if (!isUndecided(mistake)) throw new Refusal('conflict');
  if (mayObject(context.clock, mistake))
    throw new Refusal('recipient_may_object', { until: mistake.objectUntil.toISOString() });
  const { recoverable, ref } = await trx
    .selectFrom('mistakes')
    .innerJoin('transactions', 'transactions.id', 'transactionId')
    .select(['ref', RECOVERABLE.as('recoverable')])
    .where('mistakes.id', '=', id)
    .executeTakeFirstOrThrow();
  const remaining = mistake.amount - mistake.returned;
  const { amount = remaining, staysOpen } = wanted;
  if (amount > remaining) throw new Refusal('return_too_large', { remaining });
  if (amount > recoverable) throw new Refusal('recipient_cannot_cover');

  const named = async (userId: string): Promise<{ id: string; name: string }> => ({
    id: userId,
    name: (await findUser(trx, userId)).name,
  });
  await propose(context, trx, reversalKind, {
    proposerId,
    targetId: id,
    subjectIds: [senderId, recipientId],
    details: { amount, staysOpen },
    facts: [
      { label: LABELS.amount, amount },
      { label: LABELS.original, amount: mistake.amount },
      { label: LABELS.from, person: await named(recipientId) },
      { label: LABELS.to, person: await named(senderId) },
      ...(staysOpen ? [{ label: LABELS.rest, amount: remaining - amount }] : []),
      { label: LABELS.ref, text: ref },
    ],
  });
  await announceCase(context, trx, mistake);
}

export function addReversals(context: Context): void {
  const { http, db } = context;
  context.approvalKinds.push(reversalKind);

  http.handle(mistakeRoutes.reverse, async ({ viewer, params, body }) => {
    const mistake = await findCase(db, params.id);
    const waiting = await findPendingApproval(db, REVERSAL, mistake.id);
    if (!waiting) {
      const proposed = await withCaseLocked(context, mistake, (trx, fresh) =>
        proposeReversal(context, trx, viewer.id, fresh, body),
      );
      return { ...proposed, status: 'awaiting_approval' as const };
    }
    const { amount } = waiting.details as ReversalOrder;
    if ((body.amount ?? amount) !== amount) throw new Refusal('approval_waiting');
    await approve(context, viewer, waiting);
    return findCase(db, mistake.id);
  });
}
