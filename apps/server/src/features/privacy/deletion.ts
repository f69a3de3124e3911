import { ERASE_AFTER_DAYS, privacyRoutes } from '@lcs/contracts/api/privacy';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import { notify } from '../notices/notify';
import { checkPinIfSet } from '../security/pin';
import { advance, anonymise } from './closing';

const SWEEP_EVERY_SEC = 300;

async function begin(context: Context, trx: Db, userId: string): Promise<void> {
  const { clock, personalData } = context;
  const isNew = await trx
    .insertInto('deletions')
    .values({ userId, eraseAt: fromNow(clock, ERASE_AFTER_DAYS * DAY_MS), createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!isNew) return;
  for (const data of personalData) await data.hide?.(trx, userId);
  await anonymise(trx, userId, { status: 'closing' });
}

export function addDeletion(context: Context): void {
  const { http, db, jobs, sessions, log } = context;

  http.handle(privacyRoutes.deleteMe, async ({ viewer, body }) => {
    await checkPinIfSet(context, viewer, body);
    const { status } = await db.transaction().execute(async (trx) => {
      await begin(context, trx, viewer.id);
      const reached = await advance(context, trx, viewer.id);
      // The account's other phones would otherwise meet only refusals.
      if (reached.status === 'closing')
        await notify(context, trx, { userId: viewer.id, kind: 'account_closing' });
      return reached;
    });
    await sessions.refresh(viewer.id);
    return { status };
  });

  jobs.sweep('deletions', SWEEP_EVERY_SEC, async () => {
    for (const { userId } of await db.selectFrom('deletions').select('userId').execute()) {
      try {
        const { hasChanged } = await db
          .transaction()
          .execute((trx) => advance(context, trx, userId));
        if (hasChanged) await sessions.refresh(userId);
      } catch (err) {
        // One account's fault must not hold up everyone else's erasure.
        log.error({ err, userId }, 'A deletion failed and will be tried again');
      }
    }
  });
}
