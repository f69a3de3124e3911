import type { Page, PageQuery } from '@lcs/contracts/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { paginate } from './queries';

/** A row's place in a list that is ordered by a number first, and then by id. */
export interface Place {
  rank: number;
  id: string;
}

export function toCursor({ rank, id }: Place): string {
  return `${rank}_${id}`;
}

export function fromCursor(cursor: string | undefined): Place | undefined {
  const [rank, id] = cursor?.split('_') ?? [];
  return id === undefined ? undefined : { rank: Number(rank), id };
}

interface Ranking<Row> {
  column: keyof Row & string;
  direction: 'asc' | 'desc';
  /** For a column of moments, whose ranks are their milliseconds. */
  isMoment?: true;
}

/** One page of a query in the order of a column, and then of ids. */
export async function paginateBy<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { cursor, limit }: PageQuery,
  { column, direction, isMoment }: Ranking<Row>,
): Promise<Page<Row>> {
  const after = fromCursor(cursor);
  const ranked = query.orderBy(sql.ref(column), direction);
  const rest = after
    ? ranked.where(
        sql<boolean>`(${sql.ref(column)}, id) ${sql.raw(direction === 'asc' ? '>' : '<')}
          (${isMoment ? new Date(after.rank) : after.rank}, ${after.id})`,
      )
    : ranked;
  const { items, nextCursor } = await paginate(rest, { limit }, 'id', direction);
  const last = nextCursor ? items.at(-1) : undefined;
  return { items, nextCursor: last ? toCursor({ rank: Number(last[column]), id: last.id }) : null };
}
