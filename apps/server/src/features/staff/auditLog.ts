import { oversightRoutes } from '@lcs/contracts/api/oversight';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import { paginate } from '../../platform/database/queries';

export function addAuditLog({ http, db, personalData }: Context): void {
  http.handle(oversightRoutes.auditLog, ({ query }) => {
    const { action, operatorId, targetId } = query;
    const entries = db
      .selectFrom('auditLog')
      .selectAll()
      .select(personIn('operatorId').as('operator'))
      .where((eb) => eb.and({ action, operatorId, targetId }));
    return paginate(entries, query);
  });

  personalData.push({
    section: 'staff-actions',
    tables: { auditLog: 'kept' },
    export: (reader, userId) =>
      reader
        .selectFrom('auditLog')
        .select(['action', 'createdAt'])
        .where('targetId', '=', userId)
        .orderBy('id')
        .execute(),
  });
}
