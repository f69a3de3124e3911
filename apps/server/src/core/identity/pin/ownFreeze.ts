import { securityRoutes } from '@lcs/contracts/api/security';
import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { announce } from './freezes';
import { redeemOwnCode, sendOwnCode } from './ownCodes';
import { checkPinIfSet } from './pin';

async function setOwnFreeze(
  context: Context,
  trx: Db,
  userId: string,
  isFrozenByOwner: boolean,
): Promise<void> {
  const changed = await trx
    .updateTable('wallets')
    .set({ isFrozenByOwner })
    .where((eb) => eb.and({ userId, isFrozenByOwner: !isFrozenByOwner }))
    .returning('userId')
    .executeTakeFirst();
  const kind = isFrozenByOwner ? 'wallet_frozen_by_owner' : 'wallet_unfrozen';
  if (changed) await announce(context, trx, userId, kind);
}

export function addOwnFreeze(context: Context): void {
  const { http, db } = context;

  // No PIN: someone who fears for their money must be able to stop it at once.
  http.handle(securityRoutes.freeze, async ({ viewer }) => {
    await db.transaction().execute((trx) => setOwnFreeze(context, trx, viewer.id, true));
    return {};
  });

  http.handle(securityRoutes.requestUnfreezeCode, ({ viewer }) =>
    sendOwnCode(context, viewer.id, 'unfreeze'),
  );

  http.handle(securityRoutes.unfreeze, async ({ viewer, body }) => {
    await checkPinIfSet(context, viewer, body);
    const answer = { id: body.id, code: body.code, purpose: 'unfreeze' } as const;
    await redeemOwnCode(context, viewer.id, answer, (trx) =>
      setOwnFreeze(context, trx, viewer.id, false),
    );
    return {};
  });
}
