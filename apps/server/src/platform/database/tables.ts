import type { Generated, Kysely } from 'kysely';

/** Each feature adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  installation: { mode: string; secretCheck: string };
  rateWindows: { key: string; calls: number; endsAt: Date };
  /** How long a session has an operator's powers, once it has given an authenticator code. */
  staffShifts: { sessionId: string; endsAt: Date };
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
