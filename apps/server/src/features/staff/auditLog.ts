import { oversightRoutes, type Deed } from '@lcs/contracts/api/oversight';
import { hasDesk } from '@lcs/contracts/rules/desks';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import { paginate } from '../../platform/database/queries';
import { madeWithin, paginateCounted } from '../../platform/database/staffLists';
import type { WithDates } from '../../platform/http/handler';
import { describeEntries, namedActions } from './auditEntries';

export function concerns(userId: string): Expression<SqlBool> {
  return sql`id in (select entry_id from audit_subjects where user_id = ${userId})`;
}

export function addAuditLog(context: Context): void {
  const { http, db, personalData } = context;

  http.handle(oversightRoutes.auditLog, async ({ query }) => {
    const { action, operatorId, targetId, userId, only } = query;
    const isRead = only && only === 'reads';
    const entries = db
      .selectFrom('auditLog')
      .selectAll()
      .where((eb) => eb.and({ action, operatorId, targetId, isRead }))
      .where(madeWithin('auditLog', query))
      .where(userId ? concerns(userId) : sql<SqlBool>`true`);
    // The whole log only ever grows, so it is not counted without a first day.
    const page = await (query.from ? paginateCounted : paginate)(entries, query);
    return { ...page, items: await describeEntries(context, page.items) };
  });

  http.handle(oversightRoutes.auditActions, async () => ({
    actions: [...namedActions(context)].map(([action, { title }]) => ({ action, title })),
  }));

  http.handle(oversightRoutes.latestDeeds, async ({ viewer, query: { recordId } }) => {
    const actions = namedActions(context);
    const latest = async (where: Expression<SqlBool>): Promise<WithDates<Deed> | null> => {
      const row = await db
        .selectFrom('auditLog')
        .select(['id', 'action', 'createdAt', personIn('operatorId').as('operator')])
        .where('isRead', '=', false)
        .where(where)
        .orderBy('id', 'desc')
        .limit(1)
        .executeTakeFirst();
      if (!row) return null;
      return {
        ...row,
        title: actions.get(row.action)?.title ?? { ar: row.action, en: row.action },
      };
    };
    const ofMyDesks = [...actions]
      .filter(([, { desks }]) => hasDesk(viewer.desks, desks))
      .map(([action]) => action);
    return {
      mine: await latest(sql`operator_id = ${viewer.id}`),
      onRecord: await latest(
        sql`target_id = ${recordId ?? null}
          and (operator_id = ${viewer.id} or action = any(${ofMyDesks}::text[]))`,
      ),
    };
  });

  personalData.push({
    section: 'staff-actions',
    tables: { auditLog: 'kept', auditSubjects: 'kept' },
    // Notes and alerts are left out: they would tell a fraudster what staff have noticed.
    export: (reader, userId) =>
      reader
        .selectFrom('auditLog')
        .select(['action', 'createdAt'])
        .where(concerns(userId))
        .where(sql<SqlBool>`split_part(action, '.', 1) not in ('note', 'alert')`)
        .where('isRead', '=', false)
        .orderBy('id'),
  });
}
