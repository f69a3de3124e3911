import type { CountedPage, DayRange, Totals } from '@lcs/contracts/api/staff';
import type { PageQuery } from '@lcs/contracts/fields';
import { TIME_ZONE } from '@lcs/contracts/rules/calendar';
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

/** One page of a staff table. The first also says how many rows there are in all, and their sum. */
export async function paginateCounted<
  Schema,
  From extends keyof Schema,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Schema, From, Row>,
  page: PageQuery,
  { amountColumn, idColumn, direction }: Counting = {},
): Promise<CountedPage<Row>> {
  const rows = await paginate(query, page, idColumn, direction);
  if (page.cursor) return rows;
  const sums = amountColumn
    ? [sql`coalesce(sum(${sql.ref(amountColumn)}), 0)::bigint`.as('totalAmount')]
    : [];
  const totals = await query
    .clearSelect()
    .select([sql`count(*)`.as('total'), ...sums])
    .$castTo<Totals>()
    .executeTakeFirstOrThrow();
  return { ...rows, ...totals };
}
