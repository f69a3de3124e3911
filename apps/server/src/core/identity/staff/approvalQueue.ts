import { APPROVAL_VIEWS, approvalRoutes, type Approval } from '@lcs/contracts/api/approvals';
import type { Person } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../../context';
import { paginateCounted, withinDays } from '../../../platform/database/staffLists';
import type { WithDates } from '../../../platform/http/handler';
import { personIn } from '../users';
import { approve, reject, type ApprovalRow } from './approvals';

type Shown = ApprovalRow & Pick<Approval, 'proposer' | 'decider'>;

function inView(viewerId: string, view: (typeof APPROVAL_VIEWS)[number]): RawBuilder<SqlBool> {
  if (view === 'decided') return sql`status <> 'pending'`;
  if (view === 'mine') return sql`status = 'pending' and proposer_id = ${viewerId}`;
  return sql`status = 'pending' and proposer_id <> ${viewerId}`;
}

/** The one queue of everything that waits for a second operator. */
export function addApprovalQueue(context: Context): void {
  const { http, db, approvalKinds, personalData } = context;
  const approvals = db
    .selectFrom('approvals')
    .selectAll()
    .select([
      personIn('proposerId').as('proposer'),
      personIn('deciderId').$castTo<Person | null>().as('decider'),
    ]);
  const find = (id: string): Promise<Shown> =>
    approvals.where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const titled = (row: Shown): WithDates<Approval> => ({
    ...row,
    title: approvalKinds.find(({ name }) => name === row.kind)?.title ?? {
      ar: row.kind,
      en: row.kind,
    },
  });

  http.handle(approvalRoutes.list, async ({ viewer, query }) => {
    const kinds = approvalKinds.filter(({ desk }) => viewer.desks.includes(desk));
    const shown = approvals
      .where(sql<SqlBool>`kind = any(${kinds.map(({ name }) => name)}::text[])`)
      .where(sql<SqlBool>`${viewer.id} <> all(subject_ids)`)
      .where(inView(viewer.id, query.view))
      .where(withinDays('createdAt', query));
    const direction = query.view === 'decided' ? 'desc' : 'asc';
    const page = await paginateCounted(shown, query, { direction });
    return { ...page, items: page.items.map(titled) };
  });

  http.handle(approvalRoutes.approve, async ({ viewer, params }) => {
    await approve(context, viewer, await find(params.id));
    return titled(await find(params.id));
  });

  http.handle(approvalRoutes.reject, async ({ viewer, params, body }) => {
    await reject(context, viewer, await find(params.id), body.reason);
    return titled(await find(params.id));
  });

  const about = (userId: string): RawBuilder<SqlBool> => sql`subject_ids @> array[${userId}::uuid]`;
  personalData.push({
    section: 'staff-approvals',
    tables: { approvals: 'kept' },
    export: (reader, userId) =>
      reader.selectFrom('approvals').select(['kind', 'status', 'createdAt']).where(about(userId)),
    // The amounts stay as the record of what staff agreed to. Names and words go.
    async erase(trx, userId) {
      await trx
        .updateTable('approvals')
        .set({ facts: sql`jsonb_path_query_array(facts, '$[*] ? (exists (@.amount))')` })
        .where(about(userId))
        .execute();
    },
  });
}
