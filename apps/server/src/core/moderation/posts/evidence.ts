import type { AppLink } from '@lcs/contracts/links';
import type { Db } from '../../../platform/database/tables';

/** True while staff may still have to judge something that this author put at this place. */
export async function isEvidence(trx: Db, authorId: string, link: AppLink): Promise<boolean> {
  const found = await trx
    .selectFrom('moderationCases')
    .select('id')
    .where((eb) => eb.and({ authorId, link }))
    .where((eb) => eb('openedAt', 'is not', null).or('visibility', '=', 'removed'))
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}
