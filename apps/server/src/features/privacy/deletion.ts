import type { User } from '@lcs/contracts/api/accounts';
import { ERASE_AFTER_DAYS, privacyRoutes } from '@lcs/contracts/api/privacy';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { lockName } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { checkPinIfSet } from '../security/pin';

const ANONYMOUS = {
  name: '',
  email: null,
  city: null,
  birthDate: null,
  interests: [],
  role: 'citizen' as const,
};

async function holdsMoney({ personalData }: Context, trx: Db, userId: string): Promise<boolean> {
  for (const data of personalData) {
    if (await data.holdsMoney?.(trx, userId)) return true;
  }
  return false;
}

/** A late refund reopens a deleted account for cashing out, unless its number has a new holder. */
async function reopen(trx: Db, userId: string, phone: string | null): Promise<User['status']> {
  await lockName(trx, `phone:${phone}`);
  if (await trx.selectFrom('users').select('id').where('phone', '=', phone).executeTakeFirst())
    return 'deleted';
  await trx
    .updateTable('users')
    .set({ status: 'closing', phone, deletedAt: null })
    .where('id', '=', userId)
    .execute();
  return 'closing';
}

/** Takes one deletion as far as it can go now. It is safe to repeat, and from any process. */
async function advance(
  context: Context,
  trx: Db,
  userId: string,
): Promise<{ status: User['status']; hasChanged: boolean }> {
  const { clock, personalData } = context;
  const deletion = await trx
    .selectFrom('deletions')
    .selectAll()
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!deletion) return { status: 'deleted', hasChanged: false };
  const before = await trx
    .selectFrom('users')
    .select(['status', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const ownRow = trx.updateTable('deletions').where('userId', '=', userId);
  const hasMoney = await holdsMoney(context, trx, userId);

  let { status } = before;
  if (status === 'closing' && !hasMoney) {
    status = 'deleted';
    await trx
      .updateTable('users')
      .set({ status, phone: null, deletedAt: clock.now() })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
    await ownRow.set({ phone: before.phone }).execute();
  } else if (status === 'deleted' && hasMoney) {
    status = await reopen(trx, userId, deletion.phone);
  }

  if (deletion.eraseAt <= clock.now() && (!hasMoney || !deletion.isContentErased)) {
    for (const data of personalData) {
      if (!hasMoney || !data.isNeededToCashOut) await data.erase?.(trx, userId);
    }
    if (hasMoney) await ownRow.set({ isContentErased: true }).execute();
    else await trx.deleteFrom('deletions').where('userId', '=', userId).execute();
  }
  return { status, hasChanged: status !== before.status };
}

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
  await trx
    .updateTable('users')
    .set({ ...ANONYMOUS, status: 'closing' })
    .where('id', '=', userId)
    .execute();
}

export function addDeletion(context: Context): void {
  const { http, db, jobs, sessions, log } = context;

  http.handle(privacyRoutes.deleteMe, async ({ viewer, body }) => {
    await checkPinIfSet(context, viewer, body);
    const { status } = await db.transaction().execute(async (trx) => {
      await begin(context, trx, viewer.id);
      return advance(context, trx, viewer.id);
    });
    await sessions.refresh(viewer.id);
    return { status };
  });

  jobs.sweep('deletions', 300, async () => {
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
