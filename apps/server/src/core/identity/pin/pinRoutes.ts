import { securityRoutes } from '@lcs/contracts/api/security';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import type { Context } from '../../../context';
import type { Viewer } from '../../../platform/http/handler';
import { once, type Done, type Remember } from '../attempts';
import { announce, NO_LOCKED_TRIES } from './freezes';
import { cameAfterMoney } from './lateSessions';
import { checkPinIfSet } from './pin';
import { hashPin, pinProofFor } from './pinHash';
import { heldPin } from './reset';

/** Each of these calls costs a hash, which is dear. */
const HASHING_LIMIT = { limit: { max: 30, perSec: 60 } };

async function setPin(
  context: Context,
  viewer: Viewer,
  { pin, currentPin }: BodyOf<typeof securityRoutes.setPin>,
  remember: Remember<Done>,
): Promise<Done> {
  const { db, clock, config } = context;
  const { pinHash: oldHash } = await checkPinIfSet(context, viewer, { pin: currentPin });
  if (oldHash && pin === currentPin) throw invalid('pin', 'pin_unchanged');
  const pinHash = await hashPin(config, pin);
  const mustWait = !oldHash && (await cameAfterMoney(db, viewer));
  return db.transaction().execute(async (trx) => {
    // Only over the PIN that was checked: another session may have set one meanwhile.
    await trx
      .updateTable('wallets')
      .set(mustWait ? heldPin(clock, viewer, pinHash) : { pinHash, ...NO_LOCKED_TRIES })
      .where((eb) => eb.and({ userId: viewer.id, pinHash: oldHash, resetHeldUntil: null }))
      .returning('userId')
      .executeTakeFirstOrThrow(() => new Refusal('conflict'));
    if (mustWait) await announce(context, trx, viewer.id, 'first_pin_waiting');
    if (oldHash) await announce(context, trx, viewer.id, 'pin_changed');
    return remember(trx, {});
  });
}

export function addPin(context: Context): void {
  const { http, config } = context;

  http.handle(
    securityRoutes.setPin,
    ({ viewer, body }) =>
      once(
        context,
        { ...body, action: `set PIN ${viewer.sessionId}`, choice: body.pin },
        (remember) => setPin(context, viewer, body, remember),
      ),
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
