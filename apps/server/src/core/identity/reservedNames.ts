import { accountCareRoutes, MAX_RESERVED_NAMES } from '@lcs/contracts/api/accountCare';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { nameFault, posesAs } from '@lcs/contracts/rules/names';
import type { Context } from '../../context';
import { lockName, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { staffRefresh } from '../../platform/realtime/frames';
import type { Done } from './attempts';
import { audit } from './staff/audit';
import type { UserRow } from './users';

/** Refuses a name that this user may not take. Operators may say that they are staff. */
export async function assertFitName(db: Db, { role }: UserRow, name: string): Promise<void> {
  const fault = nameFault(name);
  if (fault) throw invalid('name', fault);
  if (role === 'operator') return;
  const reserved = await db.selectFrom('reservedNames').select('phrase').execute();
  if (reserved.some(({ phrase }) => posesAs(name, phrase))) throw invalid('name', 'name_reserved');
}

export function addReservedNames({ http, db, clock, bus }: Context): void {
  const changeList = (
    operatorId: string,
    action: string,
    change: (trx: Db) => Promise<{ id: string; phrase: string } | undefined>,
  ): Promise<Done> =>
    db.transaction().execute(async (trx) => {
      const changed = await change(trx);
      if (!changed) return {};
      const details = { phrase: changed.phrase };
      await audit(clock, trx, { operatorId, action, targetId: changed.id, details });
      await bus.send(trx, [staffRefresh(accountCareRoutes.reservedNames)]);
      return {};
    });

  http.handle(accountCareRoutes.reservedNames, ({ query }) =>
    paginate(db.selectFrom('reservedNames').selectAll(), query),
  );

  http.handle(accountCareRoutes.reserveName, ({ viewer, body: { phrase } }) =>
    changeList(viewer.id, 'name.reserve', async (trx) => {
      await lockName(trx, 'reserved names');
      const all = await trx.selectFrom('reservedNames').select('id').execute();
      if (all.length >= MAX_RESERVED_NAMES)
        throw new Refusal('invalid', { field: 'phrase', cause: 'too_many', limit: all.length });
      return trx
        .insertInto('reservedNames')
        .values({ id: newId(), phrase })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
    }),
  );

  http.handle(accountCareRoutes.releaseName, ({ viewer, params }) =>
    changeList(viewer.id, 'name.release', (trx) =>
      trx.deleteFrom('reservedNames').where('id', '=', params.id).returningAll().executeTakeFirst(),
    ),
  );
}
