import type { Page, PageQuery } from '@lcs/contracts/fields';
import { searchText, searchWords } from '@lcs/contracts/rules/search';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { PLAN_ONCE_MARK } from './engine';
import type { Db, Tables } from './tables';

/**
 * Ends a hot statement, by `modifyEnd(PLAN_ONCE)` or at the end of raw SQL, to skip parsing and
 * planning it again. Only for fixed text that looks rows up by key, in tables that grow slowly: a
 * plan made for a small table scans all of it until PostgreSQL next analyses that table.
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
export { searchText };

/** No index holds symbols or emoji, so a search for those alone reads only the newest rows. */
const ROWS_SEARCHED_FOR_SYMBOLS = 2000;
const TRIGRAM = /[\p{L}\p{N}]{3}/u;
export const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** With no trigram of its own, a word can use the index only where it starts a word or follows ال. */
function patternsOf(word: string): string[] {
  const plain = word.replace(/[\\%_]/g, '\\$&');
  const isShort = LETTER_OR_DIGIT.test(word) && !TRIGRAM.test(word);
  return isShort ? [`${plain}%`, `% ${plain}%`, `%ال${plain}%`] : [`%${plain}%`];
}

/** True when the column holds every word of what was typed, and for an empty search. */
export function matchesSearch(
  table: keyof Tables,
  column: string,
  typed = '',
): RawBuilder<SqlBool> {
  const words = searchWords(typed);
  if (words.length === 0) return typed.trim() ? sql`false` : sql`true`;
  const tests = words.map((word) => {
    const text = sql.ref(column);
    // `like` can use the index, but `strpos` rejects a row three times as fast. The planner runs
    // the cheaper-looking test first, and `concat` makes the two look alike.
    const likes = patternsOf(word).map((pattern) => sql`${text} like concat(${pattern}::text)`);
    return sql`strpos(${text}, ${word}) <> 0 and (${sql.join(likes, sql` or `)})`;
  });
  const matches = sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
  if (LETTER_OR_DIGIT.test(words.join(''))) return matches;
  return sql`id = any(array(select id from (select id, ${sql.ref(column)} from ${sql.table(table)}
    order by id desc limit ${ROWS_SEARCHED_FOR_SYMBOLS}) newest where ${matches}))`;
}

/** A value for a `jsonb` column. The driver would send a bare array as a PostgreSQL array. */
export function asJson<Value>(value: Value): RawBuilder<Value> {
  return sql<Value>`${JSON.stringify(value)}::text::jsonb`;
}

/** Makes transactions that name the same thing take turns, across server processes. */
export async function lockName(trx: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}

/** Shares a name with other transactions. False, at once, while `lockName` holds or awaits it. */
export async function tryShareName(trx: Db, name: string): Promise<boolean> {
  const { rows } = await sql`select where
    pg_try_advisory_xact_lock_shared(hashtextextended(${name}, 0))`.execute(trx);
  return rows.length > 0;
}

function hasSqlState(state: string): (error: unknown) => boolean {
  return (error) => error instanceof Error && 'code' in error && error.code === state;
}

export const isUniqueViolation = hasSqlState('23505');
export const isDeadlock = hasSqlState('40P01');

/** JSON writes these as an array's text does, and far faster than the driver escapes them. */
const PLAIN_TYPES = new Set(['uuid', 'int', 'bigint', 'timestamptz']);

function arrayOf(type: string, values: unknown[]): RawBuilder<unknown> {
  const cast = sql.raw(`${type}[]`);
  if (!PLAIN_TYPES.has(type)) return sql`${values}::${cast}`;
  return sql`${`{${JSON.stringify(values).slice(1, -1)}}`}::text::${cast}`;
}

/** Many rows as one array per column, in the order of `columnTypes`: a few values however many rows. */
export function unnest<Row>(
  rows: Row[],
  columnTypes: Partial<Record<keyof Row, string>>,
): RawBuilder<unknown> {
  const columns = Object.entries(columnTypes).map(([name, type]) =>
    arrayOf(
      String(type),
      rows.map((row) => row[name as keyof Row]),
    ),
  );
  return sql`unnest(${sql.join(columns)})`;
}
