import type { TargetType, Visibility } from '@lcs/contracts/api/content';
import type { Post } from '@lcs/contracts/api/posts';
import type { Generated } from 'kysely';
import type { Context } from '../../context';
import { lockName, searchText } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { RouteOptions } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { assertMayPost } from '../accounts/users';
import { screenText } from '../moderation/screening';

type PostText = Pick<Post, 'title' | 'description'>;

interface NewPost extends PostText {
  id: string;
  search: string;
  createdAt: Date;
}

/** The columns that job posts, listings and projects share. */
export interface PostColumns extends NewPost {
  visibility: Generated<Visibility>;
}

interface Draft {
  targetType: TargetType;
  authorId: string;
  text: PostText;
  /** Finds the post that an earlier try of this same draft made. */
  findSent?: (trx: Db) => Promise<{ id: string } | undefined>;
}

export const POSTING_LIMIT: RouteOptions = { limit: { max: 120, perSec: 3600 } };

export function wordsOf({ title, description }: PostText): string {
  return `${title}\n${description}`.trim();
}

/** Checks the author, then stores a post with `insert` and screens its words. Returns its id. */
export async function publishPost(
  context: Context,
  { targetType, authorId, text, findSent }: Draft,
  insert: (trx: Db, post: NewPost) => Promise<unknown>,
): Promise<string> {
  const { db, clock } = context;
  const { title, description } = text;
  const id = newId();
  return db.transaction().execute(async (trx) => {
    await lockName(trx, `posting:${authorId}`);
    const sent = await findSent?.(trx);
    if (sent) return sent.id;
    await assertMayPost(clock, trx, authorId);
    const search = searchText(title, description);
    await insert(trx, { id, title, description, search, createdAt: clock.now() });
    await screenText(context, trx, { targetType, targetId: id, authorId, text: wordsOf(text) });
    return id;
  });
}
