import type { AppLink } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { notBlocked } from '../../identity/public';
import { notify, type NoticeDraft } from '../../notices/public';

const NOTICES_AT_ONCE = 1000;

interface PostNews {
  kind: NoticeKind;
  /** The post's title, and whose words those are, so that deleting their account blanks it. */
  title: string;
  authorId: string;
  params?: NoticeDraft['params'];
  link?: AppLink;
}

export async function notifyEach(
  context: Context,
  trx: Db,
  userIds: string[],
  { kind, title, authorId, params, link }: PostNews,
): Promise<void> {
  const notice = { kind, link, params: { ...params, post: title, personId: authorId } };
  const drafts = userIds.map((userId) => ({ ...notice, userId }));
  while (drafts.length > 0) await notify(context, trx, ...drafts.splice(0, NOTICES_AT_ONCE));
}

/** Tells the people whom a query of user ids selects, but not whoever acted or is blocked with them. */
export async function tellOfPost(
  context: Context,
  trx: Db,
  audience: Expression<unknown>,
  news: PostNews,
  actorId = news.authorId,
): Promise<void> {
  const told = await trx
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`id in (${audience})`)
    .where('status', '=', 'active')
    .where('id', '!=', actorId)
    .where(notBlocked(actorId, 'users.id'))
    .execute();
  await notifyEach(
    context,
    trx,
    told.map(({ id }) => id),
    news,
  );
}
