import { partnerRoutes, type Partner } from '@lcs/contracts/api/topups';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { staffRefresh } from '../../platform/realtime/frames';

export function addPartners({ http, db, bus, clock }: Context): void {
  // The whole entry goes in the log, because a changed IBAN redirects people's deposits.
  const edit = (
    operatorId: string,
    action: string,
    write: (trx: Db) => Promise<Partner | undefined>,
  ): Promise<Partner> =>
    db.transaction().execute(async (trx) => {
      const partner = await write(trx);
      if (!partner) throw notFound();
      await audit(clock, trx, { operatorId, action, targetId: partner.id, details: partner });
      await bus.send(trx, [staffRefresh({ ...partnerRoutes.add, path: partnerRoutes.list.path })]);
      return partner;
    });

  http.handle(partnerRoutes.list, ({ query: { kind, city, ...page } }) => {
    let partners = db.selectFrom('partners').selectAll();
    if (kind) partners = partners.where('kind', '=', kind);
    if (city) partners = partners.where((eb) => eb('city', '=', city).or('city', 'is', null));
    return paginate(partners, page, 'id', 'asc');
  });

  http.handle(partnerRoutes.add, ({ viewer, body }) =>
    edit(viewer.id, 'partner.add', (trx) =>
      trx
        .insertInto('partners')
        .values({ id: newId(), ...body })
        .returningAll()
        .executeTakeFirst(),
    ),
  );

  http.handle(partnerRoutes.change, ({ viewer, params, body }) =>
    edit(viewer.id, 'partner.change', (trx) =>
      trx
        .updateTable('partners')
        .set({ city: null, iban: null, ...body })
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirst(),
    ),
  );

  http.handle(partnerRoutes.remove, async ({ viewer, params }) => {
    await edit(viewer.id, 'partner.remove', (trx) =>
      trx.deleteFrom('partners').where('id', '=', params.id).returningAll().executeTakeFirst(),
    );
    return {};
  });
}
