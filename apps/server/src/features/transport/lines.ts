import { lineRoutes, type PublicLine } from '@lcs/contracts/api/lines';
import { notFound } from '@lcs/contracts/refusal';
import { assertInLibya } from '@lcs/contracts/rules/border';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { asJson, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';

function toColumns(draft: Omit<PublicLine, 'id'>) {
  for (const stop of draft.stops) assertInLibya('stops', stop);
  return {
    ...draft,
    stops: asJson(draft.stops),
    departures: [...new Set(draft.departures)].sort(),
  };
}

export function addLines({ http, db, clock }: Context): void {
  const edit = (
    operatorId: string,
    action: string,
    write: (trx: Db) => Promise<PublicLine | undefined>,
  ): Promise<PublicLine> =>
    db.transaction().execute(async (trx) => {
      const line = await write(trx);
      if (!line) throw notFound();
      await audit(clock, trx, {
        operatorId,
        action,
        targetId: line.id,
        details: { name: line.name },
      });
      return line;
    });

  http.handle(lineRoutes.list, ({ query }) => {
    const all = db.selectFrom('publicLines').selectAll();
    return paginate(query.city ? all.where('city', '=', query.city) : all, query, 'id', 'asc');
  });
  http.handle(lineRoutes.add, ({ viewer, body }) =>
    edit(viewer.id, 'line.add', (trx) =>
      trx
        .insertInto('publicLines')
        .values({ id: newId(), ...toColumns(body) })
        .returningAll()
        .executeTakeFirst(),
    ),
  );
  http.handle(lineRoutes.change, ({ viewer, params, body }) =>
    edit(viewer.id, 'line.change', (trx) =>
      trx
        .updateTable('publicLines')
        .set(toColumns(body))
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirst(),
    ),
  );
  http.handle(lineRoutes.remove, async ({ viewer, params }) => {
    await edit(viewer.id, 'line.remove', (trx) =>
      trx.deleteFrom('publicLines').where('id', '=', params.id).returningAll().executeTakeFirst(),
    );
    return {};
  });
}
