import { securityRoutes } from '@lcs/contracts/api/security';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import { PIN_RESET_HOLD_HOURS } from '@lcs/contracts/rules/pin';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import { verifiedNumberOf } from '../verification/nationalNumbers';
import { announce, finishResets } from './freezes';
import { redeemOwnCode, sendOwnCode } from './ownCodes';
import { readWallet } from './pin';
import { hashPin } from './pinHash';
import { HASHING_LIMIT } from './pinRoutes';

const FINISH_EVERY_SEC = 60;

/** False when no reset was waiting. */
export async function cancelReset(context: Context, trx: Db, userId: string): Promise<boolean> {
  const cancelled = await trx
    .updateTable('wallets')
    .set({ resetPinHash: null, resetHeldUntil: null })
    .where('userId', '=', userId)
    .where('resetHeldUntil', '>', context.clock.now())
    .returning('userId')
    .executeTakeFirst();
  if (cancelled) await announce(context, trx, userId, 'pin_reset_cancelled');
  return cancelled !== undefined;
}

export function addReset(context: Context): void {
  const { http, db, config, clock, tasks } = context;

  http.handle(securityRoutes.requestResetCode, ({ viewer }) =>
    sendOwnCode(context, viewer.id, 'pin reset'),
  );

  http.handle(
    securityRoutes.resetPin,
    async ({ viewer, body: { id, code, pin, nationalNumber } }) => {
      if (!(await readWallet(context, viewer.id)).pinHash) throw new Refusal('pin_not_set');
      const expected = await verifiedNumberOf(db, viewer.id);
      if (expected && !nationalNumber) throw invalid('nationalNumber', 'required');
      const fault =
        expected && expected !== nationalNumber
          ? invalid('nationalNumber', 'national_number_wrong')
          : undefined;
      const resetPinHash = await hashPin(config, pin);
      const answer = { id, code, fault, purpose: 'pin reset' } as const;
      await redeemOwnCode(context, viewer.id, answer, async (trx) => {
        await trx
          .updateTable('wallets')
          .set({ resetPinHash, resetHeldUntil: fromNow(clock, PIN_RESET_HOLD_HOURS * HOUR_MS) })
          .where('userId', '=', viewer.id)
          .execute();
        await announce(context, trx, viewer.id, 'pin_reset_started');
      });
      return {};
    },
    HASHING_LIMIT,
  );

  http.handle(securityRoutes.cancelReset, async ({ viewer }) => {
    if (!(await db.transaction().execute((trx) => cancelReset(context, trx, viewer.id))))
      throw new Refusal('conflict');
    return {};
  });

  // Reading a wallet finishes its reset too; this is what tells a user who is not looking.
  tasks.sweep('PIN resets', FINISH_EVERY_SEC, () => finishResets(context));
}
