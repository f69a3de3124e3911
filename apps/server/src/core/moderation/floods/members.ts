import type { Target } from '@lcs/contracts/api/reports';
import { isAboutPerson } from '@lcs/contracts/rules/moderation';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { unnest } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import { notPartyTo } from '../decisions';
import type { Member } from './batchTasks';

export type AuthoredMember = Member & { authorId: string };

/** Those of the rows of (target_type, target_id, author_id) that are up and this operator may decide. */
async function decidable(
  db: Db,
  operatorId: string,
  rows: RawBuilder<unknown>,
): Promise<AuthoredMember[]> {
  const found = await sql<AuthoredMember>`
    select item.*, coalesce(c.revision, 0) as revision
    from (${rows}) item (target_type, target_id, author_id)
    left join moderation_cases c on (c.target_type, c.target_id) = (item.target_type, item.target_id)
    where item.author_id <> ${operatorId}
      and (c.id is null or c.visibility <> 'removed' and ${notPartyTo('c', operatorId)})
    order by c.opened_at nulls last, item.target_id`.execute(db);
  return found.rows;
}

const OPEN_CASES = sql`select target_type, target_id, author_id from moderation_cases
  where opened_at is not null`;

/** Open cases with these words, and recent copies that have no case. */
export function copiesOf(db: Db, operatorId: string, textKey: string): Promise<AuthoredMember[]> {
  return decidable(
    db,
    operatorId,
    sql`${OPEN_CASES} and text_key = ${textKey}
      union select target_type, target_id, author_id from recent_texts t where text_key = ${textKey}
        and not exists (select from moderation_cases
          where (target_type, target_id) = (t.target_type, t.target_id))`,
  );
}

/** An account is banned only by a decision that says so, never as one of a group. */
export async function openCasesAmong(
  db: Db,
  operatorId: string,
  authorId: string,
  caseIds: string[],
): Promise<AuthoredMember[]> {
  const rows = sql`${OPEN_CASES} and author_id = ${authorId} and id = any(${caseIds}::uuid[])`;
  return (await decidable(db, operatorId, rows)).filter(
    ({ targetType }) => !isAboutPerson(targetType),
  );
}

function asRows(targets: (Target & { authorId: string })[]): RawBuilder<unknown> {
  return sql`select * from ${unnest(targets, { targetType: 'text', targetId: 'uuid', authorId: 'uuid' })}`;
}

export function accountsOf(
  db: Db,
  operatorId: string,
  userIds: string[],
): Promise<AuthoredMember[]> {
  const accounts = userIds.map((id) => ({
    targetType: 'profile' as const,
    targetId: id,
    authorId: id,
  }));
  return decidable(db, operatorId, asRows(accounts));
}

/** All that a person posted in public, and whatever else of theirs was reported. */
export async function everythingBy(
  { reportables }: Context,
  db: Db,
  operatorId: string,
  authorId: string,
): Promise<AuthoredMember[]> {
  const posts = [];
  for (const [targetType, reportable] of reportables)
    for (const targetId of (await reportable.postedBy?.(db, authorId)) ?? [])
      posts.push({ targetType, targetId, authorId });
  const rows = sql`${asRows(posts)} union ${OPEN_CASES} and author_id = ${authorId}`;
  return (await decidable(db, operatorId, rows)).filter(
    ({ targetType }) => !isAboutPerson(targetType),
  );
}
