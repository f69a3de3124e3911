import { identityRoutes } from '@lcs/contracts/api/identity';
import { Refusal } from '@lcs/contracts/refusal';
import { PIN_MAX_TRIES } from '@lcs/contracts/rules/pin';
import type { Context } from '../../../context';
import { secondsUntil } from '../../../platform/clock';
import { guessingLockOf, LOCKED_COUNT } from '../pin/freezes';
import { checkLockedPin, readWallet } from '../pin/pin';
import { findUser, toUserRecord } from '../users';

export function addUnlock(context: Context): void {
  const { http, db, clock, sessions } = context;

  // An unlocked session is answered with no check, so a retry is safe and nothing can be guessed here.
  http.handle(identityRoutes.unlock, async ({ viewer, body }) => {
    if (viewer.isLocked) {
      await checkLockedPin(context, viewer.id, body.pin);
      await db
        .updateTable('sessions')
        .set({ isLocked: false })
        .where('id', '=', viewer.sessionId)
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('signed_out'));
      await sessions.refresh(viewer.id);
    }
    return toUserRecord(await findUser(db, viewer.id));
  });

  http.handle(identityRoutes.lock, async ({ viewer }) => {
    const wallet = await readWallet(context, viewer.id);
    const lock = guessingLockOf(wallet, clock, LOCKED_COUNT);
    return {
      locked: viewer.isLocked,
      triesLeft: PIN_MAX_TRIES - wallet.lockedTries,
      pinLock: lock?.reason ?? null,
      pinLockSec: lock?.until ? secondsUntil(clock, lock.until) : null,
      resetWaitSec: wallet.resetHeldUntil && secondsUntil(clock, wallet.resetHeldUntil),
      isOwnReset: wallet.resetSessionId === viewer.sessionId,
    };
  });
}
