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
import { endSessions } from '../signIn/ending';

export type WalletRow = Selectable<Tables['wallets']>;

export interface Freeze<Reason extends FreezeReason = FreezeReason> {
  reason: Reason;
  /** Missing when it does not end by itself. */
  until?: Date;
}

export function isResetDue({ resetHeldUntil }: WalletRow, clock: Clock): boolean {
  return resetHeldUntil !== null && resetHeldUntil <= clock.now();
}

/** The columns of a count of wrong PINs. Locked sessions have their own, so a stranger freezes no one. */
export const PAYING_COUNT = {
  tries: 'wrongTries',
  freezes: 'pinFreezes',
  until: 'frozenUntil',
} as const;
export const LOCKED_COUNT = {
  tries: 'lockedTries',
  freezes: 'lockedFreezes',
  until: 'lockedUntil',
} as const;
export type Count = typeof PAYING_COUNT | typeof LOCKED_COUNT;

/** Guesses at an earlier PIN say nothing about a new one. */
export const NO_LOCKED_TRIES = { lockedTries: 0, lockedFreezes: 0, lockedUntil: null };
export const NO_RESET = {
  resetPinHash: null,
  resetHeldUntil: null,
  resetSessionId: null,
  cancelTries: 0,
};

/** The lock that wrong PINs have put on a count, while it lasts. */
export function guessingLockOf(
  wallet: WalletRow,
  clock: Clock,
  count: Count = PAYING_COUNT,
): Freeze<Exclude<PinLock, 'reset_hold'>> | undefined {
  if (wallet[count.freezes] >= PIN_MAX_FREEZES) return { reason: 'needs_reset' };
  const until = wallet[count.until];
  return until && until > clock.now() ? { reason: 'wrong_pins', until } : undefined;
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
  if (wallet.isDisputed) freezes.push({ reason: 'disputed' });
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

/** True when it also ended sessions. A reset that names no session of its own ends none. */
async function finishReset(context: Context, trx: Db, wallet: WalletRow): Promise<boolean> {
  const { userId, resetPinHash: pinHash, resetSessionId: except } = wallet;
  const noWrongTries = { wrongTries: 0, pinFreezes: 0, frozenUntil: null, ...NO_LOCKED_TRIES };
  await trx
    .updateTable('wallets')
    .set({ pinHash, ...NO_RESET, ...noWrongTries })
    .where('userId', '=', userId)
    .execute();
  await announce(context, trx, userId, 'pin_reset_finished');
  return (
    except !== null && (await endSessions(context.clock, trx, userId, 'pin_reset', { except })) > 0
  );
}

/** Puts in force the new PINs whose hold has passed: everyone's, or one user's. */
export async function finishResets(context: Context, userId?: string): Promise<void> {
  const signedOut = await context.db.transaction().execute(async (trx) => {
    const due = await trx
      .selectFrom('wallets')
      .selectAll()
      .where('resetHeldUntil', '<=', context.clock.now())
      .where((eb) => eb.and(userId ? { userId } : {}))
      .orderBy('userId')
      .forNoKeyUpdate()
      .execute();
    const userIds: string[] = [];
    for (const wallet of due)
      if (await finishReset(context, trx, wallet)) userIds.push(wallet.userId);
    return userIds;
  });
  for (const id of signedOut) await context.sessions.refresh(id);
}
