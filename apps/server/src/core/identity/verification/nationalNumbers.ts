import type { Db } from '../../../platform/database/tables';

export async function verifiedNumberOf(db: Db, userId: string): Promise<string | undefined> {
  const approved = await db
    .selectFrom('verifications')
    .select('nationalNumber')
    .where((eb) => eb.and({ userId, status: 'verified' }))
    .executeTakeFirst();
  return approved?.nationalNumber;
}
