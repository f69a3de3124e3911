import type { Page, PageQuery } from '@lcs/contracts/fields';
import { foldForSearch } from '@lcs/contracts/rules/typedInput';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { PLAN_ONCE_MARK } from './engine';
import type { Db } from './tables';

/**
 * Ends a hot statement, by `modifyEnd(PLAN_ONCE)` or at the end of raw SQL, to skip parsing and
 * planning it again. Only for fixed text that looks rows up by key.
 */
export const PLAN_ONCE = sql.raw(PLAN_ONCE_MARK);

/** One page of a query in the order of an id column, newest first unless told otherwise. */
export async function paginate<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { cursor, limit }: PageQuery,
  idColumn = 'id',
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> {
  const column = sql.ref(idColumn);
  const rest = cursor ? query.where(column, direction === 'desc' ? '<' : '>', cursor) : query;
  const rows = (await rest
    .orderBy(column, direction)
    .limit(limit + 1)
    .execute()) as Row[];
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

export function mapPage<From, To>(page: Page<From>, convert: (item: From) => To): Page<To> {
  return { items: page.items.map(convert), nextCursor: page.nextCursor };
}

/** What to store in a column that `matchesSearch` reads. Index it with `gin_trgm_ops`. */
export function searchText(...parts: string[]): string {
  return foldForSearch(parts.join(' '));
}

/** True when the column holds every word of what was typed, and for an empty search. */
export function matchesSearch(column: string, typed = ''): RawBuilder<SqlBool> {
  const words = foldForSearch(typed).split(' ').filter(Boolean);
  const tests = words.map(
    (word) => sql`${sql.ref(column)} like ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`,
  );
  return tests.length > 0 ? sql<SqlBool>`(${sql.join(tests, sql` and `)})` : sql<SqlBool>`true`;
}

/** A value for a `jsonb` column. The driver would send a bare array as a PostgreSQL array. */
export function asJson<Value>(value: Value): RawBuilder<Value> {
  return sql<Value>`${JSON.stringify(value)}::text::jsonb`;
}

/** Makes transactions that name the same thing take turns, across server processes. */
export async function lockName(trx: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === '23505';
}

/** Many rows as one array per column, in the order of `columnTypes`: a few values however many rows. */
export function unnest<Row>(
  rows: Row[],
  columnTypes: Partial<Record<keyof Row, string>>,
): RawBuilder<unknown> {
  const columns = Object.entries(columnTypes).map(
    ([name, type]) => sql`${rows.map((row) => row[name as keyof Row])}::${sql.raw(`${type}[]`)}`,
  );
  return sql`unnest(${sql.join(columns)})`;
}
