import type { Insertable } from 'kysely';
import type { Db, Tables } from './database/tables';
import type { Bus, Signal } from './realtime/bus';

export type NewRow = {
  [Table in keyof Tables]: { kind: 'row'; table: Table; values: Insertable<Tables[Table]> };
}[keyof Tables];

/** A row to insert or a signal to send, as data, so that many can share one statement. */
export type Effect = NewRow | Signal;

export function newRow<Table extends keyof Tables>(
  table: Table,
  values: Insertable<Tables[Table]>,
): NewRow {
  return { kind: 'row', table, values } as NewRow;
}

/** Inserts the rows among these effects, a statement for each table, and returns the signals. */
export async function insertRows(db: Db, effects: Effect[]): Promise<Signal[]> {
  const rowsByTable = new Map<keyof Tables, NewRow['values'][]>();
  const signals: Signal[] = [];
  for (const effect of effects) {
    if (effect.kind !== 'row') signals.push(effect);
    else if (!rowsByTable.get(effect.table)?.push(effect.values))
      rowsByTable.set(effect.table, [effect.values]);
  }
  for (const [table, rows] of rowsByTable) await db.insertInto(table).values(rows).execute();
  return signals;
}

export async function applyEffects(bus: Bus, db: Db, effects: Effect[]): Promise<void> {
  await bus.send(db, await insertRows(db, effects));
}
