import { MAX_UNREAD_COUNT, NOTICE_LIFE_DAYS, noticeRoutes } from '@lcs/contracts/api/notices';
import type { AppLink } from '@lcs/contracts/links';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { NIL } from 'uuid';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';

type NoticeRow = Omit<Selectable<Tables['notices']>, 'userId' | 'merging'> & { isRead: boolean };

const EXPIRE_EVERY_SEC = 60;
/** Small enough that a sweep holds its connection for a moment only. */
const EXPIRED_PER_SWEEP = 20_000;

const NO_TITLE = sql.lit('"…"');

/** `post` is the title of something that the same person wrote. */
export const NAMELESS = sql<
  NoticeRow['params']
>`jsonb_set(params || '{"name": ""}', '{post}', ${NO_TITLE}, false)`;

/** Takes a removed post's title out of the notices that lead to it, where it would still be read. */
export async function dropTitle(trx: Db, authorId: string, link: AppLink): Promise<void> {
  await trx
    .updateTable('notices')
    .set({ params: sql`jsonb_set(params, '{post}', ${NO_TITLE}, false)` })
    .where(sql`(params ->> 'personId') collate "C"`, '=', authorId)
    .where('link', '=', link)
    .execute();
}

function readUpTo(userId: string): RawBuilder<string> {
  return sql`coalesce((select read_up_to from inboxes where user_id = ${userId}), ${sql.lit(NIL)})`;
}

/** The name of someone who has asked to be deleted is left out, long before it is erased. */
export function noticesOf(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'notices', NoticeRow> {
  const params = sql<NoticeRow['params']>`case
    when (select status from users where users.id = (params ->> 'personId')::uuid) <> 'active'
    then ${NAMELESS} else params end - 'personId'`;
  return db
    .selectFrom('notices')
    .select(['id', 'kind', 'link', 'createdAt', params.as('params')])
    .select(sql<boolean>`id <= ${readUpTo(userId)}`.as('isRead'))
    .where('userId', '=', userId);
}

async function expireNotices({ db, clock }: Context): Promise<void> {
  await sql`delete from notices where ctid = any(array(
    select ctid from notices where created_at < ${fromNow(clock, -NOTICE_LIFE_DAYS * DAY_MS)}
    limit ${EXPIRED_PER_SWEEP} for update skip locked))`.execute(db);
}

export function addInbox(context: Context): void {
  const { http, db, tasks } = context;

  http.handle(noticeRoutes.list, ({ viewer, query }) => paginate(noticesOf(db, viewer.id), query));

  http.handle(noticeRoutes.unread, async ({ viewer }) => {
    const unread = await db
      .selectFrom('notices')
      .select('id')
      .where('userId', '=', viewer.id)
      .where('id', '>', readUpTo(viewer.id))
      .orderBy('id')
      .limit(MAX_UNREAD_COUNT)
      .execute();
    return { count: unread.length };
  });

  // The mark is a notice that exists, so an id from the future cannot hide later ones.
  http.handle(noticeRoutes.markRead, async ({ viewer, body }) => {
    await sql`insert into inboxes (user_id, read_up_to)
      select user_id, id from notices where user_id = ${viewer.id} and id <= ${body.upTo}
      order by id desc limit 1
      on conflict (user_id) do update
      set read_up_to = greatest(inboxes.read_up_to, excluded.read_up_to)`.execute(db);
    return {};
  });

  tasks.sweep('old notices', EXPIRE_EVERY_SEC, () => expireNotices(context));
}
