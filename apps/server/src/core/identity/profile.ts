import { identityRoutes, IDENTITY_FIELDS, isIdentityLocked } from '@lcs/contracts/api/identity';
import { invalid, notFound } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { searchText } from '../../platform/database/queries';
import { findUser, toUserRecord } from './users';

export function addProfile({ http, db, clock }: Context): void {
  http.handle(identityRoutes.me, async ({ viewer }) => toUserRecord(await findUser(db, viewer.id)));

  http.handle(identityRoutes.updateMe, ({ viewer, body }) =>
    db.transaction().execute(async (trx) => {
      if (body.birthDate && body.birthDate >= libyanDay(clock.now()))
        throw invalid('birthDate', 'must_be_past');
      // Locked, so that neither a request for verification nor a deletion slips in between.
      const user = await trx
        .selectFrom('users')
        .selectAll()
        .where((eb) => eb.and({ id: viewer.id, status: 'active' }))
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(notFound);
      const changed = { ...user, ...body };
      const locked = IDENTITY_FIELDS.find(
        (field) => isIdentityLocked(user, field) && changed[field] !== user[field],
      );
      if (locked) throw invalid(locked, 'identity_locked');
      await trx
        .updateTable('users')
        .set({ ...body, searchName: searchText(changed.name) })
        .where('id', '=', viewer.id)
        .execute();
      return toUserRecord(changed);
    }),
  );
}
