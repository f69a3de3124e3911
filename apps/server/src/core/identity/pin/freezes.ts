import type { FreezeReason, PinLock } from '@lcs/contracts/api/security';
import { walletUpdated } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { Refusal } from '@lcs/contracts/refusal';
import { PIN_MAX_FREEZES } from '@lcs/contracts/rules/pin';
import type { Selectable } from 'kysely';
import type { Context } from '../../../context';
import { secondsUntil, type Clock } from '../../../platform/clock';
import type { Db, Tables } from '../../../platform/database/tables';
import { toUser } from '../../../platform/realtime/frames';
import { notify, type NoticeDraft } from '../../notices/public';

export type WalletRow = Selectable<Tables['wallets']>;

export interface Freeze<Reason extends FreezeReason = FreezeReason> {
  reason: Reason;
  /** Missing when it does not end by itself. */
  until?: Date;
}

export function isResetDue({ resetHeldUntil }: WalletRow, clock: Clock): boolean {
  return resetHeldUntil !== null && resetHeldUntil <= clock.now();
}

/** The lock that wrong PINs have put on the wallet, while it lasts. */
export function guessingLockOf(wallet: WalletRow, clock: Clock): Freeze<PinLock> | undefined {
  if (wallet.pinFreezes >= PIN_MAX_FREEZES) return { reason: 'needs_reset' };
  if (wallet.frozenUntil && wallet.frozenUntil > clock.now())
    return { reason: 'wrong_pins', until: wallet.frozenUntil };
  return undefined;
}

/** Why no PIN may be checked now, if so. */
export function pinLockOf(wallet: WalletRow, clock: Clock): Freeze<PinLock> | undefined {
  if (wallet.resetHeldUntil) return { reason: 'reset_hold', until: wallet.resetHeldUntil };
  return guessingLockOf(wallet, clock);
}

/** All that stops a payment, those that do not end by themselves first. */
export function freezesOf(wallet: WalletRow, clock: Clock): Freeze[] {
  const freezes: Freeze[] = [];
  if (wallet.staffFreezeReason !== null) freezes.push({ reason: 'staff' });
  if (wallet.isFrozenByOwner) freezes.push({ reason: 'owner' });
  const lock = pinLockOf(wallet, clock);
  return lock ? [...freezes, lock] : freezes;
}

export function frozen(clock: Clock, { reason, until }: Freeze): Refusal {
  return new Refusal('frozen', {
    reason,
    frozenUntil: until?.toISOString(),
    retryAfterSec: until && secondsUntil(clock, until),
  });
}

/** Leaves a notice, and makes each of the user's phones read the wallet again. */
export async function announce(
  context: Context,
  db: Db,
  userId: string,
  kind: NoticeKind,
  more?: Pick<NoticeDraft, 'params' | 'link'>,
): Promise<void> {
  await notify(context, db, { userId, kind, link: links.security(), ...more });
  await context.bus.send(db, [toUser(userId, walletUpdated, {})]);
}

/** Puts in force the new PINs whose hold has passed: everyone's, or one user's. */
export function finishResets(context: Context, userId?: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const finished = await trx
      .updateTable('wallets')
      .set(({ ref }) => ({
        pinHash: ref('resetPinHash'),
        resetPinHash: null,
        resetHeldUntil: null,
        wrongTries: 0,
        pinFreezes: 0,
        frozenUntil: null,
      }))
      .where('resetHeldUntil', '<=', context.clock.now())
      .where((eb) => eb.and(userId ? { userId } : {}))
      .returning('userId')
      .execute();
    for (const wallet of finished)
      await announce(context, trx, wallet.userId, 'pin_reset_finished');
  });
}
