import type { Target } from '@lcs/contracts/api/reports';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { caseFor, describeTarget, enqueue, tellHidden, type CaseRow } from './cases';
import { holdsPhrase, stemsOf, wordsOf } from './wordMatching';

type Post = Target & { authorId: string; text?: string };

async function caseForPost(context: Context, trx: Db, post: Post): Promise<CaseRow> {
  const { authorId, text = '' } = post;
  const summary = await describeTarget(context, trx, post);
  return caseFor(trx, post, summary ?? { authorId, text, link: null, mediaIds: [] });
}

/** Queues a post whose text holds a listed word, without hiding it. Call it after the insert. */
export async function screenText(
  context: Context,
  trx: Db,
  post: Post & { text: string },
): Promise<void> {
  const stems = wordsOf(post.text).map(stemsOf);
  const candidates = await trx
    .selectFrom('listedWords')
    .select(['word', 'folded'])
    .where('firstWord', '=', sql<string>`any(${[...new Set(stems.flat())]}::text[])`)
    .execute();
  const matched = candidates.filter(({ folded }) => holdsPhrase(stems, folded.split(' ')));
  if (matched.length === 0) return;

  const item = await caseForPost(context, trx, post);
  if (item.visibility === 'removed') return;
  await enqueue(context, trx, item, 'word_list', {
    matchedWords: [...new Set([...item.matchedWords, ...matched.map(({ word }) => word)])],
  });
}

/**
 * True when this very file stands removed, or is hidden and posted again by the same author: a case
 * is then open, and the caller hides the post.
 */
export async function holdIfRemovedBefore(
  context: Context,
  trx: Db,
  post: Post & { sha256: string },
): Promise<boolean> {
  const earlier = await trx
    .selectFrom('moderationCases')
    .select('id')
    .where('checksums', '@>', sql<string[]>`array[${post.sha256}]::text[]`)
    .where(({ or, and }) =>
      or([and({ visibility: 'removed' }), and({ visibility: 'hidden', authorId: post.authorId })]),
    )
    .executeTakeFirst();
  if (!earlier) return false;

  const item = await caseForPost(context, trx, post);
  if (item.visibility !== 'live') return true;
  await enqueue(context, trx, item, 'same_file', { visibility: 'hidden' });
  await tellHidden(context, trx, item);
  return true;
}
