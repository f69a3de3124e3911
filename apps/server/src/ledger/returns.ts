import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../platform/database/tables';

/** What can still go back of one transaction. */
export interface Returnable {
  id: string;
  remaining: number;
  /** The part of that which is under a hold. */
  held: number;
  createdAt: Date;
}

/** Selects how much has gone back of the transaction whose id is in a column. */
export function returnedOf(column: string): RawBuilder<number> {
  return sql`(select coalesce(sum(back.amount), 0) from transactions back
    where back.reverses_id = ${sql.ref(column)})`;
}

/** Selects how much is held of the transaction whose id is in a column. */
export function heldOf(column: string): RawBuilder<number> {
  return sql`coalesce((select amount from holds where holds.transaction_id = ${sql.ref(column)}), 0)`;
}

export async function findReturnables(db: Db, ids: string[]): Promise<Map<string, Returnable>> {
  if (ids.length === 0) return new Map();
  const { rows } = await sql<Returnable>`
    select id, amount - ${returnedOf('t.id')} as remaining, ${heldOf('t.id')} as held, created_at
    from transactions t where id = any(${ids}::uuid[])`.execute(db);
  return new Map(rows.map((row) => [row.id, row]));
}
