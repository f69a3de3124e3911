import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { Context } from '../../context';
import { notBlocked } from '../../core/identity/public';

export function addWaiting({ http, db, clock }: Context): void {
  http.handle(walletRoutes.waiting, async ({ viewer }) => {
    const request = await db
      .selectFrom('paymentRequests')
      .select('id')
      .where('payerId', '=', viewer.id)
      .where('status', '=', 'pending')
      .where('expiresAt', '>', clock.now())
      .where(notBlocked(viewer.id, 'askerId'))
      .limit(1)
      .executeTakeFirst();
    const mistake = await db
      .selectFrom('mistakes')
      .select('transactionId')
      .where('recipientId', '=', viewer.id)
      .where('status', '=', 'open')
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();
    return {
      hasRequests: request !== undefined,
      reportedTransactionId: mistake?.transactionId ?? null,
    };
  });
}
