import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { lockWallet } from '../../../ledger/locks';
import type { Db } from '../../../platform/database/tables';
import { staffRefresh } from '../../../platform/realtime/frames';
import { announce } from '../pin/freezes';
import { cancelReset } from '../pin/reset';
import { endSessions } from '../signIn/ending';
import { findUser } from '../users';
import { audit, type StaffAction } from './audit';

/** One audited change to the account that `targetId` names. */
function actOnUser(
  { db, clock, bus }: Context,
  action: StaffAction,
  change: (trx: Db) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockWallet(trx, action.targetId);
    const user = await findUser(trx, action.targetId);
    await audit(clock, trx, { ...action, subjectIds: [user.id] });
    await change(trx);
    await bus.send(trx, [staffRefresh(oversightRoutes.users)]);
  });
}

/** Lifting also lifts a freeze that was left for staff to judge. */
async function setStaffFreeze(trx: Db, userId: string, reason: string | null): Promise<void> {
  const wallet = trx.updateTable('wallets').where('userId', '=', userId);
  const change =
    reason === null
      ? wallet
          .set({ staffFreezeReason: null, isDisputed: false })
          .where((eb) => eb('staffFreezeReason', 'is not', null).or('isDisputed', '=', true))
      : wallet.set({ staffFreezeReason: reason }).where('staffFreezeReason', 'is', null);
  await change.returning('userId').executeTakeFirstOrThrow(() => new Refusal('conflict'));
}

export function addUserActions(context: Context): void {
  const { http, sessions } = context;

  http.handle(oversightRoutes.freeze, async ({ viewer, params: { id }, body }) => {
    const action = { operatorId: viewer.id, action: 'wallet.freeze', targetId: id, details: body };
    await actOnUser(context, action, async (trx) => {
      await setStaffFreeze(trx, id, body.reason);
      await announce(context, trx, id, 'wallet_frozen_by_staff', { params: body });
    });
    return {};
  });

  http.handle(oversightRoutes.unfreeze, async ({ viewer, params: { id }, body: details }) => {
    const action = { operatorId: viewer.id, action: 'wallet.unfreeze', targetId: id, details };
    await actOnUser(context, action, async (trx) => {
      await setStaffFreeze(trx, id, null);
      await announce(context, trx, id, 'wallet_unfrozen_by_staff');
    });
    return {};
  });

  http.handle(accountCareRoutes.endSessions, async ({ viewer, params: { id }, body: details }) => {
    const action = { operatorId: viewer.id, action: 'user.end_sessions', targetId: id, details };
    await actOnUser(context, action, async (trx) => {
      await cancelReset(context, trx, id);
      await endSessions(context.clock, trx, id, 'staff');
      await announce(context, trx, id, 'sessions_ended_by_staff');
    });
    await sessions.refresh(id);
    return {};
  });
}
