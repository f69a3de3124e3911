import type { Kysely } from 'kysely';

/** Each module adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  installation: { mode: string; secretCheck: string };
  rateWindows: { key: string; calls: number; endsAt: Date };
}

/** The pool or an open transaction. Inside a transaction, never query the pool. */
export type Db = Kysely<Tables>;
