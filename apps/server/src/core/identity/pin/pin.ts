import type { PinFields } from '@lcs/contracts/fields';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { PIN_FREEZE_MINUTES, PIN_MAX_FREEZES, PIN_MAX_TRIES } from '@lcs/contracts/rules/pin';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import { gathered } from '../../../platform/database/gathered';
import { PLAN_ONCE } from '../../../platform/database/queries';
import { sameHash } from '../../../platform/secrets';
import type { UserRow } from '../users';
import {
  announce,
  finishResets,
  freezesOf,
  frozen,
  isResetDue,
  pinLockOf,
  type WalletRow,
} from './freezes';
import { matchesPin, pinProofFor } from './pinHash';
import { inTurn } from './turns';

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

/**
 * Counts a try in one statement, whose result is the answer. It finds no row when the PIN was
 * locked or changed during the hashing, so a guess in another process that came too late tells nothing.
 */
function recordTry(
  { db, clock }: Context,
  holder: PinHolder,
  pinHash: string,
  isRight: boolean,
): Promise<WalletRow | undefined> {
  const onLastTry = <Value>(value: unknown, otherwise: RawBuilder<unknown>): RawBuilder<Value> =>
    sql`case when wrong_tries + 1 >= ${PIN_MAX_TRIES} then ${value} else ${otherwise} end`;
  const update = db.updateTable('wallets');
  const counted = isRight
    ? update.set({ wrongTries: 0, pinFreezes: 0 })
    : update.set({
        wrongTries: onLastTry<number>(sql`0`, sql`wrong_tries + 1`),
        pinFreezes: onLastTry<number>(sql`pin_freezes + 1`, sql`pin_freezes`),
        frozenUntil: onLastTry<Date>(
          fromNow(clock, PIN_FREEZE_MINUTES * MINUTE_MS),
          sql`frozen_until`,
        ),
        frozenBySessionId: onLastTry<string>(holder.sessionId ?? null, sql`frozen_by_session_id`),
      });
  return counted
    .where((eb) => eb.and({ userId: holder.id, pinHash, resetHeldUntil: null }))
    .where('pinFreezes', '<', PIN_MAX_FREEZES)
    .where((eb) => eb('frozenUntil', 'is', null).or('frozenUntil', '<=', clock.now()))
    .returningAll()
    .modifyEnd(PLAN_ONCE)
    .executeTakeFirst();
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
  const isRight = await matchesPin(context.config, before.pinHash, pin);
  const after = await recordTry(context, holder, before.pinHash, isRight);
  if (!after) return checkTyped(context, holder, pin, use);

  const lock = pinLockOf(after, context.clock);
  if (lock) {
    const kind = lock.reason === 'needs_reset' ? 'pin_needs_reset' : 'wallet_frozen';
    await announce(context, context.db, holder.id, kind);
  }
  assertOpen(context, after, use);
  if (!isRight) throw new Refusal('wrong_pin', { triesLeft: PIN_MAX_TRIES - after.wrongTries });
  return { ...before, ...after };
}

async function checkProof(
  context: Context,
  { id, sessionId }: PinHolder,
  pinProof: string | undefined,
  use: Use,
): Promise<OwnedWallet> {
  const wallet = await readWallet(context, id);
  const { pinHash } = wallet;
  const isValid =
    pinHash &&
    pinProof &&
    sessionId &&
    sameHash(pinProofFor(context.config, sessionId, pinHash), pinProof);
  // A proof is no guess, so someone else's wrong PINs cannot keep its holder from their account.
  if (!isValid || use === 'payment' || wallet.resetHeldUntil) assertOpen(context, wallet, use);
  if (!pinHash) throw new Refusal('pin_not_set');
  if (!isValid) throw new Refusal(pinProof ? 'pin_proof_void' : 'pin_required');
  if (wallet.wrongTries + wallet.pinFreezes > 0) await recordTry(context, { id }, pinHash, true);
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
  return wallet.pinHash ? check(context, holder, given, 'account') : wallet;
}
