import { giftRoutes, type Gift } from '@lcs/contracts/api/gifts';
import { notFound } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { giftShare, partsToRate, rateToParts } from '@lcs/contracts/rules/gifts';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { mapPage, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { staffRefresh } from '../../platform/realtime/frames';
import type { GiftRow } from './tables';

function toGift({ rate, ...row }: GiftRow): Gift {
  const earned = giftShare(row.price, rate);
  return { ...row, cashable: rate > 0, cashRate: partsToRate(rate), earned };
}

function toRow(id: string, draft: BodyOf<typeof giftRoutes.add>): GiftRow {
  const { cashable, cashRate, ...rest } = draft;
  return { id, ...rest, rate: cashable ? rateToParts(cashRate) : 0 };
}

export function findGift(db: Db, id: string): Promise<GiftRow> {
  return db.selectFrom('gifts').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function addCatalogue({ http, db, bus, clock }: Context): void {
  const gifts = db.selectFrom('gifts').selectAll();

  const save = (operatorId: string, action: string, row: GiftRow): Promise<Gift> =>
    db.transaction().execute(async (trx) => {
      await trx
        .insertInto('gifts')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
      const gift = toGift(row);
      await audit(clock, trx, { operatorId, action, targetId: gift.id, details: gift });
      await bus.send(trx, [staffRefresh(giftRoutes.all)]);
      return gift;
    });

  http.handle(giftRoutes.catalogue, async ({ query }) =>
    mapPage(await paginate(gifts.where('isOffered', '=', true), query, 'id', 'asc'), toGift),
  );
  http.handle(giftRoutes.one, async ({ params }) => toGift(await findGift(db, params.id)));
  http.handle(giftRoutes.all, async ({ query }) =>
    mapPage(await paginate(gifts, query, 'id', 'asc'), toGift),
  );
  http.handle(giftRoutes.add, ({ viewer, body }) =>
    save(viewer.id, 'gift.add', toRow(newId(), body)),
  );
  http.handle(giftRoutes.change, async ({ viewer, params, body }) => {
    const { id } = await findGift(db, params.id);
    return save(viewer.id, 'gift.change', toRow(id, body));
  });
}
