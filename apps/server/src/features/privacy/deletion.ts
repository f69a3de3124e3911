import { privacyRoutes } from '@lcs/contracts/api/privacy';
import type { Context } from '../../context';
import { advanceDeletion, beginDeletion, checkPinIfSet } from '../../core/identity/public';
import { notify } from '../../core/notices/public';

const SWEEP_EVERY_SEC = 300;

export function addDeletion(context: Context): void {
  const { http, db, tasks, sessions, log } = context;

  http.handle(privacyRoutes.deleteMe, async ({ viewer, body }) => {
    await checkPinIfSet(context, viewer, body);
    const { status } = await db.transaction().execute(async (trx) => {
      await beginDeletion(context, trx, viewer.id);
      const reached = await advanceDeletion(context, trx, viewer.id);
      // The account's other phones would otherwise meet only refusals.
      if (reached.status === 'closing')
        await notify(context, trx, { userId: viewer.id, kind: 'account_closing' });
      return reached;
    });
    await sessions.refresh(viewer.id);
    return { status };
  });

  tasks.sweep('deletions', SWEEP_EVERY_SEC, async () => {
    for (const { userId } of await db.selectFrom('deletions').select('userId').execute()) {
      try {
        const { hasChanged } = await db
          .transaction()
          .execute((trx) => advanceDeletion(context, trx, userId));
        if (hasChanged) await sessions.refresh(userId);
      } catch (err) {
        // One account's fault must not hold up everyone else's erasure.
        log.error({ err, userId }, 'A deletion failed and will be tried again');
      }
    }
  });
}
