import type { Context } from '../../../context';
import { userForPhone } from '../users';

/** Only server commands call this: no route can make an operator. */
export async function makeOperator(
  { db, clock, sessions }: Context,
  phone: string,
): Promise<string> {
  const userId = await db.transaction().execute(async (trx) => {
    const { id } = await userForPhone(clock, trx, phone);
    await trx.updateTable('users').set({ role: 'operator' }).where('id', '=', id).execute();
    return id;
  });
  await sessions.refresh(userId);
  return userId;
}

/** False when no operator has that number. */
export async function dismissOperator({ db, sessions }: Context, phone: string): Promise<boolean> {
  const operator = await db
    .updateTable('users')
    .set({ role: 'citizen' })
    .where((eb) => eb.and({ phone, role: 'operator' }))
    .returning('id')
    .executeTakeFirst();
  if (!operator) return false;
  await db.deleteFrom('authenticators').where('userId', '=', operator.id).execute();
  await sessions.refresh(operator.id);
  return true;
}
