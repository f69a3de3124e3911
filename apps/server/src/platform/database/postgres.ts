import { setTimeout as delay } from 'node:timers/promises';
import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import {
  COLUMN_PARSERS,
  PLAN_ONCE_MARK,
  SIGNAL_CHANNEL,
  type Engine,
  type Listener,
} from './engine';

const POOL_SIZE = 12;
const JOB_POOL_SIZE = 2;
const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 10_000;
const ABANDONED_TRANSACTION_MS = 60_000;
const RELISTEN_DELAY_MS = 500;

const statementNames = new Map<string, string>();

/** Kysely sends only unnamed statements, and `pg` prepares only named ones. */
function preparing(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<unknown> => {
    if (!text.endsWith(PLAN_ONCE_MARK)) return client.query(text, values);
    if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
    return client.query({ name: statementNames.get(text), text, values });
  };
  return { query, release: client.release } as PostgresPoolClient;
}

export function openPostgres(connectionString: string, log: Logger): Engine {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(COLUMN_PARSERS))
    types.setTypeParser(Number(oid), parse);
  const connection = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    // A machine that vanished in the middle of a payment must not keep its accounts locked.
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  };
  const settings = {
    ...connection,
    types,
    options: '-c random_page_cost=1.1 -c jit=off',
  };
  // Without a handler, a dropped connection would end the process.
  const noteDrop = (err: Error): void => log.warn({ err }, 'A database connection dropped');
  const pool = new pg.Pool({ ...settings, max: POOL_SIZE });
  const jobPool = new pg.Pool({ ...connection, max: JOB_POOL_SIZE });
  for (const each of [pool, jobPool])
    each.on('error', noteDrop).on('connect', (client) => client.on('error', noteDrop));

  let listening: pg.Client | undefined;
  let isClosed = false;

  async function listen(listener: Listener): Promise<void> {
    const client = (listening = new pg.Client(settings));
    client
      .on('error', noteDrop)
      .on('notification', ({ payload = '' }) => listener.onPayload(payload));
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    client.once('end', () => void relisten(listener));
  }

  async function relisten(listener: Listener): Promise<void> {
    while (!isClosed) {
      try {
        await listen(listener);
        return listener.onGap();
      } catch {
        await delay(RELISTEN_DELAY_MS);
      }
    }
  }

  return {
    pool: { connect: async () => preparing(await pool.connect()), end: () => Promise.resolve() },
    jobStore: { executeSql: (text, values) => jobPool.query(text, values) },
    listen,
    async close() {
      isClosed = true;
      await listening?.end();
      await Promise.all([pool.end(), jobPool.end()]);
    },
  };
}
