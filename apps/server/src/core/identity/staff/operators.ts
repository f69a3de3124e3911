import type { Desk } from '@lcs/contracts/rules/desks';
import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { userForPhone, type UserRow } from '../users';

/** Only server commands call this: no route can make an operator. */
export async function makeOperator(
  { db, clock, sessions }: Context,
  phone: string,
  desks: readonly Desk[],
): Promise<string> {
  const userId = await db.transaction().execute(async (trx) => {
    const { id } = await userForPhone(clock, trx, phone);
    await trx
      .updateTable('users')
      .set({ role: 'operator', desks: [...desks] })
      .where('id', '=', id)
      .execute();
    return id;
  });
  await sessions.refresh(userId);
  return userId;
}

/** False when no operator has that number. */
export async function dismissOperator({ db, sessions }: Context, phone: string): Promise<boolean> {
  const operator = await db
    .updateTable('users')
    .set({ role: 'citizen', desks: [] })
    .where((eb) => eb.and({ phone, role: 'operator' }))
    .returning('id')
    .executeTakeFirst();
  if (!operator) return false;
  await db.deleteFrom('authenticators').where('userId', '=', operator.id).execute();
  await sessions.refresh(operator.id);
  return true;
}

export function listOperators(db: Db): Promise<Pick<UserRow, 'phone' | 'name' | 'desks'>[]> {
  return db
    .selectFrom('users')
    .select(['phone', 'name', 'desks'])
    .where('role', '=', 'operator')
    .orderBy('phone')
    .execute();
}
