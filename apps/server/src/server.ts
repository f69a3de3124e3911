import { mkdir } from 'node:fs/promises';
import type { DestinationStream } from 'pino';
import type { Context } from './context';
import { FEATURES } from './features/index';
import { Ledger } from './ledger/ledger';
import { systemClock, type Clock } from './platform/clock';
import { standInCodeSender, type CodeSender } from './platform/codeSender';
import type { Config } from './platform/config';
import { migrate, openDatabase } from './platform/database/open';
import { Router } from './platform/http/router';
import { createHttpServer } from './platform/http/server';
import { Jobs } from './platform/jobs';
import { createLog } from './platform/log';
import { Bus } from './platform/realtime/bus';
import { Hub } from './platform/realtime/hub';
import { Sessions } from './platform/sessions';

export interface ServerParts {
  clock?: Clock;
  codeSender?: CodeSender;
  logDestination?: DestinationStream;
}

export interface Server {
  context: Context;
  /** Starts listening, and resolves to the server's address. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

export async function createServer(config: Config, parts: ServerParts = {}): Promise<Server> {
  const { clock = systemClock, codeSender = standInCodeSender } = parts;
  const log = createLog(config, parts.logDestination);
  await mkdir(config.dataDir, { recursive: true });
  const { db, engine } = await openDatabase(config, log);
  await migrate(db);

  const bus = new Bus();
  // Before the hub, which rechecks sockets against the sessions once those have been refreshed.
  const sessions = new Sessions(db, bus, clock);
  const hub = new Hub(bus, log);
  const app = await createHttpServer(config, log, hub);
  const context: Context = {
    config,
    clock,
    log,
    db,
    bus,
    hub,
    sessions,
    codeSender,
    http: new Router(app, sessions.authenticate),
    jobs: new Jobs(engine.jobStore, bus, log),
    ledger: new Ledger(db, bus, clock),
    reportables: new Map(),
    personalData: [],
    signInHooks: [],
  };
  context.http.serveSocket(hub);
  for (const addFeature of FEATURES) addFeature(context);

  await engine.listen(bus);
  await context.jobs.start();
  await app.ready();

  return {
    context,
    listen: () => app.listen({ host: config.host, port: config.port }),
    async close() {
      hub.stop();
      await app.close();
      await context.jobs.stop();
      await engine.close();
    },
  };
}
