import { securityRoutes } from '@lcs/contracts/api/security';
import type { Context } from '../../context';
import { checkPinIfSet, hashPin } from './pin';

export function security(context: Context): void {
  const { http, db, config } = context;
  http.handle(securityRoutes.setPin, async ({ viewer, body }) => {
    await checkPinIfSet(context, viewer, { pin: body.currentPin });
    await db
      .updateTable('wallets')
      .set({ pinHash: await hashPin(config, body.pin) })
      .where('userId', '=', viewer.id)
      .execute();
    return {};
  });
}
