import { setTimeout as delay } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from './config';
import { isDeadlock } from './database/queries';
import type { Db } from './database/tables';
import { isOutage } from './outage';
import type { Bus } from './realtime/bus';

const STOP_WAIT_MS = 5000;
const OUTAGE_RETRY_MS = 500;

/** A kind of background work. A task may run twice after a crash, so handlers must allow that. */
export interface Queue<Data extends object> {
  name: string;
  /** After this long a running task counts as lost, and is tried again. */
  timeLimitSec: number;
  /** How many run at once in each server process. */
  workers?: number;
  /** Hungry for CPU or memory, so `lcs worker` can take it off the servers. */
  isHeavy?: true;
  /** Never set: it only carries the type of the task's data. */
  data?: Data;
}

interface Sweep {
  name: string;
  everySec: number;
  run: () => Promise<void>;
  running?: Promise<void>;
}

/** Durable queued tasks, and sweeps for whatever falls due by the clock. */
export class Tasks {
  private readonly boss: PgBoss;
  private readonly starters: (() => Promise<void>)[] = [];
  private readonly workerIds = new Map<string, string[]>();
  private readonly sweeps: Sweep[] = [];
  private readonly timers: NodeJS.Timeout[] = [];
  private isStopping = false;

  constructor(
    private readonly store: PgBoss.Db,
    private readonly bus: Bus,
    private readonly log: Logger,
    private readonly role?: Config['role'],
  ) {
    this.boss = new PgBoss({
      db: {
        executeSql: (text, values) =>
          this.runPatiently(text, values) as ReturnType<PgBoss.Db['executeSql']>,
      },
      schedule: false,
      maintenanceIntervalSeconds: 30,
    });
    this.boss.on('error', (err) => log.warn({ err }, 'The task queue faltered'));
    bus.on('task', ({ queue }) => this.wake(queue));
  }

  /** Queues a task. In a transaction, the task exists only if that commits. */
  async add<Data extends object>(db: Db, queue: Queue<Data>, data: Data): Promise<void> {
    await this.boss.send(queue.name, data, {
      expireInSeconds: queue.timeLimitSec,
      retryLimit: 5,
      retryDelay: 5,
      retryBackoff: true,
      db: { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) },
    });
    await this.bus.send(db, [{ kind: 'task', queue: queue.name }]);
  }

  work<Data extends object>(queue: Queue<Data>, handle: (data: Data) => Promise<void>): void {
    const runTasks = async (tasks: PgBoss.Job<Data>[]): Promise<void> => {
      try {
        for (const task of tasks) await handle(task.data);
      } catch (err) {
        this.log.error({ err, queue: queue.name }, 'A task failed');
        throw err;
      } finally {
        // pg-boss would sleep until its next poll, even with more tasks waiting.
        this.wake(queue.name);
      }
    };
    this.starters.push(async () => {
      await this.boss.createQueue(queue.name);
      if (!this.isOurs(queue.isHeavy ? 'worker' : 'api')) return;
      const workers = Array.from({ length: queue.workers ?? 1 }, () =>
        this.boss.work(queue.name, runTasks),
      );
      this.workerIds.set(queue.name, await Promise.all(workers));
    });
  }

  /**
   * Runs at start and then every few seconds, in every process with that role. A sweep finds its work in the
   * database by the injected clock, so deadlines survive restarts and tests can move time.
   */
  sweep(
    name: string,
    everySec: number,
    run: () => Promise<void>,
    role: Config['role'] | 'any' = 'api',
  ): void {
    if (this.isOurs(role)) this.sweeps.push({ name, everySec, run });
  }

  async countWaiting(): Promise<{ name: string; count: number }[]> {
    const waiting = `select name, count(*)::int from pgboss.job where state < 'active' group by name`;
    return (await this.store.executeSql(waiting, [])).rows;
  }

  async sweepNow(): Promise<void> {
    for (const sweep of this.sweeps) {
      await sweep.running;
      await this.runSweep(sweep);
    }
  }

  async start(): Promise<void> {
    await this.boss.start();
    for (const start of this.starters) await start();
    for (const sweep of this.sweeps) {
      void this.runSweep(sweep);
      this.timers.push(setInterval(() => void this.runSweep(sweep), sweep.everySec * 1000).unref());
    }
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    this.timers.forEach(clearInterval);
    await Promise.all(this.sweeps.map((sweep) => sweep.running));
    await this.boss.stop({ timeout: STOP_WAIT_MS });
  }

  /**
   * pg-boss does not await the statement that ends a task, so its failure would end the process.
   * Its statements wait for a lost database instead, and are dropped if the server is stopping.
   */
  private async runPatiently(text: string, values: unknown[]): Promise<unknown> {
    for (;;) {
      try {
        return await this.store.executeSql(text, values);
      } catch (error) {
        if (this.isStopping) return undefined;
        // Processes that start together can deadlock while making the queues' tables.
        if (!isOutage(error) && !isDeadlock(error)) throw error;
        await delay(OUTAGE_RETRY_MS);
      }
    }
  }

  private isOurs(role: Config['role'] | 'any'): boolean {
    return !this.role || role === 'any' || role === this.role;
  }

  private wake(queue: string): void {
    this.workerIds.get(queue)?.forEach((id) => this.boss.notifyWorker(id));
  }

  private runSweep(sweep: Sweep): Promise<void> {
    sweep.running ??= sweep
      .run()
      .catch((err: unknown) => this.log.error({ err, sweep: sweep.name }, 'A sweep failed'))
      .finally(() => (sweep.running = undefined));
    return sweep.running;
  }
}
