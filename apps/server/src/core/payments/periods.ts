import { midnightOf } from '../../platform/database/staffLists';
import type { Db } from '../../platform/database/tables';
import type { IdRange } from './receipts';

const AFTER_EVERY_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** The id at which a Libyan day begins, or the day `daysLater` after it. Ids rise with time. */
export async function firstIdOf(db: Db, day: string, daysLater = 0): Promise<string> {
  const first = await db
    .selectFrom('transactions')
    .select('id')
    .where('createdAt', '>=', midnightOf(day, daysLater))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return first?.id ?? AFTER_EVERY_ID;
}

/** The transactions of these days, both included. A missing end is open. */
export async function idRangeOf(
  db: Db,
  { from, to }: { from?: string; to?: string },
): Promise<IdRange> {
  return { from: from && (await firstIdOf(db, from)), before: to && (await firstIdOf(db, to, 1)) };
}
