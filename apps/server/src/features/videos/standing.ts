import { isBan } from '@lcs/contracts/rules/moderation';
import type { Db } from '../../platform/database/tables';

/** Whether a person is banned. A ban waits for this transaction, and so misses nothing that it adds. */
export async function holdStanding(trx: Db, userId: string): Promise<{ isBanned: boolean }> {
  const { suspendedUntil } = await trx
    .selectFrom('users')
    .select('suspendedUntil')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
  return { isBanned: isBan(suspendedUntil) };
}
