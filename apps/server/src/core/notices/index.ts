import { MAX_UNREAD_COUNT, noticeArrived, noticeRoutes } from '@lcs/contracts/api/notices';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';

type NoticeRow = Omit<Selectable<Tables['notices']>, 'userId'>;

const NAMELESS = sql<NoticeRow['params']>`params || '{"name": ""}'`;

/** The name of someone who has asked to be deleted is left out, long before it is erased. */
function noticesOf(db: Db, userId: string): SelectQueryBuilder<Tables, 'notices', NoticeRow> {
  const params = sql<NoticeRow['params']>`case
    when (select status from users where users.id = (params ->> 'personId')::uuid) <> 'active'
    then ${NAMELESS} else params end`;
  return db
    .selectFrom('notices')
    .select(['id', 'kind', 'link', 'isRead', 'createdAt', params.as('params')])
    .where('userId', '=', userId);
}

export function notices({ http, db, hub, personalData }: Context): void {
  hub.describe(noticeArrived);

  http.handle(noticeRoutes.list, ({ viewer, query }) => paginate(noticesOf(db, viewer.id), query));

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
    export: (reader, userId) => noticesOf(reader, userId).execute(),
    async erase(trx, userId) {
      await trx.deleteFrom('notices').where('userId', '=', userId).execute();
      await trx
        .updateTable('notices')
        .set({ params: NAMELESS })
        .where(sql`(params ->> 'personId') collate "C"`, '=', userId)
        .execute();
    },
  });
}
