import type { PostgresPool } from 'kysely';
import type PgBoss from 'pg-boss';
import type { Lane } from '../lanes';

export const SIGNAL_CHANNEL = 'lcs';

/** A statement that ends with this is prepared once for each connection. */
export const PLAN_ONCE_MARK = '/* plan once */';

export interface Listener {
  onPayload(payload: string): void;
  /** The listening connection was lost and is back, so some payloads were missed. */
  onGap(): void;
}

/** What differs between a PostgreSQL server and the embedded database. */
export interface Engine {
  pool: PostgresPool;
  taskStore: PgBoss.Db;
  listen(listener: Listener): Promise<void>;
  /** For metrics. */
  connections(): { lane: Lane; busy: number; waiting: number }[];
  close(): Promise<void>;
}

/** Sums and counts stay far below 2^53, and a date has no time zone to be shifted by. */
export const COLUMN_PARSERS: Record<number, (text: string) => unknown> = {
  20: Number, // bigint
  1700: Number, // numeric
  1082: String, // date
};
