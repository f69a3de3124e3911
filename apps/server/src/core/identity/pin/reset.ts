import { securityRoutes } from '@lcs/contracts/api/security';
import type { PinFields } from '@lcs/contracts/fields';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import { PIN_MAX_TRIES, PIN_RESET_HOLD_HOURS } from '@lcs/contracts/rules/pin';
import type { Context } from '../../../context';
import { lockWallet } from '../../../ledger/locks';
import { fromNow, type Clock } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import type { Viewer } from '../../../platform/http/handler';
import { inTurn } from '../../../platform/turns';
import { once, type Done, type Remember } from '../attempts';
import { verifiedNumberOf } from '../verification/nationalNumbers';
import { announce, finishResets, NO_RESET, type WalletRow } from './freezes';
import { redeemOwnCode, sendOwnCode, type OwnPurpose } from './ownCodes';
import { checkLockedPin, isProofOf, readWallet } from './pin';
import { hashPin, matchesPin } from './pinHash';
import { recordCancelTry } from './tries';

const FINISH_EVERY_SEC = 60;
export const RESET_HOLD_MS = PIN_RESET_HOLD_HOURS * HOUR_MS;

/** A new PIN that must wait. It leaves `cancelTries` alone, or asking again would buy guesses. */
export function heldPin(clock: Clock, viewer: Viewer, resetPinHash: string): Partial<WalletRow> {
  const resetHeldUntil = fromNow(clock, RESET_HOLD_MS);
  return { resetPinHash, resetHeldUntil, resetSessionId: viewer.sessionId };
}

/** False when no reset was waiting. */
export async function cancelReset(context: Context, trx: Db, userId: string): Promise<boolean> {
  const cancelled = await trx
    .updateTable('wallets')
    .set(NO_RESET)
    .where('userId', '=', userId)
    .where('resetHeldUntil', '>', context.clock.now())
    .returning('userId')
    .executeTakeFirst();
  if (cancelled) await announce(context, trx, userId, 'pin_reset_cancelled');
  return cancelled !== undefined;
}

/** A lost phone must not use up the codes of its owner's new one, nor the reverse. */
function purposeFor({ isLocked }: Viewer): OwnPurpose {
  return isLocked ? 'locked pin reset' : 'pin reset';
}

async function beginReset(
  context: Context,
  viewer: Viewer,
  { id, code, pin, nationalNumber }: BodyOf<typeof securityRoutes.resetPin>,
  remember: Remember<Done>,
): Promise<Done> {
  const { db, clock, config } = context;
  const wallet = await readWallet(context, viewer.id);
  if (!wallet.pinHash && !wallet.resetHeldUntil) throw new Refusal('pin_not_set');
  const expected = await verifiedNumberOf(config, db, viewer.id);
  if (expected && !nationalNumber) throw invalid('nationalNumber', 'required');
  const fault =
    expected && expected !== nationalNumber
      ? invalid('nationalNumber', 'national_number_wrong')
      : undefined;
  // In turn and not by a rate limit, which another of the account's sessions could use up.
  const resetPinHash = await inTurn(context, viewer.sessionId, () => hashPin(config, pin));
  const answer = { id, code, fault, purpose: purposeFor(viewer) };
  return redeemOwnCode(context, viewer.id, answer, async (trx) => {
    await lockWallet(trx, viewer.id);
    await trx
      .updateTable('wallets')
      .set(heldPin(clock, viewer, resetPinHash))
      .where('userId', '=', viewer.id)
      .execute();
    await announce(context, trx, viewer.id, 'pin_reset_started');
    return remember(trx, {});
  });
}

/** Whoever cancels must know the old PIN, or a stolen phone could block its owner for ever. */
async function checkOldPin(context: Context, viewer: Viewer, given: PinFields): Promise<void> {
  const wallet = await readWallet(context, viewer.id);
  const { userId, pinHash } = wallet;
  if (!wallet.resetHeldUntil) throw new Refusal('conflict');
  if (viewer.isLocked) return checkLockedPin(context, userId, given.pin);
  if (!pinHash) throw new Refusal('pin_not_set');
  if (!given.pin) {
    if (isProofOf(context, wallet, viewer.sessionId, given.pinProof)) return;
    throw new Refusal(given.pinProof ? 'pin_proof_void' : 'pin_required');
  }
  if (wallet.cancelTries >= PIN_MAX_TRIES) throw new Refusal('cancel_tries_used');
  const isRight = await matchesPin(context.config, pinHash, given.pin);
  const after = await recordCancelTry(context, { userId, pinHash, isRight });
  if (!after) return checkOldPin(context, viewer, given);
  if (!isRight) throw new Refusal('wrong_pin', { triesLeft: PIN_MAX_TRIES - after.cancelTries });
}

export function addReset(context: Context): void {
  const { http, db, config, tasks } = context;

  http.handle(securityRoutes.requestResetCode, async ({ viewer }) => ({
    ...(await sendOwnCode(context, viewer.id, purposeFor(viewer))),
    needsNationalNumber: (await verifiedNumberOf(config, db, viewer.id)) !== undefined,
  }));

  http.handle(securityRoutes.resetPin, ({ viewer, body }) =>
    once(context, { ...body, action: `reset PIN ${body.id}`, choice: body.pin }, (remember) =>
      beginReset(context, viewer, body, remember),
    ),
  );

  http.handle(securityRoutes.cancelReset, async ({ viewer, body }) => {
    await once<Done>(
      context,
      { ...body, action: `cancel ${viewer.sessionId}` },
      async (remember) => {
        await inTurn(context, viewer.sessionId, () => checkOldPin(context, viewer, body));
        return db.transaction().execute(async (trx) => {
          if (!(await cancelReset(context, trx, viewer.id))) throw new Refusal('conflict');
          return remember(trx, {});
        });
      },
    );
    // What was remembered may have been the cancelling of an earlier reset.
    if ((await readWallet(context, viewer.id)).resetHeldUntil) throw new Refusal('already_done');
    return {};
  });

  // Reading a wallet finishes its reset too; this is what tells a user who is not looking.
  tasks.sweep('PIN resets', FINISH_EVERY_SEC, () => finishResets(context));
}
