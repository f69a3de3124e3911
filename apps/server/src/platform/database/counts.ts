import { MAX_UNREAD_COUNT } from '@lcs/contracts/api/notices';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** A subquery's number of rows, for a badge: it stops counting early, so any table size is cheap. */
export function badgeCount(rows: Expression<unknown>): RawBuilder<number> {
  return sql<number>`(select count(*)::int
    from (select from ${rows} as found limit ${sql.lit(MAX_UNREAD_COUNT)}) as counted)`;
}
