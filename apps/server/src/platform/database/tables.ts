import type { Generated, Kysely } from 'kysely';

/** Each feature adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  auditLog: {
    id: string;
    operatorId: string;
    action: string;
    targetId: string;
    details: Generated<Record<string, unknown>>;
    createdAt: Date;
  };
}

/** The pool or an open transaction. Inside a transaction, never query the pool. */
export type Db = Kysely<Tables>;
