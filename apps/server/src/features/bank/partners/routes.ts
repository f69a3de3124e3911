import { partnerRoutes, type StaffPartner } from '@lcs/contracts/api/topups';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { audit, cancelApproval, propose, type ApprovalKind } from '../../../core/identity/public';
import { account, openAccounts } from '../../../ledger/accounts';
import { paginate } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { staffRefresh } from '../../../platform/realtime/frames';
import { fact } from '../facts';
import { findPartner } from './records';

type Draft = BodyOf<typeof partnerRoutes.add>;

const UNSET = { city: null, accountName: null, hours: null, phone: null };
const changed = staffRefresh(partnerRoutes.all);

/** A first IBAN waits as well, or adding a partner would be a way round changing one. */
const ibanApproval: ApprovalKind<{ iban: string }> = {
  name: 'partner.iban',
  title: { en: "Change a partner's IBAN", ar: 'تغيير آيبان شريك' },
  desk: 'finance',
  carryOut: ({ db, bus }, { targetId, details, record }) =>
    db.transaction().execute(async (trx) => {
      await record(trx);
      await trx.updateTable('partners').set(details).where('id', '=', targetId).execute();
      await bus.send(trx, [changed]);
    }),
  onRejected: ({ bus }, trx) => bus.send(trx, [changed]),
};

const hasAgent = sql<boolean>`exists (
  select from agents where partner_id = partners.id and status = 'active')`.as('hasAgent');
const waitingIban = sql<string | null>`(select details->>'iban' from approvals
  where kind = ${ibanApproval.name} and target_id = partners.id::text and status = 'pending')`.as(
  'waitingIban',
);

export function addPartners(context: Context): void {
  const { http, db, bus, clock } = context;
  context.approvalKinds.push(ibanApproval);
  const listed = db
    .selectFrom('partners')
    .selectAll()
    .select(hasAgent)
    .where('removedAt', 'is', null);
  const forStaff = listed.select(waitingIban);

  async function save(
    operatorId: string,
    action: string,
    id: string,
    { iban, ...fields }: Draft,
    prepare?: (trx: Db) => Promise<unknown>,
  ): Promise<StaffPartner> {
    await db.transaction().execute(async (trx) => {
      await prepare?.(trx);
      const partner = await trx
        .updateTable('partners')
        .set({ ...UNSET, ...fields, ...(!iban && { iban: null }) })
        .where((eb) => eb.and({ id, removedAt: null }))
        .returningAll()
        .executeTakeFirstOrThrow(notFound);
      await audit(clock, trx, { operatorId, action, targetId: id, details: { ...fields, iban } });
      await bus.send(trx, [changed]);
      if (!iban || iban === partner.iban) return;
      await propose(context, trx, ibanApproval, {
        proposerId: operatorId,
        targetId: id,
        subjectIds: [],
        details: { iban },
        facts: [
          fact.partner(partner),
          fact.text('oldIban', partner.iban ?? '—'),
          fact.text('iban', iban),
        ],
      });
    });
    return forStaff.where('id', '=', id).executeTakeFirstOrThrow(notFound);
  }

  http.handle(partnerRoutes.list, ({ query: { kind, city, ...page } }) => {
    let partners = listed;
    if (kind) partners = partners.where('kind', '=', kind);
    if (city) partners = partners.where((eb) => eb('city', '=', city).or('city', 'is', null));
    return paginate(partners, page, 'id', 'asc');
  });

  http.handle(partnerRoutes.all, ({ query }) => paginate(forStaff, query, 'id', 'asc'));

  http.handle(partnerRoutes.add, ({ viewer, body }) => {
    const id = newId();
    const { kind, name, directions } = body;
    return save(viewer.id, 'partner.add', id, body, async (trx) => {
      await trx.insertInto('partners').values({ id, kind, name, directions }).execute();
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
      await cancelApproval(context, trx, ibanApproval, id);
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
      await bus.send(trx, [changed]);
      return {};
    }),
  );
}
