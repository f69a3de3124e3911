import { sql, type Insertable } from 'kysely';
import { asJson, PLAN_ONCE } from './database/queries';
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

/** The rows travel as one JSON value, so the statement is the same for any number of them. */
async function insertAlike(db: Db, rows: [NewRow, ...NewRow[]]): Promise<void> {
  const table = sql.table(rows[0].table);
  const fields = Object.keys(rows[0].values).map((name) => [name, columnName(name)] as const);
  const columns = sql.join(fields.map(([, column]) => sql.ref(column)));
  const json = rows.map(({ values }) =>
    Object.fromEntries(
      fields.map(([name, column]) => [column, values[name as keyof typeof values]]),
    ),
  );
  await sql`insert into ${table} (${columns})
    select ${columns} from jsonb_populate_recordset(null::${table}, ${asJson(json)}) ${PLAN_ONCE}`.execute(
    db,
  );
}

function columnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Inserts the rows among these effects, a statement for each kind, and returns the signals. */
export async function insertRows(db: Db, effects: Effect[]): Promise<Signal[]> {
  const rowsByKind = new Map<string, [NewRow, ...NewRow[]]>();
  const signals: Signal[] = [];
  for (const effect of effects) {
    if (effect.kind !== 'row') {
      signals.push(effect);
      continue;
    }
    const kind = `${effect.table} ${Object.keys(effect.values).join()}`;
    if (!rowsByKind.get(kind)?.push(effect)) rowsByKind.set(kind, [effect]);
  }
  for (const rows of rowsByKind.values()) await insertAlike(db, rows);
  return signals;
}

export async function applyEffects(bus: Bus, db: Db, effects: Effect[]): Promise<void> {
  await bus.send(db, await insertRows(db, effects));
}
