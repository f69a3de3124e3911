import { securityRoutes } from '@lcs/contracts/api/security';
import type { Context } from '../../../context';
import { lockWallet } from '../../../ledger/locks';
import type { Db } from '../../../platform/database/tables';
import type { Viewer } from '../../../platform/http/handler';
import { once, type Done } from '../attempts';
import { announce } from './freezes';
import { redeemOwnCode, sendOwnCode } from './ownCodes';
import { checkPinIfSet } from './pin';
import { RESET_HOLD_MS } from './reset';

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

/**
 * A session from before a waiting PIN freezes for staff to judge: whoever chose that PIN also
 * receives the codes, and could lift an ordinary freeze. False when this is no such case.
 */
async function dispute(context: Context, trx: Db, { id, sessionId }: Viewer): Promise<boolean> {
  const found = await trx
    .selectFrom('wallets')
    .innerJoin('sessions', 'sessions.userId', 'wallets.userId')
    .select(['resetHeldUntil', 'isDisputed', 'createdAt'])
    .where('sessions.id', '=', sessionId)
    .where('resetHeldUntil', '>', context.clock.now())
    .where('resetSessionId', 'is distinct from', sessionId)
    .forNoKeyUpdate('wallets')
    .executeTakeFirst();
  if (!found?.resetHeldUntil) return false;
  if (found.createdAt.getTime() > found.resetHeldUntil.getTime() - RESET_HOLD_MS) return false;
  if (found.isDisputed) return true;
  await trx.updateTable('wallets').set({ isDisputed: true }).where('userId', '=', id).execute();
  await announce(context, trx, id, 'wallet_disputed');
  return true;
}

export function addOwnFreeze(context: Context): void {
  const { http, db } = context;

  // No PIN: someone who fears for their money must be able to stop it at once.
  http.handle(securityRoutes.freeze, async ({ viewer }) => {
    await db.transaction().execute(async (trx) => {
      await lockWallet(trx, viewer.id);
      if (!(await dispute(context, trx, viewer))) await setOwnFreeze(context, trx, viewer.id, true);
    });
    return {};
  });

  http.handle(securityRoutes.requestUnfreezeCode, ({ viewer }) =>
    sendOwnCode(context, viewer.id, 'unfreeze'),
  );

  http.handle(securityRoutes.unfreeze, ({ viewer, body }) =>
    once<Done>(context, { ...body, action: `unfreeze ${body.id}` }, async (remember) => {
      await checkPinIfSet(context, viewer, body);
      const answer = { id: body.id, code: body.code, purpose: 'unfreeze' } as const;
      return redeemOwnCode(context, viewer.id, answer, async (trx) => {
        await setOwnFreeze(context, trx, viewer.id, false);
        return remember(trx, {});
      });
    }),
  );
}
