import { MAX_UNREAD_COUNT, noticeArrived, noticeRoutes } from '@lcs/contracts/api/notices';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { paginate } from '../../platform/database/queries';

export function notices({ http, db, hub, personalData }: Context): void {
  hub.describe(noticeArrived);

  http.handle(noticeRoutes.list, ({ viewer, query }) =>
    paginate(db.selectFrom('notices').selectAll().where('userId', '=', viewer.id), query),
  );

  http.handle(noticeRoutes.unread, async ({ viewer }) => {
    const unread = await db
      .selectFrom('notices')
      .select('id')
      .where('userId', '=', viewer.id)
      .where(sql<boolean>`not is_read`)
      .limit(MAX_UNREAD_COUNT)
      .execute();
    return { count: unread.length };
  });

  http.handle(noticeRoutes.markRead, async ({ viewer, body }) => {
    await db
      .updateTable('notices')
      .set({ isRead: true })
      .where('userId', '=', viewer.id)
      .where('id', '<=', body.upTo)
      .where(sql<boolean>`not is_read`)
      .execute();
    return {};
  });

  personalData.push({
    section: 'notices',
    tables: { notices: 'erased' },
    export: (reader, userId) =>
      reader.selectFrom('notices').selectAll().where('userId', '=', userId).execute(),
    async erase(trx, userId) {
      await trx.deleteFrom('notices').where('userId', '=', userId).execute();
      await trx
        .updateTable('notices')
        .set({ params: sql`params || '{"name": ""}'` })
        .where(sql`params ->> 'personId'`, '=', userId)
        .execute();
    },
  });
}
