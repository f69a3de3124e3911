import { securityRoutes } from '@lcs/contracts/api/security';
import { Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { announce } from './freezes';
import { checkPinIfSet } from './pin';
import { hashPin, pinProofFor } from './pinHash';

/** Each of these calls costs a hash, which is dear. */
export const HASHING_LIMIT = { limit: { max: 30, perSec: 60 } };

export function addPin(context: Context): void {
  const { http, db, config } = context;

  http.handle(
    securityRoutes.setPin,
    async ({ viewer, body }) => {
      const { pinHash: oldHash } = await checkPinIfSet(context, viewer, { pin: body.currentPin });
      const pinHash = await hashPin(config, body.pin);
      await db.transaction().execute(async (trx) => {
        // Only over the PIN that was checked: another session may have set one meanwhile.
        await trx
          .updateTable('wallets')
          .set({ pinHash })
          .where((eb) => eb.and({ userId: viewer.id, pinHash: oldHash, resetHeldUntil: null }))
          .returning('userId')
          .executeTakeFirstOrThrow(() => new Refusal('conflict'));
        if (oldHash) await announce(context, trx, viewer.id, 'pin_changed');
      });
      return {};
    },
    HASHING_LIMIT,
  );

  http.handle(
    securityRoutes.pinProof,
    async ({ viewer, body }) => {
      const { pinHash } = await checkPinIfSet(context, viewer, body);
      if (!pinHash) throw new Refusal('pin_not_set');
      return { pinProof: pinProofFor(config, viewer.sessionId, pinHash) };
    },
    HASHING_LIMIT,
  );
}
