import {
  HOLD_DAYS,
  mistakeRoutes,
  UNDECIDED_STATUSES,
  type Mistake,
} from '@lcs/contracts/api/mistakes';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { cancelApproval } from '../../core/identity/public';
import { notify, type NoticeDraft } from '../../core/notices/public';
import { walletsChanged } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { placeHold, releaseHold } from '../../ledger/holds';
import { lockWallet } from '../../ledger/locks';
import { heldOf } from '../../ledger/returns';
import { fromNow, type Clock } from '../../platform/clock';
import type { Db, Tables } from '../../platform/database/tables';
import { staffRefresh } from '../../platform/realtime/frames';
import type { MistakeRow } from './tables';

export const REVERSAL = { name: 'mistake.reverse', desk: 'finance' } as const;

export type Case = MistakeRow & { held: number };

export function cases(db: Db): SelectQueryBuilder<Tables, 'mistakes', Case> {
  return db
    .selectFrom('mistakes')
    .selectAll('mistakes')
    .select(heldOf('mistakes.transactionId').as('held'));
}

export function findCase(db: Db, id: string): Promise<Case> {
  return cases(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function mayObject(clock: Clock, mistake: MistakeRow): boolean {
  return mistake.status === 'open' && clock.now() < mistake.objectUntil;
}

/** Every change to a case takes its recipient's wallet first, as the postings that return money do. */
export function withCaseLocked(
  { db }: Context,
  { id, recipientId }: MistakeRow,
  change: (trx: Db, fresh: Case) => Promise<unknown>,
): Promise<Case> {
  return db.transaction().execute(async (trx) => {
    await lockWallet(trx, recipientId);
    await change(trx, await findCase(trx, id));
    return findCase(trx, id);
  });
}

interface Step {
  from?: readonly Mistake['status'][];
  to: Partial<MistakeRow>;
  tell?: Partial<Record<'senderId' | 'recipientId', NoticeKind>>;
  /** What the notices say, when it is not the whole transfer. */
  params?: NoticeDraft['params'];
}

/**
 * Moves an undecided case on. Of two steps that race, the later is a `conflict`. A case that ends
 * loses its hold and any reversal that waits for approval.
 */
export async function advanceCase(
  context: Context,
  trx: Db,
  id: string,
  { from = UNDECIDED_STATUSES, to, tell = {}, params }: Step,
): Promise<void> {
  const ends = to.status !== undefined && to.status !== 'contested';
  const changes = ends ? { ...to, heldUntil: null } : to;
  const mistake = await trx
    .updateTable('mistakes')
    .set(changes)
    .where('id', '=', id)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
  if (changes.heldUntil === null) await releaseHold(trx, mistake.transactionId);
  if (ends) await cancelApproval(context, trx, REVERSAL, id);
  const about = {
    params: { amount: mistake.amount, ...params },
    link: links.receipt(mistake.transactionId),
  };
  const notices = (['senderId', 'recipientId'] as const).flatMap((side): NoticeDraft[] => {
    const kind = tell[side];
    return kind ? [{ userId: mistake[side], kind, ...about }] : [];
  });
  await notify(context, trx, ...notices);
  await announceCase(context, trx, mistake);
}

export function announceCase({ bus }: Context, trx: Db, mistake: MistakeRow): Promise<void> {
  const { senderId, recipientId } = mistake;
  return bus.send(trx, [
    ...walletsChanged(senderId, recipientId),
    staffRefresh(mistakeRoutes.queue),
  ]);
}

/** Holds what is left of the transfer. With nothing left, it still stops and catches cash-outs. */
export async function holdCase(context: Context, trx: Db, mistake: MistakeRow): Promise<void> {
  const { id, transactionId, recipientId } = mistake;
  const amount = await placeHold(trx, transactionId, account.balance(recipientId));
  const heldUntil = fromNow(context.clock, HOLD_DAYS * DAY_MS);
  await advanceCase(context, trx, id, {
    to: { heldUntil },
    tell: amount > 0 ? { recipientId: 'money_held' } : {},
    params: { amount, until: heldUntil.toISOString() },
  });
}

export function liftHold(context: Context, trx: Db, { id, held }: Case): Promise<void> {
  return advanceCase(context, trx, id, {
    to: { heldUntil: null },
    tell: held > 0 ? { senderId: 'hold_lifted', recipientId: 'hold_lifted' } : {},
    params: { amount: held },
  });
}

export async function liftEndedHolds(context: Context): Promise<void> {
  const { db, clock } = context;
  for (const due of await cases(db).where('heldUntil', '<=', clock.now()).execute())
    await withCaseLocked(context, due, async (trx, fresh) => {
      if (fresh.heldUntil && fresh.heldUntil <= clock.now()) await liftHold(context, trx, fresh);
    });
}
