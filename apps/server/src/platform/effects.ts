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

export async function applyEffects(bus: Bus, db: Db, effects: Effect[]): Promise<void> {
  const rowsByTable = new Map<keyof Tables, NewRow['values'][]>();
  const signals: Signal[] = [];
  for (const effect of effects) {
    if (effect.kind !== 'row') signals.push(effect);
    else if (!rowsByTable.get(effect.table)?.push(effect.values))
      rowsByTable.set(effect.table, [effect.values]);
  }
  for (const [table, rows] of rowsByTable) await db.insertInto(table).values(rows).execute();
  await bus.send(db, signals);
}
