import type { Context } from '../../context';
import { userForPhone } from './users';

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
