import {
  COUNTED_AT_ONCE,
  type CountedPage,
  type CountedQuery,
  type DayRange,
  type Totals,
} from '@lcs/contracts/api/staff';
import { TIME_ZONE } from '@lcs/contracts/rules/calendar';
import { sumBy } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { paginate } from './queries';

export function midnightOf(day: string, daysLater = 0): RawBuilder<Date> {
  return sql`(${day}::date + ${daysLater}::int)::timestamp at time zone ${TIME_ZONE}`;
}

export function withinDays(column: string, { from, to }: DayRange): RawBuilder<SqlBool> {
  const moment = sql.ref(column);
  const since = from ? sql`${moment} >= ${midnightOf(from)}` : sql`true`;
  return to ? sql`${since} and ${moment} < ${midnightOf(to, 1)}` : sql<SqlBool>`${since}`;
}

interface Counting {
  /** The column that `totalAmount` adds up. */
  amountColumn?: string;
  idColumn?: string;
  direction?: 'asc' | 'desc';
}

/**
 * One page of a staff table. The first also says how many rows there are in all, and their sum.
 * That reads every row, so a long list is counted only when asked.
 */
export async function paginateCounted<
  Schema,
  From extends keyof Schema,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Schema, From, Row>,
  page: CountedQuery,
  { amountColumn, idColumn = 'id', direction = 'desc' }: Counting = {},
): Promise<CountedPage<Row>> {
  const rows = await paginate(query, page, idColumn, direction);
  if (page.cursor) return rows;
  const amount = amountColumn ? sql.ref(amountColumn) : sql`0`;
  const counted = ({ total, totalAmount }: Totals): CountedPage<Row> =>
    amountColumn ? { ...rows, total, totalAmount } : { ...rows, total };
  if (page.count === 'all') {
    const totals = query
      .clearSelect()
      .select([
        sql`count(*)`.as('total'),
        sql`coalesce(sum(${amount}), 0)::bigint`.as('totalAmount'),
      ]);
    return counted(await totals.$castTo<Totals>().executeTakeFirstOrThrow());
  }
  // In the page's order, so that it follows the same index and stops early.
  const first = await query
    .clearSelect()
    .select(sql`coalesce(${amount}, 0)`.as('amount'))
    .orderBy(sql.ref(idColumn), direction)
    .limit(COUNTED_AT_ONCE + 1)
    .$castTo<{ amount: number }>()
    .execute();
  if (first.length > COUNTED_AT_ONCE) return { ...rows, isUncounted: true };
  return counted({ total: first.length, totalAmount: sumBy(first, (row) => row.amount) });
}
