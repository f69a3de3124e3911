import { setTimeout as delay } from 'node:timers/promises';
import { Refusal } from '@lcs/contracts/refusal';
import { mapValues } from 'es-toolkit';
import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { currentLane, LANES, type Lane } from '../lanes';
import { Connections, withDeadline } from './connections';
import { COLUMN_PARSERS, SIGNAL_CHANNEL, type Engine, type Listener } from './engine';

/** A query's deadline is `patience` times the database's timeout. */
const POOLS: Record<Lane, { size: number; patience: number }> = {
  urgent: { size: 8, patience: 2 },
  request: { size: 6, patience: 3 },
  // Migrations and the ledger check read whole tables.
  background: { size: 6, patience: 720 },
};
const TASK_POOL_SIZE = 2;
const MAX_WAITING = 5000;
const HEARTBEATS_A_TIMEOUT = 5;
const RELISTEN_DELAY_MS = 500;

export function openPostgres(url: string, timeoutMs: number, log: Logger): Engine {
  const connections = new Connections(url, timeoutMs);
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(COLUMN_PARSERS))
    types.setTypeParser(Number(oid), parse);
  const settings = {
    ...connections.settings,
    types,
    options: '-c random_page_cost=1.1 -c jit=off',
  };

  // Without a handler, a dropped connection would end the process.
  const noteDrop = (err: Error): void => log.warn({ err }, 'A database connection dropped');
  const openPool = (config: pg.PoolConfig): pg.Pool =>
    new pg.Pool(config)
      .on('error', noteDrop)
      .on('connect', (client) => client.on('error', noteDrop));
  const pools = mapValues(POOLS, ({ size, patience }, lane) =>
    openPool({
      ...settings,
      max: size,
      // Opening a connection takes longer than a payment does.
      min: lane === 'urgent' ? size : 0,
      statement_timeout: patience * timeoutMs,
    }),
  );
  const taskPool = openPool({ ...connections.settings, max: TASK_POOL_SIZE });

  async function connect(pool: pg.Pool, lane: Lane): Promise<PostgresPoolClient> {
    if (pool.waitingCount >= MAX_WAITING) throw new Refusal('unavailable', { retryAfterSec: 5 });
    // A little later than the database's own deadline, which keeps the connection.
    return withDeadline(await pool.connect(), (POOLS[lane].patience + 1) * timeoutMs);
  }

  let listening: pg.Client | undefined;
  let isClosed = false;

  /** A database that has gone silent, as in a failover, closes nothing. So ask it, often. */
  async function watch(client: pg.Client): Promise<void> {
    while (listening === client && !isClosed) {
      let isAnswered = false;
      // After one more poll, since a process that was itself stalled has yet to read the answer.
      const giveUp = (): void => void setImmediate(() => isAnswered || connections.cutAll());
      const timer = setTimeout(giveUp, timeoutMs);
      await client.query('select').finally(() => {
        isAnswered = true;
        clearTimeout(timer);
      });
      await delay(timeoutMs / HEARTBEATS_A_TIMEOUT, undefined, { ref: false });
    }
  }

  async function listen(listener: Listener): Promise<void> {
    const client = (listening = new pg.Client(settings));
    client
      .on('error', noteDrop)
      .on('notification', ({ payload = '' }) => listener.onPayload(payload));
    await client.connect();
    const silence = setTimeout(() => void client.end(), timeoutMs);
    try {
      await client.query(`listen ${SIGNAL_CHANNEL}`);
    } catch (error) {
      // A standby refuses to listen.
      void client.end();
      throw error;
    } finally {
      clearTimeout(silence);
    }
    client.once('end', () => void relisten(listener));
    watch(client).catch(() => undefined);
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
    pool: {
      connect: () => connect(pools[currentLane()], currentLane()),
      end: () => Promise.resolve(),
    },
    taskStore: {
      async executeSql(text, values) {
        const client = await connect(taskPool, 'background');
        try {
          return await client.query(text, values);
        } catch (error) {
          // The text may have begun a transaction, which would stay aborted on this connection.
          await client.query('rollback', []).catch(() => undefined);
          throw error;
        } finally {
          client.release();
        }
      },
    },
    listen,
    connections: () =>
      LANES.map((lane) => {
        const { totalCount, idleCount, waitingCount } = pools[lane];
        return { lane, busy: totalCount - idleCount, waiting: waitingCount };
      }),
    async close() {
      isClosed = true;
      const cutOff = setTimeout(() => connections.cutAll(), timeoutMs / HEARTBEATS_A_TIMEOUT);
      const endings = [listening, taskPool, ...Object.values(pools)].map((each) => each?.end());
      await Promise.all(endings).finally(() => clearTimeout(cutOff));
    },
  };
}
