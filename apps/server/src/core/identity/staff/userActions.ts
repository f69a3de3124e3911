import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { staffRefresh } from '../../../platform/realtime/frames';
import { setContact } from '../contact';
import { announce } from '../pin/freezes';
import { cancelReset } from '../pin/reset';
import { forgetDevices } from '../signIn/devices';
import { findUser, type UserRow } from '../users';
import { verifiedNumberOf } from '../verification/nationalNumbers';
import { audit, type StaffAction } from './audit';

/** The audit log can never be erased, so it keeps only this much of a number. */
const LOGGED_DIGITS = 3;

/** One audited change to the account that `targetId` names. */
function actOnUser(
  { db, clock, bus }: Context,
  action: StaffAction,
  change: (trx: Db, user: UserRow) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const user = await findUser(trx, action.targetId);
    await audit(clock, trx, { ...action, subjectIds: [user.id] });
    await change(trx, user);
    await bus.send(trx, [staffRefresh(oversightRoutes.users)]);
  });
}

async function setStaffFreeze(trx: Db, userId: string, reason: string | null): Promise<void> {
  await trx
    .updateTable('wallets')
    .set({ staffFreezeReason: reason })
    .where('userId', '=', userId)
    .where('staffFreezeReason', reason === null ? 'is not' : 'is', null)
    .returning('userId')
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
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

  http.handle(oversightRoutes.moveNumber, async ({ viewer, params: { id }, body }) => {
    const details = { reason: body.reason, phoneEnding: body.phone.slice(-LOGGED_DIGITS) };
    const action = { operatorId: viewer.id, action: 'user.move_number', targetId: id, details };
    await actOnUser(context, action, async (trx, user) => {
      // Taking a colleague's account would let one person give both of two approvals.
      if (user.role === 'operator' || user.status === 'deleted') throw new Refusal('forbidden');
      if (user.phone === body.phone) throw invalid('phone', 'phone_unchanged');
      if ((await verifiedNumberOf(trx, id)) !== body.nationalNumber)
        throw invalid('nationalNumber', 'national_number_wrong');
      // Whoever holds the lost SIM may have signed in, linked an address or begun a reset.
      await forgetDevices(trx, id);
      await trx.updateTable('users').set({ email: null }).where('id', '=', id).execute();
      await cancelReset(context, trx, id);
      await setContact(context, trx, id, 'phone', body.phone);
    });
    await sessions.refresh(id);
    return {};
  });
}
