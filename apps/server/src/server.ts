import type { DestinationStream } from 'pino';
import { Registry } from 'prom-client';
import type { Context } from './context';
import { Sessions } from './core/identity/public';
import { CORE } from './core/index';
import { PaymentPause } from './core/payments/public';
import { FEATURES } from './features/index';
import { Ledger } from './ledger/ledger';
import { systemClock, type Clock } from './platform/clock';
import type { Config } from './platform/config';
import { claimDatabase } from './platform/database/installation';
import { migrate, openDatabase } from './platform/database/open';
import { openFiles } from './platform/files/open';
import { Admission } from './platform/http/admission';
import { Router } from './platform/http/router';
import { createHttpServer } from './platform/http/server';
import { createLog } from './platform/log';
import { Pacer } from './platform/pacer';
import { measureQueues } from './platform/queueMetrics';
import { Bus } from './platform/realtime/bus';
import { Hub } from './platform/realtime/hub';
import { measured, standInSender, type Sender } from './platform/senders/sender';
import { Tasks } from './platform/tasks';

const DRAIN_MS = 10_000;

export interface ServerParts {
  clock?: Clock;
  sender?: Sender;
  logDestination?: DestinationStream;
  /** False for a command that only needs the database. */
  runsTasks?: boolean;
}

export interface Server {
  context: Context;
  /** Starts listening, and resolves to the server's address. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

export async function createServer(config: Config, parts: ServerParts = {}): Promise<Server> {
  const { clock = systemClock, sender = standInSender, runsTasks = true } = parts;
  const log = createLog(config, parts.logDestination);
  const { files, scratch } = await openFiles(config);
  if (runsTasks) await files.prepare();
  const { db, urgentDb, engine } = await openDatabase(config, log);
  try {
    await migrate(db, config);
    await claimDatabase(db, config);
  } catch (error) {
    await engine.close();
    throw error;
  }

  const bus = new Bus();
  // Before the hub, which rechecks sockets against the sessions once those have been refreshed.
  const sessions = new Sessions(db, bus, clock, config.mode === 'production');
  const hub = new Hub(bus, log);
  const [metrics, pacer] = [new Registry(), new Pacer()];
  const app = await createHttpServer({ config, log, hub, db, clock, metrics });
  const context: Context = {
    config,
    clock,
    log,
    metrics,
    db,
    files,
    scratch,
    bus,
    hub,
    sessions,
    sender: measured(sender, metrics),
    tasks: new Tasks(engine.taskStore, bus, log, config.role),
    http: new Router(app, sessions, new Admission(pacer, config.minAppVersion)),
    ledger: new Ledger(urgentDb, bus, clock),
    paymentPause: new PaymentPause(urgentDb, bus),
    approvalKinds: [],
    recordFinders: [],
    timelines: [],
    riskSigns: [],
    reportables: new Map(),
    giftContexts: new Map(),
    receiptDescribers: new Map(),
    personalData: [],
    blockHooks: [],
    banHooks: [],
    signInHooks: [],
  };
  measureQueues(metrics, { engine, tasks: context.tasks, pacer });
  context.http.serveSocket(hub);
  for (const addModule of [...CORE, ...FEATURES]) addModule(context);

  await engine.listen(bus);
  if (runsTasks) await context.tasks.start();
  await app.ready();

  return {
    context,
    listen: () => app.listen({ host: config.host, port: config.port }),
    async close() {
      hub.stop();
      // A slow upload or download must not hold a restart up for ever.
      const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
      await app.close().finally(() => clearTimeout(cutOff));
      // First, or the sweep that sends alerts would wait for a slow carrier.
      await sender.close?.();
      if (runsTasks) await context.tasks.stop();
      files.close();
      await engine.close();
    },
  };
}
