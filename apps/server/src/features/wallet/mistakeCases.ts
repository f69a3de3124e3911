import { mistakeRoutes, UNDECIDED_STATUSES, type Mistake } from '@lcs/contracts/api/mistakes';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { notify, type NoticeDraft } from '../../core/notices/public';
import { walletsChanged } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { move, type Posting } from '../../ledger/posting';
import type { Clock } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import type { Signal } from '../../platform/realtime/bus';
import { staffRefresh } from '../../platform/realtime/frames';
import type { MistakeRow } from './tables';

export function mayObject(clock: Clock, mistake: MistakeRow): boolean {
  return mistake.status === 'open' && clock.now() < mistake.objectUntil;
}

export function caseChanged({ senderId, recipientId }: MistakeRow): Signal[] {
  return [...walletsChanged(senderId, recipientId), staffRefresh(mistakeRoutes.queue)];
}

interface Step {
  from?: readonly Mistake['status'][];
  to: Partial<MistakeRow> & Pick<MistakeRow, 'status'>;
  tell?: Partial<Record<'senderId' | 'recipientId', NoticeKind>>;
}

/** Moves a case on from an undecided status. Of two steps that race, the later is a `conflict`. */
export async function advanceCase(
  context: Context,
  trx: Db,
  id: string,
  { from = UNDECIDED_STATUSES, to, tell = {} }: Step,
): Promise<MistakeRow> {
  const mistake = await trx
    .updateTable('mistakes')
    .set(to)
    .where('id', '=', id)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
  const link = links.receipt(mistake.reversalId ?? mistake.transactionId);
  const notices = (['senderId', 'recipientId'] as const).flatMap((side): NoticeDraft[] => {
    const kind = tell[side];
    return kind ? [{ userId: mistake[side], kind, params: { amount: mistake.amount }, link }] : [];
  });
  await notify(context, trx, ...notices);
  await context.bus.send(trx, caseChanged(mistake));
  return mistake;
}

/** The linked opposite of a mistaken transfer. The database allows each transfer only one. */
export function reversalPosting({
  transactionId,
  senderId,
  recipientId,
  amount,
}: MistakeRow): Posting {
  return {
    type: 'reversal',
    fromId: recipientId,
    toId: senderId,
    amount,
    reversesId: transactionId,
    link: links.receipt(transactionId),
    legs: move(amount, account.balance(recipientId), account.balance(senderId)),
  };
}
