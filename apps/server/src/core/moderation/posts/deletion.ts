import { notFound } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Db } from '../../../platform/database/tables';
import type { Authored } from './authors';

/** Someone else's post answers `not_found`. A case about the post keeps its own copy of the words. */
export async function deleteOwnPost(
  db: Db,
  { table, author }: Authored,
  id: string,
  authorId: string,
): Promise<Record<string, never>> {
  await db
    .deleteFrom(table)
    .where('id', '=', id)
    .where(sql.ref(author), '=', authorId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  return {};
}

/** Makes a deletion wait for this transaction, which is about to add a row that refers to the post. */
export async function delayDeletion(trx: Db, { table }: Authored, id: string): Promise<void> {
  await trx.selectFrom(table).select('id').where('id', '=', id).forKeyShare().execute();
}
