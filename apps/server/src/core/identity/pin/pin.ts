import type { PinFields } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { PIN_MAX_TRIES } from '@lcs/contracts/rules/pin';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { lockWallet } from '../../../ledger/locks';
import { gathered } from '../../../platform/database/gathered';
import { sameHash } from '../../../platform/secrets';
import { inTurn } from '../../../platform/turns';
import type { UserRow } from '../users';
import {
  announce,
  finishResets,
  freezesOf,
  frozen,
  guessingLockOf,
  isResetDue,
  LOCKED_COUNT,
  PAYING_COUNT,
  pinLockOf,
  type WalletRow,
} from './freezes';
import { leaveRoomForPayments, matchesPin, pinProofFor } from './pinHash';
import { recordTry } from './tries';

export interface PinHolder {
  id: string;
  sessionId?: string;
}

/** A wallet with what a payment needs to know of its owner, which saves the payment a query. */
export type OwnedWallet = WalletRow & Pick<UserRow, 'id' | 'name' | 'kycStatus'>;

/** A freeze by the owner or by staff stops payments, but never the securing of an account. */
type Use = 'payment' | 'account';

const loadWallet = gathered(
  (userIds) => sql<OwnedWallet>`
    select w.*, u.id, u.name, u.kyc_status
    from unnest(${userIds}::uuid[]) as asked (id)
    cross join lateral (select * from wallets where user_id = asked.id limit 1) w
    cross join lateral (select * from users where id = asked.id limit 1) u`,
  ({ id }) => id,
);

export async function readWallet(context: Context, userId: string): Promise<OwnedWallet> {
  const wallet = await loadWallet(context.db, userId);
  if (!wallet) throw notFound();
  if (!isResetDue(wallet, context.clock)) return wallet;
  await finishResets(context, userId);
  return readWallet(context, userId);
}

function assertOpen({ clock }: Context, wallet: WalletRow, use: Use): void {
  const freeze = use === 'payment' ? freezesOf(wallet, clock)[0] : pinLockOf(wallet, clock);
  if (freeze) throw frozen(clock, freeze);
}

async function checkTyped(
  context: Context,
  holder: PinHolder,
  pin: string,
  use: Use,
): Promise<OwnedWallet> {
  const before = await readWallet(context, holder.id);
  assertOpen(context, before, use);
  if (!before.pinHash) throw new Refusal('pin_not_set');
  const { userId, pinHash } = before;
  const isRight = await matchesPin(context.config, pinHash, pin);
  const tried = { userId, sessionId: holder.sessionId, pinHash, isRight };
  const after = await recordTry(context, PAYING_COUNT, tried);
  if (!after) return checkTyped(context, holder, pin, use);

  const lock = pinLockOf(after, context.clock);
  if (lock) {
    const kind = lock.reason === 'needs_reset' ? 'pin_needs_reset' : 'wallet_frozen';
    await announce(context, context.db, holder.id, kind);
    await lockWallet(context.db, userId);
  }
  assertOpen(context, after, use);
  if (!isRight) throw new Refusal('wrong_pin', { triesLeft: PIN_MAX_TRIES - after.wrongTries });
  return { ...before, ...after };
}

export function isProofOf(
  { config }: Context,
  { pinHash }: WalletRow,
  sessionId: string | undefined,
  pinProof: string | undefined,
): boolean {
  if (!pinHash || !pinProof || !sessionId) return false;
  return sameHash(pinProofFor(config, sessionId, pinHash), pinProof);
}

async function checkProof(
  context: Context,
  { id, sessionId }: PinHolder,
  pinProof: string | undefined,
  use: Use,
): Promise<OwnedWallet> {
  const wallet = await readWallet(context, id);
  const { pinHash } = wallet;
  const isValid = isProofOf(context, wallet, sessionId, pinProof);
  // A proof is no guess, so someone else's wrong PINs cannot keep its holder from their account.
  if (!isValid || use === 'payment' || wallet.resetHeldUntil) assertOpen(context, wallet, use);
  if (!pinHash) throw new Refusal('pin_not_set');
  if (!isValid) throw new Refusal(pinProof ? 'pin_proof_void' : 'pin_required');
  if (wallet.wrongTries + wallet.pinFreezes > 0)
    await recordTry(context, PAYING_COUNT, { userId: id, pinHash, isRight: true });
  if (use === 'payment') leaveRoomForPayments();
  return wallet;
}

function check(
  context: Context,
  holder: PinHolder,
  { pin, pinProof }: PinFields,
  use: Use,
): Promise<OwnedWallet> {
  return pin
    ? inTurn(context, holder.id, () => checkTyped(context, holder, pin, use))
    : checkProof(context, holder, pinProof, use);
}

/** The PIN check of every payment. It holds no connection while it waits or hashes. */
export function checkPin(
  context: Context,
  holder: PinHolder,
  given: PinFields,
): Promise<OwnedWallet> {
  return check(context, holder, given, 'payment');
}

/** For account changes that holding the SIM alone must not allow. It shares the payments' counter. */
export async function checkPinIfSet(
  context: Context,
  holder: PinHolder,
  given: PinFields,
): Promise<OwnedWallet> {
  const wallet = await readWallet(context, holder.id);
  return wallet.pinHash || wallet.resetHeldUntil
    ? check(context, holder, given, 'account')
    : wallet;
}

async function checkLocked(context: Context, userId: string, pin?: string): Promise<void> {
  const { db, clock, config } = context;
  const before = await readWallet(context, userId);
  const standing = guessingLockOf(before, clock, LOCKED_COUNT);
  if (standing) throw frozen(clock, standing);
  const { pinHash } = before;
  if (!pinHash) throw new Refusal('pin_not_set');
  if (!pin) throw new Refusal('pin_required');
  const isRight = await matchesPin(config, pinHash, pin);
  const after = await recordTry(context, LOCKED_COUNT, { userId, pinHash, isRight });
  if (!after) return checkLocked(context, userId, pin);

  const lock = guessingLockOf(after, clock, LOCKED_COUNT);
  if (lock) {
    await announce(context, db, userId, 'unlock_blocked', { link: links.sessions() });
    throw frozen(clock, lock);
  }
  if (!isRight) throw new Refusal('wrong_pin', { triesLeft: PIN_MAX_TRIES - after.lockedTries });
}

/**
 * For a caller who has shown only a code. It takes the old PIN while a new one waits, and no freeze
 * stops it, so the owner gets in whatever someone else has done.
 */
export function checkLockedPin(context: Context, userId: string, pin?: string): Promise<void> {
  return inTurn(context, `locked ${userId}`, () => checkLocked(context, userId, pin));
}
