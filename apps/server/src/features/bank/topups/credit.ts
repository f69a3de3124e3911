import { CREDITABLE_STATUSES, topUpRoutes, topUpUpdated } from '@lcs/contracts/api/topups';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { admitLateMoney, cancelApproval, type ApprovalKind } from '../../../core/identity/public';
import { noticeEffects } from '../../../core/notices/public';
import { account } from '../../../ledger/accounts';
import type { Db } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { staffRefresh, toUser } from '../../../platform/realtime/frames';
import { postApproved, type Arrival } from '../byHand';
import type { Movement } from '../movement';
import { changeTopUp, updateTopUp } from './changes';
import type { TopUpRow } from './tables';

export function isCreditable({ status }: TopUpRow): boolean {
  return CREDITABLE_STATUSES.some((creditable) => creditable === status);
}

export function findTopUp(db: Db, id: string): Promise<TopUpRow> {
  return db.selectFrom('topups').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

function credit(
  { id, userId }: Pick<TopUpRow, 'id' | 'userId'>,
  amount: number,
  write: NonNullable<Movement['apply']>,
): Movement {
  const link = links.topUp(id);
  return {
    legs: [[account.balance(userId), amount]],
    entries: [{ kind: 'topup', amount, recordId: id, userId }],
    posting: { type: 'topup', toId: userId, amount, link },
    effects: (now) => [
      ...noticeEffects({ userId, kind: 'topup_credited', params: { amount }, link }, now),
      toUser(userId, topUpUpdated, { id }),
    ],
    async apply(trx, transaction) {
      await admitLateMoney(trx, userId);
      await write(trx, transaction);
    },
  };
}

function creditedWith(
  { clock }: Context,
  { amount, bankRef }: Arrival,
): Pick<TopUpRow, 'status' | 'arrivedAmount' | 'bankRef'> & { creditedAt: Date } {
  const now = clock.now();
  return { status: 'credited', arrivedAmount: amount, bankRef, creditedAt: now };
}

/** Credits the top-up that a user asked for. */
export function topUpCredit(
  context: Context,
  topUp: TopUpRow,
  arrival: Arrival,
  enteredBy: string | null = null,
): Movement {
  return credit(topUp, arrival.amount, async (trx, { id: transactionId }) => {
    const credited = creditedWith(context, arrival);
    const arrivedAt = topUp.arrivedAt ?? credited.creditedAt;
    await updateTopUp(trx, topUp, { ...credited, arrivedAt, enteredBy, transactionId });
    // A statement tells the consoles once, when all its lines are posted.
    if (enteredBy) await context.bus.send(trx, [staffRefresh(topUpRoutes.queue)]);
    if (topUp.status === 'awaiting_approval')
      await cancelApproval(context, trx, topUpApproval, topUp.id);
  });
}

/** Credits a deposit that has no open request: a later one under an old slip, or one with none. */
export function depositCredit(
  context: Context,
  { userId, ref }: { userId: string; ref?: string },
  arrival: Arrival,
): Movement {
  const id = newId();
  return credit({ id, userId }, arrival.amount, async (trx, transaction) => {
    const credited = creditedWith(context, arrival);
    await trx
      .insertInto('topups')
      .values({
        ...credited,
        id,
        userId,
        ref: ref ?? transaction.ref,
        isRepeat: true,
        amount: arrival.amount,
        transactionId: transaction.id,
        createdAt: credited.creditedAt,
        arrivedAt: credited.creditedAt,
      })
      .execute();
  });
}

export const topUpApproval: ApprovalKind<Arrival> = {
  name: 'topup',
  title: { en: 'Credit a top-up by hand', ar: 'إضافة إيداع يدويًا' },
  desk: 'finance',
  async carryOut(context, approved) {
    const { targetId, details, proposerId } = approved;
    const topUp = await findTopUp(context.db, targetId);
    if (topUp.status !== 'awaiting_approval') throw new Refusal('conflict');
    await postApproved(
      context,
      topUpCredit(context, topUp, details, proposerId),
      details,
      approved,
    );
  },
  async onRejected(context, trx, { targetId }, reason) {
    await changeTopUp(context, trx, await findTopUp(trx, targetId), {
      status: 'sent_back',
      reason,
    });
  },
};
