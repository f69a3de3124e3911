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
import type { Tables } from './tables';

export function midnightOf(day: string, daysLater = 0): RawBuilder<Date> {
  return sql`(${day}::date + ${daysLater}::int)::timestamp at time zone ${TIME_ZONE}`;
}

export function withinDays(column: string, { from, to }: DayRange): RawBuilder<SqlBool> {
  const moment = sql.ref(column);
  const since = from ? sql`${moment} >= ${midnightOf(from)}` : sql`true`;
  return to ? sql`${since} and ${moment} < ${midnightOf(to, 1)}` : sql<SqlBool>`${since}`;
}

/** Rows made in the same instant may have their ids and times in different orders. */
const OUT_OF_ORDER = 100;

/**
 * `withinDays` for a long table with an index on `(created_at, id)`. The highest id spares a page of
 * an old day the walk back through every later row.
 */
export function madeWithin(
  table: keyof Tables,
  days: DayRange,
  alias: string = table,
): RawBuilder<SqlBool> {
  const within = withinDays(`${alias}.createdAt`, days);
  if (!days.to) return within;
  return sql`${within} and ${sql.ref(`${alias}.id`)} <= (select id from (
    select id from ${sql.table(table)} where created_at < ${midnightOf(days.to, 1)}
    order by created_at desc, id desc limit ${OUT_OF_ORDER}) latest order by id desc limit 1)`;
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
