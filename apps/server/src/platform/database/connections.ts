import { Socket } from 'node:net';
import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { PLAN_ONCE_MARK } from './engine';

const KEEP_ALIVE_MS = 10_000;
const ABANDONED_TRANSACTION_MS = 60_000;
const READ_ONLY = '25006';

const statementNames = new Map<string, string>();

/** Kysely sends only unnamed statements, and `pg` prepares only named ones. */
function statementOf(text: string, values: unknown[]): pg.QueryConfig {
  if (!text.endsWith(PLAN_ONCE_MARK)) return { text, values };
  if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

/** Every connection of one process, so that all can be cut when the database stops answering. */
export class Connections {
  readonly settings: pg.ClientConfig;
  private readonly sockets = new Set<Socket>();

  constructor(connectionString: string, timeoutMs: number) {
    this.settings = {
      connectionString,
      connectionTimeoutMillis: timeoutMs,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
      // A machine that vanished in the middle of a payment must not keep its accounts locked.
      idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
      stream: () => {
        const socket = new Socket().once('close', () => this.sockets.delete(socket));
        this.sockets.add(socket);
        return socket;
      },
    };
  }

  /** Fails every query in flight. The pools then open new connections. */
  cutAll(): void {
    for (const socket of this.sockets) socket.destroy();
  }
}

/** A pooled connection whose every query ends within the deadline, answered or not. */
export function withDeadline(client: pg.PoolClient, deadlineMs: number): PostgresPoolClient {
  // After a failover, a connection that is read-only may be one to the old primary.
  let isSpent = false;
  async function query(text: string, values: unknown[]): Promise<unknown> {
    // With a query in flight, `end` destroys the socket, which fails that query.
    const timer = setTimeout(() => void client.end(), deadlineMs);
    try {
      return await client.query(statementOf(text, values));
    } catch (error) {
      isSpent ||= error instanceof pg.DatabaseError && error.code === READ_ONLY;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }
  return { query, release: () => client.release(isSpent) } as PostgresPoolClient;
}
