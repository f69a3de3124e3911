import { TIME_ZONE } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables';

const AFTER_EVERY_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** The id at which a Libyan day begins, or the day `daysLater` after it. Ids rise with time. */
export async function firstIdOf(db: Db, day: string, daysLater = 0): Promise<string> {
  const midnight = sql<Date>`(${day}::date + ${daysLater}::int)::timestamp at time zone ${TIME_ZONE}`;
  const first = await db
    .selectFrom('transactions')
    .select('id')
    .where('createdAt', '>=', midnight)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return first?.id ?? AFTER_EVERY_ID;
}
