import { sql } from 'kysely';
import type { Db } from '../../../platform/database/tables';

/**
 * A partner's balance by its statements: before their first day, or after their last up to a date.
 * A day's lines may come from several files in any order, so its end is the one balance that no
 * line starts from.
 */
async function edgeOf(
  db: Db,
  partnerId: string,
  edge: 'first' | 'last',
  upTo?: string,
): Promise<{ day: string; balance: number | null } | undefined> {
  const posted = sql`bank_lines where partner_id = ${partnerId} and stage <> 'read'`;
  const order = sql.raw(edge === 'first' ? 'asc' : 'desc');
  const [own, other] = edge === 'first' ? ['before', 'after'] : ['after', 'before'];
  const { rows } = await sql<{ day: string; balance: number | null }>`
    with edge as (select day from ${posted} ${upTo ? sql`and day <= ${upTo}` : sql``}
      order by day ${order} limit 1
    ), lines as (
      select id, amount, balance as after, balance - amount as before
      from ${posted} and day = (select day from edge)
    ), loose as (
      select ${sql.ref(own)} as balance from lines except all select ${sql.ref(other)} from lines
    ), known as (
      select id, ${sql.ref(own)} as balance from lines where after is not null
      order by ${sql.ref(own)} in (select balance from loose where balance is not null) desc, id ${order} limit 1
    )
    select day, (select balance ${sql.raw(edge === 'first' ? '-' : '+')} (select coalesce(sum(amount), 0) from lines
      where after is null and id ${sql.raw(edge === 'first' ? '<' : '>')} known.id) from known) as balance
    from edge`.execute(db);
  return rows[0];
}

export function closingByStatement(
  db: Db,
  partnerId: string,
  day: string,
): ReturnType<typeof edgeOf> {
  return edgeOf(db, partnerId, 'last', day);
}

/** What a partner held before its first statement and the books do not yet know of. */
export async function unrecordedOpening(
  db: Db,
  partnerId: string,
): Promise<{ day: string; amount: number } | undefined> {
  const first = await edgeOf(db, partnerId, 'first');
  if (!first || first.balance === null) return undefined;
  const { recorded } = await db
    .selectFrom('bankEntries')
    .select(sql<number>`coalesce(sum(amount), 0)`.as('recorded'))
    .where(sql<boolean>`partner_id = ${partnerId} and kind = 'opening'`)
    .executeTakeFirstOrThrow();
  return { day: first.day, amount: first.balance - recorded };
}
