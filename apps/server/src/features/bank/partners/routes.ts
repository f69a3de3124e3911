import { partnerRoutes, type StaffPartner } from '@lcs/contracts/api/topups';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { audit, cancelApproval, propose } from '../../../core/identity/public';
import { account, openAccounts } from '../../../ledger/accounts';
import { paginate } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { fact } from '../facts';
import { changesOf, partnerApproval, partnersChanged } from './approval';
import { findPartner } from './records';

type Draft = BodyOf<typeof partnerRoutes.add>;

const UNSET = { city: null, iban: null, accountName: null, hours: null, phone: null };

const hasAgent = sql<boolean>`exists (
  select from agents where partner_id = partners.id and status = 'active')`.as('hasAgent');
const isWaiting = sql<boolean>`exists (select from approvals
  where kind = ${partnerApproval.name} and target_id = partners.id::text and status = 'pending')`.as(
  'isWaiting',
);

export function addPartners(context: Context): void {
  const { http, db, bus, clock } = context;
  context.approvalKinds.push(partnerApproval);
  const listed = db
    .selectFrom('partners')
    .selectAll()
    .select(hasAgent)
    .where('removedAt', 'is', null);
  const forStaff = listed.select(isWaiting);

  async function save(
    operatorId: string,
    action: string,
    id: string,
    draft: Draft,
    prepare?: (trx: Db) => Promise<unknown>,
  ): Promise<StaffPartner> {
    await db.transaction().execute(async (trx) => {
      await prepare?.(trx);
      const partner = await trx
        .selectFrom('partners')
        .selectAll()
        .where((eb) => eb.and({ id, removedAt: null }))
        .executeTakeFirstOrThrow(notFound);
      const details = { ...UNSET, ...draft };
      const changes = changesOf(details, partner.isApproved ? partner : undefined);
      if (changes.length === 0) return;
      await audit(clock, trx, { operatorId, action, targetId: id, details: draft });
      await propose(context, trx, partnerApproval, {
        proposerId: operatorId,
        targetId: id,
        subjectIds: [],
        details,
        facts: [fact.partner(partner), ...changes],
      });
      await bus.send(trx, [partnersChanged]);
    });
    return forStaff.where('id', '=', id).executeTakeFirstOrThrow(notFound);
  }

  http.handle(partnerRoutes.list, ({ query: { kind, city, ...page } }) => {
    let partners = listed.where('isApproved', '=', true);
    if (kind) partners = partners.where('kind', '=', kind);
    if (city) partners = partners.where((eb) => eb('city', '=', city).or('city', 'is', null));
    return paginate(partners, page, 'id', 'asc');
  });

  http.handle(partnerRoutes.all, ({ query }) => paginate(forStaff, query, 'id', 'asc'));

  http.handle(partnerRoutes.add, ({ viewer, body }) => {
    const id = newId();
    return save(viewer.id, 'partner.add', id, body, async (trx) => {
      await trx
        .insertInto('partners')
        .values({ ...body, id, isApproved: false })
        .execute();
      await openAccounts(trx, [account.partner(id)]);
    });
  });

  http.handle(partnerRoutes.change, ({ viewer, params, body }) =>
    save(viewer.id, 'partner.change', params.id, body),
  );

  http.handle(partnerRoutes.remove, ({ viewer, params: { id } }) =>
    db.transaction().execute(async (trx) => {
      const { name } = await findPartner(trx, id);
      const agent = await trx
        .selectFrom('agents')
        .select('id')
        .where('partnerId', '=', id)
        .where('status', '!=', 'ended')
        .executeTakeFirst();
      if (agent) throw new Refusal('partner_has_agents');
      await cancelApproval(context, trx, partnerApproval, id);
      await trx
        .updateTable('partners')
        .set({ removedAt: clock.now() })
        .where('id', '=', id)
        .execute();
      await audit(clock, trx, {
        operatorId: viewer.id,
        action: 'partner.remove',
        targetId: id,
        details: { name },
      });
      await bus.send(trx, [partnersChanged]);
      return {};
    }),
  );
}
