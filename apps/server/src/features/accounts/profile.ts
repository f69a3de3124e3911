import { accountRoutes } from '@lcs/contracts/api/accounts';
import { invalid } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { searchText } from '../../platform/database/queries';
import { findUser, toAccount } from './users';

export function addProfile({ http, db, clock }: Context): void {
  http.handle(accountRoutes.me, async ({ viewer }) => toAccount(await findUser(db, viewer.id)));

  http.handle(accountRoutes.updateMe, async ({ viewer, body }) => {
    if (body.birthDate && body.birthDate >= libyanDay(clock.now()))
      throw invalid('birthDate', 'must_be_past');
    if (Object.keys(body).length > 0)
      await db
        .updateTable('users')
        .set({ ...body, searchName: body.name && searchText(body.name) })
        .where('id', '=', viewer.id)
        .execute();
    return toAccount(await findUser(db, viewer.id));
  });
}
