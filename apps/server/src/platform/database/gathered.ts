import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import { inLane } from '../lanes';
import { PLAN_ONCE } from './queries';
import type { Db } from './tables';

const MAX_KEYS = 256;

/**
 * A read by key for a hot path: all that ask in one turn of the event loop share one query.
 * Nothing is cached, and the query starts after they asked, so it is as fresh as one of their own.
 * Join each table as `lateral (… limit 1)`: that stays a probe of its index, whatever the planner guesses.
 */
export function gathered<Row>(
  select: (keys: readonly string[]) => RawBuilder<Row>,
  keyOf: (row: Row) => string,
  /** For a table that can outgrow a stored plan in seconds. */
  { isPlannedEachTime = false } = {},
): (db: Db, key: string) => Promise<Row | undefined> {
  const loaders = new WeakMap<Db, DataLoader<string, Row | undefined>>();
  const loaderFor = (db: Db): DataLoader<string, Row | undefined> =>
    new DataLoader(
      async (keys) => {
        // A payment may be among those who asked.
        const { rows } = await inLane('urgent', () =>
          sql<Row>`${select(keys)} ${isPlannedEachTime ? sql`` : PLAN_ONCE}`.execute(db),
        );
        const byKey = new Map(rows.map((row) => [keyOf(row), row]));
        return keys.map((key) => byKey.get(key));
      },
      { cache: false, maxBatchSize: MAX_KEYS, batchScheduleFn: (read) => setImmediate(read) },
    );
  return (db, key) => {
    const loader = loaders.get(db) ?? loaderFor(db);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
