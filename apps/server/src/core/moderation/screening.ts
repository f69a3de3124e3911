import type { Target } from '@lcs/contracts/api/reports';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { caseFor, describeTarget, enqueue, tellHidden, type CaseRow } from './cases';
import { admitText } from './floods/repeats';
import { holdsPhrase, stemsOf, wordsOf } from './wordMatching';

type Post = Target & { authorId: string; text?: string };

async function caseForPost(context: Context, trx: Db, post: Post): Promise<CaseRow> {
  const { authorId, text = '' } = post;
  const summary = await describeTarget(context, trx, post);
  return caseFor(trx, post, summary ?? { authorId, text, link: null, mediaIds: [] });
}

async function listedWordsIn(trx: Db, text: string): Promise<string[]> {
  const stems = wordsOf(text).map(stemsOf);
  const candidates = await trx
    .selectFrom('listedWords')
    .select(['word', 'folded'])
    .where('firstWord', '=', sql<string>`any(${[...new Set(stems.flat())]}::text[])`)
    .execute();
  return candidates
    .filter(({ folded }) => holdsPhrase(stems, folded.split(' ')))
    .map(({ word }) => word);
}

/**
 * Call it after the insert. It refuses words that were removed or repeated too fast, and queues,
 * without hiding it, a post that holds a listed word or is part of a flood.
 */
export async function screenText(
  context: Context,
  trx: Db,
  post: Post & { text: string },
): Promise<void> {
  const { isFlood } = await admitText(context, trx, post);
  const matched = await listedWordsIn(trx, post.text);
  if (matched.length === 0 && !isFlood) return;

  const item = await caseForPost(context, trx, post);
  if (item.visibility === 'removed') return;
  await enqueue(context, trx, item, isFlood ? 'flood' : 'word_list', {
    matchedWords: [...new Set([...item.matchedWords, ...matched])],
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
