import {
  identityRoutes,
  IDENTITY_FIELDS,
  isIdentityLocked,
  TERMS_VERSION,
} from '@lcs/contracts/api/identity';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import { ageOn, MIN_ACCOUNT_AGE } from '@lcs/contracts/rules/age';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { tidyName } from '@lcs/contracts/rules/names';
import type { Context } from '../../context';
import { searchText } from '../../platform/database/queries';
import { assertFitName } from './reservedNames';
import { findUser, toUserRecord } from './users';

function assertOldEnough(birthDate: string, today: string): void {
  if (birthDate >= today) throw invalid('birthDate', 'must_be_past');
  if (ageOn(birthDate, today) < MIN_ACCOUNT_AGE)
    throw new Refusal('invalid', {
      field: 'birthDate',
      cause: 'too_young',
      limit: MIN_ACCOUNT_AGE,
    });
}

export function addProfile({ http, db, clock }: Context): void {
  http.handle(identityRoutes.me, async ({ viewer }) => toUserRecord(await findUser(db, viewer.id)));

  http.handle(identityRoutes.updateMe, ({ viewer, body }) =>
    db.transaction().execute(async (trx) => {
      // Locked, so that neither a request for verification nor a deletion slips in between.
      const user = await trx
        .selectFrom('users')
        .selectAll()
        .where((eb) => eb.and({ id: viewer.id, status: 'active' }))
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(notFound);
      // What is stored stays as it is until its owner edits it, whatever today's rules say.
      const name = body.name && body.name !== tidyName(user.name) ? body.name : user.name;
      const changed = { ...user, ...body, name };
      const locked = IDENTITY_FIELDS.find(
        (field) => isIdentityLocked(user, field) && changed[field] !== user[field],
      );
      if (locked) throw invalid(locked, 'identity_locked');
      if (name !== user.name) await assertFitName(trx, user, name);
      if (body.birthDate && body.birthDate !== user.birthDate)
        assertOldEnough(body.birthDate, libyanDay(clock.now()));
      const acceptance = user.termsVersion !== TERMS_VERSION && {
        termsVersion: TERMS_VERSION,
        termsAcceptedAt: clock.now(),
      };
      await trx
        .updateTable('users')
        .set({ ...body, ...acceptance, name, searchName: searchText(name) })
        .where('id', '=', viewer.id)
        .execute();
      return toUserRecord(changed);
    }),
  );
}
