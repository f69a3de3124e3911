import type { TargetType, Visibility } from '@lcs/contracts/api/content';
import type { Post } from '@lcs/contracts/api/posts';
import { sql, type Generated } from 'kysely';
import type { Context } from '../../../context';
import { lockName, searchText } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import type { RouteOptions } from '../../../platform/http/handler';
import { newId } from '../../../platform/ids';
import { assertMayPost } from '../../identity/public';
import { screenText } from '../screening';
import type { Authored } from './authors';

type PostText = Pick<Post, 'title' | 'description'>;

interface NewRow {
  id: string;
  createdAt: Date;
}

interface NewPost extends NewRow, PostText {
  search: string;
}

/** The columns that job posts, listings and projects share. */
export interface PostColumns extends NewPost {
  visibility: Generated<Visibility>;
}

type FindSent = (trx: Db) => Promise<{ id: string } | undefined>;

interface Draft<Text> {
  targetType: TargetType;
  authorId: string;
  text: Text;
  /** Finds the post that an earlier try of this same draft made. */
  findSent?: FindSent;
}

export const PUBLISHING_LIMIT: RouteOptions = { limit: { max: 120, perSec: 3600 } };

export function wordsOf({ title, description }: PostText): string {
  return `${title}\n${description}`.trim();
}

/** A draft's `findSent`, for a table whose `clientId` is unique per author. */
export function sentBefore(
  { table, author }: Authored,
  authorId: string,
  clientId?: string,
): FindSent {
  return async (trx) =>
    clientId === undefined
      ? undefined
      : trx
          .selectFrom(table)
          .select('id')
          .where(sql.ref(author), '=', authorId)
          .where(sql.ref('clientId'), '=', clientId)
          .executeTakeFirst();
}

/** Checks the author, then stores something with `insert` and screens its words. Returns its id. */
export function publish(
  context: Context,
  { targetType, authorId, text, findSent }: Draft<string>,
  insert: (trx: Db, row: NewRow) => Promise<unknown>,
): Promise<string> {
  const { db, clock } = context;
  return db.transaction().execute(async (trx) => {
    await lockName(trx, `publishing:${authorId}`);
    const sent = await findSent?.(trx);
    if (sent) return sent.id;
    await assertMayPost(clock, trx, authorId);
    const id = newId();
    await insert(trx, { id, createdAt: clock.now() });
    await screenText(context, trx, { targetType, targetId: id, authorId, text });
    return id;
  });
}

/** `publish` for what has a title and a description, and can be searched by them. */
export function publishPost(
  context: Context,
  draft: Draft<PostText>,
  insert: (trx: Db, post: NewPost) => Promise<unknown>,
): Promise<string> {
  const { title, description } = draft.text;
  const words = { title, description, search: searchText(title, description) };
  return publish(context, { ...draft, text: wordsOf(words) }, (trx, row) =>
    insert(trx, { ...row, ...words }),
  );
}
